import type { ReactElement } from 'react';

import { Toggle } from '@/components/core/Toggle';
import type { MetricDef } from '@/metrics/catalog';

import { describePushConflict } from './describePushConflict';
import { useProGate } from './ProGateProvider';
import { useIsAllowed, useLocalizer, useMetricSetting, useSyncContext } from './runtimeHooks';
import { useShowToast } from './ToastProvider';
import { useReportFailure } from './useReportFailure';

/** Turns a metric's push on or off. A metric that needs Pro is shown as off and opens the Paywall. */
export function PushToggle({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const { enablePush, disablePush, healthStore } = useSyncContext();
  const { pushEnabled } = useMetricSetting(metric.key);
  const isAllowed = useIsAllowed(metric.key);
  const { runWithFeature } = useProGate();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();

  async function enableOrShowConflict(): Promise<void> {
    const conflict = await enablePush(metric.key);
    if (conflict) showToast({ message: describePushConflict(conflict, translate) });
  }

  function handleChange(isOn: boolean): void {
    if (isOn) runWithFeature(metric.key, () => reportFailure(enableOrShowConflict()));
    else reportFailure(disablePush(metric.key));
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
