import {QueryCache, QueryClient} from '@tanstack/react-query';

import {hasErrorCode} from '@api/requestError';

import {queryKeys} from './queryKeys';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, {queryKey}) {
        // A 403 means that the role has changed, which the profile then reveals.
        if (hasErrorCode(error, 'forbidden') && queryKey[0] !== queryKeys.profile()[0]) {
          void queryClient.invalidateQueries({queryKey: queryKeys.profile()});
        }
      },
    }),
    // `networkMode: 'always'` fails a request while offline; the default pauses and replays it.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        structuralSharing: false,
      },
      mutations: {networkMode: 'always'},
    },
  });
  return queryClient;
}
