import {
  validateOperationDates,
  type CreateOperationInput,
  type Operation,
  type UpdateOperationInput,
} from '@keelmark/core';

import type {Database} from '../database/connection';
import {assertNoFieldErrors} from '../http/apiError';
import type {StoredRecord} from '../records/entities';
import type {RecordWriter} from '../records/recordWriter';
import {assertDraft, assertOnlyWordingChanges, assertVisibleTarget} from './draftRules';
import type {StoredVisit} from './visitService';

/** The targets that can be drafts. */
const TARGET_FIELDS = [
  {field: 'certificateId', entity: 'certificate'},
  {field: 'surveyId', entity: 'periodical_survey'},
  {field: 'recommendationId', entity: 'recommendation'},
] as const;

export async function assertVisibleOperationTargets(
  database: Database,
  operation: Operation,
): Promise<void> {
  for (const {field, entity} of TARGET_FIELDS) {
    await assertVisibleTarget(database, {
      field,
      entity,
      targetId: operation[field],
      draftVisitId: operation.visitId,
    });
  }
}

export async function createOperation(
  writer: RecordWriter,
  visit: StoredVisit,
  input: CreateOperationInput,
) {
  assertDraft(visit);
  const operation = await writer.insertRecord('operation', {
    ...input,
    shipId: visit.shipId,
    visitId: visit.id,
  });
  await assertVisibleOperationTargets(writer.transaction, operation);
  return operation;
}

export async function updateOperation(
  writer: RecordWriter,
  operation: StoredRecord<'operation'>,
  input: UpdateOperationInput,
) {
  assertOnlyWordingChanges(operation, input, ['description']);
  assertNoFieldErrors(validateOperationDates({...operation, ...input}));
  const updated = await writer.updateRecord('operation', operation, input);
  await assertVisibleOperationTargets(writer.transaction, updated);
  return updated;
}
