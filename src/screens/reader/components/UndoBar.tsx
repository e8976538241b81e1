// Reports a bulk change and offers its undo until it is dismissed.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';

interface UndoBarProps {
  message: string;
  onUndo(): void;
  onDismiss(): void;
}

export function UndoBar({ message, onUndo, onDismiss }: UndoBarProps): ReactElement {
  const { common } = useMessages();
  return (
    <View className="flex-row items-center rounded-xl bg-sunken py-1 pl-4 pr-1">
      <StyledText role="alert" className="flex-1">
        {message}
      </StyledText>
      <ActionButton label={common.undo} appearance="text" isCompact onPress={onUndo} />
      <IconButton icon="close" label={common.dismiss} onPress={onDismiss} />
    </View>
  );
}
