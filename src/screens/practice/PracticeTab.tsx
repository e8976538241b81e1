// Practice: the choice of a deck and of a mode.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { LineIcon } from '../../components/LineIcon';
import { GroupLabel, Row } from '../../components/Row';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StyledText } from '../../components/StyledText';
import { useMessages } from '../../i18n/useMessages';
import type { PracticeMode, StackNavigation } from '../../navigation/routes';
import { selectDeck, selectDeckWordIds } from '../../store/selectors/decks';
import { selectSuggestedDecks } from '../../store/selectors/practice';
import { getDeckName } from '../shared/deckName';
import { useFocusedState } from '../shared/hooks/useFocusedState';
import { SourceSheet } from './components/SourceSheet';

const MODES: readonly PracticeMode[] = ['lookAlike', 'buildSentence', 'matchingPairs'];

export function PracticeTab(): ReactElement {
  const messages = useMessages();
  const { common, practice } = messages;
  const navigation = useNavigation<StackNavigation>();
  const state = useFocusedState();
  const [chosenDeckId, setChosenDeckId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A chosen user deck can be deleted while this tab stays mounted.
  const chosenDeck = chosenDeckId === undefined ? undefined : selectDeck(state, chosenDeckId);
  const deck = chosenDeck ?? selectSuggestedDecks(state)[0];

  return (
    <ScreenLayout isTab title={common.tabs.practice}>
      <GroupLabel>{practice.source}</GroupLabel>
      <Row
        title={getDeckName(deck, messages)}
        subtitle={common.wordCount(selectDeckWordIds(state, deck.id).length)}
        accessory={<LineIcon name="expand" size={20} />}
        onPress={() => setIsSheetOpen(true)}
      />

      <GroupLabel>{practice.chooseMode}</GroupLabel>
      {MODES.map(mode => (
        <Row
          key={mode}
          title={practice.modes[mode].title}
          subtitle={practice.modes[mode].instruction}
          onPress={() => navigation.navigate('PracticeRound', { mode, deckId: deck.id })}
        />
      ))}
      <StyledText variant="footnote" color="inkFaint" className="px-4 pt-3">
        {practice.scheduleNote}
      </StyledText>

      {isSheetOpen && (
        <SourceSheet
          selectedDeckId={deck.id}
          onSelect={setChosenDeckId}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
