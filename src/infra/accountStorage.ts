import {reportWriteFailure} from '@store/storageStore';

import type {KeyValueStorage} from './device/device';

const ROOT_SEGMENT = 'account';

type Key = readonly string[];

function listKeysUnder(storage: KeyValueStorage, prefix: string): string[] {
  return storage.listKeys().filter(key => key.startsWith(`${prefix}/`));
}

/** The caller knows the type that it wrote under `key`. */
export function readJson(storage: KeyValueStorage, key: string): unknown {
  const json = storage.getString(key);
  return json === undefined ? undefined : JSON.parse(json);
}

/** Reports a failure, such as a full disk, so that the caller carries on with `value` in memory. */
export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  try {
    storage.setString(key, JSON.stringify(value));
  } catch (error) {
    console.warn(`Failed to store an entry: key=${key}`, error);
    reportWriteFailure();
  }
}

/** Removes the entries of every account. */
export function clearAccountStorage(storage: KeyValueStorage): void {
  listKeysUnder(storage, ROOT_SEGMENT).forEach(key => storage.removeKey(key));
}

/** One account's JSON entries in the encrypted storage. */
export class AccountStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly storageId: string,
    private readonly signal: AbortSignal,
  ) {}

  read(key: Key): unknown {
    return readJson(this.storage, this.toStorageKey(key));
  }

  /** Does nothing once the account is closed, so a late response cannot outlive a sign-out. */
  write(key: Key, value: unknown): void {
    if (!this.signal.aborted) {
      writeJson(this.storage, this.toStorageKey(key), value);
    }
  }

  removeChildren(parentKey: Key): void {
    listKeysUnder(this.storage, this.toStorageKey(parentKey)).forEach(key =>
      this.storage.removeKey(key),
    );
  }

  /** Lists the distinct key segments that directly follow `parentKey`. */
  listChildren(parentKey: Key): string[] {
    const prefix = this.toStorageKey(parentKey);
    const keys = listKeysUnder(this.storage, prefix);
    return [...new Set(keys.flatMap(key => key.slice(prefix.length + 1).split('/', 1)))];
  }

  private toStorageKey(key: Key): string {
    return [ROOT_SEGMENT, this.storageId, ...key].join('/');
  }
}
