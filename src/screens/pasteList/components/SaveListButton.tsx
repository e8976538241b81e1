// Saves a preview as a new deck, or adds it to the deck with `deckId`, and opens that deck.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { BottomSheet, useCloseSheet } from '../../../components/BottomSheet';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { SheetHeading } from '../../../components/SheetParts';
import { StyledText } from '../../../components/StyledText';
import { showToast } from '../../../components/ToastHost';
import { describeProblem } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import { createUniqueDeckName } from '../../../lib/decks';
import { getGlossLanguages } from '../../../lib/glosses';
import type { ListPreview } from '../../../lib/lists/preview';
import type { StackNavigation } from '../../../navigation/routes';
import { addToDeck, createDeck, type DeckEntry } from '../../../store/commands/decks';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectTakenDeckNames } from '../../../store/selectors/decks';
import { selectSettings } from '../../../store/selectors/words';
import { DeckNameForm } from '../../shared/components/DeckNameForm';
import { useRunCommand } from '../../shared/hooks/useRunCommand';
import { useServices } from '../../shared/hooks/useServices';
import { createDeckEntries, hasDeckEntries, type ListChoices } from '../choices';

function NewDeckForm({ createEntries }: { createEntries(): DeckEntry[] }): ReactElement {
  const { decks } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const store = useAppStore();
  const runCommand = useRunCommand();
  const closeSheet = useCloseSheet();

  function submitName(name: string): void {
    runCommand(createDeck(name, createEntries()), deckId =>
      closeSheet(() => navigation.replace('Deck', { deckId })),
    );
  }

  return (
    <>
      <SheetHeading title={decks.newDeck} />
      <DeckNameForm
        initialName={createUniqueDeckName(
          decks.defaultName,
          selectTakenDeckNames(store.getState()),
        )}
        confirmLabel={decks.create}
        onSubmit={submitName}
      />
    </>
  );
}

interface SaveListButtonProps {
  preview: ListPreview;
  choices: ListChoices;
  deckId?: string;
}

export function SaveListButton({ preview, choices, deckId }: SaveListButtonProps): ReactElement {
  const messages = useMessages();
  const { decks, pasteList } = messages;
  const navigation = useNavigation<StackNavigation>();
  const { clock } = useServices();
  const runCommand = useRunCommand();
  const [glossLanguage] = getGlossLanguages(useAppSelector(selectSettings));
  const [isNaming, setIsNaming] = useState(false);
  const isEmpty = !hasDeckEntries(preview, choices);

  function createEntries(): DeckEntry[] {
    return createDeckEntries(preview, choices, glossLanguage, clock.getTime());
  }

  function addEntries(targetDeckId: string): void {
    runCommand(addToDeck(targetDeckId, createEntries()), addedCount => {
      navigation.popTo('Deck', { deckId: targetDeckId });
      showToast(addedCount > 0 ? pasteList.added(addedCount) : pasteList.nothingAdded);
    });
  }

  return (
    <DoubleTapGuard className="gap-2">
      {isEmpty && (
        <StyledText color="inkSoft" className="text-center">
          {describeProblem({ code: 'deckEmpty' }, messages)}
        </StyledText>
      )}
      {deckId === undefined ? (
        <ActionButton label={decks.create} isDisabled={isEmpty} onPress={() => setIsNaming(true)} />
      ) : (
        <ActionButton
          label={decks.addToDeck}
          isDisabled={isEmpty}
          onPress={() => addEntries(deckId)}
        />
      )}
      {isNaming && (
        <BottomSheet label={decks.newDeck} onClosed={() => setIsNaming(false)}>
          <NewDeckForm createEntries={createEntries} />
        </BottomSheet>
      )}
    </DoubleTapGuard>
  );
}
