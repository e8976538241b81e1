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

const CONTEXT_LENGTH = 4;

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

/** Moves corrections to their offsets in an edited body, and drops those whose text was edited. */
export function remapCorrections(
  corrections: readonly Correction[],
  oldBody: string,
  newBody: string,
): Correction[] {
  const prefixLength = countCommonPrefix(oldBody, newBody);
  const suffixLength = countCommonSuffix(oldBody.slice(prefixLength), newBody.slice(prefixLength));

  function findNewStart({ start, end }: Correction, minStart: number): number {
    if (end <= prefixLength) return start;
    if (start >= oldBody.length - suffixLength) return start + newBody.length - oldBody.length;
    // Between two edits, the correction is located by the characters around it.
    const leadLength = Math.min(start, CONTEXT_LENGTH);
    const context = oldBody.slice(start - leadLength, end + CONTEXT_LENGTH);
    const contextStart = newBody.indexOf(context, Math.max(minStart, prefixLength) - leadLength);
    return contextStart === -1 ? -1 : contextStart + leadLength;
  }

  const remapped: Correction[] = [];
  let previousEnd = 0;
  for (const correction of corrections) {
    const start = findNewStart(correction, previousEnd);
    if (start < previousEnd) continue;
    previousEnd = start + correction.end - correction.start;
    remapped.push({ ...correction, start, end: previousEnd });
  }
  return remapped;
}
