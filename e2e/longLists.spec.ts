import {expect, test} from './support/fixtures';
import {getButton, getRecordCards, openTab, signIn} from './support/screens';

const MAX_RENDERED_COUNT = 30;
const SCROLL_DISTANCE = 4000;

// The demo owner has over 100 due dates.
test.use({dataSet: 'demo'});

test.beforeEach(async ({page}) => {
  await signIn(page, 'owner@keelmark.test', '/due');
  await getRecordCards(page).first().hover();
  await page.mouse.wheel(0, SCROLL_DISTANCE);
  await expect(getButton(page, 'Export')).not.toBeInViewport();
  await expect(getRecordCards(page).filter({hasText: /^Overdue/})).toHaveCount(0);
});

test('a covered list does not render all its rows', async ({page}) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Change password').click();
  await expect(getButton(page, 'Save')).toBeVisible();

  expect(await page.getByTestId('record-card').count()).toBeLessThan(MAX_RENDERED_COUNT);
});

test('a list keeps its position while one of its rows is open', async ({page}) => {
  // Rows are recycled, so only its text identifies one.
  const cardText = await getRecordCards(page).first().textContent();
  const card = getRecordCards(page).filter({hasText: cardText});

  await card.click();
  await getButton(page, 'Back').click();

  await expect(card).toBeInViewport();
});

test('a new filter starts the list at its top', async ({page}) => {
  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', {name: '12 months'}).click();
  await getButton(page, /^Show \d+ items$/).click();

  await expect(getButton(page, 'Export')).toBeInViewport();
});
