import {addCalendarDays} from '@keelmark/core';

import {expect, test} from './support/fixtures';
import {getRecordCards, signIn} from './support/screens';

/** The clocks in Los Angeles and Berlin change during the night after `today`. */
const CASES = [
  {
    timezoneId: 'America/Los_Angeles',
    today: '2031-03-08',
    label: '8 Mar 2031',
    offsets: ['-08:00', '-07:00'],
  },
  {
    timezoneId: 'Europe/Berlin',
    today: '2031-10-25',
    label: '25 Oct 2031',
    offsets: ['+02:00', '+01:00'],
  },
  {
    timezoneId: 'Pacific/Kiritimati',
    today: '2031-12-31',
    label: '31 Dec 2031',
    offsets: ['+14:00', '+14:00'],
  },
];

for (const {timezoneId, today, label, offsets} of CASES) {
  const [todayOffset, tomorrowOffset] = offsets;
  const tomorrow = addCalendarDays(today, 1);

  test.describe(`a device in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('keeps an item due today until local midnight, also across a clock change', async ({
      page,
      factory,
    }) => {
      const {owner, ship} = await factory.createOwnerWithShip();
      await factory.createSurvey(ship, {dueDate: today});
      await factory.createCertificate(ship, {expiryDate: tomorrow});
      await page.clock.install({time: `${today}T23:30${todayOffset}`});

      await signIn(page, owner.email, `/ships/${ship.id}/schedule`);
      await expect(getRecordCards(page)).toHaveText([
        new RegExp(`^Due soon.*Due ${label}Due today`),
        /^Due soon.*1 day left/,
      ]);

      await page.clock.fastForward('30:00');
      await expect(getRecordCards(page)).toHaveText([
        /^Overdue.*1 day overdue/,
        /^Due soon.*Due today/,
      ]);

      await page.clock.setSystemTime(`${tomorrow}T23:30${tomorrowOffset}`);
      await page.reload();
      await expect(getRecordCards(page)).toHaveText([
        /^Overdue.*1 day overdue/,
        /^Due soon.*Due today/,
      ]);

      await page.clock.fastForward('30:00');
      await expect(getRecordCards(page)).toHaveText([
        /^Overdue.*2 days overdue/,
        /^Overdue.*1 day overdue/,
      ]);
    });
  });
}
