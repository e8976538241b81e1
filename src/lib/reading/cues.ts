// Chooses among the readings of a spelling from its two neighbouring tokens.
// The rules are the rows of content/reading-cues.tsv.

export const TOKEN_CLASSES = [
  '@other',
  '@noun',
  '@name',
  '@verb',
  '@adjective',
  '@adverb',
  '@pronoun',
  '@number',
  '@measure',
  '@preposition',
  '@conjunction',
  '@particle',
  '@idiom',
  '@latin',
  '@boundary',
] as const;
export type TokenClass = (typeof TOKEN_CLASSES)[number];

export interface Neighbor {
  text: string;
  tokenClass: TokenClass;
}

/**
 * `before` and `after` hold alternatives: a token ("我"), its edge next to the spelling ("*们" before,
 * "个*" after) or a TokenClass. An empty set matches any neighbour.
 */
export interface Cue<Result> {
  before: ReadonlySet<string>;
  after: ReadonlySet<string>;
  result: Result;
}

export const TEXT_BOUNDARY: Neighbor = { text: '', tokenClass: '@boundary' };

export function classifyPlainToken(text: string): TokenClass {
  if (/^[0-9０-９]/.test(text)) return '@number';
  return /^[A-Za-zＡ-Ｚａ-ｚ]/.test(text) ? '@latin' : '@boundary';
}

function matchesNeighbor(items: ReadonlySet<string>, neighbor: Neighbor, edge: string): boolean {
  return (
    items.size === 0 ||
    items.has(neighbor.text) ||
    items.has(neighbor.tokenClass) ||
    items.has(edge)
  );
}

/** Returns the result of the first cue that both neighbours match. */
export function findCueResult<Result>(
  cues: readonly Cue<Result>[],
  previous: Neighbor,
  next: Neighbor,
): Result | undefined {
  const previousEdge = '*' + previous.text.slice(-1);
  const nextEdge = next.text.charAt(0) + '*';
  return cues.find(
    cue =>
      matchesNeighbor(cue.before, previous, previousEdge) &&
      matchesNeighbor(cue.after, next, nextEdge),
  )?.result;
}
