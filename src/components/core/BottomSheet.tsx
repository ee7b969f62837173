import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useBottomPadding } from '@/components/layout/insets';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { type Confirmation, NestedConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import type { Action } from './PressableScale';
import { BodyScrollContext, SheetScrollView, useSheetDrag } from './sheetDrag';

const HANDLE_WIDTH = 40;
const FIXED_BODY_HEIGHT_RATIO = 0.7;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  closeLabel: string;
  /** Called for every dismissal request. The sheet stays open until `isVisible` is false. */
  onClose: () => void;
  /** Adds a back button before the title, for a sheet with several pages. */
  backAction?: Action;
  /**
   * "scroll" fits the children and scrolls when they overflow. "fixed" has a height that does not
   * depend on the children, for a `GroupedList`. Both shrink when the keyboard opens.
   */
  bodyLayout?: 'scroll' | 'fixed';
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactElement;
  /** Shows a confirmation dialog over the sheet. */
  confirmation?: Confirmation;
  children: ReactNode;
}

function SheetPanel({
  isVisible,
  title,
  closeLabel,
  onClose,
  backAction,
  bodyLayout = 'scroll',
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const fixedBodyHeight = useWindowDimensions().height * FIXED_BODY_HEIGHT_RATIO;
  const { headerGesture, bodyGesture, bodyScroll, motionStyle } = useSheetDrag(isVisible, onClose);

  const body =
    bodyLayout === 'scroll' ? (
      <SheetScrollView contentContainerStyle={styles.section}>{children}</SheetScrollView>
    ) : (
      <View style={[styles.section, styles.shrinking, { height: fixedBodyHeight }]}>
        {children}
      </View>
    );

  return (
    <Animated.View style={[styles.panel, { paddingBottom }, motionStyle]}>
      <GestureDetector gesture={headerGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            {backAction && <IconButton icon={ChevronLeft} {...backAction} />}
            <AppText role="heading" variant="titleSmall" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={closeLabel} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <GestureDetector gesture={bodyGesture}>
        <View collapsable={false} style={styles.shrinking}>
          <BodyScrollContext value={bodyScroll}>{body}</BodyScrollContext>
          {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

/** A modal sheet. Its body and footer have the screen margins and a gap between children. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  const { title, isVisible, onClose, backAction, confirmation } = props;
  const styles = useStyles();

  return (
    <ModalOverlay
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      onBack={confirmation?.onCancel ?? backAction?.onPress}
      style={styles.overlay}
    >
      <SheetPanel {...props} />
      {confirmation && <NestedConfirmDialog {...confirmation} />}
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: { justifyContent: 'flex-end' },
  section: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.tiny,
  },
  shrinking: { flexShrink: 1 },
  footer: { paddingTop: SPACING.medium },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
  header: {
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.small,
  },
  handle: {
    alignSelf: 'center',
    width: HANDLE_WIDTH,
    height: SIZES.track,
    borderRadius: RADII.full,
    backgroundColor: colors.track,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1, paddingHorizontal: SPACING.textInset, paddingVertical: SPACING.tiny },
}));
