// Read-only look-ups in the built-in vocabulary and CC-CEDICT. Records are parsed on demand.
import type { Word } from '../lib/content';
import { getWordIdSpelling } from '../lib/ids';
import { TOKEN_CLASSES, type Cues } from '../lib/reading/cues';
import { normalizeText, type NormalizedText } from '../lib/reading/normalize';
import { createWordToken, type Match, type Matcher } from '../lib/reading/segment';
import {
  WORDS_PER_SHARD,
  type AssetLoader,
  type LexiconAsset,
  type SearchAssetName,
  type StoredWord,
} from './assets';
import { readString, unpackIntegers } from './packed';
import { searchWords, type MatchKind } from './search/search';
import { findValue, getNodeValue, KeyFinder, NO_NODE } from './trie';
import { readWordId } from './wordIds';

export class Dictionary implements Matcher {
  private readonly loadAsset: AssetLoader;
  private readonly lexicon: LexiconAsset;
  private readonly keyFinder: KeyFinder;
  private readonly wordsByIndex = new Map<number, Word>();
  private readonly matchesByNode = new Map<number, Match>();

  constructor(loadAsset: AssetLoader) {
    this.loadAsset = loadAsset;
    this.lexicon = loadAsset('lexicon');
    this.keyFinder = new KeyFinder(this.lexicon.trie);
  }

  getWordIdAt(wordIndex: number): string {
    return readWordId(this.lexicon.wordIds, wordIndex);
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

  /**
   * Like findWordIndexes, for a spelling that may hold radicals or invisible characters.
   * An HSK word's extra reading, such as 地点 de diǎn, is left out: only a cue should choose it.
   */
  findWords(spelling: string): Word[] {
    const wordIndexes = this.findWordIndexes(this.normalizeText(spelling).text);
    return wordIndexes
      .map(wordIndex => this.getWordAt(wordIndex))
      .filter((word, _, [first]) => !word.isExtraReading || first.source !== 'builtin');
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
    const node = this.keyFinder.findLongestNode(text, offset);
    if (node === NO_NODE) return undefined;
    const cached = this.matchesByNode.get(node);
    if (cached) return cached;
    const spelling = text.slice(offset, offset + this.keyFinder.keyLength);
    const match = this.createMatch(spelling, getNodeValue(this.lexicon.trie, node) as number);
    this.matchesByNode.set(node, match);
    return match;
  }

  private getWordIndexes(trieValue: number): number[] {
    const { groups, wordCount } = this.lexicon;
    return trieValue < wordCount
      ? [trieValue]
      : unpackIntegers(readString(groups, trieValue - wordCount));
  }

  private createMatch(spelling: string, trieValue: number): Match {
    const hasOneReading = trieValue < this.lexicon.wordCount;
    const wordIndex = hasOneReading ? trieValue : this.getWordIndexes(trieValue)[0];
    return {
      text: spelling,
      tokenClass: TOKEN_CLASSES[this.lexicon.tokenClasses.charCodeAt(wordIndex)],
      token: createWordToken(spelling, this.getWordIdAt(wordIndex)),
      cues: hasOneReading ? undefined : this.parseCues(spelling),
    };
  }

  private parseCues(spelling: string): Match['cues'] {
    const cuesJson = this.lexicon.cues[spelling];
    if (cuesJson === undefined) return undefined;
    const cues = JSON.parse(cuesJson) as Cues<number>;
    const results = cues.results.map(index => createWordToken(spelling, this.getWordIdAt(index)));
    return { before: cues.before, after: cues.after, results };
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
