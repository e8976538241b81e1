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

/** Finds the longest matchable key in a text. Its fields hold the result, so nothing is allocated. */
export class KeyFinder {
  /** The length of the key that findLongestNode found last. */
  keyLength = 0;
  private readonly labels: string;
  private readonly links: PackedIntegers;

  constructor({ labels, links }: Trie) {
    this.labels = labels;
    this.links = links;
  }

  /** Returns the node of the longest matchable key at `offset` of `text`, or NO_NODE. */
  findLongestNode(text: string, offset: number): number {
    const { labels, links } = this;
    let longestNode = NO_NODE;
    let base = ROOT_BASE;
    for (let index = offset; ; index++) {
      // Past the end of either string the code is NaN, which equals nothing.
      const code = text.charCodeAt(index);
      const node = base + code;
      if (labels.charCodeAt(node) !== code || code === 0) return longestNode;
      // readInteger, inlined: the low code unit holds the flags, and a leaf needs no more.
      const lowBits = links.charCodeAt(node * 2 + 1);
      if (lowBits & MATCHABLE_FLAG) {
        longestNode = node;
        this.keyLength = index - offset + 1;
      }
      if (lowBits & LEAF_FLAG) return longestNode;
      base = ((links.charCodeAt(node * 2) << 15) | lowBits) >> FLAG_BITS;
    }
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
