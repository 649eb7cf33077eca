import type {KeyValueStorage} from './device/device';

const ROOT_SEGMENT = 'account';

type Key = readonly string[];

function listKeysUnder(storage: KeyValueStorage, prefix: string): string[] {
  return storage.listKeys().filter(key => key.startsWith(`${prefix}/`));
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

  /** The caller knows the type that it wrote under `key`. */
  read(key: Key): unknown {
    const json = this.storage.getString(this.toStorageKey(key));
    return json === undefined ? undefined : JSON.parse(json);
  }

  /** Does nothing once the account is closed, so a late response cannot outlive a sign-out. */
  write(key: Key, value: unknown): void {
    if (!this.signal.aborted) {
      this.storage.setString(this.toStorageKey(key), JSON.stringify(value));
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
