// A word in a list: spelling, pinyin and level on one line, and the meaning under them.
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Hanzi } from '../../../components/Hanzi';
import { Pinyin } from '../../../components/Pinyin';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import { formatLevel, type Word } from '../../../lib/content';
import { getGlossLines } from '../../../lib/glosses';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors/words';

interface WordRowProps {
  word: Pick<Word, 'hanzi' | 'pinyin' | 'glossEn' | 'glossEs' | 'hsk3Level'>;
  /** Without it the row is not a button. */
  onPress?(): void;
  /** A control at the right, outside the row's own touch target. */
  accessory?: ReactNode;
}

export function WordRow({ word, onPress, accessory }: WordRowProps): ReactElement {
  const messages = useMessages();
  const lines = getGlossLines(word, useAppSelector(selectSettings));
  const content = (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Hanzi>{word.hanzi}</Hanzi>
        <Pinyin pinyin={word.pinyin} />
        {word.hsk3Level !== null && <Chip label={formatLevel(word.hsk3Level)} />}
        {lines[0]?.isFallback && <Chip label={messages.word.fallbackLabels[lines[0].language]} />}
      </View>
      {lines.map(({ language, glosses }) => (
        <StyledText key={language} color="inkSoft" numberOfLines={1}>
          {glosses.join('; ')}
        </StyledText>
      ))}
    </>
  );
  return (
    <View className="flex-row items-center border-b border-rule">
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className="min-h-14 flex-1 px-4 py-2 active:bg-sunken"
        >
          {content}
        </Pressable>
      ) : (
        <View className="min-h-14 flex-1 px-4 py-2">{content}</View>
      )}
      {accessory ? <View className="pr-1.5">{accessory}</View> : null}
    </View>
  );
}
