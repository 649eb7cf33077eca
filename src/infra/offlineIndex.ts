import {createStore, type StoreApi} from 'zustand';

import type {AccountStorage} from './accountStorage';

const STORAGE_KEY = ['offline-index'];

export type FileCollection = 'documents' | 'attachments';

/** A verified file on this device. */
export interface OfflineCopy {
  /** The id of the document or attachment. */
  documentId: string;
  collection: FileCollection;
  shipId: string;
  /** Relative to the account's directory, whose absolute path can change between launches. */
  localPath: string;
  downloadedAt: number;
  sizeBytes: number;
  sha256: string;
  /** True when the user asked to keep it. Other copies are evicted when they take too much space. */
  isSaved: boolean;
}

export interface OfflineIndex {
  /** By `documentId`. */
  copies: Record<string, OfflineCopy>;
  /** Ships whose current documents are all kept on the device. */
  savedShipIds: string[];
}

/** Opens the index as a store that writes every change to `storage`. */
export function openOfflineIndex(storage: AccountStorage): StoreApi<OfflineIndex> {
  const stored = storage.read(STORAGE_KEY) as OfflineIndex | undefined;
  const store = createStore<OfflineIndex>(() => stored ?? {copies: {}, savedShipIds: []});
  store.subscribe(index => storage.write(STORAGE_KEY, index));
  return store;
}
