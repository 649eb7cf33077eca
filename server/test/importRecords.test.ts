import {beforeEach, describe, expect, it} from 'vitest';

import {
  createCertificate,
  createContinuousItem,
  createRecommendation,
  createShip,
  createSurvey,
  createVisit,
  generateImoNumber,
} from './support/factories';
import {fetchShipStatus, importIntoShip, listDueDates} from './support/imports';
import {setUpBackend} from './support/testBackend';

setUpBackend();

let ship;
beforeEach(async () => {
  ship = await createShip();
});

function expectRejection({rejected}, message) {
  expect(rejected).toMatchObject([{row: 2, message: expect.stringContaining(message)}]);
}

it('rejects the rows of a ship that is not registered', async () => {
  const unknownShip = {imoNumber: generateImoNumber()};
  const result = await importIntoShip(unknownShip, 'periodical-surveys', ['Survey', 'Annual']);
  expectRejection(result, `No ship has the ID number ${unknownShip.imoNumber}`);
});

describe('certificates', () => {
  const FIRST = 'Load Line,2015-06-15,2020-06-15';
  const SECOND = 'Load Line,2020-06-15,2025-06-15';
  const THIRD = 'LOAD LINE,2025-06-15,2030-06-15';
  const importRows = (...rows) =>
    importIntoShip(ship, 'certificates', ['Certificate,Issued,Expires,Status', ...rows]);

  it.each([
    ['one file', [[THIRD, FIRST, SECOND]]],
    ['files in order', [[FIRST], [SECOND], [THIRD]]],
    ['files in reverse order', [[THIRD], [SECOND], [FIRST]]],
    ['a history added later', [[THIRD], [FIRST, SECOND]]],
    ['a history and a renewal added together', [[SECOND], [FIRST, SECOND, THIRD]]],
  ])('leave only the latest renewal as a deadline, from %s', async (_, files) => {
    for (const rows of files) {
      expect((await importRows(...rows)).rejected).toEqual([]);
    }
    expect(await listDueDates(ship)).toEqual(['2030-06-15']);
    expect(await importRows(FIRST, SECOND, THIRD)).toMatchObject({unchanged: 3});
  });

  it('reject one that falls between two linked certificates', async () => {
    await importRows(FIRST, THIRD);
    expectRejection(await importRows(SECOND), 'already replaces another one');
  });

  it('move the surveys to the latest renewal', async () => {
    const {id} = await createCertificate(ship, {title: 'Load Line', issueDate: '2015-06-15'});
    await createSurvey(ship, {certificateId: id});
    await importRows(SECOND, THIRD);
    const {certificates, periodicalSurveys} = await fetchShipStatus(ship);
    const latest = certificates.find(({issueDate}) => issueDate === '2025-06-15');
    expect(periodicalSurveys).toMatchObject([{certificateId: latest.id}]);
  });

  it('are not replaced by a withdrawn one', async () => {
    await importRows(SECOND, `${THIRD},Withdrawn`);
    expect(await listDueDates(ship)).toEqual(['2025-06-15']);
  });

  it('match the current one when the row has no issue date', async () => {
    await importRows(SECOND, THIRD);
    expect(await importRows('Load Line,,2030-09-15')).toMatchObject({updated: 1});
    expect(await listDueDates(ship)).toEqual(['2030-09-15']);
  });

  it('read a whole column month first when one date requires it', async () => {
    await importRows('IOPP,2021-01-01,12/01/2026', 'IAPP,2021-01-01,12/31/2026');
    expect(await listDueDates(ship)).toEqual(['2026-12-01', '2026-12-31']);
  });

  it('have no expiry for N/A, and the result says so', async () => {
    const {notices} = await importRows('Tonnage,2021-01-01,N/A');
    expect(notices).toMatchObject([{code: 'no_deadline', rows: [2]}]);
    expect((await fetchShipStatus(ship)).certificates).toMatchObject([{expiryDate: null}]);
  });

  it('point out an expiry that is before the stored issue date', async () => {
    await importRows(THIRD);
    const {notices} = await importRows('Load Line,,2024-01-01');
    expect(notices).toMatchObject([{code: 'expired_before_issue', rows: [2]}]);
  });

  it('leave a renewal to the draft survey that has it', async () => {
    const {id: replacesId} = await createCertificate(ship, {title: 'Load Line'});
    await createCertificate(ship, {replacesId, visitId: (await createVisit(ship)).id});
    expectRejection(await importRows(THIRD), 'A draft survey renews this certificate');
  });
});

