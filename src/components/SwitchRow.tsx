// A row that is an on-off switch. The whole row is the control.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const track = isOn ? 'items-end bg-action' : 'items-start bg-outline';
  const indicator = (
    <View className={`w-[52px] rounded-full p-0.5 ${track}`}>
      <View className="h-7 w-7 rounded-full bg-switchThumb" />
    </View>
  );
  return (
    <Row
      title={title}
      subtitle={subtitle}
      role="switch"
      aria-checked={isOn}
      accessory={indicator}
      onPress={() => onChange(!isOn)}
    />
  );
}
