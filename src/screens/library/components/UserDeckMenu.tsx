// Rename and Delete for one of the learner's own decks.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BottomSheet, useCloseSheet } from '../../../components/BottomSheet';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { SheetHeading } from '../../../components/SheetParts';
import { useMessages } from '../../../i18n/useMessages';
import type { UserDeck } from '../../../lib/records';
import type { StackNavigation } from '../../../navigation/routes';
import { deleteDeck, renameDeck } from '../../../store/commands/decks';
import { DeckNameForm } from '../../shared/components/DeckNameForm';
import { useRunCommand } from '../../shared/hooks/useRunCommand';

function RenameForm({ deck }: { deck: UserDeck }): ReactElement {
  const { common } = useMessages();
  const closeSheet = useCloseSheet();
  const runCommand = useRunCommand();
  return (
    <DeckNameForm
      deckId={deck.id}
      initialName={deck.name}
      confirmLabel={common.save}
      onSubmit={name => runCommand(renameDeck(deck.id, name), () => closeSheet())}
    />
  );
}

export function UserDeckMenu({ deck }: { deck: UserDeck }): ReactElement {
  const { decks, common } = useMessages();
  const navigation = useNavigation<StackNavigation>();
  const runCommand = useRunCommand();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete'>();
  const clearSheet = (): void => setOpenSheet(undefined);
  const menuItems = [
    { title: decks.rename, onPress: () => setOpenSheet('rename') },
    { title: decks.deleteDeck, isDestructive: true, onPress: () => setOpenSheet('delete') },
  ];
  return (
    <>
      <IconButton icon="more" label={common.moreActions} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title={deck.name} items={menuItems} onClosed={clearSheet} />
      )}
      {openSheet === 'rename' && (
        <BottomSheet label={decks.rename} onClosed={clearSheet}>
          <SheetHeading title={decks.rename} />
          <RenameForm deck={deck} />
        </BottomSheet>
      )}
      {openSheet === 'delete' && (
        <ConfirmationSheet
          title={decks.deleteTitle(deck.name)}
          message={decks.deleteMessage}
          confirmLabel={common.delete}
          onConfirm={() => runCommand(deleteDeck(deck.id), () => navigation.popToTop())}
          onClosed={clearSheet}
        />
      )}
    </>
  );
}
