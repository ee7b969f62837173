import type { ReactElement } from 'react';

import { useShowToast } from '@/components/core/Toast';
import { Toggle } from '@/components/core/Toggle';
import { useIsEntitled } from '@/data/entitlement';
import { useMetricActions, useMetricSetting } from '@/data/metrics';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';

import { describePushConflict } from './describePushConflict';
import { useProGate } from './proGate';
import { useErrorToast } from './userActions';

/** Turns a metric's push on or off. A metric that needs Pro is shown as off and opens the Paywall. */
export function PushToggle({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const { healthStore } = useSyncContext();
  const { enablePushes, disablePushes } = useMetricActions();
  const { pushEnabled } = useMetricSetting(metric.key);
  const isAllowed = useIsEntitled(metric.key);
  const { runWithFeature } = useProGate();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();

  async function enableOrShowConflict(): Promise<void> {
    const conflict = await enablePushes([metric.key]);
    if (conflict) showToast({ message: describePushConflict(conflict, translate) });
  }

  function handleChange(isOn: boolean): void {
    if (isOn) runWithFeature(metric.key, () => showErrorOnFailure(enableOrShowConflict()));
    else showErrorOnFailure(disablePushes([metric.key]));
  }

  return (
    <Toggle
      label={translate('syncStatus.pushToggle', { metric: translate(metric.labelKey) })}
      isOn={pushEnabled && isAllowed}
      isDisabled={!healthStore.supportsMetric(metric, 'read')}
      onChange={handleChange}
    />
  );
}
