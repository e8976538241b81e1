// Plays the bundled clips with an HTML audio element.
import type { AudioPlayer } from '../../src/services/types';

export function createBrowserAudioPlayer(): AudioPlayer {
  let stopCurrentClip: (() => void) | undefined;
  return {
    play(audioKey) {
      stopCurrentClip?.();
      return new Promise((resolve, reject) => {
        const audio = new Audio(`/audio/${audioKey}.mp3`);
        stopCurrentClip = () => {
          resolve();
          audio.pause();
        };
        audio.onended = () => resolve();
        audio.onerror = () => reject(new Error(`Cannot decode ${audio.src}`));
        audio.play().catch(reject);
      });
    },
    stop: () => stopCurrentClip?.(),
  };
}
