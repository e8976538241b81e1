// The frame of every screen: safe areas, top bar, content, and a footer that stays above the keyboard.
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMessages } from '../i18n/useMessages';
import { IconButton } from './IconButton';
import { StyledText } from './StyledText';

interface ScreenLayoutProps {
  title: ReactNode;
  /** A screen without it has a large title and no back button. */
  onBack?(): void;
  backIcon?: 'back' | 'close';
  /** Buttons at the right of the top bar. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** False if `children` has its own list. */
  isScrollable?: boolean;
  /** The tab bar covers the bottom safe area. */
  isTab?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  title,
  onBack,
  backIcon = 'back',
  actions,
  footer,
  isScrollable = true,
  isTab = false,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { common } = useMessages();
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: isTab ? 0 : insets.bottom }}>
      {/* Android draws edge to edge and no longer resizes the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        <View
          className={`min-h-14 flex-row items-center gap-1 pr-1.5 ${onBack ? 'pl-1.5' : 'pl-4'}`}
        >
          {onBack && (
            <IconButton icon={backIcon} label={common[backIcon]} color="ink" onPress={onBack} />
          )}
          <View className="flex-1">
            {typeof title === 'string' ? (
              <StyledText role="heading" variant={onBack ? 'title' : 'headline'} numberOfLines={1}>
                {title}
              </StyledText>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow pb-4"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View
            className={`gap-2 px-4 pb-4 ${isScrollable ? 'pt-2' : 'border-t border-rule pt-3'}`}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
