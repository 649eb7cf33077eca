import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {HttpClient} from '../../dev/support/httpClient';
import {createShip, getRelativeDate} from './support/factories';
import {startServerProcess} from './support/processes';
import {listItems} from './support/responses';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {runSql, setUpBackend, staff} from './support/testBackend';

/** Clock changes in Los Angeles and Berlin, a leap day, and a day that Kiritimati skipped. */
const DATES = {
  issueDate: '1994-12-31',
  lastEndorsedDate: '2027-03-14',
  windowStart: '2027-03-28',
  windowEnd: '2027-11-07',
  expiryDate: '2028-02-29',
};

setUpBackend();

describe.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'Europe/Berlin'])(
  'with the server and the database in %s',
  timeZone => {
    let server;
    let client;

    beforeAll(async () => {
      const [{name}] = await runSql('select current_database() as name');
      await runSql(`alter database ${name} set timezone = '${timeZone}'`);
      await runSql(`alter database ${name} set datestyle = 'German'`);
      server = await startServerProcess({TZ: timeZone});
      client = new HttpClient(server.url, staff.accessToken);
    });
    afterAll(() => server.stop());

    async function createDatedCertificate() {
      const ship = await createShip();
      return client.post(`/ships/${ship.id}/certificates`, {
        title: 'Class',
        kind: 'class',
        ...DATES,
      });
    }

    test('dates read back as they were written', async () => {
      const certificate = await createDatedCertificate();
      expect(certificate).toMatchObject(DATES);
      expect((await client.get(`/ships/${certificate.shipId}/status`)).certificates).toMatchObject([
        DATES,
      ]);
      expect(await listItems(client, `/fleet/due?shipId=${certificate.shipId}`)).toMatchObject([
        {dueDate: DATES.expiryDate, windowStart: DATES.windowStart, windowEnd: DATES.windowEnd},
      ]);
    });

    test('editing only a title leaves every date as it was', async () => {
      const certificate = await createDatedCertificate();
      expect(await client.patch(`/certificates/${certificate.id}`, {title: 'Hull'})).toEqual({
        ...certificate,
        title: 'Hull',
        version: 2,
      });
    });

    test('an item is overdue only from the day after its due date', async () => {
      const {shipId} = await createDatedCertificate();
      const listOverdue = today =>
        listItems(client, `/fleet/due?shipId=${shipId}&state=overdue&today=${today}`);
      expect(await listOverdue('2028-02-29')).toHaveLength(0);
      expect(await listOverdue('2028-03-01')).toHaveLength(1);
    });

    test('publishing credits the date of the visit, and has a UTC timestamp', async () => {
      const records = await createPublishedRecords();
      const {visit} = await createDraftRecords(records);
      expect((await client.post(`/surveys/${visit.id}/publish`)).publishedAt).toMatch(/\+00:00$/);
      expect(await client.get(`/continuous-items/${records.item.id}`)).toMatchObject({
        lastCreditedDate: '2022-06-01',
        dueDate: '2027-06-01',
      });
    });

    test('a change of class status defaults to the current date in UTC', async () => {
      const ship = await createShip();
      const startDate = getRelativeDate(0);
      const {statusChanges} = await client.patch(`/ships/${ship.id}/class`, {status: 'suspended'});
      expect(statusChanges[0].date).toBeOneOf([startDate, getRelativeDate(0)]);
    });
  },
);
