import {expect, type Page} from '@playwright/test';

import {STAFF_EMAIL} from '../../dev/support/testLogins';
import {API_PATTERN, disconnectApi, reconnectApi} from '../support/device';
import {confirmDialog, getButton, getField, getText, signIn} from '../support/screens';

export function openConsole(page: Page, path = '') {
  return signIn(page, STAFF_EMAIL, `/admin${path}`);
}

export function getRow(page: Page, text: string | RegExp) {
  return page.getByRole('button').filter({hasText: text});
}

export function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', {name, exact: true});
}

/** The error within the field whose label is `label`. */
export function getFieldError(page: Page, label: string) {
  return getText(page, label).locator('../..').locator('> [role="alert"]');
}

export function getFieldChanges(page: Page) {
  return page.getByTestId('field-change');
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

export async function expectFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(getField(page, label)).toHaveValue(value);
  }
}

export function selectOption(page: Page, name: string, label: string) {
  return page.getByRole('combobox', {name, exact: true}).selectOption({label});
}

/** Searches for `text` in the sheet of the field or button `label`, and chooses the match. */
export async function chooseBySearch(page: Page, label: string, text: string) {
  await getButton(page, new RegExp(`^${label}(:|$)`)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(text);
  await sheet.getByRole('button').filter({hasText: text}).click();
  await expect(sheet).toBeHidden();
}

/** Submits the form that is showing, and waits until it has closed. */
export async function saveForm(page: Page, submitLabel = 'Save') {
  await getButton(page, submitLabel).click();
  await expect(getButton(page, submitLabel)).toBeHidden();
}

export async function deleteRecord(page: Page, entityName: string) {
  await getButton(page, `Delete ${entityName}`).click();
  await confirmDialog(page, 'Delete');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Starts and ends in the visit editor. */
export async function publishVisit(page: Page) {
  await getButton(page, 'Review and publish').click();
  await getButton(page, 'Publish survey').click();
  await expect(getButton(page, 'Unpublish')).toBeVisible();
}

/** Presses Save while writes to `path` fail with status 503, and then reconnects. */
export async function saveWithFailure(page: Page, path: string) {
  await page.route(API_PATTERN, (route, request) =>
    request.method() !== 'GET' && request.url().includes(path)
      ? route.fulfill({status: 503})
      : route.continue(),
  );
  await getButton(page, 'Save').click();
  await recoverFromFailure(page);
}

async function recoverFromFailure(page: Page) {
  await expect(getText(page, 'Needs a connection').first()).toBeVisible();
  // The device reports a reconnection only after it has itself detected the loss.
  await disconnectApi(page);
  await Promise.all([
    page.waitForEvent('requestfailed', request => request.url().endsWith('/health')),
    page.evaluate(() => window.dispatchEvent(new Event('offline'))),
  ]);
  await reconnectApi(page);
}

/** Runs `action`, whose write reaches the server but gets no response, and then reconnects. */
export async function loseResponse(page: Page, action: () => Promise<void>) {
  await page.route(API_PATTERN, async (route, request) => {
    if (request.method() === 'GET') {
      return route.continue();
    }
    await route.fetch();
    return route.abort('connectionreset');
  });
  await action();
  await recoverFromFailure(page);
}

export function createDraftVisit({staff}, ship, fields = {}) {
  return staff.post(`/ships/${ship.id}/surveys`, {date: '2024-06-01', port: 'Santos', ...fields});
}

export function fetchStatus({staff}, ship) {
  return staff.get(`/ships/${ship.id}/status`);
}
