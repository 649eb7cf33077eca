import {expect, type Page} from '@playwright/test';

import {TEST_PASSWORD} from '../../dev/support/testLogins';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', {name, exact: true});
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Screens in the background stay mounted, so a locator must exclude them. */
function getForeground(page: Page) {
  return page.locator(':not([aria-hidden="true"] *):visible');
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).and(getForeground(page));
}

export function getShipCards(page: Page) {
  return page.getByTestId('ship-card').and(getForeground(page));
}

export function getRecordCards(page: Page) {
  return page.getByTestId('record-card').and(getForeground(page));
}

export function getViewerContent(page: Page) {
  return page.frameLocator('iframe:visible').locator('body');
}

/** Submits the Sign in screen that is showing, and waits until it has closed. */
export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Sign in')).toBeHidden();
}

/** Opens the app at the link `path` and signs in. */
export async function signIn(page: Page, email: string, path = '/') {
  await page.goto(path);
  await submitSignIn(page, email);
}

export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

export async function confirmDialog(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', {name, exact: true}).click();
}

export async function openTab(page: Page, name: string) {
  const tab = page.getByRole('tab', {name, exact: true});
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}

export async function openShip(page: Page, name: string) {
  await getShipCards(page).filter({hasText: name}).click();
  await expect(getHeading(page, name)).toBeVisible();
}

/** Opens the copy of a certificate from any of its ship's tabs. */
export async function openCertificateCopy(page: Page, title: string) {
  await openTab(page, 'Certificates');
  await getRecordCards(page).filter({hasText: title}).first().click();
  await getButton(page, 'View copy').click();
}

/** Presses the button `name`, and answers the file picker with `file`. */
export async function pickFile(page: Page, name: string, file: {name: string; buffer: Buffer}) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, name).click(),
  ]);
  await chooser.setFiles({...file, mimeType: 'application/octet-stream'});
}
