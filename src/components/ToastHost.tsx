// Shows short messages. A root toast cannot cover a modal, so each sheet has a host of its own.
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { StyledText } from './StyledText';

/** Below the top bar, so that a toast covers neither its buttons nor the pinned ones. */
const TOP_OFFSET = 60;

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible }) =>
    isVisible && (
      <View role="alert" className="mx-4 rounded-xl bg-ink px-4 py-3">
        <StyledText color="page">{text1}</StyledText>
      </View>
    ),
};

/** One setter per mounted host, oldest first. */
const hostActivators: ((isActive: boolean) => void)[] = [];

/** The library sends a toast to whichever <Toast> rendered last, so only the newest host has one. */
function activateNewestHost(): void {
  hostActivators.forEach((setIsActive, index) => setIsActive(index === hostActivators.length - 1));
}

export function showToast(message: string): void {
  Toast.show({ type: 'message', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [isActive, setIsActive] = useState(false);
  useLayoutEffect(() => {
    hostActivators.push(setIsActive);
    activateNewestHost();
    return () => {
      hostActivators.splice(hostActivators.indexOf(setIsActive), 1);
      activateNewestHost();
    };
  }, []);

  if (!isActive) return null;
  // The clipping keeps a toast from sliding over the top bar, where it would swallow a tap.
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 overflow-hidden"
      style={{ top: insets.top + TOP_OFFSET }}
    >
      <Toast config={TOAST_CONFIG} type="message" topOffset={0} />
    </View>
  );
}
