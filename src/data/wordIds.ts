// The table of all word ids. Each syllable is stored as one code unit, which halves its size.
import { getWordIdSpelling } from '../lib/ids';
import { packStrings, readInteger, type PackedStrings } from './packed';

export interface WordIdTable extends PackedStrings {
  /** The distinct pieces that follow a spelling in an id, such as ":xi3" and "huan5". */
  syllables: string[];
}

/** An entry is the spelling's length, the spelling, and the index of each syllable. */
export function packWordIds(wordIds: readonly string[]): WordIdTable {
  const syllableIndexes = new Map<string, number>();
  const entries = wordIds.map(wordId => {
    const spelling = getWordIdSpelling(wordId);
    const indexes = wordId
      .slice(spelling.length)
      .split(/(?<=\d)/)
      .map(syllable => {
        const index = syllableIndexes.get(syllable) ?? syllableIndexes.size;
        syllableIndexes.set(syllable, index);
        return index;
      });
    return String.fromCharCode(spelling.length) + spelling + String.fromCharCode(...indexes);
  });
  return { ...packStrings(entries), syllables: [...syllableIndexes.keys()] };
}

export function readWordId({ text, offsets, syllables }: WordIdTable, wordIndex: number): string {
  const start = readInteger(offsets, wordIndex);
  const end = readInteger(offsets, wordIndex + 1);
  const spellingEnd = start + 1 + text.charCodeAt(start);
  let wordId = text.slice(start + 1, spellingEnd);
  for (let index = spellingEnd; index < end; index++) wordId += syllables[text.charCodeAt(index)];
  return wordId;
}
