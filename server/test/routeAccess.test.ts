import {randomUUID} from 'node:crypto';
import {subscribe} from 'node:diagnostics_channel';
import sharp from 'sharp';
import {beforeAll, describe, expect, test} from 'vitest';

import {createFormData} from '../../dev/support/httpClient';
import {startSession} from '../src/accounts/sessions';
import {
  createAttachment,
  createCertificate,
  createClient,
  createCompany,
  createCompanyClient,
  createGrant,
  createInspectorClient,
  createShip,
  createVisit,
  generatePdf,
} from './support/factories';
import {removeWhiteSpace} from './support/fileReaders';
import {fetchResult} from './support/responses';
import {EVERYONE, KNOWN_ROUTES} from './support/routeRules';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {
  anonymous,
  backend,
  createSessionClient,
  runSql,
  setUpBackend,
  staff,
} from './support/testBackend';

const IDENTIFYING_FIELDS = [
  'id',
  'name',
  'imoNumber',
  'email',
  'title',
  'number',
  'text',
  'port',
  'description',
  'sha256',
];

/** Bodies that pass validation, for the writes that non-staff users may make to a record. */
const VALID_BODIES = {
  'PATCH /attachments/:id': {title: 'Renamed'},
  'POST /ships/:id/attachments': createFormData({title: 'Bunker plan'}, generatePdf()),
};

const IMPORT_PROGRESS_ID = randomUUID();

/** Required query parameters that name no record. */
const VALID_QUERIES = {
  '/imports/progress': {progressId: IMPORT_PROGRESS_ID},
  '/imports/template.csv': {kind: 'ships'},
};

const registeredRoutes = [];
subscribe('fastify.initialization', ({fastify}) => {
  fastify.addHook('onRoute', ({method, url}) => {
    registeredRoutes.push(...[method].flat().map(name => `${name} ${url}`));
  });
});

let clients;
/** Records that every role may read. */
let visible;
/** The records of a ship of another company and flag. */
let foreign;
/** Sets of records that no non-staff member of `clients` may read. */
let hiddenSets;
/** The attachment of each company role on the visible ship. */
let attachments;

function generateImage(background) {
  return sharp({create: {width: 8, height: 8, channels: 3, background}})
    .png()
    .toBuffer();
}

setUpBackend();
beforeAll(async () => {
  const published = await createPublishedRecords({flagCode: 'MT'});
  const {ship} = published;
  clients = {
    owner: await createCompanyClient([ship]),
    manager: await createCompanyClient([ship], 'manager'),
    flag: await createClient({role: 'flag', flagCode: 'MT'}),
    psc: await createInspectorClient(ship),
    roleless: await createClient(),
    staff,
    anonymous,
  };
  const company = await createCompany();
  const grant = await createGrant(ship, {companyId: company.id});
  visible = {...published, company, grant, user: clients.owner.session.profile};
  attachments = {
    owner: await createAttachment(clients.owner, ship, await generateImage('red')),
    manager: await createAttachment(clients.manager, ship, await generateImage('green')),
  };

  foreign = await createPublishedRecords({flagCode: 'PA'});
  const competitor = await createCompanyClient([foreign.ship]);
  await createInspectorClient(foreign.ship);
  const attachment = await createAttachment(competitor, foreign.ship, await generateImage('blue'));
  await runSql('insert into import_progress values ($1, 0, 1)', IMPORT_PROGRESS_ID);
  const drafts = await createDraftRecords(published);
  const newbuilding = await createShip();
  await createCertificate(newbuilding, {visitId: (await createVisit(newbuilding)).id});
  hiddenSets = [
    {ship: newbuilding},
    {...foreign, attachment, user: competitor.session.profile},
    drafts,
    {document: drafts.report},
    {document: drafts.endorsedCopy},
  ];
});

function getVisibleSet(caller) {
  return {...visible, attachment: attachments[caller] ?? attachments.owner};
}

function listHiddenSets(caller) {
  const otherAttachments = Object.entries(attachments).filter(([role]) => role !== caller);
  return [...hiddenSets, ...otherAttachments.map(([, attachment]) => ({attachment}))];
}

