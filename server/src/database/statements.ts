import {sql, type CompiledQuery, type RawBuilder} from 'kysely';

import type {Database} from './connection';

/** Marks the position of a value among a compiled query's parameters. */
class Placeholder {
  constructor(readonly name: string) {}
}

/** A SQL parameter for each of `Values`. An undefined value has none. */
export type Placeholders<Values> = {
  [Name in keyof Values]:
    RawBuilder<Exclude<Values[Name], undefined>> | Extract<Values[Name], undefined>;
};

/**
 * Defines a query for a frequent read, where building the SQL would cost as much as running it.
 * `buildQuery` runs once for each `variant` and set of defined values, and never sees the values.
 */
export function defineStatement<Variant extends string | null, Values extends object, Row>(
  buildQuery: (variant: Variant, placeholders: Placeholders<Values>) => RawBuilder<Row>,
) {
  const compiledQueries = new Map<string, CompiledQuery<Row>>();

  return async (database: Database, variant: Variant, values: Values): Promise<Row[]> => {
    const getValue = (name: string) => values[name as keyof Values];
    const names = Object.keys(values).filter(name => getValue(name) !== undefined);
    const key = [variant, ...names].join();
    let query = compiledQueries.get(key);
    if (!query) {
      const placeholders = names.map(name => [name, sql.val(new Placeholder(name))]);
      query = buildQuery(variant, Object.fromEntries(placeholders) as Placeholders<Values>).compile(
        database,
      );
      compiledQueries.set(key, query);
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? getValue(parameter.name) : parameter,
    );
    return (await database.executeQuery<Row>({...query, parameters})).rows;
  };
}
