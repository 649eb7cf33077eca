import {expect, test} from './support/fixtures';
import {getShipCards, openTab, signIn} from './support/screens';

const SHIP_COUNT = 60;

test('a hidden Fleet does not render all its ships', async ({page, factory}) => {
  const owner = await factory.createOwner();
  for (let index = 0; index < SHIP_COUNT; index++) {
    await factory.createGrantedShip(owner);
  }
  await signIn(page, owner.email);
  await expect(getShipCards(page).first()).toBeVisible();

  await getShipCards(page).first().click();
  await openTab(page, 'Certificates');

  expect(await page.getByTestId('ship-card').count()).toBeLessThan(SHIP_COUNT / 2);
});
