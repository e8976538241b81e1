// The phone's KeyValueDatabase: one MMKV instance per store.
import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueDatabase, KeyValueStore } from '../storage/keyValue';

/** MMKV's default directory. Stores cannot use another, because deleteMMKV takes no path. */
const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;

/** Applies to iOS, and covers files created before or after the call. Android uses its manifest. */
export function excludeDatabaseFromBackup(): Promise<void> {
  return mkdir(DATABASE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

export class MmkvDatabase implements KeyValueDatabase {
  private readonly instancesByName = new Map<string, MMKV>();

  openStore(name: string): KeyValueStore {
    const instance = this.instancesByName.get(name) ?? this.createInstance(name);
    return {
      get: key => instance.getString(key),
      set: (key, value) => instance.set(key, value),
      remove: key => instance.remove(key),
      listKeys: () => instance.getAllKeys(),
    };
  }

  /**
   * deleteMMKV frees the native instance, which the library's AppState listeners still use on each
   * return to the foreground. To avoid that use-after-free, a store opened by this process is only
   * emptied and truncated. The same call on the next launch deletes its file.
   */
  deleteStore(name: string): void {
    const instance = this.instancesByName.get(name);
    if (instance) instance.clearAll();
    else deleteMMKV(name);
  }

  private createInstance(name: string): MMKV {
    // The default strategy discards the whole store after a single checksum error.
    const instance = createMMKV({ id: name, recoveryStrategy: 'recover-on-error' });
    this.instancesByName.set(name, instance);
    return instance;
  }
}
