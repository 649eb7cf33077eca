import {afterAll, beforeAll, describe} from 'vitest';

import {SEED_EMAILS} from '../../fakeApi/seed/seedConstants';
import {createSeedTables} from '../../fakeApi/seed/seedTables';
import {startFakeApi} from '../../fakeApi/startFakeApi';
import type {Tables} from '../../fakeApi/tables';
import {startTestBackend} from '../../support/backend';
import {HttpClient} from '../../support/httpClient';
import {extractCode} from '../../support/mailCatcher';
import {signIn} from '../apiAssertions';
import {loadSeed} from './loadSeed';

export type SeedUser = keyof typeof SEED_EMAILS;

interface Implementation {
  url: string;
  takeCode: (email: string) => Promise<string | undefined>;
  stop: () => Promise<void>;
}

const IMPLEMENTATIONS = {
  async fake(tables: Tables): Promise<Implementation> {
    const {url, stop} = await startFakeApi(tables);
    return {
      url,
      stop,
      takeCode: async email => tables.codes.findLast(row => row.email === email)?.code,
    };
  },
  async real(tables: Tables): Promise<Implementation> {
    const backend = await startTestBackend();
    try {
      await loadSeed(backend, tables);
    } catch (error) {
      await backend.stop();
      throw error;
    }
    return {
      url: backend.server.url,
      stop: backend.stop,
      takeCode: async email => extractCode(await backend.mailCatcher.takeMail(email)),
    };
  },
};

/** Runs one implementation, loaded with `tables`, for the duration of the enclosing suite. */
export function setUpApi(name: keyof typeof IMPLEMENTATIONS, tables = createSeedTables()) {
  let implementation: Implementation;
  beforeAll(async () => {
    implementation = await IMPLEMENTATIONS[name](tables);
  });
  afterAll(() => implementation.stop());
  return {
    createClient: (accessToken?: string) => new HttpClient(implementation.url, accessToken),
    signIn: (user: SeedUser, password?: string) =>
      signIn(implementation.url, SEED_EMAILS[user], password),
    takeCode: (email: string) => implementation.takeCode(email),
  };
}

/** Declares the same tests for the fake API and for the real server. */
export function describeContract(
  subject: string,
  defineTests: (api: ReturnType<typeof setUpApi>) => void,
) {
  describe.each(['fake', 'real'] as const)(`${subject} on the %s API`, name =>
    defineTests(setUpApi(name)),
  );
}
