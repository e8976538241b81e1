// A sheet for choosing the level or deck to practice.
import type { ReactElement } from 'react';

import { BottomSheet, useCloseSheet } from '../../../components/BottomSheet';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { GroupLabel } from '../../../components/Row';
import { SheetHeading, SheetRows } from '../../../components/SheetParts';
import { useMessages } from '../../../i18n/useMessages';
import { useAppSelector } from '../../../store/hooks';
import { selectDeckWordIds, selectUserDecks, type Deck } from '../../../store/selectors/decks';
import { getDeckName } from '../../shared/deckName';

interface SelectionProps {
  selectedDeckId: string;
  onSelect(deckId: string): void;
}

function DeckChoice({
  deck,
  selectedDeckId,
  onSelect,
}: SelectionProps & { deck: Deck }): ReactElement {
  const messages = useMessages();
  const closeSheet = useCloseSheet();
  const wordCount = useAppSelector(state =>
    deck.kind === 'builtin' ? deck.cardCount : selectDeckWordIds(state, deck.id).length,
  );
  return (
    <ChoiceRow
      title={getDeckName(deck, messages)}
      subtitle={messages.common.wordCount(wordCount)}
      isSelected={deck.id === selectedDeckId}
      onPress={() => closeSheet(() => onSelect(deck.id))}
    />
  );
}

export function SourceSheet({
  onClosed,
  ...selection
}: SelectionProps & { onClosed(): void }): ReactElement {
  const { decks, practice } = useMessages();
  const builtinDecks = useAppSelector(state => state.content.catalog.getDecks());
  const userDecks = useAppSelector(selectUserDecks);
  const groups = [
    { label: decks.own, decks: userDecks },
    { label: decks.byLevel, decks: builtinDecks.filter(deck => deck.level !== undefined) },
    { label: decks.bySituation, decks: builtinDecks.filter(deck => deck.level === undefined) },
  ].filter(group => group.decks.length > 0);
  return (
    <BottomSheet label={practice.source} onClosed={onClosed}>
      <SheetHeading title={practice.source} />
      {groups.map(group => (
        <SheetRows key={group.label}>
          <GroupLabel>{group.label}</GroupLabel>
          {group.decks.map(deck => (
            <DeckChoice key={deck.id} deck={deck} {...selection} />
          ))}
        </SheetRows>
      ))}
    </BottomSheet>
  );
}
