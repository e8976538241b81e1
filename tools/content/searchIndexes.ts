// Compiles the search indexes.
import type { Assets, SearchAssetName, StoredWord } from '../../src/data/assets';
import { buildTermIndex } from '../../src/data/search/termIndex';
import { listWordTerms } from '../../src/data/search/terms';
import type { WordList } from './wordList';

export function compileSearchIndexes(
  wordList: WordList,
  records: readonly StoredWord[],
): Pick<Assets, SearchAssetName> {
  const builtinCount = records.filter(record => record.source === 'builtin').length;
  const ownTerms = records.map((record, index) =>
    listWordTerms({ hanzi: wordList.words[index].hanzi, glossEs: [], ...record }),
  );
  const dictionaryTerms = records.map(({ dictionarySenses }, index) => {
    if (!dictionarySenses) return ownTerms[index];
    const senseTerms = listWordTerms({
      hanzi: '',
      pinyin: '',
      glossEn: dictionarySenses,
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
