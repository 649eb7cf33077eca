import {
  DUE_SOON_DAYS,
  type DueState,
  type FleetDeadline,
  type FleetDeadlineQuery,
  type Page,
} from '@keelmark/core';
import {sql, type RawBuilder} from 'kysely';

import {selectReadableShipIds, type Reader, type ReaderScope} from '../access/access';
import {defineReaderStatement} from '../access/readerStatements';
import type {Database} from '../database/connection';
import {
  formatPageJson,
  getPageValues,
  PAGE_VALUE_TYPES,
  selectPageJson,
  selectPageRows,
  type PageJson,
  type PageValues,
} from '../database/jsonPages';
import type {SortOrder} from '../database/pagination';
import type {Placeholders} from '../database/statements';

/** Up to this many ships, sorting their deadlines costs less than scanning the due date index. */
export const MAX_SORTED_FLEET_SIZE = 100;

const BY_DUE_DATE: SortOrder = {
  keys: [
    [sql`"dueDate"`, 'date'],
    [sql`"itemId"`, 'uuid'],
    [sql`kind`, 'text'],
  ],
  direction: 'asc',
};

type DeadlineValues = PageValues & Omit<FleetDeadlineQuery, 'cursor'>;

/** The SQL form of `matchesDueState`, for filtering before pagination. A test holds the two equal. */
function hasDueState(states: RawBuilder<DueState[]>, today: RawBuilder<string>) {
  const isInWindow = sql`coalesce(${today} between "windowStart" and "windowEnd", false)`;
  const isValid = sql`coalesce("certificateStatus", 'valid') = 'valid'`;
  const dueSoonEnd = sql`${today} + ${sql.lit(DUE_SOON_DAYS)}`;
  const conditions: Record<DueState, RawBuilder<unknown>> = {
    overdue: sql`"dueDate" < ${today}`,
    in_window: sql`"dueDate" >= ${today} and ${isInWindow}`,
    due_soon: sql`"dueDate" between ${today} and ${dueSoonEnd} and not ${isInWindow}`,
    ok: sql`"dueDate" > ${dueSoonEnd} and not ${isInWindow} and ${isValid}`,
  };
  const alternatives = Object.entries(conditions).map(
    ([state, condition]) => sql`(select ${sql.lit(state)} = any(${states})) and ${condition}`,
  );
  // Implied by the alternatives, but in a form that ends an index scan early.
  const latestDueDate = sql`(select case
    when ${states} <@ '{overdue, due_soon}' then ${dueSoonEnd} else 'infinity'
  end)`;
  return sql`(${sql.join(alternatives, sql` or `)}) and "dueDate" <= ${latestDueDate}`;
}

function selectDeadlineRows(reader: ReaderScope, values: Placeholders<DeadlineValues>) {
  const {shipId, state, today, from, to, limit} = values;
  const filters = [
    state && today && hasDueState(state, today),
    from && sql`"dueDate" >= ${from}`,
    to && sql`"dueDate" <= ${to}`,
  ].filter(filter => filter !== undefined);
  const selectMatching = (condition: RawBuilder<unknown>) =>
    sql`select * from deadlines where ${sql.join([condition, ...filters], sql` and `)}`;
  if (reader.role === 'staff' && !shipId) {
    return selectPageRows(selectMatching(sql`true`), BY_DUE_DATE, values);
  }

  // Any `limit + 1` matching rows bound the page's dates, so a few of each ship spare most sorting.
  const sampleOfShip = selectPageRows(selectMatching(sql`"shipId" = ship.id`), BY_DUE_DATE, {
    ...values,
    limit: sql`(select 3 * ${limit} / (2 * count(*) + 1) from fleet)`,
  });
  const isWithinPageDates = sql`"dueDate" <= coalesce((
    select "dueDate" from (select distinct id from fleet) as ship, lateral (${sampleOfShip}) as sample
    order by "dueDate" offset ${limit} limit 1
  ), 'infinity')`;

  // `offset 0` and `is true` stop the planner from turning either form into the other.
  const ofSmallFleet = sql`${selectMatching(sql`"shipId" = any(array(table fleet)) and ${isWithinPageDates}`)} offset 0`;
  const keysOfLargeFleet = sql`
    select "dueDate", "itemId", kind
    from (${selectMatching(sql`("shipId" in (table fleet)) is true`)}) as matching
  `;
  const isSmallFleet = sql`not exists (table fleet offset ${sql.lit(MAX_SORTED_FLEET_SIZE)})`;
  return sql`
    with fleet as (
      select id from ${selectReadableShipIds(reader)} as readable (id)
      where ${shipId ? sql`id = any(${shipId})` : sql`true`}
    )
    select * from (${selectPageRows(ofSmallFleet, BY_DUE_DATE, values)}) as deadline
    where ${isSmallFleet}
    union all
    select deadline.* from (${selectPageRows(keysOfLargeFleet, BY_DUE_DATE, values)}) as key,
      lateral (
        select * from deadlines
        where ("dueDate", "itemId", kind) = (key."dueDate", key."itemId", key.kind) limit 1
      ) as deadline
    where not ${isSmallFleet}
  `;
}

const fetchDeadlinePage = defineReaderStatement<DeadlineValues, PageJson>(
  {...PAGE_VALUE_TYPES, shipId: 'uuid[]', state: 'text[]', today: 'date', from: 'date', to: 'date'},
  (reader, values) =>
    selectPageJson(selectDeadlineRows(reader, values), sql`row_to_json(item)`, BY_DUE_DATE, values),
);

export async function fetchFleetDeadlinesJson(
  database: Database,
  reader: Reader,
  query: FleetDeadlineQuery,
): Promise<string> {
  const {shipId, state, today, from, to} = query;
  const values = {shipId, state, today, from, to, ...getPageValues(query, BY_DUE_DATE)};
  return formatPageJson(await fetchDeadlinePage(database, reader, values));
}

export async function listFleetDeadlines(
  database: Database,
  reader: Reader,
  query: FleetDeadlineQuery,
): Promise<Page<FleetDeadline>> {
  return JSON.parse(await fetchFleetDeadlinesJson(database, reader, query)) as Page<FleetDeadline>;
}
