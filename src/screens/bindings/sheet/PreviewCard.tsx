import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { ValueText } from '@/components/core/ValueText';
import { useLocalizer } from '@/data/runtime';
import type { Translate } from '@/i18n/translation';
import { getMetric } from '@/metrics/catalog';
import { describeHubError } from '@/screens/shared/describeHubError';
import { SPACING } from '@/theme/tokens';

import type { BindingStatus } from '../describeBindingStatus';
import { formatConvertedValue, formatHubValue } from '../formatBindingValues';
import { StatusCaption } from '../StatusCaption';
import type { BindingEditor, EditorProps } from './useBindingEditor';

function getStatus(
  { binding, values, sensorQuery, preview }: BindingEditor,
  translate: Translate,
): BindingStatus {
  if (sensorQuery.isPending) return { kind: 'waiting', text: translate('common.loading') };
  if (sensorQuery.isError) {
    return { kind: 'failed', text: describeHubError(sensorQuery.error, translate).title };
  }
  if (binding?.enabled === false) {
    return { kind: 'disabled', text: translate('bindings.preview.disabled') };
  }

  const isStillMissing =
    binding?.error === 'entityMissing' &&
    binding.entityId === values.entityId &&
    !preview.candidate;
  return isStillMissing
    ? { kind: 'failed', text: translate('bindings.status.entityMissing') }
    : preview.status;
}

/** The sensor's current value, its converted value, and whether it will be saved. */
export function PreviewCard({ editor }: EditorProps): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { draft, candidate } = editor.preview;
  const status = getStatus(editor, translate);
  const hubValue = formatHubValue(candidate, localizer);
  const convertedValue = formatConvertedValue(draft, candidate, localizer);
  const metricColor = draft ? getMetric(draft.metricKey).category : 'neutral';
  const color = status.kind === 'skipped' ? 'warning' : metricColor;
  // Two blood pressure readings fit on one line only at the smaller size.
  const size = candidate?.diastolic ? 'row' : 'card';
  const valuesLabel = translate('bindings.preview.label', {
    hubValue: hubValue.text,
    value: convertedValue.text,
  });

  return (
    <Card role="status" aria-live="polite" tint={color} style={styles.card}>
      <AppText variant="sectionLabel" color="textTertiary" align="center">
        {translate('bindings.preview.title')}
      </AppText>
      <View accessible role="group" aria-label={valuesLabel} style={styles.values}>
        <ValueText parts={hubValue.parts} size={size} color="textSecondary" />
        <Icon icon={ArrowRight} color={color} />
        <ValueText parts={convertedValue.parts} size={size} />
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
