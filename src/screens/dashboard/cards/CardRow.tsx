import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MetricDef } from '@/metrics/catalog';
import { SPACING } from '@/theme/tokens';

import { MetricCard } from './MetricCard';

interface CardRowProps {
  metrics: MetricDef[];
  isWide: boolean;
}

export function CardRow({ metrics, isWide }: CardRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {metrics.map((metric, columnIndex) => (
        // An index key lets FlashList recycle the cards with their row.
        <View key={columnIndex} testID={`metric-card-${metric.key}`} style={styles.column}>
          <MetricCard metric={metric} isWide={isWide} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.medium, paddingBottom: SPACING.medium },
  column: { flex: 1 },
});
