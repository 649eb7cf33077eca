import {randomUUID} from 'node:crypto';
import {shipStatusSchema} from '@keelmark/core';
import {beforeAll, describe, expect, test} from 'vitest';
import {z} from 'zod';

import {createCompanyClient} from './support/factories';
import {fetchResult, fetchStatus} from './support/responses';
import {KNOWN_ROUTES} from './support/routeRules';
import {createPublishedRecords} from './support/scenarios';
import {anonymous, backend, setUpBackend, staff} from './support/testBackend';

let records;
let statusPath;

setUpBackend();
beforeAll(async () => {
  records = await createPublishedRecords();
  statusPath = `/ships/${records.ship.id}/status`;
});

describe('a read', () => {
  test.each(['/ships', '/fleet/due', '/ships/:id/status'])(
    'of %s is 304 until its body changes',
    async url => {
      const path = url.replace(':id', records.ship.id);
      const headers = {'if-none-match': (await fetchResult(staff, 'GET', path)).etag};
      expect(await fetchResult(staff, 'GET', path, undefined, headers)).toMatchObject({
        status: 304,
        body: '',
      });
      await staff.patch(`/ships/${records.ship.id}`, {name: randomUUID()});
      expect(await fetchStatus(staff, 'GET', path, undefined, headers)).toBe(200);
    },
  );

  test('checks access before the ETag', async () => {
    const headers = {'if-none-match': (await fetchResult(staff, 'GET', statusPath)).etag};
    expect(
      await fetchStatus(await createCompanyClient(), 'GET', statusPath, undefined, headers),
    ).toBe(404);
  });

  test.each([
    ['gzip', 'gzip'],
    ['identity', null],
  ])('that accepts %s has the encoding %s', async (accepted, expected) => {
    const response = await staff.send('GET', statusPath, undefined, {'accept-encoding': accepted});
    expect(response.headers.get('content-encoding')).toBe(expected);
    expect((await response.json()).ship.id).toBe(records.ship.id);
  });

  test.each([
    ['gzip', 'gzip'],
    ['gzip;q=0.5', 'gzip'],
    ['gzip;q=0', null],
  ])('of a large body that accepts %s has the encoding %s', async (accepted, expected) => {
    const headers = {'accept-encoding': accepted};
    const response = await staff.send('GET', '/openapi.json', undefined, headers);
    expect(response.headers.get('content-encoding')).toBe(expected);
    expect((await response.json()).info.title).toBe('Keelmark API');
  });

  test.each(['/ships', `/ships/${randomUUID()}`, '/unknown'])(
    'of %s forbids caching',
    async path => {
      expect((await staff.send('GET', path)).headers.get('cache-control')).toBe(
        'private, no-store',
      );
    },
  );

  test("of the status has exactly the fields of core's schema", async () => {
    const status = await staff.get(statusPath);
    expect(shipStatusSchema.parse(status)).toEqual(status);
  });
});

test('a 304 has under 300 bytes of headers', async () => {
  const headers = {'if-none-match': (await fetchResult(staff, 'GET', '/ships')).etag};
  const response = await staff.send('GET', '/ships', undefined, headers);
  const headerLines = [...response.headers].map(([name, value]) => `${name}: ${value}\r\n`);
  expect(response.status).toBe(304);
  expect(headerLines.join('').length).toBeLessThan(300);
});

test.each(['/documents/:id/file', '/fleet/due.csv'])('a browser may not run %s', async url => {
  const response = await staff.send('GET', url.replace(':id', records.document.id));
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
  });
});

test('an unknown route has a different code from a missing record', async () => {
  expect((await fetchResult(staff, 'GET', '/unknown')).body.code).toBe('unknown_route');
  expect((await fetchResult(staff, 'GET', `/ships/${randomUUID()}`)).body.code).toBe('not_found');
});

test.each([
  ['malformed JSON', 400, 'invalid', 'application/json', '{"email":'],
  ['a JSON array', 400, 'invalid', 'application/json', '[]'],
  ['XML', 415, 'unsupported_type', 'application/xml', '<email/>'],
])('a body of %s gets status %i', async (_, status, code, contentType, body) => {
  const response = await fetch(`${backend.server.url}/auth/sign-in`, {
    method: 'POST',
    headers: {'content-type': contentType},
    body,
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({code, message: expect.any(String)});
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a POST without a body may have the content type %s',
  async contentType => {
    const headers = {'content-type': contentType};
    expect(
      await fetchStatus(await createCompanyClient(), 'POST', '/auth/sign-out', undefined, headers),
    ).toBe(204);
  },
);

describe('/openapi.json', () => {
  const routes = KNOWN_ROUTES.filter(({method}) => method !== 'HEAD');
  let document;

  beforeAll(async () => {
    document = await anonymous.get('/openapi.json');
  });

  function getOperation({method, url}) {
    return document.paths[url.replace(':id', '{id}')][method.toLowerCase()];
  }

  test('declares its version and the bearer scheme', () => {
    expect(document).toMatchObject({
      openapi: '3.1.0',
      info: {title: 'Keelmark API', version: expect.any(String)},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    });
  });

  test('describes the security and path parameters of every route', () => {
    for (const route of routes) {
      const {summary, security, parameters = []} = getOperation(route);
      expect(
        {summary, security, parameters: parameters.filter(({in: location}) => location === 'path')},
        route.url,
      ).toMatchObject({
        summary: expect.any(String),
        security: route.callers.includes('anonymous') ? [] : [{bearer: []}],
        parameters: route.recordKind ? [{name: 'id', required: true}] : [],
      });
    }
  });

  test('has schemas that the real responses satisfy', async () => {
    const jsonReads = routes.filter(
      ({method, url}) => method === 'GET' && !/health|file|\.\w+$/.test(url),
    );
    for (const route of jsonReads) {
      const path = route.url.replace(':id', records[route.recordKind]?.id ?? randomUUID());
      const {status, body} = await fetchResult(staff, 'GET', path);
      const {responses} = getOperation(route);
      const {schema} = (responses[status] ?? responses.default).content['application/json'];
      expect(z.fromJSONSchema(schema).safeParse(body).error, route.url).toBeUndefined();
    }
  });

  test('describes an upload as multipart', () => {
    const {content} = getOperation({method: 'POST', url: '/ships/:id/attachments'}).requestBody;
    expect(Object.keys(content['multipart/form-data'].schema.properties).toSorted()).toEqual([
      'category',
      'file',
      'id',
      'note',
      'title',
    ]);
  });

  test.each([
    ['/documents/:id/file', ['application/pdf', 'text/markdown']],
    ['/attachments/:id/file', ['application/pdf', 'image/jpeg', 'image/png']],
    ['/attachments/:id/thumbnail', ['image/jpeg']],
    ['/ships/:id/status.pdf', ['application/pdf']],
    ['/fleet/due.ics', ['text/calendar']],
  ])('gives the media types of %s', (url, expected) => {
    expect(Object.keys(getOperation({method: 'GET', url}).responses[200].content)).toEqual(
      expected,
    );
  });
});
