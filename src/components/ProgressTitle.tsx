// The top bar content of a review or a practice round: a thin bar and "3 / 20".
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMessages } from '../i18n/useMessages';
import { Meter } from './Meter';
import { StyledText } from './StyledText';

interface ProgressTitleProps {
  completedCount: number;
  totalCount: number;
}

export function ProgressTitle({ completedCount, totalCount }: ProgressTitleProps): ReactElement {
  const { common } = useMessages();
  return (
    <View className="flex-row items-center gap-3 px-2.5">
      <View className="flex-1">
        <Meter fraction={completedCount / totalCount} label={common.progress} />
      </View>
      <StyledText
        variant="label"
        color="inkSoft"
      >{`${Math.min(completedCount + 1, totalCount)} / ${totalCount}`}</StyledText>
    </View>
  );
}
