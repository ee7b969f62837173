import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import type { MetricDef } from '@/metrics/catalog';
import { SPACING } from '@/theme/tokens';

import { CardTitle } from './CardTitle';
import { useIsNarrowCard } from './useIsNarrowCard';

export interface MetricCardProps {
  metric: MetricDef;
  /** A wide card spans both columns and has its chart beside the value. */
  isWide: boolean;
}

interface CardLayoutProps extends MetricCardProps {
  value: ReactElement;
  chart: ReactElement;
  footer: ReactElement;
}

export function getChartHeight(isWide: boolean): number {
  return isWide ? 72 : 36;
}

export function CardLayout({
  metric,
  isWide,
  value,
  chart,
  footer,
}: CardLayoutProps): ReactElement {
  const footerLayout = useIsNarrowCard() ? styles.stackedFooter : styles.spreadFooter;
  return (
    <Card style={styles.card}>
      <View style={styles.column}>
        <CardTitle metric={metric} />
        {value}
        {!isWide && chart}
        <View style={[styles.footer, !isWide && footerLayout]}>{footer}</View>
      </View>
      {isWide && <View style={[styles.column, styles.chartColumn]}>{chart}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', gap: SPACING.small },
  column: { flex: 1, gap: SPACING.tiny + SPACING.micro },
  chartColumn: { justifyContent: 'flex-end' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    paddingTop: SPACING.micro,
  },
  stackedFooter: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start' },
  spreadFooter: { justifyContent: 'space-between', columnGap: SPACING.micro },
});
