import {findMatchingDocument, type VerifiedCopy} from '@keelmark/core';
import {sql} from 'kysely';

import {canReadShip, type Reader} from '../access/access';
import type {Database} from '../database/connection';
import {createNotFoundError} from '../http/apiError';
import {findRecords, getRecord} from '../records/recordQueries';

/** Finds the published document with the hash `sha256` among the ships that `reader` may read. */
export async function verifyCopy(
  database: Database,
  reader: Reader,
  sha256: string,
): Promise<VerifiedCopy> {
  const candidates = await findRecords(
    database,
    'document',
    sql`sha256 = ${sha256} and ${canReadShip(reader, 'record.shipId')}`,
  );
  const document = findMatchingDocument(candidates, sha256);
  if (!document) {
    throw createNotFoundError();
  }
  return {
    document,
    certificate: document.certificateId
      ? await getRecord(database, 'certificate', document.certificateId)
      : null,
    ship: await getRecord(database, 'ship', document.shipId),
  };
}
