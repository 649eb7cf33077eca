import type {Page, PageQuery} from '@keelmark/core';
import {sql, type Expression, type SelectQueryBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';

import {createFieldError} from '../http/apiError';

const KEY_SCHEMAS = {
  text: z.string().refine(text => !text.includes('\0')),
  date: z.iso.date().refine(date => date >= '0001'),
  uuid: z.guid(),
  bigint: z.string().regex(/^\d{1,18}$/),
};

export interface SortOrder {
  /** Non-null expressions that together are unique, each with its PostgreSQL type. */
  keys: [Expression<unknown>, keyof typeof KEY_SCHEMAS][];
  direction: 'asc' | 'desc';
}

function decodeCursor(cursor: string, {keys}: SortOrder): string[] {
  try {
    const json: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const values = z.array(z.unknown()).length(keys.length).parse(json);
    return keys.map(([, type], index) => KEY_SCHEMAS[type].parse(values[index]));
  } catch {
    throw createFieldError({cursor: 'Use the nextCursor of the previous page'});
  }
}

/** Runs `query` for one page. A cursor encodes the sort keys of the previous page's last row. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: SortOrder,
  {cursor, limit}: PageQuery,
): Promise<Page<Row>> {
  const keys = order.keys.map(([key]) => key);
  let pageQuery = query.limit(limit + 1);
  for (const key of keys) {
    pageQuery = pageQuery.orderBy(key, order.direction);
  }
  if (cursor !== undefined) {
    const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
    const values = decodeCursor(cursor, order);
    pageQuery = pageQuery.where(
      sql<SqlBool>`(${sql.join(keys)}) ${operator} (${sql.join(values)})`,
    );
  }

  const sortKey = sql`json_build_array(${sql.join(keys.map(key => sql`(${key})::text`))})::text`;
  const rows = (await pageQuery.select(sortKey.as('sortKey')).execute()) as (Row & {
    sortKey: string;
  })[];
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({sortKey, ...row}) => row as Row),
    nextCursor: lastRow ? Buffer.from(lastRow.sortKey).toString('base64url') : null,
  };
}
