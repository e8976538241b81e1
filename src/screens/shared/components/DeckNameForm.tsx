// The name field and buttons of a sheet that creates or renames a deck.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SheetButtons } from '../../../components/SheetParts';
import { TextField } from '../../../components/TextField';
import { describeProblem } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import { findDeckNameProblem } from '../../../lib/decks';
import type { InputProblem } from '../../../lib/inputError';
import { useAppStore } from '../../../store/hooks';
import { selectTakenDeckNames } from '../../../store/selectors/decks';

interface DeckNameFormProps {
  /** The deck being renamed. */
  deckId?: string;
  initialName: string;
  confirmLabel: string;
  /** Called only with a valid name. */
  onSubmit(name: string): void;
}

export function DeckNameForm({
  deckId,
  initialName,
  confirmLabel,
  onSubmit,
}: DeckNameFormProps): ReactElement {
  const messages = useMessages();
  const store = useAppStore();
  const [name, setName] = useState(initialName);
  const [problem, setProblem] = useState<InputProblem>();

  function submitName(): void {
    const nameProblem = findDeckNameProblem(name, selectTakenDeckNames(store.getState(), deckId));
    setProblem(nameProblem);
    if (!nameProblem) onSubmit(name);
  }

  return (
    <>
      <View className="px-5">
        <TextField
          label={messages.decks.name}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submitName}
          error={problem && describeProblem(problem, messages)}
          enterKeyHint="done"
          selectTextOnFocus
        />
      </View>
      <SheetButtons confirmLabel={confirmLabel} onConfirm={submitName} />
    </>
  );
}
