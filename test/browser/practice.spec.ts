// The three practice modes, played with the built-in content as the answer key.
import type { Page } from '@playwright/test';

import { Catalog } from '../../src/data/catalog';
import { Dictionary } from '../../src/data/dictionary';
import { createGeneratedAssetLoader } from '../../tools/content/generated';
import { expect, getButton, getShownText, launchApp, openTab, test } from './fixtures';

/** Called inside tests, because the web server's command is what builds the content. */
function loadHsk1Content() {
  const loadAsset = createGeneratedAssetLoader();
  const dictionary = new Dictionary(loadAsset);
  const catalog = new Catalog(loadAsset, dictionary);
  const words = catalog.getDeckWordIds('hsk-1').map(wordId => dictionary.getWord(wordId)!);
  return { words, examples: words.flatMap(word => catalog.getWordExamples(word)) };
}

async function startRound(page: Page, modeTitle: string) {
  await openTab(page, 'Practice');
  await getButton(page, new RegExp(`^${modeTitle}`)).click();
  await expect(getButton(page, 'Close')).toBeVisible();
}

/** Returns the hanzi tile and the gloss tile of each pair. */
async function findPairs(page: Page) {
  const { words } = loadHsk1Content();
  const texts = await page.getByRole('checkbox').allTextContents();
  const getTile = (name: string) => page.getByRole('checkbox', { name, exact: true });
  const spellings = texts.filter((_, index) => index % 2 === 0);
  return spellings.map(spelling => {
    const senses = words.filter(word => word.hanzi === spelling).map(word => word.glossEn[0]);
    const gloss = texts.find(text => senses.includes(text.split('; ')[0]))!;
    return { hanzi: getTile(spelling), gloss: getTile(gloss), texts: [spelling, gloss] };
  });
}

async function matchPairs(pairs: Awaited<ReturnType<typeof findPairs>>) {
  for (const { hanzi, gloss } of pairs) {
    await hanzi.click();
    await gloss.click();
  }
}

/** Returns the example that is being asked, and its words in order. */
async function findExample(page: Page) {
  const translation = await page.getByTestId('translation').textContent();
  const tiles = await getTiles(page, 'Words to place').allTextContents();
  return loadHsk1Content()
    .examples.map(example => ({
      ...example,
      words: example.tokens.filter(token => token.pinyin).map(token => token.text),
    }))
    .find(({ en, words }) => en === translation && words.every(word => tiles.includes(word)))!;
}

function getTiles(page: Page, groupName: string, name: string | RegExp = /./) {
  return getButton(page.getByRole('group', { name: groupName }), name);
}

async function placeWords(page: Page, words: string[]) {
  for (const word of words) await getTiles(page, 'Words to place', word).first().click();
}

test.beforeEach(({ page }) => launchApp(page));

test('acceptance check 12: five pairs appear, each correct pair disappears, and the score is shown', async ({
  page,
}) => {
  await startRound(page, 'Matching pairs');
  await expect(page.getByRole('checkbox')).toHaveCount(10);
  const tiles = page.getByRole('checkbox', { includeHidden: true });
  for (const pair of await findPairs(page)) {
    await matchPairs([pair]);
    for (const text of pair.texts) {
      await expect(tiles.getByText(text, { exact: true })).toBeHidden();
    }
  }
  await expect(page.getByRole('heading', { name: 'Score' })).toBeVisible();
  await expect(getShownText(page, '5 / 5')).toBeVisible();
});

test('a pair disappears without moving the other tiles', async ({ page }) => {
  await startRound(page, 'Matching pairs');
  const [firstPair, ...otherPairs] = await findPairs(page);
  const otherTiles = otherPairs.flatMap(({ hanzi, gloss }) => [hanzi, gloss]);
  const getBoxes = () => Promise.all(otherTiles.map(tile => tile.boundingBox()));
  const expectedBoxes = await getBoxes();
  await matchPairs([firstPair]);
  await expect(page.getByRole('checkbox')).toHaveCount(8);
  expect(await getBoxes()).toEqual(expectedBoxes);
});

test('a mismatched pair lowers the score', async ({ page }) => {
  await startRound(page, 'Matching pairs');
  const pairs = await findPairs(page);
  await matchPairs([{ ...pairs[0], gloss: pairs[1].gloss }, ...pairs]);
  await expect(page.getByRole('img', { name: 'Incorrect' })).toHaveCount(1);
  await expect(getShownText(page, '4 / 5')).toBeVisible();
});

