import type { Page } from '@playwright/test';

import {
  downloadBackup,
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

async function reviewOneCard(page: Page) {
  await openTab(page, 'Today');
  await getButton(page, /^Start review/).click();
  await gradeCard(page, 'Easy');
  await getButton(page, 'Close').click();
}

function parseWithoutExportTime(text: string) {
  return { ...JSON.parse(text), exportedAt: undefined };
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
});

test('acceptance 9: export, reset and import with replace give the same data', async ({ page }) => {
  await reviewOneCard(page);
  await saveText(page, '我喜欢喝茶。');
  await getButton(getReadingText(page), '喜欢').click();
  await getButton(page, 'Add to deck').click();
  await getButton(page, 'Create deck').click();
  await getButton(page, 'Back').click();
  const exported = await downloadBackup(page);
  expect(JSON.parse(exported)).toMatchObject({
    userDecks: [{ name: 'My words' }],
    readings: [{ body: '我喜欢喝茶。' }],
    reviewLogs: [{ rating: 4 }],
  });

  await getButton(page, 'Reset all data').click();
  await expect(getButton(page, 'Erase everything')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type RESET to confirm' }).fill('RESET');
  await getButton(page, 'Erase everything').click();
  await expect(getShownText(page, 'Welcome to Zilu')).toBeVisible();
  await launchApp(page, { level: 'Choose later' });
  await openTab(page, 'Settings');
  await pickFile(page, getButton(page, 'Import backup'), exported);
  await expect(page.getByRole('row', { name: 'Texts 1 0' })).toBeVisible();
  await getButton(page, 'Replace').click();
  await expect(page.getByRole('alert')).toHaveText('Backup imported.');

  expect(parseWithoutExportTime(await downloadBackup(page))).toEqual(
    parseWithoutExportTime(exported),
  );
});

test('a replace can be undone', async ({ page }) => {
  const emptyBackup = await downloadBackup(page);
  await reviewOneCard(page);
  await openTab(page, 'Settings');
  await pickFile(page, getButton(page, 'Import backup'), emptyBackup);
  await getButton(page, 'Replace').click();
  await getButton(page, 'Undo last import').click();
  await getButton(page, 'Undo').click();
  await expect(page.getByRole('alert')).toHaveText('Import undone.');
  expect(JSON.parse(await downloadBackup(page)).cardStates).toHaveLength(1);
});

test('a backup can be restored at first launch', async ({ page, browser }) => {
  await reviewOneCard(page);
  const exported = await downloadBackup(page);
  const newPhone = await browser.newPage();
  await newPhone.goto('/');
  await pickFile(newPhone, getButton(newPhone, 'Restore from a backup'), exported);
  await getButton(newPhone, 'Restore').click();
  await expect(getButton(newPhone, 'HSK 1 1 of 300 cards started')).toBeVisible();
  await newPhone.close();
});

test('a truncated file is refused with its cause', async ({ page }) => {
  const exported = await downloadBackup(page);
  await pickFile(page, getButton(page, 'Import backup'), exported.slice(0, -20));
  await expect(getShownText(page, /^This backup is cut short/)).toBeVisible();
});
