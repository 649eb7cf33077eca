import {disconnectApi, readStorageText, waitUntilShipStored} from './support/device';
import {expect, test} from './support/fixtures';
import {OFFLINE_BANNER} from './support/flows';
import {getButton, getField, getRecordCards, getText, signIn} from './support/screens';

const BANNER = 'Forecast for 1 Jun 2027, if nothing is done. This is not today’s status.';

async function createShipWithDeadlines(factory) {
  const {owner, ship} = await factory.createOwnerWithShip();
  await factory.createSurvey(ship, {name: 'Bottom survey', dueDate: '2027-05-31'});
  await factory.createSurvey(ship, {
    windowStart: '2027-06-01',
    windowEnd: '2027-12-01',
    dueDate: '2027-12-01',
  });
  await factory.createCertificate(ship, {
    windowStart: '2027-03-01',
    windowEnd: '2027-05-31',
    expiryDate: '2030-06-15',
  });
  return {owner, ship};
}

async function checkDateOffline(page) {
  await disconnectApi(page);
  await page.reload();
  await getButton(page, 'Check a date').click();
  await getField(page, 'Day to check').fill('2027-06-01');
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
}

async function expectForecast(page, ship) {
  await expect(getText(page, BANNER)).toBeVisible();
  await expect(getRecordCards(page)).toHaveText([
    /^Overdue.*Bottom survey/,
    /^In window.*Annual survey/,
  ]);
  await expect(getText(page, `Endorsement missed: ${ship.name}`)).toBeVisible();
}

test.beforeEach(({page}) => page.clock.setSystemTime('2027-01-10T12:00:00Z'));

test("a ship's forecast works offline, and leaves today's states alone", async ({
  page,
  factory,
}) => {
  const {owner, ship} = await createShipWithDeadlines(factory);
  await signIn(page, owner.email, `/ships/${ship.id}/schedule`);
  await waitUntilShipStored(page, ship);

  await checkDateOffline(page);

  await expectForecast(page, ship);
  await getButton(page, 'Back').click();
  await expect(getRecordCards(page)).toHaveText([/^OK/, /^OK/, /^OK/]);
});

test("the fleet's forecast works offline, and names ships with no dates", async ({
  page,
  factory,
}) => {
  const {owner, ship} = await createShipWithDeadlines(factory);
  const undatedShip = await factory.createGrantedShip(owner);
  await signIn(page, owner.email, '/due');
  await waitUntilShipStored(page, ship);
  await expect.poll(() => readStorageText(page)).toMatch(/\/fleet\/\w+=.*Bottom survey/);

  await checkDateOffline(page);

  await expectForecast(page, ship);
  await expect(
    getText(page, `No due dates recorded, so not checked: ${undatedShip.name}`),
  ).toBeVisible();
});

test('today and an impossible date give no forecast', async ({page, factory}) => {
  const {owner} = await createShipWithDeadlines(factory);
  await signIn(page, owner.email, '/due/forecast');

  for (const [date, message] of [
    ['2027-01-10', 'Choose a day after today'],
    ['2027-06-31', 'Enter a real date as YYYY-MM-DD'],
  ]) {
    await getField(page, 'Day to check').fill(date);
    await expect(getText(page, message)).toBeVisible();
    await expect(getText(page, /^Forecast for/)).toBeHidden();
  }
});
