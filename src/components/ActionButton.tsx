// A labelled button.
import type { ReactElement } from 'react';

import type { ColorRole } from '../theme/palette';
import { LineIcon, type LineIconName } from './LineIcon';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

const APPEARANCES = {
  filled: { surface: 'bg-action', content: 'onAction' },
  tinted: { surface: 'bg-actionWash', content: 'action' },
  neutral: { surface: 'bg-sunken', content: 'ink' },
  text: { surface: '', content: 'inkSoft' },
  destructive: { surface: 'bg-alert', content: 'onAlert' },
  disabled: { surface: 'bg-sunken', content: 'inkFaint' },
} satisfies Record<string, { surface: string; content: ColorRole }>;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  appearance?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  icon?: LineIconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  appearance = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  className,
}: ActionButtonProps): ReactElement {
  const { surface, content } = APPEARANCES[isDisabled ? 'disabled' : appearance];
  const height = isCompact ? 'min-h-[44px]' : 'min-h-[52px]';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      className={className}
      surfaceClassName={`flex-row items-center justify-center gap-2 rounded-xl px-3 py-2 ${height} ${surface}`}
    >
      {icon && <LineIcon name={icon} size={20} color={content} />}
      <StyledText variant="strong" color={content} className="shrink text-center">
        {label}
      </StyledText>
    </Touchable>
  );
}
