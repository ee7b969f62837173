import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useContextQuery, useSyncContext } from '@/data/runtime';
import { FREE_METRICS, getMetric, type MetricKey } from '@/metrics/catalog';
import { useOpenHealthSettings } from '@/screens/shared/userActions';
import { isPushEnabled, type MetricState } from '@/stores/metricStore';

import { type HealthAccess, queryHealthAccess } from './queryHealthAccess';

/** Applies while the query is pending or has failed, so that neither blocks the prompt. */
const ASSUMED_ACCESS: HealthAccess = {
  availability: 'available',
  readStatuses: {},
  hasBackgroundAccess: true,
};

export interface AccessPrompt extends HealthAccess {
  selectedKeys: MetricKey[];
  /** "success" means that the system prompt has closed, whatever the user chose. */
  requestStatus: 'idle' | 'pending' | 'success' | 'error';
  setMetricSelected: (metricKey: MetricKey, isSelected: boolean) => void;
  requestAccess: () => void;
  /** Returns to the state before the prompt. */
  editSelection: () => void;
  openSettings: () => void;
}

/** Every free metric starts selected, unless the user has chosen some for a previous hub. */
function getInitialKeys(state: MetricState): MetricKey[] {
  const freeKeys = FREE_METRICS.map((metric) => metric.key);
  const enabledKeys = freeKeys.filter((key) => isPushEnabled(state, key));
  return enabledKeys.length > 0 ? enabledKeys : freeKeys;
}

/** Holds the selection of metrics to push, and requests read access for it. */
export function useAccessPrompt(): AccessPrompt {
  const { healthStore, appState, metricStore } = useSyncContext();
  const openHealthSettings = useOpenHealthSettings();
  const [selectedKeys, setSelectedKeys] = useState(() => getInitialKeys(metricStore.getState()));
  const { data: access = ASSUMED_ACCESS, refetch } = useContextQuery({
    queryKey: ['setupAccess'],
    queryFn: () => queryHealthAccess(healthStore),
  });
  const request = useMutation({
    mutationFn: () =>
      healthStore.requestAccess({ read: selectedKeys.map(getMetric), includesBackground: true }),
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
    requestStatus: request.status,
    setMetricSelected: (metricKey, isSelected) =>
      setSelectedKeys((keys) =>
        isSelected ? [...keys, metricKey] : keys.filter((key) => key !== metricKey),
      ),
    requestAccess: () => request.mutate(),
    editSelection: request.reset,
    openSettings: openHealthSettings,
  };
}
