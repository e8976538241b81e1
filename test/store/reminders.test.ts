// Turning the reminder on, and rebuilding its plan. The clock starts on Monday, 11 January.
import { planReminderTimes } from '../../src/lib/scheduling/reminders';
import { setKnown } from '../../src/store/commands/cards';
import { enableReminder, rescheduleReminders } from '../../src/store/commands/reminders';
import { updateSettings } from '../../src/store/commands/settings';
import { createReviewCard, GOOD, HARD, toTimestamp } from '../scheduling/fixtures';
import { openStore } from '../support/openStore';
import {
  addCards,
  addDeck,
  readStoredData,
  runReview,
  setLocalTime,
  type TestStore,
} from './study';

const TEXT = { channelName: 'Reminders', title: 'Zilu', body: 'Cards are due.' };

let store: TestStore;

beforeEach(() => {
  store = openStore();
});

test.each([
  ['granted', true],
  ['denied', false],
] as const)(
  'with permission %s, enableReminder sets reminderOn to %s',
  async (permission, expected) => {
    jest.spyOn(store.reminderScheduler, 'requestPermission').mockResolvedValue(permission);
    await expect(store.dispatch(enableReminder())).resolves.toBe(expected);
    expect(readStoredData(store).settings.reminderOn).toBe(expected);
  },
);

describe('rescheduleReminders', () => {
  beforeEach(() => store.dispatch(updateSettings({ reminderOn: true, reminderTime: '19:00' })));

  /** Resolves to the time of the first notification, or to the scheduler method called instead. */
  async function planFirstReminder() {
    await store.dispatch(rescheduleReminders(TEXT));
    const call = store.reminderScheduler.calls.at(-1)!;
    if (call.method !== 'schedule') return call.method;
    return planReminderTimes(call.time, call.firstDueTime, store.clock.time)[0];
  }

  test('passes the reminder time, the first due time and the text', async () => {
    addCards(store, [createReviewCard('word', { due: toTimestamp('2027-01-14T04:00') })]);
    store.dispatch(updateSettings({ reminderTime: '08:15' }));
    await store.dispatch(rescheduleReminders(TEXT));
    expect(store.reminderScheduler.calls).toEqual([
      {
        method: 'schedule',
        time: '08:15',
        firstDueTime: Date.parse('2027-01-14T04:00'),
        text: TEXT,
      },
    ]);
  });

  test('a card that is due gives a reminder today', async () => {
    addCards(store, [createReviewCard('word')]);
    expect(await planFirstReminder()).toBe(Date.parse('2027-01-11T19:00'));
  });

  test('a card due on Thursday gives nothing until Thursday 19:00', async () => {
    addCards(store, [createReviewCard('word', { due: toTimestamp('2027-01-14T04:00') })]);
    expect(await planFirstReminder()).toBe(Date.parse('2027-01-14T19:00'));
  });

  test('finishing all reviews at 18:00 gives nothing that day', async () => {
    const lastReview = toTimestamp('2027-01-10T12:00');
    addCards(store, [createReviewCard('word', { stability: 0.4, lastReview })]);
    setLocalTime(store, '2027-01-11T18:00');
    runReview(store, {}, HARD);
    expect(await planFirstReminder()).toBe(Date.parse('2027-01-12T19:00'));
  });

  test('a card left on a step gives a reminder today', async () => {
    addDeck(store, 'Deck', ['word']);
    runReview(store, {}, GOOD);
    expect(await planFirstReminder()).toBe(Date.parse('2027-01-11T19:00'));
  });

  test('new cards alone cancel the plan', async () => {
    addDeck(store, 'Deck', ['word']);
    expect(await planFirstReminder()).toBe('cancel');
  });

  test('marking the only due card known cancels the plan', async () => {
    addCards(store, [createReviewCard('word')]);
    store.dispatch(setKnown(['word'], true));
    expect(await planFirstReminder()).toBe('cancel');
  });

  test('turning the reminder off cancels the plan', async () => {
    addCards(store, [createReviewCard('word')]);
    store.dispatch(updateSettings({ reminderOn: false }));
    expect(await planFirstReminder()).toBe('cancel');
  });

  test('a scheduling failure turns the reminder off and rejects', async () => {
    const error = new Error('Alarm limit reached');
    jest.spyOn(store.reminderScheduler, 'schedule').mockRejectedValue(error);
    addCards(store, [createReviewCard('word')]);
    await expect(store.dispatch(rescheduleReminders(TEXT))).rejects.toBe(error);
    expect(readStoredData(store).settings.reminderOn).toBe(false);
  });
});
