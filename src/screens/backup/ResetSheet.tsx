// Erases all data after a typed confirmation.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, useCloseSheet } from '../../components/BottomSheet';
import { SheetButtons, SheetHeading } from '../../components/SheetParts';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/ToastHost';
import { describeError } from '../../i18n/describe';
import { useMessages } from '../../i18n/useMessages';
import { resetAllData } from '../../store/commands/backup';
import { useAppDispatch } from '../../store/hooks';

function ResetForm(): ReactElement {
  const messages = useMessages();
  const { backup } = messages;
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const [confirmation, setConfirmation] = useState('');

  function resetData(): void {
    dispatch(resetAllData()).catch((error: unknown) =>
      showToast(describeError(error, messages, backup.resetFailed)),
    );
  }

  return (
    <>
      <SheetHeading title={backup.reset} message={backup.resetMessage} />
      <View className="px-5">
        <TextField
          label={backup.resetPrompt(backup.resetWord)}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </View>
      <SheetButtons
        confirmLabel={backup.resetConfirm}
        isDestructive
        isDisabled={confirmation.trim().toUpperCase() !== backup.resetWord}
        onConfirm={() => closeSheet(resetData)}
      />
    </>
  );
}

export function ResetSheet({ onClosed }: { onClosed(): void }): ReactElement {
  return (
    <BottomSheet label={useMessages().backup.reset} onClosed={onClosed}>
      <ResetForm />
    </BottomSheet>
  );
}
