// Export, pick, import, undo and reset as the screens run them.
import { MAX_BACKUP_BYTES } from '../../src/lib/limits';
import type { ExportFile } from '../../src/services/types';
import {
  exportBackup,
  importBackup,
  pickBackup,
  readSnapshot,
  resetAllData,
  undoImport,
} from '../../src/store/commands/backup';
import {
  dumpBeforeEachWrite,
  dumpDatabase,
  failWrites,
  restoreDatabase,
} from '../storage/databases';
import {
  createSnapshot,
  ignoreProgress,
  importSnapshot,
  launchApp,
  openPopulatedStore,
  readState,
  silenceWarnings,
  type TestStore,
} from '../storage/scenario';
import { openStore } from '../support/openStore';
import { createDocument, createLog } from './records';
import { exportText, findProblem, readText } from './transfer';

silenceWarnings();

function overrideExportFile({ files }: TestStore, methods: Partial<ExportFile>) {
  const createExport = files.createExport.bind(files);
  files.createExport = async fileName => ({ ...(await createExport(fileName)), ...methods });
}

describe('an export', () => {
  test('has the required top-level fields and studyState', async () => {
    const document = JSON.parse(await exportText(openPopulatedStore()));
    expect(Object.keys(document)).toEqual([...Object.keys(createDocument()), 'studyState']);
    expect(document).toMatchObject({ version: 1, exportedAt: '2027-01-11T11:00:04.000Z' });
  });

  test('has tokens that follow the corrections', async () => {
    const [{ tokens }] = JSON.parse(await exportText(openPopulatedStore())).readings;
    const texts = tokens.map((token: { text: string }) => token.text);
    expect(texts.join('|')).toBe('我|喜|欢|喝|茶|。|\n|李明|喝|水|。');
    expect(tokens.slice(4, 6)).toEqual([{ text: '茶', wordId: '茶:cha2' }, { text: '。' }]);
  });

  test('is named after the local date', async () => {
    const store = openStore();
    store.clock.time = Date.parse('2027-01-12T00:30:00+01:00');
    await exportText(store);
    expect([...store.files.cachedExports.keys()]).toEqual(['zilu-backup-2027-01-12.json']);
  });

  test('stores its date', async () => {
    const store = openStore();
    await exportText(store);
    const { state } = await launchApp(store.database);
    expect(state.device.lastExportAt).toBe('2027-01-11T11:00:00.000Z');
  });

  test('succeeds although its date cannot be stored', async () => {
    const store = openPopulatedStore();
    failWrites(store.database);
    const { snapshot } = await readText(await exportText(store));
    expect(snapshot).toEqual(readSnapshot(store.repository));
  });

  test('changes nothing if the share is cancelled', async () => {
    const { dispatch, files, database } = openPopulatedStore();
    const dump = dumpDatabase(database);
    files.shareResult = 'cancelled';
    expect(await dispatch(exportBackup(ignoreProgress))).toBe(false);
    expect(dumpDatabase(database)).toEqual(dump);
  });

  test('above the size limit is deleted and not shared', async () => {
    const store = openStore();
    overrideExportFile(store, { getByteLength: async () => MAX_BACKUP_BYTES + 1 });
    expect(await findProblem(exportText(store))).toEqual({ code: 'exportTooLarge' });
    expect([store.files.sharedTexts.length, store.files.cachedExports.size]).toEqual([0, 0]);
  });

  test('that fills the disk leaves no partial file', async () => {
    const store = openStore();
    overrideExportFile(store, { append: () => Promise.reject(new Error('ENOSPC')) });
    await expect(exportText(store)).rejects.toThrow('ENOSPC');
    expect(store.files.cachedExports.size).toBe(0);
  });
});

