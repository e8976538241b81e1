// Rules about a card that do not depend on scheduling.
import { formatTimestamp, type CardState } from './records';

/** The record format allows 1 to 10. The first grade replaces the value. */
const UNGRADED_DIFFICULTY = 5;

export function createNewCard(wordId: string, now: number): CardState {
  return {
    wordId,
    state: 'new',
    due: formatTimestamp(now),
    stability: 0,
    difficulty: UNGRADED_DIFFICULTY,
    reps: 0,
    lapses: 0,
    starred: false,
    known: false,
  };
}

/** True if the word counts toward a text's comprehension. */
export function isUnderstood(card: CardState | undefined): boolean {
  return card !== undefined && (card.known || (card.state === 'review' && card.reps >= 1));
}

/** True if the word can still enter the queue as a new card. */
export function isUnstudied(card: CardState | undefined): boolean {
  return card === undefined || (card.state === 'new' && !card.known);
}

export function isOnStep(card: CardState): boolean {
  return card.state === 'learning' || card.state === 'relearning';
}

export function hasFlagOrAnnotation(card: CardState): boolean {
  return card.starred || card.known || card.note !== undefined || card.sentence !== undefined;
}

/** A note has no time of change, so the lines of both are kept. */
export function mergeNotes(
  local: string | undefined,
  incoming: string | undefined,
): string | undefined {
  if (local === undefined || incoming === undefined) return local ?? incoming;
  const localLines = new Set(local.split('\n'));
  return [local, ...incoming.split('\n').filter(line => !localLines.has(line))].join('\n');
}
