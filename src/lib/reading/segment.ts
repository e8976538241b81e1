// Splits a text into tokens by forward maximum match and chooses each token's reading.
import type { Correction } from '../records';
import { findCueResult, TEXT_BOUNDARY, type Cue, type Neighbor } from './cues';
import type { NormalizedText } from './normalize';
import { UnmatchedReader } from './unmatched';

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

export function createWordToken(text: string, wordId: string): Token {
  return { text, wordId, cardId: wordId };
}

/** Collects tokens, and settles each one's reading once its next neighbour is known. */
class TokenList {
  readonly tokens: Token[] = [];
  private last: Neighbor & Partial<Match> = TEXT_BOUNDARY;
  private beforeLast: Neighbor = TEXT_BOUNDARY;

  appendMatch(match: Match): void {
    this.chooseLastReading(match);
    this.beforeLast = this.last;
    this.last = match;
    // On Hermes an indexed store takes half the time of push().
    this.tokens[this.tokens.length] = match.token;
  }

  chooseLastReading(next: Neighbor): void {
    const chosenToken = this.last.cues && findCueResult(this.last.cues, this.beforeLast, next);
    if (chosenToken) this.tokens[this.tokens.length - 1] = chosenToken;
  }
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
  correctedWordId?: string;
}

function splitIntoSections(text: string, corrections: readonly Correction[]): Section[] {
  const sections: Section[] = [];
  let offset = 0;
  for (const { start, end, wordId } of corrections) {
    if (offset < start) sections.push({ original: text.slice(offset, start) });
    sections.push({ original: text.slice(start, end), correctedWordId: wordId });
    offset = end;
  }
  if (offset < text.length) sections.push({ original: text.slice(offset) });
  return sections;
}

function appendMatches(list: TokenList, text: string, matcher: Matcher): void {
  const unmatchedReader = new UnmatchedReader();
  let offset = 0;
  while (offset < text.length) {
    const match = matcher.findLongestMatch(text, offset) ?? unmatchedReader.readToken(text, offset);
    list.appendMatch(match);
    offset += match.text.length;
  }
}

function createCorrectedMatch(text: string, wordId: string, matcher: Matcher): Match {
  const tokenClass = matcher.findLongestMatch(text, 0)?.tokenClass ?? '@other';
  return { text, tokenClass, token: createWordToken(text, wordId), cues: undefined };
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
  const list = new TokenList();
  const sections = splitIntoSections(text, corrections).map(({ original, correctedWordId }) => {
    const normalized = matcher.normalizeText(original);
    const startIndex = list.tokens.length;
    if (correctedWordId === undefined) appendMatches(list, normalized.text, matcher);
    else list.appendMatch(createCorrectedMatch(normalized.text, correctedWordId, matcher));
    return { original, normalized, startIndex, endIndex: list.tokens.length };
  });
  list.chooseLastReading(TEXT_BOUNDARY);

  if (sections.every(({ original, normalized }) => normalized.text === original)) {
    return list.tokens;
  }
  return sections.flatMap(({ original, normalized, startIndex, endIndex }) =>
    restoreOriginalText(list.tokens.slice(startIndex, endIndex), original, normalized),
  );
}
