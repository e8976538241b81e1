// Small labels: a static chip and a selectable filter.
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { LineIcon, type LineIconName } from './LineIcon';
import { StyledText } from './StyledText';

export function Chip({ label }: { label: string }): ReactElement {
  return (
    <View className="rounded-lg bg-sunken px-2 py-0.5">
      <StyledText variant="footnote" color="inkSoft">
        {label}
      </StyledText>
    </View>
  );
}

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** 'button' is for a chip that opens a list of options. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LineIconName;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
}: FilterChipProps): ReactElement {
  const color = isSelected ? 'action' : 'inkSoft';
  const surface = isSelected ? 'border-action bg-actionWash' : 'border-rule bg-page';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1 rounded-lg border px-3 ${surface}`}
      >
        <StyledText variant="label" color={color} className="shrink">
          {label}
        </StyledText>
        {icon && <LineIcon name={icon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}
