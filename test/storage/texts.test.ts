// The stores of text bodies and word counts.
import type { WordCounts } from '../../src/lib/reading/comprehension';
import { deleteReading, saveReading } from '../../src/store/commands/readings';
import { openStore } from '../support/openStore';
import { CORRUPTIONS, corruptRecord, dumpDatabase, failWrites, findRecord } from './databases';
import { launchApp, TEA_ID, WATER_ID } from './scenario';

test('deleting a text removes its body and its word counts', () => {
  const { dispatch, database } = openStore();
  dispatch(deleteReading(dispatch(saveReading({ title: 'Tea', body: '喝茶' }))));
  expect(JSON.stringify(dumpDatabase(database))).not.toContain('茶');
});

test('editing a text removes its previous body', () => {
  const { dispatch, database } = openStore();
  const readingId = dispatch(saveReading({ title: 'Tea', body: '喝茶' }));
  dispatch(saveReading({ title: 'Water', body: '喝水' }, readingId));
  expect(JSON.stringify(dumpDatabase(database))).not.toContain('茶');
});

test('a text whose journal entry fails leaves no body', () => {
  const { dispatch, database } = openStore();
  const dump = dumpDatabase(database);
  // Writes 0 and 1 are the copies of the body.
  failWrites(database, writeIndex => writeIndex === 2);
  expect(() => dispatch(saveReading({ title: 'Tea', body: '喝茶' }))).toThrow('No space');
  expect(dumpDatabase(database)).toEqual(dump);
});

test('the word counts cached last are read back, also if they were cached before', () => {
  const { repository } = openStore();
  const teaCounts: WordCounts = [[TEA_ID, 1]];
  repository.cacheWordCounts('body', teaCounts);
  repository.cacheWordCounts('body', [[WATER_ID, 1]]);
  repository.cacheWordCounts('body', teaCounts);
  expect(repository.readWordCounts('body')).toEqual(teaCounts);
});

describe('a body too long for its checksum to be verified on every read', () => {
  const body = `${'茶'.repeat(5000)}1`;

  function launchDamagedApp(corruptValue: (value: string) => string, copyNames?: string[]) {
    const { dispatch, database } = openStore();
    dispatch(saveReading({ title: 'Tea', body }));
    corruptRecord(database, findRecord(database, 'a-bodies', body), corruptValue, copyNames);
    return launchApp(database);
  }

  test('is restored after a change of one digit in one copy', async () => {
    const { state } = await launchDamagedApp(CORRUPTIONS['changed in one digit'], ['primary']);
    expect(state.readings[0].body).toBe(body);
  });

  test('is reported as lost after the same truncation of both copies', async () => {
    expect((await launchDamagedApp(CORRUPTIONS.truncated)).losses).toEqual(['textBody']);
  });
});
