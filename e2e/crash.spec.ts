import {expect, test} from './support/fixtures';
import {getButton, getHeading, getShipCards, openTab, signIn} from './support/screens';

test('a screen that throws offers a way back to Fleet', async ({page, factory, browserErrors}) => {
  const {owner} = await factory.createOwnerWithShip();
  await signIn(page, owner.email);
  await openTab(page, 'Fleet');
  // Settings reads the device's locale while it renders.
  await page.evaluate(() => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => {
      throw new Error('Injected failure');
    };
  });

  await page.getByRole('tab', {name: 'Settings'}).click();
  await expect(getHeading(page, 'This screen could not be shown')).toBeVisible();
  await getButton(page, 'Back to start').click();

  await expect(getShipCards(page)).toHaveCount(1);
  expect(browserErrors.splice(0)).toEqual([expect.stringContaining('Injected failure')]);
});
