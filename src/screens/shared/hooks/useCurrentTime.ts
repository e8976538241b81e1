// The current time, for screens that must stay right while they are left open.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 10_000;

export function useCurrentTime(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());
  useFocusEffect(
    useCallback(() => {
      const refreshTime = (): void => setNow(clock.getTime());
      refreshTime();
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
