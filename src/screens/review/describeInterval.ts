// The label of an interval on a grade button.
import type { Messages } from '../../i18n/messages';
import { DAY_MS, MINUTE_MS } from '../../lib/scheduling/studyDay';

const DAYS_PER_YEAR = 365;

export function describeInterval(days: number, { review }: Messages): string {
  if (days < 1) return review.intervalMinutes(Math.round((days * DAY_MS) / MINUTE_MS));
  if (days < DAYS_PER_YEAR) return review.intervalDays(days);
  return review.intervalYears(Math.round((days / DAYS_PER_YEAR) * 10) / 10);
}
