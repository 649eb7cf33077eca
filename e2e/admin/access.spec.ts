import {extractCode} from '../../dev/support/mailCatcher';
import {STAFF_EMAIL} from '../../dev/support/testLogins';
import {expect, test} from '../support/fixtures';
import {generateEmail} from '../support/recordFactory';
import {
  confirmDialog,
  getButton,
  getHeading,
  getShipCards,
  getText,
  signIn,
} from '../support/screens';
import {
  chooseBySearch,
  deleteRecord,
  fillFields,
  getFieldError,
  getRow,
  getSwitch,
  openConsole,
  saveForm,
  saveWithFailure,
  selectOption,
} from './console';

const NO_READERS = 'Only society staff can see this ship.';

async function openUser(page, email) {
  await openConsole(page, `/users?q=${encodeURIComponent(email)}`);
  await getRow(page, email).click();
}

test('an invitation is sent again, with a new code', async ({page, stack}) => {
  const {mailCatcher} = stack.backend;
  const {email} = await stack.staff.post('/users', {email: generateEmail(), role: 'psc'});
  const firstCode = extractCode(await mailCatcher.takeMail(email));
  await openUser(page, email);

  await getButton(page, 'Send invitation again').click();

  expect(extractCode(await mailCatcher.takeMail(email))).not.toBe(firstCode);
});

test('a user who has never signed in can be deleted', async ({page, stack}) => {
  const {email} = await stack.staff.post('/users', {email: generateEmail(), role: 'psc'});
  await openUser(page, email);

  await deleteRecord(page, 'user');

  await expect(getHeading(page, 'No matches')).toBeVisible();
});

test('a user is deactivated', async ({page, factory}) => {
  const {email} = await factory.createOwner();
  await openUser(page, email);

  await getSwitch(page, 'Active').click();
  await saveForm(page);

  await expect(getRow(page, email)).toContainText('Deactivated');
});

test('a change of role to flag administration needs a flag', async ({page, factory}) => {
  const {email} = await factory.createOwner();
  await openUser(page, email);

  await selectOption(page, 'Role', 'Flag administration');
  await getButton(page, 'Save').click();
  await expect(getFieldError(page, 'Flag')).toHaveText('Choose the flag of this user');
  await chooseBySearch(page, 'Flag', 'Malta');
  await saveForm(page);

  await expect(getRow(page, email)).toContainText('Flag administration · Malta');
});

test.describe('the last staff user', () => {
  test.use({dataSet: 'empty'});

  test('cannot be demoted', async ({page}) => {
    await openUser(page, STAFF_EMAIL);

    await selectOption(page, 'Role', 'Port state control');
    await getButton(page, 'Save').click();

    await expect(getText(page, /^This is the last active staff user/)).toBeVisible();
  });
});

test('a personal grant shows its reader until its end date has passed', async ({page, factory}) => {
  const {email} = await factory.createOwner();
  await openConsole(page, `/ships/${(await factory.createShip()).id}/access`);
  await getButton(page, 'Add access grant').click();
  await page.getByRole('radio', {name: 'User'}).click();
  await chooseBySearch(page, 'User', email);
  await saveForm(page);
  await expect(getText(page, 'Personal grant')).toBeVisible();

  await getRow(page, 'No end date').click();
  await fillFields(page, {'Last day of access': '2024-01-31'});
  await saveForm(page);

  await expect(getRow(page, email)).toContainText('Ended 31 Jan 2024');
  await expect(getText(page, NO_READERS)).toBeVisible();
});

test('revoking a grant removes its readers', async ({page, factory}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  await openConsole(page, `/ships/${ship.id}/access`);
  await expect(getText(page, `Grant to ${owner.companyName}`)).toBeVisible();

  await getRow(page, owner.companyName).click();
  await getButton(page, 'Revoke access').click();
  await confirmDialog(page, 'Revoke access');

  await expect(getText(page, NO_READERS)).toBeVisible();
});

test('a sale moves access to the buyer, even when the grant has to be repeated', async ({
  page,
  factory,
}) => {
  const {owner: seller, ship} = await factory.createOwnerWithShip();
  const buyer = await factory.createOwner();
  await openConsole(page, `/ships/${ship.id}`);
  await getRow(page, 'Particulars').click();

  await chooseBySearch(page, 'Owner', buyer.companyName);
  await expect(getText(page, `Saving ends the access of: ${seller.companyName}`)).toBeVisible();
  await getSwitch(page, `Give ${buyer.companyName} access to this ship`).click();
  await saveWithFailure(page, '/grants');
  await saveForm(page);

  await getRow(page, 'Who can see this ship').click();
  await expect(getText(page, /@example\.test$/)).toHaveText([buyer.email]);
});

test('a console link leads an owner to Fleet', async ({page, factory}) => {
  const {owner, ship} = await factory.createOwnerWithShip();

  await signIn(page, owner.email, '/admin/users');
  await expect(getShipCards(page)).toContainText([ship.name]);

  await page.goto(`/admin/ships/${ship.id}`);
  await expect(getShipCards(page)).toContainText([ship.name]);
  await expect(page.getByRole('tab', {name: 'Admin'})).toBeHidden();
});
