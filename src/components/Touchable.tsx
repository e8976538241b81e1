// A pressable surface that shrinks slightly while it is pressed.
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { PRESS_MOTION } from '../theme/motion';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  /** Styles the visible surface. `className` positions it within its parent. */
  surfaceClassName: string;
  children: ReactNode;
}

export function Touchable({ surfaceClassName, children, ...props }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ flexGrow: 1, transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      {...props}
      onPressIn={() =>
        scale.set(withTiming(PRESS_MOTION.scale, { duration: PRESS_MOTION.durationMs }))
      }
      onPressOut={() => scale.set(withSpring(1))}
    >
      <Animated.View style={scaleStyle}>
        <View className={`grow ${surfaceClassName}`}>{children}</View>
      </Animated.View>
    </Pressable>
  );
}
