import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { SIZES, SPACING } from '@/theme/dimensions';

import { RadioPill } from './RadioPill';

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

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    paddingHorizontal: SPACING.cardPadding,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.textPrimary },
}));
