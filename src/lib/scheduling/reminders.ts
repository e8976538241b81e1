// Plans reminders. Due dates cannot change while the app is closed, so they are dated in advance.

const PLANNED_REMINDER_COUNT = 14;

/** Returns the local time "HH:MM" on the calendar day `dayOffset` days after that of `time`. */
export function applyTimeOfDay(time: number, timeOfDay: string, dayOffset = 0): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  const date = new Date(time);
  const dayOfMonth = date.getDate() + dayOffset;
  return new Date(date.getFullYear(), date.getMonth(), dayOfMonth, hours, minutes).getTime();
}

/** Returns the next PLANNED_REMINDER_COUNT reminder times at which a card is due. */
export function planReminderTimes(timeOfDay: string, firstDueTime: number, now: number): number[] {
  const earliestTime = Math.max(firstDueTime, now + 1);
  const firstDayOffset = applyTimeOfDay(earliestTime, timeOfDay) >= earliestTime ? 0 : 1;
  return Array.from({ length: PLANNED_REMINDER_COUNT }, (_, index) =>
    applyTimeOfDay(earliestTime, timeOfDay, firstDayOffset + index),
  );
}
