import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardOverlap } from '@/components/layout/insets';
import { createThemedStyles } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { DoubleTapGuard } from './DoubleTapGuard';

/** Dims its parent, behind its siblings. Screen readers use the escape gesture instead. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();

  return <Pressable accessible={false} onPress={onPress} style={styles.backdrop} />;
}

interface ModalOverlayProps {
  /** The dialog's accessible name. */
  label: string;
  isVisible: boolean;
  /** Called for a backdrop press. */
  onClose: () => void;
  /** Called for Android's back button and VoiceOver's escape gesture. Defaults to `onClose`. */
  onBack?: () => void;
  /** Positions `children` between the status bar and the keyboard. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of dialogs and sheets: a modal window with a dimmed backdrop. */
export function ModalOverlay({
  label,
  isVisible,
  onClose,
  onBack = onClose,
  style,
  children,
}: ModalOverlayProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.medium;
  const keyboardOverlap = useKeyboardOverlap();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={onBack}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <DoubleTapGuard>
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-keyboardOverlap}
            onAccessibilityEscape={onBack}
            style={[styles.overlay, { paddingTop }, style]}
          >
            {children}
            <Backdrop onPress={onClose} />
          </KeyboardAvoidingView>
        </DoubleTapGuard>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { flex: 1, alignItems: 'center' },
  backdrop: { position: 'absolute', inset: 0, zIndex: -1, backgroundColor: colors.backdrop },
}));
