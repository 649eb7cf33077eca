import type {Role} from '@keelmark/core';
import {useEffect} from 'react';

import {useAccount, type Account} from '@infra/account';
import {runInBackground} from '@infra/backgroundTask';
import type {ShipSection} from '@infra/queryKeys';

import {useProfile} from '../../session/useCases/useProfile';
import {createShipSectionQuery} from '../shipApi';
import {listShipListSections} from '../shipSections';

async function prefetchShip(account: Account, role: Role | null, shipId: string): Promise<void> {
  const fetchSection = (section: ShipSection) =>
    account.queryClient.query(createShipSectionQuery(account, shipId, section));
  if (await fetchSection('status')) {
    await Promise.all(listShipListSections(role).map(fetchSection));
  }
}

/** Fetches the status of an opened ship and then its other sections, so all of it works offline. */
export function useShipPrefetch(shipId: string): void {
  const account = useAccount();
  const {role} = useProfile();

  useEffect(() => {
    runInBackground(prefetchShip(account, role, shipId));
  }, [account, role, shipId]);
}
