import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

import {startTestBackend, TEST_PASSWORD} from '../../dev/support/backend';
import {startGateway} from '../../dev/support/gateway';
import {extractCode} from '../../dev/support/mailCatcher';
import {test as base, expect} from '../support/fixtures';
import {closeScreens} from '../support/flows';
import {getButton, getHeading, getShipCards, getText, openShip, openTab} from '../support/screens';
import {chooseBySearch, fillFields, getRow, publishVisit, saveForm} from './console';

const CLERK_EMAIL = 'clerk@society.test';
const OWNER_EMAIL = 'owner@nordvik.test';

// The `stack` fixture is not used, because it creates a staff user of its own.
const test = base.extend({
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  async backend({}, use) {
    const backend = await startTestBackend();
    await use(backend);
    await backend.stop();
  },
  async baseURL({backend}, use) {
    const app = {directory: process.env.E2E_APP_DIRECTORY};
    const gateway = await startGateway({apiUrl: backend.server.url, app});
    await use(gateway.url);
    await gateway.stop();
  },
  async ownerPage({browser, baseURL}, use) {
    const context = await browser.newContext({baseURL});
    await use(await context.newPage());
    await context.close();
  },
});

async function runCreateStaff({settings}) {
  const {stdout} = await promisify(execFile)('npm', ['run', 'create-staff', '--', CLERK_EMAIL], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: {...process.env, ...settings, npm_config_update_notifier: 'false'},
  });
  return stdout.trim().split('\n').at(-1);
}

async function signInWithCode(page, email, code) {
  await page.goto('/');
  await getButton(page, 'Use a one-time code').click();
  await fillFields(page, {'One-time code': code, 'E-mail': email, 'New password': TEST_PASSWORD});
  await saveForm(page, 'Sign in');
}

/** Leaves the clerk on "Manage ship" and the owner on Fleet. */
test.beforeEach(async ({page, ownerPage, backend}) => {
  await signInWithCode(page, CLERK_EMAIL, await runCreateStaff(backend));
  await openTab(page, 'Admin');

  await getRow(page, /Companies$/).click();
  await getButton(page, 'Add company').click();
  await fillFields(page, {Name: 'Nordvik Shipping'});
  await saveForm(page);
  await closeScreens(page, 1);

  await getRow(page, /Users$/).click();
  await getButton(page, 'Add user').click();
  await fillFields(page, {'E-mail': OWNER_EMAIL});
  await chooseBySearch(page, 'Company', 'Nordvik');
  await saveForm(page, 'Send invitation');
  await closeScreens(page, 1);

  await getRow(page, /Ships$/).click();
  await getButton(page, 'Add ship').click();
  await fillFields(page, {Name: 'Nordvik Star', 'ID number': '9074729'});
  await saveForm(page);

  await getRow(page, 'Who can see this ship').click();
  await getButton(page, 'Add access grant').click();
  await chooseBySearch(page, 'Company', 'Nordvik');
  await saveForm(page);
  await closeScreens(page, 1);

  const invitation = await backend.mailCatcher.takeMail(OWNER_EMAIL);
  await signInWithCode(ownerPage, OWNER_EMAIL, extractCode(invitation));
});

async function enterVisit(page, {date, port, operation}) {
  await getButton(page, 'New survey visit').click();
  await fillFields(page, {Date: date, Port: port});
  await saveForm(page);
  await getButton(page, 'Add operation').click();
  await fillFields(page, {Description: operation});
  await saveForm(page);
}

/** Presses Refresh, and waits until the screen shows the response to `pathPattern`. */
async function refreshScreen(page, pathPattern) {
  await expect(getButton(page, 'Refresh')).not.toHaveAttribute('aria-busy', 'true');
  await Promise.all([page.waitForResponse(pathPattern), getButton(page, 'Refresh').click()]);
  await expect(getButton(page, 'Refresh')).not.toHaveAttribute('aria-busy', 'true');
}

test('acceptance check 1: the invited owner sees exactly the granted ship', async ({
  page,
  ownerPage,
}) => {
  await closeScreens(page, 1);
  await getButton(page, 'Add ship').click();
  await fillFields(page, {Name: 'Ungranted Trader', 'ID number': '9781528'});
  await saveForm(page);
  await expect(getHeading(page, 'Manage ship')).toBeVisible();

  await refreshScreen(ownerPage, /\/api\/ships\?/);

  await expect(getShipCards(ownerPage)).toHaveText([/Nordvik Star/]);
});

test('acceptance check 5: the endorsement sheet changes only when staff publish', async ({
  page,
  ownerPage,
}) => {
  await enterVisit(page, {date: '2023-05-02', port: 'Aden', operation: 'Hull examination'});
  await publishVisit(page);
  await closeScreens(page, 1);
  await enterVisit(page, {date: '2024-05-06', port: 'Santos', operation: 'Boiler examination'});

  await openShip(ownerPage, 'Nordvik Star');
  await getRow(ownerPage, 'Endorsement sheet').click();
  await refreshScreen(ownerPage, /\/surveys$/);
  await expect(getText(ownerPage, 'Hull examination')).toBeVisible();
  await expect(getText(ownerPage, /Santos|Boiler/)).toHaveCount(0);

  await publishVisit(page);
  await refreshScreen(ownerPage, /\/surveys$/);
  await expect(getText(ownerPage, 'Boiler examination')).toBeVisible();
  await expect(getText(ownerPage, 'Hull examination')).toBeHidden();
});
