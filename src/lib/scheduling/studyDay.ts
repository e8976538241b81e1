// Owns the day boundary. A study day runs from 04:00 local time and is numbered from 1970-01-01.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const DAY_START_HOUR = 4;

/** Returns the local zone's offset at `time`, in minutes east of UTC. */
export function getUtcOffset(time: number): number {
  // Subtraction, because negating an offset of 0 gives -0.
  return 0 - new Date(time).getTimezoneOffset();
}

export function getStudyDay(time: number, utcOffset: number = getUtcOffset(time)): number {
  return Math.floor((time + utcOffset * MINUTE_MS - DAY_START_HOUR * HOUR_MS) / DAY_MS);
}

export function getStudyDayStart(studyDay: number): number {
  return new Date(1970, 0, 1 + studyDay, DAY_START_HOUR).getTime();
}
