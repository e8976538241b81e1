// Reports a bulk change and offers its undo until it is dismissed.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { AnnouncedText } from '../../../components/AnnouncedText';
import { useMessages } from '../../../i18n/useMessages';

interface UndoBarProps {
  message: string;
  onUndo(): void;
  onDismiss(): void;
}

export function UndoBar({ message, onUndo, onDismiss }: UndoBarProps): ReactElement {
  const { common } = useMessages();
  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-xl bg-sunken py-1 pl-4 pr-1">
      <AnnouncedText className="max-w-full grow py-2">{message}</AnnouncedText>
      <View className="flex-row items-center">
        <ActionButton label={common.undo} appearance="text" isCompact onPress={onUndo} />
        <IconButton icon="close" label={common.dismiss} onPress={onDismiss} />
      </View>
    </View>
  );
}
