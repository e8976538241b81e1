// Tests the phone's clock.
import { deviceClock } from '../../src/services/device/clock';

test('returns the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  expect(deviceClock.getTime()).toBe(1_800_000_000_000);
});
