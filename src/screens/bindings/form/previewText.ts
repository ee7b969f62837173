import type { UseQueryResult } from '@tanstack/react-query';
import { sum } from 'd3-array';

import { convertHubValue } from '@/bindings/conversion';
import type { HubValue, PulledReading } from '@/bindings/pulledReadings';
import { type BindingSettings, getBindingKind } from '@/bindings/settings';
import type { Localizer } from '@/i18n/localizer';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { describeHubError } from '@/screens/shared/errorText';
import type { BindingPreview } from '@/sync/pull/preview';

import { type BindingStatus, getSourceTextKey } from '../bindingStatus';
import { describeSkipReason } from '../bindingText';

type PreviewQuery = Pick<UseQueryResult<BindingPreview>, 'data' | 'error' | 'isPlaceholderData'>;

interface PreviewDescription {
  hubValue: HubValue;
  catalogValue?: Pick<PulledReading, 'value' | 'diastolicValue'>;
  status: BindingStatus;
}

/** Describes the last reading that saving `settings` would pull, or else `currentValue`. */
export function describePreview(
  settings: BindingSettings | null,
  currentValue: HubValue,
  { data: preview, error, isPlaceholderData }: PreviewQuery,
  localizer: Localizer,
): PreviewDescription {
  const { translate } = localizer;

  function describeCurrentValue(kind: BindingStatus['kind'], text: string): PreviewDescription {
    const hasCatalogValue = settings !== null && getBindingKind(settings) !== 'total';
    const catalogValue = hasCatalogValue ? convertHubValue(settings, currentValue) : undefined;
    return { hubValue: currentValue, catalogValue, status: { kind, text } };
  }

  if (!settings) return describeCurrentValue('waiting', translate('bindings.preview.incomplete'));
  if (!settings.enabled) {
    return describeCurrentValue('disabled', translate('bindings.preview.disabled'));
  }
  if (error) return describeCurrentValue('failed', describeHubError(error, translate).title);
  if (!preview || isPlaceholderData) {
    return describeCurrentValue('waiting', translate('common.loading'));
  }
  if (preview.missingRoles.length > 0) {
    return describeCurrentValue(
      'failed',
      translate(`bindings.missing.${getSourceTextKey(settings, preview.missingRoles)}`),
    );
  }

  const acceptedReadings = preview.readings.filter((reading) => reading.status === 'accepted');
  const reading = preview.readings.at(-1);
  if (getBindingKind(settings) === 'total' && (acceptedReadings.length > 0 || !reading)) {
    const catalogValue = { value: sum(acceptedReadings, ({ value }) => value) };
    return {
      hubValue: currentValue,
      catalogValue,
      status: describeTotal(settings.metricKey, catalogValue.value, preview, localizer),
    };
  }
  if (!reading) {
    return describeCurrentValue(
      'waiting',
      translate(
        currentValue.primaryState ? 'bindings.preview.nothingNew' : 'bindings.preview.noValue',
      ),
    );
  }
  return {
    hubValue: reading.hubValue,
    catalogValue: reading,
    status: describeOutcome(settings.metricKey, reading, localizer),
  };
}

function describeTotal(
  metricKey: MetricKey,
  total: number,
  { isComplete }: BindingPreview,
  { translate, formatValueWithUnit }: Localizer,
): BindingStatus {
  if (total === 0) return { kind: 'waiting', text: translate('bindings.preview.noIncrease') };
  const value = formatValueWithUnit(getMetric(metricKey), total);
  return {
    kind: 'saved',
    text: translate(isComplete ? 'bindings.preview.total' : 'bindings.preview.partialTotal', {
      value,
    }),
  };
}

function describeOutcome(
  metricKey: MetricKey,
  reading: PulledReading,
  localizer: Localizer,
): BindingStatus {
  const { translate } = localizer;
  if (reading.status === 'accepted') {
    return { kind: 'saved', text: translate('bindings.preview.saved') };
  }
  const reason = describeSkipReason(metricKey, reading.skipReason, localizer);
  return { kind: 'skipped', text: translate('bindings.preview.skipped', { reason }) };
}
