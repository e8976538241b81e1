// Reads text from the system clipboard.
import SystemClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import type { Clipboard } from '../types';

export const deviceClipboard: Clipboard = {
  async readText(): Promise<string> {
    const text = await SystemClipboard.getString();
    // The Android module converts the missing text of an image or URI clip to the string "null".
    return Platform.OS === 'android' && text === 'null' ? '' : text;
  },
};
