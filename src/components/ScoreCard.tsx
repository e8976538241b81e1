// The bordered card at the top of a summary.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Meter } from './Meter';
import { StyledText } from './StyledText';

interface ScoreCardProps {
  score: string;
  caption: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ScoreCard({ score, caption, fraction }: ScoreCardProps): ReactElement {
  return (
    <View className="m-4 gap-4 rounded-2xl border border-rule bg-raised p-5">
      <View className="flex-row flex-wrap items-baseline gap-2">
        <StyledText variant="hero">{score}</StyledText>
        <StyledText color="inkSoft">{caption}</StyledText>
      </View>
      <Meter fraction={fraction} label={caption} />
    </View>
  );
}
