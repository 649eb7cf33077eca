import {expect, test} from '../support/fixtures';
import {generateEmail} from '../support/recordFactory';
import {getButton, getHeading, getText} from '../support/screens';
import {chooseBySearch, fillFields, openConsole, saveForm} from './console';

const NO_GRANTS = 'This company has no access to any ship yet.';

test('a missing company is added without leaving the invitation', async ({page}) => {
  await openConsole(page, '/user');
  await fillFields(page, {'E-mail': generateEmail()});

  await getButton(page, 'Company: Choose…').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Petrel Lines');
  await getButton(page, 'Add “Petrel Lines”').click();
  await expect(getButton(page, 'Company: Petrel Lines')).toBeVisible();
  await getButton(page, 'Send invitation').click();

  await expect(getText(page, 'Invitation sent')).toBeVisible();
});

test('an invitation warns until the company has access to a ship', async ({
  page,
  stack,
  factory,
}) => {
  const ship = await factory.createShip({name: 'Shearwater'});
  const company = await stack.staff.post('/companies', {name: 'Skua Lines', kind: 'owner'});
  await openConsole(page, '/user');
  await chooseBySearch(page, 'Company', company.name);
  await expect(getText(page, NO_GRANTS)).toBeVisible();

  await getButton(page, 'Give access').click();
  await chooseBySearch(page, 'Ship', ship.name);
  await saveForm(page);

  await expect(getHeading(page, 'New user')).toBeVisible();
  await expect(getText(page, NO_GRANTS)).toBeHidden();
});
