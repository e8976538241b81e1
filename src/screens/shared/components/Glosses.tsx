// A word's glosses in the enabled languages, or in the other language with a label.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import type { Word } from '../../../lib/content';
import { getGlossLines } from '../../../lib/glosses';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/selectors/words';

/** Longer text, usually a dictionary entry with many senses, reads better in the body style. */
const MAX_PROMINENT_LENGTH = 80;

export function Glosses({
  word,
  isCentered = false,
}: {
  word: Word;
  isCentered?: boolean;
}): ReactElement {
  const messages = useMessages();
  const lines = getGlossLines(word, useAppSelector(selectSettings));
  return (
    <View className={`gap-1 ${isCentered ? 'items-center' : 'items-start'}`}>
      {lines.map(({ language, glosses }, index) => {
        const text = glosses.join('; ');
        return (
          <StyledText
            key={language}
            accessibilityLanguage={language}
            variant={index === 0 && text.length <= MAX_PROMINENT_LENGTH ? 'title' : 'body'}
            color={index === 0 ? 'ink' : 'inkSoft'}
            className={isCentered ? 'text-center' : ''}
          >
            {text}
          </StyledText>
        );
      })}
      {lines[0]?.isFallback && <Chip label={messages.word.fallbackLabels[lines[0].language]} />}
    </View>
  );
}
