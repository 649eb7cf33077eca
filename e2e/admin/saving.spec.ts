import {expect, test} from '../support/fixtures';
import {confirmDialog, getButton, getHeading, getText} from '../support/screens';
import {
  createDraftVisit,
  expectFields,
  fetchStatus,
  fillFields,
  getFieldChanges,
  getFieldError,
  loseResponse,
  openConsole,
  saveForm,
  saveWithFailure,
} from './console';

const CONFLICT_MESSAGE = /^Someone else saved this record/;

let ship;

test.beforeEach(async ({factory}) => {
  ship = await factory.createShip({yard: 'Ulsan'});
});

function pressSave(page) {
  return getButton(page, 'Save').click();
}

test('each error is shown beside its field', async ({page}) => {
  await openConsole(page, '/ship');
  await fillFields(page, {'ID number': '9074728', 'Gross tonnage': '12.5'});

  await pressSave(page);

  await expect(getFieldError(page, 'Name')).toHaveText('Required');
  await expect(getFieldError(page, 'ID number')).toHaveText('Invalid ID number');
  await expect(getFieldError(page, 'Gross tonnage')).toContainText('Enter a whole number');

  await fillFields(page, {Name: 'Twin', 'ID number': ship.imoNumber, 'Gross tonnage': '12'});
  await pressSave(page);
  await expect(getFieldError(page, 'ID number')).toContainText('already exists');
});

test('leaving a changed form asks first', async ({page, stack}) => {
  await openConsole(page, `/ship/${ship.id}`);
  await fillFields(page, {Yard: 'Gdansk'});

  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Keep editing');
  await expectFields(page, {Yard: 'Gdansk'});

  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Discard');
  await expect(page.getByRole('tab', {name: 'Admin'})).toBeVisible();
  expect((await fetchStatus(stack, ship)).ship.yard).toBe('Ulsan');
});

test('a failed save keeps the input', async ({page, stack}) => {
  await openConsole(page, `/ship/${ship.id}`);
  await fillFields(page, {Yard: 'Gdansk'});
  await saveWithFailure(page, '/ships/');
  await saveForm(page);

  expect((await fetchStatus(stack, ship)).ship.yard).toBe('Gdansk');
});

test.describe('after a lost response', () => {
  test('saving again makes no duplicate and keeps later edits', async ({page, stack}) => {
    await openConsole(page, `/ships/${ship.id}/survey`);
    await fillFields(page, {Name: 'Boiler'});
    await loseResponse(page, () => pressSave(page));

    await fillFields(page, {Name: 'Boiler survey'});
    await saveForm(page);

    expect((await fetchStatus(stack, ship)).periodicalSurveys).toMatchObject([
      {name: 'Boiler survey'},
    ]);
  });

  test('a value that is changed back is saved, without a conflict', async ({page, stack}) => {
    await openConsole(page, `/ship/${ship.id}`);
    await fillFields(page, {Yard: 'Gdansk'});
    await loseResponse(page, () => pressSave(page));

    await fillFields(page, {Yard: 'Ulsan'});
    await saveForm(page);

    expect((await fetchStatus(stack, ship)).ship).toMatchObject({yard: 'Ulsan', version: 3});
  });

  test('deleting again closes the form', async ({page, factory}) => {
    const survey = await factory.createSurvey(ship);
    await openConsole(page, `/ships/${ship.id}/survey/${survey.id}`);
    await getButton(page, 'Delete periodical survey').click();
    await loseResponse(page, () => confirmDialog(page, 'Delete'));

    await confirmDialog(page, 'Delete');

    await expect(page.getByRole('tab', {name: 'Admin'})).toBeVisible();
  });
});

