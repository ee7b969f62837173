import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/core/Action';
import type { SelectionOption } from '@/components/core/SelectionProps';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADII, SIZES, SPACING } from '@/theme/dimensions';
import { OPACITIES } from '@/theme/opacities';
import { useTheme } from '@/theme/useTheme';

import { CenteredColumn } from './CenteredColumn';
import { useBottomPadding } from './insets';
import { SyncButton } from './SyncButton';
import { TabBarItem } from './TabBarItem';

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
