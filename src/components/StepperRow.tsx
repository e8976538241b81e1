// A row that changes a number in steps.
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useMessages } from '../i18n/useMessages';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { StyledText } from './StyledText';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  range: { min: number; max: number };
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
  /** Called on a tap on the number, for typing it. */
  onEdit?(): void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  range,
  step = 1,
  formatValue = String,
  onChange,
  onEdit,
}: StepperRowProps): ReactElement {
  const { common } = useMessages();
  const valueText = (
    <StyledText variant="strong" aria-live="polite" className="min-w-11 text-center">
      {formatValue(value)}
    </StyledText>
  );
  const stepper = (
    <View className="flex-row items-center rounded-xl bg-sunken">
      <IconButton
        icon="minus"
        label={common.decrease(title)}
        isDisabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - step))}
      />
      {onEdit ? (
        <Pressable
          role="button"
          aria-label={`${title}: ${formatValue(value)}`}
          onPress={onEdit}
          className="min-h-11 justify-center rounded-lg active:bg-rule"
        >
          {valueText}
        </Pressable>
      ) : (
        valueText
      )}
      <IconButton
        icon="plus"
        label={common.increase(title)}
        isDisabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + step))}
      />
    </View>
  );
  return <Row title={title} subtitle={subtitle} accessory={stepper} />;
}
