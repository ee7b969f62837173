import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useToastClearance } from '@/components/core/Toast';
import { useIsLargeText } from '@/theme/textScale';
import { createThemedStyles } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { useBottomPadding, useKeyboardOverlap } from './insets';
import { Screen } from './Screen';

/** Keeps a focused field's error message visible below the caret. */
const CARET_CLEARANCE = 72;

interface PinnedFooterProps {
  height: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

function PinnedFooter({ height, onHeightChange, children }: PinnedFooterProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const keyboardOverlap = useKeyboardOverlap();

  useToastClearance(height);

  return (
    <KeyboardStickyView
      offset={{ opened: keyboardOverlap }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.section, styles.pinnedFooter, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

interface ScrollScreenProps {
  /** Stays above the scrolling content; usually a `StackHeader`. */
  header?: ReactElement;
  /** Stays above the keyboard. At large text sizes it scrolls, or it would cover the content. */
  footer?: ReactElement;
  /** A sheet or a dialog. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** A keyboard-aware scrolling screen, with the screen margins and a gap between children. */
export function ScrollScreen({
  header,
  footer,
  overlay,
  children,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const keyboardOverlap = useKeyboardOverlap();
  const isLargeText = useIsLargeText();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasPinnedFooter = footer !== undefined && !isLargeText;
  const coveredHeight = hasPinnedFooter ? footerHeight - keyboardOverlap : 0;

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={coveredHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.section,
          styles.content,
          !hasPinnedFooter && { paddingBottom },
        ]}
      >
        {children}
        {footer && isLargeText && <View style={styles.inlineFooter}>{footer}</View>}
      </KeyboardAwareScrollView>
      {hasPinnedFooter && (
        <PinnedFooter height={footerHeight} onHeightChange={setFooterHeight}>
          {footer}
        </PinnedFooter>
      )}
      {overlay}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: SPACING.medium, paddingHorizontal: SPACING.screenMargin },
  content: { flexGrow: 1, paddingTop: SPACING.tiny, paddingBottom: SPACING.large },
  inlineFooter: { gap: SPACING.medium, marginTop: 'auto' },
  pinnedFooter: {
    paddingTop: SPACING.medium,
    backgroundColor: colors.background,
    // Fades out the content that scrolls under the footer.
    boxShadow: `0 0 ${SPACING.large}px ${SPACING.medium}px ${colors.background}`,
  },
}));
