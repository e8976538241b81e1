// Prints how often the reader chooses the labelled reading. docs/readings.md has the method.
import { existsSync, readFileSync } from 'node:fs';

import { Catalog } from '../src/data/catalog';
import { Dictionary } from '../src/data/dictionary';
import { getLevelDeckId, HSK_LEVELS, type Example, type ExampleToken } from '../src/lib/content';
import { getTone, removeTone, splitSyllables } from '../src/lib/pinyin/syllables';
import { segmentText } from '../src/lib/reading/segment';
import { countCodePoints } from '../src/lib/text';
import { createGeneratedAssetLoader } from './content/generated';

const HOLDOUT_INTERVAL = 5;
/** Groups: sentence, code point index, numbered syllable. */
const LABELLED_LINE = /^([^\t]+)\t(\d+)\t([a-z:]+[1-5])$/;

interface CharacterReading {
  character: string;
  /** Empty if the character has no reading. */
  syllable: string;
  isWholeToken: boolean;
}

interface Prediction extends CharacterReading {
  expected: string;
}

class UsageError extends Error {}

const loadAsset = createGeneratedAssetLoader();
const dictionary = new Dictionary(loadAsset);
const catalog = new Catalog(loadAsset, dictionary);

function splitCharacters({ text, pinyin = '' }: ExampleToken): CharacterReading[] {
  const syllables = splitSyllables(pinyin.toLowerCase());
  return Array.from(text, (character, index) => ({
    character,
    syllable: syllables[index] ?? '',
    isWholeToken: character === text,
  }));
}

function readSentence(sentence: string): CharacterReading[] {
  return segmentText(sentence, dictionary).flatMap(({ text, wordId }) =>
    splitCharacters({ text, pinyin: wordId && dictionary.getWord(wordId)?.pinyin }),
  );
}

function predictLine(line: string, lineIndex: number): Prediction[] {
  const [, sentence, index, expected] = LABELLED_LINE.exec(line) ?? [];
  if (!sentence || Number(index) >= countCodePoints(sentence)) {
    throw new UsageError(
      `Line ${lineIndex + 1}: expected a sentence, an index into it and a syllable, tab-separated`,
    );
  }
  return [{ ...readSentence(sentence)[Number(index)], expected }];
}

function predictExample(example: Example): Prediction[] {
  const readings = readSentence(example.zh);
  return example.tokens
    .flatMap(splitCharacters)
    .map(({ syllable }, index) => ({ ...readings[index], expected: syllable }))
    .filter(({ expected }) => expected !== '');
}

function listExamples(): Example[] {
  const words = HSK_LEVELS.flatMap(level => catalog.getDeckWordIds(getLevelDeckId(level))).flatMap(
    wordId => dictionary.getWord(wordId) ?? [],
  );
  const examples = [
    ...words.flatMap(word => catalog.getWordExamples(word)),
    ...catalog.getGrammarPoints().flatMap(({ id }) => catalog.getEntryExamples('grammar', id)),
    ...catalog.getChengyuEntries().flatMap(({ id }) => catalog.getEntryExamples('chengyu', id)),
  ];
  // A chengyu that is also a built-in word is listed twice.
  return [...new Map(examples.map(example => [example.id, example])).values()];
}

function isStrictMatch({ syllable, expected }: Prediction): boolean {
  return syllable === expected;
}

/** A neutral tone still counts on a one-character token, where it marks another word: 过 guo. */
function isLenientMatch({ character, syllable, expected, isWholeToken }: Prediction): boolean {
  const hasNeutralTone = getTone(syllable) === 5 || getTone(expected) === 5;
  const ignoresTone = '一不'.includes(character) || (hasNeutralTone && !isWholeToken);
  return ignoresTone ? removeTone(syllable) === removeTone(expected) : syllable === expected;
}

function formatAccuracy(predictions: Prediction[], isMatch: typeof isStrictMatch): string {
  if (predictions.length === 0) return '-';
  return `${((100 * predictions.filter(isMatch).length) / predictions.length).toFixed(2)}%`;
}

function printAccuracy(title: string, sentences: Prediction[][]): void {
  const isHeldOut = (index: number): boolean => (index + 1) % HOLDOUT_INTERVAL === 0;
  const subsets = {
    all: sentences.flat(),
    development: sentences.filter((_, index) => !isHeldOut(index)).flat(),
    'held out': sentences.filter((_, index) => isHeldOut(index)).flat(),
  };
  console.log(`${title}: ${sentences.length} sentences`);
  for (const [name, predictions] of Object.entries(subsets)) {
    const strict = formatAccuracy(predictions, isStrictMatch);
    const lenient = formatAccuracy(predictions, isLenientMatch);
    console.log(
      `  ${name}: ${predictions.length} characters, ${strict} strict, ${lenient} lenient`,
    );
  }
}

function measureReadings(filePath: string | undefined): void {
  if (!filePath) throw new UsageError('Usage: npm run measure:readings -- FILE');
  if (!existsSync(filePath)) throw new UsageError(`No such file: ${filePath}`);
  const lines = readFileSync(filePath, 'utf8').trimEnd().split(/\r?\n/);
  printAccuracy(filePath, lines.map(predictLine));
  printAccuracy('Built-in examples', listExamples().map(predictExample));
}

try {
  measureReadings(process.argv[2]);
} catch (error) {
  if (!(error instanceof UsageError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
