import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { MetricIcon } from '@/components/core/MetricIcon';
import { PressableScale } from '@/components/core/PressableScale';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { useIsLargeText, useIsNarrowWindow } from '@/theme/textScale';
import { SPACING, TYPOGRAPHY } from '@/theme/tokens';

/** Returns whether a card lacks the width for a name beside its icon, or a status beside its time. */
export function useIsNarrowCard(): boolean {
  const isSingleColumn = useIsLargeText();
  return useIsNarrowWindow() && !isSingleColumn;
}

interface MetricLinkProps {
  metric: MetricDef;
  /** The sentence that a screen reader speaks instead of `children`. */
  summary: string;
  children: ReactNode;
}

/** Opens the metric's detail screen. */
export function MetricLink({ metric, summary, children }: MetricLinkProps): ReactElement {
  const router = useRouter();
  return (
    <PressableScale
      aria-label={summary}
      onPress={() => router.navigate(`/metric/${metric.key}`)}
      style={styles.link}
    >
      {children}
    </PressableScale>
  );
}

interface CardTitleProps {
  metric: MetricDef;
  isMuted?: boolean;
}

export function CardTitle({ metric, isMuted }: CardTitleProps): ReactElement {
  const { translate } = useLocalizer();
  const needsPro = !useIsEntitled(metric.key);
  const isNarrow = useIsNarrowCard();

  const icon = <MetricIcon metricKey={metric.key} size="small" isMuted={isMuted} />;
  const proMark = needsPro && (
    <AppText variant="proMark" color="textTertiary">{` ${translate('common.pro')}`}</AppText>
  );

  return (
    <View style={isNarrow ? styles.stacked : styles.inline}>
      {isNarrow ? (
        <View style={styles.iconRow}>
          {icon}
          {proMark}
        </View>
      ) : (
        icon
      )}
      <AppText variant="label" color="textSecondary" style={styles.name}>
        {translate(metric.labelKey)}
        {!isNarrow && proMark}
      </AppText>
    </View>
  );
}

export interface MetricCardProps {
  metric: MetricDef;
  /** A wide card spans both columns and has its chart beside the value. */
  isWide: boolean;
}

interface CardLayoutProps extends MetricCardProps {
  value: ReactElement;
  /** Shown below the value, where it replaces the chart of a half-width card. */
  note?: string;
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
  note,
  chart,
  footer,
}: CardLayoutProps): ReactElement {
  const footerLayout = useIsNarrowCard() ? styles.stackedFooter : styles.spreadFooter;
  return (
    <Card style={styles.card}>
      <View style={styles.column}>
        <CardTitle metric={metric} />
        {value}
        {note !== undefined && (
          <AppText variant="caption" color="textSecondary" style={!isWide && styles.note}>
            {note}
          </AppText>
        )}
        {!isWide && note === undefined && chart}
        <View style={[styles.footer, !isWide && footerLayout]}>{footer}</View>
      </View>
      {isWide && <View style={[styles.column, styles.chartColumn]}>{chart}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, justifyContent: 'flex-start' },
  // Both layouts keep the values of a row aligned when only one of its names wraps.
  inline: {
    minHeight: 2 * TYPOGRAPHY.label.lineHeight,
    marginVertical: -SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  stacked: { flexGrow: 1, gap: SPACING.tiny },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  // A long word extends into the card's padding instead of breaking.
  name: { flexShrink: 1, minWidth: 0, marginRight: -SPACING.small },
  card: { flexGrow: 1, flexDirection: 'row', gap: SPACING.small },
  column: { flex: 1, gap: SPACING.tiny + SPACING.micro },
  note: { minHeight: getChartHeight(false) },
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
