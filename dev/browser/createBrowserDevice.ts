import type {Device} from '@infra/device/device';

import packageJson from '../../package.json';
import {createConnectivity} from './connectivity';
import {DatePicker} from './DatePicker';
import {files} from './files';
import {HtmlView} from './HtmlView';
import {images} from './images';
import {createNotifications} from './notifications';
import {loadPdfView} from './PdfView';
import {pickers} from './pickers';
import {sharing} from './sharing';
import {openStorage} from './storage';
import {transfers} from './transfers';

export async function createBrowserDevice(apiUrl: string): Promise<Device> {
  const [storage, PdfView] = await Promise.all([
    openStorage(),
    loadPdfView(),
    files.createDirectory(files.dataDirectory),
    files.createDirectory(files.cacheDirectory),
  ]);
  return {
    storage,
    files,
    transfers,
    pickers,
    images,
    sharing,
    notifications: createNotifications(),
    connectivity: createConnectivity(apiUrl),
    views: {PdfView, HtmlView, DatePicker},
    appInfo: {version: packageJson.version, buildNumber: '1'},
    generateUuid: () => crypto.randomUUID(),
  };
}
