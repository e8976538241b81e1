// Checks the permissions of an Android release against the manifests of all linked libraries.
import { findXmlElements, listLibraryManifests } from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

const ALLOWED_PERMISSIONS = [
  // Shows a reminder on Android 13 and later.
  'android.permission.POST_NOTIFICATIONS',
  // Restores the alarms after a reboot.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // Lets a reminder vibrate.
  'android.permission.VIBRATE',
  // Required by WorkManager, in which the notification library runs background work.
  'android.permission.WAKE_LOCK',
];

function readPermissions(manifestPath: string) {
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(tagName => findXmlElements(manifestPath, tagName))
    .map(element => ({
      name: element['android:name'],
      isRemoved: element['tools:node'] === 'remove',
      manifestPath,
    }));
}

const libraryPermissions = listLibraryManifests().flatMap(readPermissions);
const appPermissions = [MAIN_MANIFEST, RELEASE_MANIFEST].flatMap(readPermissions);
const removedNames = appPermissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);

test('the scan finds the INTERNET permission that react-native-notify-kit merges', () => {
  expect(libraryPermissions).toContainEqual({
    name: 'android.permission.INTERNET',
    isRemoved: false,
    manifestPath: expect.stringContaining('react-native-notify-kit'),
  });
});

test('every permission is allowed by name or removed', () => {
  const unexpectedPermissions = [...appPermissions, ...libraryPermissions].filter(
    ({ name }) => !ALLOWED_PERMISSIONS.includes(name) && !removedNames.includes(name),
  );
  expect(unexpectedPermissions).toEqual([]);
});

test('READ_EXTERNAL_STORAGE, which the manifest merger derives from WRITE, is removed', () => {
  expect(removedNames).toContain('android.permission.READ_EXTERNAL_STORAGE');
});

test.each(ALLOWED_PERMISSIONS)('%s is not removed', name => {
  expect(removedNames).not.toContain(name);
});
