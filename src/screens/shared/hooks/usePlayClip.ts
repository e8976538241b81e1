// Plays bundled audio, and stops it when the component unmounts or its screen loses the focus.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { showToast } from '../../../components/ToastHost';
import { describeError } from '../../../i18n/describe';
import { useMessages } from '../../../i18n/useMessages';
import { useServices } from './useServices';

export function usePlayClip(): (audioKey: string) => void {
  const { audioPlayer } = useServices();
  const messages = useMessages();
  const activeClipCount = useRef(0);

  useFocusEffect(
    useCallback(() => {
      return () => {
        if (activeClipCount.current > 0) audioPlayer.stop();
      };
    }, [audioPlayer]),
  );

  return useCallback(
    audioKey => {
      activeClipCount.current++;
      audioPlayer
        .play(audioKey)
        .catch((error: unknown) =>
          showToast(describeError(error, messages, messages.word.playbackFailed)),
        )
        .finally(() => activeClipCount.current--);
    },
    [audioPlayer, messages],
  );
}
