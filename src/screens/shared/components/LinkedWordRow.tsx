// A word row that looks its word up and opens the word's screen.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { Word } from '../../../lib/content';
import type { StackNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectWord } from '../../../store/selectors/words';
import { StarButton } from './StarButton';
import { WordRow } from './WordRow';

interface LinkedWordRowProps {
  wordId: string;
  /** The default is a star. */
  renderAccessory?(word: Word): ReactNode;
}

/** Renders nothing for a word that is no longer in the dictionary. */
export function LinkedWordRow({
  wordId,
  renderAccessory,
}: LinkedWordRowProps): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const word = useAppSelector(state => selectWord(state, wordId));
  if (!word) return null;
  return (
    <WordRow
      word={word}
      onPress={() => navigation.navigate('Word', { wordId })}
      accessory={renderAccessory ? renderAccessory(word) : <StarButton word={word} />}
    />
  );
}
