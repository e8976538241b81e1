// The reading view: a text as tappable words, with its comprehension.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useMessages } from '../../i18n/useMessages';
import { findTokenAt } from '../../lib/reading/sentences';
import type { Correction } from '../../lib/records';
import type { ScreenProps, StackNavigation } from '../../navigation/routes';
import type { StoredReading } from '../../services/storage/userData';
import { setKnown } from '../../store/commands/cards';
import { correctReading, markRestKnown } from '../../store/commands/readings';
import { useAppSelector } from '../../store/hooks';
import { selectComprehension } from '../../store/selectors/readings';
import { useRunCommand } from '../shared/hooks/useRunCommand';
import { ComprehensionBar } from './components/ComprehensionBar';
import { ReadingMenu } from './components/ReadingMenu';
import { TextView } from './components/TextView';
import { UndoBar } from './components/UndoBar';
import { WordSheet } from './components/WordSheet';
import { useReadingProgress } from './hooks/useReadingProgress';
import { useSegmentedText } from './hooks/useSegmentedText';

const SHEET_HEIGHT_RATIO = 0.48;
/** The space kept between the selected word and the sheet. */
const SHEET_CLEARANCE = 16;

function OpenReading({ reading }: { reading: StoredReading }): ReactElement {
  const { reader } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const isFocused = useIsFocused();
  const runCommand = useRunCommand();
  const sheetHeight = Math.round(useSafeAreaFrame().height * SHEET_HEIGHT_RATIO);
  const { body, tokens, wordCounts } = useSegmentedText(reading);
  const comprehension = useAppSelector(state => selectComprehension(state, wordCounts));
  const progress = useReadingProgress(reading, wordCounts, comprehension);
  const [selectedOffset, setSelectedOffset] = useState<number>();
  const [bulkMarkedIds, setBulkMarkedIds] = useState<string[]>();
  const selectedToken = useMemo(
    () => (selectedOffset === undefined ? undefined : findTokenAt(tokens, selectedOffset)),
    [tokens, selectedOffset],
  );

  function applyCorrection(correction: Correction): void {
    runCommand(correctReading(reading.id, correction), () => setSelectedOffset(correction.start));
  }

  const undoBar = bulkMarkedIds && (
    <UndoBar
      message={reader.markedKnown(bulkMarkedIds.length)}
      onUndo={() => runCommand(setKnown(bulkMarkedIds, false), () => setBulkMarkedIds(undefined))}
      onDismiss={() => setBulkMarkedIds(undefined)}
    />
  );
  const menu = (
    <ReadingMenu
      reading={reading}
      onMarkRestKnown={() => runCommand(markRestKnown(wordCounts), setBulkMarkedIds)}
    />
  );
  return (
    <View className="flex-1 overflow-hidden">
      <ScreenLayout
        title={reading.title}
        onBack={navigation.goBack}
        actions={menu}
        footer={undoBar}
        isScrollable={false}
      >
        <ComprehensionBar
          comprehension={comprehension}
          onShowWords={() => navigation.navigate('WordsToLearn', { readingId: reading.id })}
        />
        {body === '' ? (
          <EmptyState
            icon="warning"
            title={reader.bodyLostTitle}
            message={reader.bodyLostMessage}
          />
        ) : (
          <TextView
            {...progress}
            tokens={tokens}
            selectedOffset={selectedToken?.start}
            coveredHeight={sheetHeight + SHEET_CLEARANCE}
            onSelect={setSelectedOffset}
          />
        )}
      </ScreenLayout>
      {/* Under another screen, a mounted sheet would still take Android's Back button. */}
      {isFocused && selectedToken?.cardId !== undefined && (
        <WordSheet
          body={body}
          token={selectedToken}
          cardId={selectedToken.cardId}
          height={sheetHeight}
          onCorrect={applyCorrection}
          onClosed={() => setSelectedOffset(undefined)}
        />
      )}
    </View>
  );
}

export function ReadingScreen({ route }: ScreenProps<'Reading'>): ReactElement | null {
  const reading = useAppSelector(state => state.userData.readings.get(route.params.readingId));
  // An edit changes the body's key, which clears the selection.
  return reading ? <OpenReading key={reading.bodyKey} reading={reading} /> : null;
}
