import {SAMPLE_PDF} from '../../dev/fakeApi/seed/samplePdf';
import {expect, test} from '../support/fixtures';
import {expectSamplePdf} from '../support/flows';
import {
  confirmDialog,
  getButton,
  getHeading,
  getText,
  getViewerContent,
  pickFile,
} from '../support/screens';
import {
  chooseBySearch,
  createDraftVisit,
  deleteRecord,
  expectFields,
  fetchStatus,
  fillFields,
  getFieldError,
  getRow,
  openConsole,
  saveForm,
  selectOption,
} from './console';

const FORMS = [
  {entity: 'company', list: '/companies', nameLabel: 'Name'},
  {
    entity: 'certificate',
    list: '/ships/:ship/certificates',
    nameLabel: 'Title',
    values: {'Issue date': '2024-02-29', 'Expiry date': '2029-02-28'},
  },
  {
    entity: 'periodical survey',
    list: '/ships/:ship/surveys',
    nameLabel: 'Name',
    values: {'Due date': '2031-03-01'},
  },
  {
    entity: 'continuous item',
    list: '/ships/:ship/items',
    nameLabel: 'Description',
    values: {'Item code': 'ME-1', 'Last credited': '2024-02-29'},
  },
  {
    entity: 'recommendation',
    list: '/ships/:ship/recommendations',
    nameLabel: 'Text',
    values: {Number: 'R-7'},
  },
  {
    entity: 'document',
    list: '/ships/:ship/documents',
    nameLabel: 'Title',
    segment: 'Text',
    values: {Text: '# Findings'},
  },
  {entity: 'operation', list: '/ships/:ship/visits/:visit', nameLabel: 'Description'},
  {
    entity: 'checklist',
    list: '/ships/:ship/visits/:visit',
    nameLabel: 'Title',
    segment: 'No',
    values: {'Question 1': 'Is the hull sound?', Remark: 'Dented'},
  },
];

let ship;

test.beforeEach(async ({factory}) => {
  ship = await factory.createShip();
});

for (const {entity, list, nameLabel, segment, values = {}} of FORMS) {
  test(`the ${entity} form creates, edits and deletes`, async ({page, stack, factory}) => {
    const visit = await createDraftVisit(stack, ship);
    await factory.createSurvey(ship, {continuous: true});
    await openConsole(page, list.replace(':ship', ship.id).replace(':visit', visit.id));

    await getButton(page, `Add ${entity}`).click();
    if (segment) {
      await page.getByRole('radio', {name: segment, exact: true}).click();
    }
    await fillFields(page, {[nameLabel]: 'Alpha original', ...values});
    await saveForm(page);

    await getRow(page, 'Alpha original').click();
    await fillFields(page, {[nameLabel]: 'Alpha revised'});
    await saveForm(page);

    await getRow(page, 'Alpha revised').click();
    await expectFields(page, {[nameLabel]: 'Alpha revised', ...values});
    await deleteRecord(page, entity);
    await expect(getButton(page, `Add ${entity}`)).toBeVisible();
    await expect(getRow(page, 'Alpha')).toHaveCount(0);
  });
}

test('the ship form creates, edits and deletes', async ({page}) => {
  await openConsole(page, '/ships?q=Petrel');
  await getButton(page, 'Add ship').click();
  await fillFields(page, {Name: 'Petrel', 'ID number': 'IMO 9781528', 'Gross tonnage': '30500'});
  await chooseBySearch(page, 'Flag', 'Malta');
  await saveForm(page);

  await getRow(page, 'Particulars').click();
  await fillFields(page, {Name: 'Petrel II'});
  await saveForm(page);
  await expect(getText(page, 'Petrel II')).toBeVisible();

  await getRow(page, 'Particulars').click();
  await expectFields(page, {'ID number': '9781528', 'Gross tonnage': '30500'});
  await expect(getButton(page, 'Flag: Malta')).toBeVisible();
  await deleteRecord(page, 'ship');
  await expect(getHeading(page, 'No matches')).toBeVisible();
});

test('the survey visit form creates, edits and deletes', async ({page}) => {
  await openConsole(page, `/ships/${ship.id}/visits`);
  await getButton(page, 'Add survey visit').click();
  await fillFields(page, {Port: 'Aden'});
  await saveForm(page);

  await getButton(page, 'Edit date, port or surveyor').click();
  await fillFields(page, {Port: 'Suez'});
  await saveForm(page);
  await expect(getText(page, 'Suez')).toBeVisible();

  await getButton(page, 'Edit date, port or surveyor').click();
  await deleteRecord(page, 'survey visit');
  await expect(getHeading(page, 'Nothing here yet')).toBeVisible();
});

