// Lists what else a tapped token could be: other readings, its characters and overlapping words.
import type { Word } from '../content';
import { MAX_WORD_LENGTH } from '../limits';
import { HAN_PATTERN, isAllHan } from '../text';
import type { TextRange } from './sentences';

export interface Alternative extends TextRange {
  word: Word;
}

export interface Alternatives {
  readings: Alternative[];
  characters: Alternative[];
  overlappingWords: Alternative[];
}

/** Room for MAX_WORD_LENGTH surrogate pairs, each followed by an invisible character. */
const SEARCH_RADIUS = MAX_WORD_LENGTH * 3;

function findNearbyCharacters(body: string, token: TextRange): TextRange[] {
  const windowStart = Math.max(0, token.start - SEARCH_RADIUS);
  const nearbyText = body.slice(windowStart, token.end + SEARCH_RADIUS);
  return Array.from(nearbyText.matchAll(new RegExp(HAN_PATTERN, 'g')), match => ({
    start: windowStart + match.index,
    end: windowStart + match.index + match[0].length,
  }));
}

export function findAlternatives(
  body: string,
  token: TextRange & { wordId?: string },
  findWords: (spelling: string) => Word[],
): Alternatives {
  const characters = findNearbyCharacters(body, token);
  const firstIndex = characters.findIndex(({ start }) => start >= token.start);
  const lastIndex = characters.filter(({ end }) => end <= token.end).length - 1;
  const alternatives: Alternatives = { readings: [], characters: [], overlappingWords: [] };

  for (let from = 0; from <= lastIndex; from++) {
    const maxTo = Math.min(from + MAX_WORD_LENGTH, characters.length) - 1;
    for (let to = Math.max(from, firstIndex); to <= maxTo; to++) {
      const range = { start: characters[from].start, end: characters[to].end };
      const found = findWords(body.slice(range.start, range.end))
        .filter(word => isAllHan(word.hanzi))
        .map(word => ({ ...range, word }));
      if (from === firstIndex && to === lastIndex) {
        alternatives.readings.push(...found.filter(({ word }) => word.id !== token.wordId));
      } else {
        alternatives[from === to ? 'characters' : 'overlappingWords'].push(...found);
      }
    }
  }
  return alternatives;
}
