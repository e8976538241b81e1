// Schedules reminders as local notifications with react-native-notify-kit.
import notifee, { AlarmType, AuthorizationStatus, TriggerType } from 'react-native-notify-kit';

import { planReminderTimes } from '../../lib/scheduling/reminders';
import { DAY_MS } from '../../lib/scheduling/studyDay';
import type { Clock, ReminderScheduler, ReminderText } from '../types';

const CHANNEL_ID = 'review-reminders';
/** The library throws for a timestamp that has passed by the time it is validated. */
const MIN_LEAD_TIME_MS = 1000;

/** A press only opens the app, but the library logs a warning if it has no background handler. */
export function registerNotificationHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}

async function createReminder(timestamp: number, { title, body }: ReminderText): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id: `reminder-${timestamp}`,
      title,
      body,
      // timeoutAfter removes an ignored reminder when the next one is due.
      android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification', timeoutAfter: DAY_MS },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // The default type is exact and needs SCHEDULE_EXACT_ALARM, which the manifest removes.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export class DeviceReminderScheduler implements ReminderScheduler {
  private readonly clock: Clock;
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    const settings = await notifee.requestPermission({ badge: false, carPlay: false });
    if (settings.authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'denied';
    // On Android the channel can be blocked while the app's permission remains granted.
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
  }

  schedule(time: string, firstDueTime: number, text: ReminderText): Promise<void> {
    return this.enqueueOperation(async () => {
      await notifee.cancelAllNotifications();
      // Creating an existing channel updates its name, which follows the interface language.
      await notifee.createChannel({ id: CHANNEL_ID, name: text.channelName });
      const earliestTime = this.clock.getTime() + MIN_LEAD_TIME_MS;
      try {
        for (const timestamp of planReminderTimes(time, firstDueTime, earliestTime)) {
          await createReminder(timestamp, text);
        }
      } catch (error) {
        // The caller turns reminders off on failure, so no partial plan may remain.
        await notifee.cancelAllNotifications();
        throw error;
      }
    });
  }

  cancel(): Promise<void> {
    return this.enqueueOperation(() => notifee.cancelAllNotifications());
  }

  /** Runs `operation` once the previous one has settled, so that two plans never interleave. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation, operation);
    return this.lastOperation;
  }
}
