import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import type {ImportLayout, ImportResult} from '@keelmark/core';
import type {FastifyError} from 'fastify';

import {LONG_TASK_POOL, openDatabase} from '../database/connection';
import {translateError} from '../http/errorHandler';
import {importFile, inspectFile} from './importer';
import type {ImportJob, ImportJobReply} from './importProcess';
import {deleteProgress, saveProgress} from './importProgress';

// The entry point of the child process that `runImportJob` starts.

async function runJob(job: ImportJob): Promise<ImportLayout | ImportResult> {
  const {options, actorId} = job;
  const {progressId} = options;
  const content = await readFile(job.filePath);
  if (job.action === 'inspect') {
    return inspectFile(content, options.kind);
  }
  const database = openDatabase(job.databaseUrl, LONG_TASK_POOL);
  if (!progressId) {
    return importFile(database, {content, options, actorId});
  }
  return importFile(database, {
    content,
    options,
    actorId,
    onProgress: progress => saveProgress(database, progressId, progress),
  }).finally(() => deleteProgress(database, progressId));
}

async function buildReply(job: ImportJob): Promise<ImportJobReply> {
  try {
    return {json: JSON.stringify(await runJob(job))};
  } catch (error) {
    const {code, message, fields} = translateError(error as FastifyError);
    return {error: {code, message, fields}, stack: (error as Error).stack};
  }
}

// The server disconnects once it has the reply. If it dies sooner, exiting rolls the import back.
process.once('disconnect', () => process.exit());
// A signal to the server's process group must not end an import that the server is waiting for.
process.on('SIGTERM', () => undefined).on('SIGINT', () => undefined);
const [job] = (await once(process, 'message')) as [ImportJob];
process.send?.(await buildReply(job));
