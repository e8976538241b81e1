// Toggles a word's star.
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useMessages } from '../../../i18n/useMessages';
import type { Word } from '../../../lib/content';
import { setStarred } from '../../../store/commands/cards';
import { useAppSelector } from '../../../store/hooks';
import { selectCard } from '../../../store/selectors/words';
import { useRunCommand } from '../hooks/useRunCommand';

export function StarButton({ word }: { word: Word }): ReactElement {
  const messages = useMessages();
  const runCommand = useRunCommand();
  const isStarred = useAppSelector(state => selectCard(state, word.id)?.starred ?? false);
  return (
    <IconButton
      icon="star"
      label={isStarred ? messages.word.unstar(word.hanzi) : messages.word.star(word.hanzi)}
      color={isStarred ? 'starInk' : 'outline'}
      fill={isStarred ? 'starFill' : undefined}
      onPress={() => runCommand(setStarred(word.id, !isStarred))}
    />
  );
}
