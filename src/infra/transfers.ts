import type {z} from 'zod';

import {REQUEST_TIMEOUT_MS, type ApiClient} from '@api/apiClient';
import {hasErrorCode, RequestError} from '@api/requestError';
import {parseErrorBody, parseResponse} from '@api/responses';

import type {Account} from './account';
import {runInBackground} from './backgroundTask';
import type {FileSystem, TransferRequest} from './device/files';

/** An upload reports progress as the system buffers it, which can be well ahead of a slow link. */
const UPLOAD_STALL_TIMEOUT_MS = 90_000;
const HTML_HEADER_BYTES = 512;

export interface TransferControls {
  signal?: AbortSignal;
  onProgress?: TransferRequest['onProgress'];
}

/** Runs a transfer, and aborts it after `stallTimeoutMs` without progress; its total time is free. */
async function superviseTransfer<Result>(
  account: Account,
  controls: TransferControls & {stallTimeoutMs: number},
  startTransfer: (controls: Required<TransferControls>) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  const cancelSignals = [account.signal, controls.signal].filter(signal => signal !== undefined);
  const isCancelled = () => cancelSignals.some(signal => signal.aborted);
  if (isCancelled()) {
    throw new RequestError('cancelled', 'The transfer was cancelled before it started');
  }
  cancelSignals.forEach(signal => signal.addEventListener('abort', abortTransfer));

  let stallTimer = setTimeout(abortTransfer, controls.stallTimeoutMs);
  let lastByteCount = 0;
  function handleProgress(byteCount: number): void {
    if (byteCount !== lastByteCount) {
      lastByteCount = byteCount;
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortTransfer, controls.stallTimeoutMs);
      controls.onProgress?.(byteCount);
    }
  }

  try {
    return await startTransfer({signal: controller.signal, onProgress: handleProgress});
  } catch (error) {
    throw new RequestError(
      isCancelled() ? 'cancelled' : 'offline',
      `The transfer failed after ${lastByteCount} bytes: ${String(error)}`,
    );
  } finally {
    clearTimeout(stallTimer);
    cancelSignals.forEach(signal => signal.removeEventListener('abort', abortTransfer));
  }
}

/** A full disk fails a transfer as a lost link does, so a probe decides whether the app is offline. */
async function runAuthorizedTransfer<Result>(
  api: ApiClient,
  attempt: (headers: TransferRequest['headers']) => Promise<Result>,
): Promise<Result> {
  try {
    return await api.runAuthorized(attempt);
  } catch (error) {
    if (hasErrorCode(error, 'offline')) {
      runInBackground(api.probeServer());
    }
    throw error;
  }
}

interface Download extends TransferControls {
  apiPath: string;
  targetPath: string;
  /** A cut transfer or a captive portal's page can arrive with status 200, so content is checked. */
  isIntact: (temporaryPath: string, etag: string | undefined) => Promise<boolean>;
}

async function isHtmlFile(files: FileSystem, path: string): Promise<boolean> {
  const header = await files.readHeader(path, HTML_HEADER_BYTES);
  return /<(!doctype html|html)/i.test(String.fromCharCode(...header));
}

/** Downloads to a temporary file, and moves it to `targetPath` only when it is intact. */
export async function downloadFile(
  account: Account,
  {apiPath, targetPath, isIntact, ...controls}: Download,
): Promise<void> {
  const {api, device, temporaryDirectory} = account;
  const temporaryPath = `${temporaryDirectory}/${device.generateUuid()}.part`;
  await device.files.createDirectory(temporaryDirectory);
  try {
    await runAuthorizedTransfer(api, async headers => {
      const {status, etag} = await superviseTransfer(
        account,
        {...controls, stallTimeoutMs: REQUEST_TIMEOUT_MS},
        supervision =>
          device.transfers.downloadFile({
            ...supervision,
            url: api.baseUrl + apiPath,
            headers,
            targetPath: temporaryPath,
          }),
      );
      if (status !== 200) {
        const hasBody = Boolean(await device.files.getFileSize(temporaryPath));
        const body = hasBody ? await device.files.readText(temporaryPath) : '';
        // The API's own 5xx is not `offline` here, because it can concern this file alone.
        const {code, message, fields} = parseErrorBody({status, body});
        throw new RequestError(code, message, fields);
      }
      if (!(await isIntact(temporaryPath, etag))) {
        throw new RequestError(
          (await isHtmlFile(device.files, temporaryPath)) ? 'offline' : 'internal',
          `The download of ${apiPath} failed its integrity check`,
        );
      }
    });
    if (account.signal.aborted) {
      throw new RequestError('cancelled', `The session ended during the download of ${apiPath}`);
    }
    await device.files.moveFile(temporaryPath, targetPath);
  } finally {
    await device.files.removePath(temporaryPath);
  }
}

interface Upload<Body> extends TransferControls {
  file: {path: string; type: string | null} | undefined;
  apiPath: string;
  /** Fields with no value are omitted. */
  fields: Record<string, string | null | undefined>;
  schema: z.ZodType<Body>;
  stallTimeoutMs?: number;
}

export function uploadFile<Body>(
  account: Account,
  {apiPath, fields, file, schema, ...controls}: Upload<Body>,
): Promise<Body> {
  const {api, device} = account;
  const presentFields = Object.fromEntries(
    Object.entries(fields).filter((field): field is [string, string] => Boolean(field[1])),
  );
  return runAuthorizedTransfer(api, async headers => {
    const response = await superviseTransfer(
      account,
      {stallTimeoutMs: UPLOAD_STALL_TIMEOUT_MS, ...controls},
      supervision =>
        device.transfers.uploadFile({
          ...supervision,
          url: api.baseUrl + apiPath,
          headers,
          fields: presentFields,
          file: file && {path: file.path, mime: file.type ?? 'application/octet-stream'},
        }),
    );
    return parseResponse(response, schema);
  });
}
