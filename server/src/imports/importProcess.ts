import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {pathToFileURL} from 'node:url';
import type {ErrorBody, ImportOptions} from '@keelmark/core';

import {ApiError} from '../http/apiError';

const WORKER_URL = new URL('./importWorker.ts', import.meta.url);
const TSX_LOADER_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx'));
const MAX_HEAP_MEBIBYTES = 1536;

export interface ImportJob {
  action: 'inspect' | 'import';
  databaseUrl: string;
  filePath: string;
  options: ImportOptions;
  actorId: string;
}

export type ImportJobReply = {json: string} | {error: ErrorBody; stack: string | undefined};

/**
 * Runs `job` in a child process and returns its result as JSON text. The server's event loop stays
 * free for readers, and a file that exhausts the heap ends only the child.
 */
export async function runImportJob(job: ImportJob): Promise<string> {
  const child = fork(WORKER_URL, {
    execArgv: ['--import', TSX_LOADER_URL.href, `--max-old-space-size=${MAX_HEAP_MEBIBYTES}`],
    serialization: 'advanced',
  });
  const replies: ImportJobReply[] = [];
  child.once('message', (reply: ImportJobReply) => {
    replies.push(reply);
    child.disconnect();
  });
  child.send(job);
  await once(child, 'exit');

  const [reply] = replies;
  if (!reply) {
    // V8 aborts the process when it reaches the heap limit.
    throw child.signalCode === 'SIGABRT'
      ? new ApiError('too_large', 'This file has too many cells. Delete unused rows and columns')
      : new Error(`The import process ended with ${String(child.signalCode ?? child.exitCode)}`);
  }
  if ('error' in reply) {
    const {code, message, fields} = reply.error;
    throw Object.assign(new ApiError(code, message, fields), {stack: reply.stack});
  }
  return reply.json;
}
