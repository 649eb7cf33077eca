import {sql, type Selectable} from 'kysely';

import {groupBy} from '@keelmark/core';

import type {Database} from './connection';
import type {Tables} from './tables';

// Each statement takes its rows as one JSON parameter, so it has no limit on the row count.

export type TableRow<Table extends keyof Tables> = Partial<Selectable<Tables[Table]>>;

function listDefinedColumns(row: object): string[] {
  return Object.keys(row).filter(column => (row as Record<string, unknown>)[column] !== undefined);
}

/** Splits `rows` into batches that define the same columns. */
function createBatches(table: keyof Tables, rows: readonly object[]) {
  return [...groupBy(rows, row => listDefinedColumns(row).join())].map(([columns, batchRows]) => ({
    columns: columns.split(','),
    source: sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(batchRows)})`,
  }));
}

/** Inserts `rows`. A column whose value is undefined takes its default. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly TableRow<Table>[],
): Promise<void> {
  for (const {columns, source} of createBatches(table, rows)) {
    const columnList = sql.join(columns.map(column => sql.id(column)));
    await sql`
      insert into ${sql.table(table)} (${columnList}) select ${columnList} from ${source}
    `.execute(database);
  }
}

/** Sets the defined columns of each row, matched by `id`. */
export async function updateRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly (TableRow<Table> & {id: string})[],
): Promise<void> {
  for (const {columns, source} of createBatches(table, rows)) {
    const assignments = columns
      .filter(column => column !== 'id')
      .map(column => sql`${sql.id(column)} = source.${sql.id(column)}`);
    await sql`
      update ${sql.table(table)} as target set ${sql.join(assignments)}
      from ${source} as source where target.id = source.id
    `.execute(database);
  }
}
