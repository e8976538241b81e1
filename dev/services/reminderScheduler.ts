// A ReminderScheduler that records its calls and shows no notification.
import type { ReminderScheduler, ReminderText } from '../../src/services/types';

type RecordedCall =
  | { method: 'requestPermission' | 'cancel' }
  | { method: 'schedule'; time: string; firstDueTime: number; text: ReminderText };

export class RecordingReminderScheduler implements ReminderScheduler {
  readonly calls: RecordedCall[] = [];
  private readonly isAllowed: () => boolean;

  constructor(isAllowed: () => boolean) {
    this.isAllowed = isAllowed;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    this.calls.push({ method: 'requestPermission' });
    return this.isAllowed() ? 'granted' : 'denied';
  }

  async schedule(time: string, firstDueTime: number, text: ReminderText): Promise<void> {
    this.calls.push({ method: 'schedule', time, firstDueTime, text });
  }

  async cancel(): Promise<void> {
    this.calls.push({ method: 'cancel' });
  }
}
