import {groupBy, type ImportOptions} from '@keelmark/core';

import {listChangedFields} from '../audit/auditEntries';
import type {RecordWriter} from '../records/recordWriter';
import type {ImportReport, RowOutcome} from './importReport';
import {catchRowError, RowError, type ImportRow} from './rows';

export interface ImportContext {
  writer: RecordWriter;
  options: ImportOptions;
  report: ImportReport;
  /** The file's ships that are already registered, by ID number. They are locked. */
  ships: ReadonlyMap<string, {id: string; name: string}>;
}

/** Imports a batch, which has all the rows of each of its ships. */
export type BatchImporter = (context: ImportContext, rows: readonly ImportRow[]) => Promise<void>;

function findDifferingField(left: ImportRow, right: ImportRow): string | null | undefined {
  const [field] = [
    ...listChangedFields(left.values, right.values),
    ...listChangedFields(right.values, left.values),
  ];
  return field ?? (left.error ?? right.error)?.field;
}

/** Returns the one row that stands for `rows`, which share a key, and reports the others. */
function reconcileRows(report: ImportReport, rows: readonly [ImportRow, ...ImportRow[]]) {
  const [first, ...others] = rows;
  const differingRow = others.find(row => findDifferingField(first, row) !== undefined);
  if (!differingRow && !first.error) {
    others.forEach(({rowNumber}) => report.addNotice(rowNumber, 'repeated_row'));
    return [first];
  }
  for (const row of rows) {
    const isLikeFirst = row === first || findDifferingField(row, first) === undefined;
    const other = isLikeFirst && differingRow ? differingRow : first;
    report.rejectRow(
      row.rowNumber,
      row.error ??
        new RowError(
          findDifferingField(row, other) ?? null,
          `Row ${other.rowNumber} disagrees with this row about the same record of ship ${row.imoNumber}. Keep one of them`,
        ),
    );
  }
  return [];
}

/** Keeps one readable row per key. Rows that share a key and disagree are all rejected. */
export function selectDistinctRows(
  report: ImportReport,
  rows: readonly ImportRow[],
  getKey: (row: ImportRow) => string,
): ImportRow[] {
  return [...groupBy(rows, getKey).values()].flatMap(group => reconcileRows(report, group));
}

/** Plans and reports each row, and returns the outcomes of those that `planRow` did not reject. */
export function planRows<Outcome extends RowOutcome>(
  report: ImportReport,
  rows: readonly ImportRow[],
  planRow: (row: ImportRow) => Outcome,
): Outcome[] {
  return rows.flatMap(row => {
    const outcome = catchRowError(() => planRow(row));
    if (outcome instanceof RowError) {
      report.rejectRow(row.rowNumber, outcome);
      return [];
    }
    report.acceptRow(row.rowNumber, outcome);
    if (row.cellRejection) {
      report.rejectRow(row.rowNumber, row.cellRejection);
    }
    return [outcome];
  });
}
