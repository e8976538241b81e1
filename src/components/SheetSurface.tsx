// The rounded panel of a bottom sheet, with a handle that drags it closed.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { usePalette } from '../theme/usePalette';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SHADOW_ALPHA_HEX = '24';

interface SheetSurfaceProps {
  height?: number;
  isDraggable: boolean;
  onDismiss(): void;
  children: ReactNode;
}

export function SheetSurface({
  height,
  isDraggable,
  onDismiss,
  children,
}: SheetSurfaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    flexShrink: 1,
    transform: [{ translateY: dragOffset.get() }],
  }));
  const dragGesture = usePanGesture({
    enabled: isDraggable,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      } else dragOffset.set(withSpring(0));
    },
  });
  const boxShadow = `0 -4px 28px ${palette.backdrop}${SHADOW_ALPHA_HEX}`;
  return (
    <Animated.View style={dragStyle}>
      <View
        className="shrink rounded-t-3xl border border-b-0 border-rule bg-raised"
        style={{ height, paddingBottom: insets.bottom, boxShadow }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="items-center pb-4 pt-3">
            <View className="h-1 w-10 rounded-full bg-outline" />
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
