import {randomUUID} from 'node:crypto';
import type {
  ChecklistItem,
  ChecklistSummary,
  CreateChecklistInput,
  Page,
  SearchQuery,
  UpdateChecklistInput,
} from '@keelmark/core';
import {sql, type SqlBool} from 'kysely';

import type {Database} from '../database/connection';
import {containsText} from '../database/expressions';
import {fetchPage, type SortOrder} from '../database/pagination';
import type {StoredRecord} from '../records/entities';
import type {RecordWriter} from '../records/recordWriter';
import {assertDraft} from './draftRules';
import type {StoredVisit} from './visitService';

type ItemInput = CreateChecklistInput['items'][number];

const NEWEST_FIRST: SortOrder = {
  keys: [
    [sql`"visitDate"`, 'date'],
    [sql`checklist.id`, 'uuid'],
  ],
  direction: 'desc',
};

function matchesSearch(text: string | undefined) {
  const isMatchingShip = sql`${containsText('name', text)} or ${containsText('imoNumber', text)}`;
  return sql<SqlBool>`(
    ${containsText('title', text)} or "shipId" in (select id from ships where ${isMatchingShip})
  )`;
}

export function searchChecklists(
  database: Database,
  query: SearchQuery,
): Promise<Page<ChecklistSummary>> {
  // Unlike joined columns, the subqueries are evaluated only for the rows of the page.
  const shipName = sql<string>`(select name from ships where id = checklist."shipId")`;
  const questionCount = sql<number>`(
    select jsonb_array_length(items) from checklists where id = checklist.id
  )`;
  const checklists = database
    .selectFrom('checklist_view as checklist')
    .select(['id', 'title', 'visitDate', 'visitPort'])
    .select([shipName.as('shipName'), questionCount.as('questionCount')])
    .where(matchesSearch(query.q));
  return fetchPage(checklists, NEWEST_FIRST, query);
}

/** An item keeps the id of the existing item at its index. */
function toStoredItems(
  checklistId: string,
  inputs: readonly ItemInput[],
  existingItems: readonly ChecklistItem[],
): ChecklistItem[] {
  return inputs.map(({question, answer, remark = null}, index) => ({
    id: existingItems[index]?.id ?? randomUUID(),
    checklistId,
    question,
    answer,
    remark,
  }));
}

function joinAnswers(items: readonly ItemInput[]): string {
  return items.map(({answer}) => answer).join();
}

export function createChecklist(
  writer: RecordWriter,
  visit: StoredVisit,
  {id = randomUUID(), title, items}: CreateChecklistInput,
) {
  assertDraft(visit);
  return writer.insertRecord('checklist', {
    id,
    shipId: visit.shipId,
    visitId: visit.id,
    title,
    items: toStoredItems(id, items, []),
  });
}

export function updateChecklist(
  writer: RecordWriter,
  checklist: StoredRecord<'checklist'>,
  {title, items = checklist.items}: UpdateChecklistInput,
) {
  // Questions and remarks are wording; answers are results.
  if (joinAnswers(items) !== joinAnswers(checklist.items)) {
    assertDraft(checklist);
  }
  return writer.updateRecord('checklist', checklist, {
    title,
    items: toStoredItems(checklist.id, items, checklist.items),
  });
}
