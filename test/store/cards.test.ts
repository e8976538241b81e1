// The known flag, the star and the learner's own words.
import { InputError } from '../../src/lib/inputError';
import {
  defineUserWord,
  setKnown,
  setStarred,
  undoBulkKnown,
} from '../../src/store/commands/cards';
import { markCurrentCardKnown, startReview } from '../../src/store/commands/review';
import { updateSettings } from '../../src/store/commands/settings';
import { createLearningCard, createReviewCard, toTimestamp } from '../scheduling/fixtures';
import { openStore } from '../support/openStore';
import {
  addCards,
  finishReview,
  getCard,
  getCursor,
  getQueue,
  openStoreWithDeck,
  readStoredData,
  runReview,
  setLocalTime,
} from './study';

describe('setKnown', () => {
  const wordIds = ['step', 'review', 'new0'];

  function openStoreWithCards() {
    const store = openStoreWithDeck(1);
    addCards(store, [createReviewCard('review'), createLearningCard('step', '2027-01-11T11:00')]);
    return store;
  }

  test('a known word leaves every queue', () => {
    const store = openStoreWithCards();
    store.dispatch(setKnown(wordIds, true));
    expect(runReview(store)).toEqual([]);
  });

  test('unmarking restores the schedule', () => {
    const store = openStoreWithCards();
    store.dispatch(setKnown(wordIds, true));
    store.dispatch(setKnown(wordIds, false));
    expect(getCard(store, 'review')).toMatchObject(createReviewCard('review'));
    expect(runReview(store)).toEqual(wordIds);
  });

  test('returns each changed id once', () => {
    const store = openStore();
    store.dispatch(setKnown(['a'], true));
    expect(store.dispatch(setKnown(['a', 'b', 'b'], true))).toEqual(['b']);
  });

  test('marking a known word again keeps its time of change', () => {
    const store = openStore();
    store.dispatch(setKnown(['a'], true));
    setLocalTime(store, '2027-01-12T12:00');
    store.dispatch(setKnown(['a'], true));
    expect(getCard(store, 'a')?.knownChangedAt).toBe(toTimestamp('2027-01-11T12:00'));
  });
});

describe('"I already know this"', () => {
  test('stores the flag without a grade', () => {
    const store = openStoreWithDeck(1);
    store.dispatch(startReview({}));
    store.dispatch(markCurrentCardKnown(getCursor(store)));
    expect(readStoredData(store)).toMatchObject({
      cardStates: [{ known: true, state: 'new', reps: 0 }],
      reviewLogs: [],
    });
  });

  test('does not count against the daily limit', () => {
    const store = openStoreWithDeck(30);
    store.dispatch(startReview({}));
    store.dispatch(markCurrentCardKnown(getCursor(store)));
    expect(getQueue(store).newIds).toEqual(['new1', 'new2', 'new3', 'new4', 'new5']);
  });

  test('takes a card on a step out of the review', () => {
    const store = openStoreWithDeck(1);
    addCards(store, [createLearningCard('step', '2027-01-11T11:00')]);
    store.dispatch(startReview({}));
    store.dispatch(markCurrentCardKnown(getCursor(store)));
    expect(finishReview(store)).toEqual(['new0']);
  });
});

describe('undoBulkKnown', () => {
  test('keeps a word that was marked on its own', () => {
    const store = openStore();
    store.dispatch(setKnown(['a'], true));
    setLocalTime(store, '2027-01-11T12:01');
    store.dispatch(setKnown(['a', 'b', 'c'], true));
    expect(store.dispatch(undoBulkKnown(['a', 'b', 'c']))).toEqual(['b', 'c']);
  });
});

test('a star changes only the flag and its time of change', () => {
  const store = openStore();
  addCards(store, [createReviewCard('word')]);
  store.dispatch(setStarred('word', true));
  expect(readStoredData(store).cardStates).toEqual([
    createReviewCard('word', { starred: true, starredChangedAt: toTimestamp('2027-01-11T12:00') }),
  ]);
});

describe('defineUserWord', () => {
  const input = { hanzi: '小明', pinyin: 'xiǎo míng', gloss: 'a name' };

  test('stores the gloss under the enabled language', () => {
    const store = openStore();
    store.dispatch(updateSettings({ showEn: false }));
    store.dispatch(defineUserWord({ ...input, gloss: 'un nombre' }));
    expect(readStoredData(store).userWords).toMatchObject([
      { hanzi: '小明', pinyin: 'xiao3 ming2', glossEn: [], glossEs: ['un nombre'] },
    ]);
  });

  test('defining a spelling again replaces the gloss and keeps the id', () => {
    const store = openStore();
    const { id } = store.dispatch(defineUserWord(input));
    store.dispatch(defineUserWord({ ...input, gloss: 'my neighbour' }));
    expect(readStoredData(store).userWords).toMatchObject([{ id, glossEn: ['my neighbour'] }]);
  });

  test.each([
    [{ hanzi: 'Ming' }, 'wordNotHan'],
    [{ pinyin: 'xyzq' }, 'pinyinInvalid'],
    [{ gloss: ' ' }, 'glossEmpty'],
  ] as const)('refuses %j with %s', (fields, code) => {
    const store = openStore();
    expect(() => store.dispatch(defineUserWord({ ...input, ...fields }))).toThrow(
      new InputError({ code }),
    );
    expect(readStoredData(store).userWords).toEqual([]);
  });
});
