import type {ShipStatus} from '@keelmark/core';

import type {Account} from '@infra/account';
import {queryKeys} from '@infra/queryKeys';
import {listItems, type CacheEntry} from '@infra/resourceCache';
import type {KnownRevision} from '@infra/usePersistedResource';
import {findById} from '@utils/lists';

import {readFleetEntry} from '../fleet/fleetApi';

export function readFleetRowRevision(account: Account, shipId: string): KnownRevision {
  const fleet = readFleetEntry(account);
  const row = findById(listItems(fleet?.content ?? []), shipId);
  return {revision: row?.revision ?? null, fetchedAt: fleet?.fetchedAt ?? 0};
}

/** Picks the later of what the ship's fleet row and its status say. */
export function pickLatestRevision(
  fleetRow: KnownRevision,
  status: CacheEntry<unknown> | undefined,
): KnownRevision {
  if (!status) {
    return fleetRow;
  }
  if (status.revision === fleetRow.revision) {
    return status.fetchedAt >= fleetRow.fetchedAt ? status : fleetRow;
  }
  // The device's clock can be set back, so fetch times cannot order two revisions.
  const isStatusLater = fleetRow.revision === null || fleetRow.revision === status.fleetRowRevision;
  return isStatusLater ? status : fleetRow;
}

/** Keeps the badge and the due dates from contradicting a newly fetched `status`. */
export function refetchFleetIfBehind(account: Account, status: ShipStatus): void {
  const {revision} = readFleetRowRevision(account, status.ship.id);
  if (revision !== null && revision !== status.revision) {
    void account.queryClient.invalidateQueries(
      {queryKey: queryKeys.fleet()},
      {cancelRefetch: false},
    );
  }
}
