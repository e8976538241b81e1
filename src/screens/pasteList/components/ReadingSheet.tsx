// Switches a matched line to another reading of its spelling.
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BottomSheet, useCloseSheet } from '../../../components/BottomSheet';
import { LineIcon } from '../../../components/LineIcon';
import { SheetHeading } from '../../../components/SheetParts';
import { useMessages } from '../../../i18n/useMessages';
import type { Word } from '../../../lib/content';
import { WordSummary } from './WordSummary';

interface ReadingOptionsProps {
  readings: readonly Word[];
  selectedWordId: string;
  onSelect(word: Word): void;
}

function ReadingOptions({ readings, selectedWordId, onSelect }: ReadingOptionsProps): ReactElement {
  const closeSheet = useCloseSheet();

  function selectReading(word: Word): void {
    onSelect(word);
    closeSheet();
  }

  return (
    <View role="radiogroup">
      {readings.map(word => (
        <Pressable
          key={word.id}
          role="radio"
          aria-checked={word.id === selectedWordId}
          onPress={() => selectReading(word)}
          className="min-h-14 flex-row items-center gap-3 border-b border-rule px-5 py-2 active:bg-sunken"
        >
          <View className="flex-1">
            <WordSummary word={word} />
          </View>
          {word.id === selectedWordId && <LineIcon name="check" color="action" />}
        </Pressable>
      ))}
    </View>
  );
}

export function ReadingSheet({
  onClosed,
  ...props
}: ReadingOptionsProps & { onClosed(): void }): ReactElement {
  const { pasteList } = useMessages();
  return (
    <BottomSheet label={pasteList.chooseReading} onClosed={onClosed}>
      <SheetHeading title={pasteList.chooseReading} />
      <ReadingOptions {...props} />
    </BottomSheet>
  );
}
