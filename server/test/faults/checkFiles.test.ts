import {mkdir, rm, utimes, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';

import {
  createAttachment,
  createCompanyClient,
  createDocument,
  createShip,
  generatePdf,
} from '../support/factories';
import {runProcess} from '../support/processes';
import {listStoredFiles} from '../support/storedFiles';
import {backend, runSql, setUpBackend, staff} from '../support/testBackend';
import {startServerForTest} from './support/servers';

setUpBackend();

async function writeStoredFile(fileKey, ageHours = 0) {
  const filePath = path.join(backend.settings.FILES_DIR, fileKey);
  const modifiedAt = new Date(Date.now() - ageHours * 3_600_000);
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, generatePdf());
  await utimes(filePath, modifiedAt, modifiedAt);
  onTestFinished(() => rm(filePath, {force: true}));
}

async function getFileKey(table, {id}) {
  return (await runSql(`select "fileKey" from ${table} where id = $1`, id))[0].fileKey;
}

test('check-files succeeds when every record has its file', async () => {
  const ship = await createShip();
  await createDocument(ship);
  await createDocument(ship, {text: '# Report'});
  await writeStoredFile('tmp/upload');
  expect(await runProcess('checkFiles', [])).toMatchObject({
    exitCode: 0,
    stdout: '0 missing, 0 damaged, 0 unreferenced\n',
  });
});

test('check-files lists missing, damaged and unreferenced files, and deletes none', async () => {
  const ship = await createShip();
  const document = await createDocument(ship);
  const attachment = await createAttachment(await createCompanyClient([ship]), ship);
  onTestFinished(() => staff.delete(`/documents/${document.id}`));
  onTestFinished(() => staff.delete(`/attachments/${attachment.id}`));
  const missingKey = await getFileKey('documents', document);
  const damagedKey = await getFileKey('attachments', attachment);
  await rm(path.join(backend.settings.FILES_DIR, missingKey));
  await writeStoredFile(damagedKey);
  await writeStoredFile('00/orphan');
  const initialFiles = await listStoredFiles();

  const {exitCode, stdout} = await runProcess('checkFiles', []);
  expect(stdout.trimEnd().split('\n').sort()).toEqual([
    '1 missing, 1 damaged, 1 unreferenced',
    `damaged\t${damagedKey}\tattachment\t${attachment.id}`,
    `missing\t${missingKey}\tdocument\t${document.id}`,
    'unreferenced\t00/orphan',
  ]);
  expect(exitCode).toBe(1);
  expect(await listStoredFiles()).toEqual(initialFiles);
});

test('a starting server sweeps only temporary files that are over a day old', async () => {
  await writeStoredFile('tmp/recent', 23);
  await writeStoredFile('00/orphan', 1000);
  const expected = await listStoredFiles();
  await writeStoredFile('tmp/abandoned', 25);

  await startServerForTest();
  expect(await listStoredFiles()).toEqual(expected);
});
