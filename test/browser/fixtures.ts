// The Playwright test with the checks that apply to every test, and steps that many tests share.
import { readFileSync } from 'node:fs';

import { test as base, expect, type Locator, type Page } from '@playwright/test';

export { expect };

export const test = base.extend<{ pageProblems: string[] }>({
  /** Fails a test on any page error and on any request to another host. */
  pageProblems: [
    async ({ page, baseURL }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', error => problems.push(`Page error: ${error.stack}`));
      page.on('request', request => {
        const url = request.url();
        const isLocal = url.startsWith('data:') || new URL(url).origin === baseURL;
        if (!isLocal) problems.push(`Request to another host: ${url}`);
      });
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

/** A string must equal the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens under the top one and inactive tabs stay mounted, so their text is excluded. */
export function getShownText(page: Page, text: string | RegExp) {
  const notHidden = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(notHidden).filter({ visible: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Completes the first launch in English. */
export async function launchApp(page: Page, { level = 'HSK 1', glosses = 'Both', url = '/' } = {}) {
  await page.goto(url);
  await getButton(page, 'Continue in English').click();
  await page.getByRole('radio', { name: glosses }).click();
  await getButton(page, /^Continue with/).click();
  await page.getByRole('radio', { name: level }).click();
  await getButton(page, /^Start with/).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

/** Clicks `trigger` and answers the file picker that it opens. */
export async function pickFile(page: Page, trigger: Locator, contents: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await trigger.click();
  await (
    await chooser
  ).setFiles({
    name: 'picked',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
}

export async function saveText(page: Page, body: string) {
  await openTab(page, 'Reader');
  await getButton(page, 'New text').click();
  await page.getByRole('textbox', { name: 'Text' }).fill(body);
  await getButton(page, 'Save').click();
  await expect(getReadingText(page)).toBeVisible();
}

export function getReadingText(page: Page) {
  return page.getByTestId('reading-text');
}

/** Reveals and grades the current card, and returns its hanzi. */
export async function gradeCard(page: Page, grade: 'Again' | 'Hard' | 'Good' | 'Easy') {
  await getButton(page, 'Show answer').click();
  const hanzi = await page.getByTestId('review-prompt').innerText();
  await getButton(page, new RegExp(`^${grade}`)).click();
  return hanzi;
}

/** Exports from Settings, and returns the text of the downloaded file. */
export async function downloadBackup(page: Page) {
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await getButton(page, /^Export/).click();
  return readFileSync(await (await download).path(), 'utf8');
}
