// Rebuilding cards from the logs of several words.
import type { Rating } from '../../src/lib/records';
import { replayLogs } from '../../src/lib/scheduling/replay';
import { AGAIN, EASY, GOOD, toTimestamp } from './fixtures';

function createLog(wordId: string, rating: Rating, localTime: string) {
  const reviewedAt = toTimestamp(localTime);
  return { id: reviewedAt, wordId, rating, reviewedAt, elapsedDays: 0, scheduledDays: 0 };
}

test('logs are applied by time, not in stored order', () => {
  const logs = [
    createLog('tea', AGAIN, '2027-01-17T12:00'),
    createLog('tea', EASY, '2027-01-11T12:00'),
  ];
  expect(replayLogs(logs, 0.9)).toMatchObject([{ state: 'relearning', lapses: 1 }]);
});

test('each word gets its own card', () => {
  const logs = [
    createLog('tea', GOOD, '2027-01-11T12:00'),
    createLog('water', GOOD, '2027-01-11T12:01'),
    createLog('tea', GOOD, '2027-01-11T12:10'),
  ];
  expect(replayLogs(logs, 0.9)).toMatchObject([
    { wordId: 'tea', reps: 2 },
    { wordId: 'water', reps: 1 },
  ]);
});
