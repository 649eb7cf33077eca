import {hash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {beforeEach, describe, expect, test, vi} from 'vitest';

import {createAttachment, createCompanyClient, createShip, generatePdf} from './support/factories';
import {countValues, listIds, runInParallel} from './support/responses';
import {listStoredFiles} from './support/storedFiles';
import {backend, runSql, setUpBackend, staff} from './support/testBackend';

const MEBIBYTE = 1024 * 1024;
const BOUNDARY = 'test-boundary';
const TITLE = ['title', 'Bunker plan'];
const PDF = ['file', generatePdf()];

let ship;
let owner;
let initialFiles;

setUpBackend();
beforeEach(async () => {
  ship = await createShip();
  owner = await createCompanyClient([ship]);
  initialFiles = await listStoredFiles();
});

/** Encodes `[name, value]` parts. A Buffer becomes a file that claims to be a JPEG. */
function encodeParts(parts) {
  const chunks = parts.flatMap(([name, value]) => [
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`,
    Buffer.isBuffer(value) ? '; filename="photo.jpg"\r\nContent-Type: image/jpeg' : '',
    '\r\n\r\n',
    value,
    '\r\n',
  ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map(chunk => Buffer.from(chunk)));
}

/** Without a `content-length` in `headers`, the request uses chunked encoding. */
function openUpload(headers = {}) {
  return request(`${backend.server.url}/ships/${ship.id}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.accessToken}`,
      'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
      ...headers,
    },
  });
}

async function sendBody(body, isChunked = false) {
  const upload = openUpload(isChunked ? {} : {'content-length': body.length});
  upload.write(body);
  upload.end();
  const [[response]] = await Promise.all([once(upload, 'response'), once(upload, 'finish')]);
  return {status: response.statusCode, body: await json(response)};
}

function sendParts(parts, isChunked = false) {
  return sendBody(encodeParts(parts), isChunked);
}

async function expectStoredCount(count) {
  expect(await listIds(owner, `/ships/${ship.id}/attachments`)).toHaveLength(count);
  expect(await listStoredFiles()).toHaveLength(initialFiles.length + count);
}

describe.each([
  ['a Content-Length', false],
  ['chunked encoding', true],
])('with %s', (_, isChunked) => {
  test('exactly 20 MB is accepted', async () => {
    const file = generatePdf(20 * MEBIBYTE);
    expect(await sendParts([TITLE, ['file', file]], isChunked)).toMatchObject({
      status: 201,
      body: {sizeBytes: file.length, sha256: hash('sha256', file)},
    });
  });

  test.each([20 * MEBIBYTE + 1, 25 * MEBIBYTE])(
    '%i bytes are refused and not stored',
    async sizeBytes => {
      expect(await sendParts([['file', generatePdf(sizeBytes)], TITLE], isChunked)).toEqual({
        status: 413,
        body: {code: 'too_large', message: 'File exceeds 20 MB'},
      });
      await expectStoredCount(0);
    },
  );
});

test.each([
  ['application/pdf', `${' '.repeat(1023)}%PDF-2.0`],
  ['image/png', '\x89PNG\r\n\x1a\n'],
  ['image/jpeg', '\xff\xd8\xff\xe0'],
])('the type %s comes from the bytes, not the name', async (mime, content) => {
  const {body} = await sendParts([TITLE, ['file', Buffer.from(content, 'latin1')]]);
  expect(body.mime).toBe(mime);
});

test.each([
  ['HTML', '<!doctype html>'],
  ['HEIC', '\0\0\0\x18ftypheic'],
])('%s is refused with the allowed types', async (_, content) => {
  expect(await sendParts([TITLE, ['file', Buffer.from(content)]])).toMatchObject({
    status: 415,
    body: {message: expect.stringContaining('PDF, JPEG and PNG')},
  });
  await expectStoredCount(0);
});

test.each([0, 1, 3])('the file may be the part at index %i', async index => {
  const fields = {title: 'Plan 船', category: 'crew', note: 'Første'};
  const parts = Object.entries(fields).toSpliced(index, 0, ['file', generatePdf(MEBIBYTE)]);
  expect(await sendParts(parts)).toMatchObject({status: 201, body: fields});
});

test.each([
  ['no file', 'file', [TITLE]],
  ['an empty file', 'file', [TITLE, ['file', Buffer.alloc(0)]]],
  ['two files', 'file', [TITLE, PDF, PDF]],
  ['a misnamed file part', 'photo', [TITLE, ['photo', generatePdf(MEBIBYTE)]]],
  ['no title', 'title', [PDF]],
  ['a title of 121 characters', 'title', [PDF, ['title', 'a'.repeat(121)]]],
  ['an unknown category', 'category', [PDF, TITLE, ['category', 'legal']]],
  ['a companyId', 'companyId', [PDF, TITLE, ['companyId', randomUUID()]]],
])('an upload with %s has an error in %s', async (_, field, parts) => {
  expect(await sendParts(parts)).toMatchObject({
    status: 400,
    body: {fields: {[field]: expect.any(String)}},
  });
  await expectStoredCount(0);
});

describe.each([2000, MEBIBYTE])('a body with a file of %i bytes', sizeBytes => {
  const body = encodeParts([TITLE, ['file', generatePdf(sizeBytes)], ['note', 'n'.repeat(100)]]);

  test.each([
    ['the headers of the file', body.indexOf('filename')],
    ['the file', body.length - 1000],
    ['the last field', body.length - 50],
  ])('that ends within %s is refused and not stored', async (_, length) => {
    expect((await sendBody(body.subarray(0, length))).status).toBe(400);
    await expectStoredCount(0);
  });
});

test('a connection lost during the file leaves nothing stored', async () => {
  const body = encodeParts([TITLE, ['file', generatePdf(MEBIBYTE)]]);
  const upload = openUpload({'content-length': body.length});
  upload.write(body.subarray(0, 8192));
  await vi.waitUntil(async () => (await listStoredFiles()).length > initialFiles.length, {
    timeout: 30_000,
  });
  await once(upload.destroy(), 'error');
  await vi.waitFor(() => expectStoredCount(0), {timeout: 30_000});
});

describe('a retry with the same id', () => {
  test('stores one attachment and one file', async () => {
    const id = randomUUID();
    const results = await runInParallel(3, () => sendParts([TITLE, PDF, ['id', id]]));
    expect(countValues(results.map(({status}) => status))).toEqual({201: 1, 200: 2});
    await expectStoredCount(1);
  });

  test("does not return the attachment of the caller's former company", async () => {
    const parts = [TITLE, PDF, ['id', randomUUID()]];
    await sendParts(parts);
    const {companyId} = await createCompanyClient([ship]);
    await staff.patch(`/users/${owner.userId}`, {companyId});
    expect((await sendParts(parts)).status).toBe(404);
  });
});

describe('with 198 attachments', () => {
  beforeEach(async () => {
    await runSql(
      `insert into attachments
        ("shipId", "companyId", "uploadedBy", title, "fileKey", mime, "sizeBytes", sha256)
      select $1, $2, $3, 'Plan', gen_random_uuid(), 'application/pdf', 1, repeat('0', 64)
      from generate_series(1, 198)`,
      ship.id,
      owner.companyId,
      owner.userId,
    );
  });

  test('parallel uploads stop at 200', async () => {
    const results = await runInParallel(8, () => sendParts([TITLE, PDF]));
    expect(countValues(results.map(({body}) => body.code ?? 'created'))).toEqual({
      created: 2,
      quota_exceeded: 6,
    });
    expect(await listStoredFiles()).toHaveLength(initialFiles.length + 2);
  });

  test('a retry of the 200th succeeds', async () => {
    const parts = [TITLE, PDF, ['id', randomUUID()]];
    await sendParts([TITLE, PDF]);
    await sendParts(parts);
    expect((await sendParts(parts)).status).toBe(200);
  });

  test('another company has its own limit', async () => {
    const manager = await createCompanyClient([ship], 'manager');
    await runInParallel(3, () => createAttachment(manager, ship));
    expect(await listIds(manager, `/ships/${ship.id}/attachments`)).toHaveLength(3);
  });
});
