// Each verb calls the commands and selectors that the matching screen calls.
import { z } from 'zod';

import { createNewCard } from '../../src/lib/cards';
import type { Word } from '../../src/lib/content';
import { RETENTION_RANGE } from '../../src/lib/limits';
import { segmentText } from '../../src/lib/reading/segment';
import { DEFAULT_SETTINGS, RATINGS, type CardState } from '../../src/lib/records';
import { gradeCard } from '../../src/lib/scheduling/grading';
import {
  exportBackup,
  importBackup,
  pickBackup,
  readSnapshot,
} from '../../src/store/commands/backup';
import { pickTextFile, saveReading } from '../../src/store/commands/readings';
import { SEARCH_PAGE_SIZE, selectVocabulary } from '../../src/store/selectors/vocabulary';
import { selectMatcher, selectWord } from '../../src/store/selectors/words';
import type { AppStore } from '../../src/store/store';
import type { TestServices } from '../../test/support/services';

const SCHEDULE_FILE_SCHEMA = z.object({
  retention: z
    .number()
    .min(RETENTION_RANGE.min)
    .max(RETENTION_RANGE.max)
    .default(DEFAULT_SETTINGS.retention),
  histories: z.array(z.array(z.object({ at: z.coerce.date(), rating: z.literal(RATINGS) }))),
});

function ignoreProgress(): void {}

function listWords(store: AppStore, query: string): Word[] {
  const wordIds = selectVocabulary(store.getState(), { query, limit: SEARCH_PAGE_SIZE });
  return wordIds.flatMap(wordId => selectWord(store.getState(), wordId) ?? []);
}

export async function inspectText(store: AppStore, { repository }: TestServices): Promise<unknown> {
  store.dispatch(saveReading({ title: '', body: (await store.dispatch(pickTextFile())) ?? '' }));
  const [{ title, body }] = readSnapshot(repository).readings;
  const tokens = segmentText(body, selectMatcher(store.getState())).map(({ text, wordId }) => {
    const word = wordId === undefined ? undefined : selectWord(store.getState(), wordId);
    return { text, wordId, pinyin: word?.pinyin, glossEn: word?.glossEn };
  });
  return { title, tokens };
}

export function inspectSearch(store: AppStore, query: string): Word[] {
  return listWords(store, query).slice(0, SEARCH_PAGE_SIZE);
}

/** Returns the exported JSON text. */
export async function inspectBackup(store: AppStore, { files }: TestServices): Promise<string> {
  const backup = await store.dispatch(pickBackup(ignoreProgress));
  if (backup) await store.dispatch(importBackup(backup.snapshot, 'replace', ignoreProgress));
  await store.dispatch(exportBackup(ignoreProgress));
  return files.sharedTexts[0];
}

export function inspectSchedule(input: unknown): CardState[][] {
  const { retention, histories } = SCHEDULE_FILE_SCHEMA.parse(input);
  return histories.map(history => {
    let card: CardState | undefined;
    return history.map(({ at, rating }) => {
      card = gradeCard(
        card ?? createNewCard('card', at.getTime()),
        rating,
        at.getTime(),
        retention,
      ).card;
      return card;
    });
  });
}

export function inspectContent(store: AppStore): unknown {
  const { catalog } = store.getState().content;
  const words = listWords(store, '');
  const decks = catalog.getDecks();
  const grammar = catalog.getGrammarPoints();
  const chengyu = catalog.getChengyuEntries();
  const examples = [
    ...words.flatMap(word => catalog.getWordExamples(word).filter(example => example.wordId)),
    ...grammar.flatMap(point => catalog.getEntryExamples('grammar', point.id)),
    ...chengyu.flatMap(entry => catalog.getEntryExamples('chengyu', entry.id)),
  ];
  const deckCards = decks.flatMap(deck =>
    catalog
      .getDeckWordIds(deck.id)
      .map((wordId, position) => ({ deckId: deck.id, wordId, position })),
  );
  return {
    words,
    examples,
    decks,
    deckCards,
    grammar,
    chengyu,
    confusables: catalog.getConfusableSets(),
  };
}
