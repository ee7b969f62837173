import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADII, SIZES, SPACING } from '@/theme/dimensions';

const STEP_WIDTH = 34;

export interface StepIndicatorProps {
  /** The accessible name, such as "Step 1 of 2". */
  label: string;
  /** From 1 to `stepCount`. */
  currentStep: number;
  stepCount: number;
}

/** One bar per step of a flow, filled up to the current step. */
export function StepIndicator({ label, currentStep, stepCount }: StepIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.step, index < currentStep && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.small },
  step: {
    width: STEP_WIDTH,
    height: SIZES.track,
    borderRadius: RADII.full,
    backgroundColor: colors.track,
  },
  filled: { backgroundColor: colors.accent },
}));
