// A row that is one option of a single or multiple choice.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LineIcon } from './LineIcon';
import { Row } from './Row';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceRow({ isSelected, role = 'radio', ...props }: ChoiceRowProps): ReactElement {
  const shape = role === 'radio' ? 'rounded-full' : 'rounded-md';
  const colors = isSelected ? 'border-action bg-action' : 'border-outline';
  const indicator = (
    <View className={`h-6 w-6 items-center justify-center border-2 ${shape} ${colors}`}>
      {isSelected && <LineIcon name="check" size={16} color="onAction" />}
    </View>
  );
  return <Row {...props} role={role} aria-checked={isSelected} accessory={indicator} />;
}
