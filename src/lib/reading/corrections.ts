// Maintains a text's corrections: ordered, without overlaps, and attached to their characters.
import type { Correction } from '../records';

export function addCorrection(corrections: readonly Correction[], added: Correction): Correction[] {
  const kept = corrections.filter(({ start, end }) => end <= added.start || start >= added.end);
  return [...kept, added].sort((first, second) => first.start - second.start);
}

export function areCorrectionsValid(corrections: readonly Correction[], body: string): boolean {
  return corrections.every(
    ({ start, end }, index) =>
      start >= (index > 0 ? corrections[index - 1].end : 0) && start < end && end <= body.length,
  );
}

/** The code units around a correction that locate it in an edited body, in order of preference. */
const CONTEXT_LENGTHS = [
  { before: 32, after: 32 },
  { before: 4, after: 4 },
  { before: 4, after: 0 },
  { before: 0, after: 4 },
];

function countCommonPrefix(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length++;
  return length;
}

function countCommonSuffix(first: string, second: string): number {
  let length = 0;
  const maxLength = Math.min(first.length, second.length);
  while (
    length < maxLength &&
    first[first.length - 1 - length] === second[second.length - 1 - length]
  ) {
    length++;
  }
  return length;
}

function findOccurrences(text: string, substring: string): number[] {
  const offsets: number[] = [];
  let offset = text.indexOf(substring);
  while (offset !== -1) {
    offsets.push(offset);
    offset = text.indexOf(substring, offset + 1);
  }
  return offsets;
}

/** A context identifies an offset only if the edit neither added nor removed an occurrence of it. */
function findStartByContext(
  { start, end }: Correction,
  oldBody: string,
  newBody: string,
): number | undefined {
  for (const { before, after } of CONTEXT_LENGTHS) {
    const contextStart = Math.max(0, start - before);
    const context = oldBody.slice(contextStart, end + after);
    const oldOffsets = findOccurrences(oldBody, context);
    const newOffsets = findOccurrences(newBody, context);
    if (oldOffsets.length === newOffsets.length) {
      return newOffsets[oldOffsets.indexOf(contextStart)] + start - contextStart;
    }
  }
  return undefined;
}

/** Moves corrections to their offsets in an edited body, and drops those whose text was edited. */
export function remapCorrections(
  corrections: readonly Correction[],
  oldBody: string,
  newBody: string,
): Correction[] {
  const prefixLength = countCommonPrefix(oldBody, newBody);
  const suffixLength = countCommonSuffix(oldBody.slice(prefixLength), newBody.slice(prefixLength));

  function findNewStart(correction: Correction): number | undefined {
    const { start, end } = correction;
    if (end <= prefixLength) return start;
    if (start >= oldBody.length - suffixLength) return start + newBody.length - oldBody.length;
    return findStartByContext(correction, oldBody, newBody);
  }

  const moved = corrections.flatMap(correction => {
    const start = findNewStart(correction);
    if (start === undefined) return [];
    return { ...correction, start, end: start + correction.end - correction.start };
  });
  return moved
    .sort((first, second) => first.start - second.start)
    .filter(
      ({ end }, index, sorted) => index + 1 === sorted.length || end <= sorted[index + 1].start,
    );
}
