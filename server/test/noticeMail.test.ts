import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';

import {runMaintenance} from '../src/maintenance';
import {startServer} from '../src/server';
import {
  createClient,
  createCompanyClient,
  createGrant,
  createInspectorClient,
  createRecommendation,
  createShip,
  createSurvey,
  createVisit,
  getRelativeDate,
  publishVisit,
  unpublishVisit,
} from './support/factories';
import {HOSTILE_SHIP_NAME} from './support/fileReaders';
import {listIds, runInParallel} from './support/responses';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {backend, runSql, setUpBackend, staff} from './support/testBackend';

// Two servers share the queue in every test. A trigger holds each job until `deliverMail`, so that
// a test can change the records between queueing and sending.
let secondServer;

setUpBackend();
beforeAll(async () => {
  secondServer = await startServer(backend.settings, {level: 'error'});
  await runSql(`create function hold_job() returns trigger language plpgsql
    as $$ begin new.start_after = now() + interval '1 day'; return new; end $$`);
  await runSql(`create trigger hold_job before insert on pgboss.job
    for each row when (new.state = 'created') execute function hold_job()`);
});
afterAll(() => secondServer.stop());

/** Releases every job but the invitations, and returns the messages once all are finished. */
async function deliverMail() {
  const releaseJobs = () =>
    runSql(`update pgboss.job set start_after = now()
      where name = 'mail' and data->>'kind' <> 'code' and state <> 'completed' returning id`);
  await vi.waitUntil(async () => (await releaseJobs()).length === 0, {
    timeout: 50_000,
    interval: 100,
  });
  return backend.mailCatcher.inbox.splice(0);
}

async function listRecipients() {
  return (await deliverMail()).map(({to}) => to).sort();
}

function getEmail(client) {
  return client.session.profile.email;
}

const CHANGES_OF_ACCESS = {
  'the grant is revoked': async ({ship}) =>
    staff.delete(`/grants/${(await listIds(staff, `/grants?shipId=${ship.id}`))[0]}`),
  'the grant has expired': ({ship}) =>
    runSql(`update grants set "expiresOn" = current_date - 1 where "shipId" = $1`, ship.id),
  'the user is deactivated': ({owner}) => staff.patch(`/users/${owner.userId}`, {active: false}),
  'the user becomes staff': ({owner}) =>
    staff.patch(`/users/${owner.userId}`, {role: 'staff', companyId: null}),
  'the switch is turned off': ({owner}) =>
    owner.patch('/me', {publishMailOn: false, weeklyMailOn: false}),
};

describe('the mail about a published visit', () => {
  test("goes once to each of the ship's owners and managers who has it on", async () => {
    const {ship} = await createPublishedRecords({flagCode: 'MT'});
    const owner = await createCompanyClient([ship]);
    await createGrant(ship, {userId: owner.userId});
    const manager = await createCompanyClient([ship], 'manager');
    await (await createCompanyClient([ship])).patch('/me', {publishMailOn: false});
    await createCompanyClient([await createShip()]);
    await createClient({role: 'flag', flagCode: 'MT'});
    await createInspectorClient(ship);
    const visit = await createVisit(ship);

    await runInParallel(3, () => publishVisit(visit));

    expect(await listRecipients()).toEqual([owner, manager].map(getEmail));
  });

  test("names the ship and the visit's content, and no other visit's draft", async () => {
    const records = await createPublishedRecords({name: HOSTILE_SHIP_NAME});
    const {ship} = records;
    await createCompanyClient([ship]);
    const {visit, certificate, recommendation, operation} = await createDraftRecords(records);
    const draft = await createRecommendation(ship, {visitId: (await createVisit(ship)).id});
    await publishVisit(visit);

    const [{subject, text}] = await deliverMail();

    expect(subject).toBe(`Survey published: ${HOSTILE_SHIP_NAME}`);
    for (const expected of [
      ship.name,
      certificate.title,
      recommendation.text,
      operation.description,
    ]) {
      expect(text).toContain(expected);
    }
    expect(text).not.toContain(draft.text);
  });

  test.each(
    Object.entries({
      ...CHANGES_OF_ACCESS,
      'the visit is unpublished': ({visit}) => unpublishVisit(visit),
    }),
  )('is not sent when, after queueing, %s', async (_name, applyChange) => {
    const ship = await createShip();
    const owner = await createCompanyClient([ship]);
    const visit = await publishVisit(await createVisit(ship));
    await applyChange({ship, owner, visit});
    expect(await deliverMail()).toEqual([]);
  });

  test('is sent once when the visit is published again before the first mail leaves', async () => {
    const ship = await createShip();
    const owner = await createCompanyClient([ship]);
    await publishVisit(await unpublishVisit(await publishVisit(await createVisit(ship))));
    expect(await listRecipients()).toEqual([getEmail(owner)]);
  });

  test('is sent once for each visit of a backlog', async () => {
    const ships = await runInParallel(12, () => createShip());
    await createCompanyClient(ships);
    await Promise.all(ships.map(async ship => publishVisit(await createVisit(ship))));
    expect((await deliverMail()).map(({subject}) => subject).sort()).toEqual(
      ships.map(({name}) => `Survey published: ${name}`),
    );
  });
});

