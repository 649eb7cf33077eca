import {
  detectFileType,
  draftVisitSchema,
  DUE_STATES,
  fleetDeadlineSchema,
  fleetShipSchema,
  getDueState,
  getShipState,
  listShipAlerts,
  publishPreviewSchema,
  ROLES,
  toCalendarDate,
  type Role,
  type ShipStatus,
} from '@keelmark/core';
import pg from 'pg';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {LOOKUP_IMO_NUMBER} from '../demo/data/skarvenShips';
import {loadDemoFleet} from '../demo/loadDemoFleet';
import {startTestBackend, type Backend} from '../support/backend';
import {fetchItems, signIn} from './apiAssertions';

const LOAD_TIMEOUT_MS = 180_000;

describe.each([
  ['today', toCalendarDate(new Date())],
  ['a leap day', '2024-02-29'],
])('the demo fleet dated from %s', (_name, today) => {
  let backend: Backend;
  beforeAll(async () => {
    backend = await startTestBackend();
    await loadDemoFleet(backend, today);
  }, LOAD_TIMEOUT_MS);
  afterAll(() => backend.stop());

  const signInAs = (role: Role) => signIn(backend.server.url, `${role}@keelmark.test`);

  test.each(ROLES)('has a login for the role %s', async role => {
    expect((await signInAs(role)).session.profile.role).toBe(role);
  });

  test('queues no mail but the invitations', async () => {
    const client = new pg.Client(backend.settings.DATABASE_URL);
    await client.connect();
    const {rows} = await client
      .query(`select distinct data->>'kind' as kind from pgboss.job where name = 'mail'`)
      .finally(() => client.end());
    expect(rows).toEqual([{kind: 'code'}]);
  });

  test('puts each ship in its intended state', async () => {
    const ships = await fetchItems(await signInAs('staff'), '/ships', fleetShipSchema);
    expect(
      ships.map(ship => [ship.name, getShipState(ship, today), ...listShipAlerts(ship, today)]),
    ).toEqual([
      ['Aurora Skarven', 'ok'],
      ['Bergljot Skarven', 'in_window'],
      ['Cormorant Strait', 'overdue', 'endorsement_missed'],
      ['Dovre Trader', 'overdue', 'class_suspended', 'certificate_suspended'],
      ['Eider Gas', 'due_soon'],
      ['Fulmar Passage', 'ok'],
      ['Gannet Sound', 'ok'],
      ['Havørn Supplier', 'ok'],
      ['Idun Skarven', null],
      ['Kalymera Dawn', 'ok'],
      ['Meltemi Frost', 'in_window'],
      ['Thalia Express', 'ok'],
    ]);
  });

  test("shows every due state in the owner's due table", async () => {
    const deadlines = await fetchItems(
      await signInAs('owner'),
      '/fleet/due?limit=1000',
      fleetDeadlineSchema,
    );
    expect(new Set(deadlines.map(deadline => getDueState(deadline, today)))).toEqual(
      new Set(DUE_STATES),
    );
  });

  test.each(['psc', 'flag'] as const)(
    'gives %s a PDF of each certificate of the ship to look up',
    async role => {
      const client = await signInAs(role);
      const {certificates} = await client.get<ShipStatus>(`/ships/lookup?imo=${LOOKUP_IMO_NUMBER}`);
      expect(certificates).not.toHaveLength(0);
      for (const {documentId} of certificates) {
        const response = await client.send('GET', `/documents/${documentId}/file`);
        expect(detectFileType(new Uint8Array(await response.arrayBuffer()))).toBe(
          'application/pdf',
        );
      }
    },
  );

  test('has one draft visit with every kind of content', async () => {
    const staff = await signInAs('staff');
    const drafts = await fetchItems(staff, '/surveys/drafts', draftVisitSchema);
    expect(drafts).toHaveLength(1);
    const {changes, releasedDrafts} = publishPreviewSchema.parse(
      await staff.get(`/surveys/${drafts[0]?.id}/preview`),
    );
    expect(new Set(changes.map(({entity}) => entity))).toEqual(
      new Set(['certificate', 'periodical_survey', 'continuous_item', 'recommendation']),
    );
    expect(new Set(releasedDrafts.map(({entity}) => entity))).toEqual(
      new Set(['certificate', 'recommendation', 'checklist', 'document']),
    );
  });
});
