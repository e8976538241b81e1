// Derives audio keys from pronunciation, so that texts that sound the same share a clip
// and an edited text gets a new one. A clip is at assets/audio/<key>.mp3.
import { createHash } from 'node:crypto';

import type { ExampleToken } from '../../src/lib/content';
import { splitSyllables } from '../../src/lib/pinyin/syllables';

const SENTENCE_HASH_LENGTH = 12;

export function createWordAudioKey(pinyin: string): string {
  const name = splitSyllables(pinyin.toLowerCase()).join('').replaceAll('u:', 'v');
  return `words/${name[0]}/${name}`;
}

export function createSentenceAudioKey(tokens: readonly ExampleToken[]): string {
  const pronunciation = tokens.map(token => token.pinyin?.toLowerCase() ?? token.text).join('|');
  const hash = createHash('sha256').update(pronunciation).digest('hex');
  return `sentences/${hash[0]}/${hash.slice(0, SENTENCE_HASH_LENGTH)}`;
}
