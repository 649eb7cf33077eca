import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';
import {describe, expect, test, vi} from 'vitest';

import {findCaller} from '../src/accounts/sessions';
import {defineBatchedCall} from '../src/database/batchedCalls';
import {defineStatement} from '../src/database/statements';
import {createCompanyClient, createShip, createSurvey} from './support/factories';
import {listIds, listItems, runInParallel} from './support/responses';
import {backend, setUpBackend} from './support/testBackend';

setUpBackend();

const getDatabase = () => backend.server.services.database;

describe('a statement', () => {
  function defineEcho(buildQuery = ({text}) => sql`select ${text ?? 'default'}::text as text`) {
    return defineStatement({
      valueTypes: {id: 'integer', text: 'text'},
      maxBatchSize: 3,
      buildQuery,
    });
  }

  test('is built once and runs with the values of each call', async () => {
    const buildQuery = vi.fn(({text}) => sql`select ${text} as text`);
    const runStatement = defineEcho(buildQuery);
    await runStatement(getDatabase(), {text: 'first'});
    expect(await runStatement(getDatabase(), {text: 'second'})).toMatchObject({text: 'second'});
    expect(buildQuery).toHaveBeenCalledOnce();
  });

  test('is built again for another set of defined values', async () => {
    const runStatement = defineEcho();
    await runStatement(getDatabase(), {id: 1, text: 'first'});
    expect(await runStatement(getDatabase(), {id: 1})).toMatchObject({text: 'default'});
  });

  test('gives each call of a batch its own row, or none', async () => {
    const runStatement = defineEcho(({id}) => sql`select ${id} as id where ${id} <> 1`);
    const rows = await runInParallel(5, id => runStatement(getDatabase(), {id}));
    expect(rows.map(row => row?.id)).toEqual([0, undefined, 2, 3, 4]);
  });

  test('gives concurrent callers of one role only their own ships and deadlines', async () => {
    await runInParallel(4, async () => {
      const ship = await createShip();
      await createSurvey(ship);
      const owner = await createCompanyClient([ship]);
      await runInParallel(10, async () => {
        expect(await listIds(owner, '/ships')).toEqual([ship.id]);
        expect(await listItems(owner, '/fleet/due')).toMatchObject([{shipId: ship.id}]);
      });
    });
  });
});

describe('a batched call', () => {
  test('shares a run with the calls of the same turn, up to the batch size', async () => {
    const runBatch = vi.fn(async (_, inputs) => inputs);
    const runCall = defineBatchedCall(2, runBatch);
    await runInParallel(3, index => runCall(getDatabase(), index));
    expect(runBatch.mock.calls.map(([, inputs]) => inputs)).toEqual([[0, 1], [2]]);
  });

  test('never joins a run that has already started', async () => {
    const runCall = defineBatchedCall(
      2,
      vi
        .fn()
        .mockReturnValueOnce(new Promise(() => undefined))
        .mockResolvedValue(['new']),
    );
    runCall(getDatabase(), 'a');
    await setImmediate();
    expect(await runCall(getDatabase(), 'a')).toBe('new');
  });

  test('works again after a failed run', async () => {
    const runCall = defineBatchedCall(
      2,
      vi.fn().mockRejectedValueOnce(new Error('Connection lost')).mockResolvedValue([1]),
    );
    await expect(runCall(getDatabase(), 'a')).rejects.toThrow('Connection lost');
    expect(await runCall(getDatabase(), 'a')).toBe(1);
  });

  test('for access tokens finds the holder of each valid one', async () => {
    const clients = await runInParallel(3, () => createCompanyClient());
    await clients[1].post('/auth/sign-out');
    const callers = await Promise.all(
      clients.map(({accessToken}) => findCaller(getDatabase(), accessToken)),
    );
    expect(callers.map(caller => caller?.userId)).toEqual([
      clients[0].userId,
      undefined,
      clients[2].userId,
    ]);
  });
});
