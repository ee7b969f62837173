import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { ListRowLink } from '@/components/core/ListRow';
import { useReading } from '@/data/readings';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { getHealthStoreErrorCode } from '@/health/HealthStoreError';
import type { MetricDef } from '@/metrics/catalog';
import { useErrorToast } from '@/screens/shared/userActions';

/** Offers to grant read access while the health store refuses to read `metric`. */
export function MissingAccessLink({ metric }: { metric: MetricDef }): ReactElement | null {
  const { translate } = useLocalizer();
  const { healthStore, engine } = useSyncContext();
  const { error } = useReading(metric);
  const showErrorOnFailure = useErrorToast();

  /** The system shows its prompt once. A preselected metric may not have been in one yet. */
  async function requestAccess(): Promise<void> {
    const status = await healthStore.getAccessStatus(metric, 'read');
    if (status !== 'notRequested') return healthStore.openSettings();
    await healthStore.requestAccess({ read: [metric] });
    await engine.syncMetrics([metric.key]);
  }

  if (getHealthStoreErrorCode(error) !== 'accessDenied') return null;
  return (
    <ListRowLink
      label={translate('watch.allowAccess')}
      aria-label={translate('watch.allowMetricAccess', { metric: translate(metric.labelKey) })}
      trailingIcon={ChevronRight}
      onPress={() => showErrorOnFailure(requestAccess())}
    />
  );
}
