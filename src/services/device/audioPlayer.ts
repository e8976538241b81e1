// Plays bundled clips with react-native-sound. AppDelegate.swift sets the iOS session category.
import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { AudioPlayer } from '../types';

interface Playback {
  sound: Sound;
  resolve(): void;
}

function getClipUrl(audioKey: string): string {
  const clipPath = `audio/${audioKey}.mp3`;
  return Platform.OS === 'android'
    ? `asset:/${clipPath}`
    : encodeURI(`file://${Sound.MAIN_BUNDLE}/${clipPath}`);
}

export class DeviceAudioPlayer implements AudioPlayer {
  private playback: Playback | undefined;

  play(audioKey: string): Promise<void> {
    this.stop();
    return new Promise((resolve, reject) => {
      const sound: Sound = new Sound(getClipUrl(audioKey), '', (loadError: unknown) => {
        if (this.playback?.sound !== sound) {
          // The clip was stopped while loading, when release() has no effect.
          sound.release();
        } else if (loadError) {
          reject(new Error(`Failed to load audioKey ${audioKey}`, { cause: loadError }));
        } else {
          sound.play(isSuccessful => {
            sound.release();
            if (isSuccessful) resolve();
            else reject(new Error(`Failed to play audioKey ${audioKey}`));
          });
        }
      });
      this.playback = { sound, resolve };
    });
  }

  stop(): void {
    // release() stops the native player, which then never invokes the callback of play().
    this.playback?.sound.release();
    this.playback?.resolve();
    this.playback = undefined;
  }
}
