// A 44-point button that shows only an icon.
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorRole } from '../theme/palette';
import { LineIcon, type LineIconName } from './LineIcon';

interface IconButtonProps {
  icon: LineIconName;
  /** For screen readers. */
  label: string;
  onPress(): void;
  color?: ColorRole;
  fill?: ColorRole;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'inkSoft',
  fill,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-rule"
    >
      <LineIcon name={icon} color={isDisabled ? 'rule' : color} fill={fill} />
    </Pressable>
  );
}