describe('periodical surveys', () => {
  const lines = ['Survey,Due,Window from,Window to', 'Annual,2030-06-15,2030-03-15,2030-09-15'];

  it("are due at their window's end, and the result says so", async () => {
    const {notices} = await importIntoShip(ship, 'periodical-surveys', lines);
    expect(notices).toMatchObject([{code: 'due_date_moved', rows: [2]}]);
    expect(await listDueDates(ship)).toEqual(['2030-09-15']);
  });

  it('with a moved due date are unchanged on a second run', async () => {
    await importIntoShip(ship, 'periodical-surveys', lines);
    expect(await importIntoShip(ship, 'periodical-surveys', lines)).toMatchObject({unchanged: 1});
  });

  it('refer to a certificate by its title', async () => {
    const {id: certificateId} = await createCertificate(ship, {title: 'Load Line'});
    await importIntoShip(ship, 'periodical-surveys', ['Survey,Certificate', 'Annual,load line']);
    expect((await fetchShipStatus(ship)).periodicalSurveys).toMatchObject([{certificateId}]);
  });
});

describe('continuous items', () => {
  const lines = ['Survey,Code,Description,Due', 'Machinery,0101,Ballast pump,2030-06-15'];

  it('join their survey, which becomes continuous', async () => {
    const {id: surveyId} = await createSurvey(ship, {name: 'Machinery'});
    await importIntoShip(ship, 'continuous-items', lines);
    expect(await fetchShipStatus(ship)).toMatchObject({
      periodicalSurveys: [{continuous: true}],
      continuousItems: [{surveyId, code: '0101', dueDate: '2030-06-15'}],
    });
  });

  it('match a code that a spreadsheet saved with a decimal point', async () => {
    await createContinuousItem(await createSurvey(ship, {name: 'Machinery'}), {code: '2010'});
    const result = await importIntoShip(ship, 'continuous-items', [
      'Survey,Code',
      'Machinery,2010.0',
    ]);
    expect(result).toMatchObject({unchanged: 1});
  });

  it('are rejected without their survey', async () => {
    const result = await importIntoShip(ship, 'continuous-items', lines);
    expectRejection(result, 'no periodical survey "Machinery"');
  });
});

describe('recommendations', () => {
  const importRows = (rows, options?) =>
    importIntoShip(
      ship,
      'recommendations',
      [
        'No,Text,Imposed,Due,Type,Status,Cleared',
        ...rows.map(row => `7,Repair,2024-01-10,2030-06-15,${row}`),
      ],
      options,
    );

  it('and memoranda may share a number', async () => {
    expect(await importRows(['Recommendation', 'Memo'])).toMatchObject({created: 2});
  });

  it('are cleared by a date cleared', async () => {
    await importRows(['']);
    await importRows([',,2024-05-01']);
    expect((await fetchShipStatus(ship)).recommendations).toMatchObject([{status: 'cleared'}]);
  });

  it('can be reopened', async () => {
    await importRows([',,2024-05-01']);
    await importRows([',Open']);
    expect(await listDueDates(ship)).toEqual(['2030-06-15']);
  });

  it('can be cleared again after reopening', async () => {
    await importRows([',,2024-05-01']);
    await importRows([',Open']);
    expect(await importRows([',,2024-08-01'])).toMatchObject({updated: 1});
  });

  it('in a draft survey are not changed, even with overwrite', async () => {
    await createRecommendation(ship, {number: '7', visitId: (await createVisit(ship)).id});
    expectRejection(await importRows([''], {overwrite: true}), 'part of a draft survey');
  });
});
