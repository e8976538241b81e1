// The system time picker: a dialog on Android, and a spinner in a sheet on iOS.
import { useCallback, type ReactElement } from 'react';
import { Platform, PlatformColor, StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { applyTimeOfDay } from '../../lib/scheduling/reminders';
import type { TimePickerProps } from '../types';

/** The picker edits a Date. This day has no daylight saving transition, so every time exists. */
const REFERENCE_TIME = Date.UTC(2025, 0, 15);

function formatTimeOfDay(date: Date): string {
  return [date.getHours(), date.getMinutes()].map(part => String(part).padStart(2, '0')).join(':');
}

export function DeviceTimePicker(props: TimePickerProps): ReactElement {
  const { isVisible, time, title, confirmLabel, cancelLabel } = props;
  const renderHeader = useCallback(
    (): ReactElement => (
      <Text accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
    ),
    [title],
  );
  // Android's system dialog has no title.
  const labelProps =
    Platform.OS === 'android'
      ? { positiveButton: { label: confirmLabel }, negativeButton: { label: cancelLabel } }
      : { confirmTextIOS: confirmLabel, cancelTextIOS: cancelLabel, customHeaderIOS: renderHeader };

  return (
    <DateTimePickerModal
      mode="time"
      isVisible={isVisible}
      date={new Date(applyTimeOfDay(REFERENCE_TIME, time))}
      onConfirm={date => props.onConfirm(formatTimeOfDay(date))}
      onCancel={() => props.onCancel()}
      {...labelProps}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    color: PlatformColor('label'),
    fontSize: 17,
    fontWeight: '600',
    paddingHorizontal: 16,
    paddingTop: 16,
    textAlign: 'center',
  },
});
