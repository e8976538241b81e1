// Compiles the search indexes.
import type { Assets, SearchAssetName, StoredWord } from '../../src/data/assets';
import { buildTermIndex } from '../../src/data/search/termIndex';
import { listWordTerms, removeParentheticals } from '../../src/data/search/terms';
import type { WordList } from './wordList';

/** Leaves out names and notes: "beijing" must not find 这 by "Beijing pronunciation zhèi". */
function listSearchableSenses(senses: readonly string[]): string[] {
  return senses
    .map(removeParentheticals)
    .filter(sense => !/[A-Z][a-z]|^also pronounced /.test(sense));
}

export function compileSearchIndexes(
  wordList: WordList,
  records: readonly StoredWord[],
): Pick<Assets, SearchAssetName> {
  const builtinCount = records.filter(record => record.source === 'builtin').length;
  // An extra reading is mostly two words side by side, which nobody looks up.
  const ownTerms = records.map((record, index) =>
    record.isExtraReading
      ? new Set<string>()
      : listWordTerms({ hanzi: wordList.words[index].hanzi, glossEs: [], ...record }),
  );
  const dictionaryTerms = records.map(({ dictionarySenses }, index) => {
    if (!dictionarySenses) return ownTerms[index];
    const senseTerms = listWordTerms({
      hanzi: '',
      pinyin: '',
      glossEn: listSearchableSenses(dictionarySenses),
      glossEs: [],
    });
    return index < builtinCount ? senseTerms : new Set([...ownTerms[index], ...senseTerms]);
  });
  return {
    'search-builtin': buildTermIndex(ownTerms.slice(0, builtinCount)),
    'search-senses': buildTermIndex(dictionaryTerms.slice(0, builtinCount)),
    'search-cedict': buildTermIndex(dictionaryTerms.slice(builtinCount), builtinCount),
  };
}
