// The rules for deck names and deck membership.
import type { InputProblem } from './inputError';
import { MAX_DECK_NAME_LENGTH } from './limits';
import type { DeckCard } from './records';
import { countCodePoints, removeInvisibleCharacters, takeCodePoints } from './text';

export function getDeckCardKey({ deckId, wordId }: Pick<DeckCard, 'deckId' | 'wordId'>): string {
  return `${deckId}\n${wordId}`;
}

/** Two names clash if their keys are equal: if they look the same, apart from case and spacing. */
export function getDeckNameKey(name: string): string {
  return removeInvisibleCharacters(name).trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
}

export function findDeckNameProblem(
  name: string,
  takenKeys: ReadonlySet<string>,
): InputProblem | undefined {
  const key = getDeckNameKey(name);
  if (key === '') return { code: 'deckNameEmpty' };
  if (countCodePoints(name.trim()) > MAX_DECK_NAME_LENGTH) return { code: 'deckNameTooLong' };
  return takenKeys.has(key) ? { code: 'deckNameTaken' } : undefined;
}

/** Returns `name` within the length limit, with a suffix such as " (2)" if it is taken. */
export function createUniqueDeckName(name: string, takenKeys: ReadonlySet<string>): string {
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const candidate = takeCodePoints(name, MAX_DECK_NAME_LENGTH - suffix.length).trim() + suffix;
    if (!takenKeys.has(getDeckNameKey(candidate))) return candidate;
  }
}
