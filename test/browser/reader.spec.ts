import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getReadingText,
  getShownText,
  gradeCard,
  launchApp,
  openTab,
  pickFile,
  saveText,
  test,
} from './fixtures';

/** One unbroken paragraph of 50,000 characters in which every sentence starts with its number. */
const LONG_TEXT = Array.from({ length: 5000 }, (_, index) => `${1000 + index}我喜欢喝水。`).join(
  '',
);

async function tapWord(page: Page, text: string) {
  await getButton(getReadingText(page), text).first().click();
}

async function chooseMenuItem(page: Page, name: string) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { level: 'Choose later' });
});

test('acceptance 5: a tap shows tone-coloured pinyin and a gloss', async ({ page }) => {
  await saveText(page, '我喜欢喝茶。');
  await tapWord(page, '喜欢');
  const sheet = page.getByTestId('word-sheet');
  await expect(sheet.getByText('xǐ', { exact: true })).toHaveCSS('color', 'rgb(53, 122, 11)');
  await expect(sheet.getByText('huan', { exact: true })).toHaveCSS('color', 'rgb(104, 108, 115)');
  await expect(sheet).toContainText('to like');
  await expect(getShownText(page, '0% known')).toBeVisible();
});

test('acceptance 6: marking every word known gives 100%', async ({ page }) => {
  await saveText(page, '我喜欢喝茶。他姓\u{20BB7}。');
  for (const word of await getReadingText(page).getByRole('button').all()) {
    await word.click();
    await getButton(page, 'Mark known').click();
  }
  await expect(getShownText(page, '100% known')).toBeVisible();
});

test('a chosen split is kept after a reload', async ({ page }) => {
  await saveText(page, '他研究生命的起源');
  await tapWord(page, '命');
  await getButton(page.getByTestId('word-alternatives'), /^生命/).click();
  await page.reload();
  await getButton(page, /^他研究生命/).click();
  await expect(getReadingText(page).getByRole('button')).toHaveText([
    '他',
    '研究',
    '生命',
    '的',
    '起源',
  ]);
});

test('a defined name is matched at each occurrence', async ({ page }) => {
  await saveText(page, '林小禾来了。我认识林小禾。');
  await tapWord(page, '林');
  await getButton(page, 'Define your own word').click();
  await page.getByRole('radio', { name: '林小禾', exact: true }).click();
  await page.getByRole('textbox', { name: 'Meaning' }).fill('a neighbor');
  await getButton(page, 'Save').click();
  await expect(getButton(getReadingText(page), '林小禾')).toHaveCount(2);
});

test('marking the rest known can be undone', async ({ page }) => {
  await saveText(page, '我喜欢猫。');
  await chooseMenuItem(page, 'Mark the rest as known');
  await expect(getShownText(page, '100% known')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getShownText(page, '0% known')).toBeVisible();
});

test('undoing a level keeps a word that was marked by itself', async ({ page }) => {
  await saveText(page, '我喜欢');
  await tapWord(page, '我');
  await getButton(page, 'Mark known').click();
  await chooseMenuItem(page, 'Mark HSK levels as known');
  const levelCheckbox = page.getByRole('checkbox', { name: 'HSK 1' });
  await levelCheckbox.check();
  await levelCheckbox.uncheck();
  await expect(levelCheckbox).toContainText('1 of 300 marked known');
});

test('pinyin for unknown words disappears from a word that is marked known', async ({ page }) => {
  await saveText(page, '我喜欢');
  await getButton(page, 'Display').click();
  await page.getByRole('radio', { name: 'Unknown words' }).click();
  await getButton(page, 'Dismiss').click();
  await tapWord(page, '我');
  await getButton(page, 'Mark known').click();
  await expect(getReadingText(page).getByRole('button')).toHaveText(['我', 'xǐhuan喜欢']);
});

