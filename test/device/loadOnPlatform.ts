// Loads a device service with its libraries' real JavaScript on top of mock native modules.
import type * as ReactNative from 'react-native';

export type PlatformName = 'android' | 'ios';

export const PLATFORMS: PlatformName[] = ['android', 'ios'];

/** The libraries read Platform.OS and NativeModules on import, so the module registry is reset. */
export function loadOnPlatform<Module>(
  moduleName: string,
  platform: PlatformName,
  nativeModules: Record<string, object>,
): Module {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual<typeof ReactNative>('react-native');
  Platform.OS = platform;
  for (const [name, nativeModule] of Object.entries(nativeModules)) {
    const eventEmitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };
    NativeModules[name] = Object.assign(nativeModule, eventEmitterMethods);
  }
  return jest.requireActual<Module>(`../../src/services/device/${moduleName}`);
}
