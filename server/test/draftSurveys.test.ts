import {beforeEach, expect, test} from 'vitest';

import {
  createCertificate,
  createContinuousItem,
  createOperation,
  createShip,
  createSurvey,
  createVisit,
  publishVisit,
  unpublishVisit,
} from './support/factories';
import {listItems} from './support/responses';
import {setUpBackend, staff} from './support/testBackend';

setUpBackend();

let ship, visit, certificate, survey;

beforeEach(async () => {
  ship = await createShip();
  visit = await createVisit(ship);
  certificate = await createCertificate(ship, {visitId: visit.id});
  survey = await createSurvey(ship, {visitId: visit.id, certificateId: certificate.id});
});

async function listDeadlineIds() {
  return (await listItems(staff, `/fleet/due?shipId=${ship.id}`)).map(({itemId}) => itemId);
}

test("a visit's survey is a deadline only while the visit is published", async () => {
  await publishVisit(visit);
  expect(await listDeadlineIds()).toEqual([survey.id, certificate.id]);
  await unpublishVisit(visit);
  expect(await listDeadlineIds()).toEqual([]);
});

test.each([
  ['visit', () => `/surveys/${visit.id}`],
  ['certificate', () => `/certificates/${certificate.id}`],
])('a draft survey is deleted with its %s', async (_, getPath) => {
  await staff.delete(getPath());
  expect(await listItems(staff, `/ships/${ship.id}/periodical-surveys`)).toEqual([]);
});

test.each([
  ['a continuous item', () => createContinuousItem(survey)],
  [
    "another visit's operation",
    async () => createOperation(await createVisit(ship), {surveyId: survey.id}),
  ],
])('%s cannot refer to a draft survey', async (_, createReference) => {
  await expect(createReference()).rejects.toThrow(/400.*still a draft/);
});

test("a later visit that credits a visit's survey prevents unpublishing", async () => {
  await publishVisit(visit);
  const laterVisit = await createVisit(ship);
  await createOperation(laterVisit, {surveyId: survey.id});
  await publishVisit(laterVisit);
  await expect(unpublishVisit(visit)).rejects.toThrow(laterVisit.port);
});

test("a continuous item of a visit's survey prevents unpublishing", async () => {
  await publishVisit(visit);
  const {code} = await createContinuousItem(survey);
  await expect(unpublishVisit(visit)).rejects.toThrow(code);
});
