// Fades its children in with a slight rise when it mounts.
import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { REVEAL_MOTION } from '../theme/motion';

export function Reveal({ children }: { children: ReactNode }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: REVEAL_MOTION.durationMs }));
  }, [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * REVEAL_MOTION.rise }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
