import {api, device, openSession, setUpTestContext} from '../../test/support/testContext';
import {loadThumbnail} from './thumbnails';

const JPEG_BYTES = Buffer.from('ffd8ffe000104a464946ffd9', 'hex');

setUpTestContext();

async function loadThumbnailFrom(content) {
  device.transfers.downloadFile.mockImplementation(async ({targetPath}) => {
    device.fileContents.set(targetPath, content);
    return {status: 200};
  });
  const {account} = await openSession();
  return loadThumbnail(account, api.tables.attachments[0]);
}

test('a complete thumbnail is kept', async () => {
  await loadThumbnailFrom(JPEG_BYTES);

  expect([...device.fileContents.values()]).toEqual([JPEG_BYTES]);
});

test('a cut thumbnail is not kept', async () => {
  await expect(loadThumbnailFrom(JPEG_BYTES.subarray(0, 8))).rejects.toThrow('integrity check');

  expect(device.fileContents.size).toBe(0);
});
