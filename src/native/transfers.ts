import BlobUtil, {type FetchBlobResponse, type StatefulPromise} from 'react-native-blob-util';

import type {FileTransfers, UploadRequest} from '@infra/device/files';

/** The caller decides when a transfer has stalled. iOS would treat 0 as its 60-second default. */
const IDLE_TIMEOUT_MS = 60 * 60 * 1000;

/** `startTask` must return the original task, because promises derived from it lack `cancel`. */
async function runTask(
  signal: AbortSignal,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('Transfer was aborted before it started');
  }
  const task = startTask();
  const cancelTask = () => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

async function buildParts({fields, file}: UploadRequest) {
  const fieldParts = Object.entries(fields).map(([name, data]) => ({name, data}));
  if (!file) {
    return fieldParts;
  }
  // `stat` rejects for a missing file, which Android would upload as an empty part.
  await BlobUtil.fs.stat(file.path);
  // The library does not escape `filename`, so it is a constant.
  const filePart = {
    name: 'file',
    filename: 'upload',
    type: file.mime,
    data: BlobUtil.wrap(file.path),
  };
  return [...fieldParts, filePart];
}

export const transfers: FileTransfers = {
  async downloadFile({url, headers, signal, onProgress, targetPath}) {
    const response = await runTask(signal, () =>
      BlobUtil.config({path: targetPath, timeout: IDLE_TIMEOUT_MS})
        // Android reports 0 bytes of progress for a compressed body, whose length is unknown.
        .fetch('GET', url, {...headers, 'Accept-Encoding': 'identity'})
        .progress(receivedBytes => onProgress(receivedBytes)),
    );
    // iOS sends the headers in an event, and reports only the status when that event is late.
    const info = response.info() as {status: number; headers?: Record<string, string>};
    // Header names keep the case in which the platform reports them.
    const [, etag] =
      Object.entries(info.headers ?? {}).find(([name]) => name.toLowerCase() === 'etag') ?? [];
    return {status: info.status, etag};
  },

  async uploadFile(request) {
    const {url, headers, signal, onProgress} = request;
    const parts = await buildParts(request);
    const response = await runTask(signal, () =>
      BlobUtil.config({timeout: IDLE_TIMEOUT_MS})
        .fetch('POST', url, {...headers, 'Content-Type': 'multipart/form-data'}, parts)
        .uploadProgress(sentBytes => onProgress(sentBytes)),
    );
    return {status: response.info().status, body: (await response.text()) as string};
  },
};
