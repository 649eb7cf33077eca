import type {LocalNotification, Notifications} from '@infra/device/notifications';

import {removeBanner, showBanner} from './notificationBanner';

const DELIVERY_INTERVAL_MS = 1_000;

function createPersistedList<Item extends LocalNotification>(storageKey: string) {
  const readItems = () => JSON.parse(localStorage.getItem(storageKey) ?? '[]') as Item[];
  const writeItems = (items: Item[]) => localStorage.setItem(storageKey, JSON.stringify(items));
  return {
    readItems,
    upsertItem: (item: Item) => writeItems([...readItems().filter(({id}) => id !== item.id), item]),
    removeItems: (ids: readonly string[]) =>
      writeItems(readItems().filter(({id}) => !ids.includes(id))),
    clearItems: () => writeItems([]),
  };
}

const scheduledList = createPersistedList<LocalNotification & {timestamp: number}>(
  'keelmark.dev.scheduledNotifications',
);
const displayedList = createPersistedList('keelmark.dev.displayedNotifications');

async function hasPermission(): Promise<boolean> {
  const {state} = await navigator.permissions.query({name: 'notifications'});
  return state === 'granted';
}

export function createNotifications(): Notifications {
  const tapListeners = new Set<(link: string) => void>();
  let unreportedLink: string | null = null;

  function reportTap(link: string) {
    unreportedLink = tapListeners.size === 0 ? link : null;
    tapListeners.forEach(listener => listener(link));
  }

  async function displayNotification(notification: LocalNotification) {
    // A phone drops the notification silently when permission is denied.
    if (await hasPermission()) {
      displayedList.upsertItem(notification);
      showBanner(notification, () => {
        displayedList.removeItems([notification.id]);
        reportTap(notification.link);
      });
    }
  }

  function deliverDueNotifications() {
    for (const {timestamp, ...notification} of scheduledList.readItems()) {
      if (timestamp <= Date.now()) {
        scheduledList.removeItems([notification.id]);
        void displayNotification(notification);
      }
    }
  }

  setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);

  return {
    hasPermission,
    displayNotification,

    async requestPermission() {
      await Notification.requestPermission();
      return hasPermission();
    },

    openSystemSettings() {
      alert('Allow notifications for this site in your browser’s site settings.');
      return Promise.resolve();
    },

    listScheduledIds: () => Promise.resolve(scheduledList.readItems().map(({id}) => id)),

    scheduleNotification(notification, timestamp) {
      if (timestamp <= Date.now()) {
        return Promise.reject(new Error(`timestamp must be in the future: ${timestamp}`));
      }
      scheduledList.upsertItem({...notification, timestamp});
      return Promise.resolve();
    },

    cancelScheduled(ids) {
      scheduledList.removeItems(ids);
      return Promise.resolve();
    },

    cancelAll() {
      scheduledList.clearItems();
      displayedList.clearItems();
      removeBanner();
      return Promise.resolve();
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (unreportedLink !== null) {
        reportTap(unreportedLink);
      }
      return () => tapListeners.delete(listener);
    },
  };
}
