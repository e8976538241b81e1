// Reads the senses of a word's CC-CEDICT entries: resolves pointers and extracts measure words.
import type { MeasureWord } from '../../src/lib/content';
import { HAN_PATTERN } from '../../src/lib/text';
import { REFERENCES, removeNotation, SPELLING } from './notation';
import type { CedictEntry } from './sources';

/** Like REFERENCES, with the same groups, but the pinyin is optional. */
const TARGET = `(?=[^ ]*${HAN_PATTERN})(?:(${SPELLING})\\|)?(${SPELLING})(?: ?\\[([^\\]]*)\\])?`;
const TARGETS = new RegExp(TARGET, 'g');
const POINTER_PHRASE = '(?:\\(.*?\\) )?(?:(?:[\\w-]+ ){0,2}variant of|erhua form of|see|same as)';
/** The word means what its target does. Group 4 is the text after the target. */
const POINTER = new RegExp(`^${POINTER_PHRASE} ${TARGET}(?:[,;:]? (.*))?$`);
const RELATION_PHRASE =
  '(?:used in|used (?:\\w+ )?for|(?:abbr\\.|name|term|slang) (?:for|of)|(?:equivalent|form) (?:of|to))';
/** "used in 蟋蟀[xi1 shuai4]": the sense names other words and gives no meaning. */
const BARE_REFERENCE = new RegExp(
  `^(?:\\([^()]*\\) )*\\(?(?:[\\w-]+ ){0,2}${RELATION_PHRASE} ${TARGET}(?:(?:, | and | or )${TARGET})*\\)?$`,
);
/** A note on pronunciation or spelling. */
const REMARK = /^\(?(?:(?:\w+\.? )?pr\. |(?:also|sometimes) written |see also)/;
const MEASURE_WORD_LIST = /^CL:.*|\s*\(CL:[^)]*\)/g;
const MAX_BORROWED_SENSES = 3;
const MAX_POINTER_DEPTH = 2;

export interface Senses {
  senses: string[];
  measureWords: MeasureWord[];
}

export type EntryFinder = (simplified: string) => readonly CedictEntry[];

export function isProperName(entry: CedictEntry): boolean {
  return /^[A-Z]/.test(entry.pinyin);
}

function isMinorSense(sense: string): boolean {
  return /^(surname |used in )/.test(sense) || POINTER.test(sense);
}

/** True if the entry has no meaning of its own: it is only a surname or points to another entry. */
export function isMinorEntry(entry: CedictEntry): boolean {
  return entry.senses.every(isMinorSense);
}

/** `groups` is a match of POINTER or TARGET. */
function findTargets(groups: readonly string[], findEntries: EntryFinder): CedictEntry[] {
  const [, traditional, simplified, pinyin] = groups;
  const candidates = findEntries(simplified);
  const exactTargets = candidates.filter(
    entry =>
      entry.traditional === (traditional ?? simplified) &&
      entry.pinyin.replaceAll(' ', '') === pinyin?.replaceAll(' ', ''),
  );
  return exactTargets.length > 0 ? exactTargets : sortEntries(candidates).slice(0, 1);
}

/** Replaces each pointer by its target's senses. A pointer to one of `ownEntries` adds nothing. */
function resolvePointers(
  entry: CedictEntry,
  ownEntries: readonly CedictEntry[],
  findEntries: EntryFinder,
  depth = 0,
): string[] {
  return entry.senses.flatMap(sense => {
    const pointer = POINTER.exec(sense);
    if (!pointer) return [sense];
    const targets = findTargets(pointer, findEntries);
    if (targets.length === 0 || depth === MAX_POINTER_DEPTH) return [pointer[4] ?? sense];
    const borrowed = targets
      .filter(target => !ownEntries.includes(target))
      .flatMap(target => resolvePointers(target, ownEntries, findEntries, depth + 1));
    return ownEntries.every(isMinorEntry) ? borrowed : borrowed.slice(0, MAX_BORROWED_SENSES);
  });
}

/** Common nouns come before proper names, and entries with more senses before those with fewer. */
export function sortEntries(entries: readonly CedictEntry[]): CedictEntry[] {
  return [...entries].sort(
    (first, second) =>
      Number(isMinorEntry(first)) - Number(isMinorEntry(second)) ||
      Number(isProperName(first)) - Number(isProperName(second)) ||
      second.senses.length - first.senses.length,
  );
}

function extractMeasureWords(senses: readonly string[]): MeasureWord[] {
  const lists = senses.flatMap(sense => sense.match(MEASURE_WORD_LIST) ?? []);
  if (lists.length === 0) return [];
  const references = lists.join(',').matchAll(REFERENCES);
  const pinyinByHanzi = new Map(Array.from(references, ([, , hanzi, pinyin]) => [hanzi, pinyin]));
  return Array.from(pinyinByHanzi, ([hanzi, pinyin]) => ({ hanzi, pinyin }));
}

/** Meanings have rank 0. They are followed by the other kinds of sense, in this order. */
function getSenseRank(sense: string): number {
  return [BARE_REFERENCE, POINTER, /^surname /, REMARK].findIndex(kind => kind.test(sense)) + 1;
}

/** Once both scripts are one word, "variant of 煙|烟" in a sense of 烟 refers to the word itself. */
function removeSelfReference(sense: string, hanzi: string): string {
  const isSelfReference = (text: string): boolean => text.split(/[ |[,()]/).includes(hanzi);
  if (REMARK.test(sense) && isSelfReference(sense)) return '';
  return sense.replace(/ \((?:\w+ )?variant of [^()]*\)/, note =>
    isSelfReference(note) ? '' : note,
  );
}

/** Returns the senses without measure words and self-references, meanings first. */
function arrangeSenses(senses: readonly string[], hanzi: string): string[] {
  return senses
    .map(sense => removeSelfReference(sense.replace(MEASURE_WORD_LIST, ''), hanzi))
    .filter(Boolean)
    .sort((first, second) => getSenseRank(first) - getSenseRank(second));
}

/** Adds the first meaning of each word that `sense` refers to: used in 蟋蟀 “cricket”. */
function explainReferences(sense: string, findEntries: EntryFinder): string {
  return sense.replace(TARGETS, (...groups: string[]) => {
    const meaning = findTargets(groups, findEntries)
      .flatMap(target =>
        arrangeSenses(resolvePointers(target, [target], findEntries), target.simplified),
      )
      .find(candidate => getSenseRank(candidate) === 0);
    return meaning ? `${groups[0]} “${meaning}”` : groups[0];
  });
}

/** `entries` are the CC-CEDICT entries of the word `hanzi`, the main entry first. */
export function readSenses(
  hanzi: string,
  entries: readonly CedictEntry[],
  findEntries: EntryFinder,
): Senses {
  const resolved = entries.flatMap(entry => resolvePointers(entry, entries, findEntries));
  const rawSenses = resolved.length > 0 ? resolved : entries.flatMap(entry => entry.senses);
  const arranged = arrangeSenses(rawSenses, hanzi);
  const hasMeaning = arranged.some(sense => getSenseRank(sense) === 0);
  const senses = arranged
    .map(sense => (hasMeaning ? sense : explainReferences(sense, findEntries)))
    .map(removeNotation);
  return { senses: [...new Set(senses)], measureWords: extractMeasureWords(rawSenses) };
}
