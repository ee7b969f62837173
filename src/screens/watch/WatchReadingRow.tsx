import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WatchRow } from '@/commands/watchSnapshotSchema';
import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { METRIC_ICONS } from '@/components/core/metricIcons';
import { ValueText } from '@/components/core/ValueText';
import { useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';
import { getAge } from '@/time/durations';

const ROW_MIN_HEIGHT = 50;

export function WatchReadingRow({ row, now }: { row: WatchRow; now: number }): ReactElement {
  const { translate } = useLocalizer();
  const age = row.sampleEnd === null ? null : getAge(row.sampleEnd, now);
  return (
    <Card accessible variant="inset" tint={row.category} isPadded={false} style={styles.row}>
      <Icon icon={METRIC_ICONS[row.metricKey]} size="small" color={row.category} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="footnote" color="textSecondary" style={styles.title}>
            {row.title}
          </AppText>
          {age && (
            <AppText variant="footnote" color="textTertiary">
              {translate(`watch.face.age.${age.unit}`, { count: age.count })}
            </AppText>
          )}
        </View>
        {row.placeholder === null ? (
          <ValueText parts={row.valueParts} size="row" />
        ) : (
          <AppText variant="label" color="textSecondary">
            {row.placeholder}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: SPACING.tiny,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tiny },
  title: { flexGrow: 1, maxWidth: '100%' },
});
