// Reads the tokens that no word matches: punctuation, Latin words, numbers and unknown hanzi.
import { createCharacterCardId } from '../ids';
import { containsHan, HAN_PATTERN } from '../text';
import { classifyPlainToken } from './cues';
import type { Match } from './segment';

const ALPHANUMERIC = '[0-9A-Za-zÀ-ÖØ-öø-ɏ]';
const SURROGATE_PAIR = '[\\ud800-\\udbff][\\udc00-\\udfff]';
/** A run of emoji stays one token, because splitting a sequence changes how it is drawn. */
const EMOJI_RUN = '(?:[\\ud83c-\\ud83e][\\udc00-\\udfff]|[\\u2600-\\u27bf]){1,8}';
/** The bounds keep a long URL or number wrappable. */
const LATIN_WORD = `${ALPHANUMERIC}(?:[.'’]?${ALPHANUMERIC}|[\\u0300-\\u036f]){0,23}`;
const FULL_WIDTH_WORD = '[０-９Ａ-Ｚａ-ｚ]{1,6}';
const UNMATCHED_TOKEN = new RegExp(
  `${HAN_PATTERN}|${LATIN_WORD}|${FULL_WIDTH_WORD}|${EMOJI_RUN}|${SURROGATE_PAIR}|[^]`,
  'y',
);

/** Punctuation and white space, which never start a longer token. */
const ALWAYS_SINGLE = /^[\s!-/\u2010-\u2027\u3001-\u301f\uff01-\uff0f\uff1a-\uff20]$/;

function createUnmatched(text: string): Match {
  const isHan = containsHan(text);
  return {
    text,
    tokenClass: isHan ? '@other' : classifyPlainToken(text),
    token: isHan ? { text, cardId: createCharacterCardId(text) } : { text },
    cues: undefined,
  };
}

export class UnmatchedReader {
  private readonly matchesByText = new Map<string, Match>();
  /** Most unmatched tokens are punctuation, for which this spares the regular expression. */
  private readonly matchesByCode = new Map<number, Match>();

  readToken(text: string, offset: number): Match {
    const code = text.charCodeAt(offset);
    const punctuation = this.matchesByCode.get(code);
    if (punctuation) return punctuation;

    UNMATCHED_TOKEN.lastIndex = offset;
    UNMATCHED_TOKEN.test(text);
    const tokenText = text.slice(offset, UNMATCHED_TOKEN.lastIndex);
    let match = this.matchesByText.get(tokenText);
    if (!match) {
      match = createUnmatched(tokenText);
      this.matchesByText.set(tokenText, match);
      if (ALWAYS_SINGLE.test(tokenText)) this.matchesByCode.set(code, match);
    }
    return match;
  }
}
