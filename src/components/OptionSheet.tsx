// A sheet for choosing one option from a list.
import type { ReactElement } from 'react';

import { BottomSheet, useCloseSheet } from './BottomSheet';
import { ChoiceRow } from './ChoiceRow';
import { SheetHeading, SheetRows } from './SheetParts';

interface OptionListProps<Value> {
  options: readonly { value: Value; title: string; subtitle?: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

function OptionList<Value>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <SheetRows>
      {options.map(({ value, ...labels }) => (
        <ChoiceRow
          key={String(value)}
          {...labels}
          isSelected={value === selectedValue}
          onPress={() => closeSheet(() => onSelect(value))}
        />
      ))}
    </SheetRows>
  );
}

export function OptionSheet<Value>({
  title,
  onClosed,
  ...props
}: OptionListProps<Value> & { title: string; onClosed(): void }): ReactElement {
  return (
    <BottomSheet label={title} onClosed={onClosed}>
      <SheetHeading title={title} />
      <OptionList {...props} />
    </BottomSheet>
  );
}
