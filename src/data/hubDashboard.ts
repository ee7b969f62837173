import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  createDashboardConfig,
  type DashboardConfig,
  type DashboardMetric,
} from '@/automations/dashboardConfig';
import {
  fetchStatisticIds,
  getDashboardPath,
  hasDashboard,
  saveDashboard,
} from '@/automations/hubDashboard';
import { formatHubYaml } from '@/automations/hubYaml';
import { formatPersonalTitle } from '@/automations/personalNames';
import { getBoundEntityIds, getBoundMetricKeys } from '@/bindings/settings';
import type { HubClient } from '@/hub/hubClient';
import { getStatisticId } from '@/hub/statisticsSession';
import { getSensor, getSensorKeys } from '@/metrics/sensors';
import type { ActiveContext } from '@/runtime/contextManager';
import { getActiveBindings } from '@/sync/selection';
import type { SyncContext } from '@/sync/syncContext';
import { SECOND_MS } from '@/time/durations';

import { useHubRole } from './automations';
import { usePersonName } from './household';
import { useContextQuery, useSyncContext } from './runtime';

/** `edited` and `empty` leave the hub unchanged. */
type DashboardSaveResult = 'saved' | 'edited' | 'empty';

interface HubDashboardResource {
  /** Returns the path of the dashboard's page on the hub. */
  getPagePath: () => string;
  /** Resolves with null when the dashboard would be empty. */
  createYaml: () => Promise<string | null>;
  saveMutation: UseMutationResult<DashboardSaveResult, Error, { discardsEdits: boolean }>;
}

/** Covers the first pushes and statistics of a new metric, but not the import of a whole year. */
const SYNC_WAIT_TIMEOUT_MS = 10 * SECOND_MS;

function listDashboardMetrics(context: SyncContext): DashboardMetric[] {
  const { translate } = context.getLocalizer();
  const { entityIds } = context.metricStore.getState();
  const { checkpoints } = context.statisticsStore.getState();
  const { syncedMetrics, pushedMetrics } = context.selectionStore.getState();
  const boundSensors = getActiveBindings(context).flatMap((binding) =>
    getBoundEntityIds(binding).map((entityId, index) => ({
      entityId,
      name: binding.name,
      metricKey: getBoundMetricKeys(binding)[index],
    })),
  );

  return syncedMetrics.map((metric) => {
    const isPushed = pushedMetrics.includes(metric);
    return {
      metric,
      pushedTiles: (isPushed ? getSensorKeys(metric.key) : []).map((sensorKey) => ({
        entityId: entityIds[sensorKey],
        name: translate(getSensor(sensorKey).labelKey),
      })),
      boundTiles: boundSensors
        .filter(({ metricKey }) => metricKey === metric.key)
        .map(({ entityId, name }) => ({
          entityId,
          name: translate('hubDashboard.boundTile', {
            metric: translate(metric.labelKey),
            binding: name,
          }),
        })),
      statisticId:
        isPushed && checkpoints[metric.key] ? getStatisticId(entityIds[metric.key]) : null,
    };
  });
}

async function fetchHubIds(client: HubClient, metrics: DashboardMetric[]): Promise<Set<string>> {
  const entityIds = (await client.listStates()).map((state) => state.entityId);
  // Behind a proxy that blocks WebSockets the app has no statistics, and the query would fail.
  if (metrics.every(({ statisticId }) => statisticId === null)) return new Set(entityIds);
  return new Set([...entityIds, ...(await fetchStatisticIds(client))]);
}

/** Returns the dashboard of what the hub holds after the current sync run. */
export async function buildDashboard(context: ActiveContext): Promise<DashboardConfig | null> {
  await new Promise<void>((resolve) => {
    const cancelTimer = context.clock.startTimer(resolve, SYNC_WAIT_TIMEOUT_MS);
    void context.waitUntilIdle().then(resolve).finally(cancelTimer);
  });
  const { translate } = context.getLocalizer();
  const { personName } = context.metricStore.getState();
  const title = formatPersonalTitle(translate('hubDashboard.viewTitle'), personName, translate);
  const metrics = listDashboardMetrics(context);
  // The demo's hub does not list the sensors that were pushed to it.
  if (context.mode === 'demo') return createDashboardConfig(title, metrics, () => true, translate);
  const hubIds = await fetchHubIds(context.hub.client, metrics);
  return createDashboardConfig(title, metrics, (id) => hubIds.has(id), translate);
}

/** Asks the hub whether it has the dashboard. False until the hub has confirmed that. */
export function useIsDashboardOnHub(): boolean {
  const { hub, reportError } = useSyncContext();
  const personName = usePersonName();
  const { data } = useContextQuery({
    queryKey: ['hubDashboard', personName],
    queryFn: ({ signal }) =>
      hasDashboard(hub.client, getDashboardPath(personName), signal).catch((error: unknown) => {
        if (!signal.aborted) reportError(error, 'findHubDashboard');
        return false;
      }),
    enabled: useHubRole() === 'administrator',
    staleTime: 0,
  });
  return data ?? false;
}

export function useHubDashboard(): HubDashboardResource {
  const context = useSyncContext();
  const personName = usePersonName();
  const saveMutation = useMutation({
    async mutationFn(options: { discardsEdits: boolean }): Promise<DashboardSaveResult> {
      const config = await buildDashboard(context);
      return config
        ? saveDashboard(context.hub.client, getDashboardPath(personName), config, options)
        : 'empty';
    },
  });

  return {
    getPagePath: () => `/${getDashboardPath(personName)}`,
    saveMutation,
    async createYaml() {
      const config = await buildDashboard(context);
      return config && formatHubYaml(config);
    },
  };
}
