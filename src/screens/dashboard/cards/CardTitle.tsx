import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { MetricIcon } from '@/components/core/MetricIcon';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { SPACING, TYPOGRAPHY } from '@/theme/tokens';

import { useIsNarrowCard } from './useIsNarrowCard';

interface CardTitleProps {
  metric: MetricDef;
  isMuted?: boolean;
}

export function CardTitle({ metric, isMuted }: CardTitleProps): ReactElement {
  const { translate } = useLocalizer();
  const isNarrow = useIsNarrowCard();

  return (
    <View style={isNarrow ? styles.stacked : styles.inline}>
      <MetricIcon metricKey={metric.key} size="small" isMuted={isMuted} />
      <AppText variant="label" color="textSecondary" style={styles.name}>
        {translate(metric.labelKey)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Both layouts keep the values of a row aligned when only one of its names wraps.
  inline: {
    minHeight: 2 * TYPOGRAPHY.label.lineHeight,
    marginVertical: -SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  stacked: { flexGrow: 1, gap: SPACING.tiny },
  // A long word extends into the card's padding instead of breaking.
  name: { flexShrink: 1, minWidth: 0, marginRight: -SPACING.small },
});
