// The four grades, each with the interval that it would give.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StyledText } from '../../../components/StyledText';
import { Touchable } from '../../../components/Touchable';
import { useMessages } from '../../../i18n/useMessages';
import { createNewCard } from '../../../lib/cards';
import { RATINGS, type Rating } from '../../../lib/records';
import { GOOD, gradeCard } from '../../../lib/scheduling/grading';
import { useAppSelector } from '../../../store/hooks';
import { selectCard, selectSettings } from '../../../store/selectors/words';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { describeInterval } from '../describeInterval';

const LABEL_PROPS = {
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  className: 'text-center',
};

interface GradeButtonsProps {
  wordId: string;
  now: number;
  onGrade(rating: Rating): void;
}

export function GradeButtons({ wordId, now, onGrade }: GradeButtonsProps): ReactElement {
  const messages = useMessages();
  const { retention } = useAppSelector(selectSettings);
  const card = useAppSelector(state => selectCard(state, wordId)) ?? createNewCard(wordId, now);
  return (
    <View className="flex-row gap-1.5">
      {RATINGS.map(rating => {
        const { scheduledDays } = gradeCard(card, rating, now, retention).log;
        const isMain = rating === GOOD;
        return (
          <Touchable
            key={rating}
            onPress={() => onGrade(rating)}
            className="flex-1"
            surfaceClassName={`min-h-14 justify-center rounded-xl py-2 ${isMain ? 'bg-action' : 'bg-sunken'}`}
          >
            <StyledText {...LABEL_PROPS} variant="strong" color={isMain ? 'onAction' : 'ink'}>
              {messages.review.ratings[rating]}
            </StyledText>
            <StyledText {...LABEL_PROPS} variant="footnote" color={isMain ? 'onAction' : 'inkSoft'}>
              {describeInterval(scheduledDays, messages)}
            </StyledText>
          </Touchable>
        );
      })}
    </View>
  );
}
