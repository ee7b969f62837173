import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomPadding } from '@/components/layout/insets';
import { TIMINGS, useAnimatedNumber } from '@/theme/motion';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import type { Action } from './PressableScale';

/** Shorter movements remain presses on the header's buttons. */
const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 100;
/** In points per second. */
const DISMISS_VELOCITY = 900;

interface SheetMotion {
  dragGesture: PanGesture;
  motionStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Slides a sheet in and out with `isVisible`, and calls `onClose` after a downward drag. */
function useSheetMotion(isVisible: boolean, onClose: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const slideOffset = useAnimatedNumber(isVisible ? 0 : windowHeight, windowHeight);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isPastThreshold = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isCompleted && isPastThreshold) scheduleOnRN(onClose);
      // Always reset, because the parent can decline to close.
      dragOffset.set(withTiming(0, TIMINGS.medium));
    });

  const motionStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: slideOffset.get() + dragOffset.get() }],
  }));

  return { dragGesture, motionStyle };
}

const HANDLE_WIDTH = 40;

interface SheetPanelProps {
  isVisible: boolean;
  title: string;
  closeLabel: string;
  /** Called for every dismissal request. The sheet stays open until `isVisible` is false. */
  onClose: () => void;
  /** Adds a back button before the title, for a sheet with several pages. */
  backAction?: Action;
  children: ReactNode;
}

/** The surface of a `BottomSheet`, with the header by which it is dragged. */
function SheetPanel({
  isVisible,
  title,
  closeLabel,
  onClose,
  backAction,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const { dragGesture, motionStyle } = useSheetMotion(isVisible, onClose);
  return (
    <Animated.View style={[styles.panel, { paddingBottom }, motionStyle]}>
      <GestureDetector gesture={dragGesture}>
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
      {children}
    </Animated.View>
  );
}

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
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: { justifyContent: 'flex-end' },
  section: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.tiny,
  },
  fixedBody: { flexShrink: 1 },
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
  title: { flex: 1, paddingHorizontal: SPACING.textInset },
}));
