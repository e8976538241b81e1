// The phone's entry point: it hands the device services to App.
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { App } from './App';
import { name as appName } from './app.json';
import assetModules from './assets/generated';
import { createAssetLoader } from './src/data/assetLoader';
import { DeviceAudioPlayer } from './src/services/device/audioPlayer';
import { deviceClipboard } from './src/services/device/clipboard';
import { deviceClock } from './src/services/device/clock';
import { excludeDatabaseFromBackup, MmkvDatabase } from './src/services/device/database';
import { deviceFiles } from './src/services/device/files';
import {
  DeviceReminderScheduler,
  registerNotificationHandler,
} from './src/services/device/reminderScheduler';
import { DeviceTimePicker } from './src/services/device/TimePicker';
import { Repository } from './src/services/storage/repository';

/** @type {import('./src/services/types').Services} */
const services = {
  repository: new Repository(new MmkvDatabase()),
  loadAsset: createAssetLoader(name => assetModules[name]()),
  audioPlayer: new DeviceAudioPlayer(),
  reminderScheduler: new DeviceReminderScheduler(deviceClock),
  files: deviceFiles,
  clipboard: deviceClipboard,
  TimePicker: DeviceTimePicker,
  clock: deviceClock,
};

function hideLaunchScreen() {
  BootSplash.hide({ fade: true }).catch(error => {
    console.error('Failed to hide the launch screen', error);
  });
}

function Root() {
  return <App services={services} onReady={hideLaunchScreen} />;
}

// A failure must not block the app; the call is repeated on every launch.
excludeDatabaseFromBackup().catch(error => {
  console.error('Failed to exclude the database from system backups', error);
});
registerNotificationHandler();
AppRegistry.registerComponent(appName, () => Root);
