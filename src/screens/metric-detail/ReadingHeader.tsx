import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { MetricIcon } from '@/components/core/MetricIcon';
import { ValueText } from '@/components/core/ValueText';
import { useReading } from '@/data/readings';
import type { MetricDef } from '@/metrics/catalog';
import { SyncStatusBadge } from '@/screens/shared/SyncStatusBadge';
import { useMetricSyncStatus } from '@/screens/shared/useMetricSyncStatus';
import { SPACING } from '@/theme/tokens';

import { describeReadingAge } from './readingText';
import { useTextContext } from './useTextContext';

const NO_VALUE_PARTS = [{ number: '–', unit: '' }];

/** The metric's current value, its age and its sync status. */
export function ReadingHeader({ metric }: { metric: MetricDef }): ReactElement {
  const textContext = useTextContext();
  const { translate, formatValueParts } = textContext.localizer;
  const { data, isError } = useReading(metric);
  const status = useMetricSyncStatus(metric.key);
  const reading = isError ? null : data;
  return (
    <View style={styles.header}>
      <MetricIcon metricKey={metric.key} size="huge" isMuted={isError} />
      <View style={styles.content}>
        <View accessible style={styles.value}>
          <ValueText
            size="detail"
            parts={reading ? formatValueParts(metric, reading.value) : NO_VALUE_PARTS}
            color={reading ? 'textPrimary' : 'textTertiary'}
          />
          <AppText variant="caption" color="textTertiary">
            {reading
              ? describeReadingAge(metric, reading, textContext)
              : translate(`metric.aggregations.${metric.aggregation}`)}
          </AppText>
        </View>
        {status && !isError && <SyncStatusBadge status={status} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.textInset,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  value: { flexGrow: 1, maxWidth: '100%' },
});
