import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/dimensions';

interface ModalOverlayProps {
  /** The dialog's accessible name. */
  label: string;
  isVisible: boolean;
  /** Called for a backdrop press, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The base of dialogs and sheets: a modal window with a dimmed backdrop. */
export function ModalOverlay({
  label,
  isVisible,
  onClose,
  children,
}: ModalOverlayProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.medium;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View onAccessibilityEscape={onClose} style={[styles.overlay, { paddingTop }]}>
          {/* Not a Pressable, which would be the modal's first focusable element. */}
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
}));
