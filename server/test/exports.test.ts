import {hash} from 'node:crypto';
import {EXPORT_FORMATS} from '@keelmark/core';
import {beforeAll, describe, expect, test} from 'vitest';

import {createEntry, readExportEntries, selectExportedFields} from './support/deadlineReaders';
import {
  createCertificate,
  createContinuousItem,
  createShip,
  createSurvey,
} from './support/factories';
import {
  fetchFile,
  HOSTILE_SHIP_NAME,
  readCalendarEvents,
  readCsvRows,
  readXlsxRows,
  readXlsxXml,
} from './support/fileReaders';
import {createPublishedRecords} from './support/scenarios';
import {setUpBackend, staff} from './support/testBackend';

let hostileShip;

function fetchExport(format, ship) {
  return fetchFile(staff, `/fleet/due.${format}?today=2022-09-20&shipId=${ship.id}`);
}

async function fetchEvents(ship) {
  return readCalendarEvents(await fetchExport('ics', ship));
}

async function createShipWithSurvey(name) {
  const ship = await createShip({name});
  await createSurvey(ship, {name: 'Annual', windowStart: '2022-03-15', windowEnd: '2022-09-15'});
  return ship;
}

setUpBackend();
beforeAll(async () => {
  hostileShip = await createShipWithSurvey(HOSTILE_SHIP_NAME);
});

describe.each(EXPORT_FORMATS)('the %s export', format => {
  test('filters by several states and several ships', async () => {
    const [first, second, third] = [await createShip(), await createShip(), await createShip()];
    await createSurvey(first, {name: 'Bottom', dueDate: '2022-05-31'});
    await createSurvey(first, {name: 'Boiler', dueDate: '2023-01-01'});
    await createSurvey(second, {name: 'Shaft', dueDate: '2022-06-01'});
    await createSurvey(second, {windowStart: '2022-03-15', windowEnd: '2022-09-15'});
    await createSurvey(third, {dueDate: '2022-05-31'});

    const query = `today=2022-06-01&state=overdue,due_soon&shipId=${first.id},${second.id}`;
    const file = await fetchFile(staff, `/fleet/due.${format}?${query}`);

    expect(await readExportEntries(format, file)).toEqual(
      selectExportedFields(format, [
        createEntry(first.name, 'Bottom', '2022-05-31', 'Overdue'),
        createEntry(second.name, 'Shaft', '2022-06-01', 'Due soon'),
      ]),
    );
  });

  test('is a readable file when nothing matches', async () => {
    const file = await fetchExport(format, await createShip());
    expect(await readExportEntries(format, file)).toEqual([]);
  });

  test('has the SHA-256 of its content as its ETag', async () => {
    const response = await staff.send('GET', `/fleet/due.${format}`);
    const sha256 = hash('sha256', Buffer.from(await response.arrayBuffer()));
    expect(response.headers.get('etag')).toBe(`"${sha256}"`);
  });

  test('keeps a name with line breaks in one entry', async () => {
    const ship = await createShipWithSurvey('A\r\nSUMMARY:B\n"C');
    expect(await readExportEntries(format, await fetchExport(format, ship))).toEqual(
      selectExportedFields(format, [createEntry(ship.name, 'Annual', '2022-09-15', 'Overdue')]),
    );
  });
});

describe('the workbook', () => {
  test('holds the name as text, dates as dates and days as a number', async () => {
    expect(await readXlsxRows(await fetchExport('xlsx', hostileShip))).toEqual([
      {
        Ship: HOSTILE_SHIP_NAME,
        Type: 'Survey',
        Item: 'Annual',
        'Due date': new Date('2022-09-15'),
        'Window start': new Date('2022-03-15'),
        'Window end': new Date('2022-09-15'),
        State: 'Overdue',
        'Days left': -5,
        'As of': new Date('2022-09-20'),
      },
    ]);
  });

  test('has no formula', async () => {
    expect(readXlsxXml(await fetchExport('xlsx', hostileShip))).not.toMatch(/<f[ >]/);
  });

  test('freezes its header row', async () => {
    const [pane] = /<pane [^>]*>/.exec(readXlsxXml(await fetchExport('xlsx', hostileShip)));
    expect(pane).toContain('ySplit="1"');
    expect(pane).toContain('state="frozen"');
  });
});

test.each([HOSTILE_SHIP_NAME, '+1', '-1+1', '@SUM(A1)', '=1\n+1'])(
  'the CSV file puts an apostrophe before the name %j, and none before a number',
  async name => {
    const file = await fetchExport('csv', await createShipWithSurvey(name));
    expect(readCsvRows(file)).toMatchObject([{Ship: `'${name}`, 'Days left': '-5'}]);
  },
);

describe('a calendar event', () => {
  test('keeps the name as text', async () => {
    expect(await fetchEvents(hostileShip)).toMatchObject([
      {summary: `${HOSTILE_SHIP_NAME}: Annual`},
    ]);
  });

  test('lasts all of its due date', async () => {
    expect(await fetchEvents(hostileShip)).toMatchObject([
      {
        start: {type: 'DATE', date: new Date('2022-09-15')},
        end: {type: 'DATE', date: new Date('2022-09-16')},
      },
    ]);
  });

  test('has a unique id that is the same in each export', async () => {
    const {ship, survey} = await createPublishedRecords();
    await createContinuousItem(survey, {dueDate: '2023-01-01'});
    const listEventIds = async () => (await fetchEvents(ship)).map(({uid}) => uid);
    const eventIds = await listEventIds();
    expect(new Set(eventIds).size).toBe(5);
    expect(await listEventIds()).toEqual(eventIds);
  });

  test('keeps its id when the survey is renamed and its date moves', async () => {
    const ship = await createShip();
    const survey = await createSurvey(ship);
    const [{uid}] = await fetchEvents(ship);
    await staff.patch(`/periodical-surveys/${survey.id}`, {name: 'Hull', dueDate: '2023-01-01'});
    expect(await fetchEvents(ship)).toMatchObject([{uid, start: {date: new Date('2023-01-01')}}]);
  });

  test('says that its certificate is suspended', async () => {
    const ship = await createShip();
    await createCertificate(ship, {status: 'suspended'});
    expect((await fetchEvents(ship))[0].description).toContain('Suspended as of 20 Sep');
  });
});
