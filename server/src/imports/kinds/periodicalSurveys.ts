import {createPeriodicalSurveySchema, isCurrentCertificate} from '@keelmark/core';

import {isAnyOf} from '../../database/expressions';
import type {StoredRecord} from '../../records/entities';
import {findRecords} from '../../records/recordQueries';
import type {BatchImporter} from '../batches';
import {listCreations, listUpdates} from '../recordPlan';
import {normalizeName, type RowValues} from '../rows';
import {createReferenceResolver} from './references';
import {listShipIds, planShipRecords, type ShipRecordRules} from './shipRecords';

const RULES: ShipRecordRules<'periodical_survey'> = {
  entity: 'periodical_survey',
  schema: createPeriodicalSurveySchema,
  labelField: 'name',
  keyFields: ['name'],
  // Imports of items and of renewals set `continuous` and `certificateId`, which is no conflict.
  trackedFields: ['lastDate', 'dueDate', 'windowStart', 'windowEnd', 'cycleKind'],
};

/** A due date is the last day on which the survey may be completed, so no window ends after it. */
function alignDueDate(values: RowValues, stored?: StoredRecord<'periodical_survey'>): RowValues {
  const windowEnd = values.windowEnd ?? stored?.windowEnd ?? '';
  const dueDate = values.dueDate ?? stored?.dueDate ?? '';
  const hasEitherDate = 'windowEnd' in values || 'dueDate' in values;
  return hasEitherDate && windowEnd > dueDate ? {...values, dueDate: windowEnd} : values;
}

export const importPeriodicalSurveys: BatchImporter = async (context, rows) => {
  const {writer} = context;
  const linkedRows = rows.filter(({values}) => 'certificateTitle' in values);
  const certificates = await findRecords(
    writer.transaction,
    'certificate',
    isAnyOf('shipId', listShipIds(context, linkedRows)),
  );
  const getCertificateId = createReferenceResolver(
    certificates.filter(isCurrentCertificate),
    'certificateTitle',
    'current certificate',
  );

  const plans = await planShipRecords(context, rows, RULES, (shipId, records) => {
    const recordsByName = new Map(records.map(record => [normalizeName(record.name), record]));
    return {
      completeValues: ({certificateTitle, ...values}) => ({
        ...alignDueDate(values, recordsByName.get(normalizeName(values.name ?? ''))),
        ...(certificateTitle && {certificateId: getCertificateId(shipId, certificateTitle)}),
      }),
      reviewPlan({record, values}, fileValues) {
        if (values.dueDate !== fileValues.dueDate) {
          return ['due_date_moved'];
        }
        return record || values.dueDate || values.continuous ? [] : ['no_deadline'];
      },
    };
  });
  await writer.insertRecords('periodical_survey', listCreations(plans));
  await writer.updateRecords('periodical_survey', listUpdates(plans));
};
