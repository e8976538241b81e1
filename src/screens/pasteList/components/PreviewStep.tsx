// The second step of Paste list: the preview, its sheets and the button that saves it.
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ScreenLayout } from '../../../components/ScreenLayout';
import { useMessages } from '../../../i18n/useMessages';
import type { EntryLine } from '../../../lib/lists/matching';
import type { ListPreview } from '../../../lib/lists/preview';
import { applyDecision, applyReading, getDecision, getReading, type ListChoices } from '../choices';
import { KeepLineSheet } from './KeepLineSheet';
import { PreviewList } from './PreviewList';
import { ReadingSheet } from './ReadingSheet';
import { SaveListButton } from './SaveListButton';

interface PreviewStepProps {
  preview: ListPreview;
  choices: ListChoices;
  deckId?: string;
  onChange(choices: ListChoices): void;
  onBack(): void;
}

function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export function PreviewStep({
  preview,
  choices,
  deckId,
  onChange,
  onBack,
}: PreviewStepProps): ReactElement {
  const { pasteList } = useMessages();
  const [openLine, setOpenLine] = useState<EntryLine>();
  useHardwareBack(onBack);

  return (
    <ScreenLayout
      title={pasteList.preview}
      onBack={onBack}
      isScrollable={false}
      footer={<SaveListButton preview={preview} choices={choices} deckId={deckId} />}
    >
      <PreviewList
        preview={preview}
        choices={choices}
        onOpen={setOpenLine}
        onSkip={line =>
          onChange(applyDecision(choices, line, { ...getDecision(choices, line), isKept: false }))
        }
      />
      {openLine && 'word' in openLine && (
        <ReadingSheet
          readings={openLine.readings}
          selectedWordId={getReading(choices, openLine).id}
          onSelect={word => onChange(applyReading(choices, openLine, word))}
          onClosed={() => setOpenLine(undefined)}
        />
      )}
      {openLine && 'draft' in openLine && (
        <KeepLineSheet
          initialInput={getDecision(choices, openLine).input}
          onKeep={input => onChange(applyDecision(choices, openLine, { input, isKept: true }))}
          onClosed={() => setOpenLine(undefined)}
        />
      )}
    </ScreenLayout>
  );
}
