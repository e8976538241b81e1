// The revealed side of a card.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pinyin } from '../../../components/Pinyin';
import { useMessages } from '../../../i18n/useMessages';
import type { Word } from '../../../lib/content';
import { useAppSelector } from '../../../store/hooks';
import { selectCard } from '../../../store/selectors/words';
import { CardAnnotations } from '../../shared/components/CardAnnotations';
import { ExampleBlock } from '../../shared/components/ExampleBlock';
import { Glosses } from '../../shared/components/Glosses';
import { LevelChips } from '../../shared/components/LevelChips';
import { PlayButton } from '../../shared/components/PlayButton';
import { StarButton } from '../../shared/components/StarButton';

export function CardAnswer({ word }: { word: Word }): ReactElement {
  const messages = useMessages();
  const catalog = useAppSelector(state => state.content.catalog);
  const card = useAppSelector(state => selectCard(state, word.id));
  const [example] = catalog.getWordExamples(word);
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-center gap-1">
        <View className="w-11">
          <PlayButton audioKey={word.audioKey} label={messages.word.play(word.hanzi)} />
        </View>
        <Pinyin pinyin={word.pinyin} size={24} className="shrink text-center" />
        <StarButton word={word} />
      </View>
      <Glosses word={word} isCentered />
      <View className="items-center pb-3">
        <LevelChips word={word} />
      </View>
      <CardAnnotations card={card} />
      {example && <ExampleBlock example={example} />}
    </View>
  );
}
