// Checks the vocabulary rows and compiles the word and example shards.
import { WORDS_PER_SHARD, type StoredExample, type StoredWord } from '../../src/data/assets';
import { packStrings, type PackedStrings } from '../../src/data/packed';
import { groupBy, splitIntoChunks } from '../../src/lib/collections';
import type { Chengyu } from '../../src/lib/content';
import { createWordId } from '../../src/lib/ids';
import { createWordAudioKey } from './audioKeys';
import type { ExampleCompiler } from './examples';
import { countCharacterUsage, sortMainEntryFirst } from './mainEntry';
import type { ProblemList } from './problems';
import { readSenses } from './senses';
import type { Sources } from './sources';
import type { Row, Tables } from './tables';
import type { WordList } from './wordList';
import type { JoinedWord } from './words';

export function checkVocabulary(tables: Tables, wordList: WordList, problems: ProblemList): void {
  const categoryIds = new Set(tables.categories.map(category => category.id));
  problems.checkUnique(tables.vocabulary, 'id', row => createWordId(row.hanzi, row.pinyin));
  for (const row of tables.vocabulary) {
    if (!wordList.fitsCharacters(row.hanzi, row.pinyin)) {
      problems.add(row, `pinyin "${row.pinyin}" does not fit ${row.hanzi}`);
    }
    if ([...row.en, ...row.es].some(gloss => gloss.includes(row.hanzi))) {
      problems.add(row, `a gloss contains ${row.hanzi} itself`);
    }
    for (const categoryId of row.categories.filter(id => !categoryIds.has(id))) {
      problems.add(row, `unknown category "${categoryId}"`);
    }
  }
}

function resolveHsk2Levels(
  rows: readonly Row<'hsk2-only'>[],
  wordList: WordList,
  problems: ProblemList,
): Map<JoinedWord, number> {
  const levels = new Map<JoinedWord, number>();
  for (const row of rows) {
    const word = wordList.findWord(row.hanzi, row.pinyin);
    if (word && !word.row) levels.set(word, row.hsk2);
    else problems.add(row, `${row.hanzi} "${row.pinyin}" is not a dictionary-only word`);
  }
  return levels;
}

function getOwnFields(word: JoinedWord, chengyu: Chengyu | undefined): Partial<StoredWord> {
  if (word.row) {
    return {
      source: 'builtin',
      glossEn: word.row.en,
      glossEs: word.row.es,
      hsk3Level: word.row.level,
      hsk2Level: word.row.hsk2,
      categories: word.row.categories,
      partsOfSpeech: word.row.pos,
      audioKey: createWordAudioKey(word.pinyin),
    };
  }
  if (word.extraRow) return { glossEs: word.extraRow.es, isExtraReading: true };
  if (!chengyu) return {};
  return {
    pinyin: chengyu.pinyin,
    glossEn: [chengyu.figurativeEn],
    glossEs: [chengyu.figurativeEs],
    audioKey: chengyu.audioKey,
  };
}

/** Returns one record per word of `wordList`, in its order. */
export function compileWords(
  wordList: WordList,
  tables: Tables,
  chengyuEntries: readonly Chengyu[],
  sources: Sources,
  problems: ProblemList,
): StoredWord[] {
  const entriesBySpelling = groupBy(sources.entries, entry => entry.simplified);
  const chengyuByWordId = new Map(chengyuEntries.map(entry => [entry.wordId, entry]));
  const hsk2Levels = resolveHsk2Levels(tables['hsk2-only'], wordList, problems);
  const characterUsage = countCharacterUsage(sources.entries);
  return wordList.words.map(word => {
    const entries = sortMainEntryFirst(word, characterUsage);
    const traditional = entries[0]?.traditional;
    const { senses, measureWords } = readSenses(
      word.hanzi,
      entries,
      spelling => entriesBySpelling.get(spelling) ?? [],
    );
    const chengyu = chengyuByWordId.get(word.id);
    const ownFields = getOwnFields(word, chengyu);
    return {
      traditional: traditional === word.hanzi ? undefined : traditional,
      pinyin: word.pinyin === 'xx5' ? '' : word.pinyin, // CC-CEDICT's mark for an unknown reading.
      glossEn: senses,
      hsk2Level: hsk2Levels.get(word),
      measureWords: measureWords.length > 0 ? measureWords : undefined,
      chengyuId: chengyu?.id,
      dictionarySenses: ownFields.glossEn ? senses : undefined,
      ...ownFields,
    };
  });
}

/** Returns the examples of each built-in word. Built-in words are the first of `wordList`. */
export function compileWordExamples(
  wordList: WordList,
  compiler: ExampleCompiler,
  problems: ProblemList,
): StoredExample[][] {
  const examples: StoredExample[][] = [];
  for (const word of wordList.words) {
    if (!word.row) break;
    const { location, level, example: sentence, example_en: en, example_es: es } = word.row;
    if (sentence && en && es) {
      const source = { location, sentence, en, es, requiredWord: word };
      examples.push([
        compiler.compileExample({ ...source, id: `word/${word.id}/1`, owner: { wordId: word.id } }),
      ]);
    } else {
      if (level !== '7-9' || sentence) problems.add(word.row, 'missing example or translation');
      examples.push([]);
    }
  }
  return examples;
}

/** Hermes stores an ASCII string at one byte per character, and any other at two. */
function serializeAsAscii(record: unknown): string {
  return JSON.stringify(record).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function packShards<Prefix extends string>(
  prefix: Prefix,
  records: readonly unknown[],
): Record<`${Prefix}-${number}`, PackedStrings> {
  const shards = splitIntoChunks(records, WORDS_PER_SHARD).map((shard, index) => [
    `${prefix}-${index}`,
    packStrings(shard.map(serializeAsAscii)),
  ]);
  return Object.fromEntries(shards) as Record<`${Prefix}-${number}`, PackedStrings>;
}
