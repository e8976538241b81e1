// Rebuilds schedules from review logs, for cards whose stored record was lost.
import { createNewCard } from '../cards';
import type { CardState, ReviewLog } from '../records';
import { gradeCard } from './grading';

export function replayLogs(logs: readonly ReviewLog[], retention: number): CardState[] {
  const cards = new Map<string, CardState>();
  const timedLogs = logs
    .map(log => ({ log, time: Date.parse(log.reviewedAt) }))
    .sort((first, second) => first.time - second.time);
  for (const { log, time } of timedLogs) {
    const card = cards.get(log.wordId) ?? createNewCard(log.wordId, time);
    cards.set(log.wordId, gradeCard(card, log.rating, time, retention).card);
  }
  return [...cards.values()];
}
