import type {Notifications} from '@infra/device/notifications';

const EVENT_NAME = 'app.notifee.notification-event';

/**
 * Loads the adapter and Notifee's own JavaScript, with its validators, over a double of the native
 * module. Notifee reads the platform on import, so each call resets the module registry.
 */
export function loadNotifications(platform: 'ios' | 'android') {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;

  const headlessTasks = new Map<string, () => (event: object) => Promise<void>>();
  AppRegistry.registerHeadlessTask = headlessTasks.set.bind(headlessTasks);

  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest.fn().mockResolvedValue({authorizationStatus: 1}),
    requestPermission: jest.fn(),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    createChannel: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: jest.fn().mockResolvedValue(undefined),
    getInitialNotification: jest.fn().mockResolvedValue(null),
  };
  NativeModules.NotifeeApiModule = nativeModule;

  const notifications: Notifications = require('../notifications').createNotifications();
  return {
    notifications,
    nativeModule,
    openSettings: jest.spyOn(Linking, 'openSettings'),
    emitForegroundEvent: (event: object) => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: (event: object) => headlessTasks.get(EVENT_NAME)?.()(event),
  };
}
