// Adds a word to one of the learner's decks, or to a new one.
import { useState, type ReactElement } from 'react';

import { BottomSheet, useCloseSheet } from '../../../components/BottomSheet';
import { LineIcon } from '../../../components/LineIcon';
import { Row } from '../../../components/Row';
import { SheetHeading, SheetRows } from '../../../components/SheetParts';
import { showToast } from '../../../components/ToastHost';
import { useMessages } from '../../../i18n/useMessages';
import { createUniqueDeckName } from '../../../lib/decks';
import { addToDeck, createDeck, type DeckEntry } from '../../../store/commands/decks';
import { useAppStore } from '../../../store/hooks';
import {
  selectDeckWordIds,
  selectIsInUserDeck,
  selectTakenDeckNames,
  selectUserDecks,
} from '../../../store/selectors/decks';
import type { Command } from '../../../store/store';
import { useRunCommand } from '../hooks/useRunCommand';
import { DeckNameForm } from './DeckNameForm';

function DeckChooser({ entry }: { entry: DeckEntry }): ReactElement {
  const messages = useMessages();
  const closeSheet = useCloseSheet();
  const runCommand = useRunCommand();
  // The state at opening, so that the rows do not reorder while the sheet slides out.
  const [state] = useState(useAppStore().getState);
  const { lastDeckId } = state.userData.studyState;
  const decks = [...selectUserDecks(state)].sort(
    (first, second) => Number(second.id === lastDeckId) - Number(first.id === lastDeckId),
  );
  const [isNaming, setIsNaming] = useState(decks.length === 0);

  function runAndClose(command: Command<unknown>, deckName: string): void {
    runCommand(command, () => closeSheet(() => showToast(messages.decks.addedTo(deckName.trim()))));
  }

  if (isNaming) {
    return (
      <>
        <SheetHeading title={messages.decks.newDeck} />
        <DeckNameForm
          initialName={createUniqueDeckName(
            messages.decks.defaultName,
            selectTakenDeckNames(state),
          )}
          confirmLabel={messages.decks.create}
          onSubmit={name => runAndClose(createDeck(name, [entry]), name)}
        />
      </>
    );
  }
  return (
    <>
      <SheetHeading title={messages.decks.addToDeck} />
      <SheetRows>
        {decks.map(deck => {
          const cardCount = messages.common.cardCount(selectDeckWordIds(state, deck.id).length);
          return (
            <Row
              key={deck.id}
              title={deck.name}
              subtitle={
                deck.id === lastDeckId ? `${messages.decks.lastUsed} · ${cardCount}` : cardCount
              }
              value={
                selectIsInUserDeck(state, deck.id, entry.wordId)
                  ? messages.decks.alreadyAdded
                  : undefined
              }
              accessory={null}
              onPress={() => runAndClose(addToDeck(deck.id, [entry]), deck.name)}
            />
          );
        })}
        <Row
          title={messages.decks.newDeck}
          titleColor="action"
          accessory={<LineIcon name="plus" color="action" />}
          onPress={() => setIsNaming(true)}
        />
      </SheetRows>
    </>
  );
}

export function AddToDeckSheet({
  entry,
  onClosed,
}: {
  entry: DeckEntry;
  onClosed(): void;
}): ReactElement {
  return (
    <BottomSheet label={useMessages().decks.addToDeck} onClosed={onClosed}>
      <DeckChooser entry={entry} />
    </BottomSheet>
  );
}
