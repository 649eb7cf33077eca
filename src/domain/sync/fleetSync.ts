import {COMPANY_ROLES, isInspectionExpired, type FleetShip, type Role} from '@keelmark/core';
import type {QueryClient} from '@tanstack/react-query';

import {RequestError} from '@api/requestError';
import type {Account} from '@infra/account';
import {runInBackground} from '@infra/backgroundTask';
import {queryKeys, type ShipSection} from '@infra/queryKeys';
import {readEntry, type createPersistedQuery} from '@infra/resourceCache';
import {useStorageStore} from '@store/storageStore';

import {isFileSaved, listFilesToKeep, saveShipFiles} from '../files/savedShips';
import {
  createFleetDeadlinesQuery,
  createFleetRecommendationsQuery,
  getFleetRevision,
  readFleetEntry,
} from '../fleet/fleetApi';
import {createShipSectionQuery, readSectionEntry} from '../ship/shipApi';
import {listShipListSections} from '../ship/shipSections';

const MAX_CHANGED_SHIPS = 50;

/** Holds the revision at which all the ship's sections were last fetched, and is removed with them. */
function getSyncedRevisionKey(shipId: string): string[] {
  return [...queryKeys.ship(shipId), 'synced-revision'];
}

/** Resolves once no request that a screen is waiting for is in flight. */
function waitUntilIdle(queryClient: QueryClient): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = queryClient.getQueryCache().subscribe(resolveIfIdle);
    function resolveIfIdle() {
      if (queryClient.isFetching({type: 'active'}) === 0) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfIdle();
  });
}

/** One pass that brings the device in line with a freshly loaded fleet, a request at a time. */
export class FleetSync {
  constructor(
    private readonly account: Account,
    private readonly role: Role | null,
    private readonly ships: readonly FleetShip[],
    /** Aborted when a newer fleet arrives. */
    private readonly signal: AbortSignal,
  ) {}

  /** Rejects at the first failed request; the next pass carries on from there. */
  async run(): Promise<void> {
    const storedShipIds = new Set(this.account.storage.listChildren(queryKeys.allShips()));
    await this.checkUnlistedShips(storedShipIds);
    await this.fetchFleetLists();

    const {savedShipIds} = this.account.offlineIndex.getState();
    const readableShips = this.ships.filter(ship => !isInspectionExpired(ship, new Date()));

    for (const ship of readableShips.filter(({id}) => savedShipIds.includes(id))) {
      await this.fetchShip(ship);
      this.resumeShipFiles(ship.id);
    }

    const changedShips = readableShips.filter(
      ({id, revision}) => this.account.storage.read(getSyncedRevisionKey(id)) !== revision,
    );
    const storedShips = changedShips.filter(({id}) => storedShipIds.has(id));
    // Staff can read the whole register, so their device keeps only the ships that they opened.
    const newShips =
      this.role === 'staff' ? [] : changedShips.filter(({id}) => !storedShipIds.has(id));
    for (const ship of [...storedShips, ...newShips].slice(0, MAX_CHANGED_SHIPS)) {
      await this.fetchShip(ship);
    }
  }

  /** Requests each stored ship that the fleet no longer lists. A 404 removes it from the device. */
  private async checkUnlistedShips(storedShipIds: ReadonlySet<string>): Promise<void> {
    const listedIds = new Set(this.ships.map(({id}) => id));
    for (const shipId of storedShipIds) {
      if (!listedIds.has(shipId)) {
        await this.fetchUnlessCurrent(createShipSectionQuery(this.account, shipId, 'status'), null);
      }
    }
  }

  private async fetchFleetLists(): Promise<void> {
    const {account, role} = this;
    const revision = getFleetRevision(readFleetEntry(account)?.content);
    if (role && COMPANY_ROLES.includes(role)) {
      await this.fetchUnlessCurrent(createFleetDeadlinesQuery(account), revision);
    }
    if (role !== 'staff') {
      await this.fetchUnlessCurrent(createFleetRecommendationsQuery(account), revision);
    }
  }

  private async fetchShip({id, revision}: FleetShip): Promise<void> {
    const sections: ShipSection[] = ['status', ...listShipListSections(this.role)];
    for (const section of sections) {
      await this.fetchUnlessCurrent(createShipSectionQuery(this.account, id, section), revision);
      if (!readSectionEntry(this.account, id, 'status')) {
        // The server answered 404, which removed the ship.
        return;
      }
    }
    // This small write can succeed although a section's did not.
    if (!useStorageStore.getState().hasWriteFailed) {
      this.account.storage.write(getSyncedRevisionKey(id), revision);
    }
  }

  private resumeShipFiles(shipId: string): void {
    const {account} = this;
    const certificates =
      readSectionEntry(account, shipId, 'status')?.content.body.certificates ?? [];
    const documents = readSectionEntry(account, shipId, 'documents')?.content.body.items ?? [];
    const {copies} = account.offlineIndex.getState();
    const missingFiles = listFilesToKeep(certificates, documents).filter(
      file => !isFileSaved(copies, file),
    );
    if (missingFiles.length > 0) {
      runInBackground(saveShipFiles(account, shipId, missingFiles));
    }
  }

  private async fetchUnlessCurrent<Content>(
    query: ReturnType<typeof createPersistedQuery<Content>>,
    revision: string | null,
  ): Promise<void> {
    const {queryClient} = this.account;
    await waitUntilIdle(queryClient);
    if (this.signal.aborted) {
      throw new RequestError('cancelled', 'A newer fleet superseded this synchronization');
    }
    if (revision === null || readEntry(this.account, query.queryKey)?.revision !== revision) {
      // `staleTime: 0` would return the cached entry after the clock has been set back.
      await queryClient.invalidateQueries({queryKey: query.queryKey, refetchType: 'none'});
      await queryClient.query(query);
    }
  }
}
