import {expect, type Page} from '@playwright/test';

import {getButton, getViewerContent, openCertificateCopy, openShip, openTab} from './screens';

export const OFFLINE_BANNER = /^Offline — last updated /;
export const OFFLINE_COPY_LABEL = /^Offline copy, downloaded /;

export async function expectSamplePdf(page: Page) {
  await expect(getViewerContent(page)).toContainText('Keelmark sample document');
}

/** Presses Back `screenCount` times. Back leads from any tab of a ship to its Overview. */
export async function closeScreens(page: Page, screenCount: number) {
  for (let index = 0; index < screenCount; index++) {
    const url = page.url();
    await getButton(page, 'Back').click();
    await expect(page).not.toHaveURL(url);
  }
}

/** Starts and ends on Fleet. */
export async function saveCertificateCopy(page: Page, ship, certificate) {
  await openShip(page, ship.name);
  await openCertificateCopy(page, certificate.title);
  await getButton(page, 'Save offline').click();
  await expect(getButton(page, 'Saved offline')).toBeVisible();
  await closeScreens(page, 4);
}

export function getReminderSwitch(page: Page) {
  return page.getByRole('switch', {name: 'Due date reminders'});
}

/** Starts and ends on Fleet. */
export async function enableReminders(page: Page) {
  await page.context().grantPermissions(['notifications']);
  await openTab(page, 'Settings');
  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PATCH'),
    getReminderSwitch(page).click(),
  ]);
  await openTab(page, 'Fleet');
}
