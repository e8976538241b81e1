// The state of a set of matching pairs while it is played.
import type { PairColumns } from './pairs';
import type { Outcome, TileState, WordResult } from './round';

export interface PairTile {
  column: keyof PairColumns;
  wordId: string;
}

export interface PairsBoard {
  /** The selected word id of each column. With both set, it is an attempt. */
  selection: { hanzi?: string; gloss?: string };
  matchedWordIds: readonly string[];
  /** The words whose hanzi was paired with another word's gloss. */
  missedWordIds: ReadonlySet<string>;
}

export const INITIAL_BOARD: PairsBoard = {
  selection: {},
  matchedWordIds: [],
  missedWordIds: new Set(),
};

/** Returns undefined until a tile is selected in each column. */
export function getAttemptOutcome({ selection }: PairsBoard): Outcome | undefined {
  if (selection.hanzi === undefined || selection.gloss === undefined) return undefined;
  return selection.hanzi === selection.gloss ? 'correct' : 'incorrect';
}

export function clearAttempt(board: PairsBoard): PairsBoard {
  return getAttemptOutcome(board) ? { ...board, selection: {} } : board;
}

function scoreAttempt(board: PairsBoard): PairsBoard {
  const wordId = board.selection.hanzi;
  const outcome = getAttemptOutcome(board);
  if (wordId === undefined || !outcome) return board;
  return outcome === 'correct'
    ? { ...board, matchedWordIds: [...board.matchedWordIds, wordId] }
    : { ...board, missedWordIds: new Set([...board.missedWordIds, wordId]) };
}

/** Selects or deselects a tile. A previous attempt is cleared, so its outcome blocks no input. */
export function toggleTile(board: PairsBoard, { column, wordId }: PairTile): PairsBoard {
  if (board.matchedWordIds.includes(wordId)) return board;
  const { selection } = clearAttempt(board);
  const selectedWordId = selection[column] === wordId ? undefined : wordId;
  return scoreAttempt({ ...board, selection: { ...selection, [column]: selectedWordId } });
}

export function getTileState(board: PairsBoard, { column, wordId }: PairTile): TileState {
  if (board.selection[column] === wordId) return getAttemptOutcome(board) ?? 'selected';
  return board.matchedWordIds.includes(wordId) ? 'hidden' : 'idle';
}

export function getResults({ matchedWordIds, missedWordIds }: PairsBoard): WordResult[] {
  return matchedWordIds.map(wordId => ({
    wordId,
    outcome: missedWordIds.has(wordId) ? 'incorrect' : 'correct',
  }));
}
