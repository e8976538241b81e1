// Finds the word in a cell that may also hold its pinyin, its other script and its gloss.
import { HAN_PATTERN } from '../text';

/** One way to read a cell: a spelling to look up, and the text on each side of it. */
export interface Headword {
  spelling: string;
  before: string;
  after: string;
}

/** Longer than any sentence on a card. It bounds the regex engine's backtracking stack. */
const MAX_RUN_LENGTH = 200;
const HAN_RUN = `${HAN_PATTERN}{1,${MAX_RUN_LENGTH}}`;
/** The letters of T恤, 3D打印 and 卡拉OK, but not those of teacher老师 or 学习xuexi. */
const LATIN_PREFIX = "(?:(?<![\\w'À-ǜ])(?:\\d?[A-Z]{1,4}|[a-z]))?";
const LATIN_SUFFIX = "(?:[A-Z]{1,4}(?![\\w'À-ǜ]))?";
/** A proverb, a pattern such as 越…越… or a sentence is one entry, never its first word. */
const PHRASE = new RegExp(
  `(${LATIN_PREFIX}${HAN_RUN}(?:(?:[，、·…~～]{1,2}|\\.{3,6})${HAN_RUN}){0,20}${LATIN_SUFFIX})` +
    '(?:[。！？!?…~～]{1,2}|\\.{3,6})?',
);

const OPTIONAL_CHARACTERS = new RegExp(`^ ?[(（](${HAN_RUN})[)）](${HAN_RUN})?`);
const SPACED_CHARACTERS = new RegExp(`^(?: ${HAN_PATTERN}(?!${HAN_PATTERN})){1,20}`);
const ANNOTATED_RUN = `(${HAN_PATTERN}{1,4})[[(（]([a-zà-ǜ:1-5]{1,20})[\\])）] ?`;
const ANNOTATED_RUNS = new RegExp(ANNOTATED_RUN, 'gi');
const ANNOTATED_WORD = new RegExp(`(?:${ANNOTATED_RUN}){2,20}`, 'i');

/** Rewrites Anki's 学[xue2]习[xi2] and Word's 学(xué)习(xí) as a word followed by its pinyin. */
function joinAnnotatedCharacters(cell: string): string {
  return cell.replace(
    ANNOTATED_WORD,
    word => `${word.replace(ANNOTATED_RUNS, '$1')} ${word.replace(ANNOTATED_RUNS, '$2 ')}`,
  );
}

/** The characters in parentheses are part of 好玩（儿） and 有（一）点, but a label in 花（名）. */
function expandOptionalCharacters(headword: Headword): Headword[] | undefined {
  const match = OPTIONAL_CHARACTERS.exec(headword.after);
  if (!match) return undefined;
  const [text, optional, ending] = match;
  const appendText = (suffix: string): Headword => ({
    spelling: headword.spelling + suffix,
    before: headword.before,
    after: headword.after.slice(text.length),
  });
  if (ending) return [appendText(optional + ending), appendText(ending)];
  const isErhua = /^[儿兒]$/.test(optional);
  return isErhua ? [appendText(optional), appendText('')] : [headword, appendText(optional)];
}

/** "学 习" is a word copied from a PDF, whereas "长 長" is one character in both scripts. */
function expandSpacedCharacters(headword: Headword): Headword[] | undefined {
  const text = SPACED_CHARACTERS.exec(headword.after)?.[0];
  if (!text) return undefined;
  const spelling = headword.spelling + text.replace(/ /g, '');
  return [{ ...headword, spelling, after: headword.after.slice(text.length) }, headword];
}

/** Returns the start of `cell` as it is written, for an irregular spelling such as 11区. */
export function getLiteralHeadword(cell: string): Headword {
  const [spelling] = cell.split(/[\s[(（]/, 1);
  return { spelling, before: '', after: cell.slice(spelling.length) };
}

/** Returns the ways to read `cell`, likeliest first. There is at least one. */
export function findHeadwords(cell: string): Headword[] {
  const text = joinAnnotatedCharacters(cell);
  const match = PHRASE.exec(text);
  if (!match) {
    const [spelling] = text.split(/ [-–—=] |: |\n/, 1);
    return [{ spelling, before: '', after: text.slice(spelling.length) }];
  }
  const [punctuated, spelling] = match;
  const before = text.slice(0, match.index);
  const headword = { spelling, before, after: text.slice(match.index + punctuated.length) };
  if (punctuated !== spelling) return [{ ...headword, spelling: punctuated }, headword];
  return expandOptionalCharacters(headword) ?? expandSpacedCharacters(headword) ?? [headword];
}
