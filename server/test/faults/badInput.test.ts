import fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {createFormData} from '../../../dev/support/httpClient';
import {
  createAttachment,
  createClient,
  createCompany,
  createCompanyClient,
  createGrant,
  createInspectorClient,
  generateEmail,
  generateImoNumber,
  generatePdf,
} from '../support/factories';
import {startServerProcess} from '../support/processes';
import {runInParallel} from '../support/responses';
import {KNOWN_ROUTES} from '../support/routeRules';
import {createDraftRecords, createPublishedRecords} from '../support/scenarios';
import {setUpBackend} from '../support/testBackend';
import {
  BASIC_INVALID_VALUES,
  createBoundaryArbitrary,
  generateValidValue,
  invalidValueArbitrary,
  listBrokenCursors,
  listFields,
} from './support/inputs';
import {connectClient, encodeForm, killServer} from './support/servers';
import {INPUT_COUNT, SEED} from './support/settings';

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data';

let server;
let routes;
let records;
let owner;
let sampleCount = 0;

function sampleValues(arbitrary, count = INPUT_COUNT) {
  return fc.sample(arbitrary, {seed: SEED + sampleCount++, numRuns: count, unbiased: true});
}

/** Creates one record of each kind that a path can name. */
async function createRecords() {
  const published = await createPublishedRecords();
  const {ship} = published;
  const {visit, operation, checklist, report} = await createDraftRecords(published);
  const company = await createCompany();
  await createGrant(ship, {companyId: owner.companyId});
  return {
    ...published,
    visit,
    operation,
    checklist,
    report,
    company,
    grant: await createGrant(ship, {companyId: (await createCompany()).id}),
    user: (await createInspectorClient(ship)).session.profile,
    attachment: await createAttachment(owner, ship),
  };
}

async function fetchRoutes() {
  const {paths} = await connectClient(server).get('/openapi.json');
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([name, operation]) => {
      const [method, url] = [name.toUpperCase(), path.replace('{id}', ':id')];
      return {
        ...KNOWN_ROUTES.find(route => route.method === method && route.url === url),
        method,
        url,
        fields: listFields(operation).filter(field => field.name !== 'file'),
        bodyType: Object.keys(operation.requestBody?.content ?? {})[0],
      };
    }),
  );
}

setUpBackend();
beforeAll(async () => {
  server = await startServerProcess();
  routes = await fetchRoutes();
  owner = await createCompanyClient();
  // Two sets of records give every list a second page.
  [records] = await runInParallel(2, createRecords);
});
afterAll(() => killServer(server));

function generateValidInput({method, url, fields}) {
  // A grant needs a user or a company, which its schema does not express.
  if (method === 'POST' && url === '/grants') {
    return {shipId: records.ship.id, companyId: records.company.id};
  }
  const values = {email: generateEmail(), imoNumber: generateImoNumber()};
  return Object.fromEntries(
    fields
      .filter(({required}) => required)
      .map(({name, schema}) => [name, values[name] ?? generateValidValue(schema)]),
  );
}

/** Encodes a valid input with `overrides`. An import starts a process, so it has no default file. */
function encodeInput(
  route,
  overrides = {},
  file = route.url.startsWith('/imports') ? undefined : generatePdf(),
) {
  const input = {...generateValidInput(route), ...overrides};
  if (route.bodyType === JSON_TYPE) {
    return {contentType: JSON_TYPE, body: JSON.stringify(input)};
  }
  const texts = Object.entries(input).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return route.bodyType === MULTIPART_TYPE
    ? encodeForm(createFormData(Object.fromEntries(texts), file))
    : {query: new URLSearchParams(texts).toString()};
}

/**
 * Sends the requests that `listRequests` gives for each of `selectedRoutes`, and checks each status
 * with `isExpected`. Each route gets its own user, because a request may end the session.
 */
async function expectStatuses(selectedRoutes, listRequests, isExpected = status => status < 500) {
  const failures = [];
  const queue = selectedRoutes.values();
  await runInParallel(4, async () => {
    for (const route of queue) {
      const {method, url, callers = ['staff'], recordKind = 'ship'} = route;
      const {accessToken} = callers.includes('staff') ? await createClient({role: 'staff'}) : owner;
      for await (const request of await listRequests(route)) {
        const {id = records[recordKind].id, query = '', contentType, body, headers} = request;
        const response = await fetch(`${server.url}${url.replace(':id', id)}?${query}`, {
          method,
          body,
          headers: {
            authorization: `Bearer ${accessToken}`,
            ...(contentType && {'content-type': contentType}),
            ...headers,
          },
        });
        await response.arrayBuffer();
        if (!isExpected(response.status)) {
          const input = JSON.stringify({...request, body: body?.toString()}).slice(0, 600);
          const requestId = response.headers.get('x-request-id');
          failures.push({route: `${method} ${url}`, status: response.status, input, requestId});
        }
      }
    }
  });
  const findError = id => server.logLines.find(line => line.includes(id) && line.includes('stack'));
  expect(selectedRoutes).not.toEqual([]);
  expect(failures.map(failure => ({...failure, log: findError(failure.requestId)}))).toEqual([]);
}

