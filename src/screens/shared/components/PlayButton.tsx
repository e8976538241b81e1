// Plays a bundled clip.
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { usePlayClip } from '../hooks/usePlayClip';

interface PlayButtonProps {
  /** Without a key, no button is shown. */
  audioKey: string | undefined;
  label: string;
}

export function PlayButton({ audioKey, label }: PlayButtonProps): ReactElement | null {
  const playClip = usePlayClip();
  if (audioKey === undefined) return null;
  return <IconButton icon="speaker" label={label} onPress={() => playClip(audioKey)} />;
}
