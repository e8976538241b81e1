// Read-only access to the built-in decks, categories, examples, grammar, chengyu and confusables.
import type {
  BuiltinDeck,
  Category,
  Chengyu,
  ConfusableSet,
  Example,
  GrammarPoint,
  Word,
} from '../lib/content';
import { WORDS_PER_SHARD, type AssetLoader, type StoredExample } from './assets';
import type { Dictionary } from './dictionary';
import { readString, unpackIntegers, type PackedIntegers, type PackedStrings } from './packed';

function parseExamples(packed: PackedStrings, index: number): Example[] {
  const storedExamples = JSON.parse(readString(packed, index)) as StoredExample[];
  return storedExamples.map(stored => {
    const tokens = stored.tokens.map(([text, pinyin]) => (pinyin ? { text, pinyin } : { text }));
    return {
      ...stored,
      zh: tokens.map(token => token.text).join(''),
      pinyin: tokens.flatMap(token => token.pinyin ?? []).join(' '),
      tokens,
    };
  });
}

export class Catalog {
  private readonly loadAsset: AssetLoader;
  private readonly dictionary: Dictionary;
  private readonly wordIdsByDeck = new Map<string, string[]>();

  constructor(loadAsset: AssetLoader, dictionary: Dictionary) {
    this.loadAsset = loadAsset;
    this.dictionary = dictionary;
  }

  getCategories(): readonly Category[] {
    return this.loadAsset('catalog').categories;
  }

  getCategoryWordIds(categoryId: string): readonly string[] {
    return this.unpackWordIds(this.loadAsset('catalog').categoryWords[categoryId]);
  }

  getDecks(): readonly BuiltinDeck[] {
    return this.loadAsset('catalog').decks;
  }

  getDeck(deckId: string): BuiltinDeck | undefined {
    return this.getDecks().find(deck => deck.id === deckId);
  }

  /** `deckId` must name a built-in deck. */
  getDeckWordIds(deckId: string): readonly string[] {
    let wordIds = this.wordIdsByDeck.get(deckId);
    if (!wordIds) {
      wordIds = this.unpackWordIds(this.loadAsset('catalog').deckWords[deckId]);
      this.wordIdsByDeck.set(deckId, wordIds);
    }
    return wordIds;
  }

  /** Returns the word's own example, followed by those of its chengyu entry. */
  getWordExamples(word: Word): Example[] {
    const chengyuExamples = word.chengyuId ? this.getEntryExamples('chengyu', word.chengyuId) : [];
    const wordIndex = this.dictionary.findWordIndex(word.id);
    if (word.source !== 'builtin' || wordIndex === undefined) return chengyuExamples;
    const shard = this.loadAsset(`examples-${Math.floor(wordIndex / WORDS_PER_SHARD)}`);
    return [...parseExamples(shard, wordIndex % WORDS_PER_SHARD), ...chengyuExamples];
  }

  getGrammarPoints(): readonly GrammarPoint[] {
    return this.loadAsset('grammar').entries;
  }

  getChengyuEntries(): readonly Chengyu[] {
    return this.loadAsset('chengyu').entries;
  }

  getEntryExamples(assetName: 'grammar' | 'chengyu', entryId: string): Example[] {
    const { entries, examples } = this.loadAsset(assetName);
    const index = entries.findIndex(entry => entry.id === entryId);
    return index === -1 ? [] : parseExamples(examples, index);
  }

  getConfusableSets(): readonly ConfusableSet[] {
    return this.loadAsset('confusables');
  }

  private unpackWordIds(wordIndexes: PackedIntegers): string[] {
    return unpackIntegers(wordIndexes).map(wordIndex => this.dictionary.getWordIdAt(wordIndex));
  }
}
