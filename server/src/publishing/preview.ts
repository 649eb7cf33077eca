import {hash} from 'node:crypto';
import {
  applyVisitChanges,
  listDeadlines,
  planVisitChanges,
  visitSchema,
  type PublishPreview,
  type ReleasedDraft,
  type ShipStatus,
} from '@keelmark/core';

import type {Reader} from '../access/access';
import type {Database} from '../database/connection';
import {matchesFilters} from '../database/expressions';
import {findRecords} from '../records/recordQueries';
import {fetchShipStatus} from '../ships/shipQueries';
import {loadVisitContent, type StoredVisit} from '../visits/visitService';

type VisitContent = Awaited<ReturnType<typeof loadVisitContent>>;

/** Maps the id of each certificate or copy in `content` to the title of the one that it replaces. */
async function loadReplacedTitles(
  database: Database,
  content: VisitContent,
  {ship, certificates}: ShipStatus,
): Promise<Map<string, string | undefined>> {
  const documents = await findRecords(database, 'document', matchesFilters({shipId: ship.id}));
  const currentCopies = documents.filter(
    ({certificateId, draft, superseded}) => certificateId !== null && !draft && !superseded,
  );
  const titles = new Map<string, string | undefined>();
  for (const {id, replacesId} of content.certificates) {
    titles.set(id, certificates.find(certificate => certificate.id === replacesId)?.title);
  }
  for (const {id, certificateId} of content.documents.filter(({draft}) => draft)) {
    titles.set(id, currentCopies.find(copy => copy.certificateId === certificateId)?.title);
  }
  return titles;
}

function listReleasedDrafts(
  content: VisitContent,
  replacedTitles: Map<string, string | undefined>,
): ReleasedDraft[] {
  const describeDrafts = (
    entity: ReleasedDraft['entity'],
    records: readonly {id: string; version: number; label: string}[],
  ) =>
    records
      .map(({id, version, label}) => ({
        entity,
        id,
        version,
        label,
        replacedLabel: replacedTitles.get(id) ?? null,
      }))
      .sort(
        (left, right) => left.label.localeCompare(right.label) || left.id.localeCompare(right.id),
      );
  return [
    ...describeDrafts('certificate', content.certificates),
    ...describeDrafts('periodical_survey', content.periodicalSurveys),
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
  const status = await fetchShipStatus(database, staff, visit.shipId);
  const content = await loadVisitContent(database, visit);

  const plan = visit.published
    ? {changes: visit.appliedChanges, warnings: []}
    : planVisitChanges(visit, status, status.lastVisit?.date ?? null);
  const preview = {
    visit: visitSchema.parse(visit),
    ...plan,
    releasedDrafts: listReleasedDrafts(
      content,
      await loadReplacedTitles(database, content, status),
    ),
  };
  const publishedRecords = visit.published
    ? status
    : applyVisitChanges(visit.id, status, plan.changes);
  return {
    ...preview,
    fingerprint: hash('sha256', JSON.stringify(preview)),
    deadlines: listDeadlines(publishedRecords),
  };
}
