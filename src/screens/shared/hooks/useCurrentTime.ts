// The current time, for screens that must stay right while they are left open.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 10_000;

export function useCurrentTime(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      const refreshTime = (): void => setNow(clock.getTime());
      // The first focus comes with the mount, whose time is current. A refresh would render twice.
      if (hasBeenFocused.current) refreshTime();
      hasBeenFocused.current = true;
      const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', refreshTime);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [clock]),
  );
  return now;
}
