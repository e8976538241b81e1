// A started deck with its progress.
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Meter } from '../../../components/Meter';
import { Row } from '../../../components/Row';
import { useMessages } from '../../../i18n/useMessages';
import type { StackNavigation } from '../../../navigation/routes';
import { selectDeckProgress, type Deck } from '../../../store/selectors/decks';
import { getDeckName } from '../../shared/deckName';
import { useFocusedState } from '../../shared/hooks/useFocusedState';

export function StartedDeckRow({ deck }: { deck: Deck }): ReactElement {
  const messages = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const state = useFocusedState();
  const { startedCount, cardCount } = useMemo(
    () => selectDeckProgress(state, deck.id),
    [state, deck.id],
  );
  return (
    <Row
      title={getDeckName(deck, messages)}
      subtitle={messages.decks.progress(startedCount, cardCount)}
      onPress={() => navigation.navigate('Deck', { deckId: deck.id })}
    >
      <View aria-hidden className="pt-1.5">
        <Meter fraction={startedCount / Math.max(1, cardCount)} label={messages.common.progress} />
      </View>
    </Row>
  );
}
