// Keeps the scheduled reminders in line with the settings and the due dates.
import { getFirstDueTime } from '../../lib/scheduling/queue';
import type { ReminderText } from '../../services/types';
import { selectQueue } from '../selectors/queue';
import type { Command } from '../store';
import { updateSettings } from './settings';

/** Turns the reminder on if the system allows notifications. Resolves to false on denial. */
export function enableReminder(): Command<Promise<boolean>> {
  return async (dispatch, _getState, { reminderScheduler }) => {
    const isGranted = (await reminderScheduler.requestPermission()) === 'granted';
    dispatch(updateSettings({ reminderOn: isGranted }));
    return isGranted;
  };
}

/** If scheduling fails, this turns the reminder off and rejects. */
export function rescheduleReminders(text: ReminderText): Command<Promise<void>> {
  return async (dispatch, getState, { reminderScheduler, clock }) => {
    const { reminderOn, reminderTime } = getState().userData.settings;
    if (!reminderOn) return reminderScheduler.cancel();
    const now = clock.getTime();
    const firstDueTime = getFirstDueTime(selectQueue(getState(), now), now);
    try {
      if (firstDueTime === undefined) await reminderScheduler.cancel();
      else await reminderScheduler.schedule(reminderTime, firstDueTime, text);
    } catch (error) {
      dispatch(updateSettings({ reminderOn: false }));
      throw error;
    }
  };
}
