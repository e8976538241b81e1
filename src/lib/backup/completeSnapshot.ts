// Checks the relations between a backup's records, and derives the optional fields that it lacks.
import { createUniqueDeckName, getDeckCardKey, getDeckNameKey } from '../decks';
import { InputError } from '../inputError';
import type { CardState, ReviewLog, Snapshot, UserDeck } from '../records';
import type { ListName } from './schema';

type PartialSnapshot = Omit<Snapshot, 'studyState'> & Partial<Pick<Snapshot, 'studyState'>>;

function checkUniqueKeys<Name extends ListName>(
  snapshot: Pick<Snapshot, ListName>,
  listName: Name,
  getKey: (record: Snapshot[Name][number]) => string,
): void {
  const keys = new Set<string>();
  snapshot[listName].forEach((record, index) => {
    if (keys.add(getKey(record)).size <= index) {
      throw new InputError({ code: 'backupDuplicate', path: `${listName}[${index}]` });
    }
  });
}

function checkRelations(snapshot: PartialSnapshot): void {
  checkUniqueKeys(snapshot, 'cardStates', card => card.wordId);
  checkUniqueKeys(snapshot, 'deckCards', getDeckCardKey);
  for (const listName of ['reviewLogs', 'userDecks', 'userWords', 'readings'] as const) {
    checkUniqueKeys(snapshot, listName, record => record.id);
  }
}

/** The daily limit counts cards by `firstReview`, which the earliest log supplies. */
function fillFirstReviews(cards: CardState[], logs: readonly ReviewLog[]): CardState[] {
  if (cards.every(card => card.state === 'new' || card.firstReview)) return cards;
  const histories = new Map<string, { firstReview: string; logCount: number }>();
  for (const { wordId, reviewedAt } of logs) {
    const history = histories.get(wordId) ?? { firstReview: reviewedAt, logCount: 0 };
    if (Date.parse(reviewedAt) < Date.parse(history.firstReview)) history.firstReview = reviewedAt;
    history.logCount++;
    histories.set(wordId, history);
  }
  return cards.map(card => {
    const history = histories.get(card.wordId);
    const hasFullHistory = history !== undefined && history.logCount >= card.reps;
    if (card.firstReview || card.state === 'new' || !hasFullHistory) return card;
    return { ...card, firstReview: history.firstReview };
  });
}

/** Adds a suffix to each deck whose name an earlier deck has. */
export function renameClashingDecks(decks: readonly UserDeck[]): UserDeck[] {
  const originalKeys = decks.map(deck => getDeckNameKey(deck.name));
  const takenKeys = new Set(originalKeys);
  const claimedKeys = new Set<string>();
  return decks.map((deck, index) => {
    const isFirstUse = !claimedKeys.has(originalKeys[index]);
    claimedKeys.add(originalKeys[index]);
    if (isFirstUse) return deck;
    const name = createUniqueDeckName(deck.name, takenKeys);
    takenKeys.add(getDeckNameKey(name));
    return { ...deck, name };
  });
}

export function completeSnapshot(snapshot: PartialSnapshot): Snapshot {
  checkRelations(snapshot);
  return {
    ...snapshot,
    cardStates: fillFirstReviews(snapshot.cardStates, snapshot.reviewLogs),
    userDecks: renameClashingDecks(snapshot.userDecks),
    // A user deck starts when it is created.
    studyState: snapshot.studyState ?? { startedDeckIds: snapshot.userDecks.map(deck => deck.id) },
  };
}
