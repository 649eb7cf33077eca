import {openStorage} from './storage';
import {keychainDouble, mmkvDouble, removeKeychainItem} from './test/storageDoubles';

jest.mock('expo-crypto', () => require('./test/cryptoDouble').cryptoDouble);
jest.mock('react-native-keychain', () => require('./test/storageDoubles').keychainDouble);
jest.mock('react-native-mmkv', () => require('./test/storageDoubles').mmkvDouble);

const DIRECTORY = '/storage';

async function saveFleet() {
  const storage = await openStorage(DIRECTORY);
  storage.setString('fleet', 'ships');
  return storage;
}

it('opens the store with a 32-byte AES-256 key', async () => {
  await openStorage(DIRECTORY);
  expect(mmkvDouble.createMMKV.mock.lastCall?.[0]).toMatchObject({
    encryptionKey: expect.stringMatching(/^[\w-]{32}$/),
    encryptionType: 'AES-256',
  });
});

it('keeps entries across launches', async () => {
  await saveFleet();
  expect((await openStorage(DIRECTORY)).getString('fleet')).toBe('ships');
});

it('omits the canary from listKeys', async () => {
  expect((await saveFleet()).listKeys()).toEqual(['fleet']);
});

it('keeps entries through a keychain error', async () => {
  await saveFleet();
  keychainDouble.getGenericPassword.mockRejectedValueOnce(new Error('Keystore is busy'));
  await expect(openStorage(DIRECTORY)).rejects.toThrow('Keystore is busy');
  expect((await openStorage(DIRECTORY)).getString('fleet')).toBe('ships');
});

it('starts empty when the key no longer opens the store', async () => {
  await saveFleet();
  removeKeychainItem();
  expect((await openStorage(DIRECTORY)).listKeys()).toEqual([]);
});

it('rejects a key that the keychain did not save', async () => {
  keychainDouble.setGenericPassword.mockResolvedValueOnce(false);
  await expect(openStorage(DIRECTORY)).rejects.toThrow('did not save');
});

it('never opens the store with an empty key', async () => {
  keychainDouble.getGenericPassword.mockResolvedValueOnce({password: ''});
  await expect(openStorage(DIRECTORY)).rejects.toThrow('Invalid key length');
  expect(mmkvDouble.createMMKV).not.toHaveBeenCalled();
});
