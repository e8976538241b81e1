// Converts numbered pinyin to tone-marked spans, one per stored syllable.
import type { ExampleToken } from '../content';

export type Tone = 1 | 2 | 3 | 4 | 5;

export interface PinyinSpan {
  text: string;
  /** Null for separators and for Latin letters that are not syllables. */
  tone: Tone | null;
}

/** The combining marks of tones 1 to 4. */
export const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];

const PINYIN_PARTS = /([A-Za-züÜê:]+)([1-5])|[A-Za-züÜ0-9:]+|\S/g;
/** In priority order: a or e, the o of "ou", the last vowel, a syllabic m or n. */
const MARKED_LETTER_PATTERNS = [/[aeê]/i, /o(?=u)/i, /[iouü](?![iouü])/i, /[mn]/i];

function markSyllable(letters: string, tone: Tone): string {
  const spelled = letters.replace(/u:|v/g, 'ü').replace(/U:|V/g, 'Ü');
  const pattern = MARKED_LETTER_PATTERNS.find(candidate => candidate.test(spelled));
  if (tone === 5 || !pattern) return spelled;
  return spelled.replace(pattern, letter => letter + TONE_MARKS[tone - 1]).normalize('NFC');
}

function getSeparator(previous: PinyinSpan, part: string, isSyllable: boolean): string {
  if (/^[,，-]/.test(part) || previous.text === '-') return '';
  if (!isSyllable || previous.tone === null || /^[A-Z]/.test(part)) return ' ';
  return /^[aeo]/.test(part) ? "'" : '';
}

export function getPinyinSpans(pinyin: string): PinyinSpan[] {
  const spans: PinyinSpan[] = [];
  for (const [part, letters, digit] of pinyin.matchAll(PINYIN_PARTS)) {
    const previous: PinyinSpan | undefined = spans[spans.length - 1];
    if (part === 'r5' && previous?.tone) {
      // Erhua is part of the preceding syllable, so it takes that syllable's tone.
      previous.text += 'r';
      continue;
    }
    const tone = digit ? (Number(digit) as Tone) : null;
    const separator = previous ? getSeparator(previous, part, tone !== null) : '';
    if (separator) spans.push({ text: separator, tone: null });
    spans.push({ text: tone ? markSyllable(letters, tone) : part, tone });
  }
  return spans;
}

export function formatPinyin(pinyin: string): string {
  return getPinyinSpans(pinyin)
    .map(span => span.text)
    .join('');
}

const OPENING_PUNCTUATION = /^[“‘(]/;
const LATIN_PUNCTUATION: Record<string, string | undefined> = {
  '。': '.',
  '、': ',',
  '《': '“',
  '》': '”',
  '…': '…',
};

/** Returns the spans of a sentence, with spaces between words and Latin punctuation. */
export function getSentenceSpans(tokens: readonly ExampleToken[]): PinyinSpan[] {
  const parts = tokens.flatMap(({ text, pinyin }): PinyinSpan[][] =>
    pinyin
      ? [getPinyinSpans(pinyin)]
      : Array.from(text, mark => [
          { text: LATIN_PUNCTUATION[mark] ?? mark.normalize('NFKC'), tone: null },
        ]),
  );
  return parts.flatMap((spans, index) => {
    const startsWord = spans[0].tone !== null || OPENING_PUNCTUATION.test(spans[0].text);
    const needsSpace =
      index > 0 && startsWord && !OPENING_PUNCTUATION.test(parts[index - 1][0].text);
    return needsSpace ? [{ text: ' ', tone: null }, ...spans] : spans;
  });
}