test('a deck of words to learn starts with the most frequent and shows its sentence', async ({
  page,
}) => {
  await saveText(page, '你好。我有猫，他也想养猫。');
  await getButton(page, 'Words to learn').click();
  await getButton(page, /^Make a deck of \d+ words/).click();
  await getButton(page, 'Study').click();
  await getButton(page, 'Show answer').click();
  await expect(page.getByTestId('review-prompt')).toHaveText('猫');
  await expect(getShownText(page, '我有猫，他也想养猫。')).toBeVisible();
});

test('the percentage in the list follows reviews', async ({ page }) => {
  await saveText(page, '猫，狗');
  await getButton(page, 'Words to learn').click();
  await getButton(page, 'Make a deck of 2 words').click();
  await getButton(page, 'Study').click();
  await gradeCard(page, 'Easy');
  await gradeCard(page, 'Again');
  await getButton(page, 'Back to Today').click();
  await expect(getButton(page, /^猫，狗 .* 50%$/)).toBeVisible();
});

test('a chengyu’s sheet leads to its story', async ({ page }) => {
  await saveText(page, '别画蛇添足。');
  await tapWord(page, '画蛇添足');
  await getButton(page, 'Story of this chengyu').click();
  await expect(getShownText(page, 'to draw a snake and add feet')).toBeVisible();
});

test('a text of 50,000 characters renders only the lines near the viewport', async ({ page }) => {
  await saveText(page, LONG_TEXT);
  await expect(getReadingText(page).getByText('1000', { exact: true })).toBeVisible();
  expect(await getReadingText(page).getByRole('button').count()).toBeLessThan(500);
});

test('a text reopens where it was left', async ({ page }) => {
  await saveText(page, LONG_TEXT);
  await getReadingText(page).evaluate(element => (element.scrollTop = element.scrollHeight));
  await expect(getShownText(page, '5999')).toBeInViewport();
  await getButton(page, 'Back').click();
  await getButton(page, /^1000/).click();
  await expect(getShownText(page, '5999')).toBeInViewport();
});

test('a word tapped low on the screen moves above the sheet', async ({ page }) => {
  await saveText(page, `${'我\n'.repeat(12)}喜欢`);
  await tapWord(page, '喜欢');
  await expect(async () => {
    const word = await getButton(getReadingText(page), '喜欢').boundingBox();
    const sheet = await page.getByTestId('word-sheet').boundingBox();
    expect(sheet.y).toBeLessThan(500);
    expect(word.y + word.height).toBeLessThan(sheet.y);
  }).toPass();
});

test('a subtitle file gives only its dialogue', async ({ page }) => {
  await openTab(page, 'Reader');
  await getButton(page, 'New text').click();
  await pickFile(
    page,
    getButton(page, 'Open file'),
    '1\r\n00:00:01,000 --> 00:00:02,000\r\n<i>快走！</i>\r\n',
  );
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('快走！');
});

test('a text over the limit is refused and the draft is kept', async ({ page }) => {
  await openTab(page, 'Reader');
  await getButton(page, 'New text').click();
  await page.getByRole('textbox', { name: 'Text' }).fill(`${LONG_TEXT}好`);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('50,001 characters and the limit is 50,000');
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue(`${LONG_TEXT}好`);
});

test('leaving an edited draft asks first', async ({ page }) => {
  await openTab(page, 'Reader');
  await getButton(page, 'New text').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('你好');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue('你好');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Try a short text')).toBeVisible();
});

test('an edit replaces the text in the reading view', async ({ page }) => {
  await saveText(page, '猫');
  await chooseMenuItem(page, 'Edit text');
  await page.getByRole('textbox', { name: 'Text' }).fill('狗');
  await getButton(page, 'Save').click();
  await expect(getReadingText(page).getByRole('button')).toHaveText(['狗']);
});

test('a text is deleted after a confirmation', async ({ page }) => {
  await saveText(page, '猫');
  await chooseMenuItem(page, 'Delete text');
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Try a short text')).toBeVisible();
});
