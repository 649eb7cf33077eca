import {describe, expect, it} from 'vitest';

import {
  createClient,
  createCompanyClient,
  createShip,
  createVisit,
  generateImoNumber,
  getRelativeDate,
  publishVisit,
  unpublishVisit,
} from './support/factories';
import {fetchShipStatus, importIntoShip} from './support/imports';
import {listIds, listItems} from './support/responses';
import {runSql, setUpBackend, staff} from './support/testBackend';

setUpBackend();

const FULL_ROW = [
  'Name,Flag,GT,Owner,Manager,Class notation,Class status,Last survey date,Last survey port',
  'Aurora,Malta,1200,Aurora Owning,Aurora Managing,KM1,In class,2024-03-05,Piraeus',
];

const importShip = (ship, lines, options?) => importIntoShip(ship, 'ships', lines, options);

async function importNewShip(lines = FULL_ROW, options = {}) {
  const imoNumber = generateImoNumber();
  await importShip({imoNumber}, lines, options);
  return (await fetchShipStatus({imoNumber})).ship;
}

async function countRowsByTable() {
  const counts = {};
  for (const {tablename} of await runSql(`select * from pg_tables where schemaname = 'public'`)) {
    counts[tablename] = await runSql(`select count(*) from "${tablename}"`);
  }
  return counts;
}

it('creates a ship with its companies, class and last survey', async () => {
  expect(await fetchShipStatus(await importNewShip())).toMatchObject({
    ship: {
      name: 'Aurora',
      flagCode: 'MT',
      ownerCompanyName: 'Aurora Owning',
      managerCompanyName: 'Aurora Managing',
    },
    classRecord: {notation: 'KM1', status: 'in_class'},
    lastVisit: {date: '2024-03-05', port: 'Piraeus', published: true},
  });
});

it('logs each record under the importing user', async () => {
  const ship = await importNewShip();
  const userEmail = staff.session.profile.email;
  expect(await listItems(staff, `/audit?shipId=${ship.id}`)).toMatchObject(
    ['visit', 'class_record', 'ship'].map(entity => ({entity, action: 'create', userEmail})),
  );
});

it('changes nothing on a second run', async () => {
  const ship = await importNewShip(FULL_ROW, {grantAccess: true});
  const before = [await fetchShipStatus(ship), await countRowsByTable()];
  expect(await importShip(ship, FULL_ROW, {grantAccess: true})).toMatchObject({unchanged: 1});
  expect([await fetchShipStatus(ship), await countRowsByTable()]).toEqual(before);
});

it('erases nothing for a missing column or an empty cell', async () => {
  const ship = await importNewShip();
  await importShip(ship, ['Flag,GT,Owner,Yard', 'Unknown,,-,Kiel']);
  expect((await fetchShipStatus(ship)).ship).toEqual({...ship, yard: 'Kiel', version: 2});
});

it('matches a company whose name a word processor has retyped', async () => {
  const ship = await importNewShip(['Name,Owner', "Aurora,O'Neill - Marine"]);
  const result = await importShip(ship, ['Owner', 'O’Neill –\u00a0Marine']);
  expect(result).toMatchObject({unchanged: 1});
});

it('records a change of class with its date and reason', async () => {
  const ship = await importNewShip();
  await importShip(ship, [
    'Class status,Class status date,Class status reason',
    'Suspended,2024-07-01,Survey overdue',
  ]);
  expect((await fetchShipStatus(ship)).classRecord.statusChanges).toMatchObject([
    {status: 'suspended', date: '2024-07-01', reason: 'Survey overdue'},
  ]);
});

it('registers a ship with a false flag under no flag, and rejects that cell', async () => {
  const ship = {imoNumber: generateImoNumber()};
  const result = await importShip(ship, ['Name,Flag', 'Aurora,Guyana False']);
  expect(result).toMatchObject({created: 1, rejected: [{row: 2, column: 'Flag'}]});
  expect((await fetchShipStatus(ship)).ship.flagCode).toBeNull();
});

it.each([
  ['Name,Owner', ',Ghost Owning', 'Name'],
  ['Name,Owner,Built', 'Aurora,Ghost Owning,1492', 'Built'],
  ['Name,Owner,Class notation', 'Aurora,Ghost Owning,KM1', 'Class status'],
  ['Name,Owner,Last survey', 'Aurora,Ghost Owning,2024-03-05', 'Last survey port'],
  ['Name,Last survey,Survey port', `Aurora,${getRelativeDate(3)},Kiel`, 'Last survey'],
])('writes no part of a rejected row with %s', async (header, row, column) => {
  const counts = await countRowsByTable();
  const {rejected} = await importShip({imoNumber: generateImoNumber()}, [header, row]);
  expect(rejected).toMatchObject([{row: 2, column}]);
  expect(await countRowsByTable()).toEqual(counts);
});

