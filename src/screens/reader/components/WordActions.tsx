// The word sheet's Add to deck and Mark known buttons.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { FilterChip } from '../../../components/Chip';
import { useMessages } from '../../../i18n/useMessages';
import { setKnown } from '../../../store/commands/cards';
import { addToDeck, type DeckEntry } from '../../../store/commands/decks';
import { useAppSelector } from '../../../store/hooks';
import { selectIsInUserDeck } from '../../../store/selectors/decks';
import { selectCard } from '../../../store/selectors/words';
import { useRunCommand } from '../../shared/hooks/useRunCommand';

interface WordActionsProps {
  cardId: string;
  /** Undefined for a character without a dictionary entry. */
  entry: DeckEntry | undefined;
  onChooseDeck(): void;
}

/** Add to deck uses the last deck at one tap. The chip under it chooses another. */
export function WordActions({ cardId, entry, onChooseDeck }: WordActionsProps): ReactElement {
  const { decks, word } = useMessages();
  const runCommand = useRunCommand();
  const isKnown = useAppSelector(state => selectCard(state, cardId)?.known ?? false);
  const lastDeck = useAppSelector(({ userData }) =>
    userData.decks.get(userData.studyState.lastDeckId ?? ''),
  );
  const isAdded = useAppSelector(
    state => lastDeck !== undefined && selectIsInUserDeck(state, lastDeck.id, cardId),
  );

  function addWord(): void {
    if (entry && lastDeck && !isAdded) runCommand(addToDeck(lastDeck.id, [entry]));
    else onChooseDeck();
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        {entry && (
          <ActionButton
            label={isAdded ? decks.alreadyAdded : decks.addToDeck}
            icon={isAdded ? 'check' : undefined}
            appearance={isAdded ? 'tinted' : 'filled'}
            isCompact
            onPress={addWord}
            className="min-w-[40%] grow"
          />
        )}
        <ActionButton
          label={isKnown ? word.unmarkKnown : word.markKnown}
          appearance={isKnown ? 'tinted' : 'neutral'}
          isCompact
          onPress={() => runCommand(setKnown([cardId], !isKnown))}
          className="min-w-[36%] grow"
        />
      </View>
      {entry && lastDeck && (
        <View className="items-start">
          <FilterChip
            role="button"
            label={decks.target(lastDeck.name)}
            icon="expand"
            isSelected={false}
            onPress={onChooseDeck}
          />
        </View>
      )}
    </View>
  );
}
