import {getDeadlineKey, type Deadline} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {FormScreen} from '@components/FormScreen/FormScreen';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {Notice} from '@components/Notice/Notice';
import {PlaceholderScreen} from '@components/Resource/PlaceholderScreen';
import {Text} from '@components/Text/Text';
import {describeDeadline} from '@i18n/describeDeadline';
import {describeError} from '@i18n/describeError';
import type {RouteProps} from '@routes/routeTypes';
import {LAYOUT} from '@theme/theme';
import {joinFacts} from '@utils/formatting';

import {DueSummary} from '../../ship/shared/DueSummary';
import {ChangeList} from '../shared/ChangeList';
import {describeAction} from '../shared/describeAction';
import {toVisitRow} from '../shared/recordRows';
import {usePublishVisitScreen} from './usePublishVisitScreen';

export function PublishVisitScreen({route}: RouteProps<'PublishVisit'>) {
  const {t} = useTranslation();
  const {resource, publishing, remainingDeadlines, shipName} = usePublishVisitScreen(route.params);
  const topBar = {tone: 'green', title: t('admin.publish.title'), subtitle: shipName} as const;
  if (!resource.data) {
    return <PlaceholderScreen {...topBar} resource={resource} />;
  }

  const {visit, changes, warnings, releasedDrafts, deadlines, fingerprint} = resource.data;
  const describeDate = (deadline: Deadline | undefined) =>
    deadline &&
    t(deadline.kind === 'certificate' ? 'ship.expires' : 'ship.due', {date: deadline.dueDate});
  const submission = {
    submit: () => publishing.mutate(fingerprint),
    isSubmitting: publishing.isPending,
    formError: publishing.error ? describeError(publishing.error) : undefined,
  };
  return (
    <FormScreen
      {...topBar}
      resource={resource}
      maxWidth={LAYOUT.contentWidth}
      submitLabel={t('admin.publish.submit')}
      submission={submission}
    >
      {warnings.map(({code, label}, index) => (
        <Notice key={index} tone="amber" message={t(`admin.publish.warning.${code}`, {label})} />
      ))}
      {remainingDeadlines.length > 0 && (
        <Notice
          tone="amber"
          message={t('admin.publish.remainingCount', {count: remainingDeadlines.length})}
        />
      )}
      <InfoCard icon="swap-horizontal" title={t('admin.publish.changes')}>
        <RowGroup emptyMessage={t('admin.publish.noChanges')}>
          {changes.map(({id, label, before, after}) => (
            <Box key={id} gap="xs">
              <Text variant="bodyBold">{label}</Text>
              <ChangeList before={before} after={after} />
            </Box>
          ))}
        </RowGroup>
      </InfoCard>
      <InfoCard icon="eye" title={t('admin.publish.released')}>
        <RowGroup>
          <ListRow {...toVisitRow(visit)} footer={null} />
          {releasedDrafts.map(({id, entity, label, replacedLabel}) => (
            <ListRow
              key={id}
              title={label}
              subtitle={joinFacts(
                describeAction('new', entity),
                describeDate(deadlines.find(({itemId}) => itemId === id)),
                replacedLabel && t('admin.publish.replaces', {label: replacedLabel}),
              )}
            />
          ))}
        </RowGroup>
      </InfoCard>
      {remainingDeadlines.length > 0 && (
        <InfoCard icon="calendar-alert" title={t('admin.publish.remaining')}>
          <RowGroup>
            {remainingDeadlines.map(deadline => (
              <ListRow
                key={getDeadlineKey(deadline)}
                title={describeDeadline(deadline)}
                subtitle={describeDate(deadline)}
                footer={<DueSummary dates={deadline} />}
              />
            ))}
          </RowGroup>
        </InfoCard>
      )}
    </FormScreen>
  );
}
