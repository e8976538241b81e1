// What the learner changed in a preview, and the deck entries that result.
import type { Language, Word } from '../../lib/content';
import type { MatchedLine, UnmatchedLine } from '../../lib/lists/matching';
import type { ListPreview } from '../../lib/lists/preview';
import { createUserWord, type UserWordInput } from '../../lib/userWords';
import type { DeckEntry } from '../../store/commands/decks';

/** A skipped line keeps its input, so that a typed gloss is not lost. */
export interface LineDecision {
  input: UserWordInput;
  isKept: boolean;
}

/** Keyed by a line's word and not by its index, so that the choices survive an edit of the list. */
export interface ListChoices {
  readingsByWordId: ReadonlyMap<string, Word>;
  decisionsBySpelling: ReadonlyMap<string, LineDecision>;
}

export const NO_CHOICES: ListChoices = {
  readingsByWordId: new Map(),
  decisionsBySpelling: new Map(),
};

export function getReading(choices: ListChoices, line: MatchedLine): Word {
  return choices.readingsByWordId.get(line.word.id) ?? line.word;
}

export function applyReading(choices: ListChoices, line: MatchedLine, word: Word): ListChoices {
  return {
    ...choices,
    readingsByWordId: new Map(choices.readingsByWordId).set(line.word.id, word),
  };
}

export function getDecision(choices: ListChoices, { draft }: UnmatchedLine): LineDecision {
  return choices.decisionsBySpelling.get(draft.hanzi) ?? { input: draft, isKept: false };
}

export function applyDecision(
  choices: ListChoices,
  { draft }: UnmatchedLine,
  decision: LineDecision,
): ListChoices {
  const decisionsBySpelling = new Map(choices.decisionsBySpelling).set(draft.hanzi, decision);
  return { ...choices, decisionsBySpelling };
}

export function hasDeckEntries({ matched, unmatched }: ListPreview, choices: ListChoices): boolean {
  return matched.length > 0 || unmatched.some(line => getDecision(choices, line).isKept);
}

/** In the order of the list, which is the order in which new cards are studied. */
export function createDeckEntries(
  preview: ListPreview,
  choices: ListChoices,
  glossLanguage: Language,
  now: number,
): DeckEntry[] {
  const lines = [...preview.matched, ...preview.unmatched];
  lines.sort((first, second) => first.rowIndex - second.rowIndex);
  return lines.flatMap((line): DeckEntry[] => {
    if ('word' in line) return [{ wordId: getReading(choices, line).id, note: line.note }];
    const { input, isKept } = getDecision(choices, line);
    if (!isKept) return [];
    const newWord = createUserWord(input, glossLanguage, now);
    return [{ wordId: newWord.id, newWord }];
  });
}
