// The heading and the cancel and confirm buttons of a sheet.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMessages } from '../i18n/useMessages';
import { ActionButton } from './ActionButton';
import { useCloseSheet } from './BottomSheet';
import { StyledText } from './StyledText';

export function SheetHeading({
  title,
  message,
}: {
  title: string;
  message?: string;
}): ReactElement {
  return (
    <View className="gap-2 px-5 pb-3">
      <StyledText role="heading" variant="title">
        {title}
      </StyledText>
      {message !== undefined && <StyledText color="inkSoft">{message}</StyledText>}
    </View>
  );
}

interface SheetButtonsProps {
  confirmLabel: string;
  onConfirm(): void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function SheetButtons({
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = false,
  isDisabled,
}: SheetButtonsProps): ReactElement {
  const { common } = useMessages();
  const closeSheet = useCloseSheet();
  return (
    <View className="flex-row flex-wrap gap-2 px-5 pt-4">
      <ActionButton
        label={cancelLabel ?? common.cancel}
        appearance="neutral"
        onPress={closeSheet}
        className="min-w-[32%] grow"
      />
      <ActionButton
        label={confirmLabel}
        appearance={isDestructive ? 'destructive' : 'filled'}
        isDisabled={isDisabled}
        onPress={onConfirm}
        className="max-w-full grow-[99]"
      />
    </View>
  );
}

/** Rows have a gutter of 16 and sheets one of 20. */
export function SheetRows({ children }: { children: ReactNode }): ReactElement {
  return <View className="px-1">{children}</View>;
}
