// Operations on numbered pinyin, the stored form: "nu:3 er2".

const SYLLABLES = /[A-Za-zü:]+[1-5]/g;
const CITATION_SYLLABLES: Record<string, string | undefined> = { 一: 'yi1', 不: 'bu4' };
const SANDHI_TONES: Record<string, number[] | undefined> = { 一: [1, 2, 4, 5], 不: [2, 4, 5] };

/** Returns the syllables of `pinyin` without punctuation, with ü spelled "u:". */
export function splitSyllables(pinyin: string): string[] {
  return pinyin.replace(/[vü]/g, 'u:').match(SYLLABLES) ?? [];
}

export function getTone(syllable: string): number {
  return Number(syllable.slice(-1));
}

export function removeTone(syllable: string): string {
  return syllable.slice(0, -1);
}

/** Returns the tones in which `character` can be written where the dictionary has `syllable`. */
export function listSpokenTones(character: string, syllable: string): number[] {
  return SANDHI_TONES[character] ?? [getTone(syllable)];
}

/** Returns the lower-case syllables of `pinyin`, with 一 and 不 in their dictionary tones. */
export function getCitationSyllables(hanzi: string, pinyin: string): string[] {
  const characters = Array.from(hanzi.replace(/[，、·]/g, ''));
  return splitSyllables(pinyin.toLowerCase()).map((syllable, index) => {
    const citation = CITATION_SYLLABLES[characters[index]];
    return citation && removeTone(citation) === removeTone(syllable) ? citation : syllable;
  });
}
