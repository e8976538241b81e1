// Arrays stored as strings. Hermes loads a long string from bytecode without parsing it,
// whereas a large array or object literal is slow to compile and to instantiate.

/** Non-negative integers below 2^30, two 15-bit code units each, which avoids surrogates. */
export type PackedIntegers = string;

export interface PackedStrings {
  text: string;
  /** The start of each string in `text`, followed by the length of `text`. */
  offsets: PackedIntegers;
}

export function packIntegers(values: ArrayLike<number>): PackedIntegers {
  return Array.from(values, value => String.fromCharCode(value >> 15, value & 0x7fff)).join('');
}

export function readInteger(packed: PackedIntegers, index: number): number {
  return (packed.charCodeAt(index * 2) << 15) | packed.charCodeAt(index * 2 + 1);
}

export function unpackIntegers(packed: PackedIntegers): number[] {
  const values: number[] = [];
  for (let index = 0; index * 2 < packed.length; index++) values.push(readInteger(packed, index));
  return values;
}

export function packStrings(values: readonly string[]): PackedStrings {
  const offsets = [0];
  values.forEach((value, index) => offsets.push(offsets[index] + value.length));
  return { text: values.join(''), offsets: packIntegers(offsets) };
}

export function readString({ text, offsets }: PackedStrings, index: number): string {
  return text.slice(readInteger(offsets, index), readInteger(offsets, index + 1));
}

export function countStrings({ offsets }: PackedStrings): number {
  return offsets.length / 2 - 1;
}
