import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {Card} from '@components/Card/Card';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {ResourceView} from '@components/Resource/ResourceView';
import {Screen} from '@components/Screen/Screen';
import {SectionLabel} from '@components/SectionLabel/SectionLabel';
import type {RouteProps} from '@routes/routeTypes';
import {LAYOUT} from '@theme/theme';
import {joinFacts} from '@utils/formatting';

import {ADMIN_SECTION_NAMES, ADMIN_SECTIONS, useAdminSections} from '../shared/adminSections';
import {Column, Columns} from '../shared/Columns';
import {describeAction} from '../shared/describeAction';

export function AdminShipScreen({route}: RouteProps<'AdminShip'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shipId} = route.params;
  const resource = useAdminSections(shipId);
  const openOverview = () => navigation.navigate('Ship', {shipId, screen: 'Overview'}, {pop: true});

  return (
    <Screen
      tone="green"
      title={t('admin.ship.manage')}
      subtitle={resource.data?.status.ship.name}
      resource={resource}
      maxWidth={LAYOUT.tableWidth}
      actions={[{icon: 'eye', label: t('ship.openOverview'), onPress: openOverview}]}
    >
      <ResourceView resource={resource}>
        {({status: {ship, classRecord}, rows}) => (
          <Columns>
            <Column>
              <Card>
                <RowGroup>
                  <ListRow
                    icon="ferry"
                    title={t('admin.ship.particulars')}
                    subtitle={joinFacts(
                      t('fleet.imoNumber', {imoNumber: ship.imoNumber}),
                      ship.ownerCompanyName,
                    )}
                    onPress={() => navigation.navigate('ShipForm', {id: shipId})}
                  />
                  <ListRow
                    icon="anchor"
                    title={t('admin.ship.class')}
                    subtitle={joinFacts(
                      t(`enums.state.${classRecord?.status ?? 'no_class'}`),
                      classRecord?.notation,
                    )}
                    onPress={() => navigation.navigate('ClassForm', {shipId})}
                  />
                </RowGroup>
              </Card>
              <Button
                icon="plus"
                label={describeAction('new', 'visit')}
                onPress={() => navigation.navigate('VisitForm', {shipId})}
              />
              <SectionLabel>{t('admin.ship.records')}</SectionLabel>
              <Card>
                <RowGroup>
                  {ADMIN_SECTION_NAMES.map(section => (
                    <ListRow
                      key={section}
                      icon={ADMIN_SECTIONS[section].icon}
                      title={t(`admin.sections.${section}`)}
                      subtitle={t('ship.overview.count', {count: rows[section].length})}
                      onPress={() => navigation.navigate('AdminShipRecords', {shipId, section})}
                    />
                  ))}
                </RowGroup>
              </Card>
            </Column>
            <Column>
              <SectionLabel>{t('admin.ship.accountability')}</SectionLabel>
              <Card>
                <RowGroup>
                  <ListRow
                    icon="key"
                    title={t('admin.access.title')}
                    onPress={() => navigation.navigate('ShipAccess', {shipId})}
                  />
                  <ListRow
                    icon="history"
                    title={t('admin.lists.AuditLog')}
                    onPress={() => navigation.navigate('AuditLog', {shipId})}
                  />
                  <ListRow
                    icon="shield-search"
                    title={t('admin.lists.LookupLog')}
                    onPress={() => navigation.navigate('LookupLog', {shipId})}
                  />
                </RowGroup>
              </Card>
            </Column>
          </Columns>
        )}
      </ResourceView>
    </Screen>
  );
}