describe('a dry run', () => {
  it('leaves no row behind', async () => {
    const counts = await countRowsByTable();
    await importShip({imoNumber: generateImoNumber()}, FULL_ROW, {dryRun: true, grantAccess: true});
    expect(await countRowsByTable()).toEqual(counts);
  });

  it('gives the result that applying gives', async () => {
    const ship = await importNewShip(FULL_ROW, {grantAccess: true});
    const lines = ['Name,Owner', 'Borealis,Borealis Owning'];
    const dryResult = await importShip(ship, lines, {grantAccess: true, dryRun: true});
    expect(dryResult).toMatchObject({updated: 1, granted: 1, endedAccess: [{}]});
    expect(await importShip(ship, lines, {grantAccess: true})).toEqual(dryResult);
  });
});

describe('rows for the same ship', () => {
  it('count once when they repeat', async () => {
    const lines = ['Name,Flag', 'Aurora,Malta', 'Aurora,MT'];
    expect(await importShip({imoNumber: generateImoNumber()}, lines)).toMatchObject({
      created: 1,
      unchanged: 0,
      notices: [{code: 'repeated_row', rows: [3]}],
    });
  });

  it.each(['Italy', 'Atlantis'])('are all rejected when one says %s', async flag => {
    const lines = ['Name,Flag', 'Aurora,Malta', `Aurora,${flag}`];
    expect(await importShip({imoNumber: generateImoNumber()}, lines)).toMatchObject({
      created: 0,
      rejected: [
        {row: 2, column: 'Flag', message: expect.stringContaining('Row 3 disagrees')},
        {row: 3, column: 'Flag'},
      ],
    });
  });
});

describe('the last survey', () => {
  it('is not added to a ship that has a published visit', async () => {
    const ship = await createShip({name: 'Aurora'});
    const visit = await publishVisit(await createVisit(ship));
    await importShip(ship, FULL_ROW);
    expect(await listIds(staff, `/ships/${ship.id}/surveys`)).toEqual([visit.id]);
  });

  it('stays unpublished after staff unpublish it', async () => {
    const ship = await importNewShip();
    await unpublishVisit((await fetchShipStatus(ship)).lastVisit);
    await importShip(ship, FULL_ROW);
    expect((await fetchShipStatus(ship)).lastVisit).toBeNull();
  });
});

describe('access', () => {
  async function importOwnedShip(options) {
    const owner = await createCompanyClient();
    const company = await staff.get(`/companies/${owner.companyId}`);
    const lines = ['Name,Owner', `Aurora,${company.name.toUpperCase()}`];
    return {owner, company, lines, ship: await importNewShip(lines, options)};
  }

  it('is not granted by default', async () => {
    const {owner} = await importOwnedShip({});
    expect(await listIds(owner, '/ships')).toEqual([]);
  });

  it('is granted on request', async () => {
    const {owner, ship} = await importOwnedShip({grantAccess: true});
    expect(await listIds(owner, '/ships')).toEqual([ship.id]);
  });

  it('ends for the former owner, and is reported', async () => {
    const {owner, company, ship} = await importOwnedShip({grantAccess: true});
    const {endedAccess} = await importShip(ship, ['Owner', 'New Owning']);
    expect(endedAccess).toMatchObject([{reader: company.name, cause: 'company_change'}]);
    expect(await listIds(owner, '/ships')).toEqual([]);
  });

  it('ends for the former flag, and is reported', async () => {
    const flagUser = await createClient({role: 'flag', flagCode: 'TV'});
    const ship = await importNewShip(['Name,Flag', 'Aurora,Tuvalu']);
    const {endedAccess} = await importShip(ship, ['Flag', 'Malta']);
    const reader = flagUser.session.profile.email;
    expect(endedAccess).toMatchObject([{reader, cause: 'flag_change'}]);
    expect(await listIds(flagUser, '/ships')).toEqual([]);
  });

  it('does not end when the file has the old name of a renamed company', async () => {
    const {owner, company, lines, ship} = await importOwnedShip({grantAccess: true});
    await staff.patch(`/companies/${company.id}`, {name: 'Renamed Owning'});
    expect((await importShip(ship, lines)).rejected).toMatchObject([{conflict: true}]);
    expect(await listIds(owner, '/ships')).toEqual([ship.id]);
  });
});
