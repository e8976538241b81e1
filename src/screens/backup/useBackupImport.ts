// The steps of an import: pick and check a file, preview it, and write it.
import { useState } from 'react';

import { showToast } from '../../components/ToastHost';
import { describeError } from '../../i18n/describe';
import { useMessages } from '../../i18n/useMessages';
import type { Backup } from '../../lib/backup/readBackup';
import { importBackup, pickBackup, type ImportMode } from '../../store/commands/backup';
import { enableReminder } from '../../store/commands/reminders';
import { useAppDispatch } from '../../store/hooks';

export type ImportStep =
  | { name: 'checking' | 'importing'; fraction: number }
  | { name: 'preview'; backup: Backup }
  | { name: 'refused'; message: string };

export interface BackupImport {
  /** Undefined while no import is under way. */
  step: ImportStep | undefined;
  pickFile(): void;
  confirmImport(backup: Backup, mode: ImportMode, onImported: () => void): void;
  clearStep(): void;
}

export function useBackupImport(): BackupImport {
  const messages = useMessages();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<ImportStep>();

  function showRefusal(error: unknown, fallback: string): void {
    setStep({ name: 'refused', message: describeError(error, messages, fallback) });
  }

  /** A backup from another phone can have the reminder on although this phone has not allowed it. */
  function requestReminderPermission(): void {
    dispatch(enableReminder()).then(
      isGranted => {
        if (!isGranted) showToast(messages.settings.permissionDenied);
      },
      (error: unknown) =>
        showToast(describeError(error, messages, messages.settings.schedulingFailed)),
    );
  }

  return {
    step,
    pickFile() {
      dispatch(pickBackup(fraction => setStep({ name: 'checking', fraction }))).then(
        backup => setStep(backup ? { name: 'preview', backup } : undefined),
        (error: unknown) => showRefusal(error, messages.common.fileUnreadable),
      );
    },
    confirmImport(backup, mode, onImported) {
      const showProgress = (fraction: number): void => setStep({ name: 'importing', fraction });
      showProgress(0);
      dispatch(importBackup(backup.snapshot, mode, showProgress)).then(
        () => {
          onImported();
          if (mode === 'replace' && backup.snapshot.settings.reminderOn) {
            requestReminderPermission();
          }
        },
        (error: unknown) => showRefusal(error, messages.common.saveFailed),
      );
    },
    clearStep: () => setStep(undefined),
  };
}
