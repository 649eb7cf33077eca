import {useEffect, useEffectEvent, useState} from 'react';

import type {ResourceState} from '@infra/resourceState';

/**
 * Fetches a cached resource again, and returns whether that has finished. Drafts leave a ship's
 * revision unchanged, so the cache cannot tell that a colleague has edited them.
 */
export function useRefreshOnMount(resource: ResourceState<unknown>): boolean {
  const [isRefreshed, setIsRefreshed] = useState(false);
  const refreshResource = useEffectEvent(() => resource.refresh());
  useEffect(() => {
    void refreshResource().then(() => setIsRefreshed(true));
  }, []);
  return isRefreshed;
}
