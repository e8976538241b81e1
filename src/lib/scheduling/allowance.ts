// Counts new cards against the daily limit. A period is normally one study day. When the clock goes
// back, the earlier day joins the current period instead of starting a new one. The day after it
// starts a new period, so a clock that was once far ahead blocks new cards for one day at most.
import type { Allowance } from '../records';

/** Returns the period that `studyDay` belongs to: `stored` itself if nothing has changed. */
export function getCurrentAllowance(stored: Allowance | undefined, studyDay: number): Allowance {
  if (stored?.studyDays.includes(studyDay)) return stored;
  if (stored && studyDay < Math.min(...stored.studyDays)) {
    return { ...stored, studyDays: [...stored.studyDays, studyDay] };
  }
  return { studyDays: [studyDay], usedCount: 0 };
}

export function consumeAllowance(stored: Allowance | undefined, studyDay: number): Allowance {
  const allowance = getCurrentAllowance(stored, studyDay);
  return { ...allowance, usedCount: allowance.usedCount + 1 };
}
