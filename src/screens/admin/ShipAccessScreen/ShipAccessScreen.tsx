import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {ResourceView} from '@components/Resource/ResourceView';
import {Screen} from '@components/Screen/Screen';
import {useShipGrants, useShipReaders} from '@domain/admin/useCases/useShipAccess';
import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {combineResources} from '@infra/resourceState';
import type {RouteProps} from '@routes/routeTypes';
import {useToday} from '@store/clockStore';

import {describeAction} from '../shared/describeAction';
import {describeGrantee, describeGrantEnd} from '../shared/describeGrant';

export function ShipAccessScreen({route}: RouteProps<'ShipAccess'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {shipId} = route.params;
  const resource = combineResources(useShipGrants(shipId), useShipReaders(shipId));

  return (
    <Screen
      tone="green"
      title={t('admin.access.title')}
      subtitle={useShipStatus(shipId).data?.ship.name}
      resource={resource}
    >
      <ResourceView resource={resource}>
        {([grants, readers]) => (
          <>
            <InfoCard icon="key" title={t('admin.lists.AdminGrants')}>
              <RowGroup emptyMessage={t('admin.access.noGrants')}>
                {grants.items.map(grant => (
                  <ListRow
                    key={grant.id}
                    icon={grant.userId ? 'account' : 'domain'}
                    title={describeGrantee(grant)}
                    subtitle={describeGrantEnd(grant, today)}
                    onPress={() => navigation.navigate('GrantForm', {id: grant.id})}
                  />
                ))}
              </RowGroup>
              <Button
                variant="outline"
                isCompact
                icon="plus"
                label={describeAction('add', 'grant')}
                onPress={() => navigation.navigate('GrantForm', {shipId})}
              />
            </InfoCard>
            <InfoCard icon="account-multiple" title={t('admin.access.readers')}>
              <RowGroup emptyMessage={t('admin.access.noReaders')}>
                {readers.items.map(({userId, email, reason, companyName}) => (
                  <ListRow
                    key={`${userId}:${reason}`}
                    title={email}
                    subtitle={t(`admin.access.reason.${reason}`, {companyName: companyName ?? ''})}
                  />
                ))}
              </RowGroup>
            </InfoCard>
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
