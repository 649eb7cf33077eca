import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ResourceState} from '@infra/resourceState';

import {Box} from '../Box/Box';
import {EmptyState, type EmptyStateProps} from '../EmptyState/EmptyState';
import {useContentPadding} from '../Screen/screenLayout';
import {SectionLabel} from '../SectionLabel/SectionLabel';
import {VirtualList} from '../VirtualList/VirtualList';
import {getVisibleData, ResourcePlaceholder} from './ResourcePlaceholder';
import {useRefreshControl} from './useRefreshControl';

export interface ResourceListProps<Item> {
  resource: ResourceState<unknown> & {loadMore?: () => void};
  /** Derived from the resource's data. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Consecutive items with the same label are grouped under it. */
  getGroupLabel?: (item: Item) => string;
  empty: EmptyStateProps;
  /** Replaces `empty` with a message that nothing matches. */
  isSearching?: boolean;
  header?: ReactNode;
  /** Removes the gaps between rows, for tables and timelines. */
  isContiguous?: boolean;
}

/** A virtualised list with loading, failure and empty states and pull to refresh. */
export function ResourceList<Item>({
  resource,
  items = [],
  getKey,
  renderItem,
  getGroupLabel,
  empty,
  isSearching,
  header,
  isContiguous,
}: ResourceListProps<Item>) {
  const {t} = useTranslation();
  const noMatches: EmptyStateProps = {
    icon: 'magnify',
    title: t('common.noMatches'),
    message: t('common.noMatchesHint'),
  };
  const hasData = getVisibleData(resource) !== undefined;

  function renderRow({item, index}: {item: Item; index: number}) {
    const label = getGroupLabel?.(item);
    const previous = items[index - 1];
    const startsGroup = previous === undefined || getGroupLabel?.(previous) !== label;
    return (
      <Box gap="xs" paddingBottom={isContiguous ? 'none' : 'sm'}>
        {label !== undefined && startsGroup && <SectionLabel>{label}</SectionLabel>}
        {renderItem(item, index)}
      </Box>
    );
  }

  return (
    <VirtualList
      data={hasData ? items : []}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListHeaderComponent={
        header ? (
          <Box gap="sm" paddingBottom="sm">
            {header}
          </Box>
        ) : null
      }
      ListEmptyComponent={
        hasData ? (
          <EmptyState {...(isSearching ? noMatches : empty)} />
        ) : (
          <ResourcePlaceholder resource={resource} />
        )
      }
      contentContainerStyle={useContentPadding()}
      refreshControl={useRefreshControl(resource)}
      onEndReached={resource.loadMore}
    />
  );
}
