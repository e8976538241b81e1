import { expect, getButton, gradeCard, launchApp, openTab, test } from './fixtures';

test('acceptance 10: denied permission turns the switch off and shows the hint', async ({
  page,
}) => {
  await launchApp(page, { url: '/?notifications=denied' });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(page.getByRole('alert')).toContainText('Allow them in the system settings');
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});

test('after a review, reminders are scheduled at the chosen time', async ({ page }) => {
  await launchApp(page, { url: '/?notifications=granted' });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await getButton(page, /^Reminder time/).click();
  await page.locator('input[type=time]').fill('08:30');
  await getButton(page, 'Save').click();
  await openTab(page, 'Today');
  await getButton(page, /^Start review/).click();
  await gradeCard(page, 'Easy');
  await getButton(page, 'Close').click();
  await expect
    .poll(() => page.evaluate(() => window.zilu.services.reminderScheduler.calls.at(-1)))
    .toMatchObject({ method: 'schedule', time: '08:30' });
});
