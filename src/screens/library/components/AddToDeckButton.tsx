// The main action of a word's or a chengyu's screen.
import { useState, type ReactElement } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { useMessages } from '../../../i18n/useMessages';
import { AddToDeckSheet } from '../../shared/components/AddToDeckSheet';

export function AddToDeckButton({ wordId }: { wordId: string }): ReactElement {
  const { decks } = useMessages();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ActionButton label={decks.addToDeck} onPress={() => setIsChoosing(true)} />
      {isChoosing && <AddToDeckSheet entry={{ wordId }} onClosed={() => setIsChoosing(false)} />}
    </>
  );
}
