import {
  attachmentSchema,
  checklistSchema,
  createPageSchema,
  documentDetailSchema,
  documentSchema,
  errorBodySchema,
  fleetDeadlineSchema,
  fleetRecommendationSchema,
  fleetShipSchema,
  profileSchema,
  shipStatusSchema,
  visitSchema,
} from '@keelmark/core';
import {beforeAll, describe, expect, test} from 'vitest';
import type {z} from 'zod';

import {getRelativeDate} from '../../fakeApi/seed/builders';
import {SEED_EMAILS, SEED_IDS} from '../../fakeApi/seed/seedConstants';
import {createSeedTables} from '../../fakeApi/seed/seedTables';
import type {HttpClient} from '../../support/httpClient';
import {parseExactly} from '../apiAssertions';
import {setUpApi, type SeedUser} from './implementations';

const tables = createSeedTables();
const fakeApi = setUpApi('fake', tables);
const realApi = setUpApi('real', tables);

/** Values that the real server assigns itself, so that only their types can be compared. */
const ASSIGNED_FIELDS = [
  'version',
  'revision',
  'createdAt',
  'updatedAt',
  'publishedAt',
  'lookedUpAt',
  'expiresAt',
];

/** The server also assigns the ids of the staff user, checklist items and class status changes. */
function hasAssignedId(record: object) {
  return (
    ('role' in record && record.role === 'staff') || 'checklistId' in record || 'reason' in record
  );
}

function maskAssignedValue(this: object, field: string, value: unknown) {
  const isAssigned = field === 'id' ? hasAssignedId(this) : ASSIGNED_FIELDS.includes(field);
  return isAssigned ? typeof value : value;
}

const listShipPaths = (segment: string) => tables.ships.map(({id}) => `/ships/${id}/${segment}`);
const LOOKUP_NUMBERS = ['9074729', '9781528', '9990466', '9074728'];

/** Lookups come first, so that the officer's later reads have ships to return. */
const READS: [string, z.ZodType, string[]][] = [
  ['lookups', shipStatusSchema, LOOKUP_NUMBERS.map(imo => `/ships/lookup?imo=${imo}`)],
  ['profile', profileSchema, ['/me']],
  [
    'fleet',
    createPageSchema(fleetShipSchema),
    ['/ships', '/ships?q=BITT', '/ships?q=IMO+9074', '/ships?limit=0'],
  ],
  [
    'due dates',
    createPageSchema(fleetDeadlineSchema),
    [
      '/fleet/due',
      `/fleet/due?shipId=${SEED_IDS.bittern}`,
      `/fleet/due?from=${getRelativeDate(20)}`,
      `/fleet/due?to=${getRelativeDate(20)}`,
      '/fleet/due?state=ok',
    ],
  ],
  ['open recommendations', createPageSchema(fleetRecommendationSchema), ['/fleet/recommendations']],
  ['ship status', shipStatusSchema, listShipPaths('status')],
  ['visits', createPageSchema(visitSchema), listShipPaths('surveys')],
  ['checklists', createPageSchema(checklistSchema), listShipPaths('checklists')],
  ['document lists', createPageSchema(documentSchema), listShipPaths('documents')],
  ['attachments', createPageSchema(attachmentSchema), listShipPaths('attachments')],
  ['documents', documentDetailSchema, tables.documents.map(({id}) => `/documents/${id}`)],
  ['error for an unknown route', errorBodySchema, ['/unknown']],
];

async function fetchComparableReply(client: HttpClient, path: string, schema: z.ZodType) {
  const response = await client.send('GET', path);
  const text = await response.text();
  parseExactly(response.ok ? schema : errorBodySchema, JSON.parse(text));
  return {status: response.status, body: JSON.parse(text, maskAssignedValue)};
}

describe.each(Object.keys(SEED_EMAILS) as SeedUser[])('both APIs give %s', user => {
  let fakeClient: HttpClient;
  let realClient: HttpClient;
  beforeAll(async () => {
    fakeClient = await fakeApi.signIn(user);
    realClient = await realApi.signIn(user);
  });

  test.each(READS)('the same %s', async (_name, schema, paths) => {
    for (const path of paths) {
      const expected = await fetchComparableReply(realClient, path, schema);
      expect(await fetchComparableReply(fakeClient, path, schema), path).toStrictEqual(expected);
    }
  });
});
