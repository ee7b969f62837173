import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useBottomPadding } from '@/components/layout/insets';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADII, SIZES, SPACING } from '@/theme/dimensions';

import type { Action } from './Action';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSheetMotion } from './useSheetMotion';

const HANDLE_WIDTH = 40;

export interface SheetPanelProps {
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
export function SheetPanel({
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

const useStyles = createThemedStyles(({ colors, shadows }) => ({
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
