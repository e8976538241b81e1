// Shows the current step of an import.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { BottomSheet, useCloseSheet } from '../../components/BottomSheet';
import { SheetButtons, SheetHeading } from '../../components/SheetParts';
import { StyledText } from '../../components/StyledText';
import { showToast } from '../../components/ToastHost';
import { useMessages } from '../../i18n/useMessages';
import type { Backup } from '../../lib/backup/readBackup';
import type { ImportMode } from '../../store/commands/backup';
import { useAppSelector } from '../../store/hooks';
import { BackupComparison } from './BackupComparison';
import { JobProgress } from './JobProgress';
import type { BackupImport } from './useBackupImport';

function ImportPreview({
  backup,
  onConfirm,
}: {
  backup: Backup;
  onConfirm: BackupImport['confirmImport'];
}): ReactElement {
  const messages = useMessages();
  const closeSheet = useCloseSheet();
  const isOnboarded = useAppSelector(state => state.userData.device.isOnboarded);
  const exportDate = messages.format.formatDate(Date.parse(backup.exportedAt));

  function confirmMode(mode: ImportMode): void {
    onConfirm(backup, mode, () => closeSheet(() => showToast(messages.backup.imported)));
  }

  return (
    <>
      <SheetHeading
        title={messages.backup.import}
        message={messages.backup.exportedOn(exportDate)}
      />
      <BackupComparison snapshot={backup.snapshot} />
      {isOnboarded ? (
        <>
          <View className="-mb-2 gap-4 px-5 pt-4">
            <StyledText color="inkSoft">{messages.backup.modeHint}</StyledText>
            <ActionButton label={messages.backup.merge} onPress={() => confirmMode('merge')} />
          </View>
          <SheetButtons
            confirmLabel={messages.backup.replace}
            isDestructive
            onConfirm={() => confirmMode('replace')}
          />
        </>
      ) : (
        <SheetButtons
          confirmLabel={messages.backup.restore}
          onConfirm={() => confirmMode('replace')}
        />
      )}
    </>
  );
}

function ImportRefusal({ message }: { message: string }): ReactElement {
  const { backup, recovery } = useMessages();
  const closeSheet = useCloseSheet();
  return (
    <>
      <SheetHeading title={backup.refusedTitle} message={message} />
      <ActionButton label={recovery.acknowledge} onPress={closeSheet} className="mx-5 mt-2" />
    </>
  );
}

export function ImportSheet({ step, confirmImport, clearStep }: BackupImport): ReactElement | null {
  const { backup } = useMessages();
  if (!step) return null;
  const isRunning = step.name === 'checking' || step.name === 'importing';
  return (
    <BottomSheet label={backup.import} isLocked={isRunning} onClosed={clearStep}>
      {isRunning && <JobProgress title={backup[step.name]} fraction={step.fraction} />}
      {step.name === 'preview' && <ImportPreview backup={step.backup} onConfirm={confirmImport} />}
      {step.name === 'refused' && <ImportRefusal message={step.message} />}
    </BottomSheet>
  );
}
