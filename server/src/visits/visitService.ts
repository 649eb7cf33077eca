import type {DraftVisit, Page, SearchQuery, UpdateVisitInput} from '@keelmark/core';
import {sql} from 'kysely';

import type {Database} from '../database/connection';
import {containsText, isAnyOf, matchesFilters} from '../database/expressions';
import {fetchPage, type SortOrder} from '../database/pagination';
import type {StoredRecord} from '../records/entities';
import {findRecords} from '../records/recordQueries';
import type {RecordWriter} from '../records/recordWriter';
import {assertDraft, assertOnlyWordingChanges} from './draftRules';

export type StoredVisit = StoredRecord<'visit'>;

const OLDEST_FIRST: SortOrder = {
  keys: [
    [sql`date`, 'date'],
    [sql`visit.id`, 'uuid'],
  ],
  direction: 'asc',
};

export function listDraftVisits(database: Database, query: SearchQuery): Promise<Page<DraftVisit>> {
  const visits = database
    .selectFrom('visit_view as visit')
    .innerJoin('ships', 'ships.id', 'visit.shipId')
    .selectAll('visit')
    .select('ships.name as shipName')
    .where('publishedAt', 'is', null)
    .where(eb =>
      eb.or(['ships.name', 'imoNumber', 'port'].map(column => containsText(column, query.q))),
    );
  return fetchPage(visits, OLDEST_FIRST, query);
}

/** Loads the records that go live with `visit`, including the copies of its certificates. */
export async function loadVisitContent(database: Database, {id: visitId, shipId}: StoredVisit) {
  const isInVisit = matchesFilters({shipId, visitId});
  const certificates = await findRecords(database, 'certificate', isInVisit);
  const isCopy = isAnyOf(
    'certificateId',
    certificates.map(({id}) => id),
  );
  const isInDraftVisit = sql`exists (select from draft_visits v where v.id = record."visitId")`;
  return {
    certificates,
    documents: await findRecords(
      database,
      'document',
      sql`${isInVisit} or (${isCopy} and not ${isInDraftVisit})`,
    ),
    periodicalSurveys: await findRecords(database, 'periodical_survey', isInVisit),
    recommendations: await findRecords(database, 'recommendation', isInVisit),
    checklists: await findRecords(database, 'checklist', isInVisit),
    operations: await findRecords(database, 'operation', isInVisit),
  };
}

export function updateVisit(writer: RecordWriter, visit: StoredVisit, input: UpdateVisitInput) {
  assertOnlyWordingChanges(visit, input, ['port', 'surveyorCode']);
  return writer.updateRecord('visit', visit, input);
}

export async function deleteVisitContent(writer: RecordWriter, visit: StoredVisit): Promise<void> {
  assertDraft(visit);
  const content = await loadVisitContent(writer.transaction, visit);
  await writer.deleteRecords('operation', content.operations);
  await writer.deleteRecords('checklist', content.checklists);
  await writer.deleteRecords('document', content.documents);
  await writer.deleteRecords('recommendation', content.recommendations);
  await writer.deleteRecords('periodical_survey', content.periodicalSurveys);
  await writer.deleteRecords('certificate', content.certificates);
}
