// Full-width list rows and the label above a group of them.
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import type { ColorRole } from '../theme/palette';
import { LineIcon } from './LineIcon';
import { StyledText } from './StyledText';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 border-b border-rule px-4';

interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string;
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  accessory?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export function Row({
  title,
  titleColor,
  subtitle,
  value,
  accessory,
  children,
  onPress,
  ...accessibility
}: RowProps): ReactElement {
  const content = (
    <>
      <View className="flex-1 gap-0.5 py-3">
        <StyledText variant="strong" color={titleColor}>
          {title}
        </StyledText>
        {subtitle !== undefined && <StyledText color="inkFaint">{subtitle}</StyledText>}
        {children}
      </View>
      {value !== undefined && <StyledText color="inkSoft">{value}</StyledText>}
      {accessory === undefined && onPress ? <LineIcon name="forward" size={20} /> : accessory}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...accessibility}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-sunken`}
    >
      {content}
    </Pressable>
  );
}

export function GroupLabel({ children }: { children: string }): ReactElement {
  return (
    <StyledText role="heading" variant="label" color="inkFaint" className="px-4 pb-1 pt-6">
      {children}
    </StyledText>
  );
}
