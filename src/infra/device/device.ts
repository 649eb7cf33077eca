import type {FileSystem, FileTransfers} from './files';
import type {FilePickers, ImageProcessor, Sharing} from './media';
import type {Notifications} from './notifications';
import type {DeviceViews} from './views';

/** Synchronous key-value storage, encrypted at rest. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written, such as on a full disk. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
}

export interface Connectivity {
  /**
   * Reports whether the API is reachable: once when first known, then on every change.
   * Returns the function that unsubscribes `listener`.
   */
  subscribe(listener: (isReachable: boolean) => void): () => void;
}

interface AppInfo {
  version: string;
  buildNumber: string;
}

/**
 * Every capability that needs a native module. Implementations only translate to a library's API;
 * decisions belong to the code above this interface.
 */
export interface Device {
  storage: KeyValueStorage;
  files: FileSystem;
  transfers: FileTransfers;
  pickers: FilePickers;
  images: ImageProcessor;
  sharing: Sharing;
  notifications: Notifications;
  connectivity: Connectivity;
  views: DeviceViews;
  appInfo: AppInfo;
  generateUuid: () => string;
}
