// The built-in decks by level and by situation, then the learner's own.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { LineIcon } from '../../../components/LineIcon';
import { GroupLabel, Row } from '../../../components/Row';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import type { StackNavigation } from '../../../navigation/routes';
import {
  selectDeckWordIds,
  selectIsDeckStarted,
  selectUserDecks,
  type Deck,
} from '../../../store/selectors/decks';
import { getDeckName } from '../../shared/deckName';
import { useFocusedState } from '../../shared/hooks/useFocusedState';

/** Covers the built-in decks, so that a quick scroll to the learner's own finds them drawn. */
const INITIAL_ROW_COUNT = 48;

export function DeckList(): ReactElement {
  const messages = useMessages();
  const { decks, common } = messages;
  const navigation = useNavigation<StackNavigation>();
  const state = useFocusedState();
  const builtinDecks = state.content.catalog.getDecks();
  const userDecks = selectUserDecks(state);
  const sections: { title: string; data: Deck[] }[] = [
    { title: decks.byLevel, data: builtinDecks.filter(deck => deck.level) },
    { title: decks.bySituation, data: builtinDecks.filter(deck => deck.situation) },
    { title: decks.own, data: userDecks },
  ];
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={
        <Row
          title={decks.pasteList}
          titleColor="action"
          subtitle={decks.pasteListHint}
          accessory={<LineIcon name="plus" color="action" />}
          onPress={() => navigation.navigate('PasteList', {})}
        />
      }
      ListFooterComponent={
        userDecks.length === 0 ? (
          <StyledText color="inkFaint" className="px-4 pb-6 pt-2">
            {decks.noOwnDecks}
          </StyledText>
        ) : null
      }
      renderSectionHeader={({ section }) => <GroupLabel>{section.title}</GroupLabel>}
      renderItem={({ item: deck }) => (
        <Row
          title={getDeckName(deck, messages)}
          subtitle={common.cardCount(
            deck.kind === 'builtin' ? deck.cardCount : selectDeckWordIds(state, deck.id).length,
          )}
          value={selectIsDeckStarted(state, deck.id) ? decks.studying : undefined}
          onPress={() => navigation.navigate('Deck', { deckId: deck.id })}
        />
      )}
    />
  );
}
