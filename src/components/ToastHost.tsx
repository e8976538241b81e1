// Shows short messages. The most recently mounted host receives them, so each sheet has its own.
import type { ReactElement } from 'react';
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

export function showToast(message: string): void {
  Toast.show({ type: 'message', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  return (
    <Toast config={TOAST_CONFIG} type="message" topOffset={useSafeAreaInsets().top + TOP_OFFSET} />
  );
}