describe('a pick', () => {
  test.each([
    ['is cancelled', null],
    ['is not confirmed', Buffer.from(JSON.stringify(createDocument()))],
  ])('changes nothing if it %s', async (_name, fileToPick) => {
    const { dispatch, files, database } = openPopulatedStore();
    const dump = dumpDatabase(database);
    files.fileToPick = fileToPick;
    await dispatch(pickBackup(ignoreProgress));
    expect(dumpDatabase(database)).toEqual(dump);
  });

  test('closes a file that it refuses', async () => {
    const { dispatch, files } = openStore();
    const close = jest.fn();
    files.pickFile = async () => ({ byteLength: 0, readBytes: jest.fn(), close });
    await findProblem(dispatch(pickBackup(ignoreProgress)));
    expect(close).toHaveBeenCalledTimes(1);
  });
});

describe('an import', () => {
  const otherSnapshot = readSnapshot(openPopulatedStore().repository);

  test.each(['replace', 'merge'] as const)('with %s can be undone after a restart', async mode => {
    const store = openPopulatedStore();
    const previousState = readState(store);
    await importSnapshot(store, otherSnapshot, mode);
    openStore({ database: store.database }).dispatch(undoImport());
    expect((await launchApp(store.database)).state).toEqual(previousState);
  });

  test('at the first launch completes it, with nothing to undo', async () => {
    const store = openStore();
    await importSnapshot(store, otherSnapshot);
    expect(readState(store)).toMatchObject({ device: { isOnboarded: true }, canUndoImport: false });
  });

  test('that fails leaves no partial generation', async () => {
    const store = openPopulatedStore();
    const dump = dumpDatabase(store.database);
    failWrites(store.database, writeIndex => writeIndex === 2);
    await expect(importSnapshot(store, otherSnapshot)).rejects.toThrow('No space');
    expect(dumpDatabase(store.database)).toEqual(dump);
  });
});

test('replace, export, check and merge of 20,000 logs report rising progress up to 1', async () => {
  const { dispatch, files } = openStore();
  const reviewLogs = Array.from({ length: 20_000 }, (_, index) => createLog({ id: `${index}` }));
  const listeners = [jest.fn(), jest.fn(), jest.fn(), jest.fn()];
  await dispatch(importBackup(createSnapshot({ reviewLogs }), 'replace', listeners[0]));
  await dispatch(exportBackup(listeners[1]));
  files.fileToPick = Buffer.from(files.sharedTexts[0]);
  await dispatch(pickBackup(listeners[2]));
  await dispatch(importBackup(createSnapshot(), 'merge', listeners[3]));
  for (const fractions of listeners.map(listener => listener.mock.calls.flat())) {
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  }
});

describe('a reset', () => {
  const USER_CONTENT = /[^ -~]|Drinks|08:15/;

  async function openStoreWithCopies() {
    const store = openPopulatedStore();
    await importSnapshot(store, createSnapshot(), 'merge');
    await exportText(store);
    return store;
  }

  async function openResetStore() {
    const store = await openStoreWithCopies();
    await store.dispatch(resetAllData());
    return store;
  }

  test('gives the state of a first launch', async () => {
    expect(readState(await openResetStore())).toEqual(readState(openStore()));
  });

  test('leaves no record of the live data or of the data before an import', async () => {
    const { database } = await openResetStore();
    expect(JSON.stringify(dumpDatabase(database))).not.toMatch(USER_CONTENT);
  });

  test('deletes cached exports', async () => {
    expect((await openResetStore()).files.cachedExports.size).toBe(0);
  });

  test('cancels reminders', async () => {
    expect((await openResetStore()).reminderScheduler.calls).toEqual([{ method: 'cancel' }]);
  });

  test('that was killed after its commit is completed by the next launch', async () => {
    const { database, dispatch } = await openStoreWithCopies();
    for (const dump of await dumpBeforeEachWrite(database, () => dispatch(resetAllData()))) {
      const { store, state } = await launchApp(restoreDatabase(dump));
      const hasContent = USER_CONTENT.test(JSON.stringify(dumpDatabase(store.database)));
      expect(hasContent).toBe(state.device.isOnboarded);
    }
  });
});
