import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {IconButton} from '@components/IconButton/IconButton';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {OfflineNotice} from '@components/OfflineNotice/OfflineNotice';
import {ResourceView} from '@components/Resource/ResourceView';
import {Screen} from '@components/Screen/Screen';
import {StateBadge} from '@components/StateBadge/StateBadge';
import {Text} from '@components/Text/Text';
import type {RouteProps} from '@routes/routeTypes';
import {useIsOffline} from '@store/connectivityStore';
import {LAYOUT} from '@theme/theme';
import {formatDate, joinFacts} from '@utils/formatting';

import {HeroCard} from '../../ship/shared/HeroCard';
import {Column, Columns} from '../shared/Columns';
import {describeAction} from '../shared/describeAction';
import type {RecordRow} from '../shared/recordRows';
import {UnpublishDialog} from './UnpublishDialog';
import {useVisitEditorScreen, VISIT_PARTS} from './useVisitEditorScreen';

type VisitPart = (typeof VISIT_PARTS)[number];

const [OPERATIONS_PART, ...OTHER_PARTS] = VISIT_PARTS;

export function VisitEditorScreen({route}: RouteProps<'VisitEditor'>) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {resource, unpublishDialog, openForm, openDetails, openPreview} = useVisitEditorScreen(
    route.params,
  );

  const renderPart = (
    {name, entity, icon, formRoute}: VisitPart,
    rows: Record<VisitPart['name'], RecordRow[]>,
    isPublished: boolean,
  ) => (
    <InfoCard
      key={name}
      icon={icon}
      title={t(`admin.visit.${name}`)}
      accessory={
        (!isPublished || entity === 'document') && (
          <IconButton
            icon="plus-circle"
            label={describeAction('add', entity)}
            onPress={() => openForm(formRoute)}
          />
        )
      }
    >
      <RowGroup emptyMessage={t('admin.none')}>
        {rows[name].map(row => (
          <ListRow key={row.id} {...row} onPress={() => openForm(formRoute, row.id)} />
        ))}
      </RowGroup>
    </InfoCard>
  );

  const mainAction = resource.data?.visit.published ? (
    <Button
      variant="danger"
      icon="eye-off"
      label={t('admin.publish.unpublish')}
      isDisabled={isOffline}
      onPress={unpublishDialog.open}
    />
  ) : (
    <Button
      icon="publish"
      label={t('admin.publish.review')}
      isDisabled={isOffline}
      onPress={openPreview}
    />
  );

  return (
    <Screen
      tone="green"
      title={t('admin.visit.title')}
      subtitle={resource.data?.shipName}
      resource={resource}
      maxWidth={LAYOUT.tableWidth}
      footer={
        resource.data && (
          <>
            {isOffline && <OfflineNotice />}
            {mainAction}
          </>
        )
      }
    >
      <ResourceView resource={resource}>
        {({visit: {date, port, surveyorCode, published, publishedAt}, rows}) => (
          <Columns>
            <Column>
              <HeroCard
                icon="stamper"
                title={port}
                subtitle={joinFacts(formatDate(date), surveyorCode)}
                badges={<StateBadge state={published ? 'published' : 'draft'} />}
              >
                <Text color="textSecond">
                  {publishedAt
                    ? t('admin.visit.publishedNotice', {publishedAt})
                    : t('admin.visit.draftNotice')}
                </Text>
                <Button
                  variant="outline"
                  isCompact
                  icon="pencil"
                  label={t('admin.visit.editDetails')}
                  onPress={openDetails}
                />
              </HeroCard>
              {renderPart(OPERATIONS_PART, rows, published)}
            </Column>
            <Column>{OTHER_PARTS.map(part => renderPart(part, rows, published))}</Column>
          </Columns>
        )}
      </ResourceView>
      {unpublishDialog.isOpen && (
        <UnpublishDialog visitId={route.params.visitId} onClose={unpublishDialog.close} />
      )}
    </Screen>
  );
}
