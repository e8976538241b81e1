// Random texts for the property tests, and short forms of a segmentation.
import fc from 'fast-check';

import { segmentText, type Matcher } from '../../src/lib/reading/segment';
import type { Correction } from '../../src/lib/records';
import { dictionary } from '../content/realContent';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
/** U+20BB7, a surrogate pair without a dictionary entry. */
export const ASTRAL_HANZI = '\u{20bb7}';

const SAMPLED_WORD_COUNT = 120_000;

export const spellingArbitrary = fc
  .tuple(fc.nat(SAMPLED_WORD_COUNT), fc.boolean())
  .map(([wordIndex, isTraditional]) => {
    const { hanzi, traditional = hanzi } = dictionary.getWordAt(wordIndex);
    return isTraditional ? traditional : hanzi;
  });

const irregularArbitrary = fc.constantFrom(
  ...'，。“”！ \n\n\tB3\u200b\ufeff\u2f42\u2ed4\u2e87\uf9dc\u{2f800}\u{e0100}😀',
  ASTRAL_HANZI,
  '\ud842',
);

export const textArbitrary = fc
  .array(fc.oneof(spellingArbitrary, irregularArbitrary), { maxLength: 40, size: 'max' })
  .map(parts => parts.join(''));

export function splitText(
  text: string,
  matcher: Matcher = dictionary,
  corrections: Correction[] = [],
) {
  return segmentText(text, matcher, corrections).map(token => token.text);
}
