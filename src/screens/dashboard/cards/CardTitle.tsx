import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { MetricIcon } from '@/components/core/MetricIcon';
import type { MetricDef } from '@/metrics/catalog';
import { useLocalizer } from '@/screens/shared/runtimeHooks';
import { SPACING } from '@/theme/dimensions';

import { useIsNarrowWindow } from './useIsNarrowWindow';

interface CardTitleProps {
  metric: MetricDef;
  isMuted?: boolean;
}

export function CardTitle({ metric, isMuted }: CardTitleProps): ReactElement {
  const { translate } = useLocalizer();
  const isNarrow = useIsNarrowWindow();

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
  // Growing keeps the values of a row aligned when only one of its names wraps.
  inline: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  stacked: { flexGrow: 1, gap: SPACING.tiny },
  name: { flexShrink: 1 },
});
