// The fixture holds what release 0.1.0 stored on an owner's device. Never regenerate it: a failure
// here means that the changed code needs a migration.
import {
  fleetDeadlineSchema,
  fleetRecommendationSchema,
  fleetShipSchema,
  profileSchema,
} from '@keelmark/core';
import {waitFor} from '@testing-library/react-native';

import {readSectionEntry, SECTION_SCHEMAS} from '@domain/ship/shipApi';
import {SessionService} from '@domain/session/sessionService';
import {queryKeys} from '@infra/queryKeys';
import {listItems, readEntry} from '@infra/resourceCache';
import {useSessionStore} from '@store/sessionStore';

import snapshot from './fixtures/device-0.1.0.json';
import {expectNoText, expectText, launchApp, OFFLINE_BANNER} from './support/appDriver';
import {api, device, setUpTestContext} from './support/testContext';

const SHIP_ID = '3ee19ac6-4bb4-4c7e-ac55-76c9635bb07b';
const SHIP_PATH = `/ships/${SHIP_ID}`;
const SAVED_COPY_ID = 'a1eaf76a-94ab-4aa3-9073-e414e6665b1f';

setUpTestContext();

beforeEach(() => {
  setTimeZone('UTC');
  jest.setSystemTime(new Date(snapshot.capturedAt));
  api.switches.isNetworkDown = true;
  for (const [key, value] of Object.entries(snapshot.entries)) {
    device.entries.set(key, value);
  }
  for (const [path, text] of Object.entries(snapshot.files)) {
    device.fileContents.set(path, Buffer.from(text));
  }
});

test.each([
  ['Fleet', '/fleet', '1 day overdue'],
  ['the due dates', '/due', 'Safety Radio Certificate'],
  ["a ship's schedule", `${SHIP_PATH}/schedule`, 'Intermediate survey'],
  ['a saved ship', SHIP_PATH, 'Saved offline'],
])('an offline launch shows %s', async (_name, path, expected) => {
  launchApp(path);

  await expectText(OFFLINE_BANNER);
  await expectText(expected);
  await expectNoText(/^These records have changed/);
});

test('an offline launch opens a saved document', async () => {
  launchApp(`${SHIP_PATH}/documents/${SAVED_COPY_ID}`);

  await expectText(/Keelmark sample document/);
});

test('an offline launch does not repeat a delivered reminder', async () => {
  launchApp();

  await waitFor(() => expect(device.notifications.scheduled.size).toBe(3));
  expect(device.notifications.displayNotification).not.toHaveBeenCalled();
});

describe('the current schema accepts', () => {
  let session;

  beforeEach(() => {
    new SessionService(device, api.url);
    session = useSessionStore.getState();
  });

  // Entries are read without parsing, so a schema's default does not count as present.
  function expectToSatisfy(stored, schema) {
    expect(stored).toMatchObject(schema.parse(stored));
  }

  test('the stored profile', () => {
    expectToSatisfy(session.profile, profileSchema);
  });

  test.each([
    ['fleet', fleetShipSchema],
    ['fleetDeadlines', fleetDeadlineSchema],
    ['fleetRecommendations', fleetRecommendationSchema],
  ])('the stored list %s', (keyName, itemSchema) => {
    const {content} = readEntry(session.account, queryKeys[keyName]());

    expectToSatisfy(listItems(content), itemSchema.array().nonempty());
  });

  test.each(Object.entries(SECTION_SCHEMAS))('the stored section %s', (section, schema) => {
    expectToSatisfy(readSectionEntry(session.account, SHIP_ID, section).content.body, schema);
  });
});
