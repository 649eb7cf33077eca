import {spawn} from 'node:child_process';
import {existsSync} from 'node:fs';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {expect, onTestFinished, test} from 'vitest';

import {createTestDatabase} from '../../../dev/support/databases';
import {runMaintenance} from '../../src/maintenance';
import {createDocument, createShip} from '../support/factories';
import {runProcess} from '../support/processes';
import {createDraftRecords, createPublishedRecords} from '../support/scenarios';
import {backend, runSql, setUpBackend, staff} from '../support/testBackend';
import {createFileWriters, downloadFiles, FILES_PER_WRITER} from './support/fileTraffic';
import {connectClient, startServerForTest, waitUntil} from './support/servers';

setUpBackend();

/** Runs the shell block under `heading` in docs/server.md, calling `afterCommand` after each line. */
async function runDocumentedCommands(heading, environment, afterCommand?) {
  const page = await readFile(new URL('../../../docs/server.md', import.meta.url), 'utf8');
  const [, script] = new RegExp(`^## ${heading}\n.*?^\`\`\`sh\n(.*?)\n\`\`\``, 'ms').exec(page);
  const shell = spawn('sh', ['-eu'], {
    env: {...process.env, ...environment},
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  onTestFinished(() => void shell.stdin.end());
  const outputLines = createInterface(shell.stdout)[Symbol.asyncIterator]();
  for (const command of script.split('\n')) {
    shell.stdin.write(`${command}\necho completed\n`);
    expect((await outputLines.next()).value, command).toBe('completed');
    await afterCommand?.();
  }
}

/** Takes a backup while `writers` run. Between any two of its commands they replace every file. */
async function backUpDuringWrites(writers, backupDirectory) {
  let isRunning = true;
  const traffic = writers.map(async ({write}) => {
    while (isRunning) {
      await write();
    }
  });
  function waitForReplacement({deletedIds}) {
    const targetCount = deletedIds.length + FILES_PER_WRITER + 2;
    return waitUntil(() => deletedIds.length >= targetCount);
  }
  const environment = {...backend.settings, BACKUP_DIR: backupDirectory};
  const backup = runDocumentedCommands('Backup', environment, () =>
    Promise.all(writers.map(waitForReplacement)),
  );
  await Promise.all([backup.finally(() => (isRunning = false)), ...traffic]);
}

test('a backup taken during uploads and deletions restores every record with its file', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'keelmark-backup-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const target = {
    DATABASE_URL: database.url,
    FILES_DIR: path.join(directory, 'restored'),
    BACKUP_DIR: path.join(directory, 'backup'),
  };
  const records = await createPublishedRecords();
  const {visit} = await createDraftRecords(records);
  const writers = await createFileWriters(await startServerForTest());

  await backUpDuringWrites(writers, target.BACKUP_DIR);
  await runDocumentedCommands('Restore', target);

  const restored = connectClient(await startServerForTest(target));
  const statusPath = `/ships/${records.ship.id}/status`;
  expect(await restored.get(statusPath)).toEqual(await staff.get(statusPath));
  for (const writer of writers) {
    const files = await downloadFiles(restored, writer);
    expect(files.length).toBeGreaterThanOrEqual(FILES_PER_WRITER);
    expect(files.filter(({isIntact}) => !isIntact)).toEqual([]);
  }
  expect(await runProcess('checkFiles', [], target)).toMatchObject({exitCode: 0});
  expect(await restored.post(`/surveys/${visit.id}/publish`)).toMatchObject({published: true});
}, 120_000);

/** Calls `removeDocument` during a backup, and reports whether the file outlasts maintenance. */
async function isFileKeptAfterBackup(removeDocument) {
  const {services} = backend.server;
  const {id} = await createDocument(await createShip());
  const [document] = await runSql('select id, "fileKey" from documents where id = $1', id);
  const markerPath = services.fileStore.getPath('backup-in-progress');
  await writeFile(markerPath, '');
  await removeDocument(document);
  await runMaintenance(services);
  expect(existsSync(services.fileStore.getPath(document.fileKey))).toBe(true);

  await rm(markerPath);
  await runMaintenance(services);
  return existsSync(services.fileStore.getPath(document.fileKey));
}

test('a file deleted during a backup is removed after it', async () => {
  expect(await isFileKeptAfterBackup(({id}) => staff.delete(`/documents/${id}`))).toBe(false);
});

test('a deferred removal spares a file that has a record, as after a restore', async () => {
  const {fileStore} = backend.server.services;
  expect(await isFileKeptAfterBackup(({fileKey}) => fileStore.removeFile(fileKey))).toBe(true);
});
