// A bar chart of the cards due on each of the next study days.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StyledText } from '../../../components/StyledText';
import { useMessages } from '../../../i18n/useMessages';
import { getStudyDayStart } from '../../../lib/scheduling/studyDay';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 56;
const LABEL_PROPS = { variant: 'footnote', maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE } as const;

export function ForecastChart({
  counts,
  firstStudyDay,
}: {
  counts: readonly number[];
  firstStudyDay: number;
}): ReactElement {
  const { common, format } = useMessages();
  const maxCount = Math.max(1, ...counts);
  return (
    <View className="flex-row items-end border-b border-rule px-3 pb-4 pt-2">
      {counts.map((count, index) => {
        const dayName =
          index === 0
            ? common.tabs.today
            : format.formatWeekday(getStudyDayStart(firstStudyDay + index));
        return (
          <View
            key={index}
            role="img"
            accessible
            aria-label={`${dayName}: ${common.cardCount(count)}`}
            className="flex-1 items-center gap-1"
          >
            <StyledText {...LABEL_PROPS} color="inkSoft">
              {format.formatNumber(count)}
            </StyledText>
            <View
              className={`w-6 rounded ${count > 0 ? 'bg-outline' : 'bg-rule'}`}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxCount) }}
            />
            <StyledText {...LABEL_PROPS} color={index === 0 ? 'ink' : 'inkFaint'}>
              {dayName}
            </StyledText>
          </View>
        );
      })}
    </View>
  );
}
