// Export, import, undo of an import, and reset.
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { GroupLabel, Row } from '../../../components/Row';
import { StyledText } from '../../../components/StyledText';
import { showToast } from '../../../components/ToastHost';
import { useMessages } from '../../../i18n/useMessages';
import { undoImport } from '../../../store/commands/backup';
import { useAppSelector } from '../../../store/hooks';
import { ExportSheet } from '../../backup/ExportSheet';
import { ImportSheet } from '../../backup/ImportSheet';
import { ResetSheet } from '../../backup/ResetSheet';
import { useBackupImport } from '../../backup/useBackupImport';
import { useRunCommand } from '../../shared/hooks/useRunCommand';
import { useServices } from '../../shared/hooks/useServices';

export function DataGroup(): ReactElement {
  const { backup, common, format } = useMessages();
  const { repository } = useServices();
  const runCommand = useRunCommand();
  const backupImport = useBackupImport();
  // An import and its undo replace this object, which re-renders the row that depends on canUndoReplace.
  const { lastExportAt } = useAppSelector(state => state.userData.device);
  const [openSheet, setOpenSheet] = useState<'export' | 'undo' | 'reset'>();
  const clearSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <GroupLabel>{backup.group}</GroupLabel>
      <StyledText color="inkSoft" className="px-4 py-2">
        {backup.noCloudNotice}
      </StyledText>
      <Row
        title={backup.export}
        subtitle={
          lastExportAt
            ? backup.lastExport(format.formatDate(Date.parse(lastExportAt)))
            : backup.neverExported
        }
        onPress={() => setOpenSheet('export')}
      />
      <Row title={backup.import} onPress={backupImport.pickFile} />
      {repository.canUndoReplace() && (
        <Row title={backup.undoImport} onPress={() => setOpenSheet('undo')} />
      )}
      <Row title={backup.reset} titleColor="alert" onPress={() => setOpenSheet('reset')} />

      <ImportSheet {...backupImport} />
      {openSheet === 'export' && <ExportSheet onClosed={clearSheet} />}
      {openSheet === 'reset' && <ResetSheet onClosed={clearSheet} />}
      {openSheet === 'undo' && (
        <ConfirmationSheet
          title={backup.undoTitle}
          message={backup.undoMessage}
          confirmLabel={common.undo}
          onConfirm={() => runCommand(undoImport(), () => showToast(backup.undone))}
          onClosed={clearSheet}
        />
      )}
    </>
  );
}
