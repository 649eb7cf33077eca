import {waitFor} from '@testing-library/react-native';

import {useConnectivityStore} from '@store/connectivityStore';

import {SEED_IDS} from '../../../dev/fakeApi/seed/seedConstants';
import {api, device, openSession, setUpTestContext} from '../../test/support/testContext';
import {markShipSaved} from './offlineCopies';
import {isFileSaved, listFilesToKeep, saveShipFiles} from './savedShips';

let account;
let files;

setUpTestContext();

beforeEach(async () => {
  ({account} = await openSession());
  const documents = api.tables.documents.filter(({draft}) => !draft);
  files = listFilesToKeep(api.tables.certificates, documents);
  markShipSaved(account, SEED_IDS.albatross, true);
});

function expectSaveToFail(message) {
  return expect(saveShipFiles(account, SEED_IDS.albatross, files)).rejects.toThrow(message);
}

describe("when the server cannot read the first of a ship's files", () => {
  beforeEach(async () => {
    device.transfers.downloadFile.mockImplementationOnce(async ({targetPath}) => {
      const body = {code: 'unavailable', message: 'File storage is unavailable'};
      device.fileContents.set(targetPath, Buffer.from(JSON.stringify(body)));
      return {status: 503};
    });
    await expectSaveToFail('File storage');
  });

  test('the other files are saved', () => {
    const {copies} = account.offlineIndex.getState();

    expect(files.map(file => isFileSaved(copies, file))).toEqual([false, true, true]);
  });

  test('the app stays online', () => {
    expect(useConnectivityStore.getState().isOffline).toBe(false);
  });
});

// Android reports a full disk and a lost connection with the same error.
describe('after an interrupted download', () => {
  beforeEach(() => {
    device.transfers.downloadFile.mockRejectedValue(new Error('Download interrupted.'));
  });

  test('the app stays online while the server answers', async () => {
    await expectSaveToFail('Download interrupted');

    expect(useConnectivityStore.getState().isOffline).toBe(false);
  });

  test('the app goes offline when the server does not answer', async () => {
    api.switches.isNetworkDown = true;

    await expectSaveToFail('Download interrupted');

    await waitFor(() => expect(useConnectivityStore.getState().isOffline).toBe(true));
  });
});
