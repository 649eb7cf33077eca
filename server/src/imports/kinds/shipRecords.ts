import {groupBy} from '@keelmark/core';

import type {Entity, StoredRecord} from '../../records/entities';
import {planRows, selectDistinctRows, type ImportContext} from '../batches';
import type {NoticeCode} from '../importReport';
import {getNaturalKey, loadMatcher, type MatchRules} from '../recordMatcher';
import type {RecordPlan} from '../recordPlan';
import {catchRowError, RowError, type ImportRow, type RowValues} from '../rows';

/** The steps that are particular to one kind, for the rows of one ship. */
interface ShipSteps<Name extends Entity> {
  /** Resolves references, and fills in the parts of the natural key that the row leaves out. */
  completeValues: (values: RowValues) => RowValues;
  /** Runs on each valid row's plan, which it may amend, and returns the row's notices. */
  reviewPlan?: (plan: RecordPlan<Name>, fileValues: RowValues) => NoticeCode[];
}

export interface ShipRecordRules<Name extends Entity> extends MatchRules<Name> {
  labelField: string;
}

export function listShipIds({ships}: ImportContext, rows: readonly ImportRow[]): string[] {
  return [...new Set(rows.flatMap(({imoNumber}) => ships.get(imoNumber)?.id ?? []))];
}

function completeRow(row: ImportRow, completeValues: (values: RowValues) => RowValues): ImportRow {
  const values = catchRowError(() => completeValues(row.values));
  return values instanceof RowError ? {...row, error: row.error ?? values} : {...row, values};
}

/**
 * Plans and reports `rows`, in their order within each ship, and saves their baselines. The caller
 * writes the returned plans. A step rejects its row by throwing a `RowError`.
 */
export async function planShipRecords<Name extends Entity>(
  context: ImportContext,
  rows: readonly ImportRow[],
  rules: ShipRecordRules<Name>,
  createSteps: (shipId: string, records: readonly StoredRecord<Name>[]) => ShipSteps<Name>,
): Promise<RecordPlan<Name>[]> {
  const {report, ships} = context;
  const matcher = await loadMatcher(context, rules, listShipIds(context, rows));
  const fileValues = new Map(rows.map(({rowNumber, values}) => [rowNumber, values]));

  const plans = [...groupBy(rows, row => row.imoNumber)].flatMap(([imoNumber, shipRows]) => {
    const ship = ships.get(imoNumber);
    if (!ship) {
      const error = new RowError(
        'imoNumber',
        `No ship has the ID number ${imoNumber}. Import the ships first`,
      );
      shipRows.forEach(row => report.rejectRow(row.rowNumber, row.error ?? error));
      return [];
    }
    const {completeValues, reviewPlan} = createSteps(ship.id, matcher.listRecords(ship.id));
    const distinctRows = selectDistinctRows(
      report,
      shipRows.map(row => completeRow(row, completeValues)),
      ({values}) => getNaturalKey(values, rules.keyFields),
    );
    return planRows(report, distinctRows, ({rowNumber, values}) => {
      const plan = matcher.planRecord(ship.id, values);
      return {
        label: `${ship.name}: ${String(values[rules.labelField])}`,
        plans: [plan] as const,
        notices: reviewPlan?.(plan, fileValues.get(rowNumber) ?? values) ?? [],
      };
    }).map(outcome => outcome.plans[0]);
  });
  await matcher.saveBaselines(plans);
  return plans;
}
