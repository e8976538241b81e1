// Look-ups in a double-array trie over UTF-16 code units. A node is an array index. Its child for
// code unit `c` is at `base + c`; bases are unique, so `labels[base + c] === c` proves the edge.
import { readInteger, type PackedIntegers } from './packed';

export interface Trie {
  labels: string;
  /** Per node: its flags, and above them the value of a leaf or the base of an inner node. */
  links: PackedIntegers;
}

/** The reader may match the key that ends at this node. */
export const MATCHABLE_FLAG = 1;
export const LEAF_FLAG = 2;
export const FLAG_BITS = 2;
/** A key that ends at an inner node has its value in a leaf with this label. Free slots have 0. */
export const KEY_END_LABEL = 1;
export const ROOT_BASE = 1;
export const NO_NODE = -1;

/** Returns the node of the longest matchable key at `offset` of `text`, or NO_NODE. */
export function findLongestNode({ labels, links }: Trie, text: string, offset: number): number {
  let longestNode = NO_NODE;
  let base = ROOT_BASE;
  for (let index = offset; ; index++) {
    // Past the end of either string the code is NaN, which equals nothing.
    const code = text.charCodeAt(index);
    const node = base + code;
    if (labels.charCodeAt(node) !== code || code === 0) return longestNode;
    // readInteger, inlined because Hermes does not inline calls.
    const link = (links.charCodeAt(node * 2) << 15) | links.charCodeAt(node * 2 + 1);
    if (link & MATCHABLE_FLAG) longestNode = node;
    if (link & LEAF_FLAG) return longestNode;
    base = link >> FLAG_BITS;
  }
}

/** Returns the value of the key that ends at `node`, if one does. */
export function getNodeValue({ labels, links }: Trie, node: number): number | undefined {
  const link = readInteger(links, node);
  if (link & LEAF_FLAG) return link >> FLAG_BITS;
  const leaf = (link >> FLAG_BITS) + KEY_END_LABEL;
  return labels.charCodeAt(leaf) === KEY_END_LABEL
    ? readInteger(links, leaf) >> FLAG_BITS
    : undefined;
}

/** Returns the length of the key that starts at `offset` of `text` and ends at `node`. */
export function getKeyLength(trie: Trie, text: string, offset: number, node: number): number {
  let length = 1;
  for (let current = ROOT_BASE + text.charCodeAt(offset); current !== node; length++) {
    current = (readInteger(trie.links, current) >> FLAG_BITS) + text.charCodeAt(offset + length);
  }
  return length;
}

export function findValue(trie: Trie, key: string): number | undefined {
  let node = NO_NODE;
  let link = ROOT_BASE << FLAG_BITS;
  for (let index = 0; index < key.length; index++) {
    const code = key.charCodeAt(index);
    node = (link >> FLAG_BITS) + code;
    if (link & LEAF_FLAG || code <= KEY_END_LABEL || trie.labels.charCodeAt(node) !== code) {
      return undefined;
    }
    link = readInteger(trie.links, node);
  }
  return node === NO_NODE ? undefined : getNodeValue(trie, node);
}
