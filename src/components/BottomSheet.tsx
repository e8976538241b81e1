// A bottom sheet. It opens when it is mounted and calls onClosed once it has slid out.
import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMessages } from '../i18n/useMessages';
import { SHEET_MOTION } from '../theme/motion';
import { PaletteScope } from '../theme/PaletteScope';
import { usePalette } from '../theme/usePalette';
import { SheetSurface } from './SheetSurface';
import { ToastHost } from './ToastHost';

/** iOS cannot present a modal while another is hiding, so what comes next goes in `afterClose`. */
type CloseSheet = (afterClose?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet>(() => {});
const MIN_BACKDROP_HEIGHT = 44;
/** react-native-modal treats a duration of 0 as "use the default". */
const INSTANT_MS = 1;

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  fill: { flex: 1 },
});

/** For the content of a sheet. */
export function useCloseSheet(): CloseSheet {
  return useContext(CloseSheetContext);
}

interface BottomSheetProps {
  /** For screen readers. */
  label: string;
  onClosed(): void;
  /** Gives the sheet this height and no backdrop, so that the screen above it stays usable. */
  panelHeight?: number;
  /** True while a job runs that must not be dismissed. */
  isLocked?: boolean;
  /** A change of this key scrolls the content back to the top and resets its state. */
  contentKey?: string;
  children: ReactNode;
}

export function BottomSheet({
  label,
  onClosed,
  panelHeight,
  isLocked = false,
  contentKey,
  children,
}: BottomSheetProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const afterCloseRef = useRef<() => void>(undefined);
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const { common } = useMessages();
  const isModal = panelHeight === undefined;
  // onModalHide does not wait for UIKit, which refuses to present anything before onDismiss.
  const waitsForDismissal = isModal && Platform.OS === 'ios';

  const closeSheet = useCallback<CloseSheet>(afterClose => {
    afterCloseRef.current ??= afterClose;
    setIsVisible(false);
  }, []);

  function dismissSheet(): void {
    if (!isLocked) closeSheet();
  }

  function handleHidden(): void {
    onClosed();
    afterCloseRef.current?.();
  }

  const surface = (
    <SheetSurface height={panelHeight} isDraggable={!isLocked} onDismiss={dismissSheet}>
      <ScrollView
        key={contentKey}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="pb-5"
      >
        <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
      </ScrollView>
    </SheetSurface>
  );

  return (
    <Modal
      isVisible={isVisible}
      aria-label={label}
      coverScreen={isModal}
      hasBackdrop={isModal}
      backdropColor={palette.backdrop}
      backdropOpacity={0.45}
      animationInTiming={isMotionReduced ? INSTANT_MS : SHEET_MOTION.enterDurationMs}
      animationOutTiming={isMotionReduced ? INSTANT_MS : SHEET_MOTION.exitDurationMs}
      backdropTransitionOutTiming={isMotionReduced ? INSTANT_MS : SHEET_MOTION.exitDurationMs}
      statusBarTranslucent
      onBackButtonPress={dismissSheet}
      {...(waitsForDismissal ? { onDismiss: handleHidden } : { onModalHide: handleHidden })}
      useNativeDriver
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      {isModal ? (
        // On Android a modal is a separate window, which needs its own gesture root.
        <GestureHandlerRootView style={styles.fill}>
          <PaletteScope className="flex-1">
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <Pressable
                role="button"
                aria-label={common.dismiss}
                onPress={dismissSheet}
                style={{ flexGrow: 1, minHeight: insets.top + MIN_BACKDROP_HEIGHT }}
              />
              {surface}
            </KeyboardAvoidingView>
            {isVisible && <ToastHost />}
          </PaletteScope>
        </GestureHandlerRootView>
      ) : (
        surface
      )}
    </Modal>
  );
}
