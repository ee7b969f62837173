import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Banner } from '@/components/core/Banner';
import { ChipRow } from '@/components/core/Chip';
import { MetricIcon } from '@/components/core/MetricIcon';
import { ValueText } from '@/components/core/ValueText';
import { useReading } from '@/data/readings';
import { useLocalizer } from '@/data/runtime';
import type { ValuePart } from '@/i18n/valueFormatter';
import { getMetric, type MetricDef, type MetricKey } from '@/metrics/catalog';
import { useMetricStatus } from '@/screens/shared/metricStatus';
import { MetricStatusBadge, STATUS_TONES } from '@/screens/shared/MetricStatusBadge';
import { BLOOD_PRESSURE_METRICS } from '@/screens/shared/readings';
import { SPACING } from '@/theme/tokens';

import { describeReadingAge, useTextContext } from './readingText';

const NO_VALUE_PARTS = [{ number: '–', unit: '' }];

const PRESSURE_OPTIONS = [
  { value: 'blood_pressure_systolic', labelKey: 'metricDetail.bloodPressure.systolic' },
  { value: 'blood_pressure_diastolic', labelKey: 'metricDetail.bloodPressure.diastolic' },
] as const;

/** Switches the page between the halves of a blood pressure. */
function PressureChips({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();

  return (
    <ChipRow<MetricKey>
      label={translate('metricDetail.bloodPressure.label')}
      options={PRESSURE_OPTIONS.map(({ value, labelKey }) => ({
        value,
        label: translate(labelKey),
      }))}
      value={metric.key}
      onChange={(key) => router.setParams({ key })}
    />
  );
}

/** Returns "121/79 mmHg", or null unless both halves of one measurement have been read. */
function usePressureParts(isEnabled: boolean): ValuePart[] | null {
  const { formatNumber, formatUnit } = useLocalizer();
  const { data: systolic } = useReading(getMetric('blood_pressure_systolic'), isEnabled);
  const { data: diastolic } = useReading(getMetric('blood_pressure_diastolic'), isEnabled);
  if (!isEnabled || !systolic || systolic.sampleEnd !== diastolic?.sampleEnd) return null;

  const numbers = [systolic, diastolic].map(({ value }) => formatNumber(Math.round(value)));
  return [{ number: numbers.join('/'), unit: formatUnit('mmHg') }];
}

/** The metric's current value, its age and its sync status. */
export function ReadingHeader({ metric }: { metric: MetricDef }): ReactElement {
  const textContext = useTextContext();
  const { translate, formatValueParts } = textContext.localizer;
  const { data, isError } = useReading(metric);
  const reading = isError ? null : data;
  const status = useMetricStatus(metric, reading);
  const isBloodPressure = BLOOD_PRESSURE_METRICS.includes(metric);
  const pressureParts = usePressureParts(isBloodPressure);
  return (
    <>
      <View style={styles.header}>
        <MetricIcon metricKey={metric.key} size="huge" isMuted={isError} />
        <View accessible style={styles.content}>
          <ValueText
            size="detail"
            parts={
              reading ? (pressureParts ?? formatValueParts(metric, reading.value)) : NO_VALUE_PARTS
            }
            color={reading ? 'textPrimary' : 'textTertiary'}
          />
          <View style={styles.captionRow}>
            <AppText variant="caption" color="textTertiary">
              {reading
                ? describeReadingAge(metric, reading, textContext)
                : translate(`metric.aggregations.${metric.aggregation}`)}
            </AppText>
            {status && <MetricStatusBadge status={status} />}
          </View>
        </View>
      </View>
      {status?.reasonText && !isError && (
        <Banner tone={STATUS_TONES[status.name]} icon={CircleAlert} title={status.reasonText} />
      )}
      {isBloodPressure && <PressureChips metric={metric} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.textInset,
  },
  content: { flex: 1 },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
  },
});