test('Play again starts another round', async ({ page }) => {
  await startRound(page, 'Matching pairs');
  await matchPairs(await findPairs(page));
  await getButton(page, 'Play again').click();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(10);
});

test('a finished round leaves the schedule unchanged', async ({ page }) => {
  const deckRow = getButton(page, /^HSK 1.* started/);
  const expectedProgress = await deckRow.textContent();
  await startRound(page, 'Matching pairs');
  await matchPairs(await findPairs(page));
  await getButton(page, 'Finish').click();
  await openTab(page, 'Today');
  await expect(deckRow).toHaveText(expectedProgress!);
});

test('a look-alike round scores the choices that complete the word', async ({ page }) => {
  await startRound(page, 'Look-alike characters');
  const firstOption = getTiles(page, 'Characters to choose from').first();
  const characters = page.getByTestId('blanked-word').locator('> *');
  let correctCount = 0;
  for (let questionNumber = 1; questionNumber <= 10; questionNumber++) {
    await expect(getShownText(page, `${questionNumber} / 10`)).toBeVisible();
    const blankIndex = (await characters.allTextContents()).indexOf('');
    await firstOption.click();
    const answer = await getButton(page, /, Correct$/).textContent();
    await expect(characters.nth(blankIndex)).toHaveText(answer!);
    if ((await firstOption.textContent()) === answer) correctCount++;
    await getButton(page, 'Continue').click();
  }
  await expect(page.getByRole('img', { name: /^(Correct|Incorrect)$/ })).toHaveCount(10);
  await expect(getShownText(page, `${correctCount} / 10`)).toBeVisible();
});

test('a round of correctly built sentences gets the full score', async ({ page }) => {
  await startRound(page, 'Build the sentence');
  for (let questionIndex = 0; questionIndex < 5; questionIndex++) {
    await placeWords(page, (await findExample(page)).words);
    await getButton(page, 'Check').click();
    await getButton(page, 'Continue').click();
  }
  await expect(page.getByRole('img', { name: 'Correct', exact: true })).toHaveCount(5);
  await expect(getShownText(page, '5 / 5')).toBeVisible();
});

test('checking the dealt order shows the example with its audio', async ({ page }) => {
  await startRound(page, 'Build the sentence');
  const example = await findExample(page);
  await placeWords(page, await getTiles(page, 'Words to place').allTextContents());
  await getButton(page, 'Check').click();
  await expect(getShownText(page, 'The example has a different order')).toBeVisible();
  await expect(getShownText(page, example.zh)).toBeVisible();
  await expect(getButton(page, /^Play/)).toBeVisible();
});

test('a placed tile can be taken back', async ({ page }) => {
  await startRound(page, 'Build the sentence');
  const [first, second, ...others] = await getTiles(page, 'Words to place').allTextContents();
  await placeWords(page, [first, second]);
  await getTiles(page, 'Your sentence').first().click();
  await expect(getTiles(page, 'Your sentence')).toHaveText([second]);
  await expect(getTiles(page, 'Words to place')).toHaveText([first, ...others]);
});

test('choosing a deck makes it the source', async ({ page }) => {
  await openTab(page, 'Practice');
  await getButton(page, /^HSK 1/).click();
  await page.getByRole('radio', { name: 'At the restaurant' }).click();
  await expect(getButton(page, /^At the restaurant/)).toBeVisible();
});

test('a deck with too few words suggests another deck', async ({ page }) => {
  await openTab(page, 'Library');
  await openTab(page, 'Decks');
  await getButton(page, /^Paste list/).click();
  await page.getByRole('textbox', { name: 'Word list' }).fill('学习\n朋友');
  await getButton(page, 'Preview').click();
  await getButton(page, /^Create deck/).click();
  await page.getByRole('textbox', { name: 'Deck name' }).fill('Two words');
  await getButton(page.getByRole('dialog'), 'Create deck').click();
  await expect(page.getByRole('heading', { name: 'Two words' })).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Practice');
  await getButton(page, /^HSK 1/).click();
  await page.getByRole('radio', { name: 'Two words' }).click();

  await startRound(page, 'Matching pairs');
  await expect(getShownText(page, 'Too few suitable words in this deck')).toBeVisible();
  await getButton(page, 'Practice with “HSK 1”').click();
  await expect(page.getByRole('checkbox')).toHaveCount(10);
});
