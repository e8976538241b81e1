// The Paste and Open file buttons above a text field.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { describeError } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import { pickTextFile } from '../../../store/commands/readings';
import { useAppDispatch } from '../../../store/hooks';
import { useServices } from '../hooks/useServices';

interface TextSourceButtonsProps {
  onText(text: string): void;
  onError(message: string): void;
}

export function TextSourceButtons({ onText, onError }: TextSourceButtonsProps): ReactElement {
  const messages = useMessages();
  const { common } = messages;
  const { clipboard } = useServices();
  const dispatch = useAppDispatch();

  function pasteText(): void {
    clipboard.readText().then(
      text => (text.trim() ? onText(text) : onError(common.clipboardEmpty)),
      (error: unknown) => onError(describeError(error, messages, common.clipboardEmpty)),
    );
  }

  function openFile(): void {
    dispatch(pickTextFile()).then(
      text => {
        if (text !== null) onText(text);
      },
      (error: unknown) => onError(describeError(error, messages, common.fileUnreadable)),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        label={common.paste}
        icon="clipboard"
        appearance="neutral"
        isCompact
        onPress={pasteText}
        className="grow"
      />
      <ActionButton
        label={common.openFile}
        icon="file"
        appearance="neutral"
        isCompact
        onPress={openFile}
        className="grow"
      />
    </View>
  );
}
