import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';

import {getButton} from './screens';

export const EXPORT_BUTTONS = {xlsx: /Excel workbook/, csv: /CSV file/, ics: /iCalendar/};

/** Presses the button `name`, and returns the file that reaches the share sheet. */
export async function receiveSharedFile(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, name).click(),
  ]);
  return {name: download.suggestedFilename(), bytes: await readFile(await download.path())};
}

/** Starts and ends on Due dates. */
export async function exportDueTable(page: Page, format) {
  await getButton(page, 'Export').click();
  return receiveSharedFile(page, EXPORT_BUTTONS[format]);
}
