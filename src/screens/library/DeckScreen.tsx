// A deck's cards, with Study and Pause.
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { LineIcon } from '../../components/LineIcon';
import { Meter } from '../../components/Meter';
import { Row } from '../../components/Row';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StyledText } from '../../components/StyledText';
import { showToast } from '../../components/ToastHost';
import { useMessages } from '../../i18n/useMessages';
import type { Word } from '../../lib/content';
import type { ScreenProps } from '../../navigation/routes';
import { removeFromDeck, setDeckStarted } from '../../store/commands/decks';
import {
  selectDeck,
  selectDeckProgress,
  selectDeckWordIds,
  selectIsDeckStarted,
} from '../../store/selectors/decks';
import { LinkedWordRow } from '../shared/components/LinkedWordRow';
import { getDeckName } from '../shared/deckName';
import { useFocusedState } from '../shared/hooks/useFocusedState';
import { useRunCommand } from '../shared/hooks/useRunCommand';
import { useStartReview } from '../shared/hooks/useStartReview';
import { UserDeckMenu } from './components/UserDeckMenu';

export function DeckScreen({ navigation, route }: ScreenProps<'Deck'>): ReactElement | null {
  const { deckId } = route.params;
  const messages = useMessages();
  const { decks, common } = messages;
  const runCommand = useRunCommand();
  const startReview = useStartReview();
  const state = useFocusedState();
  const [wordToRemove, setWordToRemove] = useState<Word>();
  const deck = selectDeck(state, deckId);
  if (!deck) return null;

  const isUserDeck = deck.kind === 'user';
  const { startedCount, cardCount } = selectDeckProgress(state, deckId);
  const renderRemoveButton = (word: Word): ReactElement => (
    <IconButton
      icon="close"
      label={decks.removeCard(word.hanzi)}
      color="outline"
      onPress={() => setWordToRemove(word)}
    />
  );
  const header = (
    <>
      <View className="gap-2 px-4 pb-2">
        <StyledText color="inkSoft">{decks.progress(startedCount, cardCount)}</StyledText>
        <Meter fraction={startedCount / Math.max(1, cardCount)} label={common.progress} />
      </View>
      {isUserDeck && (
        <Row
          title={decks.pasteList}
          accessory={<LineIcon name="plus" />}
          onPress={() => navigation.navigate('PasteList', { deckId })}
        />
      )}
    </>
  );
  const footer = (
    <View className="flex-row gap-2">
      {selectIsDeckStarted(state, deckId) && (
        <ActionButton
          label={decks.pause}
          appearance="neutral"
          onPress={() => runCommand(setDeckStarted(deckId, false), () => showToast(decks.paused))}
          className="min-w-[32%]"
        />
      )}
      <ActionButton
        label={decks.study}
        onPress={() => startReview({ deckId })}
        className="flex-1"
      />
    </View>
  );
  return (
    <ScreenLayout
      title={getDeckName(deck, messages)}
      onBack={navigation.goBack}
      actions={isUserDeck && <UserDeckMenu deck={deck} />}
      footer={footer}
      isScrollable={false}
    >
      <FlatList
        data={selectDeckWordIds(state, deckId)}
        keyExtractor={wordId => wordId}
        renderItem={({ item }) => (
          <LinkedWordRow
            wordId={item}
            renderAccessory={isUserDeck ? renderRemoveButton : undefined}
          />
        )}
        ListHeaderComponent={header}
        windowSize={5}
      />
      {wordToRemove && (
        <ConfirmationSheet
          title={decks.removeTitle(wordToRemove.hanzi)}
          message={decks.removeMessage}
          confirmLabel={decks.remove}
          onConfirm={() => runCommand(removeFromDeck(deckId, wordToRemove.id))}
          onClosed={() => setWordToRemove(undefined)}
        />
      )}
    </ScreenLayout>
  );
}
