import {
  disconnectApi,
  listDeviceFiles,
  listNotifications,
  readStorageText,
  reconnectApi,
  waitUntilShipStored,
} from './support/device';
import {expect, test} from './support/fixtures';
import {
  closeScreens,
  enableReminders,
  expectSamplePdf,
  OFFLINE_BANNER,
  OFFLINE_COPY_LABEL,
  saveCertificateCopy,
} from './support/flows';
import {getRelativeDate} from './support/recordFactory';
import {
  confirmDialog,
  getButton,
  getHeading,
  getRecordCards,
  getShipCards,
  getText,
  openCertificateCopy,
  openShip,
  openTab,
  signIn,
} from './support/screens';

const SECTION_CONTENTS = {
  'Survey status': 'As of last survey: 1 Jun 2022, Aden',
  Certificates: '5 days overdue',
  Schedule: 'Overdue',
  Recommendations: 'R-01',
  'Endorsement sheet': 'Hull examination',
  History: 'Hull examination',
  Checklists: 'Hull checklist',
  Reports: 'Survey report',
  Attachments: 'No attachments yet.',
};

let ship;
let certificate;
let report;

test.beforeEach(async ({page, factory}) => {
  const owner = await factory.createOwner();
  ship = await factory.createGrantedShip(owner);
  certificate = await factory.createCertificateWithCopy(ship, {expiryDate: getRelativeDate(35)});
  report = await factory.createDocument(ship);
  await factory.createRecommendation(ship);
  await factory.createPublishedVisit(ship);
  await signIn(page, owner.email);
});

test.describe('with a saved certificate copy', () => {
  test.beforeEach(async ({page}) => {
    await saveCertificateCopy(page, ship, certificate);
    await waitUntilShipStored(page, ship, ['attachments']);
  });

  test('acceptance check 10: in airplane mode the copy opens and Add attachment is disabled', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    await openShip(page, ship.name);

    await openTab(page, 'Attachments');
    await expect(getButton(page, 'Add attachment')).toBeDisabled();
    await expect(getText(page, /^Needs a connection/)).toBeVisible();

    await openCertificateCopy(page, certificate.title);
    await expect(getText(page, OFFLINE_COPY_LABEL)).toBeVisible();
    await expectSamplePdf(page);
  });

  test('a restart 40 days later with no signal opens every section, and the copy twice', async ({
    page,
  }) => {
    await expect(getShipCards(page)).toHaveText([/OK35 days left/]);
    await disconnectApi(page);
    await page.clock.install({time: `${getRelativeDate(40)}T12:00Z`});
    await page.goto('/');
    await expect(getShipCards(page)).toHaveText([/Overdue5 days overdue/]);

    await openShip(page, ship.name);
    for (const [section, content] of Object.entries(SECTION_CONTENTS)) {
      await openTab(page, section);
      await expect(getText(page, new RegExp(content))).toBeVisible();
      await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
    }
    await openCertificateCopy(page, certificate.title);
    await expectSamplePdf(page);
    await closeScreens(page, 1);
    await getButton(page, 'View copy').click();

    await expectSamplePdf(page);
    await expect(getText(page, OFFLINE_COPY_LABEL)).toBeVisible();
    expect(await listDeviceFiles(page)).toEqual([`${certificate.documentId}.pdf`]);
  });

  test("the copy survives a change of the app's root directory", async ({page}) => {
    await page.evaluate(() => localStorage.setItem('keelmark.dev.containerId', 'updated'));
    await disconnectApi(page);

    await page.goto(`/ships/${ship.id}/certificates`);
    await expect(getRecordCards(page)).toContainText(['Saved offline']);
    await openCertificateCopy(page, certificate.title);

    await expectSamplePdf(page);
  });

  test('a revoked ship leaves the device at the next contact', async ({page, stack}) => {
    await enableReminders(page);
    await expect.poll(() => listNotifications(page, 'scheduled')).toHaveLength(1);

    await stack.staff.delete(`/grants/${ship.grantId}`);
    await page.reload();

    await expect(getHeading(page, 'No ships assigned to your account.')).toBeVisible();
    await expect.poll(() => listDeviceFiles(page)).toEqual([]);
    await expect.poll(() => listNotifications(page, 'scheduled')).toEqual([]);
    await expect.poll(() => readStorageText(page)).not.toContain(ship.id);
  });

  test('Settings shows the space used and clears it', async ({page}) => {
    await openTab(page, 'Settings');
    await getText(page, '1 document · 1 KB').click();
    await confirmDialog(page, 'Clear');

    await expect(getText(page, 'No documents on this device')).toBeVisible();
    await expect.poll(() => listDeviceFiles(page)).toEqual([]);
  });
});

test('"Save ship offline" shows the size first, and carries on after a break', async ({
  page,
  context,
}) => {
  const downloadedUrls = [];
  page.on('response', response => downloadedUrls.push(response.url()));
  await page.route(`**/documents/${report.id}/file`, async route => {
    await context.setOffline(true);
    await route.abort();
  });
  await openShip(page, ship.name);
  await expect(getText(page, '2 documents · 2 KB')).toBeVisible();

  await getButton(page, 'Save ship offline').click();
  await expect(getText(page, '1 of 2 saved')).toBeVisible();
  await expect(getText(page, /^Paused/)).toBeVisible();
  await reconnectApi(page);
  await context.setOffline(false);

  await expect(getText(page, 'Saved offline')).toBeVisible();
  expect(await listDeviceFiles(page)).toHaveLength(2);
  expect(downloadedUrls.filter(url => url.endsWith('/file'))).toHaveLength(2);
});
