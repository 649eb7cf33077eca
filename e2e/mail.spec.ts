import {runMaintenance} from '../server/src/maintenance';
import {expect, test} from './support/fixtures';
import {signIn} from './support/screens';

async function toggleSwitch(page, name) {
  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PATCH'),
    page.getByRole('switch', {name}).click(),
  ]);
}

/** Publishes a visit and starts the weekly run, then returns the subjects sent so far. */
async function triggerMail({stack, factory}, {owner, ship}) {
  await factory.createPublishedVisit(ship);
  await runMaintenance(stack.backend.server.services);
  const unsentJobsQuery = `select id from pgboss.job where data->>'userId' = $1 and state <> 'completed'`;
  await expect.poll(async () => (await stack.runSql(unsentJobsQuery, owner.id)).rows).toEqual([]);
  return stack.backend.mailCatcher.inbox
    .filter(({to, subject}) => to === owner.email && !subject.includes('invitation'))
    .map(({subject}) => subject);
}

test('each switch in Settings controls its own e-mail', async ({page, stack, factory}) => {
  const records = await factory.createOwnerWithShip();
  const visitSubject = `Survey published: ${records.ship.name}`;
  await signIn(page, records.owner.email, '/settings');
  expect(await triggerMail({stack, factory}, records)).toEqual([visitSubject]);

  await toggleSwitch(page, 'Published surveys');
  await toggleSwitch(page, 'Weekly due dates');

  expect(await triggerMail({stack, factory}, records)).toEqual([
    visitSubject,
    expect.stringMatching(/^Due dates as of /),
  ]);
});
