// A word's spelling, reading, audio, glosses, measure words and levels.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Hanzi } from '../../../components/Hanzi';
import { Pinyin } from '../../../components/Pinyin';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import type { Word } from '../../../lib/content';
import { fitHanziSize } from '../../../theme/typography';
import { Glosses } from './Glosses';
import { LevelChips } from './LevelChips';
import { PlayButton } from './PlayButton';

const SPELLING_WIDTH = 180;

interface WordHeadingProps {
  word: Word;
  /** The spelling as a text has it, which may be traditional. */
  spelling?: string;
  /** A button beside the play button. */
  accessory?: ReactNode;
}

export function WordHeading({
  word,
  spelling = word.hanzi,
  accessory,
}: WordHeadingProps): ReactElement {
  const messages = useMessages();
  return (
    <View className="gap-2">
      <View className="-mr-2.5 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <Hanzi size={fitHanziSize(spelling, 40, SPELLING_WIDTH)} selectable>
            {spelling}
          </Hanzi>
          <Pinyin pinyin={word.pinyin} size={20} />
        </View>
        <PlayButton audioKey={word.audioKey} label={messages.word.play(word.hanzi)} />
        {accessory}
      </View>
      <Glosses word={word} />
      {spelling !== word.hanzi && spelling === word.traditional && (
        <StyledText color="inkFaint">{`${messages.word.simplified}: ${word.hanzi}`}</StyledText>
      )}
      {word.measureWords && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <StyledText color="inkFaint">{`${messages.word.measureWords}:`}</StyledText>
          {word.measureWords.map(({ hanzi, pinyin }) => (
            <StyledText key={hanzi}>
              {`${hanzi} `}
              <Pinyin pinyin={pinyin} />
            </StyledText>
          ))}
        </View>
      )}
      <LevelChips word={word} />
    </View>
  );
}
