import {SAMPLE_PDF} from '../../dev/fakeApi/seed/samplePdf';
import {createUserClient} from '../../dev/support/backend';
import {createFormData} from '../../dev/support/httpClient';
import {STAFF_EMAIL} from '../../dev/support/testLogins';
import {expect, test} from '../support/fixtures';
import {generateEmail} from '../support/recordFactory';
import {getButton, getHeading, getText} from '../support/screens';
import {
  chooseBySearch,
  createDraftVisit,
  fillFields,
  getFieldChanges,
  getRow,
  openConsole,
} from './console';

function createClient({backend, staff}, fields) {
  return createUserClient(backend, staff, {email: generateEmail(), ...fields});
}

test.describe('in a new register', () => {
  test.use({dataSet: 'empty', viewport: {width: 1200, height: 800}});

  test('the home shows recent changes and leads to a waiting draft', async ({
    page,
    stack,
    factory,
  }) => {
    await createDraftVisit(stack, await factory.createShip({name: 'Fulmar'}));
    await openConsole(page);
    await expect(getRow(page, 'Added ship: Fulmar')).toBeVisible();

    await getRow(page, 'Santos · 0 operations').click();

    await expect(getButton(page, 'Review and publish')).toBeVisible();
  });

  test('a list loads the rows beyond its first 50', async ({page, stack}) => {
    for (let number = 101; number <= 155; number++) {
      await stack.staff.post('/companies', {name: `Line ${number}`, kind: 'owner'});
    }
    await openConsole(page, '/companies');
    await getRow(page, 'Line 101').hover();

    await expect
      .poll(async () => {
        await page.mouse.wheel(0, 5000);
        return getRow(page, 'Line 155').count();
      })
      .toBe(1);
  });
});

test('the drafts are searched by port', async ({page, stack, factory}) => {
  const ship = await factory.createShip();
  await createDraftVisit(stack, ship);
  await createDraftVisit(stack, ship, {port: 'Hammerfest'});
  await openConsole(page, '/drafts');

  await fillFields(page, {'Search ship, ID number or port': 'hammer'});

  await expect(getRow(page, /\d operation/)).toHaveText([/Hammerfest/]);
});

test('the home finds a ship by its ID number', async ({page, factory}) => {
  const ship = await factory.createShip();
  await openConsole(page);

  await fillFields(page, {'Search ships, companies, users': ship.imoNumber});
  await getRow(page, `IMO ${ship.imoNumber}`).click();

  await expect(getHeading(page, 'Manage ship')).toBeVisible();
  await expect(getText(page, ship.name)).toBeVisible();
});

test('the change log shows a sale by company names, before and after', async ({
  page,
  stack,
  factory,
}) => {
  const {owner: seller, ship} = await factory.createOwnerWithShip();
  const buyer = await factory.createOwner();
  await stack.staff.patch(`/ships/${ship.id}`, {ownerCompanyId: buyer.companyId});
  await openConsole(page, `/changes?shipId=${ship.id}`);

  await getRow(page, `Changed ship: ${ship.name}`).click();

  await expect(page.getByRole('dialog')).toContainText(STAFF_EMAIL);
  await expect(getFieldChanges(page)).toHaveText([
    new RegExp(`^Owner${seller.companyName}.*${buyer.companyName}$`),
  ]);
});

test('the change log is filtered by ship and by user', async ({page, stack, factory}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  const email = generateEmail();
  const uploader = await createClient(stack, {email, role: 'owner', companyId: owner.companyId});
  await uploader.post(
    `/ships/${ship.id}/attachments`,
    createFormData({title: 'Bunker plan'}, SAMPLE_PDF),
  );
  await openConsole(page, '/changes');

  await chooseBySearch(page, 'Ship', ship.name);
  await expect(getRow(page, /^Added/)).toHaveCount(3);

  await chooseBySearch(page, 'User', email);
  await expect(getRow(page, /^Added/)).toHaveText([/^Added attachment: Bunker plan/]);
});

test('the lookup log is filtered by user and by ship', async ({page, stack, factory}) => {
  const ship = await factory.createShip();
  await factory.createCertificate(ship);
  const email = generateEmail();
  const officer = await createClient(stack, {email, role: 'psc'});
  const colleague = await createClient(stack, {role: 'psc'});
  await colleague.get(`/ships/lookup?imo=${ship.imoNumber}`);
  await officer.get(`/ships/lookup?imo=${ship.imoNumber}`);
  await officer.send('GET', '/ships/lookup?imo=9074728');
  const outcomes = getText(page, /^(Found|Invalid number)$/);
  await openConsole(page, '/lookups');

  await chooseBySearch(page, 'User', email);
  await expect(outcomes).toHaveCount(2);

  await chooseBySearch(page, 'Ship', ship.name);
  await expect(outcomes).toHaveText(['Found']);
});
