// Tests the clipboard against a mock of ClipboardModule.java and RNCClipboard.mm.
import type * as Service from '../../src/services/device/clipboard';
import { loadOnPlatform, PLATFORMS, type PlatformName } from './loadOnPlatform';

function readText(platform: PlatformName, getString: () => Promise<string>) {
  const nativeModules = { RNCClipboard: { getString } };
  const { deviceClipboard } = loadOnPlatform<typeof Service>('clipboard', platform, nativeModules);
  return deviceClipboard.readText();
}

test.each(PLATFORMS)('returns the copied text on %s', async platform => {
  expect(await readText(platform, async () => '我喜欢喝茶。')).toBe('我喜欢喝茶。');
});

test('returns an empty string for an Android clip without text', async () => {
  expect(await readText('android', async () => 'null')).toBe('');
});

test('preserves the text "null" on iOS', async () => {
  expect(await readText('ios', async () => 'null')).toBe('null');
});

test('rejects if the native read fails', async () => {
  const getString = () => Promise.reject(new Error('SecurityException'));
  await expect(readText('android', getString)).rejects.toThrow('SecurityException');
});
