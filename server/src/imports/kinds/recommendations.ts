import {createRecommendationSchema} from '@keelmark/core';

import type {BatchImporter} from '../batches';
import {listCreations, listUpdates} from '../recordPlan';
import {normalizeName, RowError} from '../rows';
import {planShipRecords, type ShipRecordRules} from './shipRecords';

const RULES: ShipRecordRules<'recommendation'> = {
  entity: 'recommendation',
  schema: createRecommendationSchema,
  labelField: 'number',
  keyFields: ['kind', 'number'],
  trackedFields: ['text', 'imposedDate', 'dueDate', 'status', 'clearedDate'],
  defaults: {status: 'open'},
  listErasedFields: ({status}) => (status === 'open' ? ['clearedDate'] : []),
};

export const importRecommendations: BatchImporter = async (context, rows) => {
  const plans = await planShipRecords(context, rows, RULES, (_, records) => ({
    completeValues(values) {
      if (values.status === 'open' && 'clearedDate' in values) {
        throw new RowError('clearedDate', 'This row is open, but has a date cleared');
      }
      const number = normalizeName(values.number ?? '');
      const [stored, ...others] = records.filter(record => normalizeName(record.number) === number);
      if (others.length > 0 && !('kind' in values)) {
        throw new RowError('kind', 'A recommendation and a memorandum have this number. Say which');
      }
      return {
        // Unlike a memorandum, a recommendation is a deadline, so this default hides nothing.
        kind: stored?.kind ?? 'recommendation',
        ...('clearedDate' in values && {status: 'cleared'}),
        ...values,
      };
    },
    reviewPlan({record, values: {kind, status, dueDate}}) {
      const isOpenAndUndated = kind === 'recommendation' && status === 'open' && !dueDate;
      return !record && isOpenAndUndated ? ['no_deadline'] : [];
    },
  }));
  await context.writer.insertRecords('recommendation', listCreations(plans));
  await context.writer.updateRecords('recommendation', listUpdates(plans));
};
