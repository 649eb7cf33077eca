import {expect, it} from 'vitest';

import {
  createOperation,
  createShip,
  createSurvey,
  createVisit,
  publishVisit,
} from './support/factories';
import {fetchShipStatus, importIntoShip, listDueDates} from './support/imports';
import {setUpBackend, staff} from './support/testBackend';

setUpBackend();

const CONFLICT = {created: 0, updated: 0, rejected: [{row: 2, conflict: true}]};

function importDueDate(ship, dueDate, options?) {
  return importIntoShip(ship, 'periodical-surveys', ['Survey,Due', `Annual,${dueDate}`], options);
}

async function createImportedSurvey() {
  const ship = await createShip();
  await importDueDate(ship, '2030-01-15');
  const [survey] = (await fetchShipStatus(ship)).periodicalSurveys;
  return {ship, survey, path: `/periodical-surveys/${survey.id}`};
}

it('updates a record that only imports have changed', async () => {
  const {ship} = await createImportedSurvey();
  await importDueDate(ship, '2031-01-15');
  await importDueDate(ship, '2032-01-15');
  expect(await listDueDates(ship)).toEqual(['2032-01-15']);
});

it("keeps staff's change, and names both values", async () => {
  const {ship, path} = await createImportedSurvey();
  await staff.patch(path, {dueDate: '2030-04-15'});
  const {rejected} = await importDueDate(ship, '2030-01-15');
  expect(rejected).toMatchObject([
    {column: 'Due', conflict: true, message: expect.stringMatching(/2030-04-15.*2030-01-15/)},
  ]);
  expect(await listDueDates(ship)).toEqual(['2030-04-15']);
});

it('reports a change made by publishing', async () => {
  const {ship, survey} = await createImportedSurvey();
  const visit = await createVisit(ship);
  await createOperation(visit, {surveyId: survey.id, nextDueDate: '2031-01-15'});
  await publishVisit(visit);
  expect(await importDueDate(ship, '2030-01-15')).toMatchObject(CONFLICT);
});

it('overwrites on request, after which the record follows imports again', async () => {
  const {ship, path} = await createImportedSurvey();
  await staff.patch(path, {dueDate: '2030-04-15', lastDate: '2024-01-01'});
  expect(await importDueDate(ship, '2030-01-15', {overwrite: true})).toMatchObject({
    updated: 1,
    notices: [{code: 'overwritten'}],
  });
  expect(await importDueDate(ship, '2031-01-15')).toMatchObject({updated: 1});
});

it('ends a conflict once the file agrees with Keelmark', async () => {
  const {ship, path} = await createImportedSurvey();
  await staff.patch(path, {dueDate: '2030-04-15'});
  await importDueDate(ship, '2030-04-15');
  expect(await importDueDate(ship, '2031-01-15')).toMatchObject({updated: 1});
});

it('keeps a conflict after a file that lacks the changed column', async () => {
  const {ship, path} = await createImportedSurvey();
  await staff.patch(path, {dueDate: '2030-04-15'});
  await importDueDate(ship, '');
  expect(await importDueDate(ship, '2030-01-15')).toMatchObject(CONFLICT);
});

it('does not restore a value that staff removed', async () => {
  const {ship, path} = await createImportedSurvey();
  await staff.patch(path, {dueDate: null});
  expect(await importDueDate(ship, '2030-01-15')).toMatchObject(CONFLICT);
});

it('does not duplicate a record that staff renamed', async () => {
  const {ship, path} = await createImportedSurvey();
  await staff.patch(path, {name: 'Class annual survey'});
  expect(await importDueDate(ship, '2030-01-15')).toMatchObject(CONFLICT);
});

it('does not restore a record that staff deleted', async () => {
  const {ship, path} = await createImportedSurvey();
  await staff.delete(path);
  expect(await importDueDate(ship, '2030-01-15')).toMatchObject(CONFLICT);
});

it('does not replace a value that staff entered before any import', async () => {
  const ship = await createShip();
  await createSurvey(ship, {name: 'Annual', dueDate: '2030-04-15'});
  expect(await importDueDate(ship, '2030-01-15')).toMatchObject(CONFLICT);
});

it('fills an empty field of a record that staff entered, matched in any case', async () => {
  const ship = await createShip();
  await createSurvey(ship, {name: 'ANNUAL', dueDate: null});
  await importDueDate(ship, '2030-01-15');
  expect((await fetchShipStatus(ship)).periodicalSurveys).toMatchObject([
    {name: 'ANNUAL', dueDate: '2030-01-15'},
  ]);
});
