// Builds a round of any practice mode from a deck.
import { buildLookAlikeRound, type LookAlikeQuestion } from '../../lib/practice/lookAlike';
import { buildPairsRound, type PairColumns } from '../../lib/practice/pairs';
import { buildSentenceRound, type SentenceQuestion } from '../../lib/practice/sentence';
import type { RandomSource } from '../../lib/practice/shuffle';
import type { StackRoutes } from '../../navigation/routes';
import type { Deck } from '../../store/selectors/decks';
import { selectPracticeSource, selectSuggestedDecks } from '../../store/selectors/practice';
import type { RootState } from '../../store/store';

export type RoundOptions = StackRoutes['PracticeRound'];

export type Round =
  | { mode: 'lookAlike'; questions: LookAlikeQuestion[] }
  | { mode: 'buildSentence'; questions: SentenceQuestion[] }
  | { mode: 'matchingPairs'; columns: PairColumns };

/** Returns undefined if the deck has too few words that suit the mode. */
export function buildRound(
  state: RootState,
  { mode, deckId }: RoundOptions,
  random: RandomSource,
): Round | undefined {
  const source = selectPracticeSource(state, deckId);
  switch (mode) {
    case 'lookAlike': {
      const questions = buildLookAlikeRound(source, random);
      return questions && { mode, questions };
    }
    case 'buildSentence': {
      const questions = buildSentenceRound(source, random);
      return questions && { mode, questions };
    }
    case 'matchingPairs': {
      const columns = buildPairsRound(source, random);
      return columns && { mode, columns };
    }
  }
}

/** Returns the first suggested deck other than `deckId` that has enough words for `mode`. */
export function findAlternativeDeck(
  state: RootState,
  { mode, deckId }: RoundOptions,
  random: RandomSource,
): Deck | undefined {
  return selectSuggestedDecks(state).find(
    deck =>
      deck.id !== deckId && buildRound(state, { mode, deckId: deck.id }, random) !== undefined,
  );
}
