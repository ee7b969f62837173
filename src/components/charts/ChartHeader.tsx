import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { SPACING } from '@/theme/tokens';

import { ChartTooltip } from './ChartTooltip';
import type { ScrubTarget } from './layout/ChartLayout';

interface ChartHeaderProps {
  title: string;
  period: string;
  axisUnit: string;
  /** Its tooltip replaces the text, which keeps its height so that the chart does not move. */
  selectedTarget: ScrubTarget | undefined;
}

export function ChartHeader({
  title,
  period,
  axisUnit,
  selectedTarget,
}: ChartHeaderProps): ReactElement {
  return (
    <View>
      <View style={[styles.row, selectedTarget && styles.hidden]}>
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textTertiary">
            {period}
          </AppText>
        </View>
        <AppText aria-hidden variant="footnote" color="textTertiary">
          {axisUnit}
        </AppText>
      </View>
      {selectedTarget && <ChartTooltip target={selectedTarget} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.small,
    paddingBottom: SPACING.small,
  },
  text: { flex: 1 },
  hidden: { opacity: 0 },
});
