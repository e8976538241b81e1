// Turns CC-CEDICT's notation into plain text: resolves pointers and extracts measure words.
import type { MeasureWord } from '../../src/lib/content';
import { formatPinyin } from '../../src/lib/pinyin/display';
import { HAN_PATTERN } from '../../src/lib/text';
import type { CedictEntry } from './sources';

const SPELLING = `(?:${HAN_PATTERN}|[A-Za-z0-9，、·－□○々])+`;
/** "傳統|传统[chuan2 tong3]". Groups: traditional (if it differs), simplified, pinyin. */
const REFERENCE = `(?:(${SPELLING})\\|)?(${SPELLING})\\[([^\\]]*)\\]`;
const POINTER_PHRASE = '(?:\\(.*?\\) )?(?:(?:[\\w-]+ ){0,2}variant of|erhua form of|see|same as)';
const POINTER = new RegExp(
  `^${POINTER_PHRASE} (?=[^ ]*${HAN_PATTERN})(?:(${SPELLING})\\|)?(${SPELLING})(?: ?\\[([^\\]]*)\\])?(?:[,;:]? (.*))?$`,
);
const MEASURE_WORD_LIST = /^CL:.*|\s*\(CL:[^)]*\)/g;
const MAX_BORROWED_SENSES = 3;
const MAX_POINTER_DEPTH = 2;
const ABBREVIATIONS: [RegExp, string][] = [
  [/\bpr\.(?= )/g, 'pronunciation'],
  [/\balso pronunciation\b/g, 'also pronounced'],
  [/\babbr\. (?:for|of)\b/g, 'short for'],
  [/\babbr\. to\b/g, 'shortened to'],
  [/\babbr\./g, 'abbreviation'],
  [/\bvariant of\b/g, 'form of'],
  [/\bcoll\./g, 'colloquial'],
  [/\bfig\./g, 'figuratively'],
  [/\blit\./g, 'literally'],
  [/\bonom\./g, 'sound'],
  [/\besp\./g, 'especially'],
  [/\busu\./g, 'usually'],
  [/\(Tw\)/g, '(Taiwan)'],
  [/\(bound form\)/g, '(in compounds)'],
  [/\bsb\b/g, 'somebody'],
  [/\bsth\b/g, 'something'],
];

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

function removeNotation(sense: string): string {
  const withoutReferences = /[[|]/.test(sense)
    ? sense
        .replace(/^\((?:\w+ )?variant of [^)]*\) /, '')
        .replace(new RegExp(REFERENCE, 'g'), '$2')
        .replace(new RegExp(`${SPELLING}\\|`, 'g'), '')
        .replace(/\[([^\]]*)\]/g, (_, inner: string) =>
          /[a-z:][1-5]/.test(inner) ? formatPinyin(inner) : inner,
        )
    : sense;
  return ABBREVIATIONS.reduce(
    (result, [abbreviation, expansion]) => result.replace(abbreviation, expansion),
    withoutReferences,
  );
}

function findPointerTargets(pointer: RegExpExecArray, findEntries: EntryFinder): CedictEntry[] {
  const [, traditional, simplified, pinyin] = pointer;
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
    const targets = findPointerTargets(pointer, findEntries);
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
  const references = lists.join(',').matchAll(new RegExp(REFERENCE, 'g'));
  const pinyinByHanzi = new Map(Array.from(references, ([, , hanzi, pinyin]) => [hanzi, pinyin]));
  return Array.from(pinyinByHanzi, ([hanzi, pinyin]) => ({ hanzi, pinyin }));
}

/** `entries` are the CC-CEDICT entries of one word. */
export function readSenses(entries: readonly CedictEntry[], findEntries: EntryFinder): Senses {
  const resolved = sortEntries(entries).flatMap(entry =>
    resolvePointers(entry, entries, findEntries),
  );
  const rawSenses = resolved.length > 0 ? resolved : entries.flatMap(entry => entry.senses);
  const senses = rawSenses
    .map(sense => removeNotation(sense.replace(MEASURE_WORD_LIST, '')))
    .filter(Boolean)
    .sort((first, second) => Number(/^surname /.test(first)) - Number(/^surname /.test(second)));
  return { senses: [...new Set(senses)], measureWords: extractMeasureWords(rawSenses) };
}
