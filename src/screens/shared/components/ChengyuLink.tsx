// A row that leads from a word to its chengyu entry, if it has one.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row } from '../../../components/Row';
import { useMessages } from '../../../i18n/useMessages';
import type { Word } from '../../../lib/content';
import type { StackNavigation } from '../../../navigation/routes';

export function ChengyuLink({ word: { chengyuId } }: { word: Word }): ReactElement | null {
  const messages = useMessages();
  const navigation = useNavigation<StackNavigation>();
  if (chengyuId === undefined) return null;
  return (
    <Row
      title={messages.word.chengyuStory}
      onPress={() => navigation.navigate('Chengyu', { chengyuId })}
    />
  );
}
