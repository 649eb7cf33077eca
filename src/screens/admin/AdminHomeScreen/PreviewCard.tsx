import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import type {IconName} from '@components/Icon/Icon';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {RowGroup} from '@components/ListRow/RowGroup';
import {describeAbsence} from '@components/Resource/ResourcePlaceholder';
import type {ResourceState} from '@infra/resourceState';

const MAX_ROW_COUNT = 5;

interface PreviewCardProps<Item> {
  icon: IconName;
  title: string;
  resource: ResourceState<Item[]>;
  emptyMessage: string;
  renderRow: (item: Item) => ReactElement;
  onSeeAll: () => void;
}

/** The first rows of a list, with a way to the rest. */
export function PreviewCard<Item>({
  icon,
  title,
  resource,
  emptyMessage,
  renderRow,
  onSeeAll,
}: PreviewCardProps<Item>) {
  const {t} = useTranslation();
  const items = resource.data ?? [];
  return (
    <InfoCard icon={icon} title={title}>
      <RowGroup emptyMessage={resource.data ? emptyMessage : describeAbsence(resource)}>
        {items.slice(0, MAX_ROW_COUNT).map(renderRow)}
      </RowGroup>
      {!resource.data && resource.failure && (
        <Button
          variant="text"
          isCompact
          label={t('common.retry')}
          isBusy={resource.isFetching}
          onPress={() => void resource.refresh()}
        />
      )}
      {items.length > MAX_ROW_COUNT && (
        <Button variant="text" isCompact label={t('admin.seeAll')} onPress={onSeeAll} />
      )}
    </InfoCard>
  );
}
