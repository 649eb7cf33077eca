import sharp from 'sharp';

import {SAMPLE_PDF} from '../dev/fakeApi/seed/samplePdf';
import {listDeviceFiles} from './support/device';
import {expect, test} from './support/fixtures';
import {expectSamplePdf} from './support/flows';
import {
  confirmDialog,
  getButton,
  getField,
  getHeading,
  getText,
  openShip,
  pickFile,
  signIn,
} from './support/screens';

const MEBIBYTE = 1024 * 1024;

/** The sample PDF, padded with white space before its trailer. */
function createPdfFile(sizeBytes = SAMPLE_PDF.length) {
  const padding = ' '.repeat(sizeBytes - SAMPLE_PDF.length);
  return {
    name: 'plan.pdf',
    buffer: Buffer.from(SAMPLE_PDF.toString().replace('trailer', `${padding}trailer`)),
  };
}

async function fillForm(page, file, title) {
  await pickFile(page, 'Files', file);
  await expect(getField(page, 'Title')).not.toBeEmpty();
  await getField(page, 'Title').fill(title);
}

async function submitForm(page) {
  await getButton(page, 'Upload').click();
  await expect(getHeading(page, 'Attachments')).toBeVisible();
}

test('acceptance check 9: a flag user has no Attachments tab', async ({page, factory}) => {
  const {ship} = await factory.createOwnerWithShip({flagCode: 'TV'});
  await signIn(page, (await factory.createUser({role: 'flag', flagCode: 'TV'})).email);

  await openShip(page, ship.name);

  await expect(page.getByRole('tab', {name: 'Reports'})).toBeVisible();
  await expect(page.getByText('Attachments')).toHaveCount(0);
});

test.describe('an owner', () => {
  let attachmentsPath;

  async function listAttachments({staff}) {
    return (await staff.get(attachmentsPath)).items;
  }

  test.beforeEach(async ({page, factory}) => {
    const {owner, ship} = await factory.createOwnerWithShip();
    attachmentsPath = `/ships/${ship.id}/attachments`;
    await signIn(page, owner.email, attachmentsPath);
    await getButton(page, 'Add attachment').click();
  });

  test('acceptance check 7: adds a 3 MB PDF, which reopens after a restart', async ({page}) => {
    await fillForm(page, createPdfFile(3 * MEBIBYTE), 'Bunker plan');
    await submitForm(page);
    await expect(getButton(page, /Bunker plan.*3 MB/)).toBeVisible();

    await page.goto(attachmentsPath);
    await getText(page, 'Bunker plan').click();

    await expectSamplePdf(page);
  });

  test('acceptance check 8: cannot add a 25 MB file, and nothing is stored', async ({
    page,
    stack,
  }) => {
    await getField(page, 'Title').fill('Drawings');
    await pickFile(page, 'Files', createPdfFile(25 * MEBIBYTE));
    await getButton(page, 'Upload').click();

    await expect(getText(page, 'File exceeds 20 MB')).toBeVisible();
    expect(await listAttachments(stack)).toEqual([]);
    expect(await listDeviceFiles(page)).toEqual([]);
  });

  test('cannot add a file whose bytes are of another type, and no copy stays', async ({page}) => {
    await pickFile(page, 'Files', {name: 'notes.pdf', buffer: Buffer.from('Plain text')});

    await expect(getText(page, 'Only PDF, JPEG and PNG files can be attached')).toBeVisible();
    expect(await listDeviceFiles(page)).toEqual([]);
  });

  test('sends a large photo at 2,000 px, and sees its thumbnail', async ({page, stack}) => {
    const photo = sharp({create: {width: 4000, height: 3000, channels: 3, background: 'navy'}});
    await fillForm(page, {name: 'deck.jpg', buffer: await photo.jpeg().toBuffer()}, 'Deck');
    await submitForm(page);

    await expect(page.getByRole('img', {name: 'Thumbnail'})).toBeVisible();
    const [{id}] = await listAttachments(stack);
    const response = await stack.staff.send('GET', `/attachments/${id}/file`);
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
      width: 2000,
      height: 1500,
    });
  });

  test('retries an upload whose response was lost, without a duplicate', async ({page, stack}) => {
    // Playwright cannot replay a request that holds a file, so Chromium drops the response itself.
    const session = await page.context().newCDPSession(page);
    session.on('Fetch.requestPaused', ({requestId}) =>
      session.send('Fetch.failRequest', {requestId, errorReason: 'ConnectionReset'}),
    );
    await fillForm(page, createPdfFile(), 'Bunker plan');
    await session.send('Fetch.enable', {
      patterns: [{urlPattern: `*/api${attachmentsPath}`, requestStage: 'Response'}],
    });
    await Promise.all([
      page.waitForEvent('requestfailed', request => request.method() === 'POST'),
      getButton(page, 'Upload').click(),
    ]);
    await session.send('Fetch.disable');
    await expect(getField(page, 'Title')).toHaveValue('Bunker plan');
    expect(await listAttachments(stack)).toHaveLength(1);

    await getField(page, 'Title').fill('Bunker plan, revised');
    await submitForm(page);

    expect(await listAttachments(stack)).toMatchObject([{title: 'Bunker plan, revised'}]);
  });

  test('is asked before typed text is discarded', async ({page}) => {
    await getField(page, 'Title').fill('Bunker plan');

    await getButton(page, 'Back').click();
    await confirmDialog(page, 'Keep editing');

    await expect(getField(page, 'Title')).toHaveValue('Bunker plan');
  });

  test('renames an attachment', async ({page}) => {
    await fillForm(page, createPdfFile(), 'Bunker plan');
    await submitForm(page);

    await getButton(page, 'Rename Bunker plan').click();
    await getField(page, 'Title').fill('Docking plan');
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Rename Docking plan')).toBeVisible();
  });

  test('deletes an attachment and its copy after confirming', async ({page, stack}) => {
    await fillForm(page, createPdfFile(), 'Bunker plan');
    await submitForm(page);

    await getButton(page, 'Delete Bunker plan').click();
    await confirmDialog(page, 'Delete');

    await expect(getHeading(page, 'No attachments yet.')).toBeVisible();
    expect(await listAttachments(stack)).toEqual([]);
    await expect.poll(() => listDeviceFiles(page)).toEqual([]);
  });
});
