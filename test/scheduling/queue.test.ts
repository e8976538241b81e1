// The contents and the order of the study queue.
import { createNewCard } from '../../src/lib/cards';
import type { CardState } from '../../src/lib/records';
import { buildQueue, type QueueInput } from '../../src/lib/scheduling/queue';
import { createLearningCard, createReviewCard, MONDAY_NOON, toTimestamp } from './fixtures';

function createQueue(cards: CardState[], input: Partial<QueueInput> = {}) {
  return buildQueue({
    cards: new Map(cards.map(card => [card.wordId, card])),
    newCardDecks: [],
    isEligible: () => true,
    dailyNew: 3,
    allowance: undefined,
    now: MONDAY_NOON,
    ...input,
  });
}

function createCardDueOn(date: string) {
  return createReviewCard(date, { due: toTimestamp(`${date}T04:00`) });
}

describe('due cards', () => {
  test.each([
    ['2027-01-11T03:59:59', []],
    ['2027-01-11T04:00:00', ['word']],
  ])('at %s the reviews due on 11 January are %j', (time, expected) => {
    expect(createQueue([createReviewCard('word')], { now: Date.parse(time) }).dueReviewIds).toEqual(
      expected,
    );
  });

  test('an imported review card with an evening due time is due for its whole day', () => {
    const card = createReviewCard('word', { due: toTimestamp('2027-01-11T21:00') });
    expect(createQueue([card]).dueReviewIds).toEqual(['word']);
  });

  test('reviews are ordered by predicted recall, not by due date', () => {
    const cards = [
      createReviewCard('stable', {
        stability: 100,
        lastReview: toTimestamp('2026-09-23T12:00'),
        due: toTimestamp('2027-01-01T04:00'),
      }),
      createReviewCard('unstable', {
        stability: 1,
        lastReview: toTimestamp('2027-01-08T12:00'),
        due: toTimestamp('2027-01-09T04:00'),
      }),
    ];
    expect(createQueue(cards).dueReviewIds).toEqual(['unstable', 'stable']);
  });

  test('steps are split at the current time, each group soonest first', () => {
    const times = ['12:05:00', '12:00:00', '12:00:01', '11:00:00'];
    expect(
      createQueue(times.map(time => createLearningCard(time, `2027-01-11T${time}`))),
    ).toMatchObject({
      dueStepIds: ['11:00:00', '12:00:00'],
      waitingStepIds: ['12:00:01', '12:05:00'],
    });
  });
});

describe('new cards', () => {
  test('one limit covers all decks, in their order', () => {
    expect(createQueue([], { newCardDecks: [['b'], ['d', 'a', 'c']] }).newIds).toEqual([
      'b',
      'd',
      'a',
    ]);
  });

  test('a word in two decks is queued once', () => {
    expect(createQueue([], { newCardDecks: [['a'], ['a', 'b', 'c']] }).newIds).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  test('a starred word without a grade is still new', () => {
    const card = { ...createNewCard('a', MONDAY_NOON), starred: true };
    expect(createQueue([card], { newCardDecks: [['a']] })).toMatchObject({
      newIds: ['a'],
      dueReviewIds: [],
    });
  });

  test('a limit of 0 leaves only the reviews', () => {
    expect(
      createQueue([createReviewCard('a')], { newCardDecks: [['a', 'b']], dailyNew: 0 }),
    ).toMatchObject({ newIds: [], dueReviewIds: ['a'] });
  });

  test.each([
    ['2027-01-11T03:59:59', 3],
    ['2027-01-11T04:00:00', 2],
    ['2027-01-12T04:00:00', 3],
  ])('a card first graded at %s leaves %i of 3 on 11 January', (time, expectedCount) => {
    const card = createReviewCard('imported', { firstReview: toTimestamp(time) });
    expect(createQueue([card], { newCardDecks: [['a', 'b', 'c']] }).newIds).toHaveLength(
      expectedCount,
    );
  });
});

describe('excluded cards', () => {
  const cards = [
    createNewCard('new', MONDAY_NOON),
    createLearningCard('dueStep', '2027-01-11T11:00'),
    createLearningCard('waitingStep', '2027-01-11T12:05'),
    createCardDueOn('2027-01-11'),
    createCardDueOn('2027-06-01'),
  ];
  const newCardDecks = [['new']];

  test('known cards affect nothing', () => {
    const knownCards = cards.map(card => ({ ...card, known: true }));
    expect(createQueue(knownCards, { newCardDecks })).toEqual(createQueue([]));
  });

  test('ineligible cards affect nothing', () => {
    expect(createQueue(cards, { newCardDecks, isEligible: () => false })).toEqual(createQueue([]));
  });
});

describe('nextDueTime', () => {
  test('is undefined if no card is scheduled for later', () => {
    expect(createQueue([createCardDueOn('2027-01-11')]).nextDueTime).toBeUndefined();
  });

  test('is the earliest review, also beyond the forecast', () => {
    const cards = ['2027-09-01', '2027-06-01', '2027-12-01'].map(createCardDueOn);
    expect(createQueue(cards).nextDueTime).toBe(Date.parse('2027-06-01T04:00'));
  });

  test.each([
    ['2027-01-12T03:58', '2027-01-12T03:58'],
    ['2027-01-12T04:05', '2027-01-12T04:00'],
  ])('with a step at %s and a review at 04:00 is %s', (stepTime, expected) => {
    const cards = [createCardDueOn('2027-01-12'), createLearningCard('step', stepTime)];
    expect(createQueue(cards).nextDueTime).toBe(Date.parse(expected));
  });
});

test('the forecast covers seven days and counts overdue cards under today', () => {
  const dates = ['2026-12-01', '2027-01-11', '2027-01-12', '2027-01-17', '2027-01-18'];
  expect(createQueue(dates.map(createCardDueOn)).forecast).toEqual([2, 1, 0, 0, 0, 0, 1]);
});
