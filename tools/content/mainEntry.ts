// Orders the entries of a word whose simplified spelling stands for several traditional ones,
// as 后 does for 後 and 后. The first entry gives the traditional form and the first senses.
import { splitSyllables } from '../../src/lib/pinyin/syllables';
import { isMinorEntry, isProperName, sortEntries } from './senses';
import type { CedictEntry } from './sources';
import type { JoinedWord } from './words';

/** With this removed, "itchy" equals "itch" and "towards" equals "toward". */
const SUFFIX = /[sy]$/;
const FUNCTION_WORDS = new Set(['and', 'for', 'the', 'with', 'into', 'from', 'measure', 'word']);

/** The number of entries that use a traditional character with a reading, by "後hou4". */
export type CharacterUsage = ReadonlyMap<string, number>;

function listUsageKeys({ traditional, pinyin }: CedictEntry): string[] {
  const syllables = splitSyllables(pinyin.toLowerCase());
  return Array.from(traditional, (character, index) => character + syllables[index]);
}

export function countCharacterUsage(entries: readonly CedictEntry[]): CharacterUsage {
  const usage = new Map<string, number>();
  for (const key of entries.flatMap(listUsageKeys)) usage.set(key, (usage.get(key) ?? 0) + 1);
  return usage;
}

/** In a product, the characters that all of a word's spellings share cancel out. */
function getSpellingUsage(entry: CedictEntry, usage: CharacterUsage): number {
  return listUsageKeys(entry).reduce((product, key) => product * (usage.get(key) ?? 1), 1);
}

function listStems(text: string): string[] {
  return (text.match(/[a-z]{3,}/g) ?? [])
    .filter(term => !FUNCTION_WORDS.has(term))
    .map(term => term.replace(SUFFIX, ''));
}

function hasMeaning(entry: CedictEntry, gloss: string): boolean {
  const senseStems = listStems(entry.senses.join(' '));
  return listStems(gloss).some(stem => senseStems.includes(stem));
}

/** Returns `entries` unchanged if none of them satisfies `isPreferred`. */
function narrowEntries(
  entries: CedictEntry[],
  isPreferred: (entry: CedictEntry) => boolean,
): CedictEntry[] {
  return entries.some(isPreferred) ? entries.filter(isPreferred) : entries;
}

/** The main entry is the commonest spelling with the meaning of our first gloss, or else of the next. */
export function sortMainEntryFirst(word: JoinedWord, usage: CharacterUsage): CedictEntry[] {
  const entries = sortEntries(word.entries);
  if (entries.length < 2) return entries;
  const fullEntries = narrowEntries(entries, entry => !isMinorEntry(entry));
  const candidates = [...narrowEntries(fullEntries, entry => !isProperName(entry))].sort(
    (first, second) => getSpellingUsage(second, usage) - getSpellingUsage(first, usage),
  );
  const [mainEntry = candidates[0]] = (word.row?.en ?? []).flatMap(gloss =>
    candidates.filter(entry => hasMeaning(entry, gloss)),
  );
  return [mainEntry, ...entries.filter(entry => entry !== mainEntry)];
}
