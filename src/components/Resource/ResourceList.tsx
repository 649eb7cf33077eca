import type {ListRenderItemInfo} from '@shopify/flash-list';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ResourceState} from '@infra/resourceState';

import {Box} from '../Box/Box';
import {EmptyState, type EmptyStateProps} from '../EmptyState/EmptyState';
import {useContentPadding} from '../Screen/screenLayout';
import {SectionLabel} from '../SectionLabel/SectionLabel';
import {VirtualList} from '../VirtualList/VirtualList';
import {getVisibleData, ResourcePlaceholder} from './ResourcePlaceholder';
import {useRefreshControl} from './useRefreshControl';

const COLUMN_HEADER_KEY = 'column-header';
const STICKY_COLUMN_HEADER = {
  stickyHeaderIndices: [0],
  // A single header is never pushed out by another, so it has nothing to animate.
  stickyHeaderConfig: {useNativeDriver: false},
};

export interface ResourceListProps<Item> {
  resource: ResourceState<unknown> & {loadMore?: () => void};
  /** Derived from the resource's data. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same label are grouped under it. */
  getGroupLabel?: (item: Item) => string;
  empty: EmptyStateProps;
  /** Replaces `empty` with a message that nothing matches. */
  isSearching?: boolean;
  header?: ReactNode;
  /** Precedes the first item, and stays in view while the items scroll. */
  columnHeader?: ReactElement;
  /** Removes the gaps between rows, for tables and timelines. */
  isContiguous?: boolean;
}

/** A virtualised list with loading, failure and empty states and pull to refresh. */
export function ResourceList<Item>({
  resource,
  items,
  getKey,
  renderItem,
  getGroupLabel,
  empty,
  isSearching,
  header,
  columnHeader,
  isContiguous,
}: ResourceListProps<Item>) {
  const {t} = useTranslation();
  const noMatches: EmptyStateProps = {
    icon: 'magnify',
    title: t('common.noMatches'),
    message: t('common.noMatchesHint'),
  };
  const hasData = getVisibleData(resource) !== undefined;
  const hasColumnHeader = columnHeader !== undefined;
  const padding = useContentPadding();

  // Null is the row of `columnHeader`.
  const rows = useMemo((): readonly (Item | null)[] => {
    if (!hasData || !items?.length) {
      return [];
    }
    return hasColumnHeader ? [null, ...items] : items;
  }, [hasData, hasColumnHeader, items]);

  function renderRow({item, index, target}: ListRenderItemInfo<Item | null>) {
    if (item === null) {
      // The sticky copy is rendered outside the padded content.
      const paddingHorizontal = target === 'StickyHeader' ? padding.paddingHorizontal : 0;
      return <Box style={{paddingHorizontal}}>{columnHeader}</Box>;
    }
    const label = getGroupLabel?.(item);
    const previous = rows[index - 1];
    const startsGroup = !previous || getGroupLabel?.(previous) !== label;
    return (
      <Box gap="xs" paddingBottom={isContiguous ? 'none' : 'sm'}>
        {label !== undefined && startsGroup && <SectionLabel>{label}</SectionLabel>}
        {renderItem(item)}
      </Box>
    );
  }

  return (
    <VirtualList
      {...(hasColumnHeader && STICKY_COLUMN_HEADER)}
      data={rows}
      keyExtractor={item => (item === null ? COLUMN_HEADER_KEY : getKey(item))}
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
      contentContainerStyle={padding}
      refreshControl={useRefreshControl(resource)}
      onEndReached={resource.loadMore}
    />
  );
}
