import type { Page } from '@playwright/test';

import {
  downloadBackup,
  expect,
  getButton,
  getShownText,
  gradeCard,
  launchApp,
  openTab,
  test,
} from './fixtures';

const MONDAY_NOON = Date.parse('2027-01-11T12:00:00+01:00');
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function setDailyLimit(page: Page, limit: number) {
  await getButton(page, /^New cards per day/).click();
  await page.getByRole('textbox', { name: 'New cards per day' }).fill(String(limit));
  await getButton(page, 'Save').click();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: MONDAY_NOON });
  await launchApp(page);
});

test('acceptance 2: Good on a new card schedules it and stores a log', async ({ page }) => {
  await getButton(page, /^Start review/).click();
  const hanzi = await gradeCard(page, 'Good');
  await expect(page.getByTestId('review-prompt')).not.toHaveText(hanzi);
  await getButton(page, 'Close').click();

  const { cardStates, reviewLogs, exportedAt } = JSON.parse(await downloadBackup(page));
  expect(cardStates).toMatchObject([{ state: 'learning', reps: 1 }]);
  expect(Date.parse(cardStates[0].due)).toBeGreaterThan(Date.parse(exportedAt));
  expect(reviewLogs).toMatchObject([{ wordId: cardStates[0].wordId, rating: 3 }]);
});

test('acceptance 3: Again on a review card is a lapse, and the card comes back', async ({
  page,
}) => {
  await getButton(page, /^Start review/).click();
  const hanzi = await gradeCard(page, 'Easy');
  await page.clock.setSystemTime(MONDAY_NOON + 7 * DAY_MS);
  await getButton(page, 'Close').click();

  await getButton(page, /^Start review 1 due/).click();
  expect(await gradeCard(page, 'Again')).toBe(hanzi);
  await page.clock.fastForward(2 * MINUTE_MS);
  await gradeCard(page, 'Easy');
  await expect(page.getByTestId('review-prompt')).toHaveText(hanzi);

  await getButton(page, 'Close').click();
  const { cardStates } = JSON.parse(await downloadBackup(page));
  expect(cardStates[0]).toMatchObject({ state: 'relearning', lapses: 1 });
});

test('acceptance 4: with a limit of 5, a deck shows exactly 5 new cards', async ({ page }) => {
  await setDailyLimit(page, 5);
  await getButton(page, /^HSK 1/).click();
  await getButton(page, 'Study').click();
  await expect(getShownText(page, '1 / 5')).toBeVisible();
  const shownWords = new Set();
  for (let count = 0; count < 5; count++) shownWords.add(await gradeCard(page, 'Good'));
  expect(shownWords.size).toBe(5);
  await expect(getShownText(page, 'Summary')).toBeVisible();
});

test('acceptance 8: with English off, a card shows only Spanish', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'English glosses' }).click();
  await openTab(page, 'Today');
  await getButton(page, /^Start review/).click();
  await getButton(page, 'Show answer').click();
  await expect(getShownText(page, /^partícula/)).toBeVisible();
  await expect(getShownText(page, /particle/)).toHaveCount(0);
});

test('acceptance 8: the last gloss language cannot be turned off', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'English glosses' }).click();
  await page.getByRole('switch', { name: 'Spanish glosses' }).click();
  await expect(page.getByRole('alert')).toHaveText('At least one gloss language must stay on.');
  await expect(page.getByRole('switch', { name: 'Spanish glosses' })).toBeChecked();
});

test('a double tap grades one card and leaves the next one hidden', async ({ page }) => {
  await getButton(page, /^Start review/).click();
  await getButton(page, 'Show answer').click();
  await getButton(page, /^Good/).click({ trial: true });
  // With the timers paused, a slow machine cannot stretch the two taps beyond a double tap.
  await page.clock.pauseAt(MONDAY_NOON + 30 * MINUTE_MS);
  await getButton(page, /^Good/).dblclick();
  await expect(getShownText(page, '2 / 20')).toBeVisible();
  await expect(getButton(page, 'Show answer')).toBeVisible();
});

test('undo from the summary shows the last card again', async ({ page }) => {
  await setDailyLimit(page, 1);
  await getButton(page, /^Start review/).click();
  const hanzi = await gradeCard(page, 'Easy');
  await expect(getShownText(page, '100%')).toBeVisible();
  await getButton(page, 'Undo last answer').click();
  await expect(page.getByTestId('review-prompt')).toHaveText(hanzi);
});

test('the summary offers to go on with a card that waits on a step', async ({ page }) => {
  await setDailyLimit(page, 1);
  await getButton(page, /^Start review/).click();
  const hanzi = await gradeCard(page, 'Good');
  await expect(getShownText(page, 'in 10 min')).toBeVisible();
  await getButton(page, 'Go on now with 1 card').click();
  await expect(page.getByTestId('review-prompt')).toHaveText(hanzi);
});

test('Today, left open overnight, shows the cards of the new day', async ({ page }) => {
  await setDailyLimit(page, 1);
  await getButton(page, /^Start review/).click();
  await gradeCard(page, 'Good');
  await getButton(page, 'Back to Today').click();
  await expect(page.getByRole('heading', { name: 'All done for now.' })).toBeVisible();
  await page.clock.fastForward(DAY_MS);
  await expect(getButton(page, 'Start review 1 due · 1 new')).toBeVisible();
});

test('a clock set back a day gives no fresh allowance', async ({ page }) => {
  await setDailyLimit(page, 1);
  await getButton(page, /^Start review/).click();
  await gradeCard(page, 'Easy');
  await page.clock.setSystemTime(MONDAY_NOON - DAY_MS);
  await page.reload();
  await expect(getShownText(page, 'Sunday, January 10')).toBeVisible();
  await expect(getButton(page, /^Start review/)).toHaveCount(0);
});
