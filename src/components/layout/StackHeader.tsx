import { range } from 'd3-array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { IconButton } from '@/components/core/IconButton';
import type { Action } from '@/components/core/PressableScale';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

const STEP_WIDTH = 34;

interface StepIndicatorProps {
  /** The accessible name, such as "Step 1 of 2". */
  label: string;
  /** From 1 to `stepCount`. */
  currentStep: number;
  stepCount: number;
}

/** One bar per step of a flow, filled up to the current step. */
function StepIndicator({ label, currentStep, stepCount }: StepIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.steps}>
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.step, index < currentStep && styles.filled]} />
      ))}
    </View>
  );
}

interface StackHeaderProps {
  backAction?: Action;
  /** An alternative to `backAction`, for a screen that is presented modally. */
  closeAction?: Action;
  title?: string;
  /** Shown below the title. */
  badge?: ReactNode;
  /** An alternative to `title`. */
  steps?: StepIndicatorProps;
  /** An `IconButton` at the end of the header. */
  trailing?: ReactNode;
}

/** The header of a pushed or modal screen. It has its own screen margins. */
export function StackHeader({
  backAction,
  closeAction,
  title,
  badge,
  steps,
  trailing,
}: StackHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {backAction && <IconButton icon={ChevronLeft} {...backAction} />}
        {closeAction && <IconButton icon={X} {...closeAction} />}
      </View>
      <View style={styles.center}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {title}
          </AppText>
        )}
        {badge}
        {steps && <StepIndicator {...steps} />}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.small,
  },
  side: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  center: { flex: 1, alignItems: 'center' },
  steps: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.small },
  step: {
    width: STEP_WIDTH,
    height: SIZES.track,
    borderRadius: RADII.full,
    backgroundColor: colors.track,
  },
  filled: { backgroundColor: colors.accentFill },
}));
