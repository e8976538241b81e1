// Walks through every screen and sheet, and calls `visit` on each.
import type { Page } from '@playwright/test';

import type { Messages } from '../../src/i18n/messages';
import { getButton, getReadingText, openTab, pickFile } from './fixtures';

export interface Tour {
  page: Page;
  messages: Messages;
  visit(name: string): Promise<void>;
}

/** Clicks the topmost button whose name starts with `label`. */
async function clickButton(page: Page, label: string) {
  await getButton(page, new RegExp(`^${label}`))
    .last()
    .click();
}

async function visitSheet({ page, messages, visit }: Tour, buttonLabel: string) {
  await clickButton(page, buttonLabel);
  await page.getByRole('dialog').waitFor();
  await visit(`sheet: ${buttonLabel}`);
  await getButton(page.getByRole('dialog'), messages.common.dismiss).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function visitScreen({ page, messages, visit }: Tour, buttonLabel: string) {
  await clickButton(page, buttonLabel);
  await visit(`screen: ${buttonLabel}`);
  await clickButton(page, messages.common.back);
}

export async function tourWelcome({ page, messages, visit }: Tour) {
  const { welcome } = messages;
  const confirmGlosses = welcome.confirmGlosses[messages.localize('en', 'es')];
  for (const label of [welcome.continueInLanguage, confirmGlosses, welcome.startWith('HSK 1')]) {
    await getButton(page, label).waitFor();
    await visit(`welcome: ${label}`);
    await clickButton(page, label);
  }
}

async function tourReview(tour: Tour) {
  const { page, messages, visit } = tour;
  const { today, review, settings, common } = messages;
  await visit('today');
  await clickButton(page, settings.dailyNew);
  await page.getByRole('textbox').fill('2');
  await visit('daily limit');
  await clickButton(page, common.save);
  await clickButton(page, today.startReview);
  await visit('card front');
  for (const rating of [1, 4]) {
    await clickButton(page, review.showAnswer);
    await visit('card back');
    await clickButton(page, review.ratings[rating]);
  }
  await visit('summary');
  await clickButton(page, review.backToToday);
  await visit('today, all done');
}

async function tourReader(tour: Tour) {
  const { page, messages, visit } = tour;
  const { reader, decks, common } = messages;
  await openTab(page, common.tabs.reader);
  await visit('reader, empty');
  await clickButton(page, reader.newText);
  await clickButton(page, common.save);
  await visit('editor with an error');
  await clickButton(page, common.back);
  await clickButton(page, reader.tryStarterText);
  await getButton(getReadingText(page), '猫').click();
  await visit('word sheet');
  await visitSheet(tour, reader.defineWord);
  await clickButton(page, decks.addToDeck);
  await visit('new deck');
  await clickButton(page, decks.create);
  await getButton(getReadingText(page), '茶馆').click();
  await visit('word sheet with a deck');
  await visitSheet(tour, decks.target(decks.defaultName));
  await clickButton(page, common.close);
  await clickButton(page, reader.display);
  await page.getByRole('radio', { name: reader.pinyinModes.all }).click();
  await visit('display');
  await clickButton(page, common.dismiss);
  await visitSheet(tour, common.moreActions);
  await clickButton(page, reader.wordsToLearn);
  await visit('words to learn');
  await visitSheet(tour, reader.markLevelsKnown);
  await clickButton(page, common.back);
  await clickButton(page, common.moreActions);
  await clickButton(page, reader.markRestKnown);
  await visit('text with pinyin and an undo');
  await clickButton(page, common.moreActions);
  await clickButton(page, reader.deleteText);
  await visit('delete confirmation');
  await clickButton(page, common.cancel);
  await clickButton(page, common.back);
  await visit('reader list');
}

async function tourLibrary(tour: Tour) {
  const { page, messages, visit } = tour;
  const { library, decks, pasteList, common } = messages;
  await openTab(page, common.tabs.library);
  await visit('vocabulary');
  await visitSheet(tour, library.category);
  await visitScreen(tour, '是');
  await page.getByRole('checkbox', { name: library.starred }).click();
  await visit('vocabulary, empty');
  await openTab(page, library.segments.grammar);
  await visit('grammar list');
  await visitScreen(tour, '.*会.*能');
  await openTab(page, library.segments.chengyu);
  await visit('chengyu list');
  await visitScreen(tour, '爱屋及乌');
  await openTab(page, library.segments.decks);
  await visit('decks');
  await visitScreen(tour, 'HSK 1');
  await clickButton(page, decks.pasteList);
  await visit('paste list');
  await page.getByRole('textbox').fill('学习\n长\nxyzq');
  await clickButton(page, pasteList.preview);
  await visit('list preview');
  await visitSheet(tour, pasteList.keepLine('xyzq'));
  await clickButton(page, decks.create);
  await page.getByRole('textbox', { name: decks.name }).fill('Week 1');
  await clickButton(page, decks.create);
  await visit('user deck');
  await visitSheet(tour, common.moreActions);
}

async function tourPractice(tour: Tour) {
  const { page, messages, visit } = tour;
  const { practice, common } = messages;
  await openTab(page, common.tabs.practice);
  await visit('practice');
  for (const { title } of Object.values(practice.modes)) {
    await clickButton(page, title);
    await visit(title);
    await clickButton(page, common.close);
  }
}

async function tourSettings(tour: Tour) {
  const { page, messages, visit } = tour;
  const { settings, backup, licenses, recovery, common } = messages;
  await openTab(page, common.tabs.settings);
  await visit('settings');
  await visitSheet(tour, settings.interfaceLanguage);
  const download = page.waitForEvent('download');
  await clickButton(page, backup.export);
  const exported = Buffer.concat(await (await (await download).createReadStream()).toArray());
  await visit('settings, data');
  await pickFile(page, getButton(page, backup.import), exported);
  await visit('import preview');
  await clickButton(page, common.cancel);
  await pickFile(page, getButton(page, backup.import), '你好');
  await visit('import refusal');
  await clickButton(page, recovery.acknowledge);
  await visitSheet(tour, backup.reset);
  await visitScreen(tour, licenses.title);
}

/** Each starts on Today, after tourWelcome. */
export const TAB_TOURS = {
  review: tourReview,
  reader: tourReader,
  library: tourLibrary,
  practice: tourPractice,
  settings: tourSettings,
};
