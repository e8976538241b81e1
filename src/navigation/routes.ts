// Every route and its parameters.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type LibrarySegment = 'vocabulary' | 'decks' | 'grammar' | 'chengyu';
export type PracticeMode = 'lookAlike' | 'buildSentence' | 'matchingPairs';

export type TabRoutes = {
  Today: undefined;
  Reader: undefined;
  Library: { segment: LibrarySegment } | undefined;
  Practice: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Review: undefined;
  Editor: { readingId?: string };
  Reading: { readingId: string };
  WordsToLearn: { readingId: string };
  Word: { wordId: string };
  Deck: { deckId: string };
  /** With a `deckId`, the list is added to that user deck. */
  PasteList: { deckId?: string };
  Grammar: { grammarId: string };
  Chengyu: { chengyuId: string };
  PracticeRound: { mode: PracticeMode; deckId: string };
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;
