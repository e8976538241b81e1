// Turns errors, due times and percentages into interface text.
import { InputError, type InputProblem } from '../lib/inputError';
import { roundComprehension } from '../lib/reading/comprehension';
import { getStudyDay, HOUR_MS, MINUTE_MS } from '../lib/scheduling/studyDay';
import type { Messages } from './messages';

export function describeProblem(problem: InputProblem, messages: Messages): string {
  const describe = messages.problems[problem.code] as (problem: InputProblem) => string;
  return describe(problem);
}

/** Any error other than an InputError is logged and described by `fallback`. */
export function describeError(
  error: unknown,
  messages: Messages,
  fallback: string = messages.common.saveFailed,
): string {
  if (error instanceof InputError) return describeProblem(error.problem, messages);
  console.warn(error);
  return fallback;
}

const MAX_RELATIVE_DAYS = 30;

/** Returns a phrase such as "in 9 min", "tomorrow" or "on Mar 3, 2027". */
export function describeDueTime(
  dueTime: number,
  now: number,
  { common, format }: Messages,
): string {
  if (dueTime <= now) return common.due.now;
  if (dueTime - now < HOUR_MS) return common.due.inMinutes(Math.ceil((dueTime - now) / MINUTE_MS));
  const dayCount = getStudyDay(dueTime) - getStudyDay(now);
  if (dayCount === 0) return common.due.laterToday;
  if (dayCount === 1) return common.due.tomorrow;
  return dayCount <= MAX_RELATIVE_DAYS
    ? common.due.inDays(dayCount)
    : common.due.onDate(format.formatDate(dueTime));
}

/** Shows 100 only for exactly 100, and a dash for null. */
export function describePercentage(percentage: number | null, { format }: Messages): string {
  return percentage === null ? '–' : format.formatPercent(roundComprehension(percentage));
}
