import type { Page } from '@playwright/test';

import { expect, getButton, getShownText, launchApp, openTab, test } from './fixtures';

async function openWord(page: Page, hanzi: string) {
  await page.getByRole('searchbox').fill(hanzi);
  await getButton(page, new RegExp(`^${hanzi} `)).click();
}

async function openNewDeck(page: Page, words: string[]) {
  for (const [index, hanzi] of words.entries()) {
    await openWord(page, hanzi);
    await getButton(page, 'Add to deck').click();
    await getButton(page.getByRole('dialog'), index === 0 ? 'Create deck' : /^My words/).click();
    await getButton(page, 'Back').click();
  }
  await openTab(page, 'Decks');
  await getButton(page, /^My words/).click();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Library');
});

test('acceptance 1: an HSK 1 word has glosses, and its clip plays to the end', async ({ page }) => {
  await getButton(page, 'Level').click();
  await page.getByRole('radio', { name: 'HSK 1' }).click();
  await getButton(page, '我 wǒ HSK 1 I; me yo; me').click();
  await page.evaluate(() => {
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener(
        'ended',
        () => (window.endedClip = { url: this.src, seconds: this.currentTime }),
      );
      return play.call(this);
    };
  });
  await getButton(page, 'Play 我').click();
  const endedClip = await (await page.waitForFunction(() => window.endedClip)).jsonValue();
  expect(endedClip.url).toMatch(/\/audio\/words\/w\/wo3\.mp3$/);
  expect(endedClip.seconds).toBeGreaterThan(0.2);
});

test('a clip that cannot be loaded shows a toast', async ({ page }) => {
  await page.route('**/*.mp3', route => route.abort());
  await openWord(page, '茶');
  await getButton(page, 'Play 茶').click();
  await expect(page.getByRole('alert')).toHaveText('The audio could not be played.');
});

test('acceptance 11: a word without an HSK 2.0 level has only the HSK 3.0 label', async ({
  page,
}) => {
  await openWord(page, '白天');
  await expect(getShownText(page, /^HSK [23]\.0/)).toHaveText(['HSK 3.0 · level 1']);
});

test('a word of both lists has both labels', async ({ page }) => {
  await openWord(page, '包子');
  await expect(getShownText(page, /^HSK [23]\.0/)).toHaveText([
    'HSK 3.0 · level 1',
    'HSK 2.0 · level 4',
  ]);
});

test('the star filter lists only starred words', async ({ page }) => {
  await getButton(page, 'Star 是').click();
  await page.getByRole('checkbox', { name: 'Starred' }).click();
  await expect(getButton(page, /^(Star|Unstar) /)).toHaveCount(1);
  await expect(getButton(page, 'Unstar 是')).toBeVisible();
});

test('a paused deck supplies no new cards', async ({ page }) => {
  await openTab(page, 'Decks');
  await getButton(page, /^HSK 1 /).click();
  await getButton(page, 'Pause').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Today');
  await expect(getShownText(page, 'No decks yet')).toBeVisible();
});

test('a user deck can be renamed, but not to a name that is taken', async ({ page }) => {
  await openNewDeck(page, ['茶']);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Deck name' }).fill('hsk 1');
  await getButton(page, 'Save').click();
  await expect(getShownText(page, 'A deck with this name already exists.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Deck name' }).fill('Drinks');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Drinks' })).toBeVisible();
});

test('a card can be removed from a user deck', async ({ page }) => {
  await openNewDeck(page, ['茶', '水']);
  await getButton(page, 'Remove 茶 from the deck').click();
  await getButton(page, 'Remove').click();
  await expect(getShownText(page, '0 of 1 card started')).toBeVisible();
});

test('a user deck can be deleted', async ({ page }) => {
  await openNewDeck(page, ['茶']);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete deck').click();
  await getButton(page, 'Delete').click();
  await expect(getShownText(page, /^None yet/)).toBeVisible();
});

test('a grammar point found by search shows its pattern and two examples', async ({ page }) => {
  await openTab(page, 'Grammar');
  await page.getByRole('searchbox').fill('比');
  await getButton(page, /比/).first().click();
  await expect(getShownText(page, /\+ 比 \+/).first()).toBeVisible();
  await expect(getButton(page, 'Play example')).toHaveCount(2);
});

test('a chengyu found by pinyin can be added to a deck', async ({ page }) => {
  await openTab(page, 'Chengyu');
  await page.getByRole('searchbox').fill('huashe');
  await getButton(page, /^画蛇添足/).click();
  await getButton(page, 'Add to deck').click();
  await getButton(page, 'Create deck').click();
  await expect(page.getByRole('alert')).toHaveText('Added to “My words”');
});
