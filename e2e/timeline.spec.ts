import {expect, test} from './support/fixtures';
import {getButton, signIn} from './support/screens';

function getRow(page, title) {
  return page.getByTestId('timeline-row').filter({hasText: title});
}

/** Creates a ship with two surveys whose windows overlap, and a certificate that expires later. */
async function createRecords(factory) {
  const {owner, ship} = await factory.createOwnerWithShip();
  const createSurvey = (name, windowStart, windowEnd) =>
    factory.createSurvey(ship, {name, windowStart, windowEnd, dueDate: windowEnd});
  return {
    owner,
    ship,
    annual: await createSurvey('Annual survey', '2027-02-15', '2027-08-15'),
    boiler: await createSurvey('Boiler survey', '2027-06-01', '2027-12-01'),
    certificate: await factory.createCertificate(ship, {expiryDate: '2030-06-15'}),
  };
}

async function openTimeline(page, owner, path) {
  await page.clock.setSystemTime('2027-01-10T12:00:00Z');
  await signIn(page, owner.email, path);
  await page.getByRole('radio', {name: 'Timeline'}).click();
}

test("a ship's timeline has a row for each item, and a tap opens it", async ({page, factory}) => {
  const {owner, ship, boiler} = await createRecords(factory);
  await openTimeline(page, owner, `/ships/${ship.id}/schedule`);
  await expect(page.getByTestId('timeline-row')).toHaveText([
    /^Annual survey.*15 Aug 2027/,
    /^Boiler survey.*1 Dec 2027/,
    /^Load Line Certificate.*15 Jun 2030/,
  ]);

  await getRow(page, boiler.name).click();

  await expect(page).toHaveURL(`/ships/${ship.id}/surveys/${boiler.id}`);
});

test('an overlap lists the surveys that one attendance can cover', async ({page, factory}) => {
  const {owner, ship, annual} = await createRecords(factory);
  await openTimeline(page, owner, `/ships/${ship.id}/schedule`);

  await getButton(page, /^2 surveys, 1 Jun 2027 – 15 Aug 2027/).click();
  await expect(getButton(page, /days left/)).toHaveText([/^Annual survey/, /^Boiler survey/]);
  await getButton(page, /^Annual survey.*days left/).click();

  await expect(page).toHaveURL(`/ships/${ship.id}/surveys/${annual.id}`);
});

test("the fleet's timeline has a row a ship, and a tap on a mark opens its item", async ({
  page,
  factory,
}) => {
  const {owner, ship, certificate} = await createRecords(factory);
  const suspendedShip = await factory.createGrantedShip(owner);
  await factory.createCertificate(suspendedShip, {expiryDate: '2029-01-01', status: 'suspended'});
  await openTimeline(page, owner, '/due');
  await expect(page.getByTestId('timeline-row')).toHaveText([
    new RegExp(`^${ship.name}.*2 surveys, 1\\sJun\\s2027`, 's'),
    new RegExp(`^${suspendedShip.name}.*Certificate suspended`),
  ]);

  // Marks are drawn latest first.
  await getRow(page, ship.name).locator('path[transform]').first().click();

  await expect(page).toHaveURL(`/ships/${ship.id}/certificates/${certificate.id}`);
});