test.describe('the second of two editors', () => {
  test('is told, and both edits are kept', async ({page, stack}) => {
    await openConsole(page, `/ship/${ship.id}`);
    await fillFields(page, {'Call sign': 'LAXQ8'});
    await stack.staff.patch(`/ships/${ship.id}`, {yard: 'Kiel'});

    await pressSave(page);

    await expect(getText(page, CONFLICT_MESSAGE)).not.toContainText('You both changed');
    await expect(getFieldChanges(page)).toHaveText([/^YardUlsan.*Kiel$/]);
    await saveForm(page);
    expect((await fetchStatus(stack, ship)).ship).toMatchObject({callSign: 'LAXQ8', yard: 'Kiel'});
  });

  test('is warned before replacing a field that both changed', async ({page, stack}) => {
    await openConsole(page, `/ship/${ship.id}`);
    await fillFields(page, {Yard: 'Gdansk'});
    await stack.staff.patch(`/ships/${ship.id}`, {yard: 'Kiel'});

    await pressSave(page);

    await expect(getText(page, CONFLICT_MESSAGE)).toContainText('You both changed: Yard.');
    await expectFields(page, {Yard: 'Gdansk'});
    expect((await fetchStatus(stack, ship)).ship.yard).toBe('Kiel');
  });

  test('does not lift a suspension by editing the notation', async ({page, stack}) => {
    const path = `/ships/${ship.id}/class`;
    await stack.staff.patch(path, {status: 'in_class'});
    await openConsole(page, path);
    await fillFields(page, {'Class notation': 'KM 1A'});
    await stack.staff.patch(path, {status: 'suspended', statusReason: 'Grounding'});

    await pressSave(page);
    await expect(getText(page, CONFLICT_MESSAGE)).toBeVisible();
    await saveForm(page);

    expect(await stack.staff.get(path)).toMatchObject({status: 'suspended', notation: 'KM 1A'});
  });

  test("is told when both create a ship's first class record", async ({page, stack}) => {
    const path = `/ships/${ship.id}/class`;
    await openConsole(page, path);
    await fillFields(page, {'Class notation': 'KM 1A'});
    await stack.staff.patch(path, {status: 'suspended', statusReason: 'Grounding', version: 0});

    await pressSave(page);

    await expect(getText(page, CONFLICT_MESSAGE)).toContainText('You both changed: Status.');
    expect(await stack.staff.get(path)).toMatchObject({status: 'suspended', notation: null});
  });

  test('keeps the questions that the first added to a checklist', async ({page, stack}) => {
    const visit = await createDraftVisit(stack, ship);
    const items = [
      {question: 'Hull sound?', answer: 'yes'},
      {question: 'Deck sound?', answer: 'no'},
    ];
    const {id} = await stack.staff.post(`/surveys/${visit.id}/checklists`, {
      title: 'Hull',
      items: [items[0]],
    });
    await openConsole(page, `/ships/${ship.id}/visits/${visit.id}/checklist/${id}`);
    await fillFields(page, {Title: 'Hull and deck'});
    await stack.staff.patch(`/checklists/${id}`, {items});

    await pressSave(page);
    await expectFields(page, {'Question 2': 'Deck sound?'});
    await saveForm(page);

    expect(await stack.staff.get(`/checklists/${id}`)).toMatchObject({
      title: 'Hull and deck',
      items,
    });
  });

  test('is told when the first has deleted the visit', async ({page, stack}) => {
    const visit = await createDraftVisit(stack, ship);
    await openConsole(page, `/ships/${ship.id}/certificate?visitId=${visit.id}`);
    await fillFields(page, {Title: 'Interim certificate'});
    await stack.staff.delete(`/surveys/${visit.id}`);

    await pressSave(page);
    await expect(getText(page, /^This record does not exist/)).toBeVisible();

    await page.reload();
    await expect(getHeading(page, 'Not available')).toBeVisible();
  });
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('editing only a title leaves every date as it was', async ({page, stack, factory}) => {
      const certificate = await factory.createCertificate(ship, {
        issueDate: '2024-01-01',
        expiryDate: '2028-12-31',
        lastEndorsedDate: '2024-02-29',
        windowStart: '2025-03-01',
        windowEnd: '2025-10-31',
      });
      await openConsole(page, `/ships/${ship.id}/certificate/${certificate.id}`);

      await fillFields(page, {Title: 'Certificate of Class'});
      await saveForm(page);

      expect(await fetchStatus(stack, ship)).toMatchObject({
        certificates: [{...certificate, title: 'Certificate of Class', version: 2}],
        periodicalSurveys: [],
      });
    });
  });
}
