// Every later version must open what format 1 stored and exported. Never regenerate these fixtures.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { undoImport } from '../../src/store/commands/backup';
import { importText } from '../backup/transfer';
import backup from '../fixtures/format-1/backup.json';
import databaseDump from '../fixtures/format-1/database.json';
import { openStore } from '../support/openStore';
import { restoreDatabase } from './databases';
import { forceCompaction, gradeNextCard, launchApp, readState } from './scenario';

// The backup is an export of the database, so both hold the same records.
const { version: _version, exportedAt, ...records } = backup;
const EXPECTED_RECORDS = {
  ...records,
  readings: backup.readings.map(({ tokens: _tokens, ...reading }) => reading),
};

test('the backup imports with all of its records', async () => {
  const store = openStore();
  await importText(store, readFileSync(path.join(__dirname, '../fixtures/format-1/backup.json')));
  expect(readState(store)).toMatchObject(EXPECTED_RECORDS);
});

describe('the stored state', () => {
  test('opens with all of its records and no damage', async () => {
    const { state, damages } = await launchApp(restoreDatabase(databaseDump));
    const device = { isOnboarded: true, lastExportAt: exportedAt };
    expect(state).toMatchObject({ ...EXPECTED_RECORDS, device, logCount: 3 });
    expect(damages).toEqual([]);
  });

  test('can undo its import', async () => {
    const { store } = await launchApp(restoreDatabase(databaseDump));
    store.dispatch(undoImport());
    expect(readState(store).userDecks).toMatchObject([{ name: 'Before the import' }]);
  });

  test('keeps its logs through a further grade and a compaction', async () => {
    const { store } = await launchApp(restoreDatabase(databaseDump));
    gradeNextCard(store, 3);
    forceCompaction(store);
    const { state } = await launchApp(store.database);
    expect(state.reviewLogs).toMatchObject([...backup.reviewLogs, { rating: 3 }]);
  });
});
