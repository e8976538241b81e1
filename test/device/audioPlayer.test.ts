// Tests the audio player against a mock of react-native-sound's Sound.kt and RNSound.mm.
import type * as Service from '../../src/services/device/audioPlayer';
import { loadOnPlatform, PLATFORMS, type PlatformName } from './loadOnPlatform';

interface NativePlayer {
  url: string;
  finishLoading(error: object | null): void;
  finishPlaying?(isSuccessful: boolean): void;
  state: 'created' | 'playing' | 'released';
}

function createFixture(platform: PlatformName) {
  const nativePlayers: NativePlayer[] = [];
  const RNSound = {
    getDirectories: () => ({ MainBundlePath: '/Application Support/Zilu.app' }),
    prepare(url: string, key: number, _options: object, callback: NativePlayer['finishLoading']) {
      nativePlayers[key] = { url, finishLoading: callback, state: 'created' };
    },
    play(key: number, callback: NativePlayer['finishPlaying']) {
      Object.assign(nativePlayers[key], { finishPlaying: callback, state: 'playing' });
    },
    release(key: number) {
      nativePlayers[key].state = 'released';
    },
  };
  const service = loadOnPlatform<typeof Service>('audioPlayer', platform, { RNSound });
  return { player: new service.DeviceAudioPlayer(), nativePlayers };
}

test.each([
  ['android', 'asset:/audio/words/c/cha2.mp3'],
  ['ios', 'file:///Application%20Support/Zilu.app/audio/words/c/cha2.mp3'],
] as const)('loads a clip on %s from %s', (platform, expectedUrl) => {
  const { player, nativePlayers } = createFixture(platform);
  void player.play('words/c/cha2');
  expect(nativePlayers[0].url).toBe(expectedUrl);
});

describe.each(PLATFORMS)('on %s', platform => {
  function startClip() {
    const { player, nativePlayers } = createFixture(platform);
    const result = player.play('words/c/cha2');
    return { player, nativePlayers, clip: nativePlayers[0], result };
  }

  test('resolves and releases the native player when the clip ends', async () => {
    const { clip, result } = startClip();
    clip.finishLoading(null);
    clip.finishPlaying?.(true);
    await expect(result).resolves.toBeUndefined();
    expect(clip.state).toBe('released');
  });

  test('rejects if the clip is missing', async () => {
    const { clip, result } = startClip();
    clip.finishLoading({ code: -1, message: 'resource not found' });
    await expect(result).rejects.toThrow('Failed to load audioKey words/c/cha2');
  });

  test('rejects and releases the native player if playback fails', async () => {
    const { clip, result } = startClip();
    clip.finishLoading(null);
    clip.finishPlaying?.(false);
    await expect(result).rejects.toThrow('Failed to play audioKey words/c/cha2');
    expect(clip.state).toBe('released');
  });

  test('stop ends a playing clip', async () => {
    const { player, clip, result } = startClip();
    clip.finishLoading(null);
    player.stop();
    await expect(result).resolves.toBeUndefined();
    expect(clip.state).toBe('released');
  });

  test('releases a clip that finishes loading after stop, without playing it', () => {
    const { player, clip } = startClip();
    player.stop();
    clip.finishLoading(null);
    expect(clip.state).toBe('released');
    expect(clip.finishPlaying).toBeUndefined();
  });

  test('ignores a load error that arrives after stop', async () => {
    const { player, clip, result } = startClip();
    player.stop();
    clip.finishLoading({ code: -1, message: 'resource not found' });
    await expect(result).resolves.toBeUndefined();
  });

  test('a second clip replaces the first', () => {
    const { player, nativePlayers, clip } = startClip();
    clip.finishLoading(null);
    void player.play('words/h/he1');
    nativePlayers[1].finishLoading(null);
    expect(nativePlayers.map(({ state }) => state)).toEqual(['released', 'playing']);
  });
});
