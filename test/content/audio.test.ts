// The clips in assets/audio against the audio keys of the built content.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { AUDIO_DIRECTORY } from '../../tools/paths';
import { catalog, dictionary, listAllWords } from './realContent';

const MAX_TOTAL_BYTES = 100e6;

const spokenWords = listAllWords().filter(word => word.audioKey);
const records = [
  ...spokenWords,
  ...spokenWords.flatMap(word => catalog.getWordExamples(word)),
  ...catalog.getChengyuEntries(),
  ...catalog.getGrammarPoints().flatMap(point => catalog.getEntryExamples('grammar', point.id)),
];
const expectedFiles = new Set(records.map(record => path.normalize(`${record.audioKey}.mp3`)));
const actualFiles = new Set(
  readdirSync(AUDIO_DIRECTORY, { recursive: true }).filter(name => name.endsWith('.mp3')),
);

test('every built-in word has an audio key', () => {
  expect(spokenWords.filter(word => word.source === 'builtin')).toHaveLength(10_958);
});

test('every audio key has a clip', () => {
  expect([...expectedFiles].filter(name => !actualFiles.has(name)).slice(0, 20)).toEqual([]);
});

test('every clip belongs to an audio key', () => {
  expect([...actualFiles].filter(name => !expectedFiles.has(name)).slice(0, 20)).toEqual([]);
});

test('the two readings of 还 have different clips', () => {
  expect(dictionary.findWords('还').map(word => word.audioKey)).toEqual([
    'words/h/hai2',
    'words/h/huan2',
  ]);
});

test('words that sound the same share a clip', () => {
  expect(dictionary.findWords('他')[0].audioKey).toBe(dictionary.findWords('她')[0].audioKey);
});

test('the clips stay within their size budget', () => {
  const sizes = [...actualFiles].map(name => statSync(path.join(AUDIO_DIRECTORY, name)).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(MAX_TOTAL_BYTES);
});
