import {setImmediate} from 'node:timers/promises';

import type {Database} from './connection';

interface Batch<Value> {
  keys: string[];
  values: Promise<Map<string, Value>>;
}

/**
 * Makes the lookups of one turn of the event loop share a query. The query starts after the last
 * of them, and nothing is kept afterwards, so no lookup gets a value that is older than its call.
 */
export function defineBatchedLookup<Value>(
  findValues: (database: Database, keys: string[]) => Promise<Map<string, Value>>,
) {
  const openBatches = new Map<Database, Batch<Value>>();

  function openBatch(database: Database): Batch<Value> {
    const keys: string[] = [];
    const values = setImmediate().then(() => {
      openBatches.delete(database);
      return findValues(database, keys);
    });
    const batch = {keys, values};
    openBatches.set(database, batch);
    return batch;
  }

  return async (database: Database, key: string): Promise<Value | undefined> => {
    const {keys, values} = openBatches.get(database) ?? openBatch(database);
    keys.push(key);
    return (await values).get(key);
  };
}
