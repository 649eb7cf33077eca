import {readFileSync} from 'node:fs';

import {CONTAINER_PATH, handleRequest, writeTemporaryFile} from './test/blobUtilDouble';
import {transfers} from './transfers';

jest.mock('react-native-blob-util', () => require('./test/blobUtilDouble').blobUtilDouble);

const targetPath = `${CONTAINER_PATH}/Caches/download.part`;

function createRequest(signal = new AbortController().signal) {
  return {
    url: 'https://api.example/file',
    headers: {Authorization: 'Bearer token'},
    signal,
    onProgress: jest.fn(),
  };
}

describe('downloadFile', () => {
  it.each([200, 401, 500])('resolves status %d and writes its body', async status => {
    handleRequest.mockReturnValue({status, body: 'body'});
    expect(await transfers.downloadFile({...createRequest(), targetPath})).toEqual({status});
    expect(readFileSync(targetPath, 'utf8')).toBe('body');
  });

  it.each(['etag', 'Etag'])('resolves the response header named %s', async name => {
    handleRequest.mockReturnValue({status: 200, body: 'body', headers: {[name]: '"tag"'}});
    expect((await transfers.downloadFile({...createRequest(), targetPath})).etag).toBe('"tag"');
  });

  it('resolves when iOS reports no headers', async () => {
    handleRequest.mockReturnValue({status: 200, body: 'body', headers: undefined});
    expect(await transfers.downloadFile({...createRequest(), targetPath})).toEqual({status: 200});
  });

  it('requests an uncompressed body with the given headers', async () => {
    handleRequest.mockReturnValue({status: 200, body: ''});
    await transfers.downloadFile({...createRequest(), targetPath});
    expect(handleRequest.mock.lastCall?.[0].headers).toEqual({
      Authorization: 'Bearer token',
      'Accept-Encoding': 'identity',
    });
  });

  it('reports progress in bytes', async () => {
    handleRequest.mockReturnValue({status: 200, body: '12345'});
    const request = createRequest();
    await transfers.downloadFile({...request, targetPath});
    expect(request.onProgress).toHaveBeenCalledWith(5);
  });

  it('rejects on a network failure', async () => {
    handleRequest.mockReturnValue('network_error');
    await expect(transfers.downloadFile({...createRequest(), targetPath})).rejects.toThrow(
      'Connection reset',
    );
  });

  it('cancels a stalled task on abort', async () => {
    handleRequest.mockReturnValue('stall');
    const controller = new AbortController();
    const download = transfers.downloadFile({...createRequest(controller.signal), targetPath});
    controller.abort();
    await expect(download).rejects.toThrow('canceled');
  });
});

describe('uploadFile', () => {
  const fields = {title: 'Hull'};
  const createFile = () => ({
    path: writeTemporaryFile('Skjöld "1".pdf', '%PDF-'),
    mime: 'application/pdf',
  });

  it('sends the fields, then the file under a fixed name', async () => {
    handleRequest.mockReturnValue({status: 201, body: '{}'});
    await transfers.uploadFile({...createRequest(), fields, file: createFile()});
    expect(handleRequest.mock.lastCall?.[0].parts).toEqual([
      {name: 'title', data: 'Hull'},
      {name: 'file', filename: 'upload', type: 'application/pdf', data: '%PDF-'},
    ]);
  });

  it('resolves an error status with its body', async () => {
    const reply = {status: 413, body: '{"code":"too_large"}'};
    handleRequest.mockReturnValue(reply);
    expect(await transfers.uploadFile({...createRequest(), fields})).toEqual(reply);
  });

  it('sends nothing when the file is missing', async () => {
    const file = {path: targetPath, mime: 'application/pdf'};
    await expect(transfers.uploadFile({...createRequest(), fields, file})).rejects.toThrow(
      'ENOENT',
    );
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('sends nothing when aborted before the request starts', async () => {
    const controller = new AbortController();
    const upload = transfers.uploadFile({
      ...createRequest(controller.signal),
      fields,
      file: createFile(),
    });
    controller.abort();
    await expect(upload).rejects.toThrow('aborted');
    expect(handleRequest).not.toHaveBeenCalled();
  });
});
