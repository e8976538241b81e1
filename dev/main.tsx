// The browser's entry point. It hands App stand-ins for the phone's services.
import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { Repository } from '../src/services/storage/repository';
import type { Services } from '../src/services/types';
import { fetchAssets } from './services/assets';
import { createBrowserAudioPlayer } from './services/audioPlayer';
import { openBrowserDatabase } from './services/database';
import { browserFiles } from './services/files';
import { RecordingReminderScheduler } from './services/reminderScheduler';
import { BrowserTimePicker } from './services/TimePicker';

/** Notifications count as allowed unless the browser blocks them or the URL has `?notifications=denied`. */
function isNotificationAllowed(): boolean {
  const override = new URLSearchParams(location.search).get('notifications');
  return (override ?? Notification.permission) !== 'denied';
}

const loadStartTime = performance.now();
const [database, loadAsset] = await Promise.all([openBrowserDatabase(), fetchAssets()]);
// A phone has no such step, so the launch benchmark subtracts it.
performance.measure('zilu:stand-ins', { start: loadStartTime });

const services: Services = {
  repository: new Repository(database),
  loadAsset,
  audioPlayer: createBrowserAudioPlayer(),
  reminderScheduler: new RecordingReminderScheduler(isNotificationAllowed),
  files: browserFiles,
  clipboard: { readText: () => navigator.clipboard.readText() },
  TimePicker: BrowserTimePicker,
  clock: { getTime: () => Date.now() },
};

// For the console, the browser tests and the benchmark.
Object.assign(window, { zilu: { services, database } });
createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
