import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

import {i18n} from '@i18n/i18n';
import type {LocalNotification, Notifications} from '@infra/device/notifications';

import {listenForTaps} from './notificationTaps';

const ANDROID_CHANNEL = {
  id: 'reminders',
  name: i18n.t('settings.reminders.toggle'),
  sound: 'default',
};

async function isAuthorized({authorizationStatus}: NotificationSettings): Promise<boolean> {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(ANDROID_CHANNEL.id))
  );
}

/** Notifee parses titles and bodies as HTML on Android. */
function convertToHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

async function buildNotification({
  id,
  title,
  body,
  link,
}: LocalNotification): Promise<Notification> {
  if (Platform.OS === 'ios') {
    return {id, title, body, data: {link}, ios: {sound: 'default'}};
  }
  return {
    id,
    title: convertToHtml(title),
    body: convertToHtml(body),
    data: {link},
    android: {
      channelId: await notifee.createChannel(ANDROID_CHANNEL),
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      // Notifee rejects a big-text style whose text is empty.
      ...(body && {style: {type: AndroidStyle.BIGTEXT, text: convertToHtml(body)}}),
    },
  };
}

export function createNotifications(): Notifications {
  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),

    // `openNotificationSettings` does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),

    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    async scheduleNotification(notification, timestamp) {
      await notifee.createTriggerNotification(await buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // Fires in Doze mode and needs no exact-alarm permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    },

    async displayNotification(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },

    cancelScheduled: ids => notifee.cancelTriggerNotifications([...ids]),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToTaps: listenForTaps(),
  };
}
