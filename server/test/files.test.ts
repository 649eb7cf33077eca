import {hash} from 'node:crypto';
import sharp from 'sharp';
import {beforeAll, describe, expect, test} from 'vitest';

import {createFormData} from '../../dev/support/httpClient';
import {
  createAttachment,
  createCompanyClient,
  createDocument,
  createShip,
  generatePdf,
} from './support/factories';
import {fetchResult, fetchStatus} from './support/responses';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {listStoredFiles} from './support/storedFiles';
import {backend, runSql, setUpBackend, staff} from './support/testBackend';

let ship;
let owner;

setUpBackend();
beforeAll(async () => {
  ship = await createShip();
  owner = await createCompanyClient([ship]);
});

async function downloadFile(path, headers = {}) {
  const response = await owner.send('GET', path, undefined, headers);
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

describe('a PDF download', () => {
  const file = Buffer.from(`%PDF-1.7\n${'0123456789'.repeat(500)}`);
  let path;

  beforeAll(async () => {
    path = `/documents/${(await createDocument(ship, {title: 'Load Line 船'}, file)).id}/file`;
  });

  test('has the stored bytes, uncompressed, with their length and name', async () => {
    const {headers, bytes} = await downloadFile(path, {'accept-encoding': 'gzip'});
    expect(bytes).toEqual(file);
    expect(headers).not.toHaveProperty('content-encoding');
    expect(headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-length': '5009',
      'cache-control': 'private, no-store',
      'content-disposition': expect.stringContaining(encodeURIComponent('Load Line 船.pdf')),
    });
  });

  test.each([
    ['0-4', 0, 4],
    ['5000-', 5000, 5008],
    ['-10', 4999, 5008],
    ['5005-9999', 5005, 5008],
  ])('honours the range %s', async (range, start, end) => {
    expect(await downloadFile(path, {range: `bytes=${range}`})).toMatchObject({
      status: 206,
      headers: {'content-range': `bytes ${start}-${end}/5009`},
      bytes: file.subarray(start, end + 1),
    });
  });

  test('refuses a range beyond the end', async () => {
    expect(await downloadFile(path, {range: 'bytes=5009-'})).toMatchObject({
      status: 416,
      headers: {'content-range': 'bytes */5009'},
    });
  });

  test('is whole when If-Range names other content', async () => {
    expect(await downloadFile(path, {range: 'bytes=0-4', 'if-range': '"other"'})).toMatchObject({
      status: 200,
      bytes: file,
    });
  });

  test('is 304 for a matching ETag', async () => {
    const {headers} = await downloadFile(path);
    expect((await downloadFile(path, {'if-none-match': headers.etag})).status).toBe(304);
  });
});

describe('a document', () => {
  test('may exceed the size limit of attachments', async () => {
    const file = generatePdf(21 * 1024 * 1024);
    expect((await createDocument(ship, {}, file)).sha256).toBe(hash('sha256', file));
  });

  test('in Markdown downloads uncompressed, with its size and hash', async () => {
    const text = `# Report ${'船'.repeat(2000)}`;
    const {id, sha256, sizeBytes} = await createDocument(ship, {text});
    const {headers, bytes} = await downloadFile(`/documents/${id}/file`);
    expect(bytes.toString()).toBe(text);
    expect([sha256, sizeBytes]).toEqual([hash('sha256', bytes), Number(headers['content-length'])]);
  });

  test('in Markdown gets a new hash when its text is edited', async () => {
    const {id} = await createDocument(ship, {text: 'First'});
    expect(await staff.patch(`/documents/${id}`, {text: 'Second'})).toMatchObject({
      sizeBytes: 6,
      sha256: hash('sha256', 'Second'),
    });
  });

  test.each([
    ['an image', 415, {}, Buffer.from('ffd8ffe0', 'hex')],
    ['both a file and text', 400, {text: 'Report'}, generatePdf()],
    ['neither a file nor text', 400, {}, undefined],
  ])('with %s gets status %i and is not stored', async (_, expected, fields, file) => {
    const initialFiles = await listStoredFiles();
    const form = createFormData({title: 'Report', kind: 'other', ...fields}, file);
    expect(await fetchStatus(staff, 'POST', `/ships/${ship.id}/documents`, form)).toBe(expected);
    expect(await listStoredFiles()).toEqual(initialFiles);
  });
});

