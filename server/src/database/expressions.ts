import {sql, type Expression, type RawBuilder, type SqlBool} from 'kysely';
import type {z} from 'zod';

import type {Database} from './connection';

/** The database's current time plus `duration`, a PostgreSQL interval such as `-5 minutes`. */
export function addToNow(duration: string): RawBuilder<string> {
  return sql<string>`now() + ${duration}::interval`;
}

export function isAnyOf(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = any(${values})`;
}

/** Removes case and diacritics. ASCII text takes the first branch, which is faster. */
function normalizeText(text: Expression<unknown>): RawBuilder<string> {
  return sql`case
    when octet_length(${text}) = length(${text}) then lower(${text} collate "C")
    else lower(unaccent(${text}))
  end`;
}

/** Matches a substring regardless of case and diacritics. `%` and `_` are not wildcards. */
export function containsText(
  column: string,
  text: string | Expression<string> = '',
): RawBuilder<SqlBool> {
  if (text === '') {
    return sql<SqlBool>`true`;
  }
  // As a subquery, the search text is normalized once instead of for every row.
  const searchText = sql`(select ${normalizeText(sql`${text}::text`)})`;
  return sql<SqlBool>`strpos(${normalizeText(sql.ref(column))}, ${searchText}) > 0`;
}

/** Matches each column of `filters` whose value is defined. */
export function matchesFilters(filters: Record<string, string | undefined>): RawBuilder<SqlBool> {
  const conditions = Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  return sql<SqlBool>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** A select list of the columns that are named like the fields of `schema`. */
export function listColumns(schema: z.ZodObject): RawBuilder<unknown> {
  return sql.join(Object.keys(schema.shape).map(column => sql.id(column)));
}

/** The rows of `query` as a compact JSON array. */
export function toJsonArray<Row>(query: Expression<Row>): RawBuilder<Row[]> {
  return sql<Row[]>`to_json(array(select item from ${query} as item))`;
}

/** The single row of `query` as a JSON object; null when it has no row. */
export function toJsonObject<Row>(query: Expression<Row>): RawBuilder<Row | null> {
  return sql<Row | null>`(select to_json(item) from ${query} as item)`;
}

/** Blocks until no other transaction holds the lock `name`, and holds it until this one ends. */
export async function acquireTransactionLock(transaction: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
