// Ignores touches just after it mounts, so that the second tap of a double tap does not hit
// the control that has replaced the tapped one.
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 250;

export function DoubleTapGuard({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className={className}>
      {children}
      {isBlocking && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
