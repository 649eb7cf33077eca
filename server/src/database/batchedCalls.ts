import {setImmediate} from 'node:timers/promises';

import type {Database} from './connection';

interface Batch<Input, Output> {
  inputs: Input[];
  outputs: Promise<Output[]>;
}

/**
 * Makes up to `maxBatchSize` calls of one turn of the event loop share a run of `runBatch`, which
 * returns each output at the index of its input. The run starts after the last of those calls, and
 * nothing is kept afterwards, so no output is older than its call.
 */
export function defineBatchedCall<Input, Output>(
  maxBatchSize: number,
  runBatch: (database: Database, inputs: Input[]) => Promise<Output[]>,
) {
  const openBatches = new Map<Database, Batch<Input, Output>>();

  function openBatch(database: Database): Batch<Input, Output> {
    const inputs: Input[] = [];
    const outputs = setImmediate().then(() => {
      openBatches.delete(database);
      return runBatch(database, inputs);
    });
    const batch = {inputs, outputs};
    openBatches.set(database, batch);
    return batch;
  }

  return async (database: Database, input: Input): Promise<Output | undefined> => {
    const {inputs, outputs} = openBatches.get(database) ?? openBatch(database);
    const index = inputs.length;
    inputs.push(input);
    if (inputs.length === maxBatchSize) {
      openBatches.delete(database);
    }
    return (await outputs)[index];
  };
}
