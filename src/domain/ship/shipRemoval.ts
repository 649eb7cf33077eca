import type {Account} from '@infra/account';
import {queryKeys} from '@infra/queryKeys';
import {removeItems} from '@infra/resourceCache';

import {removeShipFiles} from '../files/offlineCopies';

/** Removes every trace of a ship for which the server answered 404. */
export async function removeShipData(account: Account, shipId: string): Promise<void> {
  account.storage.removeChildren(queryKeys.ship(shipId));
  account.queryClient.setQueriesData({queryKey: queryKeys.ship(shipId)}, null, {updatedAt: 0});

  removeItems(account, queryKeys.fleet(), 'id', shipId);
  removeItems(account, queryKeys.fleetDeadlines(), 'shipId', shipId);
  removeItems(account, queryKeys.upcomingDeadlines(), 'shipId', shipId);
  removeItems(account, queryKeys.fleetRecommendations(), 'shipId', shipId);
  await removeShipFiles(account, shipId);
}
