import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { SIZES, SPACING } from '@/theme/tokens';

import { RadioPill, type SelectionProps } from './RadioPill';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a filter. Its parent needs the radiogroup role. */
export function Chip(props: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <RadioPill
      {...props}
      contentColor={props.isSelected ? 'background' : 'textSecondary'}
      pillStyle={[styles.chip, props.isSelected && styles.selected]}
    />
  );
}

/** Horizontally scrolling chips. The row extends through the screen margins to both edges. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screenMargin },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.screenMargin },
  chip: {
    paddingHorizontal: SPACING.cardPadding,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.textPrimary },
}));
