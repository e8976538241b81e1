// Builds the double-array trie that src/data/trie.ts reads.
import { packIntegers } from '../../src/data/packed';
import {
  FLAG_BITS,
  KEY_END_LABEL,
  LEAF_FLAG,
  MATCHABLE_FLAG,
  ROOT_BASE,
  type Trie,
} from '../../src/data/trie';

export interface TrieKey {
  key: string;
  value: number;
  /** False for a key that only an exact look-up may find. */
  isMatchable: boolean;
}

interface TreeNode {
  children: Map<number, TreeNode>;
  base: number;
  entry?: TrieKey;
}

const MAX_SLOT_COUNT = 1 << 21;
/** How far before the previous node's base a search starts. More is denser, and slower to build. */
const SEARCH_LOOKBACK = 3000;

/** Returns the inner nodes, the root first. */
function buildTree(keys: readonly TrieKey[]): TreeNode[] {
  const nodes: TreeNode[] = [{ children: new Map(), base: 0 }];
  for (const entry of keys) {
    let node = nodes[0];
    for (let index = 0; index < entry.key.length; index++) {
      const code = entry.key.charCodeAt(index);
      let child = node.children.get(code);
      if (!child) {
        child = { children: new Map(), base: 0 };
        node.children.set(code, child);
        nodes.push(child);
      }
      node = child;
    }
    node.entry = entry;
  }
  const innerNodes = nodes.filter(node => node.children.size > 0);
  for (const { children, entry } of innerNodes) {
    if (!entry) continue;
    children.set(KEY_END_LABEL, {
      children: new Map(),
      base: 0,
      entry: { ...entry, isMatchable: false },
    });
  }
  return innerNodes;
}

/** Gives each node a unique base at which its children's slots are free. Returns the slot count. */
function assignBases([root, ...descendants]: TreeNode[]): number {
  const usedSlots = new Uint8Array(MAX_SLOT_COUNT);
  const usedBases = new Uint8Array(MAX_SLOT_COUNT);

  function isBaseFree(base: number, codes: readonly number[]): boolean {
    for (const code of codes) if (usedSlots[base + code]) return false;
    return !usedBases[base];
  }

  // Wide nodes go first. Each narrower size starts again from the front, to fill their gaps.
  descendants.sort((first, second) => second.children.size - first.children.size);
  let previous = root;
  for (const node of [root, ...descendants]) {
    const codes = [...node.children.keys()];
    const hasSameSize = node.children.size === previous.children.size;
    let base = Math.max(ROOT_BASE, hasSameSize ? previous.base - SEARCH_LOOKBACK : ROOT_BASE);
    while (!isBaseFree(base, codes)) base++;
    if (base + 0xffff >= MAX_SLOT_COUNT) {
      throw new Error(`The trie exceeds ${MAX_SLOT_COUNT} slots`);
    }
    usedBases[base] = 1;
    for (const code of codes) usedSlots[base + code] = 1;
    node.base = base;
    previous = node;
  }
  return usedSlots.lastIndexOf(1) + 1;
}

function encodeLink({ children, base, entry }: TreeNode): number {
  const flags = entry?.isMatchable ? MATCHABLE_FLAG : 0;
  if (entry && children.size === 0) return (entry.value << FLAG_BITS) | LEAF_FLAG | flags;
  return (base << FLAG_BITS) | flags;
}

export function buildTrie(keys: readonly TrieKey[]): Trie {
  const innerNodes = buildTree(keys);
  const slotCount = assignBases(innerNodes);
  const labels = new Array<string>(slotCount).fill('\0');
  const links = new Uint32Array(slotCount);
  for (const { base, children } of innerNodes) {
    for (const [code, child] of children) {
      labels[base + code] = String.fromCharCode(code);
      links[base + code] = encodeLink(child);
    }
  }
  return { labels: labels.join(''), links: packIntegers(links) };
}
