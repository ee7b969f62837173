import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, type Tone } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { Action } from './PressableScale';
import { TextLink } from './TextLink';
import { WrappingRow } from './WrappingRow';

const MIN_TEXT_WIDTH = 176;

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  description?: string;
  action?: Action;
  /** Shown after `action`, and only with it. */
  secondaryAction?: Action;
}

/** A tinted notice. Its actions move below the text when the row is too narrow. */
export function Banner({
  tone,
  icon,
  title,
  description,
  action,
  secondaryAction,
}: BannerProps): ReactElement {
  const actions = action && (
    <View style={styles.actions}>
      <TextLink {...action} color={tone} />
      {secondaryAction && <TextLink {...secondaryAction} color={tone} />}
    </View>
  );
  return (
    <Card role="status" aria-live="polite" tint={tone} isPadded={false} style={styles.banner}>
      <Icon icon={icon} color={tone} />
      <WrappingRow minContentWidth={MIN_TEXT_WIDTH} trailing={actions}>
        <AppText variant="label">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.rowPadding,
    borderRadius: RADII.button,
  },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.large,
    // The touch targets extend into the banner's padding instead of adding to its height.
    marginVertical: -SPACING.small,
  },
});
