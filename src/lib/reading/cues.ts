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
 * Maps an item to the bit mask of the cues that list it; bit n is cue n. An item is a token ("我"),
 * its edge next to the spelling ("*们" before, "个*" after) or a TokenClass.
 */
export type CueMasks = Record<string, number>;

/** The cues of one spelling, in priority order. */
export interface Cues<Result> {
  before: CueMasks;
  after: CueMasks;
  results: Result[];
}

/** The bits of a positive 32-bit mask. */
export const MAX_CUES_PER_SPELLING = 31;
/** In a row it makes a fallback cue, which unlike an empty row leaves the ranking unchanged. */
export const ANY_NEIGHBOR = '@any';

export const TEXT_BOUNDARY: Neighbor = { text: '', tokenClass: '@boundary' };

export function classifyPlainToken(text: string): TokenClass {
  if (/^[0-9０-９]/.test(text)) return '@number';
  return /^[A-Za-zＡ-Ｚａ-ｚ]/.test(text) ? '@latin' : '@boundary';
}

/** `itemLists` holds each cue's items for one side. An empty list matches any neighbour. */
export function createCueMasks(itemLists: readonly (readonly string[])[]): CueMasks {
  const masks: CueMasks = {};
  itemLists.forEach((items, index) => {
    for (const item of items.length > 0 ? items : [ANY_NEIGHBOR]) masks[item] |= 1 << index;
  });
  return masks;
}

/** An absent item reads as undefined, which a bitwise operator treats as 0. */
function getMatchingCues(masks: CueMasks, { text, tokenClass }: Neighbor, edge: string): number {
  return masks[ANY_NEIGHBOR] | masks[text] | masks[tokenClass] | masks[edge];
}

/** Returns the result of the first cue that both neighbours match. */
export function findCueResult<Result>(
  { before, after, results }: Cues<Result>,
  previous: Neighbor,
  next: Neighbor,
): Result | undefined {
  const mask =
    getMatchingCues(before, previous, '*' + previous.text.slice(-1)) &
    getMatchingCues(after, next, next.text.charAt(0) + '*');
  return mask === 0 ? undefined : results.find((_, index) => mask & (1 << index));
}
