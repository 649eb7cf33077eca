import {addCalendarDays} from '@keelmark/core';
import {act, waitFor} from '@testing-library/react-native';

import {useSessionStore} from '@store/sessionStore';

import {buildCertificate} from '../../dev/fakeApi/seed/builders';
import {SEED_IDS} from '../../dev/fakeApi/seed/seedConstants';
import {
  launchSignedIn,
  pressControl,
  relaunchApp,
  waitUntilSynchronized,
} from './support/appDriver';
import {api, device, findOwner, setUpTestContext} from './support/testContext';

const TODAY = '2031-06-01';
const REMINDER_DATES = Array.from({length: 50}, (_, index) => addCalendarDays(TODAY, index + 1));

setUpTestContext();

/** Launches the app with reminders on, and one deadline for each of `daysLeftValues`. */
async function launchWithDeadlines(daysLeftValues) {
  setTimeZone('Europe/Berlin');
  jest.setSystemTime(new Date(`${TODAY}T12:00+02:00`));
  findOwner().remindersOn = true;
  Object.assign(api.tables, {periodicalSurveys: [], recommendations: []});
  api.tables.certificates = daysLeftValues.map(daysLeft =>
    buildCertificate({
      shipId: SEED_IDS.albatross,
      title: 'Permit',
      expiryDate: addCalendarDays(TODAY, daysLeft),
    }),
  );
  await launchSignedIn();
  await waitUntilSynchronized();
}

/** Resolves once the reminders that follow from the load have been applied. */
async function reloadFleet() {
  const {listScheduledIds} = device.notifications;
  listScheduledIds.mockClear();
  await pressControl('button', 'Refresh');
  await waitFor(() => expect(listScheduledIds).toHaveBeenCalled());
  await act(() => useSessionStore.getState().account.notificationQueue.enqueue(async () => null));
}

function listScheduledTimes() {
  return [...device.notifications.scheduled.values()].map(({timestamp}) => timestamp).sort();
}

describe('with 2,000 deadlines', () => {
  beforeEach(() =>
    launchWithDeadlines(Array.from({length: 2000}, (_, index) => 31 + (index % 400))),
  );

  test('five Fleet loads schedule each of the nearest 50 days once', async () => {
    for (let loadCount = 0; loadCount < 5; loadCount++) {
      await reloadFleet();
    }

    expect(listScheduledTimes()).toEqual(
      REMINDER_DATES.map(date => Date.parse(`${date}T09:00+02:00`)),
    );
    expect(device.notifications.scheduleNotification).toHaveBeenCalledTimes(50);
  });

  test('a change of time zone moves the same 50 days to the new local time', async () => {
    setTimeZone('America/Los_Angeles');

    await reloadFleet();

    expect(listScheduledTimes()).toEqual(
      REMINDER_DATES.map(date => Date.parse(`${date}T09:00-07:00`)),
    );
  });
});

test('items whose reminder time has passed are notified at once, grouped and only once', async () => {
  await launchWithDeadlines([-1, 0, 12]);

  await reloadFleet();

  expect(device.notifications.displayNotification.mock.calls).toMatchObject([
    [{title: expect.stringMatching(/^2 items coming due/)}],
  ]);
});

test('a delivered reminder is not scheduled again in a time zone where its hour is still ahead', async () => {
  await launchWithDeadlines([31]);
  await waitFor(() => expect(listScheduledTimes()).toHaveLength(1));
  jest.setSystemTime(new Date(`${REMINDER_DATES[0]}T09:30+02:00`));
  device.notifications.scheduled.clear();

  setTimeZone('Europe/London');
  await reloadFleet();

  expect(listScheduledTimes()).toEqual([]);
  expect(device.notifications.displayNotification).not.toHaveBeenCalled();
});

test('a launch schedules the pending reminders again, since a force stop drops their alarms', async () => {
  await launchWithDeadlines([31]);
  await reloadFleet();

  relaunchApp();

  await waitFor(() => expect(device.notifications.scheduleNotification).toHaveBeenCalledTimes(2));
});
