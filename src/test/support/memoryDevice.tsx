import {randomUUID} from 'node:crypto';
import axios from 'axios';
import {Text} from 'react-native';

import {createMemoryFiles} from './memoryFiles';

function createEventSource() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createNotifications() {
  const scheduled = new Map();
  const taps = createEventSource();
  return {
    scheduled,
    emitTap: taps.emit,
    subscribeToTaps: taps.subscribe,
    hasPermission: async () => true,
    requestPermission: async () => true,
    openSystemSettings: jest.fn(),
    displayNotification: jest.fn(),
    listScheduledIds: jest.fn(async () => [...scheduled.keys()]),
    scheduleNotification: jest.fn(async (notification, timestamp) => {
      if (timestamp <= Date.now()) {
        throw new Error(`timestamp must be in the future: ${timestamp}`);
      }
      scheduled.set(notification.id, {...notification, timestamp});
    }),
    cancelScheduled: async ids => ids.forEach(id => scheduled.delete(id)),
    cancelAll: async () => scheduled.clear(),
  };
}

/** A `Device` that also exposes its storage as `entries` and its files as `fileContents`. */
export function createMemoryDevice() {
  const entries = new Map<string, string>();
  const fileContents = new Map<string, Buffer>();
  return {
    entries,
    fileContents,
    storage: {
      getString: key => entries.get(key),
      setString: (key, value) => entries.set(key, value),
      removeKey: key => entries.delete(key),
      listKeys: () => [...entries.keys()],
    },
    files: createMemoryFiles(fileContents),
    transfers: {
      downloadFile: jest.fn(async ({url, headers, signal, onProgress, targetPath}) => {
        const {status, data} = await axios.get(url, {
          headers,
          signal,
          responseType: 'arraybuffer',
          validateStatus: null,
        });
        fileContents.set(targetPath, data);
        onProgress(data.length);
        return {status};
      }),
      uploadFile: jest.fn(),
    },
    pickers: {pickFile: jest.fn(), pickPhoto: jest.fn(), takePhoto: jest.fn()},
    images: {getImageSize: jest.fn(), convertImage: jest.fn()},
    sharing: {shareFile: jest.fn(), openInSystemViewer: jest.fn()},
    notifications: createNotifications(),
    connectivity: createEventSource(),
    views: {
      PdfView: ({path}) => <Text>{fileContents.get(path)?.toString()}</Text>,
      HtmlView: ({html}) => <Text>{html}</Text>,
      DatePicker: () => null,
    },
    appInfo: {version: '1.0.0', buildNumber: '1'},
    generateUuid: randomUUID,
  };
}
