// A file that cannot be imported is refused with its cause, and changes nothing.
import { describeProblem } from '../../src/i18n/describe';
import { MESSAGES } from '../../src/i18n/messages';
import { readBackup } from '../../src/lib/backup/readBackup';
import type { InputProblem } from '../../src/lib/inputError';
import { MAX_BACKUP_BYTES } from '../../src/lib/limits';
import { dumpDatabase } from '../storage/databases';
import { ignoreProgress, openPopulatedStore, TEA_ID } from '../storage/scenario';
import { createCard, createDocument, serializeWithValue } from './records';
import { findProblem, importText, readText } from './transfer';

const VALID_TEXT = JSON.stringify(createDocument());
const LIST_NAMES = [
  'cardStates',
  'reviewLogs',
  'userDecks',
  'deckCards',
  'userWords',
  'readings',
] as const;

const REFUSALS: [string, string | Buffer, InputProblem][] = [
  ['an empty file', '', { code: 'backupTruncated' }],
  ['half of a backup', VALID_TEXT.slice(0, 500), { code: 'backupTruncated' }],
  ['a word list', '学习\n朋友\n', { code: 'notBackup' }],
  ['a JSON array', '[{"version":1}]', { code: 'notBackup' }],
  ['a package manifest', '{"name":"zilu","version":"1.0.0"}', { code: 'notBackup' }],
  ['a PNG image', Buffer.from('89504e470d0a1a0a', 'hex'), { code: 'backupNotUtf8' }],
  ['UTF-16', Buffer.from(`\ufeff${VALID_TEXT}`, 'utf16le'), { code: 'backupNotUtf8' }],
  [
    'a partial character after the end',
    Buffer.from(`${VALID_TEXT}茶`).subarray(0, -1),
    { code: 'backupNotUtf8' },
  ],
  ['a syntax error in a record', VALID_TEXT.replace('"reps":', 'reps:'), { code: 'backupDamaged' }],
  ['a comma after a record', VALID_TEXT.replace('}],', '},],'), { code: 'backupDamaged' }],
  ['records without a comma', VALID_TEXT.replace('[{', '[{}{'), { code: 'backupDamaged' }],
  ['two backups in one file', VALID_TEXT + VALID_TEXT, { code: 'backupDamaged' }],
  ['version 2', serializeWithValue('version', 2), { code: 'backupVersion', version: '2' }],
  ['version "1"', serializeWithValue('version', '1'), { code: 'backupVersion', version: '"1"' }],
  [
    'another version with other records',
    JSON.stringify({ cardStates: [{ word: 1 }], version: 2 }),
    { code: 'backupVersion', version: '2' },
  ],
  [
    'an invalid value in a later record',
    serializeWithValue('cardStates[1]', createCard({ wordId: 'other', reps: -1 })),
    { code: 'backupInvalidValue', path: 'cardStates[1].reps' },
  ],
  [
    'a list that occurs twice',
    VALID_TEXT.replace('"settings"', '"cardStates":[],"settings"'),
    { code: 'backupDuplicate', path: 'cardStates' },
  ],
];

describe.each(REFUSALS)('%s', (_name, contents, problem) => {
  test(`is refused as ${problem.code}`, async () => {
    expect(await findProblem(readText(contents))).toEqual(problem);
  });

  test('changes nothing', async () => {
    const store = openPopulatedStore();
    const [dump, state] = [dumpDatabase(store.database), store.getState()];
    await findProblem(importText(store, contents));
    expect(dumpDatabase(store.database)).toEqual(dump);
    expect(store.getState()).toBe(state);
  });
});

test.each([
  ['compact', VALID_TEXT],
  ['indented, with a BOM', `\ufeff${JSON.stringify(createDocument(), null, 1)}`],
])('every truncation of a backup (%s) is refused as truncated', async (_name, text) => {
  const bytes = Buffer.from(text);
  const problems = await Promise.all(
    Array.from(bytes.keys(), length => findProblem(readText(bytes.subarray(0, length)))),
  );
  expect(problems).toEqual(Array(bytes.length).fill({ code: 'backupTruncated' }));
});

test.each<[string, unknown]>([
  ['version', undefined],
  ['exportedAt', 'yesterday'],
  ['settings', undefined],
  ...LIST_NAMES.map((listName): [string, unknown] => [listName, undefined]),
  ['cardStates', {}],
  ['cardStates[1]', null],
  ['cardStates[1]', [createCard()]],
  ['cardStates[0].wordId', ''],
  ['cardStates[0].state', 'suspended'],
  ['cardStates[0].due', '2027-02-30T10:00:00Z'],
  ['cardStates[0].due', 1799000000000],
  ['cardStates[0].due', '2027-01-10T24:30:00Z'],
  ['cardStates[0].lastReview', '9999-12-31T23:59:59Z'],
  ['cardStates[0].stability', -1],
  ['cardStates[0].difficulty', 0.9],
  ['cardStates[0].difficulty', 10.1],
  ['cardStates[0].reps', 1.5],
  ['cardStates[0].starred', 'true'],
  ['cardStates[0].step', 2],
  ['reviewLogs[0].rating', 0],
  ['reviewLogs[0].rating', 5],
  ['reviewLogs[0].elapsedDays', -1],
  ['userDecks[0].name', ''],
  ['userDecks[0].name', 'x'.repeat(61)],
  ['userDecks[0].kind', 'builtin'],
  ['deckCards[0].position', 0.5],
  ['userWords[0].hsk2Level', 7],
  ['userWords[0].glossEn', 'tea'],
  ['readings[0].title', 'x'.repeat(81)],
  ['readings[0].body', '茶'.repeat(50_001)],
  ['readings[0].tokens', [{ wordId: TEA_ID }]],
  ['readings[0].comprehension', 101],
  ['readings[0].corrections', [{ start: 2, end: 9, wordId: TEA_ID }]],
  ['settings.uiLang', 'fr'],
  ['settings.dailyNew', 101],
  ['settings.retention', 0.79],
  ['settings.retention', 0.96],
  ['settings.reminderTime', '24:00'],
])('an invalid %s is refused with its path (case %#)', async (path, value) => {
  const problem = await findProblem(readText(serializeWithValue(path, value)));
  expect(problem).toEqual({ code: 'backupInvalidValue', path });
});

test('settings without a gloss language are refused', async () => {
  const problem = await findProblem(readText(serializeWithValue('settings.showEs', false)));
  expect(problem).toEqual({ code: 'backupInvalidValue', path: 'settings.showEn' });
});

test.each(LIST_NAMES)('a key that occurs twice in %s is refused with its path', async listName => {
  const path = `${listName}[1]`;
  const text = serializeWithValue(path, createDocument()[listName][0]);
  expect(await findProblem(readText(text))).toEqual({ code: 'backupDuplicate', path });
});

test('a file above the size limit is refused before it is read', async () => {
  const file = { byteLength: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };
  const problem = await findProblem(readBackup(file, ignoreProgress));
  expect(problem).toEqual({ code: 'fileTooLarge', maxBytes: MAX_BACKUP_BYTES });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('each cause has its own message in each language', () => {
  const problems = [...new Map(REFUSALS.map(([, , problem]) => [problem.code, problem])).values()];
  const texts = [MESSAGES.en, MESSAGES.es].flatMap(messages =>
    problems.map(problem => describeProblem(problem, messages)),
  );
  expect(new Set(texts).size).toBe(problems.length * 2);
});
