// Work that belongs to no screen: reminders, storage compaction and cache clean-up.
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast } from '../components/ToastHost';
import { describeError } from '../i18n/describe';
import { useMessages } from '../i18n/useMessages';
import { useRunCommand } from '../screens/shared/hooks/useRunCommand';
import { useServices } from '../screens/shared/hooks/useServices';
import { rescheduleReminders } from '../store/commands/reminders';
import { recordStudyDay } from '../store/commands/review';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Long enough for the first screen to have been drawn. */
const LAUNCH_COMPACTION_DELAY_MS = 1000;

function useReminderScheduling(): void {
  const dispatch = useAppDispatch();
  const messages = useMessages();
  // An import and a reset also replace the settings object.
  const settings = useAppSelector(state => state.userData.settings);
  const isReviewing = useAppSelector(state => state.review?.cursor.currentId !== undefined);

  useEffect(() => {
    function reschedule(): void {
      dispatch(rescheduleReminders(messages.settings.notification)).catch((error: unknown) =>
        showToast(describeError(error, messages, messages.settings.schedulingFailed)),
      );
    }
    if (!isReviewing) reschedule();
    const subscription = AppState.addEventListener('change', reschedule);
    return () => subscription.remove();
  }, [dispatch, messages, settings, isReviewing]);
}

function useClockCheck(): void {
  const runCommand = useRunCommand();
  useEffect(() => {
    runCommand(recordStudyDay());
    const subscription = AppState.addEventListener('change', () => runCommand(recordStudyDay()));
    return () => subscription.remove();
  }, [runCommand]);
}

function useStorageMaintenance(): void {
  const { repository, files } = useServices();
  useEffect(() => {
    // A share target may read an export long after the share, so it is deleted on the next launch.
    files.clearCache().catch((error: unknown) => console.warn('Files.clearCache failed', error));
    const timer = setTimeout(() => repository.compactIfNeeded(), LAUNCH_COMPACTION_DELAY_MS);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') repository.compactIfNeeded();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [repository, files]);
}

export function BackgroundTasks(): null {
  useReminderScheduling();
  useClockCheck();
  useStorageMaintenance();
  return null;
}
