import {hash} from 'node:crypto';
import {
  planVisitChanges,
  shipStatusSchema,
  visitSchema,
  type PublishPreview,
  type ReleasedDraft,
} from '@keelmark/core';

import type {Reader} from '../access/access';
import type {Database} from '../database/connection';
import {fetchShipStatusJson} from '../ships/shipQueries';
import {assertVisibleTarget} from '../visits/draftRules';
import {assertVisibleOperationTargets} from '../visits/operationService';
import {loadVisitContent, type StoredVisit} from '../visits/visitService';

type VisitContent = Awaited<ReturnType<typeof loadVisitContent>>;

/** A target that was published when it was chosen may have been unpublished since. */
async function assertVisibleTargets(database: Database, content: VisitContent): Promise<void> {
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

function listReleasedDrafts(
  content: VisitContent,
  certificateTitles: Map<string | null, string>,
): ReleasedDraft[] {
  const describeDrafts = (
    entity: ReleasedDraft['entity'],
    records: readonly {id: string; version: number; label: string; replacesId?: string | null}[],
  ) =>
    records
      .map(({id, version, label, replacesId = null}) => ({
        entity,
        id,
        version,
        label,
        replacedLabel: certificateTitles.get(replacesId) ?? null,
      }))
      .sort(
        (left, right) => left.label.localeCompare(right.label) || left.id.localeCompare(right.id),
      );
  return [
    ...describeDrafts('certificate', content.certificates),
    ...describeDrafts('recommendation', content.recommendations),
    ...describeDrafts('checklist', content.checklists),
    ...describeDrafts('document', content.documents),
  ];
}

/** What publishing `visit` would change or, when it is published, did change. */
export async function buildPreview(
  database: Database,
  staff: Reader,
  visit: StoredVisit,
): Promise<PublishPreview> {
  const status = shipStatusSchema.parse(
    JSON.parse(await fetchShipStatusJson(database, staff, visit.shipId)),
  );
  const content = await loadVisitContent(database, visit);
  await assertVisibleTargets(database, content);

  const certificateTitles = new Map<string | null, string>(
    status.certificates.map(({id, title}) => [id, title]),
  );
  const plan = visit.published
    ? {changes: visit.appliedChanges, warnings: []}
    : planVisitChanges(visit, status, status.lastVisit?.date ?? null);
  const preview = {
    visit: visitSchema.parse(visit),
    ...plan,
    releasedDrafts: listReleasedDrafts(content, certificateTitles),
  };
  return {...preview, fingerprint: hash('sha256', JSON.stringify(preview))};
}
