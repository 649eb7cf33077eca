import {groupBy, type RecordChange} from '@keelmark/core';

import type {Reader} from '../access/access';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {ApiError} from '../http/apiError';
import {findRecords} from '../records/recordQueries';
import type {RecordWriter} from '../records/recordWriter';
import {assertVisibleTarget} from '../visits/draftRules';
import {assertVisibleOperationTargets} from '../visits/operationService';
import {loadVisitContent, type StoredVisit} from '../visits/visitService';
import {buildPreview} from './preview';
import {readPublishingClock} from './publishingClock';
import {findUnpublishBlocker} from './unpublishBlockers';

/** Sets every changed record to its values `before` or `after` the visit. */
async function applyChanges(
  writer: RecordWriter,
  changes: readonly RecordChange[],
  side: 'before' | 'after',
): Promise<void> {
  for (const [entity, entityChanges] of groupBy(changes, change => change.entity)) {
    const valuesById = new Map(entityChanges.map(change => [change.id, change[side]]));
    const records = await findRecords(
      writer.transaction,
      entity,
      isAnyOf('id', [...valuesById.keys()]),
    );
    await writer.updateRecords(
      entity,
      records.map(record => ({record, values: valuesById.get(record.id) ?? {}})),
    );
  }
}

/** A target that was published when it was chosen may have been unpublished since. */
async function assertVisibleTargets(database: Database, visit: StoredVisit): Promise<void> {
  const content = await loadVisitContent(database, visit);
  for (const operation of content.operations) {
    await assertVisibleOperationTargets(database, operation);
  }
  for (const {replacesId, visitId} of content.certificates) {
    await assertVisibleTarget(database, {
      field: 'replacesId',
      entity: 'certificate',
      targetId: replacesId,
      draftVisitId: visitId,
    });
  }
}

/** Publishes `visit`. With a `fingerprint`, refuses unless the preview is still the same. */
export async function publishVisit(
  writer: RecordWriter,
  staff: Reader,
  visit: StoredVisit,
  fingerprint: string | undefined,
): Promise<StoredVisit> {
  if (visit.published) {
    return visit;
  }
  const {now, latestVisitDate} = await readPublishingClock(writer.transaction);
  if (visit.date > latestVisitDate) {
    throw new ApiError('conflict', 'A survey dated in the future cannot be published');
  }
  await assertVisibleTargets(writer.transaction, visit);

  const preview = await buildPreview(writer.transaction, staff, visit);
  if (fingerprint !== undefined && fingerprint !== preview.fingerprint) {
    throw new ApiError(
      'stale_version',
      'The records changed after this preview. Check the new preview',
    );
  }
  await applyChanges(writer, preview.changes, 'after');
  return writer.updateRecord(
    'visit',
    visit,
    {publishedAt: now, appliedChanges: preview.changes},
    {action: 'publish'},
  );
}

export async function unpublishVisit(
  writer: RecordWriter,
  visit: StoredVisit,
  reason: string,
): Promise<StoredVisit> {
  if (!visit.published) {
    return visit;
  }
  const blocker = await findUnpublishBlocker(writer.transaction, visit);
  if (blocker) {
    throw new ApiError('conflict', blocker);
  }
  await applyChanges(writer, visit.appliedChanges, 'before');
  return writer.updateRecord(
    'visit',
    visit,
    {publishedAt: null, appliedChanges: []},
    {action: 'unpublish', reason},
  );
}
