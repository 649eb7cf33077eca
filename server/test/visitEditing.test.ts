import {describe, expect, test} from 'vitest';

import {
  createCertificate,
  createChecklist,
  createDocument,
  createOperation,
  createRecommendation,
  createShip,
  createSurvey,
  createVisit,
} from './support/factories';
import {listItems} from './support/responses';
import {createPublishedRecords} from './support/scenarios';
import {setUpBackend, staff} from './support/testBackend';

setUpBackend();

describe('a published visit', () => {
  test.each([
    [
      'a corrected port',
      ({visit}) => staff.patch(`/surveys/${visit.id}`, {port: 'Valletta', date: visit.date}),
    ],
    [
      'a corrected description',
      ({operation}) => staff.patch(`/operations/${operation.id}`, {description: 'Hull'}),
    ],
    [
      'a corrected question',
      ({checklist}) =>
        staff.patch(`/checklists/${checklist.id}`, {items: [{question: 'Sound?', answer: 'yes'}]}),
    ],
    ['a new document', ({ship, visit}) => createDocument(ship, {visitId: visit.id})],
  ])('accepts %s, which changes the revision', async (_, applyEdit) => {
    const records = await createPublishedRecords();
    const {revision} = await staff.get(`/ships/${records.ship.id}/status`);
    await applyEdit(records);
    expect((await staff.get(`/ships/${records.ship.id}/status`)).revision).not.toBe(revision);
  });

  test.each([
    ['a new date', ({visit}) => staff.patch(`/surveys/${visit.id}`, {date: '2021-06-02'})],
    [
      'a new result',
      ({operation}) => staff.patch(`/operations/${operation.id}`, {result: 'partial'}),
    ],
    [
      'a new target',
      ({operation, survey}) => staff.patch(`/operations/${operation.id}`, {surveyId: survey.id}),
    ],
    [
      'a new answer',
      ({checklist}) =>
        staff.patch(`/checklists/${checklist.id}`, {items: [{question: 'Sound?', answer: 'no'}]}),
    ],
    ['a new operation', ({visit}) => createOperation(visit)],
    ['a new checklist', ({visit}) => createChecklist(visit)],
    ['a new certificate', ({ship, visit}) => createCertificate(ship, {visitId: visit.id})],
    ['a new periodical survey', ({ship, visit}) => createSurvey(ship, {visitId: visit.id})],
    ['a new recommendation', ({ship, visit}) => createRecommendation(ship, {visitId: visit.id})],
    ['the deletion of an operation', ({operation}) => staff.delete(`/operations/${operation.id}`)],
    ['deletion', ({visit}) => staff.delete(`/surveys/${visit.id}`)],
  ])('refuses %s', async (_, applyEdit) => {
    await expect(applyEdit(await createPublishedRecords())).rejects.toThrow(/409.*Unpublish/);
  });
});

test.each([
  ['a periodical survey', (ship, id) => createSurvey(ship, {certificateId: id})],
  ['a published certificate', (ship, id) => createCertificate(ship, {replacesId: id})],
  [
    "another visit's operation",
    async (ship, id) => createOperation(await createVisit(ship), {certificateId: id}),
  ],
])('%s cannot refer to a draft certificate', async (_, createReference) => {
  const ship = await createShip();
  const draft = await createCertificate(ship, {visitId: (await createVisit(ship)).id});
  await expect(createReference(ship, draft.id)).rejects.toThrow(/400.*still a draft/);
});

test("checklists are found by their ship's name, newest first", async () => {
  const ship = await createShip();
  const older = await createChecklist(await createVisit(ship, {date: '2021-06-01'}));
  const newer = await createChecklist(await createVisit(ship, {date: '2022-06-01'}));
  await createChecklist(await createVisit(await createShip()));
  expect(await listItems(staff, `/checklists?q=${ship.name}`)).toMatchObject([
    {id: newer.id, shipName: ship.name, questionCount: 1},
    {id: older.id},
  ]);
});
