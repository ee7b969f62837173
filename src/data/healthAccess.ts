import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { AccessStatus, HealthStore, HealthStoreAvailability } from '@/health/HealthStore';
import { FREE_METRICS, getMetric, type MetricKey } from '@/metrics/catalog';
import { isPushEnabled, type MetricState } from '@/stores/metricStore';

import { useContextQuery, useSyncContext } from './runtime';

interface HealthAccess {
  availability: HealthStoreAvailability;
  /** The statuses of the free metrics; empty while the health store is not available. */
  readStatuses: Partial<Record<MetricKey, AccessStatus>>;
  /** False also on a phone that has no background access to grant. */
  isBackgroundAccessDenied: boolean;
}

export interface AccessPrompt extends HealthAccess {
  selectedKeys: MetricKey[];
  /** "success" means that the system prompt has closed, whatever the user chose. */
  requestStatus: 'idle' | 'pending' | 'success' | 'error';
  setMetricSelected: (metricKey: MetricKey, isSelected: boolean) => void;
  requestAccess: () => void;
  /** Returns to the state before the prompt. */
  editSelection: () => void;
}

/** Applies while the query is pending or has failed, so that neither blocks the prompt. */
const ASSUMED_ACCESS: HealthAccess = {
  availability: 'available',
  readStatuses: {},
  isBackgroundAccessDenied: false,
};

async function queryHealthAccess(healthStore: HealthStore): Promise<HealthAccess> {
  const availability = await healthStore.getAvailability();
  if (availability !== 'available') return { ...ASSUMED_ACCESS, availability };

  const readStatuses: HealthAccess['readStatuses'] = {};
  for (const metric of FREE_METRICS) {
    readStatuses[metric.key] = await healthStore.getAccessStatus(metric, 'read');
  }
  const isBackgroundAccessDenied =
    healthStore.supportsBackgroundAccess() && !(await healthStore.hasBackgroundAccess());
  return { availability, readStatuses, isBackgroundAccessDenied };
}

/** Every free metric starts selected, unless the user has chosen some for a previous hub. */
function getInitialKeys(state: MetricState): MetricKey[] {
  const freeKeys = FREE_METRICS.map((metric) => metric.key);
  const enabledKeys = freeKeys.filter((key) => isPushEnabled(state, key));
  return enabledKeys.length > 0 ? enabledKeys : freeKeys;
}

/** Holds setup's selection of metrics to push, and requests read access for it. */
export function useAccessPrompt(): AccessPrompt {
  const { healthStore, appState, metricStore, reportError } = useSyncContext();
  const [selectedKeys, setSelectedKeys] = useState(() => getInitialKeys(metricStore.getState()));
  const { data: access = ASSUMED_ACCESS, refetch } = useContextQuery({
    queryKey: ['setupAccess'],
    queryFn: () => queryHealthAccess(healthStore),
  });
  const accessMutation = useMutation({
    mutationFn: () =>
      healthStore.requestAccess({ read: selectedKeys.map(getMetric), includesBackground: true }),
    onError: (error) => reportError(error, 'requestAccess'),
    onSettled: () => refetch(),
  });

  // The user changes access, and installs the health store, outside the app.
  useEffect(
    () =>
      appState.subscribeToChanges(() => {
        if (appState.isInForeground()) void refetch();
      }),
    [appState, refetch],
  );

  return {
    ...access,
    selectedKeys,
    requestStatus: accessMutation.status,
    setMetricSelected: (metricKey, isSelected) =>
      setSelectedKeys((keys) =>
        isSelected ? [...keys, metricKey] : keys.filter((key) => key !== metricKey),
      ),
    requestAccess: () => accessMutation.mutate(),
    editSelection: accessMutation.reset,
  };
}
