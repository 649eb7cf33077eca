import {describe, expect, test} from 'vitest';

import {
  createCertificate,
  createOperation,
  createRecommendation,
  createShip,
  createSurvey,
  createVisit,
  publishVisit,
  unpublishVisit,
} from './support/factories';
import {fetchResult, fetchStatus, listItems} from './support/responses';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {setUpBackend, staff} from './support/testBackend';

setUpBackend();

async function publishScenario() {
  const records = await createPublishedRecords();
  const issued = await createDraftRecords(records);
  return {...records, issued, visit: await publishVisit(issued.visit)};
}

async function publishOperation(ship, fields) {
  const visit = await createVisit(ship, {date: '2022-07-01'});
  await createOperation(visit, fields);
  return publishVisit(visit);
}

async function expectUnpublishRefusal(visit, expectedText) {
  const result = await fetchResult(staff, 'POST', `/surveys/${visit.id}/unpublish`, {
    reason: 'Mistake',
  });
  expect(result).toMatchObject({
    status: 409,
    body: {message: expect.stringContaining(expectedText)},
  });
  expect((await staff.get(`/surveys/${visit.id}`)).published).toBe(true);
}

test('unpublishing needs a reason, and logs it', async () => {
  const visit = await publishVisit(await createVisit(await createShip()));
  expect(await fetchStatus(staff, 'POST', `/surveys/${visit.id}/unpublish`, {reason: ' '})).toBe(
    400,
  );
  await unpublishVisit(visit);
  const [entry] = await listItems(staff, `/audit?shipId=${visit.shipId}`);
  expect(entry).toMatchObject({action: 'unpublish', reason: 'Entered in error'});
});

test('unpublishing keeps a later change of wording', async () => {
  const {survey, visit} = await publishScenario();
  await staff.patch(`/periodical-surveys/${survey.id}`, {name: 'Hull annual'});
  await unpublishVisit(visit);
  expect(await staff.get(`/periodical-surveys/${survey.id}`)).toMatchObject({
    name: 'Hull annual',
    dueDate: survey.dueDate,
  });
});

test('visits can be unpublished in reverse order', async () => {
  const {ship, survey, visit} = await publishScenario();
  await unpublishVisit(
    await publishOperation(ship, {surveyId: survey.id, nextDueDate: '2024-09-15'}),
  );
  await unpublishVisit(visit);
  expect(await staff.get(`/periodical-surveys/${survey.id}`)).toMatchObject({
    lastDate: null,
    dueDate: survey.dueDate,
  });
});

test('a visit whose target has been unpublished cannot be published', async () => {
  const {ship, issued, visit} = await publishScenario();
  const laterVisit = await createVisit(ship);
  await createOperation(laterVisit, {certificateId: issued.certificate.id});
  await unpublishVisit(visit);
  await expect(publishVisit(laterVisit)).rejects.toThrow('still a draft');
});

test('a published renewal cannot be pointed away from the certificate that it replaced', async () => {
  const {issued} = await publishScenario();
  expect(
    await fetchStatus(staff, 'PATCH', `/certificates/${issued.certificate.id}`, {replacesId: null}),
  ).toBe(409);
});

describe('unpublishing is refused, and names', () => {
  test('a later visit that moved the same survey', async () => {
    const {ship, survey, visit} = await publishScenario();
    const laterVisit = await publishOperation(ship, {
      surveyId: survey.id,
      nextDueDate: '2024-09-15',
    });
    await expectUnpublishRefusal(visit, laterVisit.port);
  });

  test('a later visit that cleared its recommendation', async () => {
    const {ship, issued, visit} = await publishScenario();
    const laterVisit = await publishOperation(ship, {recommendationId: issued.recommendation.id});
    await expectUnpublishRefusal(visit, laterVisit.port);
  });

  test('the user who later edited a date that it set', async () => {
    const {survey, visit} = await publishScenario();
    await staff.patch(`/periodical-surveys/${survey.id}`, {dueDate: '2023-10-01'});
    await expectUnpublishRefusal(
      visit,
      `"${survey.name}" was changed by ${staff.session.profile.email}`,
    );
  });

  test('its certificate that has since been replaced', async () => {
    const {ship, issued, visit} = await publishScenario();
    await createCertificate(ship, {replacesId: issued.certificate.id});
    await expectUnpublishRefusal(visit, issued.certificate.title);
  });

  test('a survey that was later linked to its certificate', async () => {
    const {ship, issued, visit} = await publishScenario();
    const survey = await createSurvey(ship, {certificateId: issued.certificate.id});
    await expectUnpublishRefusal(visit, survey.name);
  });

  test('a window that now starts after the end that it would restore', async () => {
    const ship = await createShip();
    const survey = await createSurvey(ship, {windowStart: '2022-03-15', windowEnd: '2022-09-15'});
    const visit = await publishOperation(ship, {
      result: 'postponed',
      surveyId: survey.id,
      nextDueDate: '2022-12-15',
    });
    await staff.patch(`/periodical-surveys/${survey.id}`, {windowStart: '2022-10-01'});
    await expectUnpublishRefusal(visit, `"${survey.name}" was changed by`);
  });

  test('a window that it would leave without a due date', async () => {
    const ship = await createShip();
    const survey = await createSurvey(ship, {dueDate: null});
    const visit = await publishOperation(ship, {surveyId: survey.id, nextDueDate: '2023-09-15'});
    await staff.patch(`/periodical-surveys/${survey.id}`, {
      windowStart: '2023-03-15',
      windowEnd: '2023-09-15',
    });
    await expectUnpublishRefusal(visit, `"${survey.name}" was changed by`);
  });

  test('a recommendation now imposed after the due date that it would restore', async () => {
    const ship = await createShip();
    const {id, number} = await createRecommendation(ship);
    const visit = await publishOperation(ship, {
      result: 'postponed',
      recommendationId: id,
      nextDueDate: '2022-12-15',
    });
    await staff.patch(`/recommendations/${id}`, {imposedDate: '2022-10-01'});
    await expectUnpublishRefusal(visit, `"${number}" was changed by`);
  });
});
