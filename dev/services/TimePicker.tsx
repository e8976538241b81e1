// The browser's time input in place of the phone's picker.
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '../../src/components/BottomSheet';
import { SheetButtons, SheetHeading } from '../../src/components/SheetParts';
import type { TimePickerProps } from '../../src/services/types';

function TimeSheet({
  time,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const [value, setValue] = useState(time);
  return (
    <BottomSheet label={title} onClosed={onCancel}>
      <SheetHeading title={title} />
      <input
        type="time"
        aria-label={title}
        value={value}
        onChange={event => setValue(event.target.value)}
        className="mx-5 h-12 rounded-lg border border-outline bg-raised px-3 text-ink"
      />
      <SheetButtons
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        isDisabled={value === ''}
        onConfirm={() => onConfirm(value)}
      />
    </BottomSheet>
  );
}

export function BrowserTimePicker(props: TimePickerProps): ReactElement | null {
  return props.isVisible ? <TimeSheet {...props} /> : null;
}
