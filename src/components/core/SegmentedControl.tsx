import type { ReactElement } from 'react';

import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { Card } from './Card';
import { RadioPill, type SelectionProps } from './RadioPill';

/** Two to four exclusive options. Segments wrap onto another line instead of truncating. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label={label} isPadded={false} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioPill
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            contentColor={isSelected ? 'textPrimary' : 'textTertiary'}
            pillStyle={[styles.pill, isSelected && styles.selectedPill]}
            targetStyle={[styles.segment, options.length === 2 && styles.halfSegment]}
          />
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.card + SPACING.micro,
    backgroundColor: colors.segmentTrack,
  },
  segment: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.tiny },
  // Less than 50%, so that pixel rounding never wraps the second segment.
  halfSegment: { minWidth: '49%' },
  pill: { paddingHorizontal: SPACING.small },
  selectedPill: { backgroundColor: colors.segment, boxShadow: shadows.thumb },
}));
