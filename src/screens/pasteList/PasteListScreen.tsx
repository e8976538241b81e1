// Turns a pasted word list into a deck, or adds it to one: first the text, then its preview.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StyledText } from '../../components/StyledText';
import { TextField } from '../../components/TextField';
import { describeError } from '../../i18n/describe';
import { useMessages } from '../../i18n/useMessages';
import type { ListPreview } from '../../lib/lists/preview';
import type { ScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { selectListPreview } from '../../store/selectors/lists';
import { DiscardGuard } from '../shared/components/DiscardGuard';
import { TextSourceButtons } from '../shared/components/TextSourceButtons';
import { NO_CHOICES } from './choices';
import { PreviewStep } from './components/PreviewStep';

/** A text input lays out all of its text at once, so a longer list goes straight to the preview. */
const MAX_INSERTED_LENGTH = 20_000;

export function PasteListScreen({ navigation, route }: ScreenProps<'PasteList'>): ReactElement {
  const messages = useMessages();
  const { pasteList } = messages;
  const store = useAppStore();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [preview, setPreview] = useState<ListPreview>();
  const [choices, setChoices] = useState(NO_CHOICES);

  function changeText(listText: string): void {
    setText(listText);
    setError(undefined);
  }

  function showPreview(listText: string): void {
    try {
      setPreview(selectListPreview(store.getState(), listText));
      changeText(listText);
    } catch (previewError) {
      setError(describeError(previewError, messages, pasteList.previewFailed));
    }
  }

  function appendText(addedText: string): void {
    const listText = text.trim() ? `${text.trimEnd()}\n${addedText}` : addedText;
    if (listText.length > MAX_INSERTED_LENGTH) showPreview(listText);
    else changeText(listText);
  }

  return (
    <>
      {preview ? (
        <PreviewStep
          preview={preview}
          choices={choices}
          deckId={route.params.deckId}
          onChange={setChoices}
          onBack={() => setPreview(undefined)}
        />
      ) : (
        <ScreenLayout
          title={messages.decks.pasteList}
          onBack={navigation.goBack}
          footer={<ActionButton label={pasteList.preview} onPress={() => showPreview(text)} />}
        >
          <View className="grow gap-4 px-4">
            <StyledText color="inkSoft">{pasteList.formats}</StyledText>
            <TextSourceButtons onText={appendText} onError={setError} />
            <TextField
              label={pasteList.listLabel}
              hint={pasteList.listHint}
              placeholder={pasteList.listPlaceholder}
              value={text}
              onChangeText={changeText}
              error={error}
              autoCapitalize="none"
              autoCorrect={false}
              multiline
            />
          </View>
        </ScreenLayout>
      )}
      <DiscardGuard isDirty={text.trim() !== ''} />
    </>
  );
}
