import {readFile} from 'node:fs/promises';
import {AxeBuilder} from '@axe-core/playwright';

import {createFormData} from '../dev/support/httpClient';
import {STAFF_EMAIL} from '../dev/support/testLogins';
import {expect, test} from './support/fixtures';
import {confirmDialog, getButton, getField, getText, pickFile, signIn} from './support/screens';

test.use({dataSet: 'empty'});

const REGISTER = [
  'IMO#;Name of ship;Flag;GT;Owner',
  '9074729;Nordic Dawn;Malta;56,068;Skarven Shipping',
  '9343687;Coral Trader;Panama;9610;Skarven Shipping',
];

async function loadRegister({staff}) {
  const file = Buffer.from(REGISTER.join('\n'));
  await staff.post('/imports', createFormData({kind: 'ships', grantAccess: 'true'}, file));
  return (await staff.get('/ships?q=9074729')).items[0];
}

async function chooseFile(page, kind, lines) {
  await signIn(page, STAFF_EMAIL, '/admin');
  await getButton(page, /Import$/).click();
  await page.getByRole('radio').filter({hasText: kind}).click();
  await pickFile(page, 'Choose file', {
    name: 'register.csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

function chooseOption(page, name, label) {
  return page.getByRole('combobox', {name, exact: true}).selectOption({label});
}

async function expectCounts(page, {created = 0, updated = 0, unchanged = 0, rejected = 0}) {
  await expect(page.getByTestId('import-count')).toHaveText([
    `${created}New`,
    `${updated}Changed`,
    `${unchanged}Unchanged`,
    `${rejected}Rejected`,
  ]);
}

async function applyImport(page, label) {
  await getButton(page, label).click();
  await expect(getText(page, 'The import is saved.')).toBeVisible();
}

async function downloadText(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

async function expectAccessible(page) {
  const {violations} = await new AxeBuilder({page}).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
}

for (const width of [390, 1200]) {
  test(`ships are saved only after the dry run, at ${width} wide`, async ({page, stack}) => {
    await page.setViewportSize({width, height: 844});
    await chooseFile(page, 'Ships', REGISTER);
    await expect(getText(page, 'First value: 56,068')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('switch', {name: 'Give owners and managers access'}).click();
    await getButton(page, 'Start dry run').click();
    await expectCounts(page, {created: 2});
    await expect(page.getByTestId('import-sample').first()).toContainText('Nordic Dawn');
    await expectAccessible(page);
    expect((await stack.staff.get('/ships')).items).toEqual([]);

    await applyImport(page, 'Import 4 changes');
    expect((await stack.staff.get('/grants')).items).toHaveLength(2);
    await getButton(page, 'Done').click();
    await expect(getText(page, /Nordic Dawn/).first()).toBeVisible();
  });
}

test('certificates take a chosen column, fixed values and a date order', async ({page, stack}) => {
  const ship = await loadRegister(stack);
  await chooseFile(page, 'Certificates', ['IMO,Issued,DoC end', '9074729,01/07/2030,02/06/2031']);
  await getButton(page, 'Start dry run').click();
  await expect(getText(page, 'Choose a column, or one value for every row')).toBeVisible();

  await chooseOption(page, 'Certificate', 'One value for every row');
  await getField(page, 'Certificate for every row').fill('Document of Compliance');
  await chooseOption(page, 'Kind', 'One value for every row');
  await chooseOption(page, 'Kind for every row', 'Statutory');
  await chooseOption(page, 'Expiry date', 'DoC end');
  await getButton(page, 'Start dry run').click();
  await page.getByRole('radio', {name: /Day first/}).click();
  await getButton(page, 'Start dry run').click();
  await applyImport(page, 'Import 1 change');

  expect((await stack.staff.get(`/ships/${ship.id}/certificates`)).items).toMatchObject([
    {title: 'Document of Compliance', kind: 'statutory', expiryDate: '2031-06-02'},
  ]);
});

test('a conflict is overwritten only on request', async ({page, stack}) => {
  const ship = await loadRegister(stack);
  await stack.staff.patch(`/ships/${ship.id}`, {name: 'Nordic Dusk'});
  await chooseFile(page, 'Ships', REGISTER);
  await getButton(page, 'Start dry run').click();
  await expectCounts(page, {unchanged: 1, rejected: 1});

  await getButton(page, 'Overwrite').click();
  await applyImport(page, 'Import 1 change');
  expect(await stack.staff.get(`/ships/${ship.id}`)).toMatchObject({name: 'Nordic Dawn'});
});

test('the dry run names who would lose access', async ({page, stack}) => {
  await loadRegister(stack);
  await chooseFile(page, 'Ships', ['IMO,Owner', '9074729,Kalymera Lines']);
  await getButton(page, 'Start dry run').click();
  await expect(getText(page, /Nordic Dawn.*No longer the owner or manager/)).toBeVisible();
});

test('rejected rows are listed and saved, with text that stays text', async ({page}) => {
  await chooseFile(page, 'Ships', ['IMO,Name,=Flag', '9074729,Nordic Dawn,Malta + Italy']);
  await getButton(page, 'Start dry run').click();
  await expect(getText(page, /"Malta \+ Italy" does not name one flag state/)).toBeVisible();
  expect(await downloadText(page, 'Save list')).toContain(`2,"'=Flag","""Malta + Italy"" does not`);
});

test('a refused file gets a message that says what to do', async ({page}) => {
  await chooseFile(page, 'Ships', ['9074729,Nordic Dawn']);
  await expect(page.getByRole('alert')).toContainText('Add a first row that names each column');
  await expectAccessible(page);
});

test("the chosen kind's template can be saved", async ({page}) => {
  await signIn(page, STAFF_EMAIL, '/admin/import');
  await page.getByRole('radio').filter({hasText: 'Continuous items'}).click();
  expect(await downloadText(page, 'Download template')).toContain('ID number,Survey,Code');
});

test('leaving before the import is saved asks first', async ({page}) => {
  await chooseFile(page, 'Ships', REGISTER);
  await expect(getButton(page, 'Start dry run')).toBeVisible();
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Leave');
  await expect(page).toHaveURL(/\/admin$/);
});
