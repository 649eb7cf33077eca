import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useAccount} from '@infra/account';
import {runInBackground} from '@infra/backgroundTask';
import {queryKeys} from '@infra/queryKeys';
import {listItems} from '@infra/resourceCache';
import {updateClock} from '@store/clockStore';

import {createFleetQuery, getFleetRevision, readFleetEntry} from '../../fleet/fleetApi';
import {useProfile} from '../../session/useCases/useProfile';
import {FleetSync} from '../fleetSync';

const REFRESH_INTERVAL_MS = 5 * 60_000;

/** Keeps the fleet current while the app is open, and synchronizes the device after each load. */
export function useFleetSync(): void {
  const account = useAccount();
  const {role} = useProfile();
  const {
    data: entry,
    isFetchedAfterMount,
    isError,
  } = useQuery({...createFleetQuery(account), refetchInterval: REFRESH_INTERVAL_MS});
  const revision = getFleetRevision(entry?.content);
  const loadedAt =
    isFetchedAfterMount && !isError && revision !== null ? entry?.fetchedAt : undefined;

  useEffect(() => {
    if (loadedAt === undefined) {
      return undefined;
    }
    updateClock();
    const controller = new AbortController();
    const ships = listItems(readFleetEntry(account)?.content ?? []);
    runInBackground(new FleetSync(account, role, ships, controller.signal).run());
    return () => controller.abort();
  }, [account, role, loadedAt]);

  // A changed fleet can mean that the user's company or flag has changed.
  useEffect(() => {
    void account.queryClient.invalidateQueries(
      {queryKey: queryKeys.profile()},
      {cancelRefetch: false},
    );
  }, [account, revision]);
}
