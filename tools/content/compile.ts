// Turns the tables and the third-party sources into the app's assets. It does no file I/O.
import type { Assets } from '../../src/data/assets';
import { compileCatalog, compileConfusables } from './catalog';
import { compileChengyu, compileGrammar } from './entries';
import { ExampleCompiler } from './examples';
import { createExtraWords } from './extraReadings';
import { compileLexicon } from './lexicon';
import { ProblemList } from './problems';
import { resolveReadingCues } from './readingCues';
import { compileSearchIndexes } from './searchIndexes';
import type { Sources } from './sources';
import type { Tables } from './tables';
import { checkVocabulary, compileWordExamples, compileWords, packShards } from './vocabulary';
import { WordList } from './wordList';
import { joinWords } from './words';

/** Throws a ContentError that lists every invalid row. */
export function compileContent(tables: Tables, sources: Sources): Omit<Assets, 'licenses'> {
  const problems = new ProblemList();
  const baseWordList = new WordList(joinWords(tables.vocabulary, sources), sources);
  const extraWords = createExtraWords(tables['extra-readings'], baseWordList, problems);
  const wordList = new WordList([...baseWordList.words, ...extraWords], sources);
  const exampleCompiler = new ExampleCompiler(wordList, problems);

  checkVocabulary(tables, wordList, problems);
  const wordExamples = compileWordExamples(wordList, exampleCompiler, problems);
  const grammar = compileGrammar(tables.grammar, exampleCompiler, problems);
  const chengyu = compileChengyu(tables.chengyu, wordList, exampleCompiler, problems);
  const words = compileWords(wordList, tables, chengyu.entries, sources, problems);
  const catalog = compileCatalog(tables, wordList, problems);
  const confusables = compileConfusables(tables.confusables, wordList, problems);
  const readingCues = resolveReadingCues(tables['reading-cues'], wordList, problems);
  problems.throwIfAny();

  return {
    lexicon: compileLexicon(wordList, readingCues, sources),
    catalog,
    grammar,
    chengyu,
    confusables,
    ...compileSearchIndexes(wordList, words),
    ...packShards('words', words),
    ...packShards('examples', wordExamples),
  };
}