test('a refused deletion says what uses the record', async ({page, factory}) => {
  await factory.createCertificate(ship);
  await openConsole(page, `/ship/${ship.id}`);

  await getButton(page, 'Delete ship').click();
  await confirmDialog(page, 'Delete');

  await expect(page.getByRole('dialog')).toContainText('used by: certificates');
});

test('a change of class status needs a reason, and stores it', async ({page, stack}) => {
  await openConsole(page, `/ships/${ship.id}`);
  await getRow(page, 'No class recorded').click();
  await fillFields(page, {'Class notation': 'KM 1A'});
  await saveForm(page);

  await getRow(page, 'In class · KM 1A').click();
  await selectOption(page, 'Status', 'Suspended');
  await getButton(page, 'Save').click();
  await expect(getFieldError(page, 'Reason')).toHaveText('Give the reason for this change');
  await fillFields(page, {'Date of change': '2024-03-01', Reason: 'Annual survey overdue'});
  await saveForm(page);

  expect((await fetchStatus(stack, ship)).classRecord.statusChanges).toMatchObject([
    {status: 'suspended', date: '2024-03-01', reason: 'Annual survey overdue'},
  ]);
});

test('a checklist starts from the questions of another ship, without their answers', async ({
  page,
  stack,
  factory,
}) => {
  await factory.createPublishedVisit(await factory.createShip({name: 'Kittiwake'}));
  const visit = await createDraftVisit(stack, ship);
  await openConsole(page, `/ships/${ship.id}/visits/${visit.id}`);
  await getButton(page, 'Add checklist').click();

  await chooseBySearch(page, 'Start from an earlier checklist', 'Kittiwake');

  await expectFields(page, {'Question 1': 'Are the hatch covers weathertight?'});
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
  await getButton(page, 'Answer the rest Yes').click();
  await saveForm(page);
  await expect(getRow(page, 'Hull checklist')).toContainText('1 question');
});

test.describe('a document', () => {
  const file = {name: 'scan.pdf', buffer: Buffer.from(SAMPLE_PDF)};

  test('is uploaded as the copy of a certificate, and opens', async ({page, factory}) => {
    const {title} = await factory.createCertificate(ship);
    await openConsole(page, `/ships/${ship.id}/documents`);
    await getButton(page, 'Add document').click();
    await selectOption(page, 'Type', 'Certificate copy');
    await pickFile(page, 'Choose PDF', file);
    await expectFields(page, {Title: 'scan'});
    await getButton(page, 'Save').click();
    await expect(getFieldError(page, 'Certificate')).toContainText('Choose the certificate');
    await chooseBySearch(page, 'Certificate', title);
    await saveForm(page);

    await getRow(page, 'Certificate copy').click();
    await getButton(page, 'Open document').click();
    await expectSamplePdf(page);
  });

  test('with only a picked file asks before it is left', async ({page, factory}) => {
    const certificate = await factory.createCertificate(ship);
    await openConsole(page, `/ships/${ship.id}/certificate/${certificate.id}`);
    await getButton(page, 'Upload copy').click();
    await pickFile(page, 'Choose PDF', file);
    await expect(getText(page, 'scan.pdf')).toBeVisible();

    await getButton(page, 'Back').click();

    await expect(getHeading(page, 'Discard your changes?')).toBeVisible();
  });

  test('in Markdown has a preview that shows HTML as text', async ({page}) => {
    await openConsole(page, `/ships/${ship.id}/document`);
    await page.getByRole('radio', {name: 'Text'}).click();
    await fillFields(page, {Text: '# Findings\n\n<b>Hull</b>'});

    await getButton(page, 'Preview').click();

    await expect(getViewerContent(page).getByRole('heading')).toHaveText('Findings');
    await expect(getViewerContent(page)).toContainText('<b>Hull</b>');
  });

  test('in Markdown is saved while its preview is shown', async ({page, stack}) => {
    await openConsole(page, `/ships/${ship.id}/document`);
    await page.getByRole('radio', {name: 'Text'}).click();
    await fillFields(page, {Title: 'Previewed report', Text: '# Findings'});
    await getButton(page, 'Preview').click();

    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Hide preview')).toBeHidden();
    const {items} = await stack.staff.get(`/ships/${ship.id}/documents`);
    const {id} = items.find(({title}) => title === 'Previewed report');
    expect(await stack.staff.get(`/documents/${id}`)).toMatchObject({text: '# Findings'});
  });
});
