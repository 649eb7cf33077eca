import {act, waitFor} from '@testing-library/react-native';

import {useSessionStore} from '@store/sessionStore';

import {describeContent} from '../../dev/fakeApi/content';
import {buildDocument} from '../../dev/fakeApi/seed/builders';
import {SEED_IDS} from '../../dev/fakeApi/seed/seedConstants';
import {
  advanceTime,
  expectText,
  launchSignedIn,
  pressControl,
  relaunchApp,
  SHIP_PATH,
  waitUntilSynchronized,
} from './support/appDriver';
import {api, device, setUpTestContext} from './support/testContext';

const CHUNK_BYTES = 8 * 1024;
const CONTENT = Buffer.from('%PDF-1.7 Thickness readings'.padEnd(4 * CHUNK_BYTES, '.'));
const FAILURE_MESSAGE = 'Document could not be loaded. Retry';

let report;

setUpTestContext();

beforeEach(async () => {
  report = buildDocument({
    shipId: SEED_IDS.albatross,
    kind: 'other',
    title: 'Gauging report',
    content: CONTENT,
  });
  api.tables.documents = [report];
  await launchSignedIn(`${SHIP_PATH}/reports`);
  await waitUntilSynchronized();
});

function openReport() {
  return pressControl('button', /Gauging report/);
}

/** Opens the report with a transfer that moves only when the test says so. */
async function startManualDownload() {
  let transfer;
  device.transfers.downloadFile.mockImplementationOnce(
    ({signal, onProgress, targetPath}) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The transfer was aborted')));
        transfer = {
          receiveBytes(byteCount) {
            device.fileContents.set(targetPath, CONTENT.subarray(0, byteCount));
            act(() => onProgress(byteCount));
          },
          finish: () => resolve({status: 200}),
        };
      }),
  );
  await openReport();
  await waitFor(() => expect(transfer).toBeDefined());
  return transfer;
}

function expectNothingStored() {
  expect([...device.fileContents.keys()]).toEqual([]);
  expect(useSessionStore.getState().account.offlineIndex.getState().copies).toEqual({});
}

test.each([
  ['a download cut at 8 KB', () => (report.content = CONTENT.subarray(0, CHUNK_BYTES))],
  ['a 404 with a body', () => (api.tables.documents = [])],
  ['a wrong hash', () => (report.content = Buffer.from(CONTENT).fill('x', 100, 101))],
])('%s shows the failure message and stores nothing', async (_name, injectFault) => {
  injectFault();

  await openReport();

  await expectText(FAILURE_MESSAGE);
  expectNothingStored();
});

test('a stall of 20 s shows the failure message and stores nothing', async () => {
  const transfer = await startManualDownload();

  transfer.receiveBytes(CHUNK_BYTES);
  advanceTime(20_000);

  await expectText(FAILURE_MESSAGE);
  expectNothingStored();
});

test('a download that keeps moving succeeds after a minute', async () => {
  const transfer = await startManualDownload();

  for (const chunkCount of [1, 2, 3, 4]) {
    transfer.receiveBytes(chunkCount * CHUNK_BYTES);
    advanceTime(15_000);
  }
  transfer.finish();

  await expectText(/Thickness readings/);
});

test('a download shows its progress, and stores nothing when cancelled', async () => {
  const transfer = await startManualDownload();
  transfer.receiveBytes(CHUNK_BYTES);
  await expectText('8 KB of 32 KB');

  await pressControl('button', 'Cancel');

  await expectText('Download cancelled');
  expectNothingStored();
});

test('a launch removes the partial downloads of an earlier run', async () => {
  device.fileContents.set(
    `${useSessionStore.getState().account.temporaryDirectory}/1.part`,
    CONTENT,
  );

  relaunchApp();

  await waitFor(expectNothingStored);
});

test("the earlier copy opens when a captive portal answers for a document's new version", async () => {
  await openReport();
  await expectText(/Thickness readings/);
  Object.assign(report, {title: 'Gauging report 2'}, describeContent(Buffer.from('%PDF-1.7')));
  relaunchApp(`${SHIP_PATH}/reports`);
  await expectText('Gauging report 2');
  device.transfers.downloadFile.mockImplementation(async ({targetPath}) => {
    device.fileContents.set(targetPath, Buffer.from('\n<!DOCTYPE html><title>Wi-Fi</title>'));
    return {status: 200};
  });

  await openReport();

  await expectText(/^Offline copy, downloaded/);
  await expectText(/Thickness readings/);
});
