import {isStorable, type Page, type PageQuery} from '@keelmark/core';
import {sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';

import {createFieldError} from '../http/apiError';

const KEY_SCHEMAS = {
  text: z.string().refine(isStorable),
  date: z.iso.date().refine(date => date >= '0001'),
  uuid: z.guid(),
  bigint: z.string().regex(/^\d{1,18}$/),
};

export interface SortOrder {
  /** Non-null expressions that together are unique, each with its PostgreSQL type. */
  keys: [Expression<unknown>, keyof typeof KEY_SCHEMAS][];
  direction: 'asc' | 'desc';
}

export function decodeCursor(cursor: string, {keys}: SortOrder): string[] {
  try {
    const json: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const values = z.array(z.unknown()).length(keys.length).parse(json);
    return keys.map(([, type], index) => KEY_SCHEMAS[type].parse(values[index]));
  } catch {
    throw createFieldError({cursor: 'Use the nextCursor of the previous page'});
  }
}

export function encodeCursor(sortKeys: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(sortKeys)).toString('base64url');
}

export function followsCursor(
  {keys, direction}: SortOrder,
  cursorValues: readonly unknown[],
): RawBuilder<SqlBool> {
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return sql`(${sql.join(keys.map(([key]) => key))}) ${operator} (${sql.join(cursorValues)})`;
}

/**
 * Runs `query` for one page. A cursor encodes the sort keys of the previous page's last row. Items
 * carry those keys as extra properties, which the route's response schema removes.
 */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: SortOrder,
  {cursor, limit}: PageQuery,
): Promise<Page<Row>> {
  let pageQuery = query.limit(limit + 1);
  for (const [key] of order.keys) {
    pageQuery = pageQuery.orderBy(key, order.direction);
  }
  if (cursor !== undefined) {
    pageQuery = pageQuery.where(followsCursor(order, decodeCursor(cursor, order)));
  }

  const keyColumns = order.keys.map(([key], index) => sql`${key}`.as(`sortKey${index}`));
  const rows = (await pageQuery.select(keyColumns).execute()) as (Row & Record<string, string>)[];
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? encodeCursor(order.keys.map((_, index) => lastRow[`sortKey${index}`]))
      : null,
  };
}
