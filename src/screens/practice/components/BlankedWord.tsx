// The word of a look-alike question, with a box in place of the missing character.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hanzi, HANZI_LINE_HEIGHT } from '../../../components/Hanzi';
import { useMessages } from '../../../i18n/useMessages';
import type { LookAlikeQuestion } from '../../../lib/practice/lookAlike';
import { COMPACT_MAX_FONT_SCALE, fitHanziSize } from '../../../theme/typography';

const MAX_FONT_SIZE = 64;

interface BlankedWordProps {
  question: LookAlikeQuestion;
  isRevealed: boolean;
}

export function BlankedWord({
  question: { word, answer },
  isRevealed,
}: BlankedWordProps): ReactElement {
  const { practice } = useMessages();
  const size = fitHanziSize(word.hanzi, MAX_FONT_SIZE);
  return (
    <View
      testID="blanked-word"
      className="flex-row flex-wrap items-center justify-center"
      style={{ minHeight: Math.round(size * HANZI_LINE_HEIGHT) }}
    >
      {Array.from(word.hanzi, (character, index) =>
        character === answer && !isRevealed ? (
          <View
            key={index}
            accessible
            role="img"
            aria-label={practice.blank}
            className="mt-1.5 rounded-lg border-2 border-dashed border-outline"
            style={{ width: size, height: size }}
          />
        ) : (
          <Hanzi
            key={index}
            size={size}
            color={character === answer ? 'action' : 'ink'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {character}
          </Hanzi>
        ),
      )}
    </View>
  );
}