function listLeakedValues(caller, {body}) {
  // Removing white space also joins the wrapped lines of a report and a calendar.
  const text = removeWhiteSpace(typeof body === 'string' ? body : JSON.stringify(body));
  return listHiddenSets(caller)
    .flatMap(Object.values)
    .flatMap(record => IDENTIFYING_FIELDS.map(field => record[field]))
    .filter(value => value && text.includes(removeWhiteSpace(value)));
}

/** Signing out ends a session, so that route gets a new one. */
async function getClient(caller, url) {
  const client = clients[caller];
  return url === '/auth/sign-out' && client.session
    ? createSessionClient(
        await startSession(backend.server.services.database, client.session.profile.id),
      )
    : client;
}

/** Calls a route with the path and query parameters that select `records`. */
async function callRoute(caller, {method, url, recordKind}, records) {
  const path = url.replace(':id', records[recordKind]?.id ?? randomUUID());
  // An officer may look up any ship with published data, which would make it visible.
  const imoNumber =
    caller === 'psc' && records.ship === foreign.ship ? '' : records.ship?.imoNumber;
  const query = VALID_QUERIES[url] ?? {
    ...(records.ship && {imo: imoNumber, shipId: records.ship.id}),
    ...(records.document && {sha256: records.document.sha256}),
  };
  return fetchResult(
    await getClient(caller, url),
    method,
    `${path}?${new URLSearchParams(query)}`,
    VALID_BODIES[`${method} ${url}`],
  );
}

test('every route of the server has an access rule', () => {
  const knownRoutes = KNOWN_ROUTES.map(({method, url}) => `${method} ${url}`);
  expect(registeredRoutes.toSorted()).toEqual(knownRoutes.toSorted());
});

test('the leak check detects the drafts in a staff response', async () => {
  const result = await fetchResult(staff, 'GET', `/ships/${visible.ship.id}/status`);
  expect(listLeakedValues('owner', result)).not.toEqual([]);
});

test.each([
  '/fleet/due.xlsx',
  '/fleet/due.csv',
  '/fleet/due.ics',
  '/ships/:id/status.pdf',
  '/documents/verify',
])('the leak check detects a foreign record in the staff response of %s', async url => {
  const result = await callRoute('staff', {method: 'GET', url, recordKind: 'ship'}, foreign);
  expect(listLeakedValues('owner', result)).toContain(foreign.certificate.title);
});

describe.each(KNOWN_ROUTES)('$method $url', route => {
  const isRead = ['GET', 'HEAD'].includes(route.method);
  const refusedCallers = EVERYONE.filter(caller => !route.callers.includes(caller));
  const nonStaffCallers = route.callers.filter(caller => caller !== 'staff');

  test.each(refusedCallers)('refuses %s, whether or not the record exists', async caller => {
    const result = await callRoute(caller, route, getVisibleSet(caller));
    expect(result.status).toBe(caller === 'anonymous' ? 401 : 403);
    expect(result).toEqual(await callRoute(caller, route, {}));
  });

  test.each(route.callers)('admits %s', async caller => {
    // A write names no existing record, so that it changes none.
    const {status} = await callRoute(caller, route, isRead ? getVisibleSet(caller) : {});
    expect(status).toBeOneOf(isRead ? [200, 204] : [204, 400, 404, 415]);
  });

  if (route.recordKind) {
    test.each(nonStaffCallers)('answers %s alike for hidden and missing records', async caller => {
      const missing = await callRoute(caller, route, {});
      const sets = listHiddenSets(caller).filter(records => route.recordKind in records);
      expect(missing.status).toBe(404);
      expect(sets).not.toEqual([]);
      for (const records of sets) {
        expect(await callRoute(caller, route, records)).toEqual(missing);
      }
    });
  }

  if (route.method === 'GET') {
    test.each(nonStaffCallers)('shows %s no draft or foreign record', async caller => {
      for (const records of [{}, getVisibleSet(caller), ...listHiddenSets(caller)]) {
        expect(listLeakedValues(caller, await callRoute(caller, route, records))).toEqual([]);
      }
    });
  }
});
