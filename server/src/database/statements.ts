import {sql, type RawBuilder} from 'kysely';

import {defineBatchedCall} from './batchedCalls';
import type {Database} from './connection';

/** A SQL expression for each of `Values`. An undefined value has none. */
export type Placeholders<Values> = {
  [Name in keyof Values]:
    RawBuilder<Exclude<Values[Name], undefined>> | Extract<Values[Name], undefined>;
};

/** The PostgreSQL type of each of `Values`. */
export type ValueTypes<Values> = Record<
  keyof Values,
  'date' | 'integer' | 'text' | 'text[]' | 'uuid' | 'uuid[]'
>;

interface StatementDefinition<Values, Row> {
  valueTypes: ValueTypes<Values>;
  /** How many concurrent calls may share one query. */
  maxBatchSize: number;
  /** Returns the query of one call, which has at most one row. */
  buildQuery: (placeholders: Placeholders<Values>) => RawBuilder<Row>;
}

export type Statement<Values, Row> = (
  database: Database,
  values: Values,
) => Promise<Row | undefined>;

/** Compiles the statement for the calls that define exactly the values `names`. */
function compileStatement<Values, Row>(
  compiler: Database,
  {valueTypes, maxBatchSize, buildQuery}: StatementDefinition<Values, Row>,
  names: (keyof Values & string)[],
): Statement<Values, Row> {
  const columns = names.map(name => sql`${sql.id(name)} ${sql.raw(valueTypes[name])}`);
  const placeholders = Object.fromEntries(names.map(name => [name, sql.id('call', name)]));
  // `limit 1` makes PostgreSQL run the query for each call, instead of joining whole tables.
  const query = sql<Row & {callIndex: number}>`
    select call."callIndex", result.*
    from json_to_recordset(${'[]'}) as call ("callIndex" integer, ${sql.join(columns)}), lateral (
      select * from (${buildQuery(placeholders as Placeholders<Values>)}) as result limit 1
    ) as result
  `.compile(compiler);

  return defineBatchedCall(maxBatchSize, async (database, calls: Values[]) => {
    const callsJson = JSON.stringify(calls.map((values, callIndex) => ({callIndex, ...values})));
    const {rows} = await database.executeQuery<Row & {callIndex: number}>({
      ...query,
      parameters: query.parameters.with(0, callsJson),
    });
    const rowsByCall: Row[] = [];
    for (const row of rows) {
      rowsByCall[row.callIndex] = row;
    }
    return rowsByCall;
  });
}

/**
 * Defines a frequent read, for which building the SQL and a round trip cost as much as the query.
 * It is compiled once for each set of defined values, and concurrent calls share a round trip.
 * Validate the values first: one that PostgreSQL rejects fails every call of its batch.
 */
export function defineStatement<Values extends object, Row>(
  definition: StatementDefinition<Values, Row>,
): Statement<Values, Row> {
  const allNames = Object.keys(definition.valueTypes) as (keyof Values & string)[];
  const statements = new Map<string, Statement<Values, Row>>();

  return (database, values) => {
    const names = allNames.filter(name => values[name] !== undefined);
    const key = names.join();
    const runStatement = statements.get(key) ?? compileStatement(database, definition, names);
    statements.set(key, runStatement);
    return runStatement(database, values);
  };
}
