// Creates or edits a text by typing, pasting or opening a file.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextField } from '../../components/TextField';
import { describeProblem } from '../../i18n/describe';
import { useMessages } from '../../i18n/useMessages';
import { MAX_TEXT_LENGTH } from '../../lib/limits';
import {
  cleanBody,
  createDefaultTitle,
  findBodyProblem,
  findTitleProblem,
  type Draft,
} from '../../lib/reading/draft';
import { countCodePoints } from '../../lib/text';
import type { ScreenProps } from '../../navigation/routes';
import { saveReading } from '../../store/commands/readings';
import { useAppStore } from '../../store/hooks';
import { DiscardGuard } from '../shared/components/DiscardGuard';
import { TextSourceButtons } from '../shared/components/TextSourceButtons';
import { useRunCommand } from '../shared/hooks/useRunCommand';
import { useServices } from '../shared/hooks/useServices';

/** A change that adds more code units than this is a paste, whose cleaned form is shown at once. */
const MAX_TYPED_LENGTH = 20;

function useSavedDraft(readingId: string | undefined): Draft {
  const { repository } = useServices();
  const store = useAppStore();
  const [savedDraft] = useState((): Draft => {
    const reading =
      readingId === undefined ? undefined : store.getState().userData.readings.get(readingId);
    if (!reading) return { title: '', body: '' };
    return { title: reading.title, body: repository.readBody(reading.bodyKey) ?? '' };
  });
  return savedDraft;
}

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactElement {
  const { readingId } = route.params;
  const messages = useMessages();
  const { reader, common, format } = messages;
  const runCommand = useRunCommand();
  const savedDraft = useSavedDraft(readingId);
  const [title, setTitle] = useState(savedDraft.title);
  const [body, setBody] = useState(savedDraft.body);
  const [bodyError, setBodyError] = useState<string>();
  const titleProblem = findTitleProblem(title);

  function changeBody(text: string): void {
    setBody(text.length - body.length > MAX_TYPED_LENGTH ? cleanBody(text) : text);
    setBodyError(undefined);
  }

  function validateBody(text: string): boolean {
    const problem = findBodyProblem(text);
    setBodyError(problem && describeProblem(problem, messages));
    return problem === undefined;
  }

  function appendText(text: string): void {
    const addition = cleanBody(text);
    if (validateBody(addition)) {
      setBody(current => (current.trim() ? `${current}\n${addition}` : addition));
    }
  }

  function saveDraft(): void {
    if (!validateBody(cleanBody(body)) || titleProblem) return;
    runCommand(saveReading({ title, body }, readingId), savedId =>
      navigation.popTo('Reading', { readingId: savedId }),
    );
  }

  return (
    <ScreenLayout
      title={readingId === undefined ? reader.newText : reader.editText}
      onBack={navigation.goBack}
      footer={<ActionButton label={common.save} onPress={saveDraft} />}
    >
      <View className="grow gap-3 px-4">
        <TextField
          label={reader.titleLabel}
          hint={reader.optional}
          value={title}
          onChangeText={setTitle}
          placeholder={createDefaultTitle(body)}
          error={titleProblem && describeProblem(titleProblem, messages)}
        />
        <TextSourceButtons onText={appendText} onError={setBodyError} />
        <TextField
          multiline
          label={reader.bodyLabel}
          hint={`${format.formatNumber(countCodePoints(body))} / ${format.formatNumber(MAX_TEXT_LENGTH)}`}
          value={body}
          onChangeText={changeBody}
          placeholder={reader.bodyPlaceholder}
          error={bodyError}
        />
      </View>
      <DiscardGuard isDirty={title !== savedDraft.title || body !== savedDraft.body} />
    </ScreenLayout>
  );
}
