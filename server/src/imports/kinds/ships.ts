import {randomUUID} from 'node:crypto';
import {createShipSchema, updateClassRecordSchema} from '@keelmark/core';

import {saveClassRecords} from '../../ships/classRecordService';
import {updateShips} from '../../ships/shipService';
import {planRows, selectDistinctRows, type BatchImporter, type ImportContext} from '../batches';
import {loadMatcher, type MatchRules} from '../recordMatcher';
import type {ImportRow, RowValues} from '../rows';
import {CompanyDirectory, companyNamesSchema} from './companyDirectory';
import {loadVisitPlanner} from './lastSurveys';
import {addMissingGrants, reportEndedAccess} from './shipAccess';
import {listShipIds} from './shipRecords';

const particularsSchema = createShipSchema.omit({
  id: true,
  ownerCompanyId: true,
  managerCompanyId: true,
});
const shipRowSchema = particularsSchema.extend(companyNamesSchema.shape);

// Companies are tracked by name. The old name of a renamed company is then a conflict, and not a
// sale to a new company that would end the owner's access.
const SHIP_RULES: MatchRules<'ship'> = {
  entity: 'ship',
  schema: shipRowSchema,
  keyFields: [],
  trackedFields: Object.keys(shipRowSchema.shape),
};

const CLASS_RULES: MatchRules<'class_record'> = {
  entity: 'class_record',
  schema: updateClassRecordSchema.extend({status: updateClassRecordSchema.shape.status.unwrap()}),
  keyFields: [],
  trackedFields: ['notation', 'status', 'classEntryDate'],
};

function pickSchemaValues(values: RowValues, {shape}: {shape: object}): RowValues {
  return Object.fromEntries(Object.entries(values).filter(([field]) => field in shape));
}

async function planShips(context: ImportContext, rows: readonly ImportRow[]) {
  const {writer, report, ships} = context;
  const shipIds = listShipIds(context, rows);
  const shipMatcher = await loadMatcher(context, SHIP_RULES, shipIds);
  const classMatcher = await loadMatcher(context, CLASS_RULES, shipIds);
  const planVisit = await loadVisitPlanner(writer.transaction, shipIds);
  const companies = new CompanyDirectory(
    await writer.transaction.selectFrom('companies').select(['id', 'name', 'kind']).execute(),
  );

  const distinctRows = selectDistinctRows(report, rows, ({imoNumber}) => imoNumber);
  const outcomes = planRows(report, distinctRows, ({imoNumber, values}) => {
    const shipId = ships.get(imoNumber)?.id ?? randomUUID();
    const particulars = {imoNumber, ...pickSchemaValues(values, particularsSchema)};
    const ship = shipMatcher.planRecord(shipId, {
      ...particulars,
      ...companies.getStoredNames(values),
    });
    const classRecords = CLASS_RULES.trackedFields.some(field => field in values)
      ? [classMatcher.planRecord(shipId, pickSchemaValues(values, updateClassRecordSchema))]
      : [];
    const visit = planVisit(shipId, values);
    const visitFields = visit ? ['lastSurveyDate', 'lastSurveyPort'] : [];
    return {
      label: String(values.name ?? ship.record?.name),
      plans: [ship, ...classRecords, {...ship, values, changedFields: visitFields}] as const,
      notices: [
        ...(companies.hasUnknownCompany(values) ? (['new_company'] as const) : []),
        ...(visit ? (['last_survey'] as const) : []),
      ],
      ship,
      particulars,
      companyIds: companies.registerCompanies(values),
      classRecords,
      visit,
    };
  });

  await companies.insertAdditions(writer);
  await shipMatcher.saveBaselines(outcomes.map(({ship}) => ship));
  await classMatcher.saveBaselines(outcomes.flatMap(({classRecords}) => classRecords));
  return outcomes;
}

export const importShips: BatchImporter = async (context, rows) => {
  const {writer, options} = context;
  const outcomes = await planShips(context, rows);

  const writes = outcomes.map(({ship: {id, record}, particulars, companyIds}) => ({
    record,
    values: {...particulars, ...companyIds, id},
  }));
  await writer.insertRecords(
    'ship',
    writes.flatMap(({record, values}) => (record ? [] : [values])),
  );
  const updates = writes.flatMap(({record, values}) => (record ? [{record, values}] : []));
  await reportEndedAccess(context, updates, await updateShips(writer, updates));

  await saveClassRecords(
    writer,
    outcomes
      .flatMap(({classRecords}) => classRecords)
      .filter(({changedFields}) => changedFields.length > 0)
      .map(({shipId, values}) => ({...values, shipId})),
  );
  await writer.insertRecords(
    'visit',
    outcomes.flatMap(({visit}) => visit ?? []),
  );
  if (options.grantAccess) {
    await addMissingGrants(
      context,
      outcomes.flatMap(({ship, companyIds}) =>
        Object.values(companyIds).map(companyId => ({shipId: ship.id, companyId})),
      ),
    );
  }
};
