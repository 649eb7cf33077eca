import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {createFormData} from '../../../dev/support/httpClient';
import {createCompanyClient, generateImoNumber} from '../support/factories';
import {listDueDates, runImport} from '../support/imports';
import {runInParallel} from '../support/responses';
import {createDraftRecords, createPublishedRecords} from '../support/scenarios';
import {runSql, setUpBackend, staff} from '../support/testBackend';
import {createFileWriters, downloadFiles} from './support/fileTraffic';
import {connectClient, killServer, startServerForTest, waitUntil} from './support/servers';
import {KILL_COUNT, SEED} from './support/settings';

/** The importer reports progress every 2,000 rows, and once more just before it commits. */
const IMPORT_ROW_COUNT = 3000;
const MAX_WRITE_COUNT = 40;
const APPLICATION_NAME = 'killed server';

setUpBackend();

/** Waits until PostgreSQL has committed or rolled back every transaction of the killed server. */
function waitForDisconnection() {
  const query = `
    select from pg_stat_activity where datname = current_database() and application_name = $1`;
  return waitUntil(async () => (await runSql(query, APPLICATION_NAME)).length === 0);
}

/** Runs `writers` in parallel, and kills the server at `progress` (0 to 1) of the writes. */
async function writeUntilKilled(server, writers, progress) {
  let acknowledgedCount = 0;
  async function runWriter({write}) {
    for (;;) {
      await write();
      if (++acknowledgedCount >= progress * MAX_WRITE_COUNT) {
        await killServer(server);
      }
    }
  }
  const errors = await Promise.all(writers.map(writer => runWriter(writer).catch(error => error)));
  // `fetch` reports a lost connection as a TypeError; an error status would be a plain Error.
  expect(errors).toEqual(writers.map(() => expect.any(TypeError)));
  await waitForDisconnection();
}

async function killDuringUploads(server, progress) {
  const writers = await createFileWriters(server);
  await writeUntilKilled(server, writers, progress);

  for (const writer of writers) {
    const files = await downloadFiles(staff, writer);
    const expected = writer.storedFiles.map(file => ({...file, isIntact: true}));
    expect(files).toEqual(expect.arrayContaining(expected));
    expect(files.filter(({id, isIntact}) => !isIntact || writer.deletedIds.includes(id))).toEqual(
      [],
    );
  }
}

/** Each call of `write` publishes the visit of a new ship, or unpublishes it again. */
async function createPublisher(server) {
  const records = await createPublishedRecords();
  const drafts = await createDraftRecords(records);
  const publisher = {
    records,
    drafts,
    owner: await createCompanyClient([records.ship]),
    acknowledgedCount: 0,
    async write() {
      const path = `/surveys/${drafts.visit.id}`;
      await (publisher.acknowledgedCount % 2 === 0
        ? connectClient(server).post(`${path}/publish`)
        : connectClient(server).post(`${path}/unpublish`, {reason: 'Entered in error'}));
      publisher.acknowledgedCount += 1;
    },
  };
  return publisher;
}

/** Reports for each effect of publishing whether it is in place. */
async function fetchPublishingEffects({records, drafts, owner}) {
  const status = await owner.get(`/ships/${records.ship.id}/status`);
  return [
    status.lastVisit.date === drafts.visit.date,
    status.certificates.some(({id}) => id === drafts.certificate.id),
    status.periodicalSurveys[0].lastDate === drafts.visit.date,
    status.continuousItems[0].lastCreditedDate === drafts.visit.date,
    status.recommendations.some(recommendation => recommendation.status === 'cleared'),
    (await listDueDates(records.ship)).includes(drafts.recommendation.dueDate),
  ];
}

async function killDuringPublishes(server, progress) {
  const publishers = await runInParallel(3, () => createPublisher(server));
  await writeUntilKilled(server, publishers, progress);

  for (const publisher of publishers) {
    const [{loggedCount, mailCount}] = await runSql(
      `select
        (select count(*)::int from audit_log
          where "entityId"::text = $1 and action in ('publish', 'unpublish')) as "loggedCount",
        (select count(*)::int from pgboss.job where data->>'visitId' = $1) as "mailCount"`,
      publisher.drafts.visit.id,
    );
    // The request under way may have committed without being acknowledged.
    expect(loggedCount - publisher.acknowledgedCount).toBeOneOf([0, 1]);
    expect(mailCount).toBe(Math.ceil(loggedCount / 2));
    const isPublished = loggedCount % 2 === 1;
    const effects = await fetchPublishingEffects(publisher);
    expect(effects).toEqual(effects.map(() => isPublished));
  }
}

async function killDuringImport(server, progress) {
  const progressId = randomUUID();
  const rows = Array.from({length: IMPORT_ROW_COUNT}, () => `${generateImoNumber()},${progressId}`);
  const lines = ['IMO,Name', ...rows];
  let status;
  const request = connectClient(server)
    .send(
      'POST',
      '/imports',
      createFormData({kind: 'ships', progressId}, Buffer.from(lines.join('\n'))),
    )
    .then(response => (status = response.status));
  await waitUntil(async () => {
    const [row] = await runSql('select * from import_progress where id = $1', progressId);
    return status !== undefined || row?.processedRowCount >= progress * IMPORT_ROW_COUNT;
  });
  await Promise.allSettled([killServer(server), request]);
  await waitForDisconnection();

  const [counts] = await runSql(
    `select
      (select count(*)::int from ships where name = $1) as ships,
      (select count(*)::int from fleet_ships where name = $1) as "fleetRows",
      (select count(*)::int from audit_log where strpos("entityLabel", $1) > 0) as "auditEntries"`,
    progressId,
  );
  expect(status).toBeOneOf([undefined, 200]);
  const expected = status === undefined && counts.ships === 0 ? 0 : IMPORT_ROW_COUNT;
  expect(counts).toEqual({ships: expected, fleetRows: expected, auditEntries: expected});
  const repeated = await runImport('ships', lines.slice(0, 11));
  expect(repeated).toMatchObject(expected === 0 ? {created: 10} : {unchanged: 10});
}

const SCENARIOS = [
  ['uploads', killDuringUploads],
  ['publishes', killDuringPublishes],
  ['an import', killDuringImport],
];

const kills = fc
  .sample(fc.integer({min: 1, max: 100}), {seed: SEED, numRuns: KILL_COUNT, unbiased: true})
  .map((percentage, index) => [percentage, ...SCENARIOS[index % SCENARIOS.length]]);

test.each(kills)(
  'SIGKILL at %i percent of %s loses no acknowledged write and applies none in part',
  async (percentage, _, runScenario) => {
    await runScenario(await startServerForTest({PGAPPNAME: APPLICATION_NAME}), percentage / 100);
  },
);
