// The packed data structures, each compared with a plain equivalent.
import fc from 'fast-check';

import { packIntegers, packStrings, readString, unpackIntegers } from '../../src/data/packed';
import {
  buildTermIndex,
  findPrefixMatches,
  iterateIntersection,
} from '../../src/data/search/termIndex';
import { findValue, KeyFinder, NO_NODE } from '../../src/data/trie';
import { packWordIds, readWordId } from '../../src/data/wordIds';
import { buildTrie } from '../../tools/content/buildTrie';

const OPTIONS = { seed: 1, numRuns: 100 };
/** Every trie has at least 65,536 slots, so each run checks many keys instead. */
const TRIE_OPTIONS = { seed: 1, numRuns: 10 };

const keyArbitrary = fc.string({
  unit: fc.constantFrom('一', '丁', '丂', 'A', 'B', '，', '\u{20bb7}'),
  minLength: 1,
  maxLength: 4,
});
const keysArbitrary = fc.uniqueArray(keyArbitrary, { minLength: 100, maxLength: 300 });
const termSetsArbitrary = fc.array(
  fc.array(keyArbitrary).map(terms => new Set(terms)),
  { minLength: 30 },
);

function copyThroughJsonFile<Value>(value: Value): Value {
  return JSON.parse(Buffer.from(JSON.stringify(value)).toString());
}

test('packed integers survive a JSON file', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2 ** 30 - 1)), values => {
      expect(unpackIntegers(copyThroughJsonFile(packIntegers(values)))).toEqual(values);
    }),
    OPTIONS,
  );
});

test('packed strings survive a JSON file', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), values => {
      const packed = copyThroughJsonFile(packStrings(values));
      expect(values.map((_, index) => readString(packed, index))).toEqual(values);
    }),
    OPTIONS,
  );
});

test('packed word ids survive a JSON file', () => {
  const wordIds = ['喜欢:xi3huan5', '绿:lu:4', 'T恤:xu4', '\u{20bb7}:ji2', '3Q:'];
  const table = copyThroughJsonFile(packWordIds(wordIds));
  expect(wordIds.map((_, index) => readWordId(table, index))).toEqual(wordIds);
});

test('the trie has the values of a Map', () => {
  fc.assert(
    fc.property(keysArbitrary, keysArbitrary, (keys, otherKeys) => {
      const trie = copyThroughJsonFile(
        buildTrie(keys.map((key, value) => ({ key, value, isMatchable: value % 2 === 0 }))),
      );
      const valuesByKey = new Map(keys.map((key, value) => [key, value]));
      const queries = [...keys, ...otherKeys, '', '\0', '\uffff'];
      expect(queries.map(key => findValue(trie, key))).toEqual(
        queries.map(key => valuesByKey.get(key)),
      );
    }),
    TRIE_OPTIONS,
  );
});

test('the trie finds the longest matchable key at the start of a text', () => {
  fc.assert(
    fc.property(keysArbitrary, keysArbitrary, (keys, texts) => {
      const entries = keys.map((key, value) => ({ key, value, isMatchable: value % 2 === 0 }));
      const finder = new KeyFinder(buildTrie(entries));
      for (const text of texts) {
        const prefixes = entries.filter(
          ({ key, isMatchable }) => isMatchable && text.startsWith(key),
        );
        const node = finder.findLongestNode(text, 0);
        const keyLength = node === NO_NODE ? 0 : finder.keyLength;
        expect(keyLength).toBe(Math.max(0, ...prefixes.map(({ key }) => key.length)));
      }
    }),
    TRIE_OPTIONS,
  );
});

test('the term index finds the words that have all of the terms', () => {
  const termsArbitrary = fc.subarray(['一', 'A', 'B'], { minLength: 1 });
  fc.assert(
    fc.property(termSetsArbitrary, termsArbitrary, (termSets, terms) => {
      const expected = [...termSets.keys()].filter(index =>
        terms.every(term => termSets[index].has(term)),
      );
      expect([...iterateIntersection(buildTermIndex(termSets), terms)]).toEqual(expected);
    }),
    OPTIONS,
  );
});

test('the term index finds the words that have a term with the prefix', () => {
  fc.assert(
    fc.property(termSetsArbitrary, keyArbitrary, (termSets, prefix) => {
      const expected = [...termSets.keys()].filter(index =>
        [...termSets[index]].some(term => term.startsWith(prefix)),
      );
      expect([...new Set(findPrefixMatches(buildTermIndex(termSets), prefix))]).toEqual(expected);
    }),
    OPTIONS,
  );
});
