import {randomUUID} from 'node:crypto';
import type {ChecklistItem, CreateChecklistInput, UpdateChecklistInput} from '@keelmark/core';

import type {StoredRecord} from '../records/entities';
import type {RecordWriter} from '../records/recordWriter';
import {assertDraft} from './draftRules';
import type {StoredVisit} from './visitService';

type ItemInput = CreateChecklistInput['items'][number];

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
