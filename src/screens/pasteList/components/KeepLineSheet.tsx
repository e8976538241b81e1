// Asks for the gloss with which an unmatched line becomes the learner's own word.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, useCloseSheet } from '../../../components/BottomSheet';
import { SheetButtons, SheetHeading } from '../../../components/SheetParts';
import { TextField } from '../../../components/TextField';
import { describeProblem } from '../../../i18n/describe';
import type { Messages } from '../../../i18n/messages';
import { useMessages } from '../../../i18n/useMessages';
import { findUserWordProblems, type UserWordInput } from '../../../lib/userWords';

type FieldErrors = Partial<Record<keyof UserWordInput, string>>;

interface KeepLineFormProps {
  initialInput: UserWordInput;
  onKeep(input: UserWordInput): void;
}

/** Unlike a word defined in the reader, a kept line may have any spelling. */
function findFieldErrors(input: UserWordInput, messages: Messages): FieldErrors {
  const { pinyin, gloss } = findUserWordProblems(input);
  return {
    hanzi: input.hanzi.trim() ? undefined : messages.pasteList.wordEmpty,
    pinyin: pinyin && describeProblem(pinyin, messages),
    gloss: gloss && describeProblem(gloss, messages),
  };
}

function KeepLineForm({ initialInput, onKeep }: KeepLineFormProps): ReactElement {
  const messages = useMessages();
  const { pasteList, reader } = messages;
  const closeSheet = useCloseSheet();
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = findFieldErrors(input, messages);
  const visibleErrors = isSubmitted ? errors : {};

  function submitInput(): void {
    setIsSubmitted(true);
    if (Object.values(errors).some(Boolean)) return;
    onKeep(input);
    closeSheet();
  }

  return (
    <>
      <SheetHeading title={pasteList.keepTitle} />
      <View className="gap-3 px-5">
        <TextField
          label={pasteList.wordLabel}
          value={input.hanzi}
          onChangeText={hanzi => setInput({ ...input, hanzi })}
          error={visibleErrors.hanzi}
          autoCapitalize="none"
        />
        <TextField
          label={reader.pinyinLabel}
          hint={reader.optional}
          value={input.pinyin}
          onChangeText={pinyin => setInput({ ...input, pinyin })}
          error={visibleErrors.pinyin}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          label={reader.glossLabel}
          value={input.gloss}
          onChangeText={gloss => setInput({ ...input, gloss })}
          onSubmitEditing={submitInput}
          error={visibleErrors.gloss}
          autoCapitalize="none"
          enterKeyHint="done"
        />
      </View>
      <SheetButtons confirmLabel={pasteList.keepWord} onConfirm={submitInput} />
    </>
  );
}

export function KeepLineSheet({
  onClosed,
  ...props
}: KeepLineFormProps & { onClosed(): void }): ReactElement {
  return (
    <BottomSheet label={useMessages().pasteList.keepTitle} onClosed={onClosed}>
      <KeepLineForm {...props} />
    </BottomSheet>
  );
}
