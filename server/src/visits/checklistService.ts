import {randomUUID} from 'node:crypto';
import type {
  ChecklistItem,
  ChecklistSummary,
  CreateChecklistInput,
  Page,
  SearchQuery,
  UpdateChecklistInput,
} from '@keelmark/core';
import {sql} from 'kysely';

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

const SEARCHED_COLUMNS = ['title', 'ships.name', 'imoNumber', 'visitPort'];

export function searchChecklists(
  database: Database,
  query: SearchQuery,
): Promise<Page<ChecklistSummary>> {
  const checklists = database
    .selectFrom('checklist_view as checklist')
    .innerJoin('ships', 'ships.id', 'checklist.shipId')
    .select([
      'checklist.id',
      'title',
      'visitDate',
      'visitPort',
      'ships.name as shipName',
      sql<number>`jsonb_array_length(items)`.as('questionCount'),
    ])
    .where(eb => eb.or(SEARCHED_COLUMNS.map(column => containsText(column, query.q))));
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
