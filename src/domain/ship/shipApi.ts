import {
  attachmentSchema,
  checklistSchema,
  createPageSchema,
  documentSchema,
  idSchema,
  shipStatusSchema,
  visitSchema,
  type Attachment,
  type Checklist,
  type Page,
  type ShipDocument,
  type ShipStatus,
  type Visit,
} from '@keelmark/core';
import type {z} from 'zod';

import type {TaggedBody} from '@api/apiClient';
import {appendQuery} from '@api/paths';
import {hasErrorCode} from '@api/requestError';
import type {Account} from '@infra/account';
import {runInBackground} from '@infra/backgroundTask';
import {queryKeys, type ShipSection} from '@infra/queryKeys';
import {createPersistedQuery, listItems, readEntry} from '@infra/resourceCache';

import {removeWithdrawnCopies} from '../files/offlineCopies';
import {removeUnlistedThumbnails} from '../files/thumbnails';
import {readFleetEntry} from '../fleet/fleetApi';
import {removeShipData} from './shipRemoval';
import {pickLatestRevision, readFleetRowRevision, refetchFleetIfBehind} from './shipRevision';

export interface SectionBodies {
  status: ShipStatus;
  surveys: Page<Visit>;
  checklists: Page<Checklist>;
  documents: Page<ShipDocument>;
  attachments: Page<Attachment>;
}

export const SECTION_SCHEMAS: {[Section in ShipSection]: z.ZodType<SectionBodies[Section]>} = {
  status: shipStatusSchema,
  surveys: createPageSchema(visitSchema),
  checklists: createPageSchema(checklistSchema),
  documents: createPageSchema(documentSchema),
  attachments: createPageSchema(attachmentSchema),
};

export function readSectionEntry<Section extends ShipSection>(
  account: Account,
  shipId: string,
  section: Section,
) {
  return readEntry<TaggedBody<SectionBodies[Section]>>(
    account,
    queryKeys.shipSection(shipId, section),
  );
}

/** Removes the files whose records have left the list `section`. */
function reconcileFiles(
  account: Account,
  shipId: string,
  section: ShipSection,
  listedIds: readonly string[],
): void {
  if (section === 'documents' || section === 'attachments') {
    runInBackground(removeWithdrawnCopies(account, shipId, section, listedIds));
  }
  if (section === 'attachments') {
    runInBackground(removeUnlistedThumbnails(account, shipId, listedIds));
  }
}

export function createShipSectionQuery<Section extends ShipSection>(
  account: Account,
  shipId: string,
  section: Section,
) {
  return createPersistedQuery<TaggedBody<SectionBodies[Section]>>(
    account,
    queryKeys.shipSection(shipId, section),
    async cached => {
      // `shipId` can come from a link, and it becomes part of request and file paths.
      if (!idSchema.safeParse(shipId).success) {
        return null;
      }
      const fetchedAt = Date.now();
      const fleetRow = readFleetRowRevision(account, shipId);
      const known = pickLatestRevision(fleetRow, readSectionEntry(account, shipId, 'status'));
      try {
        const content = await account.api.revalidate(
          `/ships/${shipId}/${section}`,
          SECTION_SCHEMAS[section],
          cached,
        );
        const body: SectionBodies[ShipSection] = content.body;
        if ('items' in body) {
          reconcileFiles(
            account,
            shipId,
            section,
            body.items.map(({id}) => id),
          );
          return {content, fetchedAt, revision: known.revision};
        }
        if (content !== cached) {
          refetchFleetIfBehind(account, body);
        }
        return {content, fetchedAt, revision: body.revision, fleetRowRevision: fleetRow.revision};
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
        await removeShipData(account, shipId);
        return null;
      }
    },
  );
}

/** Searches the stored statuses too, because the link can drop before Fleet lists a looked-up ship. */
export function findStoredShipId(account: Account, imoNumber: string): string | undefined {
  const fleetShips = listItems(readFleetEntry(account)?.content ?? []);
  return (
    fleetShips.find(ship => ship.imoNumber === imoNumber)?.id ??
    account.storage
      .listChildren(queryKeys.allShips())
      .find(
        id => readSectionEntry(account, id, 'status')?.content.body.ship.imoNumber === imoNumber,
      )
  );
}

/** Looks a ship up and stores the response as its status, so opening it needs no second request. */
export async function lookUpShip(account: Account, imoNumber: string): Promise<string> {
  const {api, queryClient, storage} = account;
  const fetchedAt = Date.now();
  const content = await api.revalidate(
    appendQuery('/ships/lookup', {imo: imoNumber}),
    shipStatusSchema,
    undefined,
  );
  const {ship, revision} = content.body;

  const key = queryKeys.shipSection(ship.id, 'status');
  const fleetRowRevision = readFleetRowRevision(account, ship.id).revision;
  const entry = {content, fetchedAt, revision, fleetRowRevision};
  await queryClient.invalidateQueries({queryKey: queryKeys.ship(ship.id), refetchType: 'none'});
  storage.write(key, entry);
  queryClient.setQueryData(key, entry);
  void queryClient.invalidateQueries({queryKey: queryKeys.fleet()});
  return ship.id;
}
