// Splits a text into tokens by forward maximum match and chooses each token's reading.
import { concatArrays } from '../collections';
import { createCharacterCardId } from '../ids';
import type { Correction } from '../records';
import { HAN_PATTERN } from '../text';
import { classifyPlainToken, findCueResult, TEXT_BOUNDARY, type Cue, type Neighbor } from './cues';
import type { NormalizedText } from './normalize';

/** Equal tokens may share one object, so a token is never mutated. */
export interface Token {
  readonly text: string;
  readonly wordId?: string;
  /** The key of the token's card. Set on every han token, also on one without a wordId. */
  readonly cardId?: string;
}

/** A spelling found in a text. */
export interface Match extends Neighbor {
  /** The token with the spelling's default reading. */
  token: Token;
  cues: readonly Cue<Token>[] | undefined;
}

export interface Matcher {
  normalizeText(text: string): NormalizedText;
  findLongestMatch(text: string, offset: number): Match | undefined;
}

const ALPHANUMERIC = '[0-9A-Za-zÀ-ÖØ-öø-ɏ]';
const SURROGATE_PAIR = '[\\ud800-\\udbff][\\udc00-\\udfff]';
/** A run of emoji stays one token, because splitting a sequence changes how it is drawn. */
const EMOJI_RUN = '(?:[\\ud83c-\\ud83e][\\udc00-\\udfff]|[\\u2600-\\u27bf]){1,8}';
/** The bounds keep a long URL or number wrappable. */
const LATIN_WORD = `${ALPHANUMERIC}(?:[.'’]?${ALPHANUMERIC}|[\\u0300-\\u036f]){0,23}`;
const FULL_WIDTH_WORD = '[０-９Ａ-Ｚａ-ｚ]{1,6}';
const UNMATCHED_TOKEN = new RegExp(
  `(${HAN_PATTERN})|${LATIN_WORD}|${FULL_WIDTH_WORD}|${EMOJI_RUN}|${SURROGATE_PAIR}|[^]`,
  'y',
);

export function createWordToken(text: string, wordId: string): Token {
  return { text, wordId, cardId: wordId };
}

function readUnmatchedToken(text: string, offset: number, cache: Map<string, Match>): Match {
  UNMATCHED_TOKEN.lastIndex = offset;
  const groups = UNMATCHED_TOKEN.exec(text) as RegExpExecArray;
  const tokenText = groups[0];
  let match = cache.get(tokenText);
  if (!match) {
    const isHan = groups[1] !== undefined;
    match = {
      text: tokenText,
      tokenClass: isHan ? '@other' : classifyPlainToken(tokenText),
      token: isHan
        ? { text: tokenText, cardId: createCharacterCardId(tokenText) }
        : { text: tokenText },
      cues: undefined,
    };
    cache.set(tokenText, match);
  }
  return match;
}

function findMatches(text: string, matcher: Matcher): Match[] {
  const matches: Match[] = [];
  const unmatchedCache = new Map<string, Match>();
  for (let offset = 0; offset < text.length;) {
    const match =
      matcher.findLongestMatch(text, offset) ?? readUnmatchedToken(text, offset, unmatchedCache);
    matches.push(match);
    offset += match.text.length;
  }
  return matches;
}

function chooseReadings(matches: Match[]): Token[] {
  return matches.map((match, index) => {
    if (!match.cues) return match.token;
    const previous = index > 0 ? matches[index - 1] : TEXT_BOUNDARY;
    const next = matches[index + 1] ?? TEXT_BOUNDARY;
    return findCueResult(match.cues, previous, next) ?? match.token;
  });
}

function restoreOriginalText(
  tokens: Token[],
  original: string,
  { lengthChanges }: NormalizedText,
): Token[] {
  if (tokens.length === 0) return [{ text: original }];
  let normalizedEnd = 0;
  let originalEnd = 0;
  let changeIndex = 0;
  return tokens.map(token => {
    const start = originalEnd;
    normalizedEnd += token.text.length;
    originalEnd += token.text.length;
    while (
      changeIndex < lengthChanges.length &&
      lengthChanges[changeIndex].offset <= normalizedEnd
    ) {
      originalEnd += lengthChanges[changeIndex++].extraLength;
    }
    const text = original.slice(start, originalEnd);
    return text === token.text ? token : { ...token, text };
  });
}

/** A stretch of the text that is either one corrected token or free of corrections. */
interface Section {
  original: string;
  normalized: NormalizedText;
  matches: Match[];
}

function matchSection(original: string, matcher: Matcher, correctedWordId?: string): Section {
  const normalized = matcher.normalizeText(original);
  const { text } = normalized;
  if (correctedWordId === undefined) {
    return { original, normalized, matches: findMatches(text, matcher) };
  }
  const tokenClass = matcher.findLongestMatch(text, 0)?.tokenClass ?? '@other';
  const token = createWordToken(text, correctedWordId);
  return { original, normalized, matches: [{ text, tokenClass, token, cues: undefined }] };
}

/**
 * The texts of the returned tokens join to exactly `text`.
 * `corrections` must be in order and must not overlap.
 */
export function segmentText(
  text: string,
  matcher: Matcher,
  corrections: readonly Correction[] = [],
): Token[] {
  const sections: Section[] = [];
  let offset = 0;
  for (const { start, end, wordId } of corrections) {
    if (offset < start) sections.push(matchSection(text.slice(offset, start), matcher));
    sections.push(matchSection(text.slice(start, end), matcher, wordId));
    offset = end;
  }
  if (offset < text.length) sections.push(matchSection(text.slice(offset), matcher));

  // Cues look across section boundaries, so the readings are chosen over the whole text.
  const tokens = chooseReadings(concatArrays(sections.map(section => section.matches)));
  let tokenIndex = 0;
  return concatArrays(
    sections.map(({ original, normalized, matches }) => {
      const sectionTokens = tokens.slice(tokenIndex, tokenIndex + matches.length);
      tokenIndex += matches.length;
      if (normalized.text === original) return sectionTokens;
      return restoreOriginalText(sectionTokens, original, normalized);
    }),
  );
}
