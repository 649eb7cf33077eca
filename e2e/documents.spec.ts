import {expect, test} from './support/fixtures';
import {expectSamplePdf} from './support/flows';
import {getButton, getHeading, getViewerContent, signIn} from './support/screens';

const HOSTILE_LINES = [
  '<script>parent.document.title = "injected"</script>',
  '<img src="/tracker.png" onerror="alert(1)">',
  '[Open](javascript:alert(1))',
  '![Photo](/tracker.png)',
  '<https://example.test/>',
];

test('a Markdown report is formatted, and its HTML, links and images stay text', async ({
  page,
  factory,
}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  const report = await factory.createDocument(ship, {
    text: ['# Findings', ...HOSTILE_LINES].join('\n\n'),
  });

  await signIn(page, owner.email, `/ships/${ship.id}/documents/${report.id}`);

  const content = getViewerContent(page);
  await expect(content.locator('h1')).toHaveText('Findings');
  await expect(content.locator('p')).toHaveText(HOSTILE_LINES);
  await expect(content.locator('script, img, a')).toHaveCount(0);
});

test('a failed download opens on Retry', async ({page, factory}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  const report = await factory.createDocument(ship);
  await page.route('**/file', route => route.abort(), {times: 1});
  await signIn(page, owner.email, `/ships/${ship.id}/documents/${report.id}`);
  await expect(getHeading(page, 'Document could not be loaded. Retry')).toBeVisible();

  await getButton(page, 'Retry').click();

  await expectSamplePdf(page);
});

test('a document is shared under a readable name', async ({page, factory}) => {
  const {owner, ship} = await factory.createOwnerWithShip();
  const report = await factory.createDocument(ship, {title: 'Hull / deck report'});
  await signIn(page, owner.email, `/ships/${ship.id}/documents/${report.id}`);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share').click(),
  ]);

  expect(download.suggestedFilename()).toBe('Hull deck report.pdf');
});
