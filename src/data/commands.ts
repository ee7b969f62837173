import { union } from 'd3-array';
import { useStore } from 'zustand';

import { createLauncherShortcut, type ShortcutAction } from '@/commands/commandCatalog';
import type { Command, Reply } from '@/commands/commandSchema';
import type { WatchStatus } from '@/commands/CompanionBridge';
import type { WatchSnapshot } from '@/commands/watchSnapshotSchema';
import { getMetric, type MetricDef, type MetricKey } from '@/metrics/catalog';
import { MAX_WATCH_METRIC_COUNT } from '@/stores/preferenceStore';
import { SECOND_MS } from '@/time/durations';

import { useContextQuery, useRuntime, useSyncContext } from './runtime';

/** The bridge has no pairing event, and the user may be installing the watch app right now. */
const WATCH_STATUS_POLL_INTERVAL_MS = 3 * SECOND_MS;

interface CommandActions {
  /** Runs `command` through the handler that serves Siri and the watch. */
  runCommand: (command: Command) => Promise<Reply>;
  /** Resolves to false where the launcher cannot pin a shortcut. */
  pinShortcut: (action: ShortcutAction) => Promise<boolean>;
  /** A command that runs outside the app cannot show the system's prompt. */
  requestMissingAccess: (metric: MetricDef) => Promise<void>;
}

interface WatchActions {
  /** Requests read access, and adds the metric after the others. */
  addMetric: (metricKey: MetricKey) => Promise<void>;
  removeMetric: (metricKey: MetricKey) => Promise<void>;
  /** The system shows its prompt once, so a second request opens its settings. */
  requestAccess: (metric: MetricDef) => Promise<void>;
}

export function useCommandActions(): CommandActions {
  const { runCommand, services } = useRuntime();
  const { healthStore } = useSyncContext();

  return {
    runCommand,
    pinShortcut: (action) => services.companionBridge.pinShortcut(createLauncherShortcut(action)),
    async requestMissingAccess(metric) {
      const status = await healthStore.getAccessStatus(metric, 'read');
      if (status === 'notRequested' || status === 'denied') {
        await healthStore.requestAccess({ read: [metric] });
      }
    },
  };
}

export function useWatchActions(): WatchActions {
  const { preferenceStore } = useRuntime();
  const { healthStore, engine } = useSyncContext();

  return {
    async addMetric(metricKey) {
      await healthStore.requestAccess({ read: [getMetric(metricKey)] });
      await preferenceStore.commitChange(({ watchMetrics }) => ({
        watchMetrics: [...union(watchMetrics, [metricKey])].slice(0, MAX_WATCH_METRIC_COUNT),
      }));
    },

    removeMetric: (metricKey) =>
      preferenceStore.commitChange(({ watchMetrics }) => ({
        watchMetrics: watchMetrics.filter((key) => key !== metricKey),
      })),

    async requestAccess(metric) {
      const status = await healthStore.getAccessStatus(metric, 'read');
      if (status !== 'notRequested') return healthStore.openSettings();
      await healthStore.requestAccess({ read: [metric] });
      await engine.syncMetrics([metric.key]);
    },
  };
}

/** Returns null until the first snapshot has been created. */
export function useWatchSnapshot(): WatchSnapshot | null {
  return useStore(useRuntime().watchSnapshotStore);
}

export function useWatchStatus(): WatchStatus | undefined {
  const { companionBridge } = useRuntime().services;
  return useContextQuery({
    queryKey: ['watchStatus'],
    queryFn: () => companionBridge.getWatchStatus(),
    staleTime: 0,
    refetchInterval: WATCH_STATUS_POLL_INTERVAL_MS,
  }).data;
}
