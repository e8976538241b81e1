// Tests the scheduler against a mock of react-native-notify-kit's NotifeeApiModule.
import type { Notification, TimestampTrigger } from 'react-native-notify-kit';

import type * as Service from '../../src/services/device/reminderScheduler';
import { loadOnPlatform, PLATFORMS, type PlatformName } from './loadOnPlatform';

const TEXT = { channelName: 'Reminders', title: 'Time to review', body: 'Cards are due.' };
const MONDAY_NOON = new Date(2027, 0, 11, 12).getTime();
const AUTHORIZATION_STATUS = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
const SET_AND_ALLOW_WHILE_IDLE = 1;

function createFixture(platform: PlatformName) {
  jest.useFakeTimers({ now: MONDAY_NOON });
  const reminders: { notification: Notification; trigger: TimestampTrigger }[] = [];
  const nativeModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    requestPermission: jest.fn(async () => ({
      authorizationStatus: AUTHORIZATION_STATUS.authorized,
    })),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(
      async (notification: Notification, trigger: TimestampTrigger) => {
        reminders.push({ notification, trigger });
      },
    ),
    async cancelAllNotifications() {
      reminders.length = 0;
    },
  };
  const service = loadOnPlatform<typeof Service>('reminderScheduler', platform, {
    NotifeeApiModule: nativeModule,
  });
  const scheduler = new service.DeviceReminderScheduler({ getTime: () => Date.now() });
  const listDates = () => reminders.map(({ trigger }) => new Date(trigger.timestamp));
  return { scheduler, nativeModule, reminders, listDates };
}

describe.each(PLATFORMS)('on %s', platform => {
  test.each([
    ['authorized', 'granted'],
    ['provisional', 'granted'],
    ['denied', 'denied'],
    ['notDetermined', 'denied'],
  ] as const)('reports the authorization status %s as %s', async (status, expected) => {
    const { scheduler, nativeModule } = createFixture(platform);
    const authorizationStatus = AUTHORIZATION_STATUS[status];
    nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
    expect(await scheduler.requestPermission()).toBe(expected);
  });

  test('schedules 14 daily reminders from the day the first card is due', async () => {
    const { scheduler, listDates } = createFixture(platform);
    await scheduler.schedule('19:00', new Date(2027, 0, 14, 4).getTime(), TEXT);
    const expected = Array.from({ length: 14 }, (_, index) => new Date(2027, 0, 14 + index, 19));
    expect(listDates()).toEqual(expected);
  });

  test('uses the given title and body', async () => {
    const { scheduler, reminders } = createFixture(platform);
    await scheduler.schedule('19:00', MONDAY_NOON, TEXT);
    expect(reminders[0].notification).toMatchObject({ title: TEXT.title, body: TEXT.body });
  });

  test('skips a reminder time that could pass during scheduling', async () => {
    const { scheduler, listDates } = createFixture(platform);
    jest.setSystemTime(new Date(2027, 0, 11, 18, 59, 59, 999));
    await scheduler.schedule('19:00', MONDAY_NOON, TEXT);
    expect(listDates()[0]).toEqual(new Date(2027, 0, 12, 19));
  });

  test('keeps only the later of two concurrent plans', async () => {
    const { scheduler, listDates } = createFixture(platform);
    await Promise.all([
      scheduler.schedule('19:00', MONDAY_NOON, TEXT),
      scheduler.schedule('20:00', MONDAY_NOON, TEXT),
    ]);
    expect(listDates().map(date => date.getHours())).toEqual(Array(14).fill(20));
  });

  test('cancel removes a plan that is still being scheduled', async () => {
    const { scheduler, reminders } = createFixture(platform);
    await Promise.all([scheduler.schedule('19:00', MONDAY_NOON, TEXT), scheduler.cancel()]);
    expect(reminders).toEqual([]);
  });

  test('leaves no partial plan if scheduling fails', async () => {
    const { scheduler, nativeModule, reminders } = createFixture(platform);
    nativeModule.createTriggerNotification.mockImplementation(async (notification, trigger) => {
      if (reminders.length === 3) throw new Error('database or disk is full');
      reminders.push({ notification, trigger });
    });
    await expect(scheduler.schedule('19:00', MONDAY_NOON, TEXT)).rejects.toThrow('disk is full');
    expect(reminders).toEqual([]);
  });

  test('schedules again after a failure', async () => {
    const { scheduler, nativeModule, reminders } = createFixture(platform);
    nativeModule.createTriggerNotification.mockRejectedValueOnce(new Error('disk is full'));
    await expect(scheduler.schedule('19:00', MONDAY_NOON, TEXT)).rejects.toThrow();
    await scheduler.schedule('19:00', MONDAY_NOON, TEXT);
    expect(reminders).toHaveLength(14);
  });
});

describe('Android only', () => {
  test('reports a blocked channel as denied', async () => {
    const { scheduler, nativeModule } = createFixture('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);
    expect(await scheduler.requestPermission()).toBe('denied');
  });

  test('uses an alarm type that needs no exact alarm permission', async () => {
    const { scheduler, reminders } = createFixture('android');
    await scheduler.schedule('19:00', MONDAY_NOON, TEXT);
    expect(reminders[0].trigger.alarmManager).toEqual({ type: SET_AND_ALLOW_WHILE_IDLE });
  });

  test('posts to a channel with the given name', async () => {
    const { scheduler, nativeModule, reminders } = createFixture('android');
    await scheduler.schedule('19:00', MONDAY_NOON, TEXT);
    const expected = { id: reminders[0].notification.android?.channelId, name: TEXT.channelName };
    expect(nativeModule.createChannel).toHaveBeenCalledWith(expect.objectContaining(expected));
  });
});
