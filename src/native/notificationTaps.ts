import notifee, {type Event, EventType, type Notification} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {Notifications} from '@infra/device/notifications';

/** Registers Notifee's event handlers and returns `Notifications.subscribeToTaps`. */
export function listenForTaps(): Notifications['subscribeToTaps'] {
  const listeners = new Set<(link: string) => void>();
  let unreportedLink: string | null = null;
  let lastTappedId: string | undefined;
  // iOS reports the launching tap as an event; Android has to be asked once an activity exists.
  let shouldQueryLaunchTap = Platform.OS === 'android';

  function reportLink(link: string) {
    unreportedLink = listeners.size === 0 ? link : null;
    listeners.forEach(listener => listener(link));
  }

  function reportTap({id, data}: Notification) {
    lastTappedId = id;
    if (typeof data?.link === 'string') {
      reportLink(data.link);
    }
  }

  function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS && detail.notification) {
      reportTap(detail.notification);
    }
  }

  async function queryLaunchTap() {
    const launchTap = await notifee.getInitialNotification();
    // The same tap can also arrive as a background event.
    if (launchTap && launchTap.notification.id !== lastTappedId) {
      reportTap(launchTap.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });

  return listener => {
    listeners.add(listener);
    if (unreportedLink !== null) {
      reportLink(unreportedLink);
    }
    if (shouldQueryLaunchTap) {
      shouldQueryLaunchTap = false;
      void queryLaunchTap();
    }
    return () => listeners.delete(listener);
  };
}
