// Search in the grammar points and the chengyu. Both lists are short enough to scan.
import type { Chengyu, GrammarPoint } from '../../lib/content';
import { compareTypedPinyin, parseTypedPinyin } from '../../lib/pinyin/typed';
import { foldText } from '../../lib/text';

const searchTexts = new WeakMap<object, string>();

function getSearchText(entry: GrammarPoint | Chengyu): string {
  let text = searchTexts.get(entry);
  if (text === undefined) {
    const fields =
      'idiom' in entry
        ? [entry.idiom, entry.literalEn, entry.literalEs, entry.figurativeEn, entry.figurativeEs]
        : [entry.title, entry.titleEs, entry.pattern, entry.patternEs];
    text = foldText(fields.join('\n'));
    searchTexts.set(entry, text);
  }
  return text;
}

function createTextFilter(query: string): (entry: GrammarPoint | Chengyu) => boolean {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  return entry => terms.every(term => getSearchText(entry).includes(term));
}

export function filterGrammarPoints(
  points: readonly GrammarPoint[],
  query: string,
): GrammarPoint[] {
  return points.filter(createTextFilter(query));
}

export function filterChengyu(entries: readonly Chengyu[], query: string): Chengyu[] {
  const matchesText = createTextFilter(query);
  const typed = parseTypedPinyin(query);
  const matchesPinyin = ({ idiom, pinyin }: Chengyu): boolean =>
    typed !== null && compareTypedPinyin(typed, { hanzi: idiom, pinyin }) !== 'different';
  return entries.filter(entry => matchesText(entry) || matchesPinyin(entry));
}
