// Read-only look-ups in the built-in vocabulary and CC-CEDICT. Records are parsed on demand.
import type { Word } from '../lib/content';
import { getWordIdSpelling } from '../lib/ids';
import { TOKEN_CLASSES } from '../lib/reading/cues';
import { normalizeText, type NormalizedText } from '../lib/reading/normalize';
import { createWordToken, type Match, type Matcher } from '../lib/reading/segment';
import {
  WORDS_PER_SHARD,
  type AssetLoader,
  type LexiconAsset,
  type SearchAssetName,
  type StoredCue,
  type StoredWord,
} from './assets';
import { readString, unpackIntegers } from './packed';
import { searchWords, type MatchKind } from './search/search';
import { findLongestNode, findValue, getKeyLength, getNodeValue, NO_NODE } from './trie';

/** A power of two. */
const MATCH_CACHE_SIZE = 1 << 15;

interface CachedMatch extends Match {
  node: number;
}

export class Dictionary implements Matcher {
  private readonly loadAsset: AssetLoader;
  private readonly lexicon: LexiconAsset;
  private readonly wordsByIndex = new Map<number, Word>();
  /** Direct-mapped by trie node. It is bounded, and on Hermes much faster to fill than a Map. */
  private readonly cachedMatches = new Array<CachedMatch | undefined>(MATCH_CACHE_SIZE).fill(
    undefined,
  );

  constructor(loadAsset: AssetLoader) {
    this.loadAsset = loadAsset;
    this.lexicon = loadAsset('lexicon');
  }

  getWordIdAt(wordIndex: number): string {
    const { spellings, idSuffixes } = this.lexicon;
    return readString(spellings, wordIndex) + readString(idSuffixes, wordIndex);
  }

  getWordAt(wordIndex: number): Word {
    let word = this.wordsByIndex.get(wordIndex);
    if (!word) {
      word = this.parseWord(wordIndex);
      this.wordsByIndex.set(wordIndex, word);
    }
    return word;
  }

  findWordIndex(wordId: string): number | undefined {
    return this.findWordIndexes(getWordIdSpelling(wordId)).find(
      wordIndex => this.getWordIdAt(wordIndex) === wordId,
    );
  }

  getWord(wordId: string): Word | undefined {
    const wordIndex = this.findWordIndex(wordId);
    return wordIndex === undefined ? undefined : this.getWordAt(wordIndex);
  }

  /** Returns the words with this simplified or traditional spelling, likeliest reading first. */
  findWordIndexes(spelling: string): number[] {
    const trieValue = findValue(this.lexicon.trie, spelling);
    return trieValue === undefined ? [] : this.getWordIndexes(trieValue);
  }

  /** Like findWordIndexes, for a spelling that may hold radicals or invisible characters. */
  findWords(spelling: string): Word[] {
    const wordIndexes = this.findWordIndexes(this.normalizeText(spelling).text);
    return wordIndexes.map(wordIndex => this.getWordAt(wordIndex));
  }

  *searchWordIds(assetName: SearchAssetName, query: string, kind: MatchKind): Generator<string> {
    const source = {
      index: this.loadAsset(assetName),
      getWordAt: (index: number) => this.getWordAt(index),
    };
    for (const wordIndex of searchWords(source, query, kind)) yield this.getWordIdAt(wordIndex);
  }

  normalizeText(text: string): NormalizedText {
    return normalizeText(text, this.lexicon.radicals);
  }

  findLongestMatch(text: string, offset: number): Match | undefined {
    const { trie } = this.lexicon;
    const node = findLongestNode(trie, text, offset);
    if (node === NO_NODE) return undefined;
    const slot = node & (MATCH_CACHE_SIZE - 1);
    let match = this.cachedMatches[slot];
    if (match === undefined || match.node !== node) {
      const spelling = text.slice(offset, offset + getKeyLength(trie, text, offset, node));
      match = this.createMatch(spelling, node);
      this.cachedMatches[slot] = match;
    }
    return match;
  }

  private getWordIndexes(trieValue: number): number[] {
    const { groups, wordCount } = this.lexicon;
    return trieValue < wordCount
      ? [trieValue]
      : unpackIntegers(readString(groups, trieValue - wordCount));
  }

  private createMatch(spelling: string, node: number): CachedMatch {
    const trieValue = getNodeValue(this.lexicon.trie, node) as number;
    const hasOneReading = trieValue < this.lexicon.wordCount;
    const wordIndex = hasOneReading ? trieValue : this.getWordIndexes(trieValue)[0];
    return {
      node,
      text: spelling,
      tokenClass: TOKEN_CLASSES[this.lexicon.tokenClasses.charCodeAt(wordIndex)],
      token: createWordToken(spelling, this.getWordIdAt(wordIndex)),
      cues: hasOneReading ? undefined : this.parseCues(spelling),
    };
  }

  private parseCues(spelling: string): Match['cues'] {
    const cuesJson = this.lexicon.cues[spelling];
    if (cuesJson === undefined) return undefined;
    return (JSON.parse(cuesJson) as StoredCue[]).map(cue => ({
      before: new Set(cue.before),
      after: new Set(cue.after),
      result: createWordToken(spelling, this.getWordIdAt(cue.wordIndex)),
    }));
  }

  private parseWord(wordIndex: number): Word {
    const shard = this.loadAsset(`words-${Math.floor(wordIndex / WORDS_PER_SHARD)}`);
    const stored = JSON.parse(readString(shard, wordIndex % WORDS_PER_SHARD)) as StoredWord;
    const id = this.getWordIdAt(wordIndex);
    return {
      id,
      hanzi: getWordIdSpelling(id),
      glossEs: [],
      hsk3Level: null,
      hsk2Level: null,
      categories: [],
      source: 'cedict',
      ...stored,
    };
  }
}
