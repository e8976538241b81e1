// The services that an entry point hands to App: the phone's, the browser's or the tests'.
import type { ComponentType } from 'react';

import type { AssetLoader } from '../data/assets';
import type { Repository } from './storage/repository';

export interface AudioPlayer {
  /** Stops the current clip first. Resolves when the clip ends or is stopped; rejects on failure. */
  play(audioKey: string): Promise<void>;
  stop(): void;
}

export interface ReminderText {
  /** The name of the Android notification channel. */
  channelName: string;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Replaces all scheduled reminders with those of planReminderTimes. `time` is "HH:MM". */
  schedule(time: string, firstDueTime: number, text: ReminderText): Promise<void>;
  cancel(): Promise<void>;
}

export interface PickedFile {
  byteLength: number;
  /** The range must lie within the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes any temporary copy. */
  close(): Promise<void>;
}

export interface ExportFile {
  /** Appends `text` as UTF-8. */
  append(text: string): Promise<void>;
  getByteLength(): Promise<number>;
  share(): Promise<'shared' | 'cancelled'>;
}

export interface Files {
  /** Resolves to null if the learner cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Creates an empty file in the export cache. */
  createExport(fileName: string): Promise<ExportFile>;
  /** Deletes cached exports and copies of picked files. */
  clearCache(): Promise<void>;
}

export interface Clipboard {
  /** Resolves to "" if the clipboard holds no text. */
  readText(): Promise<string>;
}

export interface TimePickerProps {
  isVisible: boolean;
  /** "HH:MM" */
  time: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(time: string): void;
  onCancel(): void;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface Services {
  repository: Repository;
  loadAsset: AssetLoader;
  audioPlayer: AudioPlayer;
  reminderScheduler: ReminderScheduler;
  files: Files;
  clipboard: Clipboard;
  TimePicker: ComponentType<TimePickerProps>;
  clock: Clock;
}
