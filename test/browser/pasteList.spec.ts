// Paste list, from the text to the deck. The first three tests are acceptance check 7.
import type { Page } from '@playwright/test';

import { MAX_LIST_LINES } from '../../src/lib/limits';
import { expect, getButton, getShownText, launchApp, openTab, pickFile, test } from './fixtures';

const ACCEPTANCE_LIST = '学习\n朋友\nxyzq';

function getListField(page: Page) {
  return page.getByRole('textbox', { name: 'Word list' });
}

async function previewList(page: Page, text: string) {
  await getListField(page).fill(text);
  await getButton(page, 'Preview').click();
}

async function keepLine(page: Page, word: string, gloss: string) {
  await getButton(page, `Keep ${word}`).click();
  await page.getByRole('textbox', { name: 'Meaning' }).fill(gloss);
  await getButton(page, 'Keep word').click();
}

async function createDeck(page: Page, name = 'Week 1') {
  await getButton(page, 'Create deck').click();
  await page.getByRole('textbox', { name: 'Deck name' }).fill(name);
  await getButton(page.getByRole('dialog'), 'Create deck').click();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Library');
  await openTab(page, 'Decks');
  await getButton(page, /^Paste list/).click();
});

test('the preview shows 2 matched and 1 unmatched', async ({ page }) => {
  await previewList(page, ACCEPTANCE_LIST);
  await expect(getShownText(page, '2 matched')).toBeVisible();
  await expect(getShownText(page, '1 unmatched')).toBeVisible();
});

test('the deck has 2 cards if the unmatched line is not kept', async ({ page }) => {
  await previewList(page, ACCEPTANCE_LIST);
  await createDeck(page);
  await expect(getShownText(page, '0 of 2 cards started')).toBeVisible();
});

test('the deck has 3 cards if the unmatched line is kept', async ({ page }) => {
  await previewList(page, ACCEPTANCE_LIST);
  await keepLine(page, 'xyzq', 'my own word');
  await createDeck(page);
  await expect(getShownText(page, '0 of 3 cards started')).toBeVisible();
  await expect(getShownText(page, 'my own word')).toBeVisible();
});

test('a kept line can be skipped again', async ({ page }) => {
  await previewList(page, 'xyzq');
  await keepLine(page, 'xyzq', 'my own word');
  await getButton(page, 'Skip xyzq').click();
  await expect(getButton(page, 'Create deck')).toBeDisabled();
});

test('a kept line needs a gloss', async ({ page }) => {
  await previewList(page, 'xyzq');
  await keepLine(page, 'xyzq', ' ');
  await expect(getShownText(page, 'Enter a meaning.')).toBeVisible();
});

test('a kept line survives an edit of the list', async ({ page }) => {
  await previewList(page, 'xyzq');
  await keepLine(page, 'xyzq', 'my own word');
  await getButton(page, 'Back').click();
  await previewList(page, ACCEPTANCE_LIST);
  await expect(getShownText(page, 'my own word')).toBeVisible();
});

test('the deck gets the reading chosen in the preview', async ({ page }) => {
  await previewList(page, '长\tzhang3');
  await getButton(page, 'Change the reading of 长').click();
  await expect(page.getByRole('radio', { name: /zhǎng/ })).toBeChecked();
  await page.getByRole('radio', { name: /cháng/ }).click();
  await createDeck(page);
  await expect(getButton(page, /^长 cháng/)).toBeVisible();
});

test('the card shows the gloss of its line', async ({ page }) => {
  await previewList(page, '茶\twhat Ana drinks');
  await createDeck(page);
  await getButton(page, 'Study').click();
  await getButton(page, 'Show answer').last().click();
  await expect(getShownText(page, 'what Ana drinks')).toBeVisible();
});

test('a list pasted from a deck adds its new words to that deck', async ({ page }) => {
  await previewList(page, ACCEPTANCE_LIST);
  await createDeck(page);
  await getButton(page, 'Paste list').click();
  await previewList(page, '朋友\n茶');
  await getButton(page, 'Add to deck').click();
  await expect(getShownText(page, '0 of 3 cards started')).toBeVisible();
});

test('an opened file is added under the typed text', async ({ page }) => {
  await getListField(page).fill('茶');
  await pickFile(page, getButton(page, 'Open file'), '学习,to study\n朋友,friend');
  await expect(getListField(page)).toHaveValue('茶\n学习,to study\n朋友,friend');
});

test('the preview of the longest list renders only some of its rows', async ({ page }) => {
  const lines = Array.from({ length: MAX_LIST_LINES }, (_, index) => `xyzq${index}`);
  await pickFile(page, getButton(page, 'Open file'), lines.join('\n'));
  await expect(getShownText(page, '20,000 unmatched')).toBeVisible();
  expect(await getButton(page, /^Keep xyzq/).count()).toBeLessThan(500);
});

test('a longer list is refused', async ({ page }) => {
  await pickFile(page, getButton(page, 'Open file'), '学习\n'.repeat(MAX_LIST_LINES + 1));
  await expect(getShownText(page, /at most 20,000 lines/)).toBeVisible();
});

test('leaving with an unsaved list asks first', async ({ page }) => {
  await getListField(page).fill('茶');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getListField(page)).toHaveValue('茶');
});
