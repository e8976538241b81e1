// Backups as another implementation writes them, or as an editor saves them again.
import { BYTES_PER_MEGABYTE } from '../../src/lib/limits';
import { DEFAULT_SETTINGS } from '../../src/lib/records';
import { readSnapshot } from '../../src/store/commands/backup';
import { selectQueue } from '../../src/store/selectors/queue';
import { TEA_ID } from '../storage/scenario';
import { openStore } from '../support/openStore';
import {
  createCard,
  createDocument,
  createReading,
  createUserDeck,
  MONDAY,
  serializeWithValue,
} from './records';
import { exportText, importText, readText } from './transfer';

const TEXT = JSON.stringify(createDocument());
const { version: _version, exportedAt: _exportedAt, ...records } = createDocument();
const EXPECTED_SNAPSHOT = {
  ...records,
  readings: [createReading()],
  settings: { ...DEFAULT_SETTINGS, ...records.settings },
  studyState: { startedDeckIds: ['deck-1'] },
};

/** Returns the document's JSON with `mapEntries` applied to every object in it. */
function mapObjects(mapEntries: (entries: [string, unknown][]) => [string, unknown][]) {
  return JSON.stringify(
    JSON.parse(TEXT, (_key, value) =>
      value?.constructor === Object ? Object.fromEntries(mapEntries(Object.entries(value))) : value,
    ),
  );
}

function escapeCharacters(pattern: RegExp) {
  return TEXT.replace(pattern, unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

test.each([
  ['only the required fields', TEXT],
  ['indentation', JSON.stringify(createDocument(), null, 4)],
  ['tabs and CRLF', `${JSON.stringify(createDocument(), null, '\t')}\n`.replace(/\n/g, '\r\n')],
  ['a BOM', `\ufeff${TEXT}`],
  ['a whole chunk of leading white space', ' '.repeat(BYTES_PER_MEGABYTE) + TEXT],
  ['a long gap after each key', TEXT.replace(/":\[/g, `" :${' '.repeat(300)}[`)],
  ['keys in reverse order', mapObjects(entries => entries.reverse())],
  ['keys in alphabetical order', mapObjects(entries => entries.sort())],
  ['escapes for all but ASCII', escapeCharacters(/[^ -~]/g)],
  ['escapes in the keys', escapeCharacters(/[A-Z]/g)],
  ['unknown fields', mapObjects(entries => [...entries, ['extra', [{ cardStates: [{}] }]]])],
  [
    'an unknown key that ends like a known one',
    JSON.stringify(createDocument({ 'old "cardStates': [createCard()] })),
  ],
  ['a key named __proto__', TEXT.replace('{', '{"__proto__":[{"id":1}],')],
])('a backup with %s imports', async (_name, text) => {
  const store = openStore();
  await importText(store, text);
  expect(readSnapshot(store.repository)).toEqual(EXPECTED_SNAPSHOT);
});

test.each([
  ...['lastReview', 'step', 'dueUtcOffset', 'firstReview'].map(key => `cardStates[0].${key}`),
  ...['starredChangedAt', 'knownChangedAt', 'note', 'sentence'].map(key => `cardStates[0].${key}`),
  ...['level', 'situation', 'updatedAt'].map(key => `userDecks[0].${key}`),
  ...['traditional', 'hsk3Level', 'hsk2Level', 'audioKey'].map(key => `userWords[0].${key}`),
  'userWords[0].updatedAt',
  ...['openedAt', 'scrollOffset', 'corrections'].map(key => `readings[0].${key}`),
  'readings[0].tokens[1].wordId',
  ...['playOnReveal', 'readerPinyin', 'readerFontSize'].map(key => `settings.${key}`),
  'studyState',
])('null at %s reads as an absent value', async path => {
  const expectedBackup = await readText(serializeWithValue(path, undefined));
  expect(await readText(serializeWithValue(path, null))).toEqual(expectedBackup);
});

test('null fields of studyState read as absent values', async () => {
  const studyState = { startedDeckIds: [], allowance: null, lastDeckId: null };
  const { snapshot } = await readText(serializeWithValue('studyState', studyState));
  expect(snapshot.studyState).toEqual({ startedDeckIds: [] });
});

test.each([
  '2027-01-10T00:00:00Z',
  '2027-01-10T00:00Z',
  '2027-01-10 00:00:00Z',
  '2027-01-10T00:00:00.000000+00:00',
  '2027-01-10T08:00:00+08:00',
  '2027-01-10T08:00:00.000+0800',
  '2027-01-09T20:30:00-03:30',
  '2027-01-10T01:00:00',
  '2027-01-10',
])('the date %s keeps its instant', async due => {
  const { snapshot } = await readText(serializeWithValue('cardStates[0].due', due));
  expect(Date.parse(snapshot.cardStates[0].due)).toBe(Date.UTC(2027, 0, 10));
});

test('a new card may have a difficulty of 0', async () => {
  const card = createCard({ state: 'new', difficulty: 0, stability: 0, reps: 0 });
  const { snapshot } = await readText(serializeWithValue('cardStates[0]', card));
  expect(snapshot.cardStates).toEqual([card]);
});

test('a missing firstReview comes from a complete log', async () => {
  const { snapshot } = await readText(serializeWithValue('cardStates[0].reps', 1));
  expect(snapshot.cardStates[0].firstReview).toBe(MONDAY);
});

test('the second of two decks with one name gets a suffix', async () => {
  const deck = createUserDeck({ id: 'deck-2', name: 'BEBIDAS' });
  const { snapshot } = await readText(serializeWithValue('userDecks[1]', deck));
  expect(snapshot.userDecks.map(({ name }) => name)).toEqual(['Bebidas', 'BEBIDAS (2)']);
});

describe('a card whose word is not in the dictionary', () => {
  const card = createCard({ wordId: '龘:da2' });

  async function openImportedStore() {
    const store = openStore();
    await importText(store, serializeWithValue('cardStates[1]', card));
    return store;
  }

  test('is exported again', async () => {
    expect(JSON.parse(await exportText(await openImportedStore())).cardStates).toContainEqual(card);
  });

  test('is not queued', async () => {
    const { getState, clock } = await openImportedStore();
    expect(selectQueue(getState(), clock.time).dueReviewIds).toEqual([TEA_ID]);
  });
});
