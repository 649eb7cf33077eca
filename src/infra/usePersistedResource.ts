import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {useIsOffline} from '@store/connectivityStore';

import {
  hasAllPages,
  listItems,
  type CachedPages,
  type CacheEntry,
  type createPersistedQuery,
} from './resourceCache';
import {classifyFailure, type ResourceState} from './resourceState';

type PersistedQuery<Content> = ReturnType<typeof createPersistedQuery<Content>>;

/** The newest revision that this device has heard of, and when. */
export type KnownRevision = Pick<CacheEntry<unknown>, 'revision' | 'fetchedAt'>;

/** Subscribes to a persisted query, and fetches it again when it falls behind `knownRevision`. */
export function usePersistedResource<Content>(
  query: PersistedQuery<Content>,
  knownRevision?: KnownRevision,
): ResourceState<Content> {
  const {data: entry, error, isFetching, refetch} = useQuery(query);
  const isOffline = useIsOffline();

  const expectedRevision = knownRevision?.revision ?? null;
  const isComparable = Boolean(entry) && expectedRevision !== null && query.enabled !== false;
  const isOutdated = isComparable && entry?.revision !== expectedRevision;
  const entryTime = entry?.fetchedAt;
  const knownTime = knownRevision?.fetchedAt ?? 0;
  // `refetch` can join a request from before the change, so each new entry is checked again.
  useEffect(() => {
    if (isOutdated) {
      void refetch({cancelRefetch: false});
    }
  }, [isOutdated, entryTime, knownTime, refetch]);

  // An unchanged revision confirms the entry as well as fetching it again would.
  const confirmedAt = isComparable && !isOutdated ? knownTime : 0;
  return {
    data: entry?.content,
    fetchedAt: entryTime === undefined ? null : Math.max(entryTime, confirmedAt),
    isFetching,
    failure: entry === null ? 'not_found' : classifyFailure(error, isOffline),
    isComplete: true,
    isOutdated,
    async refresh() {
      await refetch({cancelRefetch: false});
    },
  };
}

export function usePersistedList<Item>(
  query: PersistedQuery<CachedPages<Item>>,
  knownRevision?: KnownRevision,
): ResourceState<Item[]> {
  const resource = usePersistedResource(query, knownRevision);
  const pages = resource.data;
  const items = useMemo(() => pages && listItems(pages), [pages]);
  const isComplete = !pages || hasAllPages(pages);
  // A partial list has no revision, which does not mean that its records have changed.
  return {...resource, data: items, isComplete, isOutdated: isComplete && resource.isOutdated};
}
