// What the learner attached to a card: the sentence that it came from and their note.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import type { CardState } from '../../../lib/records';
import { MarkedSentence } from './MarkedSentence';

export function CardAnnotations({ card }: { card: CardState | undefined }): ReactElement | null {
  const messages = useMessages();
  if (!card?.sentence && !card?.note) return null;
  return (
    <View className="gap-3 rounded-2xl border border-rule px-4 py-3">
      {card.sentence && (
        <View className="gap-1">
          <StyledText variant="label" color="inkFaint">
            {messages.word.sourceSentence}
          </StyledText>
          <MarkedSentence sentence={card.sentence} />
        </View>
      )}
      {card.note ? (
        <View className="gap-1">
          <StyledText variant="label" color="inkFaint">
            {messages.word.note}
          </StyledText>
          <StyledText>{card.note}</StyledText>
        </View>
      ) : null}
    </View>
  );
}
