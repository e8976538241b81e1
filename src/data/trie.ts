// Look-ups in a double-array trie over UTF-16 code units. A node is an array index. Its child for
// code unit `c` is at `base + c`; bases are unique, so `labels[base + c] === c` proves the edge.
import { readInteger, type PackedIntegers } from './packed';

export interface Trie {
  labels: string;
  /** Per node: `base * 2`, plus 1 if the reader may match the key that ends there. Leaves have base 0. */
  links: PackedIntegers;
  /** Per node: the value of the key that ends there plus 1, or 0 if none does. */
  values: PackedIntegers;
}

export const ROOT_BASE = 1;
export const NO_NODE = -1;

/** Returns the node of the longest matchable key at `offset` of `text`, or NO_NODE. */
export function findLongestNode({ labels, links }: Trie, text: string, offset: number): number {
  let longestNode = NO_NODE;
  let base = ROOT_BASE;
  for (let index = offset; base !== 0 && index < text.length; index++) {
    const code = text.charCodeAt(index);
    const node = base + code;
    if (code === 0 || labels.charCodeAt(node) !== code) break;
    const link = readInteger(links, node);
    if (link & 1) longestNode = node;
    base = link >> 1;
  }
  return longestNode;
}

export function getNodeValue(trie: Trie, node: number): number | undefined {
  const stored = readInteger(trie.values, node);
  return stored === 0 ? undefined : stored - 1;
}

/** Returns the length of the key that starts at `offset` of `text` and ends at `node`. */
export function getKeyLength(trie: Trie, text: string, offset: number, node: number): number {
  let base = ROOT_BASE;
  let index = offset;
  while (base + text.charCodeAt(index) !== node) {
    base = readInteger(trie.links, base + text.charCodeAt(index)) >> 1;
    index++;
  }
  return index - offset + 1;
}

export function findValue(trie: Trie, key: string): number | undefined {
  let node = NO_NODE;
  let base = ROOT_BASE;
  for (let index = 0; index < key.length; index++) {
    const code = key.charCodeAt(index);
    node = base + code;
    if (base === 0 || code === 0 || trie.labels.charCodeAt(node) !== code) return undefined;
    base = readInteger(trie.links, node) >> 1;
  }
  return node === NO_NODE ? undefined : getNodeValue(trie, node);
}
