import type {UpdateClassRecordInput} from '@keelmark/core';

import {insertRows} from '../database/bulkWrites';
import {isAnyOf} from '../database/expressions';
import {createFieldError} from '../http/apiError';
import {findRecords} from '../records/recordQueries';
import {assertVersion} from '../records/recordRoutes';
import type {RecordWriter} from '../records/recordWriter';

export type ClassRecordInput = UpdateClassRecordInput & {shipId: string};

function insertStatusChanges(
  {transaction}: RecordWriter,
  inputs: readonly ClassRecordInput[],
): Promise<void> {
  const rows = inputs.map(({shipId, status, statusDate, statusReason}) => ({
    shipId,
    status,
    date: statusDate ?? undefined,
    reason: statusReason,
  }));
  return insertRows(transaction, 'class_status_changes', rows);
}

function toValues({shipId, notation, status, classEntryDate}: ClassRecordInput) {
  return {id: shipId, notation, status, classEntryDate};
}

/** Creates or updates the class record of each ship, and records every change of status. */
export async function saveClassRecords(
  writer: RecordWriter,
  inputs: readonly ClassRecordInput[],
): Promise<void> {
  const records = await findRecords(
    writer.transaction,
    'class_record',
    isAnyOf(
      'id',
      inputs.map(({shipId}) => shipId),
    ),
  );
  const recordsByShip = new Map(records.map(record => [record.shipId, record]));

  const additions = inputs.filter(({shipId}) => !recordsByShip.has(shipId));
  if (additions.some(({status}) => status === undefined)) {
    throw createFieldError({status: 'Required'});
  }
  await writer.insertRecords('class_record', additions.map(toValues));
  // Entering class is not a change of status; `classEntryDate` dates it.
  await insertStatusChanges(
    writer,
    additions.filter(({status}) => status !== 'in_class'),
  );

  const updates = inputs.flatMap(input => {
    const record = recordsByShip.get(input.shipId);
    return record ? [{input, record, values: toValues(input)}] : [];
  });
  updates.forEach(({record, input}) => assertVersion(record, input.version));
  const statusUpdates = updates.filter(
    ({input, record}) => input.status && input.status !== record.status,
  );
  await insertStatusChanges(
    writer,
    statusUpdates.map(({input}) => input),
  );
  await writer.updateRecords('class_record', updates);
}
