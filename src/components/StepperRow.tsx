// A row that changes a number in steps.
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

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

  function changeBy(difference: number): void {
    const nextValue = Math.min(range.max, Math.max(range.min, value + difference));
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  const valueText = (
    <StyledText variant="strong" className="min-w-11 text-center">
      {formatValue(value)}
    </StyledText>
  );
  const stepper = (
    <View className="flex-row items-center rounded-xl bg-sunken">
      <IconButton
        icon="minus"
        label={common.decrease(title)}
        isDisabled={value <= range.min}
        onPress={() => changeBy(-step)}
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
        onPress={() => changeBy(step)}
      />
    </View>
  );
  return <Row title={title} subtitle={subtitle} accessory={stepper} />;
}