test('renaming an attachment keeps its other fields', async () => {
  const attachment = await createAttachment(owner, ship);
  expect(
    await owner.patch(`/attachments/${attachment.id}`, {title: 'Crew list', version: 1}),
  ).toEqual({
    ...attachment,
    title: 'Crew list',
    version: 2,
    updatedAt: expect.any(String),
  });
});

describe('deleting', () => {
  test.each([
    ['attachments', () => createAttachment(owner, ship), () => owner],
    ['documents', () => createDocument(ship), () => staff],
  ])('from /%s removes the file', async (collection, createRecord, getClient) => {
    const initialFiles = await listStoredFiles();
    const {id} = await createRecord();
    await getClient().delete(`/${collection}/${id}`);
    expect(await listStoredFiles()).toEqual(initialFiles);
    expect(await fetchStatus(owner, 'GET', `/${collection}/${id}/file`)).toBe(404);
  });

  test('a draft visit removes its content and files', async () => {
    const records = await createPublishedRecords();
    const fetchState = () =>
      Promise.all([listStoredFiles(), staff.get(`/ships/${records.ship.id}/status`)]);
    const before = await fetchState();
    await staff.delete(`/surveys/${(await createDraftRecords(records)).visit.id}`);
    expect(await fetchState()).toEqual(before);
  });
});

/** A JPEG whose stored pixels are white, but black in the top left quadrant. */
function generateJpeg(orientation) {
  return sharp({create: {width: 200, height: 200, channels: 3, background: 'black'}})
    .extend({right: 200, bottom: 200, background: 'white'})
    .withMetadata({orientation})
    .jpeg()
    .toBuffer();
}

describe('a thumbnail', () => {
  test.each([
    [1, 'top left'],
    [2, 'top right'],
    [3, 'bottom right'],
    [6, 'top right'],
    [8, 'bottom left'],
  ])('of EXIF orientation %i has the black quadrant at the %s', async (orientation, expected) => {
    const {id} = await createAttachment(owner, ship, await generateJpeg(orientation));
    const {bytes} = await downloadFile(`/attachments/${id}/thumbnail`);
    const pixels = await sharp(bytes).resize(2, 2).greyscale().raw().toBuffer();
    const quadrants = ['top left', 'top right', 'bottom left', 'bottom right'];
    expect(quadrants.filter((_, index) => pixels[index] < 128)).toEqual([expected]);
  });

  test.each([
    ['a PDF', generatePdf()],
    ['a damaged JPEG', Buffer.from('ffd8ffe0', 'hex')],
    [
      'an SVG that was accepted as a PDF',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><!--%PDF- --></svg>',
      ),
    ],
  ])('of %s is refused', async (_, file) => {
    const {id} = await createAttachment(owner, ship, file);
    expect(await fetchStatus(owner, 'GET', `/attachments/${id}/thumbnail`)).toBe(415);
  });
});

test.each(['file', 'thumbnail'])(
  'the %s of an attachment missing from disk is 503, not 404',
  async segment => {
    const {id} = await createAttachment(owner, ship, await generateJpeg(1));
    const [{fileKey}] = await runSql('select "fileKey" from attachments where id = $1', id);
    await backend.server.services.fileStore.removeFile(fileKey);
    expect(await fetchResult(owner, 'GET', `/attachments/${id}/${segment}`)).toMatchObject({
      status: 503,
      body: {code: 'unavailable'},
    });
  },
);
