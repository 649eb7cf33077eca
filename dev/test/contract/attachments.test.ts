import {randomUUID} from 'node:crypto';
import {attachmentSchema, MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT} from '@keelmark/core';
import {beforeAll, expect, test} from 'vitest';

import {SAMPLE_PDF} from '../../fakeApi/seed/samplePdf';
import {SEED_IDS} from '../../fakeApi/seed/seedConstants';
import {createFormData, type HttpClient} from '../../support/httpClient';
import {fetchItems, parseExactly, readError} from '../apiAssertions';
import {describeContract} from './implementations';

const LIST_PATH = `/ships/${SEED_IDS.albatross}/attachments`;

function createUpload(fields = {}, file = SAMPLE_PDF) {
  return createFormData({title: 'Bunker plan', ...fields}, file);
}

describeContract('attachments', api => {
  let owner: HttpClient;
  beforeAll(async () => {
    owner = await api.signIn('owner');
  });

  async function uploadAttachment(fields = {}) {
    const response = await owner.send('POST', LIST_PATH, createUpload(fields));
    expect(response.status).toBe(201);
    return parseExactly(attachmentSchema, await response.json());
  }

  test('an upload is listed first, with default values', async () => {
    const attachment = await uploadAttachment();
    const [newest] = await fetchItems(owner, LIST_PATH, attachmentSchema);
    expect(newest).toEqual(attachment);
    expect(attachment).toMatchObject({
      title: 'Bunker plan',
      category: 'general',
      note: null,
      mime: 'application/pdf',
    });
  });

  test('an upload downloads unchanged', async () => {
    const {id} = await uploadAttachment();
    const response = await owner.send('GET', `/attachments/${id}/file`);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(SAMPLE_PDF);
  });

  test('an upload repeated with its id returns the existing record', async () => {
    const attachment = await uploadAttachment({id: randomUUID()});
    const response = await owner.send('POST', LIST_PATH, createUpload({id: attachment.id}));
    expect(response.status).toBe(200);
    expect(await response.json()).toEqual(attachment);
  });

  test('a file one byte over the limit is refused', async () => {
    const file = Buffer.concat([SAMPLE_PDF], MAX_ATTACHMENT_BYTES + 1);
    const error = await readError(owner.send('POST', LIST_PATH, createUpload({}, file)));
    expect(error).toEqual({code: 'too_large', message: 'File exceeds 20 MB'});
  });

  test('a text file is refused', async () => {
    const error = await readError(
      owner.send('POST', LIST_PATH, createUpload({}, Buffer.from('text'))),
    );
    expect(error.code).toBe('unsupported_type');
  });

  test('a blank title is refused', async () => {
    const error = await readError(owner.send('POST', LIST_PATH, createUpload({title: ' '})));
    expect(error.fields).toEqual({title: 'Required'});
  });

  test('an upload beyond the quota is refused', async () => {
    const path = `/ships/${SEED_IDS.bittern}/attachments`;
    for (let count = 0; count < MAX_ATTACHMENT_COUNT; count += 1) {
      await owner.post(path, createUpload());
    }
    expect((await readError(owner.send('POST', path, createUpload()))).code).toBe('quota_exceeded');
  });

  test.each(['flag', 'psc', 'staff'] as const)('%s may not upload', async user => {
    const client = await api.signIn(user);
    expect((await readError(client.send('POST', LIST_PATH, createUpload()))).code).toBe(
      'forbidden',
    );
  });

  test('a rename keeps the other fields and increments the version', async () => {
    const attachment = await uploadAttachment({category: 'crew', note: 'Signed'});
    const body = await owner.patch(`/attachments/${attachment.id}`, {title: 'Renamed', version: 1});
    expect(body).toStrictEqual({
      ...attachment,
      title: 'Renamed',
      version: 2,
      updatedAt: expect.any(String),
    });
  });

  test('a rename with a stale version is refused', async () => {
    const path = `/attachments/${(await uploadAttachment()).id}`;
    await owner.patch(path, {title: 'First', version: 1});
    const error = await readError(owner.send('PATCH', path, {title: 'Second', version: 1}));
    expect(error.code).toBe('stale_version');
  });

  test('a deleted attachment has no file', async () => {
    const path = `/attachments/${(await uploadAttachment()).id}`;
    expect((await owner.send('DELETE', path)).status).toBe(204);
    expect((await readError(owner.send('GET', `${path}/file`))).code).toBe('not_found');
  });

  test.each([
    {method: 'GET', suffix: '/file'},
    {method: 'PATCH', suffix: '', body: {title: 'Renamed'}},
    {method: 'DELETE', suffix: ''},
  ])("$method on another company's attachment is not found", async ({method, suffix, body}) => {
    const manager = await api.signIn('manager');
    const error = await readError(
      manager.send(method, `/attachments/${SEED_IDS.attachment}${suffix}`, body),
    );
    expect(error.code).toBe('not_found');
  });
});
