import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';

import { ModalOverlay } from './ModalOverlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const FIXED_BODY_HEIGHT_RATIO = 0.7;

interface BottomSheetProps extends SheetPanelProps {
  /**
   * "scroll" fits the children and scrolls when they overflow. "fixed" has a height that does not
   * depend on the children, for a FlashList. Both shrink when the keyboard opens.
   */
  bodyLayout?: 'scroll' | 'fixed';
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactElement;
}

/** A modal sheet. Its body and footer have the screen margins and a gap between children. */
export function BottomSheet({
  bodyLayout = 'scroll',
  footer,
  children,
  ...panelProps
}: BottomSheetProps): ReactElement {
  const { title, isVisible, onClose, backAction } = panelProps;
  const fixedBodyHeight = useWindowDimensions().height * FIXED_BODY_HEIGHT_RATIO;
  return (
    <ModalOverlay
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      onBack={backAction?.onPress}
      style={styles.overlay}
    >
      <SheetPanel {...panelProps}>
        {bodyLayout === 'scroll' ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.section}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.section, styles.fixedBody, { height: fixedBodyHeight }]}>
            {children}
          </View>
        )}
        {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
      </SheetPanel>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  section: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.tiny,
  },
  fixedBody: { flexShrink: 1 },
  footer: { paddingTop: SPACING.medium },
});
