// A tile that can be chosen, and that shows whether the choice was correct.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LineIcon } from '../../../components/LineIcon';
import { Touchable } from '../../../components/Touchable';
import { useMessages } from '../../../i18n/useMessages';
import type { TileState } from '../../../lib/practice/round';
import { OUTCOME_STYLES } from '../outcomeStyles';

const SURFACES: Record<TileState, string> = {
  idle: 'border-rule bg-raised',
  selected: 'border-action bg-raised',
  correct: OUTCOME_STYLES.correct.surface,
  incorrect: OUTCOME_STYLES.incorrect.surface,
  // A hidden tile keeps its size, so that the other tiles do not move.
  hidden: 'invisible',
};

interface TileProps {
  /** For screen readers. The outcome is appended to it. */
  label: string;
  /** The BCP 47 tag of `label`, if it is not in the interface language. */
  labelLanguage?: string;
  state?: TileState;
  /** 'checkbox' is for a tile that stays selected. */
  role?: 'button' | 'checkbox';
  isDisabled?: boolean;
  onPress(): void;
  className?: string;
  children: ReactNode;
}

export function Tile({
  label,
  labelLanguage,
  state = 'idle',
  role = 'button',
  isDisabled = false,
  onPress,
  className,
  children,
}: TileProps): ReactElement {
  const { practice } = useMessages();
  const hasOutcome = state === 'correct' || state === 'incorrect';
  return (
    <Touchable
      role={role}
      aria-label={hasOutcome ? `${label}, ${practice.outcomes[state]}` : label}
      aria-checked={role === 'checkbox' ? state !== 'idle' : undefined}
      aria-hidden={state === 'hidden'}
      accessibilityLanguage={labelLanguage}
      disabled={isDisabled || state === 'hidden'}
      onPress={() => onPress()}
      className={className}
      surfaceClassName={`min-h-[44px] min-w-[44px] items-center justify-center rounded-2xl border-2 px-2.5 py-1 ${SURFACES[state]}`}
    >
      {children}
      {hasOutcome && (
        <View className="absolute right-1 top-1">
          <LineIcon
            name={OUTCOME_STYLES[state].icon}
            color={OUTCOME_STYLES[state].color}
            size={16}
          />
        </View>
      )}
    </Touchable>
  );
}
