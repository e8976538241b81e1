import {
  expect,
  getButton,
  getReadingText,
  getShownText,
  gradeCard,
  launchApp,
  saveText,
  test,
} from './fixtures';

test('a grade, a text and a deck made on the first day are all there after a reload', async ({
  page,
}) => {
  await launchApp(page);
  await getButton(page, /^Start review/).click();
  await gradeCard(page, 'Easy');
  await getButton(page, 'Close').click();
  await saveText(page, '我喜欢喝茶。');
  await getButton(getReadingText(page), '喜欢').click();
  await getButton(page, 'Add to deck').click();
  await getButton(page, 'Create deck').click();
  await expect(getButton(page, 'Added')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'HSK 1 1 of 300 cards started')).toBeVisible();
  await expect(getButton(page, /^我喜欢喝茶。/)).toBeVisible();
  await getButton(page, /^My words/).click();
  await expect(getButton(page, /^喜欢/)).toBeVisible();
});

test('without a starting level, Today says how to add a deck', async ({ page }) => {
  await launchApp(page, { level: 'Choose later' });
  await expect(getShownText(page, 'Add a deck from the Library or paste a list')).toBeVisible();
});

test('choosing Spanish translates the rest of the first launch and Today', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Español' }).click();
  await getButton(page, 'Continuar en español').click();
  await getButton(page, 'Continuar con español').click();
  await getButton(page, 'Empezar con HSK 1').click();
  await expect(getButton(page, 'Empezar el repaso 0 pendientes · 20 nuevas')).toBeVisible();
});

test('marking the lower levels known counts them in a text', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Continue in English').click();
  await getButton(page, 'Continue with English').click();
  await page.getByRole('radio', { name: 'HSK 4' }).click();
  await page.getByRole('checkbox', { checked: false }).click();
  await getButton(page, 'Start with HSK 4').click();
  await saveText(page, '我喜欢猫。');
  await expect(getShownText(page, '100% known')).toBeVisible();
});