describe('the weekly list', () => {
  function runMaintenanceOnBothServers() {
    return Promise.all(
      [backend.server, secondServer].map(({services}) => runMaintenance(services)),
    );
  }

  /** Makes an owner of `ships` the only subscriber. */
  async function createSubscriber(ships) {
    await runSql(`update users set "weeklyMailOn" = false`);
    const owner = await createCompanyClient(ships);
    await owner.patch('/me', {weeklyMailOn: true, publishMailOn: false});
    return owner;
  }

  test('goes once to those who asked for it', async () => {
    const ship = await createShip();
    const owner = await createSubscriber([ship]);
    await createCompanyClient([ship], 'manager');
    await runMaintenanceOnBothServers();
    expect(await listRecipients()).toEqual([getEmail(owner)]);
  });

  test('is not sent again until the next week', async () => {
    const owner = await createSubscriber([await createShip()]);
    await runMaintenanceOnBothServers();
    await deliverMail();

    await runMaintenanceOnBothServers();
    expect(await deliverMail()).toEqual([]);

    await runSql(`update users set "weeklyMailWeek" = "weeklyMailWeek" - 7`);
    await runMaintenanceOnBothServers();
    expect(await listRecipients()).toEqual([getEmail(owner)]);
  });

  test("lists what needs attention on the user's ships, and nothing else", async () => {
    const ship = await createShip({name: HOSTILE_SHIP_NAME});
    const undatedShip = await createShip();
    await staff.patch(`/ships/${undatedShip.id}/class`, {status: 'suspended'});
    await createSurvey(ship, {name: 'Bottom'});
    await createSurvey(ship, {name: 'Boiler', dueDate: getRelativeDate(10)});
    await createSurvey(ship, {dueDate: getRelativeDate(100)});
    await createRecommendation(ship, {visitId: (await createVisit(ship)).id});
    await createSurvey(await createShip());
    await createSubscriber([ship, undatedShip]);
    await runMaintenanceOnBothServers();

    const [{text}] = await deliverMail();

    expect(text.match(/^- .*/gm)).toEqual([
      `- ${undatedShip.name}: Class suspended, No due dates recorded`,
      expect.stringContaining(`(Overdue) ${HOSTILE_SHIP_NAME}: Bottom`),
      expect.stringContaining(`(Due soon) ${HOSTILE_SHIP_NAME}: Boiler`),
    ]);
  });

  test.each(Object.entries(CHANGES_OF_ACCESS))(
    'is not sent when, after queueing, %s',
    async (_name, applyChange) => {
      const ship = await createShip();
      const owner = await createSubscriber([ship]);
      await runMaintenanceOnBothServers();
      await applyChange({ship, owner});
      expect(await deliverMail()).toEqual([]);
    },
  );
});
