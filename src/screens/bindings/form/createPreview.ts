import type { Localizer } from '@/i18n/localizer';
import { getMetric } from '@/metrics/catalog';
import type { PullCandidate } from '@/stores/bindingStore';
import { convertCandidate } from '@/sync/pull/convertCandidate';
import { isSensorReset } from '@/sync/pull/planSample';

import type { BindingStatus } from '../describeBindingStatus';
import { findSensor, type HubSensor } from '../entities/hubSensors';
import {
  type BindingDraft,
  type BindingFormValues,
  createBindingFormSchema,
} from './createBindingFormSchema';

/** What saving the form would do with the sensor's current state. */
export interface Preview {
  /** Null while the form is invalid. */
  draft: BindingDraft | null;
  candidate: PullCandidate | null;
  status: BindingStatus;
}

function describeOutcome(
  draft: BindingDraft,
  candidate: PullCandidate,
  { translate, formatRange }: Localizer,
): BindingStatus {
  const metric = getMetric(draft.metricKey);
  const { skipReason, value } = convertCandidate(draft, candidate);
  if (!skipReason) {
    return isSensorReset({ metric, value })
      ? { kind: 'waiting', text: translate('bindings.preview.zero') }
      : { kind: 'saved', text: translate('bindings.preview.saved') };
  }
  const range = 'range' in skipReason ? formatRange(metric, skipReason.range) : '';
  return { kind: 'skipped', text: translate(`bindings.preview.${skipReason.key}`, { range }) };
}

export function createPreview(
  values: BindingFormValues,
  sensors: HubSensor[],
  localizer: Localizer,
): Preview {
  const { translate } = localizer;
  const draft = createBindingFormSchema(localizer).safeParse(values).data ?? null;
  const primary = findSensor(sensors, values.entityId)?.state;
  const diastolic = findSensor(sensors, values.diastolicEntityId)?.state ?? null;
  const candidate = primary ? { primary, diastolic } : null;

  function getStatus(): BindingStatus {
    if (!draft) return { kind: 'waiting', text: translate('bindings.preview.incomplete') };
    const hasEveryState = candidate && (draft.diastolicEntityId === null || diastolic);
    return hasEveryState
      ? describeOutcome(draft, candidate, localizer)
      : { kind: 'waiting', text: translate('bindings.preview.noValue') };
  }

  return { draft, candidate, status: getStatus() };
}

/** Returns the value that `preview` would save, in the catalog unit. */
export function getAcceptedValue({ draft, candidate, status }: Preview): number | null {
  return draft && candidate && status.kind === 'saved'
    ? convertCandidate(draft, candidate).value
    : null;
}
