import {setImmediate as flushPromises} from 'node:timers/promises';

import {loadNotifications} from './test/notifeeDouble';
import {PLATFORMS} from './test/platform';

const reminder = {id: 'day-1', title: 'A & B', body: '<Annual>\nRenewal', link: '/due'};
const notification = {id: reminder.id, data: {link: reminder.link}};
const DISMISS_EVENT = {type: 0, detail: {notification}};
const PRESS_EVENT = {type: 1, detail: {notification}};

describe.each(PLATFORMS)('on %s', platform => {
  it.each([
    [0, false],
    [1, true],
  ])('resolves authorization status %d to %s', async (authorizationStatus, expected) => {
    const {notifications, nativeModule} = loadNotifications(platform);
    nativeModule.requestPermission.mockResolvedValue({authorizationStatus});
    expect(await notifications.requestPermission()).toBe(expected);
  });

  it('schedules a notification with its link', async () => {
    const {notifications, nativeModule} = loadNotifications(platform);
    const timestamp = Date.now() + 60_000;
    await notifications.scheduleNotification(reminder, timestamp);
    expect(nativeModule.createTriggerNotification.mock.lastCall).toMatchObject([
      notification,
      {timestamp},
    ]);
  });

  it('rejects a timestamp in the past', async () => {
    const {notifications} = loadNotifications(platform);
    await expect(notifications.scheduleNotification(reminder, Date.now() - 1)).rejects.toThrow(
      'future',
    );
  });

  it('reports taps but not dismissals', () => {
    const {notifications, emitForegroundEvent} = loadNotifications(platform);
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    emitForegroundEvent(DISMISS_EVENT);
    emitForegroundEvent(PRESS_EVENT);
    expect(listener.mock.calls).toEqual([['/due']]);
  });

  it('holds a tap for the next subscriber only', () => {
    const {notifications, emitForegroundEvent} = loadNotifications(platform);
    emitForegroundEvent(PRESS_EVENT);
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    notifications.subscribeToTaps(firstListener);
    notifications.subscribeToTaps(secondListener);
    expect(firstListener.mock.calls).toEqual([['/due']]);
    expect(secondListener).not.toHaveBeenCalled();
  });
});

describe('only on android', () => {
  it('escapes text as HTML', async () => {
    const {notifications, nativeModule} = loadNotifications('android');
    await notifications.displayNotification(reminder);
    expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
      {title: 'A &amp; B', body: '&lt;Annual><br>Renewal'},
    ]);
  });

  it('schedules an inexact alarm', async () => {
    const {notifications, nativeModule} = loadNotifications('android');
    const {AlarmType} = require('@notifee/react-native');
    await notifications.scheduleNotification(reminder, Date.now() + 60_000);
    expect(nativeModule.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  it('treats a blocked channel as no permission', async () => {
    const {notifications, nativeModule} = loadNotifications('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);
    expect(await notifications.hasPermission()).toBe(false);
  });

  it.each([
    {source: 'the launch intent', launchTap: {notification}, event: DISMISS_EVENT},
    {source: 'a background event', launchTap: null, event: PRESS_EVENT},
    {source: 'both sources', launchTap: {notification}, event: PRESS_EVENT},
  ])('reports a tap from $source once', async ({launchTap, event}) => {
    const {notifications, nativeModule, emitBackgroundEvent} = loadNotifications('android');
    nativeModule.getInitialNotification.mockResolvedValue(launchTap);
    await emitBackgroundEvent(event);
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([['/due']]);
  });
});

describe('only on ios', () => {
  it('leaves text unescaped', async () => {
    const {notifications, nativeModule} = loadNotifications('ios');
    await notifications.displayNotification(reminder);
    expect(nativeModule.displayNotification.mock.lastCall).toMatchObject([
      {title: reminder.title, body: reminder.body},
    ]);
  });

  it('opens the Settings app', async () => {
    const {notifications, openSettings} = loadNotifications('ios');
    await notifications.openSystemSettings();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
