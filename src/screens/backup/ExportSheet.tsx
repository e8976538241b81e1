// Exports a backup when it is mounted. The sheet keeps the data from changing meanwhile.
import { useEffect, useState, type ReactElement } from 'react';

import { BottomSheet, useCloseSheet } from '../../components/BottomSheet';
import { showToast } from '../../components/ToastHost';
import { describeError } from '../../i18n/describe';
import { useMessages } from '../../i18n/useMessages';
import { exportBackup } from '../../store/commands/backup';
import { useAppDispatch } from '../../store/hooks';
import { JobProgress } from './JobProgress';

function ExportJob(): ReactElement {
  const messages = useMessages();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    // On iOS, a share sheet above this modal would receive the modal's dismissal, so it closes first.
    let closing: Promise<void> | undefined;
    const waitUntilClosed = (): Promise<void> =>
      (closing ??= new Promise(resolve => closeSheet(resolve)));
    dispatch(exportBackup(setFraction, waitUntilClosed)).catch(async (error: unknown) => {
      await waitUntilClosed();
      showToast(describeError(error, messages, messages.backup.exportFailed));
    });
  }, [dispatch, closeSheet, messages]);

  return <JobProgress title={messages.backup.exporting} fraction={fraction} />;
}

export function ExportSheet({ onClosed }: { onClosed(): void }): ReactElement {
  return (
    <BottomSheet label={useMessages().backup.export} isLocked onClosed={onClosed}>
      <ExportJob />
    </BottomSheet>
  );
}
