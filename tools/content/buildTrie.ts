// Builds the double-array trie that src/data/trie.ts reads.
import { packIntegers } from '../../src/data/packed';
import { ROOT_BASE, type Trie } from '../../src/data/trie';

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

/** Returns every node, the root first. */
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
  return nodes;
}

/** Gives each inner node a base at which its children's slots are free, and returns the slots. */
function assignBases([root, ...descendants]: TreeNode[]): (TreeNode | undefined)[] {
  const slots: (TreeNode | undefined)[] = Array.from({ length: 0x10000 });
  const usedBases = new Set<number>();

  function occupySlots(node: TreeNode, base: number): void {
    node.base = base;
    usedBases.add(base);
    for (const [code, child] of node.children) {
      // Filling the gap keeps the array dense; a sparse array is many times slower.
      while (slots.length < base + code) slots.push(undefined);
      slots[base + code] = child;
    }
  }

  occupySlots(root, ROOT_BASE);
  const innerNodes = descendants
    .filter(node => node.children.size > 0)
    .sort((first, second) => second.children.size - first.children.size);
  // Next-fit within each power of two of child count: narrower nodes fill the gaps of wider ones.
  let base = ROOT_BASE;
  let sizeClass = -1;
  for (const node of innerNodes) {
    const codes = [...node.children.keys()];
    if (Math.clz32(codes.length) !== sizeClass) base = ROOT_BASE;
    sizeClass = Math.clz32(codes.length);
    while (usedBases.has(base) || codes.some(code => slots[base + code])) base++;
    occupySlots(node, base);
  }
  return slots;
}

export function buildTrie(keys: readonly TrieKey[]): Trie {
  const nodes = buildTree(keys);
  const slots = assignBases(nodes);
  const labels = slots.map(() => '\0');
  for (const node of nodes) {
    for (const code of node.children.keys()) labels[node.base + code] = String.fromCharCode(code);
  }
  return {
    labels: labels.join(''),
    links: packIntegers(
      slots.map(node => (node ? node.base * 2 + (node.entry?.isMatchable ? 1 : 0) : 0)),
    ),
    values: packIntegers(slots.map(node => (node?.entry ? node.entry.value + 1 : 0))),
  };
}
