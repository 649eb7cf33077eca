import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {MAX_ATTACHMENT_BYTES, type Attachment} from '@keelmark/core';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';

import {SAMPLE_PDF} from '../fakeApi/seed/samplePdf';
import {SEED_EMAILS, SEED_IDS} from '../fakeApi/seed/seedConstants';
import {startFakeApi, type FakeApi} from '../fakeApi/startFakeApi';
import {startGateway, type Gateway} from '../support/gateway';
import {createFormData} from '../support/httpClient';
import {readError, signIn} from './apiAssertions';

let directory: string;
let api: FakeApi;
let gateway: Gateway;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'keelmark-web-'));
  await writeFile(path.join(directory, 'index.html'), 'page');
  await writeFile(path.join(directory, 'app.js'), 'script');
  api = await startFakeApi();
  gateway = await startGateway({apiUrl: api.url, app: {directory}});
});

afterAll(async () => {
  await gateway.stop();
  await api.stop();
  await rm(directory, {recursive: true});
});

test.each([
  ['/', 'page'],
  ['/app.js', 'script'],
  ['/ships/1/certificates', 'page'],
])('%s serves the %s', async (urlPath, expected) => {
  const response = await fetch(gateway.url + urlPath);
  expect([response.status, await response.text()]).toEqual([200, expected]);
});

test("an unknown API path gets the API's error, not the page", async () => {
  expect((await readError(fetch(`${gateway.url}/api/unknown`))).code).toBe('unknown_route');
});

test('a file of the maximum size passes through in both directions', async () => {
  const owner = await signIn(`${gateway.url}/api`, SEED_EMAILS.owner);
  const file = Buffer.concat([SAMPLE_PDF], MAX_ATTACHMENT_BYTES);
  const {id} = await owner.post<Attachment>(
    `/ships/${SEED_IDS.albatross}/attachments`,
    createFormData({title: 'Large'}, file),
  );
  const response = await owner.send('GET', `/attachments/${id}/file`);
  expect(file.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('a gateway whose port is taken forwards to its app URL from another port', async () => {
  const port = Number(new URL(gateway.url).port);
  const second = await startGateway({apiUrl: api.url, app: {url: gateway.url}, port});
  onTestFinished(second.stop);
  expect(second.url).not.toBe(gateway.url);
  expect(await (await fetch(`${second.url}/app.js`)).text()).toBe('script');
});
