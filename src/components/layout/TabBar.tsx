import { BlurView } from 'expo-blur';
import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BrandFill } from '@/components/brand/BrandFill';
import { AppText } from '@/components/core/AppText';
import { Icon } from '@/components/core/Icon';
import { type Action, PressableScale } from '@/components/core/PressableScale';
import type { SelectionOption } from '@/components/core/RadioPill';
import { applyOpacity } from '@/theme/colors';
import { useLoopProgress } from '@/theme/motion';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { OPACITIES, RADII, SIZES, SPACING } from '@/theme/tokens';

import { useBottomPadding } from './insets';
import { CenteredColumn } from './Screen';

const ROTATION_PERIOD_MS = 900;
const BUTTON_RADIUS = SIZES.syncButton / 2;

interface SyncButtonProps extends Action {
  isSyncing: boolean;
}

/** The raised button in the center of the tab bar. Its icon rotates while `isSyncing`. */
function SyncButton({ label, onPress, isSyncing }: SyncButtonProps): ReactElement {
  const styles = useStyles();
  const progress = useLoopProgress(isSyncing, ROTATION_PERIOD_MS);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isSyncing}
      onPress={onPress}
      style={styles.button}
    >
      <BrandFill borderRadius={BUTTON_RADIUS} />
      <Animated.View style={rotationStyle}>
        <Icon icon={RefreshCw} size="large" color="textOnBrand" isBold />
      </Animated.View>
    </PressableScale>
  );
}

/** The bar's height is fixed. On iOS a long press shows the label in the large content viewer. */
const MAX_LABEL_SCALE = 1.2;

interface TabBarItemProps extends Action {
  icon: LucideIcon;
  isSelected: boolean;
}

/** One tab of the `TabBar`. A longer label takes width from the adjacent tab. */
function TabBarItem({ label, icon, isSelected, onPress }: TabBarItemProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textTertiary';
  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={icon} size="large" color={color} />
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

type Tab<Value extends string> = Required<SelectionOption<Value>>;

interface TabBarProps<Value extends string> {
  tabs: readonly Tab<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  syncAction: Action;
  isSyncing: boolean;
}

/** A blurred bar that floats over the bottom of its parent, with the sync button in its center. */
export function TabBar<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
  syncAction,
  isSyncing,
}: TabBarProps<Value>): ReactElement {
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const bottom = useBottomPadding();
  const middleIndex = Math.ceil(tabs.length / 2);
  const items = tabs.map(({ value, label, icon }) => (
    <TabBarItem
      key={value}
      label={label}
      icon={icon}
      isSelected={value === selectedValue}
      onPress={() => onSelect(value)}
    />
  ));

  return (
    <CenteredColumn style={[styles.container, { bottom }]}>
      <View style={[styles.scrim, { height: bottom, bottom: -bottom }]} />
      <View style={styles.bar}>
        <BlurView tint={colorScheme} style={[StyleSheet.absoluteFill, styles.blur]} />
        <View role="tablist" style={styles.tabList}>
          <View style={styles.tabGroup}>{items.slice(0, middleIndex)}</View>
          <View style={styles.tabGroup}>{items.slice(middleIndex)}</View>
        </View>
      </View>
      <SyncButton {...syncAction} isSyncing={isSyncing} />
    </CenteredColumn>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACING.micro },
  button: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: SIZES.syncButton,
    height: SIZES.syncButton,
    alignItems: 'center',
    borderRadius: BUTTON_RADIUS,
    boxShadow: shadows.brandGlow,
  },
  container: {
    position: 'absolute',
    paddingHorizontal: SPACING.medium,
    paddingTop: SPACING.small,
    pointerEvents: 'box-none',
  },
  // Fades out the content that scrolls between the bar and the window's edge.
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'none',
    backgroundColor: colors.background,
    boxShadow: `0 0 ${SPACING.huge}px ${SPACING.huge}px ${colors.background}`,
  },
  bar: { borderRadius: RADII.full, boxShadow: shadows.floating },
  blur: { overflow: 'hidden', borderRadius: SIZES.tabBar / 2 },
  tabList: {
    height: SIZES.tabBar,
    flexDirection: 'row',
    gap: SIZES.syncButton + SPACING.tiny,
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.full,
    borderWidth: SIZES.border,
    borderColor: colors.borderStrong,
    backgroundColor: applyOpacity(colors.surface, OPACITIES.tabBar),
  },
  tabGroup: { flex: 1, flexDirection: 'row' },
}));
