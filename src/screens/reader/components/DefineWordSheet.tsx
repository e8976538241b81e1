// A form for a word of the learner's own, such as a name.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, useCloseSheet } from '../../../components/BottomSheet';
import { FilterChip } from '../../../components/Chip';
import { SheetButtons, SheetHeading } from '../../../components/SheetParts';
import { TextField } from '../../../components/TextField';
import { describeProblem } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import type { UserWord } from '../../../lib/records';
import {
  findUserWordProblems,
  type UserWordInput,
  type UserWordProblems,
} from '../../../lib/userWords';
import { defineUserWord } from '../../../store/commands/cards';
import { useRunCommand } from '../../shared/hooks/useRunCommand';

interface DefineWordFormProps {
  /** The first fills the form. The others spare the learner from typing hanzi. */
  suggestions: readonly UserWordInput[];
  onDefined(word: UserWord): void;
}

function DefineWordForm({ suggestions, onDefined }: DefineWordFormProps): ReactElement {
  const messages = useMessages();
  const { reader, common } = messages;
  const closeSheet = useCloseSheet();
  const runCommand = useRunCommand();
  const [input, setInput] = useState(suggestions[0]);
  const [problems, setProblems] = useState<UserWordProblems>({});

  function saveWord(): void {
    const foundProblems = findUserWordProblems(input);
    setProblems(foundProblems);
    if (Object.keys(foundProblems).length > 0) return;
    runCommand(defineUserWord(input), word => {
      onDefined(word);
      closeSheet();
    });
  }

  return (
    <>
      <SheetHeading title={reader.defineWord} message={reader.defineHint} />
      <View className="gap-3 px-5">
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map(({ hanzi, pinyin }) => (
            <FilterChip
              key={hanzi}
              label={hanzi}
              isSelected={hanzi === input.hanzi}
              onPress={() => setInput({ ...input, hanzi, pinyin })}
            />
          ))}
        </View>
        {(['hanzi', 'pinyin', 'gloss'] as const).map(field => (
          <TextField
            key={field}
            label={reader[`${field}Label`]}
            value={input[field]}
            onChangeText={text => setInput({ ...input, [field]: text })}
            error={problems[field] && describeProblem(problems[field], messages)}
            autoCapitalize="none"
            autoCorrect={field === 'gloss'}
          />
        ))}
      </View>
      <SheetButtons confirmLabel={common.save} onConfirm={saveWord} />
    </>
  );
}

export function DefineWordSheet({
  onClosed,
  ...props
}: DefineWordFormProps & { onClosed(): void }): ReactElement {
  return (
    <BottomSheet label={useMessages().reader.defineWord} onClosed={onClosed}>
      <DefineWordForm {...props} />
    </BottomSheet>
  );
}
