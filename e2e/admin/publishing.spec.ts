import {expect, test} from '../support/fixtures';
import {confirmDialog, getButton, getField, getText} from '../support/screens';
import {
  chooseBySearch,
  createDraftVisit,
  expectFields,
  fetchStatus,
  fillFields,
  getFieldChanges,
  getFieldError,
  getRow,
  openConsole,
  saveForm,
  selectOption,
} from './console';

const TARGET_LABEL = 'Survey, item or recommendation';

let ship, survey, visit, visitPath;

test.beforeEach(async ({stack, factory}) => {
  ship = await factory.createShip();
  visit = await createDraftVisit(stack, ship, {date: '2024-06-01'});
  visitPath = `/ships/${ship.id}/visits/${visit.id}`;
});

test('drafts are marked, and count toward no badge', async ({page, factory}) => {
  await factory.createCertificate(ship, {visitId: visit.id, expiryDate: '2024-07-01'});
  await factory.createRecommendation(ship, {visitId: visit.id, dueDate: '2024-07-01'});
  await factory.createDocument(ship, {visitId: visit.id});
  await openConsole(page, `/ships?q=${ship.imoNumber}`);
  await expect(getRow(page, ship.name)).toContainText('No due dates');

  await getRow(page, ship.name).click();
  await getRow(page, 'Survey visits').click();
  await getRow(page, /Santos.*Draft/).click();

  await expect(getRow(page, 'Draft')).toHaveText([/Load Line/, /R-01/, /Survey report/]);
});

test.describe('with an annual survey', () => {
  test.beforeEach(async ({factory}) => {
    const certificate = await factory.createCertificate(ship, {expiryDate: '2028-04-15'});
    survey = await factory.createSurvey(ship, {
      cycleKind: 'annual',
      certificateId: certificate.id,
      dueDate: '2024-07-15',
    });
  });

  function addOperation({staff}, fields = {nextDueDate: '2025-07-15'}) {
    const operation = {description: 'Hull examined', result: 'completed', surveyId: survey.id};
    return staff.post(`/surveys/${visit.id}/operations`, {...operation, ...fields});
  }

  function fetchSurvey({staff}) {
    return staff.get(`/periodical-surveys/${survey.id}`);
  }

  test('the proposed dates of an operation are previewed and published', async ({page, stack}) => {
    await openConsole(page, visitPath);
    await getButton(page, 'Add operation').click();
    await chooseBySearch(page, TARGET_LABEL, 'Annual survey');
    await saveForm(page);

    await getButton(page, 'Review and publish').click();
    await expect(getFieldChanges(page)).toContainText([/Due date15 Jul 2024.*15 Jul 2025/]);
    await saveForm(page, 'Publish survey');

    const window = {windowStart: '2025-01-15', windowEnd: '2025-07-15'};
    expect(await fetchStatus(stack, ship)).toMatchObject({
      periodicalSurveys: [{...window, lastDate: '2024-06-01', dueDate: '2025-07-15'}],
      certificates: [{...window, lastEndorsedDate: '2024-06-01', expiryDate: '2028-04-15'}],
    });
  });

  test('proposals follow the target and the result of an operation', async ({page, factory}) => {
    await factory.createContinuousItem(survey);
    await openConsole(page, `${visitPath}/operation`);

    await chooseBySearch(page, 'Certificate endorsed', 'Load Line');
    await expectFields(page, {
      'Next window opens': '2025-01-15',
      'Next window closes': '2025-07-15',
    });

    await chooseBySearch(page, TARGET_LABEL, 'Fire pump');
    await expectFields(page, {'Next due date': '2029-06-01'});

    await selectOption(page, 'Result', 'Postponed');
    await expectFields(page, {'Postponed to': ''});
  });

  test('the preview points out a completed survey with no next date', async ({page, stack}) => {
    await addOperation(stack, {});

    await openConsole(page, `${visitPath}/publish`);

    await expect(getText(page, /^Annual survey is completed with no next date/)).toBeVisible();
  });

  test('the preview points out a survey that stays overdue', async ({page}) => {
    await openConsole(page, `${visitPath}/publish`);

    await expect(getText(page, /will still be overdue/)).toBeVisible();
    await expect(getText(page, 'Annual survey')).toBeVisible();
  });

  test('a stale preview is refused and replaced', async ({page, stack}) => {
    const operation = await addOperation(stack);
    await openConsole(page, `${visitPath}/publish`);
    await expect(getText(page, '15 Jul 2025')).toBeVisible();
    await stack.staff.patch(`/operations/${operation.id}`, {nextDueDate: '2025-08-20'});

    await getButton(page, 'Publish survey').click();

    await expect(getText(page, /^The records changed after this preview/)).toBeVisible();
    await expect(getText(page, '20 Aug 2025')).toBeVisible();
    expect((await fetchSurvey(stack)).dueDate).toBe('2024-07-15');
    await saveForm(page, 'Publish survey');
    expect((await fetchSurvey(stack)).dueDate).toBe('2025-08-20');
  });

  test.describe('a published visit', () => {
    test.beforeEach(async ({page, stack}) => {
      await addOperation(stack);
      await stack.staff.post(`/surveys/${visit.id}/publish`);
      await openConsole(page, visitPath);
    });

    test('can be reworded, while its dates are locked', async ({page}) => {
      await getRow(page, 'Hull examined').click();
      await expect(getField(page, 'Next due date')).not.toBeEditable();

      await fillFields(page, {Description: 'Hull and deck examined'});
      await saveForm(page);

      await expect(getRow(page, 'Hull and deck examined')).toBeVisible();
    });

    test('is unpublished with a reason, which restores the dates', async ({page, stack}) => {
      await getButton(page, 'Unpublish').click();
      await confirmDialog(page, 'Unpublish');
      await expect(getFieldError(page, 'Reason')).toHaveText('Required');

      await fillFields(page, {Reason: 'Wrong ship'});
      await confirmDialog(page, 'Unpublish');

      await expect(getButton(page, 'Review and publish')).toBeVisible();
      expect(await fetchSurvey(stack)).toMatchObject({lastDate: null, dueDate: '2024-07-15'});
    });

    test('names the later change that prevents unpublishing', async ({page, stack}) => {
      await stack.staff.patch(`/periodical-surveys/${survey.id}`, {dueDate: '2025-12-01'});

      await getButton(page, 'Unpublish').click();
      await fillFields(page, {Reason: 'Wrong ship'});
      await confirmDialog(page, 'Unpublish');

      await expect(page.getByRole('dialog')).toContainText('"Annual survey" was changed by');
      expect((await fetchSurvey(stack)).dueDate).toBe('2025-12-01');
    });
  });
});
