let savedPassword: string | undefined;
const storedEntries = new Map<string, {value: string; encryptionKey: string}>();

beforeEach(() => {
  removeKeychainItem();
  storedEntries.clear();
  jest.clearAllMocks();
});

export function removeKeychainItem() {
  savedPassword = undefined;
}

export const keychainDouble = {
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(async () => savedPassword !== undefined && {password: savedPassword}),
  setGenericPassword: jest.fn(
    async (_username: string, password: string): Promise<object | false> => {
      savedPassword = password;
      return {};
    },
  ),
};

/** Opens with any key, and returns garbage for entries that were written with another. */
export const mmkvDouble = {
  createMMKV: jest.fn(({encryptionKey}: {encryptionKey: string}) => ({
    getString(key: string) {
      const entry = storedEntries.get(key);
      return entry && (entry.encryptionKey === encryptionKey ? entry.value : '\uFFFD');
    },
    set: (key: string, value: string) => storedEntries.set(key, {value, encryptionKey}),
    remove: (key: string) => storedEntries.delete(key),
    getAllKeys: () => [...storedEntries.keys()],
    clearAll: () => storedEntries.clear(),
  })),
};
