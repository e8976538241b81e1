// Splits a text into tokens by forward maximum match and chooses each token's reading.
import type { Correction } from '../records';
import { findCueResult, TEXT_BOUNDARY, type Cues, type Neighbor } from './cues';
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
  cues: Cues<Token> | undefined;
}

export interface Matcher {
  normalizeText(text: string): NormalizedText;
  findLongestMatch(text: string, offset: number): Match | undefined;
}

export function createWordToken(text: string, wordId: string): Token {
  return { text, wordId, cardId: wordId };
}

/** The tokens so far, and the two matches that the next token's context needs. */
interface Output {
  tokens: Token[];
  last: Match;
  beforeLast: Match;
}

const BOUNDARY_MATCH: Match = { ...TEXT_BOUNDARY, token: { text: '' }, cues: undefined };

/** Replaces the last token if its cues choose another reading between `previous` and `next`. */
function applyCues(tokens: Token[], previous: Match, { cues }: Match, next: Match): void {
  const chosenToken = cues && findCueResult(cues, previous, next);
  if (chosenToken) tokens[tokens.length - 1] = chosenToken;
}

/** The hot loop. On Hermes, locals and indexed stores are much cheaper than fields and push(). */
function appendTokens(
  output: Output,
  text: string,
  matcher: Pick<Matcher, 'findLongestMatch'>,
): void {
  const unmatchedReader = new UnmatchedReader();
  const { tokens } = output;
  let { last, beforeLast } = output;
  let tokenCount = tokens.length;
  for (let offset = 0; offset < text.length; offset += last.text.length) {
    const match = matcher.findLongestMatch(text, offset) ?? unmatchedReader.readToken(text, offset);
    if (last.cues) applyCues(tokens, beforeLast, last, match);
    tokens[tokenCount++] = match.token;
    beforeLast = last;
    last = match;
  }
  output.last = last;
  output.beforeLast = beforeLast;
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
  const tokens: Token[] = [];
  const output: Output = { tokens, last: BOUNDARY_MATCH, beforeLast: BOUNDARY_MATCH };
  const sections = splitIntoSections(text, corrections).map(({ original, correctedWordId }) => {
    const normalized = matcher.normalizeText(original);
    const startIndex = tokens.length;
    const corrected =
      correctedWordId && createCorrectedMatch(normalized.text, correctedWordId, matcher);
    appendTokens(
      output,
      normalized.text,
      corrected ? { findLongestMatch: () => corrected } : matcher,
    );
    return { original, normalized, startIndex, endIndex: tokens.length };
  });
  applyCues(tokens, output.beforeLast, output.last, BOUNDARY_MATCH);

  if (sections.every(({ original, normalized }) => normalized.text === original)) {
    return tokens;
  }
  return sections.flatMap(({ original, normalized, startIndex, endIndex }) =>
    restoreOriginalText(tokens.slice(startIndex, endIndex), original, normalized),
  );
}
