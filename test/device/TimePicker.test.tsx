// Tests the time picker through both of react-native-modal-datetime-picker's implementations.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceTimePicker } from '../../src/services/device/TimePicker';
import { PLATFORMS, type PlatformName } from './loadOnPlatform';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
// Jest resolves only the iOS implementation, so the mock selects one by Platform.OS.
jest.mock('react-native-modal-datetime-picker', () => ({
  __esModule: true,
  get default() {
    const { OS } = jest.requireActual('react-native').Platform;
    const modulePath = `react-native-modal-datetime-picker/src/DateTimePickerModal.${OS}.js`;
    return jest.requireActual(modulePath).DateTimePickerModal;
  },
}));

function renderPicker(platform: PlatformName, time = '19:30') {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DeviceTimePicker
      isVisible
      time={time}
      title="Hora"
      confirmLabel="Guardar"
      cancelLabel="Cancelar"
      {...handlers}
    />,
  );
  const nativePicker = screen.UNSAFE_root.find(node => String(node.type) === 'NativePicker');
  return { ...handlers, nativePicker };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each(PLATFORMS)('on %s', platform => {
  test('opens at the given time', () => {
    const { nativePicker } = renderPicker(platform);
    expect(nativePicker.props.value.toTimeString()).toMatch(/^19:30/);
  });

  test('opens at a time that daylight saving skips today', () => {
    jest.setSystemTime(new Date(2027, 2, 28, 12));
    const { nativePicker } = renderPicker(platform, '02:30');
    expect(nativePicker.props.value.toTimeString()).toMatch(/^02:30/);
  });
});

describe('the iOS sheet', () => {
  test('shows the title', () => {
    renderPicker('ios');
    expect(screen.getByRole('header', { name: 'Hora' })).toBeOnTheScreen();
  });

  test('confirms the selection as HH:MM', () => {
    const { nativePicker, onConfirm } = renderPicker('ios');
    fireEvent(nativePicker, 'change', { type: 'set' }, new Date(2025, 0, 15, 7, 5));
    fireEvent.press(screen.getByText('Guardar'));
    expect(onConfirm).toHaveBeenCalledWith('07:05');
  });

  test('reports a cancellation', () => {
    const { onCancel } = renderPicker('ios');
    fireEvent.press(screen.getByText('Cancelar'));
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('the Android dialog', () => {
  test('uses the given button labels', () => {
    expect(renderPicker('android').nativePicker.props).toMatchObject({
      positiveButton: { label: 'Guardar' },
      negativeButton: { label: 'Cancelar' },
    });
  });

  test('confirms the selection as HH:MM', () => {
    const { nativePicker, onConfirm } = renderPicker('android');
    fireEvent(nativePicker, 'change', { type: 'set' }, new Date(2025, 0, 15, 7, 5));
    expect(onConfirm).toHaveBeenCalledWith('07:05');
  });

  test('reports a cancellation', () => {
    const { nativePicker, onCancel } = renderPicker('android');
    fireEvent(nativePicker, 'change', { type: 'dismissed' });
    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
