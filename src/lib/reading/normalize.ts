// Produces the form of a text that is looked up. The original text is what is displayed.
import { INVISIBLE_PATTERN } from '../text';

/** Radicals and compatibility ideographs, which PDF extraction puts in place of ordinary hanzi. */
const VARIANT_FORM = '[\\u2e80-\\u2fd5\\uf900-\\ufad9]|\\ud87e[\\udc00-\\ude1d]';
const IRREGULAR_CHARACTERS = new RegExp(`(${INVISIBLE_PATTERN})|${VARIANT_FORM}`, 'g');
/** A superset of their first code units, as one class, which is much faster to search for. */
const POSSIBLY_IRREGULAR =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2e80-\u2fd5\ud87e\udb40\uf900-\ufe0f\ufeff]/;

export type RadicalEquivalents = Readonly<Record<string, string | undefined>>;

/** At `offset` of the normalized text, the original has `extraLength` more code units. */
export interface LengthChange {
  offset: number;
  extraLength: number;
}

export interface NormalizedText {
  text: string;
  lengthChanges: LengthChange[];
}

export function normalizeText(original: string, radicals: RadicalEquivalents): NormalizedText {
  const lengthChanges: LengthChange[] = [];
  if (!POSSIBLY_IRREGULAR.test(original)) return { text: original, lengthChanges };
  let removedLength = 0;
  const text = original.replace(
    IRREGULAR_CHARACTERS,
    (character: string, invisible: string | undefined, offset: number) => {
      const replacement = invisible ? '' : (radicals[character] ?? character.normalize('NFC'));
      const extraLength = character.length - replacement.length;
      if (extraLength !== 0) {
        lengthChanges.push({ offset: offset - removedLength + replacement.length, extraLength });
        removedLength += extraLength;
      }
      return replacement;
    },
  );
  return { text, lengthChanges };
}
