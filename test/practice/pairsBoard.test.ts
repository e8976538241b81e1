// Playing a set of matching pairs.
import {
  clearAttempt,
  getResults,
  getTileState,
  INITIAL_BOARD,
  toggleTile,
  type PairsBoard,
  type PairTile,
} from '../../src/lib/practice/pairsBoard';

const TEA_HANZI: PairTile = { column: 'hanzi', wordId: 'tea' };
const TEA_GLOSS: PairTile = { column: 'gloss', wordId: 'tea' };
const CAT_HANZI: PairTile = { column: 'hanzi', wordId: 'cat' };
const CAT_GLOSS: PairTile = { column: 'gloss', wordId: 'cat' };

function pressTiles(...tiles: PairTile[]) {
  return tiles.reduce(toggleTile, INITIAL_BOARD);
}

function getStates(board: PairsBoard, ...tiles: PairTile[]) {
  return tiles.map(tile => getTileState(board, tile));
}

test('a press selects only the pressed tile', () => {
  expect(getStates(pressTiles(TEA_HANZI), TEA_HANZI, TEA_GLOSS)).toEqual(['selected', 'idle']);
});

test('a second press deselects the tile', () => {
  expect(getTileState(pressTiles(TEA_HANZI, TEA_HANZI), TEA_HANZI)).toBe('idle');
});

test('a press in the same column moves the selection', () => {
  expect(getStates(pressTiles(TEA_HANZI, CAT_HANZI), TEA_HANZI, CAT_HANZI)).toEqual([
    'idle',
    'selected',
  ]);
});

test.each([
  ['hanzi', [TEA_HANZI, TEA_GLOSS]],
  ['gloss', [TEA_GLOSS, TEA_HANZI]],
])('a pair is correct when its %s is pressed first', (_column, tiles) => {
  expect(getStates(pressTiles(...tiles), ...tiles)).toEqual(['correct', 'correct']);
});

test('a correct pair is hidden once the attempt is cleared', () => {
  const board = clearAttempt(pressTiles(TEA_HANZI, TEA_GLOSS));
  expect(getStates(board, TEA_HANZI, TEA_GLOSS)).toEqual(['hidden', 'hidden']);
});

test('a mismatch marks both tiles incorrect', () => {
  const board = pressTiles(TEA_HANZI, CAT_GLOSS);
  expect(getStates(board, TEA_HANZI, CAT_GLOSS)).toEqual(['incorrect', 'incorrect']);
});

test('a press after a mismatch starts a new attempt', () => {
  const board = pressTiles(TEA_HANZI, CAT_GLOSS, TEA_HANZI);
  expect(getStates(board, TEA_HANZI, CAT_GLOSS)).toEqual(['selected', 'idle']);
});

test('a press on a matched tile is ignored', () => {
  const board = pressTiles(TEA_HANZI, TEA_GLOSS);
  expect(toggleTile(board, TEA_GLOSS)).toBe(board);
});

test('a mismatch counts against the word of the hanzi tile only', () => {
  const board = pressTiles(CAT_GLOSS, TEA_HANZI, TEA_HANZI, TEA_GLOSS, CAT_HANZI, CAT_GLOSS);
  expect(getResults(board)).toEqual([
    { wordId: 'tea', outcome: 'incorrect' },
    { wordId: 'cat', outcome: 'correct' },
  ]);
});
