import type { ReactElement } from 'react';

import { isFeatureAllowed } from '@/billing/features';
import { useShowToast } from '@/components/core/Toast';
import { Toggle } from '@/components/core/Toggle';
import { useEntitlement } from '@/data/entitlement';
import { useMetricSupport } from '@/data/metricAccess';
import { useMetricActions, useMetricSelection } from '@/data/metrics';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef, MetricKey } from '@/metrics/catalog';

import { describePushConflict } from './errorText';
import { useOpenPaywall } from './proGate';
import { useErrorToast } from './userActions';

/** Returns a function that enables pushes with one permission prompt, and toasts a conflict. */
export function useEnablePushes(): (metricKeys: MetricKey[]) => Promise<void> {
  const { translate } = useLocalizer();
  const { enablePushes } = useMetricActions();
  const showToast = useShowToast();

  return async (metricKeys) => {
    const conflict = await enablePushes(metricKeys);
    if (conflict) showToast({ message: describePushConflict(conflict, translate) });
  };
}

/** Returns a function that turns pushes on or off, or opens the Paywall if one of them needs Pro. */
export function useSetPushesEnabled(): (metricKeys: MetricKey[], isEnabled: boolean) => void {
  const { pro } = useEntitlement();
  const { disablePushes } = useMetricActions();
  const enablePushes = useEnablePushes();
  const openPaywall = useOpenPaywall();
  const showErrorOnFailure = useErrorToast();

  return (metricKeys, isEnabled) => {
    if (metricKeys.every((key) => isFeatureAllowed(key, pro))) {
      showErrorOnFailure(isEnabled ? enablePushes(metricKeys) : disablePushes(metricKeys));
    } else {
      openPaywall({ name: 'enablePushes', metricKeys });
    }
  };
}

/** Is on while the metric is pushed, which in demo mode includes the metrics that need Pro. */
export function PushToggle({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const { pushedMetrics } = useMetricSelection();
  const isSupported = useMetricSupport();
  const setPushesEnabled = useSetPushesEnabled();

  return (
    <Toggle
      label={translate('syncStatus.pushToggle', { metric: translate(metric.labelKey) })}
      isOn={pushedMetrics.includes(metric)}
      isDisabled={!isSupported(metric)}
      onChange={(isOn) => setPushesEnabled([metric.key], isOn)}
    />
  );
}
