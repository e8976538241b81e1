// Build-time look-ups in the joined words, for resolving what the tables refer to.
import { groupBy } from '../../src/lib/collections';
import { createWordId } from '../../src/lib/ids';
import {
  getTone,
  listSpokenTones,
  removeTone,
  splitSyllables,
} from '../../src/lib/pinyin/syllables';
import type { Sources } from './sources';
import { getReadingShare, hasCommonSense, type JoinedWord } from './words';

/** A character's reading below this share of its occurrences does not make it ambiguous. */
const MIN_READING_SHARE = 0.01;
/** Syllabus readings that CC-CEDICT spells differently. */
const SYLLABUS_READINGS: Record<string, string[] | undefined> = { 嗯: ['ng4'] };

/** True if `syllable` is `reading` as written, in the neutral tone, or after the sandhi of 一 or 不. */
function isSpokenForm(character: string, reading: string, syllable: string): boolean {
  const tones = [...listSpokenTones(character, reading), 5];
  return removeTone(syllable) === removeTone(reading) && tones.includes(getTone(syllable));
}

export class WordList {
  readonly words: readonly JoinedWord[];
  private readonly sources: Sources;
  private readonly wordsByHanzi: Map<string, JoinedWord[]>;
  private readonly indexesByWord: Map<JoinedWord, number>;

  constructor(words: readonly JoinedWord[], sources: Sources) {
    this.words = words;
    this.sources = sources;
    this.wordsByHanzi = groupBy(words, word => word.hanzi);
    this.indexesByWord = new Map(words.map((word, index) => [word, index]));
  }

  getIndex(word: JoinedWord): number {
    return this.indexesByWord.get(word) as number;
  }

  findByHanzi(hanzi: string): JoinedWord[] {
    return this.wordsByHanzi.get(hanzi) ?? [];
  }

  /** Finds a word by its own reading or by the reading of a dictionary entry that it absorbed. */
  findWord(hanzi: string, pinyin: string): JoinedWord | undefined {
    const id = createWordId(hanzi, pinyin);
    return this.findByHanzi(hanzi).find(
      word =>
        word.id === id || word.entries.some(entry => createWordId(hanzi, entry.pinyin) === id),
    );
  }

  /** Returns the readings of `hanzi` that are in real use. More than one makes it ambiguous. */
  findUsualReadings(hanzi: string): string[] {
    // Examples and decks write 都 会 as two words, so an extra reading makes no token ambiguous.
    const words = this.findByHanzi(hanzi).filter(word => !word.extraRow);
    const usualWords = words.filter(
      word =>
        word.row ||
        (hasCommonSense(word) && (getReadingShare(word, this.sources) ?? 1) >= MIN_READING_SHARE),
    );
    return (usualWords.length > 0 ? usualWords : words).map(word => word.pinyin);
  }

  /** True if `pinyin` has one syllable per character, each a reading of that character. */
  fitsCharacters(hanzi: string, pinyin: string): boolean {
    const characters = Array.from(hanzi);
    const syllables = splitSyllables(pinyin.toLowerCase());
    if (!/^([A-Za-z:]+[1-5] ?)+$/.test(pinyin) || characters.length !== syllables.length) {
      return false;
    }
    const wordReadings = this.findEntrySyllables(hanzi);
    return characters.every((character, index) => {
      const readings = [
        ...this.findEntrySyllables(character).flat(),
        ...wordReadings.flatMap(reading => reading[index] ?? []),
        ...(SYLLABUS_READINGS[character] ?? []),
      ];
      return readings.some(reading => isSpokenForm(character, reading, syllables[index]));
    });
  }

  private findEntrySyllables(hanzi: string): string[][] {
    return this.findByHanzi(hanzi)
      .flatMap(word => word.entries)
      .map(entry => splitSyllables(entry.pinyin.toLowerCase()));
  }
}
