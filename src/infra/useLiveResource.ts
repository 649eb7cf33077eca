import type {Page} from '@keelmark/core';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {z} from 'zod';

import {appendQuery} from '@api/paths';
import {useIsOffline} from '@store/connectivityStore';

import {useAccount} from './account';
import {queryKeys} from './queryKeys';
import {classifyFailure, type ResourceState} from './resourceState';

// Live resources are held in memory only. They serve the work that needs a connection anyway.

const PAGE_SIZE = 50;

export interface LiveList<Item> extends ResourceState<Item[]> {
  loadMore: () => void;
}

type QueryStatus = Pick<UseQueryResult, 'error' | 'isFetching' | 'dataUpdatedAt'> & {
  refetch: () => Promise<unknown>;
};

function useResourceState<Data>(query: QueryStatus, data: Data | undefined): ResourceState<Data> {
  const failure = classifyFailure(query.error, useIsOffline());
  return {
    data: failure === 'not_found' ? undefined : data,
    fetchedAt: query.dataUpdatedAt || null,
    isFetching: query.isFetching,
    failure,
    isComplete: true,
    isOutdated: false,
    async refresh() {
      await query.refetch();
    },
  };
}

/** A null `path` disables the request. */
export function useLiveResource<Data>(
  path: string | null,
  schema: z.ZodType<Data>,
): ResourceState<Data> {
  const {api} = useAccount();
  const query = useQuery({
    queryKey: queryKeys.live(path ?? ''),
    queryFn: path === null ? skipToken : () => api.request('GET', path, schema),
    staleTime: 0,
    gcTime: 0,
  });
  return useResourceState(query, query.data);
}

/** A list that loads further pages on demand. A null `path` disables the request. */
export function useLiveList<Item>(
  path: string | null,
  schema: z.ZodType<Page<Item>>,
): LiveList<Item> {
  const {api} = useAccount();
  const query = useInfiniteQuery({
    queryKey: queryKeys.livePages(path ?? ''),
    queryFn:
      path === null
        ? skipToken
        : ({pageParam}) =>
            api.request('GET', appendQuery(path, {limit: PAGE_SIZE, cursor: pageParam}), schema),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  return {
    ...useResourceState(query, items),
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
  };
}
