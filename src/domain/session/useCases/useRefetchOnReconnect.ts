import {useEffect} from 'react';

import {useAccount} from '@infra/account';
import {useConnectivityStore} from '@store/connectivityStore';

/** Bounds the request rate when one route keeps failing while the others succeed. */
const MIN_INTERVAL_MS = 5000;

export function useRefetchOnReconnect(): void {
  const {queryClient} = useAccount();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let lastRefetchAt = 0;
    const unsubscribe = useConnectivityStore.subscribe((current, previous) => {
      if (previous.isOffline && !current.isOffline && timer === undefined) {
        const isRecent = Date.now() - lastRefetchAt < MIN_INTERVAL_MS;
        timer = setTimeout(
          () => {
            timer = undefined;
            lastRefetchAt = Date.now();
            void queryClient.invalidateQueries(undefined, {cancelRefetch: false});
          },
          isRecent ? MIN_INTERVAL_MS : 0,
        );
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [queryClient]);
}
