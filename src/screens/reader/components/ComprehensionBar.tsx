// The header of the reading view: the comprehension, and the way to the text's unknown words.
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { LineIcon } from '../../../components/LineIcon';
import { Meter } from '../../../components/Meter';
import { StyledText } from '../../../components/StyledText';
import { describePercentage } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';

interface ComprehensionBarProps {
  comprehension: number | null;
  onShowWords(): void;
}

export function ComprehensionBar({
  comprehension,
  onShowWords,
}: ComprehensionBarProps): ReactElement {
  const messages = useMessages();
  const figure = describePercentage(comprehension, messages);
  const label = comprehension === null ? figure : messages.reader.comprehension(figure);
  return (
    <View className="px-4 pb-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <StyledText variant="label">{label}</StyledText>
        <Pressable
          role="button"
          onPress={onShowWords}
          className="-mr-1 min-h-11 flex-row items-center active:opacity-60"
        >
          <StyledText variant="label" color="inkSoft">
            {messages.reader.wordsToLearn}
          </StyledText>
          <LineIcon name="forward" size={18} />
        </Pressable>
      </View>
      <Meter fraction={(comprehension ?? 0) / 100} label={label} />
    </View>
  );
}
