import type {PageQuery} from '@keelmark/core';
import {sql, type RawBuilder} from 'kysely';

import {decodeCursor, encodeCursor, followsCursor, type SortOrder} from './pagination';
import type {Placeholders, ValueTypes} from './statements';

// Pages for statements that are compiled once. PostgreSQL builds the JSON, which is sent unparsed.

export interface PageValues {
  limit: number;
  cursorKeys?: string[];
}

export const PAGE_VALUE_TYPES: ValueTypes<PageValues> = {limit: 'integer', cursorKeys: 'text[]'};

export interface PageJson {
  /** The items, separated by commas; null for none. */
  itemsJson: string | null;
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
  // As a subquery, each key is parsed once instead of for every row.
  const cursorValues =
    cursorKeys &&
    order.keys.map(
      ([, type], index) => sql`(select ${cursorKeys}[${sql.lit(index + 1)}]::${sql.raw(type)})`,
    );
  return sql`
    select * from (${query}) as candidate
    where ${cursorValues ? followsCursor(order, cursorValues) : sql`true`}
    order by ${sql.join(order.keys.map(([key]) => sql`${key} ${sql.raw(order.direction)}`))}
    limit ${limit} + 1
  `;
}

/** Turns the result of `selectPageRows` into one row. `itemJson` refers to each row as `item`. */
export function selectPageJson(
  pageRows: RawBuilder<unknown>,
  itemJson: RawBuilder<unknown>,
  order: SortOrder,
  {limit}: Placeholders<PageValues>,
): RawBuilder<PageJson> {
  const keyTexts = order.keys.map(([key]) => sql`(${key})::text`);
  return sql`
    select
      string_agg(json, ',') filter (where "rowNumber" <= ${limit}) as "itemsJson",
      case when count(*) > ${limit} then
        min(array[${sql.join(keyTexts)}]) filter (where "rowNumber" = ${limit})
      end as "sortKeys"
    from (
      select *, ${itemJson}::text as json, row_number() over () as "rowNumber"
      from (${pageRows}) as item
    ) as page
  `;
}

export function formatPageJson(page: PageJson | undefined): string {
  if (!page) {
    throw new Error('The query of selectPageJson returned no row');
  }
  const nextCursor = page.sortKeys && encodeCursor(page.sortKeys);
  return `{"items":[${page.itemsJson ?? ''}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
