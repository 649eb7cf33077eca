import type {FileTransfers} from '@infra/device/files';

import {readFile, writeFile} from './files';

export const transfers: FileTransfers = {
  async downloadFile({url, headers, signal, onProgress, targetPath}) {
    const response = await fetch(url, {headers, signal, cache: 'no-store'});
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    let transferredBytes = 0;
    try {
      for await (const chunk of response.body ?? []) {
        chunks.push(chunk);
        transferredBytes += chunk.length;
        onProgress(transferredBytes);
      }
    } catch {
      // As with react-native-blob-util, a connection that drops mid-body leaves a truncated file
      // and still resolves.
    }
    await writeFile(targetPath, new Blob(chunks));
    signal.throwIfAborted();
    return {status: response.status, etag: response.headers.get('etag') ?? undefined};
  },

  async uploadFile({url, headers, signal, onProgress, fields, file}) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      form.append(name, value);
    }
    if (file) {
      form.append('file', new Blob([await readFile(file.path)], {type: file.mime}), 'upload');
    }
    signal.throwIfAborted();

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) {
        request.setRequestHeader(name, value);
      }
      request.upload.onprogress = event => onProgress(event.loaded);
      request.onload = () => resolve({status: request.status, body: request.responseText});
      request.onerror = () => reject(new Error(`Upload failed: url=${url}`));
      request.onabort = () => reject(new Error(`Upload aborted: url=${url}`));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
