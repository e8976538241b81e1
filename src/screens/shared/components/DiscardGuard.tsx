// Asks before the learner leaves a screen that has unsaved input.
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useMessages } from '../../../i18n/useMessages';

/** The actions of a back button or gesture. A screen leaves by another action after it has saved. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement | null {
  const { reader } = useMessages();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // A sheet does not notice a keyboard that was open before it.
    Keyboard.dismiss();
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title={reader.discardTitle}
      message={reader.discardMessage}
      confirmLabel={reader.discard}
      cancelLabel={reader.keepEditing}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClosed={() => setBlockedAction(undefined)}
    />
  );
}
