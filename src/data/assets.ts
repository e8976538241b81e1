// The format of the JSON assets that tools/content writes and src/data reads.
import type {
  BuiltinDeck,
  Category,
  Chengyu,
  ConfusableSet,
  Example,
  GrammarPoint,
  Word,
} from '../lib/content';
import type { RadicalEquivalents } from '../lib/reading/normalize';
import type { PackedIntegers, PackedStrings } from './packed';
import type { TermIndex } from './search/termIndex';
import type { Trie } from './trie';
import type { WordIdTable } from './wordIds';

export const WORDS_PER_SHARD = 512;

/**
 * A word index is a rank: built-in words by level and frequency, then dictionary words by frequency.
 * A trie value is a word index or, for a spelling with several words, `wordCount` plus a group index.
 */
export interface LexiconAsset {
  trie: Trie;
  /** Per group: its word indexes as PackedIntegers, likeliest reading first. */
  groups: PackedStrings;
  wordCount: number;
  wordIds: WordIdTable;
  /** Per word: one code unit, an index into TOKEN_CLASSES. */
  tokenClasses: string;
  /** Per spelling: its Cues as JSON, with word indexes as results. */
  cues: Record<string, string | undefined>;
  radicals: RadicalEquivalents;
}

/** A Word without its id, its spelling and the fields that have their default value. */
export type StoredWord = Pick<Word, 'pinyin' | 'glossEn'> & Partial<Omit<Word, 'id' | 'hanzi'>>;

/** An Example without the fields that derive from its tokens. */
export type StoredExample = Omit<Example, 'zh' | 'pinyin' | 'tokens'> & {
  tokens: [text: string, pinyin?: string][];
};

export interface CatalogAsset {
  categories: Category[];
  decks: BuiltinDeck[];
  /** Word indexes by deck id. */
  deckWords: Record<string, PackedIntegers>;
  /** Word indexes by category id. */
  categoryWords: Record<string, PackedIntegers>;
}

export interface EntriesAsset<Entry> {
  entries: Entry[];
  /** Per entry: StoredExample[] as JSON. */
  examples: PackedStrings;
}

export interface LicenseNotice {
  name: string;
  license: string;
  text: string | undefined;
}

export type SearchAssetName = 'search-builtin' | 'search-senses' | 'search-cedict';

export interface Assets {
  lexicon: LexiconAsset;
  catalog: CatalogAsset;
  grammar: EntriesAsset<GrammarPoint>;
  chengyu: EntriesAsset<Chengyu>;
  confusables: ConfusableSet[];
  licenses: { fonts: LicenseNotice[]; libraries: LicenseNotice[] };
  /** The built-in words by spelling, reading and our own glosses. */
  'search-builtin': TermIndex;
  /** The built-in words by their CC-CEDICT senses. */
  'search-senses': TermIndex;
  /** All other words. */
  'search-cedict': TermIndex;
  /** Per word of the shard: a StoredWord as JSON. */
  [wordShard: `words-${number}`]: PackedStrings;
  /** Per built-in word of the shard: StoredExample[] as JSON. */
  [exampleShard: `examples-${number}`]: PackedStrings;
}

/** Returns the parsed asset, and the same object on every call. */
export type AssetLoader = <Name extends keyof Assets>(name: Name) => Assets[Name];
