// A thin progress bar.
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers. */
  label: string;
}

export function Meter({ fraction, label }: MeterProps): ReactElement {
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="h-1 self-stretch overflow-hidden rounded-full bg-rule"
    >
      <View className="h-1 rounded-full bg-action" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
