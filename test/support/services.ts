// The stand-in services of the tests. `npm run inspect` runs on them too.
import { RecordingReminderScheduler } from '../../dev/services/reminderScheduler';
import type { AssetLoader } from '../../src/data/assets';
import { Repository } from '../../src/services/storage/repository';
import type { AudioPlayer, Clock, Services } from '../../src/services/types';
import { MemoryDatabase } from './memoryDatabase';
import { MemoryFiles } from './memoryFiles';

class RecordingAudioPlayer implements AudioPlayer {
  readonly playedKeys: string[] = [];

  async play(audioKey: string): Promise<void> {
    this.playedKeys.push(audioKey);
  }

  stop(): void {}
}

class ManualClock implements Clock {
  /** A Monday at noon in Madrid. */
  time = Date.parse('2027-01-11T12:00:00+01:00');

  getTime(): number {
    return this.time;
  }
}

export interface TestServices extends Services {
  database: MemoryDatabase;
  audioPlayer: RecordingAudioPlayer;
  reminderScheduler: RecordingReminderScheduler;
  files: MemoryFiles;
  clock: ManualClock;
}

/** Passing the `database` of earlier services simulates a new launch on the same phone. */
export function createTestServices(
  loadAsset: AssetLoader,
  database: MemoryDatabase = new MemoryDatabase(),
): TestServices {
  return {
    database,
    repository: new Repository(database),
    loadAsset,
    audioPlayer: new RecordingAudioPlayer(),
    reminderScheduler: new RecordingReminderScheduler(() => true),
    files: new MemoryFiles(),
    clipboard: { readText: async () => '' },
    TimePicker: () => null,
    clock: new ManualClock(),
  };
}
