import {expect, test} from '../support/fixtures';
import {getButton} from '../support/screens';
import {
  chooseBySearch,
  createDraftVisit,
  expectFields,
  fetchStatus,
  fillFields,
  getRow,
  getSwitch,
  openConsole,
  publishVisit,
  saveForm,
  saveWithFailure,
} from './console';

// Proposals skip windows that have closed, so dates that depend on that lie far in the future.

let ship;

test.beforeEach(async ({factory}) => {
  ship = await factory.createShip();
});

async function fetchDueDates(stack) {
  const {periodicalSurveys} = await fetchStatus(stack, ship);
  return periodicalSurveys.map(({name, dueDate}) => `${name}: ${dueDate}`).sort();
}

async function createClassSurveys(factory, expiryDate, cycleKinds) {
  const certificate = await factory.createCertificate(ship, {
    title: 'Certificate of Class',
    kind: 'class',
    expiryDate,
  });
  const surveys = [];
  for (const cycleKind of cycleKinds) {
    const fields = {name: cycleKind, cycleKind, certificateId: certificate.id, dueDate: expiryDate};
    surveys.push(await factory.createSurvey(ship, fields));
  }
  return surveys;
}

test('a certificate from the catalogue brings its term and the accepted surveys', async ({
  page,
  stack,
}) => {
  await openConsole(page, `/ships/${ship.id}/certificate`);
  await chooseBySearch(page, 'Start from a standard certificate', 'Certificate of Class');
  await fillFields(page, {Title: 'Certificate of Class (hull)', 'Issue date': '2085-06-15'});
  await expectFields(page, {
    'Expiry date': '2090-06-15',
    'Window opens': '2086-03-15',
    'Window closes': '2086-09-15',
  });

  await getSwitch(page, 'Class bottom survey').click();
  await saveForm(page);

  expect(await fetchDueDates(stack)).toEqual([
    'Class annual survey: 2086-09-15',
    'Class intermediate survey: 2088-09-15',
    'Class renewal survey: 2090-06-15',
  ]);
});

test('a typed expiry is not replaced by a proposal', async ({page}) => {
  await openConsole(page, `/ships/${ship.id}/certificate`);
  await fillFields(page, {'Expiry date': '2090-11-30'});

  await chooseBySearch(page, 'Start from a standard certificate', 'Load Line');

  await expectFields(page, {'Window closes': '2087-02-28', 'Expiry date': '2090-11-30'});
});

test('Renew moves the surveys to the next cycle, even when a write has to be repeated', async ({
  page,
  stack,
  factory,
}) => {
  await createClassSurveys(factory, '2090-06-15', ['annual', 'renewal']);
  await openConsole(page, `/ships/${ship.id}/certificates`);
  await getRow(page, 'Certificate of Class').click();
  await getButton(page, 'Renew').click();
  await expect(getButton(page, 'Replaces: Certificate of Class')).toBeVisible();
  await fillFields(page, {'Issue date': '2090-03-15'});
  await expectFields(page, {'Expiry date': '2095-06-15'});

  await saveWithFailure(page, '/periodical-surveys/');
  await saveForm(page);

  await expect(getRow(page, 'Certificate of Class')).toHaveCount(2);
  await expect(getRow(page, 'Replaced')).toContainText('15 Jun 2090');
  expect(await fetchDueDates(stack)).toEqual(['annual: 2091-09-15', 'renewal: 2095-06-15']);
});

test('a renewal within a visit moves the surveys only on publishing', async ({
  page,
  stack,
  factory,
}) => {
  await createClassSurveys(factory, '2024-06-15', ['bottom', 'renewal']);
  const visit = await createDraftVisit(stack, ship, {date: '2024-04-02'});
  await openConsole(page, `/ships/${ship.id}/visits/${visit.id}`);
  await getButton(page, 'Add certificate').click();
  await chooseBySearch(page, 'Replaces', 'Certificate of Class');
  await getSwitch(page, 'bottom').click();
  await saveForm(page);
  expect(await fetchDueDates(stack)).toEqual(['bottom: 2024-06-15', 'renewal: 2024-06-15']);

  await publishVisit(page);

  expect(await fetchDueDates(stack)).toEqual(['bottom: 2027-04-02', 'renewal: 2029-06-15']);
});

test('a renewal gives next dates to an operation that was entered before it', async ({
  page,
  stack,
  factory,
}) => {
  const [survey] = await createClassSurveys(factory, '2024-06-15', ['renewal']);
  const visit = await createDraftVisit(stack, ship);
  await stack.staff.post(`/surveys/${visit.id}/operations`, {
    description: 'Special survey',
    result: 'completed',
    surveyId: survey.id,
  });
  await openConsole(page, `/ships/${ship.id}/certificate?visitId=${visit.id}`);

  await chooseBySearch(page, 'Replaces', 'Certificate of Class');
  await saveForm(page);

  expect((await stack.staff.get(`/surveys/${visit.id}`)).operations).toMatchObject([
    {description: 'Special survey', nextDueDate: '2029-06-15'},
  ]);
});

test('a certificate first issued in a visit brings its surveys as drafts', async ({
  page,
  stack,
}) => {
  const visit = await createDraftVisit(stack, ship, {date: '2024-06-01'});
  await openConsole(page, `/ships/${ship.id}/visits/${visit.id}`);
  await getButton(page, 'Add certificate').click();

  await chooseBySearch(page, 'Start from a standard certificate', 'Load Line');
  await saveForm(page);

  await expect(getRow(page, /Load Line \w+ survey/)).toHaveText([
    /annual.*2025.*Draft/,
    /renewal.*2029.*Draft/,
  ]);
});

test('a renewal credits and takes over an unlinked survey that the user chooses', async ({
  page,
  stack,
  factory,
}) => {
  await createClassSurveys(factory, '2024-06-15', []);
  const survey = await factory.createSurvey(ship, {name: 'SS Hull', dueDate: '2024-06-15'});
  const visit = await createDraftVisit(stack, ship);
  await openConsole(page, `/ships/${ship.id}/visits/${visit.id}`);
  await getButton(page, 'Add certificate').click();
  await chooseBySearch(page, 'Replaces', 'Certificate of Class');

  await chooseBySearch(page, 'Choose a survey', 'SS Hull');
  await saveForm(page);
  await publishVisit(page);

  const {certificates} = await fetchStatus(stack, ship);
  expect(await stack.staff.get(`/periodical-surveys/${survey.id}`)).toMatchObject({
    lastDate: visit.date,
    dueDate: '2029-06-15',
    cycleKind: 'renewal',
    certificateId: certificates.find(({replacesId}) => replacesId).id,
  });
});
