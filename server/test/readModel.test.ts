import {addCalendarDays, listDeadlines, summarizeShip} from '@keelmark/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {
  createCertificate,
  createContinuousItem,
  createOperation,
  createRecommendation,
  createVisit,
  publishVisit,
  unpublishVisit,
} from './support/factories';
import {listItems, runInParallel} from './support/responses';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {runSql, setUpBackend, staff} from './support/testBackend';

setUpBackend();

/** Each action receives one randomly chosen record of every kind, from one ship. */
const ACTIONS = {
  renameShip: ({ship, date}) => staff.patch(`/ships/${ship.id}`, {name: `Ship ${date}`}),
  setClassStatus: ({ship, pick}) =>
    staff.patch(`/ships/${ship.id}/class`, {status: pick(['in_class', 'suspended'])}),
  addCertificate: ({ship, certificate, visit, date, pick}) =>
    createCertificate(ship, {
      expiryDate: date,
      replacesId: pick([certificate.id, null]),
      visitId: pick([visit.id, null, null]),
    }),
  editCertificate: ({certificate, date, pick}) =>
    staff.patch(`/certificates/${certificate.id}`, {
      expiryDate: date,
      status: pick(['valid', 'suspended', 'withdrawn', 'expired']),
    }),
  editSurvey: ({survey, date}) =>
    staff.patch(`/periodical-surveys/${survey.id}`, {name: `Survey ${date}`, dueDate: date}),
  addItem: ({survey, date}) => createContinuousItem(survey, {dueDate: date}),
  deleteItem: ({item}) => staff.delete(`/continuous-items/${item.id}`),
  addRecommendation: ({ship, visit, date, pick}) =>
    createRecommendation(ship, {dueDate: date, visitId: pick([visit.id, null, null])}),
  clearRecommendation: ({recommendation}) =>
    staff.patch(`/recommendations/${recommendation.id}`, {status: 'cleared'}),
  async addVisit({ship, survey, date, pick}) {
    await createOperation(await createVisit(ship), {
      result: pick(['completed', 'postponed', 'partial']),
      surveyId: survey.id,
      nextDueDate: date,
    });
  },
  publishVisit: ({visit}) => publishVisit(visit),
  unpublishVisit: ({visit}) => unpublishVisit(visit),
};

/** Returns false when the server refuses the step, as it may when writers conflict. */
async function runStep(ships, {actionName, shipIndex, choice, dayOffset}) {
  const ship = ships[shipIndex];
  const pick = values => values[choice % values.length];
  const status = await staff.get(`/ships/${ship.id}/status`);
  const context = {
    ship,
    pick,
    date: addCalendarDays('2022-07-01', dayOffset),
    certificate: pick(status.certificates),
    survey: pick(status.periodicalSurveys),
    item: pick(status.continuousItems),
    recommendation: pick(status.recommendations),
    visit: pick(await listItems(staff, `/ships/${ship.id}/surveys`)),
  };
  try {
    await ACTIONS[actionName](context);
    return true;
  } catch (error) {
    expect(error.message).toMatch(/returned (400|404|409)/);
    return false;
  }
}

/** Loads a ship from the base tables, without the views that the server reads. */
async function loadBaseRecords(shipId) {
  const loadTable = table => runSql(`select * from ${table} where "shipId" = $1`, shipId);
  const visits = await loadTable('visits');
  const markDraft = row => ({
    ...row,
    draft: visits.some(({id, publishedAt}) => id === row.visitId && publishedAt === null),
  });
  const certificates = (await loadTable('certificates')).map(markDraft);
  const [ship] = await runSql(
    'select name, status from ships join class_records using (id) where id = $1',
    shipId,
  );
  return {
    ship,
    certificates: certificates.map(row => ({
      ...row,
      replacedById: certificates.find(({replacesId, draft}) => replacesId === row.id && !draft)?.id,
    })),
    periodicalSurveys: await loadTable('periodical_surveys'),
    continuousItems: await loadTable('continuous_items'),
    recommendations: (await loadTable('recommendations')).map(markDraft),
  };
}

test('after concurrent random writes the read model equals one computed afresh', async () => {
  const step = fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS)),
    shipIndex: fc.nat(1),
    choice: fc.nat(1000),
    dayOffset: fc.nat(400),
  });
  const writers = fc.array(fc.array(step, {minLength: 1, maxLength: 3}), {
    minLength: 3,
    maxLength: 3,
  });
  const ships = await runInParallel(2, async () => {
    const records = await createPublishedRecords();
    await createDraftRecords(records);
    return records.ship;
  });
  const appliedActions = new Set();

  // The ships accumulate changes across runs, so a failing run cannot be shrunk.
  await fc.assert(
    fc.asyncProperty(writers, async stepLists => {
      await Promise.all(
        stepLists.map(async steps => {
          for (const step of steps) {
            if (await runStep(ships, step)) {
              appliedActions.add(step.actionName);
            }
          }
        }),
      );

      for (const {id: shipId, imoNumber} of ships) {
        const {ship, ...records} = await loadBaseRecords(shipId);
        expect(await listItems(staff, `/fleet/due?shipId=${shipId}&limit=1000`)).toEqual(
          listDeadlines(records).map(deadline => ({...deadline, shipId, shipName: ship.name})),
        );
        expect(await listItems(staff, `/ships?q=${imoNumber}`)).toMatchObject([
          {...summarizeShip(records), name: ship.name, classStatus: ship.status},
        ]);
      }
    }),
    {seed: 1, numRuns: 60, unbiased: true, endOnFailure: true},
  );
  expect(appliedActions).toEqual(new Set(Object.keys(ACTIONS)));
});
