import {useConnectivityStore} from '@store/connectivityStore';

import {SEED_IDS} from '../../../dev/fakeApi/seed/seedConstants';
import {api, device, openSession, setUpTestContext} from '../../test/support/testContext';
import {markShipSaved} from './offlineCopies';
import {isFileSaved, listFilesToKeep, saveShipFiles} from './savedShips';

setUpTestContext();

describe("when the server cannot read the first of a ship's files", () => {
  let account;
  let files;

  beforeEach(async () => {
    device.transfers.downloadFile.mockImplementationOnce(async ({targetPath}) => {
      const body = {code: 'unavailable', message: 'File storage is unavailable'};
      device.fileContents.set(targetPath, Buffer.from(JSON.stringify(body)));
      return {status: 503};
    });
    ({account} = await openSession());
    const documents = api.tables.documents.filter(({draft}) => !draft);
    files = listFilesToKeep(api.tables.certificates, documents);
    markShipSaved(account, SEED_IDS.albatross, true);
    await expect(saveShipFiles(account, SEED_IDS.albatross, files)).rejects.toThrow('File storage');
  });

  test('the other files are saved', () => {
    const {copies} = account.offlineIndex.getState();

    expect(files.map(file => isFileSaved(copies, file))).toEqual([false, true, true]);
  });

  test('the app stays online', () => {
    expect(useConnectivityStore.getState().isOffline).toBe(false);
  });
});
