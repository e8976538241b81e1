// Counts new cards against the daily limit. A period is normally one study day. When the clock goes
// back, the earlier day joins the current period instead of starting a new one. The day after it
// starts a new period, so a clock that was once far ahead blocks new cards for one day at most.
// The last of a period's `studyDays` is the one that the clock showed most recently.
import type { Allowance, CardState } from '../records';
import { getStudyDayStart } from './studyDay';

/** Returns the period that `studyDay` belongs to: `stored` itself if nothing has changed. */
function getCurrentAllowance(stored: Allowance | undefined, studyDay: number): Allowance {
  const newPeriod = { studyDays: [studyDay], usedCount: 0 };
  if (!stored) return newPeriod;
  const { studyDays } = stored;
  const lastSeenDay = studyDays[studyDays.length - 1];
  if (studyDay === lastSeenDay) return stored;
  if (studyDay > lastSeenDay && !studyDays.includes(studyDay)) return newPeriod;
  return { ...stored, studyDays: [...studyDays.filter(day => day !== studyDay), studyDay] };
}

/** `stored` misses cards that an import brought, so those first graded on `studyDay` count too. */
export function countUsedAllowance(
  stored: Allowance | undefined,
  cards: Iterable<CardState>,
  studyDay: number,
): number {
  const dayStart = getStudyDayStart(studyDay);
  const dayEnd = getStudyDayStart(studyDay + 1);
  let introducedCount = 0;
  for (const card of cards) {
    if (card.firstReview === undefined) continue;
    const time = Date.parse(card.firstReview);
    if (time >= dayStart && time < dayEnd) introducedCount++;
  }
  return Math.max(introducedCount, getCurrentAllowance(stored, studyDay).usedCount);
}

/** Returns what to store when the clock shows `studyDay`: `stored` itself if it is up to date. */
export function refreshAllowance(
  stored: Allowance | undefined,
  cards: Iterable<CardState>,
  studyDay: number,
): Allowance {
  const allowance = getCurrentAllowance(stored, studyDay);
  // While the clock is behind, the cards of `studyDay` may belong to an earlier period.
  if (studyDay < Math.max(...allowance.studyDays)) return allowance;
  const usedCount = countUsedAllowance(allowance, cards, studyDay);
  return usedCount === allowance.usedCount ? allowance : { ...allowance, usedCount };
}

export function consumeAllowance(stored: Allowance | undefined, studyDay: number): Allowance {
  const allowance = getCurrentAllowance(stored, studyDay);
  return { ...allowance, usedCount: allowance.usedCount + 1 };
}