const filterByBodyType = type => routes.filter(({bodyType}) => bodyType === type);
const isClientError = status => status >= 400 && status < 500;

test('a broken cursor gives no server error', async () => {
  const pagedRoutes = routes.filter(({fields}) => fields.some(({name}) => name === 'cursor'));
  await expectStatuses(pagedRoutes, async route => {
    const {nextCursor} = await connectClient(server).get(`${route.url}?limit=1`);
    return listBrokenCursors(nextCursor).map(cursor => encodeInput(route, {cursor}));
  });
});

test('a malformed id in a path is refused', async () => {
  const ids = ['1', '%00', '%', '%ff', '%ed%a0%80', 'x'.repeat(300), `${records.ship.id}%00`];
  await expectStatuses(
    routes.filter(({url}) => url.includes(':id')),
    route => ids.map(async id => ({...(await encodeInput(route)), id})),
    isClientError,
  );
});

test('a malformed query string or header gives no server error', async () => {
  const headerSets = [
    {range: 'bytes=5-1'},
    {range: 'bytes=-0'},
    {range: `bytes=0-${'9'.repeat(30)}`},
    {'if-none-match': '"', 'accept-encoding': ';q=,*;q=x', 'accept-language': '*_'},
    {authorization: 'Bearer \xff'},
  ];
  await expectStatuses(
    routes.filter(({method}) => method === 'GET'),
    route => [
      ...['%', '=&&=', '__proto__=1'].map(query => ({query})),
      ...route.fields.flatMap(({name}) => [{query: `${name}=1&${name}=2`}, {query: `${name}=%ff`}]),
      ...headerSets.map(headers => ({...encodeInput(route), headers})),
    ],
  );
});

test('a body that is not a JSON object is refused', async () => {
  const bodies = [
    '{',
    '[]',
    '1',
    '"a"',
    '\0',
    '{"__proto__":{}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
  ];
  const contentTypes = ['text/plain', ';', MULTIPART_TYPE, `${MULTIPART_TYPE}; boundary=`];
  await expectStatuses(
    routes.filter(({bodyType}) => bodyType),
    () => [
      ...bodies.map(body => ({contentType: JSON_TYPE, body})),
      ...contentTypes.map(contentType => ({contentType, body: '{}'})),
    ],
    isClientError,
  );
});

test('a truncated multipart body is refused', async () => {
  await expectStatuses(
    filterByBodyType(MULTIPART_TYPE),
    async route => {
      const {contentType, body} = await encodeInput(route, {}, generatePdf(300));
      const lastBoundaryIndex = body.lastIndexOf('\r\n--');
      const lengths = sampleValues(fc.integer({min: 1, max: lastBoundaryIndex}), INPUT_COUNT * 10);
      return [...lengths, lastBoundaryIndex].map(length => ({
        contentType,
        body: body.subarray(0, length),
      }));
    },
    status => status === 400,
  );
});

test('an import with a corrupt file or mapping gives no server error', async () => {
  const csv = Buffer.from(
    `IMO,Name,GT\n${generateImoNumber()},a\0b,1e30\n${generateImoNumber()},c,1`,
  );
  await expectStatuses(
    routes.filter(({url}) => url === '/imports'),
    route => [
      encodeInput(route, {}, Buffer.from('PK\x03\x04\0\0truncated')),
      encodeInput(route, {}, csv),
      encodeInput(route, {fixed: {yard: 'a\0b'}}, csv),
      encodeInput(route, {mapping: {constructor: 'Name'}}, csv),
    ],
  );
});

test('an invalid value in any field gives no server error', async () => {
  await expectStatuses(routes, route =>
    route.fields.flatMap(({name}) =>
      [...BASIC_INVALID_VALUES, ...sampleValues(invalidValueArbitrary)].map(value =>
        encodeInput(route, {[name]: value}),
      ),
    ),
  );
});

test('a combination of extreme values gives no server error', async () => {
  const recordIds = Object.values(records).map(({id}) => id);
  await expectStatuses(
    routes.filter(({fields}) => fields.length > 0),
    route => {
      const entries = route.fields.map(({name, schema}) =>
        fc.tuple(fc.constant(name), createBoundaryArbitrary(schema, recordIds)),
      );
      const overrides = fc.array(fc.oneof(...entries), {minLength: 1, maxLength: 3});
      return sampleValues(overrides, INPUT_COUNT * route.fields.length).map(sample =>
        encodeInput(route, Object.fromEntries(sample)),
      );
    },
  );
  // Some of those values are now stored, and every read must cope with them.
  await expectStatuses(
    routes.filter(({method}) => method === 'GET'),
    route => [encodeInput(route)],
  );
});
