// A word's HSK levels. Each is shown only where it is stored.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { useMessages } from '../../../i18n/useMessages';
import type { Word } from '../../../lib/content';

export function LevelChips({ word }: { word: Word }): ReactElement | null {
  const messages = useMessages();
  const labels = [
    word.hsk3Level !== null && messages.word.level('3.0', String(word.hsk3Level).replace('-', '–')),
    word.hsk2Level !== null && messages.word.level('2.0', String(word.hsk2Level)),
    word.source === 'user' && messages.word.userWord,
  ].filter(label => label !== false);
  if (labels.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {labels.map(label => (
        <Chip key={label} label={label} />
      ))}
    </View>
  );
}
