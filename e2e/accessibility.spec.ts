import {readdirSync} from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';

import {createUserClient} from '../dev/support/backend';
import {expect, test} from './support/fixtures';
import {resolveLink, SCREEN_LINKS} from './support/screenCatalogue';
import {getButton, getHeading, signIn} from './support/screens';

const SCREENS_DIRECTORY = new URL('../src/screens', import.meta.url);

/** States that no link opens: the login, the link, and the control that leads to each. */
const FURTHER_STATES = {
  'the filter sheet': ['owner', '/due', 'button', 'Filter'],
  'the export sheet': ['owner', '/due', 'button', 'Export'],
  'the timeline': ['owner', '/ships/:ship/schedule', 'radio', 'Timeline'],
  'a forecast': ['owner', '/due/forecast', 'radio', '+6 months'],
  'a dialog': ['owner', '/settings', 'button', 'Sign out'],
  'a form with errors': ['staff', '/admin/ship', 'button', 'Save'],
  'a search sheet': ['staff', '/admin/grant', 'button', /^Ship: /],
};

test.use({dataSet: 'demo', viewport: {width: 360, height: 740}});

async function waitUntilLoaded(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(getHeading(page, /^(Not available|Could not load|Not downloaded)$/)).toHaveCount(0);
}

async function openLink(page, stack, login, link) {
  const target = await resolveLink(stack.staff, link);
  await (login === 'signedOut'
    ? page.goto(target)
    : signIn(page, `${login}@keelmark.test`, target));
  await expect(page).toHaveURL(target);
  await waitUntilLoaded(page);
}

async function listSeriousViolations(page) {
  // A dialog that is still fading in has less contrast than it will have.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  // Frames hold the society's documents, and their sandbox does not let axe run.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({iframes: false, resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

async function expectAccessibleInBothThemes(page) {
  expect(await listSeriousViolations(page)).toEqual([]);

  const heading = page.getByRole('heading').first();
  const lightColor = await heading.evaluate(element => getComputedStyle(element).color);
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(heading).not.toHaveCSS('color', lightColor);
  expect(await listSeriousViolations(page)).toEqual([]);
}

test('every screen is checked here', () => {
  const screenNames = readdirSync(SCREENS_DIRECTORY, {recursive: true})
    .map(entry => /^(\w+)Screen$/.exec(path.basename(entry))?.[1])
    .filter(Boolean);
  const checkedNames = [...Object.values(SCREEN_LINKS).flatMap(Object.keys), 'NotAuthorised'];
  expect(new Set(checkedNames)).toEqual(new Set(screenNames));
});

for (const [login, links] of Object.entries(SCREEN_LINKS)) {
  for (const [name, link] of Object.entries(links)) {
    test(`axe finds nothing serious on ${name} (${login})`, async ({page, stack}) => {
      await openLink(page, stack, login, link);
      await expectAccessibleInBothThemes(page);
    });
  }
}

for (const [name, [login, link, role, controlName]] of Object.entries(FURTHER_STATES)) {
  test(`axe finds nothing serious on ${name}`, async ({page, stack}) => {
    await openLink(page, stack, login, link);
    await page.getByRole(role, {name: controlName, exact: true}).click();
    await waitUntilLoaded(page);
    await expectAccessibleInBothThemes(page);
  });
}

test.describe('with a user who has no role', () => {
  test.use({dataSet: 'shared'});

  test('axe finds nothing serious on NotAuthorised', async ({page, stack}) => {
    const email = 'no-role-axe@keelmark.test';
    await createUserClient(stack.backend, stack.staff, {email, role: null});
    await signIn(page, email);
    await expect(getButton(page, 'Check again')).toBeVisible();
    await expectAccessibleInBothThemes(page);
  });
});
