import {EXPORT_FORMATS} from '@keelmark/core';

import {
  createEntry,
  readExportEntries,
  readReportEntries,
  selectExportedFields,
  sortEntries,
} from '../server/test/support/deadlineReaders';
import {
  fetchFile,
  HOSTILE_SHIP_NAME,
  readPdfText,
  readXlsxRows,
} from '../server/test/support/fileReaders';
import {listDeviceFiles} from './support/device';
import {expect, test} from './support/fixtures';
import {getRelativeDate} from './support/recordFactory';
import {
  getButton,
  getHeading,
  getRecordCards,
  getText,
  getViewerContent,
  signIn,
} from './support/screens';
import {EXPORT_BUTTONS, exportDueTable, receiveSharedFile} from './support/sharing';

/** Each answers with status 200, as a dropped connection and a portal do on a phone. */
const DAMAGED_RESPONSES = {
  'a cut download': async route => {
    const response = await route.fetch();
    const body = (await response.body()).subarray(0, -20);
    await route.fulfill({headers: {etag: response.headers().etag}, body});
  },
  "a captive portal's page": route =>
    route.fulfill({contentType: 'text/html', body: '<!doctype html><title>Port Wi-Fi</title>'}),
};

test('an export holds the rows of the chosen states and ships', async ({page, factory}) => {
  const owner = await factory.createOwner();
  for (const [name, dayCounts] of [
    [HOSTILE_SHIP_NAME, [-5, 200]],
    ['Borealis', [10]],
    ['Calypso', [-5]],
  ]) {
    const ship = await factory.createGrantedShip(owner, {name});
    for (const dayCount of dayCounts) {
      await factory.createSurvey(ship, {dueDate: getRelativeDate(dayCount)});
    }
  }
  await signIn(page, owner.email, '/due');
  await getButton(page, 'Filter').click();
  for (const name of ['Overdue', 'Due soon', HOSTILE_SHIP_NAME, 'Borealis']) {
    await page.getByRole('checkbox', {name}).click();
  }
  await getButton(page, 'Show 2 items').click();
  await expect(getRecordCards(page).filter({hasText: HOSTILE_SHIP_NAME})).toHaveCount(1);

  const file = await exportDueTable(page, 'xlsx');

  expect(file.name).toMatch(/^Due dates \d{4}-\d\d-\d\d\.xlsx$/);
  expect(await readXlsxRows(file.bytes)).toMatchObject([
    {Ship: HOSTILE_SHIP_NAME, State: 'Overdue'},
    {Ship: 'Borealis', State: 'Due soon'},
  ]);
});

test('an export ends with the chosen period', async ({page, factory}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  for (const dayCount of [10, 200]) {
    await factory.createSurvey(ship, {dueDate: getRelativeDate(dayCount)});
  }
  await signIn(page, owner.email, '/due');
  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', {name: '3 months'}).click();
  await getButton(page, 'Show 1 item').click();

  const file = await exportDueTable(page, 'xlsx');

  expect(await readXlsxRows(file.bytes)).toMatchObject([{State: 'Due soon'}]);
});

test('the report opens in the viewer, and is shared with memoranda if chosen', async ({
  page,
  factory,
}) => {
  const {owner, ship} = await factory.createOwnerWithShip({name: HOSTILE_SHIP_NAME});
  const memorandum = await factory.createRecommendation(ship, {kind: 'memorandum'});
  await signIn(page, owner.email, `/ships/${ship.id}/status`);

  await getButton(page, 'Status report (PDF)').click();
  await expect(getViewerContent(page)).toContainText(HOSTILE_SHIP_NAME);
  await expect(getViewerContent(page)).toContainText('Memoranda not included');
  await page.getByRole('checkbox', {name: 'Memoranda'}).click();
  await expect(getViewerContent(page)).toContainText(memorandum.text);

  const file = await receiveSharedFile(page, 'Share');
  expect(await readPdfText(file.bytes)).toContain(memorandum.text);
});

for (const [name, respond] of Object.entries(DAMAGED_RESPONSES)) {
  test(`${name} is not shared as an export, and a retry is`, async ({page, factory}) => {
    const {owner, ship} = await factory.createOwnerWithShip();
    await factory.createCertificate(ship);
    const downloads = [];
    page.on('download', download => downloads.push(download));
    await page.route('**/fleet/due.csv*', respond, {times: 1});
    await signIn(page, owner.email, '/due');
    await getButton(page, 'Export').click();

    await getButton(page, EXPORT_BUTTONS.csv).click();

    await expect(getText(page, /^(Needs a connection|Something went wrong)/)).toBeVisible();
    expect(await listDeviceFiles(page)).toEqual([]);
    const file = await receiveSharedFile(page, EXPORT_BUTTONS.csv);
    expect(await readExportEntries('csv', file.bytes)).toHaveLength(1);
    expect(downloads).toHaveLength(1);
  });
}

test('a cut report cannot be shared', async ({page, factory}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  await page.route('**/status.pdf*', DAMAGED_RESPONSES['a cut download']);

  await signIn(page, owner.email, `/ships/${ship.id}/status/report`);

  await expect(getHeading(page, 'Document could not be loaded. Retry')).toBeVisible();
  await expect(getButton(page, 'Share')).toBeHidden();
});

test.describe('on the demo fleet', () => {
  test.use({dataSet: 'demo'});

  test('the due table, its exports and the reports agree item for item', async ({page, stack}) => {
    const today = getRelativeDate(0);
    await page.clock.setSystemTime(`${today}T12:00:00Z`);
    await signIn(page, 'manager@keelmark.test', '/due');
    const files = {};
    for (const format of EXPORT_FORMATS) {
      files[format] = (await exportDueTable(page, format)).bytes;
    }

    const rows = page.getByTestId('table-row');
    const rowCount = (await readXlsxRows(files.xlsx)).length;
    // The table is virtualised, so the window is made tall enough to show every row.
    await page.setViewportSize({width: 1100, height: rowCount * 100});
    await expect(rows).toHaveCount(rowCount);
    const cells = await rows.evaluateAll(elements =>
      elements.map(row => [...row.children].map(cell => cell.textContent)),
    );
    const screenEntries = cells.map(([shipName, item, dueDate, , , state]) =>
      createEntry(shipName, item, dueDate, state),
    );

    for (const format of EXPORT_FORMATS) {
      expect(sortEntries(await readExportEntries(format, files[format]))).toEqual(
        sortEntries(selectExportedFields(format, screenEntries)),
      );
    }
    const reportEntries = [];
    const {items: ships} = await stack.staff.get('/ships');
    for (const {id, name} of ships.filter(ship =>
      cells.some(([shipName]) => shipName === ship.name),
    )) {
      const report = await fetchFile(stack.staff, `/ships/${id}/status.pdf?today=${today}`);
      reportEntries.push(...(await readReportEntries(name, report)));
    }
    expect(sortEntries(reportEntries)).toEqual(sortEntries(screenEntries));
  });
});
