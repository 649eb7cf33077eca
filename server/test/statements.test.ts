import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';
import {describe, expect, test, vi} from 'vitest';

import {findCaller} from '../src/accounts/sessions';
import {defineBatchedLookup} from '../src/database/batchedLookups';
import {defineStatement} from '../src/database/statements';
import {createCompanyClient, createShip, createSurvey} from './support/factories';
import {listIds, listItems, runInParallel} from './support/responses';
import {backend, setUpBackend} from './support/testBackend';

setUpBackend();

const getDatabase = () => backend.server.services.database;

describe('a statement', () => {
  const buildQuery = (variant, {text}) =>
    sql`select ${sql.lit(variant)} as variant, ${text ?? 'default'}::text as text`;

  test('is built once and runs with the values of each call', async () => {
    const buildSpy = vi.fn(buildQuery);
    const runStatement = defineStatement(buildSpy);
    await runStatement(getDatabase(), 'a', {text: 'first'});
    expect(await runStatement(getDatabase(), 'a', {text: 'second'})).toMatchObject([
      {text: 'second'},
    ]);
    expect(buildSpy).toHaveBeenCalledOnce();
  });

  test.each([
    ['variant', 'b', 'first', {variant: 'b', text: 'first'}],
    ['set of defined values', 'a', undefined, {variant: 'a', text: 'default'}],
  ])('is built again for another %s', async (_, variant, text, expected) => {
    const runStatement = defineStatement(buildQuery);
    await runStatement(getDatabase(), 'a', {text: 'first'});
    expect(await runStatement(getDatabase(), variant, {text})).toEqual([expected]);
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

describe('a batched lookup', () => {
  test('shares one query with the lookups of the same turn', async () => {
    const findValues = vi.fn().mockResolvedValue(new Map([['a', 1]]));
    const lookUp = defineBatchedLookup(findValues);
    expect(await Promise.all(['a', 'b'].map(key => lookUp(getDatabase(), key)))).toEqual([
      1,
      undefined,
    ]);
    expect(findValues).toHaveBeenCalledOnce();
  });

  test('never joins a query that has already started', async () => {
    const lookUp = defineBatchedLookup(
      vi
        .fn()
        .mockReturnValueOnce(new Promise(() => undefined))
        .mockResolvedValue(new Map([['a', 'new']])),
    );
    lookUp(getDatabase(), 'a');
    await setImmediate();
    expect(await lookUp(getDatabase(), 'a')).toBe('new');
  });

  test('works again after a failed query', async () => {
    const lookUp = defineBatchedLookup(
      vi
        .fn()
        .mockRejectedValueOnce(new Error('Connection lost'))
        .mockResolvedValue(new Map([['a', 1]])),
    );
    await expect(lookUp(getDatabase(), 'a')).rejects.toThrow('Connection lost');
    expect(await lookUp(getDatabase(), 'a')).toBe(1);
  });

  test('of access tokens finds the holder of each valid one', async () => {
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
