import {listNotifications} from './support/device';
import {expect, test} from './support/fixtures';
import {enableReminders, getReminderSwitch} from './support/flows';
import {getRelativeDate} from './support/recordFactory';
import {confirmDialog, getHeading, getText, openTab, signIn} from './support/screens';

test.beforeEach(async ({page, factory}) => {
  const {owner, ship} = await factory.createOwnerWithShip({name: 'Alder'});
  await factory.createSurvey(ship, {name: 'Boiler survey', dueDate: getRelativeDate(31)});
  await page.clock.install({time: `${getRelativeDate(0)}T12:00Z`});
  await signIn(page, owner.email);
});

test('acceptance check 11: an item due in 31 days is notified on the next day', async ({page}) => {
  await enableReminders(page);
  await expect
    .poll(() => listNotifications(page, 'scheduled'))
    .toMatchObject([
      {body: 'Alder: Boiler survey', timestamp: Date.parse(`${getRelativeDate(1)}T09:00Z`)},
    ]);

  await page.clock.setSystemTime(`${getRelativeDate(1)}T12:00Z`);
  await page.goto('/');

  await expect
    .poll(() => listNotifications(page, 'displayed'))
    .toMatchObject([{body: 'Alder: Boiler survey'}]);
});

test('a tap on a reminder opens its item', async ({page}) => {
  await enableReminders(page);
  await expect.poll(() => listNotifications(page, 'scheduled')).toHaveLength(1);

  // The banner stays for as long as the clock is paused.
  await page.clock.pauseAt(`${getRelativeDate(1)}T09:01Z`);
  await page.getByRole('region', {name: 'Notification'}).getByText('Boiler survey').click();
  await page.clock.resume();

  await expect(getHeading(page, 'Boiler survey')).toBeVisible();
});

test('a denied permission reverts the switch and explains how to allow it', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openTab(page, 'Settings');

  await getReminderSwitch(page).click();

  await expect(getText(page, /^Open your device’s Settings/)).toBeVisible();
  await confirmDialog(page, 'Cancel');
  await expect(getReminderSwitch(page)).not.toBeChecked();
});
