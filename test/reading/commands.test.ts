// Saving, editing, correcting and deleting texts.
import { InputError, type InputProblem } from '../../src/lib/inputError';
import { setKnown } from '../../src/store/commands/cards';
import {
  correctReading,
  deleteReading,
  loadWordCounts,
  saveReading,
  saveReadingProgress,
} from '../../src/store/commands/readings';
import { openStore } from '../support/openStore';
import { ASTRAL_HANZI } from './texts';

const CORRECTION = { start: 5, end: 7, wordId: '中文:zhong1wen2' };

function saveText(body: string, title = '') {
  const store = openStore();
  const readingId = store.dispatch(saveReading({ title, body }));

  /** Returns the text as the next launch reads it. */
  function reloadReading() {
    const { getState, repository } = openStore({ database: store.database });
    const reading = getState().userData.readings.get(readingId);
    return reading && { ...reading, body: repository.readBody(reading.bodyKey) };
  }

  return { ...store, readingId, reloadReading };
}

test.each([
  ['is the first 20 characters', '茶'.repeat(30), '茶'.repeat(20)],
  ['does not cut a surrogate pair', `茶${ASTRAL_HANZI.repeat(30)}`, `茶${ASTRAL_HANZI.repeat(19)}`],
  ['is one line', '\n\u3000你好\n\n朋友', '你好 朋友'],
  ['skips invisible characters', `${'\u200b\n'.repeat(20)}你好`, '你好'],
  ['of subtitles is their dialogue', '1\n00:00:01,000 --> 00:00:02,000\n<i>快走！</i>', '快走！'],
])('the default title %s', (_description, body, expected) => {
  expect(saveText(body, ' ').reloadReading()?.title).toBe(expected);
});

test('every kind of line break is saved as LF', () => {
  expect(saveText('一\r\n二\r三\u2028四\v五\f六').reloadReading()?.body).toBe(
    '一\n二\n三\n四\n五\n六',
  );
});

test('the limits count a surrogate pair as one character', () => {
  const draft = { body: ASTRAL_HANZI.repeat(50_000), title: ASTRAL_HANZI.repeat(80) };
  expect(saveText(draft.body, draft.title).reloadReading()).toMatchObject(draft);
});

test.each<[string, string, string, InputProblem]>([
  ['50,001 characters', '', '茶'.repeat(50_001), { code: 'textTooLong', length: 50_001 }],
  ['a title of 81 characters', '茶'.repeat(81), '水', { code: 'titleTooLong' }],
  ['only white space', '', ' \n\u3000', { code: 'textEmpty' }],
  ['only invisible characters', '', '\u200b\u2060\u00ad', { code: 'textEmpty' }],
  ['subtitles without dialogue', '', 'WEBVTT\n\n00:01.000 --> 00:02.000\n', { code: 'textEmpty' }],
])('an edit with %s is refused and changes nothing', (_description, title, body, problem) => {
  const { dispatch, readingId, reloadReading } = saveText('茶');
  expect(() => dispatch(saveReading({ title, body }, readingId))).toThrow(new InputError(problem));
  expect(reloadReading()).toMatchObject({ title: '茶', body: '茶' });
});

test('a text without hanzi stores a comprehension of 0', () => {
  expect(saveText('Hello').reloadReading()?.comprehension).toBe(0);
});

test('an edit changes updatedAt and keeps createdAt', () => {
  const { dispatch, clock, readingId, reloadReading } = saveText('茶');
  const { createdAt } = reloadReading()!;
  clock.time = Date.parse('2027-02-01T00:00:00.000Z');
  dispatch(saveReading({ title: '', body: '水' }, readingId));
  expect(reloadReading()).toMatchObject({ createdAt, updatedAt: '2027-02-01T00:00:00.000Z' });
});

test('a failed write throws and keeps the previous text', () => {
  const { dispatch, getState, database, readingId } = saveText('茶');
  database.beforeWrite = () => {
    throw new Error('Disk full');
  };
  expect(() => dispatch(saveReading({ title: '', body: '水' }, readingId))).toThrow('Disk full');
  expect(getState().userData.readings.get(readingId)?.title).toBe('茶');
});

test('a correction is stored', () => {
  const { dispatch, readingId, reloadReading } = saveText('大家都会说中文');
  dispatch(correctReading(readingId, CORRECTION));
  expect(reloadReading()?.corrections).toEqual([CORRECTION]);
});

test('a stored correction follows an edit', () => {
  const { dispatch, readingId, reloadReading } = saveText('大家都会说中文');
  dispatch(correctReading(readingId, CORRECTION));
  dispatch(saveReading({ title: '', body: '好，大家都会说中文。' }, readingId));
  expect(reloadReading()?.corrections).toEqual([{ ...CORRECTION, start: 7, end: 9 }]);
});

test('progress stores the scroll offset and the current comprehension', () => {
  const { dispatch, readingId, reloadReading } = saveText('我喜欢喝茶');
  dispatch(setKnown(['茶:cha2'], true));
  dispatch(saveReadingProgress(readingId, 3, dispatch(loadWordCounts(readingId))));
  expect(reloadReading()).toMatchObject({ scrollOffset: 3, comprehension: 25 });
});

test('progress that is saved after a deletion does not restore the text', () => {
  const { dispatch, readingId, reloadReading } = saveText('茶');
  dispatch(deleteReading(readingId));
  dispatch(saveReadingProgress(readingId, 0, []));
  expect(reloadReading()).toBeUndefined();
});

test('word counts are loaded without reading the body', () => {
  const { dispatch, repository, readingId } = saveText('茶，茶');
  const readBody = jest.spyOn(repository, 'readBody');
  expect(dispatch(loadWordCounts(readingId))).toEqual([['茶:cha2', 2]]);
  expect(readBody).not.toHaveBeenCalled();
});

test('lost word counts are computed from the body', () => {
  const { dispatch, repository, readingId } = saveText('茶，茶');
  jest.spyOn(repository, 'readWordCounts').mockReturnValue(undefined);
  expect(dispatch(loadWordCounts(readingId))).toEqual([['茶:cha2', 2]]);
});
