import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '@/components/core/Action';
import { AppText } from '@/components/core/AppText';
import { Icon } from '@/components/core/Icon';
import { PressableScale } from '@/components/core/PressableScale';
import { SPACING } from '@/theme/dimensions';

/** The bar's height is fixed. On iOS a long press shows the label in the large content viewer. */
const MAX_LABEL_SCALE = 1.2;

interface TabBarItemProps extends Action {
  icon: LucideIcon;
  isSelected: boolean;
}

/** One tab of the `TabBar`. A longer label takes width from the adjacent tab. */
export function TabBarItem({ label, icon, isSelected, onPress }: TabBarItemProps): ReactElement {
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

const styles = StyleSheet.create({
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACING.micro },
});
