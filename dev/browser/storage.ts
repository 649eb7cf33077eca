import {openDB} from 'idb';

import type {KeyValueStorage} from '@infra/device/device';

const JOURNAL_PREFIX = 'keelmark.dev.journal.';

/** A null `value` removes the key. */
interface Write {
  key: string;
  value: string | null;
}

/** Saves as many of `writes` as the localStorage quota allows, smallest first. */
function saveJournal(writes: Write[]) {
  const sortedWrites = writes.toSorted((a, b) => (a.value?.length ?? 0) - (b.value?.length ?? 0));
  try {
    for (const write of sortedWrites) {
      localStorage.setItem(JOURNAL_PREFIX + write.key, JSON.stringify(write));
    }
  } catch (error) {
    console.warn('Uncommitted writes exceed the localStorage quota', error);
  }
}

function readJournal(): Write[] {
  return Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(JOURNAL_PREFIX))
    .map(([, json]) => JSON.parse(json) as Write);
}

/**
 * Keeps the entries in memory and mirrors them to IndexedDB, unencrypted. Writes that have not
 * committed when the page unloads are journaled in localStorage and replayed on the next load.
 */
export async function openStorage(): Promise<KeyValueStorage> {
  const database = await openDB<{entries: {key: string; value: {key: string; value: string}}}>(
    'keelmark.dev.storage',
    1,
    {upgrade: upgraded => upgraded.createObjectStore('entries', {keyPath: 'key'})},
  );
  const entries = new Map((await database.getAll('entries')).map(({key, value}) => [key, value]));
  const uncommittedWrites = new Map<string, Write>();

  async function applyWrite(write: Write) {
    const {key, value} = write;
    uncommittedWrites.set(key, write);
    const transaction = database.transaction('entries', 'readwrite');
    if (value === null) {
      entries.delete(key);
      void transaction.store.delete(key);
    } else {
      entries.set(key, value);
      void transaction.store.put({key, value});
    }
    transaction.commit();
    await transaction.done;
    localStorage.removeItem(JOURNAL_PREFIX + key);
    if (uncommittedWrites.get(key) === write) {
      uncommittedWrites.delete(key);
    }
  }

  await Promise.all(readJournal().map(applyWrite));
  window.addEventListener('pagehide', () => saveJournal([...uncommittedWrites.values()]));

  return {
    getString: key => entries.get(key),
    setString: (key, value) => void applyWrite({key, value}),
    removeKey: key => void applyWrite({key, value: null}),
    listKeys: () => [...entries.keys()],
  };
}
