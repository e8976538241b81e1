// Prints the clips that the built content refers to, as JSON. clips.py reads the output.
import { Catalog } from '../../src/data/catalog';
import { Dictionary } from '../../src/data/dictionary';
import {
  getLevelDeckId,
  HSK_LEVELS,
  type Example,
  type ExampleToken,
  type Word,
} from '../../src/lib/content';
import { createGeneratedAssetLoader } from '../content/generated';

interface Clip {
  key: string;
  group: string;
  tokens: ExampleToken[];
}

const loadAsset = createGeneratedAssetLoader();
const dictionary = new Dictionary(loadAsset);
const catalog = new Catalog(loadAsset, dictionary);

function getDeckWords(deckId: string): Word[] {
  return catalog.getDeckWordIds(deckId).flatMap(wordId => dictionary.getWord(wordId) ?? []);
}

function createWordClips(group: string, words: readonly Word[]): Clip[] {
  return words.flatMap(({ audioKey, hanzi, pinyin }) =>
    audioKey ? { key: audioKey, group, tokens: [{ text: hanzi, pinyin }] } : [],
  );
}

function createSentenceClips(group: string, examples: readonly Example[]): Clip[] {
  return examples.map(({ audioKey, tokens }) => ({ key: audioKey, group, tokens }));
}

function listLevelClips(): Clip[] {
  return HSK_LEVELS.flatMap(level => {
    const words = getDeckWords(getLevelDeckId(level));
    const examples = words
      .flatMap(word => catalog.getWordExamples(word))
      .filter(example => !example.chengyuId);
    return [
      ...createWordClips(`words-${level}`, words),
      ...createSentenceClips(`sentences-${level}`, examples),
    ];
  });
}

function listChengyuClips(): Clip[] {
  return catalog
    .getChengyuEntries()
    .flatMap(({ id, audioKey, idiom, pinyin }) => [
      { key: audioKey, group: 'chengyu', tokens: [{ text: idiom, pinyin }] },
      ...createSentenceClips('chengyu-sentences', catalog.getEntryExamples('chengyu', id)),
    ]);
}

function listGrammarClips(): Clip[] {
  return catalog
    .getGrammarPoints()
    .flatMap(({ id }) =>
      createSentenceClips('grammar-sentences', catalog.getEntryExamples('grammar', id)),
    );
}

/** A key that several texts share belongs to the group of the first one. */
function removeDuplicateKeys(clips: readonly Clip[]): Clip[] {
  const clipsByKey = new Map<string, Clip>();
  for (const clip of clips) {
    if (!clipsByKey.has(clip.key)) clipsByKey.set(clip.key, clip);
  }
  return [...clipsByKey.values()];
}

const clips = [...listLevelClips(), ...listChengyuClips(), ...listGrammarClips()];
console.log(JSON.stringify(removeDuplicateKeys(clips)));
