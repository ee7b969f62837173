import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findSensor } from '@/bindings/bindableSensors';
import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { ValueText } from '@/components/core/ValueText';
import { useLocalizer } from '@/data/runtime';
import { type ColorName, SPACING } from '@/theme/tokens';

import type { BindingStatus } from '../bindingStatus';
import { formatHubValue, formatReadingValue } from '../bindingText';
import { describePreview } from '../form/previewText';
import { StatusCaption } from '../StatusCaption';
import type { EditorProps } from './useBindingEditor';

/** The metric's own color is not used, because a red or amber card looks like an error. */
const COLORS_BY_STATUS: Partial<Record<BindingStatus['kind'], ColorName>> = {
  skipped: 'warning',
  failed: 'neutral',
  disabled: 'neutral',
};

/** The sensor's value, its converted value, and whether it will be saved. */
export function PreviewCard({ editor }: EditorProps): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { settings, values, sensors, previewQuery } = editor;
  const currentValue = {
    primaryState: findSensor(sensors, values.entityId)?.state ?? null,
    diastolicState: findSensor(sensors, values.diastolicEntityId)?.state ?? null,
  };
  const { hubValue, catalogValue, status } = describePreview(
    settings,
    currentValue,
    previewQuery,
    localizer,
  );
  const formattedHubValue = formatHubValue(values.metricKey, hubValue, localizer);
  const formattedValue = formatReadingValue(values.metricKey, catalogValue, localizer);
  const color = COLORS_BY_STATUS[status.kind] ?? 'info';
  // Two blood pressure readings fit on one line only at the smaller size.
  const size = values.metricKey === 'blood_pressure_systolic' ? 'row' : 'card';
  const valuesLabel = translate('bindings.preview.label', {
    hubValue: formattedHubValue.text,
    value: formattedValue.text,
  });

  return (
    <Card role="status" aria-live="polite" tint={color} style={styles.card}>
      <AppText variant="sectionLabel" color="textTertiary" align="center">
        {translate('bindings.preview.title')}
      </AppText>
      <View accessible role="group" aria-label={valuesLabel} style={styles.values}>
        <ValueText parts={formattedHubValue.parts} size={size} color="textSecondary" />
        <Icon icon={ArrowRight} color={color} />
        <ValueText parts={formattedValue.parts} size={size} />
      </View>
      <StatusCaption isCentered status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.small,
  },
});
