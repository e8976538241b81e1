// Shown in place of the app when the stored data cannot be opened.
import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useMessages } from '../../i18n/useMessages';
import { openRepository } from '../../store/commands/storage';
import { useAppDispatch } from '../../store/hooks';
import type { StorageStatus } from '../../store/slices';

export function StorageErrorScreen({
  status,
}: {
  status: Exclude<StorageStatus, 'open'>;
}): ReactElement {
  const { recovery } = useMessages();
  const dispatch = useAppDispatch();
  return (
    <ScreenLayout title="Zilu">
      {status === 'newerFormat' ? (
        <EmptyState
          icon="warning"
          title={recovery.newerFormatTitle}
          message={recovery.newerFormatMessage}
        />
      ) : (
        <EmptyState
          icon="warning"
          title={recovery.openFailedTitle}
          message={recovery.openFailedMessage}
        >
          <ActionButton label={recovery.tryAgain} onPress={() => dispatch(openRepository())} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
