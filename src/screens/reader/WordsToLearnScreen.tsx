// A text's unknown words by frequency, and the deck that they can become.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { GroupLabel, Row } from '../../components/Row';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StyledText } from '../../components/StyledText';
import { useMessages } from '../../i18n/useMessages';
import { createUniqueDeckName } from '../../lib/decks';
import { TARGET_COMPREHENSION, type WordCounts } from '../../lib/reading/comprehension';
import { extractSentence, findFirstOccurrences, type TextRange } from '../../lib/reading/sentences';
import type { ScreenProps, StackNavigation } from '../../navigation/routes';
import type { StoredReading } from '../../services/storage/userData';
import { createDeck } from '../../store/commands/decks';
import { useAppSelector } from '../../store/hooks';
import { selectTakenDeckNames } from '../../store/selectors/decks';
import { selectWordsToLearn } from '../../store/selectors/readings';
import { LinkedWordRow } from '../shared/components/LinkedWordRow';
import { useFocusedState } from '../shared/hooks/useFocusedState';
import { useRunCommand } from '../shared/hooks/useRunCommand';
import { KnownLevelsSheet } from './components/KnownLevelsSheet';
import { useSegmentedText } from './hooks/useSegmentedText';

interface UnknownWordsProps {
  reading: StoredReading;
  onMarkLevels(): void;
}

function UnknownWords({ reading, onMarkLevels }: UnknownWordsProps): ReactElement {
  const { reader, format } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const runCommand = useRunCommand();
  const state = useFocusedState();
  const { body, tokens, wordCounts } = useSegmentedText(reading);
  const occurrences = useMemo(() => findFirstOccurrences(tokens), [tokens]);
  const { counts, neededCount } = useMemo(
    () => selectWordsToLearn(state, wordCounts),
    [state, wordCounts],
  );
  // A character without a dictionary entry has no occurrence here, and cannot become a card.
  const allWords = counts.filter(([cardId]) => occurrences.has(cardId));
  const neededWords = counts.slice(0, neededCount).filter(([cardId]) => occurrences.has(cardId));
  const suggestedWords = neededWords.length > 0 ? neededWords : allWords;
  const target = format.formatPercent(TARGET_COMPREHENSION);

  function createDeckOf(words: WordCounts): void {
    const name = createUniqueDeckName(reading.title, selectTakenDeckNames(state));
    const entries = words.map(([wordId]) => ({
      wordId,
      sentence: extractSentence(body, occurrences.get(wordId) as TextRange),
    }));
    runCommand(createDeck(name, entries), deckId => navigation.replace('Deck', { deckId }));
  }

  if (allWords.length === 0) {
    return (
      <ScreenLayout title={reader.wordsToLearn} onBack={navigation.goBack}>
        <EmptyState
          icon="checkCircle"
          title={reader.nothingToLearnTitle}
          message={reader.nothingToLearnMessage}
        />
      </ScreenLayout>
    );
  }
  const header = (
    <>
      <StyledText variant="title" className="px-4 py-2">
        {neededCount > 0 ? reader.neededWords(neededCount, target) : reader.targetReached(target)}
      </StyledText>
      <Row title={reader.markLevelsKnown} onPress={onMarkLevels} />
      <GroupLabel>{reader.unknownTotal(allWords.length)}</GroupLabel>
    </>
  );
  const footer = (
    <>
      {suggestedWords.length < allWords.length && (
        <ActionButton
          label={reader.makeFullDeck(allWords.length)}
          appearance="text"
          isCompact
          onPress={() => createDeckOf(allWords)}
        />
      )}
      <ActionButton
        label={reader.makeDeck(suggestedWords.length)}
        onPress={() => createDeckOf(suggestedWords)}
      />
    </>
  );
  return (
    <ScreenLayout
      title={reader.wordsToLearn}
      onBack={navigation.goBack}
      footer={footer}
      isScrollable={false}
    >
      <FlatList
        data={allWords}
        keyExtractor={([wordId]) => wordId}
        ListHeaderComponent={header}
        windowSize={5}
        renderItem={({ item: [wordId, count] }) => (
          <LinkedWordRow
            wordId={wordId}
            renderAccessory={() => (
              <StyledText
                color="inkSoft"
                className="pr-2.5"
              >{`× ${format.formatNumber(count)}`}</StyledText>
            )}
          />
        )}
      />
    </ScreenLayout>
  );
}

export function WordsToLearnScreen({ route }: ScreenProps<'WordsToLearn'>): ReactElement | null {
  const reading = useAppSelector(state => state.userData.readings.get(route.params.readingId));
  const [isMarkingLevels, setIsMarkingLevels] = useState(false);
  if (!reading) return null;
  return (
    <>
      <UnknownWords reading={reading} onMarkLevels={() => setIsMarkingLevels(true)} />
      {isMarkingLevels && <KnownLevelsSheet onClosed={() => setIsMarkingLevels(false)} />}
    </>
  );
}
