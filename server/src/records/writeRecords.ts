import {rebuildReadModel} from '../readModel/readModel';
import type {Services} from '../services';
import {RecordWriter} from './recordWriter';

interface WriteScope {
  actorId: string | null;
  /** The existing ships whose records `change` may touch. */
  shipIds: readonly string[];
}

/** Rebuilds the ships changed so far. A long write may call it after each batch of ships. */
export async function rebuildChangedShips(writer: RecordWriter): Promise<void> {
  await rebuildReadModel(writer.transaction, [...writer.changedShipIds]);
  writer.changedShipIds.clear();
}

/**
 * The one write path. In a single transaction it locks the ships, runs `change`, logs what changed,
 * and rebuilds the read model and revision of every ship that changed for non-staff users.
 */
export async function writeRecords<Result>(
  {database, fileStore}: Pick<Services, 'database'> & Partial<Pick<Services, 'fileStore'>>,
  {actorId, shipIds}: WriteScope,
  change: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  const {result, orphanedFileKeys} = await database.transaction().execute(async transaction => {
    const writer = new RecordWriter(transaction, actorId);
    await writer.lockRecords('ship', shipIds);
    const changeResult = await change(writer);
    await rebuildChangedShips(writer);
    return {result: changeResult, orphanedFileKeys: writer.orphanedFileKeys};
  });

  // Files go only after the commit, so no row lacks its file. The write has succeeded by now, so a
  // file that cannot be removed stays behind as an unreferenced one.
  await Promise.allSettled(orphanedFileKeys.map(async fileKey => fileStore?.removeFile(fileKey)));
  return result;
}
