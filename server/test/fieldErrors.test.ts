import {randomUUID} from 'node:crypto';
import {beforeAll, expect, test} from 'vitest';

import {CONSTRAINT_CONFLICTS} from '../src/database/databaseErrors';
import {createCompanyClient, generateImoNumber} from './support/factories';
import {fetchResult} from './support/responses';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {runSql, setUpBackend, staff} from './support/testBackend';

const CERTIFICATE = {title: 'Load Line', kind: 'statutory', issueDate: '2024-01-01'};
const RECOMMENDATION = {
  number: 'R1',
  kind: 'recommendation',
  text: 'Repair',
  imposedDate: '2024-01-01',
};
const SHIP = {name: 'Aurora', imoNumber: '9074729'};

let own;
let foreign;
let drafts;
let owner;

setUpBackend();
beforeAll(async () => {
  [own, foreign, owner] = await Promise.all([
    createPublishedRecords(),
    createPublishedRecords(),
    createCompanyClient(),
  ]);
  drafts = await createDraftRecords(own);
});

async function fetchErrors(method, path, body) {
  const result = await fetchResult(staff, method, path, body);
  return {status: result.status, fields: result.body.fields};
}

test.each([
  ['/ships', {}, {name: 'Required', imoNumber: 'Required'}],
  ['/ships', {...SHIP, imoNumber: '9074728'}, {imoNumber: 'Invalid ID number'}],
  ['/ships', {...SHIP, name: '  '}, {name: 'Required'}],
  ['/ships', {...SHIP, name: 'A\0'}, {name: 'Remove the unreadable character'}],
  ['/ships', {...SHIP, yard: '\ud800'}, {yard: 'Remove the unreadable character'}],
  ['/ships', {...SHIP, flagCode: 'ZZ'}, {flagCode: 'Choose a flag by its two-letter country code'}],
  ['/ships', {...SHIP, buildYear: 1999.5}, {buildYear: 'Enter a whole number from 1800 to 2200'}],
  ['/ships', {...SHIP, colour: 'red'}, {colour: 'Unknown field'}],
  [
    '/users',
    {email: 'a@example.test', role: 'owner'},
    {companyId: 'Choose the company of this user'},
  ],
  ['/users', {email: 'a@example.test', role: 'flag'}, {flagCode: 'Choose the flag of this user'}],
  [
    '/ships/:id/certificates',
    {...CERTIFICATE, issueDate: '2023-02-29'},
    {issueDate: 'Enter a real date as YYYY-MM-DD'},
  ],
  [
    '/ships/:id/certificates',
    {...CERTIFICATE, windowStart: '2025-01-01'},
    {windowEnd: 'Give both ends of the window, or neither'},
  ],
])('POST %s with %j reports %j', async (url, body, fields) => {
  expect(await fetchErrors('POST', url.replace(':id', own.ship.id), body)).toEqual({
    status: 400,
    fields,
  });
});

test.each([
  ['/periodical-surveys', 'survey', {dueDate: null}, 'dueDate'],
  ['/periodical-surveys', 'survey', {windowStart: '2026-01-01'}, 'windowEnd'],
  ['/recommendations', 'recommendation', {clearedDate: '2022-01-01'}, 'clearedDate'],
])('PATCH %s checks the stored %s together with %j', async (path, recordKind, body, field) => {
  expect(await fetchErrors('PATCH', `${path}/${own[recordKind].id}`, body)).toEqual({
    status: 400,
    fields: {[field]: expect.any(String)},
  });
});

test('an error in a list names the index', async () => {
  const body = {
    title: 'Hull',
    items: [
      {question: 'Sound?', answer: 'yes'},
      {question: '', answer: 'no'},
    ],
  };
  expect(
    (await fetchErrors('POST', `/surveys/${drafts.visit.id}/checklists`, body)).fields,
  ).toEqual({'items.1.question': 'Required'});
});

test.each([
  ['surveyId', 'survey'],
  ['continuousItemId', 'item'],
  ['certificateId', 'certificate'],
  ['recommendationId', 'recommendation'],
])("an operation's %s cannot name another ship's %s", async (field, recordKind) => {
  const body = {description: 'Examined', result: 'completed', [field]: foreign[recordKind].id};
  expect(await fetchErrors('POST', `/surveys/${drafts.visit.id}/operations`, body)).toEqual({
    status: 400,
    fields: {[field]: expect.stringContaining('another ship')},
  });
});

test('a reference to a missing record names its field', async () => {
  expect(await fetchErrors('POST', '/ships', {...SHIP, managerCompanyId: randomUUID()})).toEqual({
    status: 400,
    fields: {managerCompanyId: expect.stringContaining('does not exist')},
  });
});

test.each([
  ['name', () => ['/companies', {name: 'Nordic Bulk', kind: 'owner'}]],
  ['email', () => ['/users', {email: 'duplicate@example.test'}]],
  ['imoNumber', () => ['/ships', {...SHIP, imoNumber: generateImoNumber()}]],
  ['userId', () => ['/grants', {shipId: own.ship.id, userId: owner.userId}]],
  ['companyId', () => ['/grants', {shipId: own.ship.id, companyId: owner.companyId}]],
  [
    'replacesId',
    () => [
      `/ships/${foreign.ship.id}/certificates`,
      {...CERTIFICATE, replacesId: foreign.certificate.id},
    ],
  ],
  [
    'code',
    () => [
      `/periodical-surveys/${own.survey.id}/items`,
      {code: 'M1', description: 'Pump', dueDate: '2025-01-01'},
    ],
  ],
  ['number', () => [`/ships/${own.ship.id}/recommendations`, RECOMMENDATION]],
])('a duplicate %s is a conflict on that field', async (field, buildRequest) => {
  const [path, body] = buildRequest();
  await staff.post(path, body);
  expect(await fetchErrors('POST', path, body)).toEqual({
    status: 409,
    fields: {[field]: expect.stringContaining('already')},
  });
});

test('every constraint that has a message exists in the database', async () => {
  const rows = await runSql(
    'select conname as name from pg_constraint union select indexname from pg_indexes',
  );
  expect(rows.map(({name}) => name)).toEqual(
    expect.arrayContaining(Object.keys(CONSTRAINT_CONFLICTS)),
  );
});
