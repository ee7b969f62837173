import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/core/Action';
import { AppText } from '@/components/core/AppText';
import { IconButton } from '@/components/core/IconButton';
import { SIZES, SPACING } from '@/theme/dimensions';

import { StepIndicator, type StepIndicatorProps } from './StepIndicator';

interface StackHeaderProps {
  backAction?: Action;
  /** An alternative to `backAction`, for a screen that is presented modally. */
  closeAction?: Action;
  title?: string;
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
  steps,
  trailing,
}: StackHeaderProps): ReactElement {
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
        {steps && <StepIndicator {...steps} />}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.small,
  },
  side: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  center: { flex: 1 },
});
