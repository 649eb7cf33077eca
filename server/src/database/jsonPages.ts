import type {PageQuery} from '@keelmark/core';
import {sql, type RawBuilder} from 'kysely';
import type {z} from 'zod';

import {hideFromPlanner, listColumns, toJsonArray} from './expressions';
import {decodeCursor, encodeCursor, followsCursor, type SortOrder} from './pagination';
import type {Placeholders} from './statements';

// Pages for statements that are compiled once. PostgreSQL builds the JSON, which is sent unparsed.

export interface PageValues {
  limit: number;
  cursorKeys?: string[];
}

export interface PageJson {
  itemsJson: string;
  /** The last item's sort keys; null on the last page. */
  sortKeys: string[] | null;
}

export function getPageValues({limit, cursor}: PageQuery, order: SortOrder): PageValues {
  return {limit, cursorKeys: cursor === undefined ? undefined : decodeCursor(cursor, order)};
}

/** Selects a page of the rows of `query`, and one more row if a next page exists. */
export function selectPageRows(
  query: RawBuilder<unknown>,
  order: SortOrder,
  {limit, cursorKeys}: Placeholders<PageValues>,
): RawBuilder<unknown> {
  const cursorValues =
    cursorKeys &&
    order.keys.map(([, type], index) =>
      hideFromPlanner(sql`(${cursorKeys}::text[])[${sql.lit(index + 1)}]`, type),
    );
  return sql`
    select * from (${query}) as candidate
    where ${cursorValues ? followsCursor(order, cursorValues) : sql`true`}
    order by ${sql.join(order.keys.map(([key]) => sql`${key} ${sql.raw(order.direction)}`))}
    limit ${hideFromPlanner(limit, 'integer')} + 1
  `;
}

/** Turns the result of `selectPageRows` into one row, with items that have the fields of `schema`. */
export function selectPageJson(
  pageRows: RawBuilder<unknown>,
  schema: z.ZodObject,
  order: SortOrder,
  values: Placeholders<PageValues>,
): RawBuilder<PageJson> {
  const limit = hideFromPlanner(values.limit, 'integer');
  const keyTexts = order.keys.map(([key]) => sql`(${key})::text`);
  return sql`
    with page as materialized (${pageRows})
    select
      ${toJsonArray(sql`(select ${listColumns(schema)} from page limit ${limit})`)}::text
        as "itemsJson",
      (
        select array[${sql.join(keyTexts)}] from (table page offset ${limit} - 1 limit 1) as last_item
        where exists (table page offset ${limit})
      ) as "sortKeys"
  `;
}

export function formatPageJson([page]: PageJson[]): string {
  if (!page) {
    throw new Error('The query of selectPageJson returned no row');
  }
  const nextCursor = page.sortKeys && encodeCursor(page.sortKeys);
  return `{"items":${page.itemsJson},"nextCursor":${JSON.stringify(nextCursor)}}`;
}
