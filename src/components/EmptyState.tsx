// What a screen shows when it has no content, with the actions that fill it.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LineIcon, type LineIconName } from './LineIcon';
import { StyledText } from './StyledText';

interface EmptyStateProps {
  icon: LineIconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-10">
      <LineIcon name={icon} size={40} color="outline" />
      <StyledText variant="title" className="mt-2 text-center">
        {title}
      </StyledText>
      <StyledText color="inkSoft" className="text-center">
        {message}
      </StyledText>
      <View className="mt-4 gap-2 self-stretch">{children}</View>
    </View>
  );
}
