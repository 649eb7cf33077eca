import {randomUUID} from 'expo-crypto';
import {getBuildNumber, getVersion} from 'react-native-device-info';

import type {Device} from '@infra/device/device';
import type {Notifications} from '@infra/device/notifications';

import {createConnectivity} from './connectivity';
import {DatePicker} from './DatePicker';
import {createAppDirectories, files, STORAGE_DIRECTORY} from './files';
import {HtmlView} from './HtmlView';
import {images} from './images';
import {PdfView} from './PdfView';
import {pickers} from './pickers';
import {sharing} from './sharing';
import {openStorage} from './storage';
import {transfers} from './transfers';

export async function openNativeDevice(
  apiUrl: string,
  notifications: Notifications,
): Promise<Device> {
  await createAppDirectories();
  return {
    storage: await openStorage(STORAGE_DIRECTORY),
    files,
    transfers,
    pickers,
    images,
    sharing,
    notifications,
    connectivity: createConnectivity(apiUrl),
    views: {PdfView, HtmlView, DatePicker},
    appInfo: {version: getVersion(), buildNumber: getBuildNumber()},
    generateUuid: randomUUID,
  };
}
