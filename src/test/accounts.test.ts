import {waitFor} from '@testing-library/react-native';

import {SEED_COMPANIES, SEED_IDS} from '../../dev/fakeApi/seed/seedConstants';
import {
  expectText,
  launchSignedIn,
  relaunchApp,
  SHIP_PATH,
  waitUntilSynchronized,
} from './support/appDriver';
import {api, device, findOwner, setUpTestContext, withholdResponses} from './support/testContext';

setUpTestContext();

beforeEach(async () => {
  findOwner().remindersOn = true;
  await launchSignedIn(`${SHIP_PATH}/documents/${SEED_IDS.certificateCopy}`);
  await expectText(/Keelmark sample document/);
  await waitUntilSynchronized();
  await waitFor(() => expect(device.notifications.scheduled.size).toBeGreaterThan(0));
});

test.each([
  ['role', {role: 'manager'}],
  ['company', {companyId: SEED_COMPANIES.manager.id}],
])('a changed %s wipes the records, files and notifications', async (_name, change) => {
  Object.assign(findOwner(), change);
  withholdResponses(/^\/(ships|fleet)/);

  relaunchApp();

  await waitFor(() => {
    expect(device.storage.listKeys()).toEqual(['session']);
    expect(device.fileContents.size).toBe(0);
    expect(device.notifications.scheduled.size).toBe(0);
  });
});

test('an expired session keeps the records and files', async () => {
  api.switches.forcedStatus = 401;

  relaunchApp();

  await expectText(/^Your session has ended/);
  expect(device.storage.listKeys()).toContainEqual(expect.stringContaining(SEED_IDS.albatross));
  expect(device.fileContents.size).toBe(1);
});

test('a document that the server no longer has leaves the device', async () => {
  api.tables.documents = [];

  relaunchApp();

  await waitFor(() => expect(device.fileContents.size).toBe(0));
});
