import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { playSelectionHaptic } from './feedback';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

export interface SelectionOption<Value extends string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

/** The props of a control that selects exactly one of `options`. */
export interface SelectionProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly SelectionOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const PILL_HEIGHT = 38;

interface RadioPillProps {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onSelect: () => void;
  contentColor: ColorName;
  pillStyle: StyleProp<ViewStyle>;
  targetStyle?: StyleProp<ViewStyle>;
}

/** The base of a chip and a segment: a pill-shaped radio inside a larger touch target. */
export function RadioPill({
  label,
  icon,
  isSelected,
  onSelect,
  contentColor,
  pillStyle,
  targetStyle,
}: RadioPillProps): ReactElement {
  function handlePress(): void {
    if (isSelected) return;
    playSelectionHaptic();
    onSelect();
  }

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={targetStyle}
    >
      <View style={[styles.pill, pillStyle]}>
        {icon && <Icon icon={icon} size="small" color={contentColor} />}
        <AppText variant="label" color={contentColor} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
