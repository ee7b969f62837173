import { openURL } from 'expo-linking';
import {
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { AccessType, HealthStore, HealthStoreAvailability } from '@/health/HealthStore';
import { getMetric, type MetricDef, type MetricKey } from '@/metrics/catalog';

import { AccessManager, type AccessManagerOptions } from './AccessManager';
import { ChangePoller } from './ChangePoller';
import { ChangeTracker, type ChangeTrackerOptions } from './ChangeTracker';
import { convertError } from './errors';
import { getMapping, MAPPING_TABLE } from './mappingTable';
import { deleteSamples, queryLatestSample, querySamples, writeSamples } from './samples';
import { queryStatistics } from './statistics';
import { queryWorkouts } from './workouts';

const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

/** Before Android 14, `outdated` also covers a Health Connect app that is not installed. */
async function getAvailability(): Promise<HealthStoreAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'outdated';
    default:
      return 'missing';
  }
}

async function openSettings(): Promise<void> {
  if ((await getAvailability()) === 'available') openHealthConnectSettings();
  else await openURL(PLAY_STORE_URL);
}

export function createHealthConnectStore(
  options: AccessManagerOptions & ChangeTrackerOptions,
): HealthStore {
  const { clock, appState, packageName, supportModule } = options;
  const accessManager = new AccessManager(options);
  const changeTracker = new ChangeTracker({
    ...options,
    canReadNow: () => callClient(() => accessManager.canReadNow()),
    getReadableTypes: () => accessManager.getReadableTypes(),
  });
  const changePoller = new ChangePoller({
    clock,
    appState,
    takeChangedTypes: () => changeTracker.takeChangedTypes().catch(throwStoreError),
  });
  let initialization: Promise<boolean> | null = null;

  function throwStoreError(cause: unknown, accessType: AccessType = 'read'): never {
    const error = convertError(cause, accessType);
    // Health Connect refused what the cached permissions allow.
    if (error !== cause && error.code === 'accessDenied') accessManager.clearCache();
    throw error;
  }

  async function callClient<Result>(
    sendRequest: () => Promise<Result>,
    accessType: AccessType = 'read',
  ): Promise<Result> {
    try {
      await initializeClient();
      return await sendRequest();
    } catch (cause) {
      return throwStoreError(cause, accessType);
    }
  }

  /** Fails until Health Connect is installed, so a failure is not cached. */
  async function initializeClient(): Promise<void> {
    try {
      await (initialization ??= initialize());
    } catch (error) {
      initialization = null;
      throw error;
    }
  }

  function readMetric<Result>(
    metric: MetricDef,
    sendQuery: () => Promise<Result>,
  ): Promise<Result> {
    return callClient(async () => {
      await accessManager.assertReadable(metric);
      return sendQuery();
    });
  }

  async function getRevisions(
    metrics: readonly MetricDef[],
  ): Promise<Partial<Record<MetricKey, string>>> {
    const revisionsByType = await changeTracker.getRevisions();
    const revisions: Partial<Record<MetricKey, string>> = {};
    for (const { key } of metrics) {
      const mapping = MAPPING_TABLE[key];
      const revision = mapping && revisionsByType.get(mapping.recordType);
      if (revision) revisions[key] = revision;
    }
    return revisions;
  }

  return {
    getAvailability: () => getAvailability().catch(throwStoreError),
    supportsMetric: (metric, accessType) => accessManager.supportsMetric(metric, accessType),
    getAccessStatus: (metric, accessType) =>
      callClient(() => accessManager.getAccessStatus(metric, accessType)),
    supportsBackgroundAccess: () => supportModule.hasFeature('background'),
    hasBackgroundAccess: () => callClient(() => accessManager.hasBackgroundAccess()),
    async requestAccess(request) {
      const result = await callClient(() => accessManager.requestAccess(request));
      if (result.hasRequestedHistory) await changeTracker.renewLatestTypes();
      changePoller.notifySubscribers(result.newlyReadableTypes);
    },
    openSettings: () => openSettings().catch(throwStoreError),

    querySamples: (metric, since, query) =>
      readMetric(metric, () => querySamples({ ...query, metric, packageName }, since)),
    queryLatestSample: (metric, query) =>
      readMetric(metric, () => queryLatestSample({ ...query, metric, packageName }, changeTracker)),
    queryStatistics: (metric, query) =>
      readMetric(metric, () => queryStatistics({ ...query, metric, packageName }, clock)),
    queryWorkouts: (since) =>
      readMetric(getMetric('exercise_time'), async () =>
        queryWorkouts(since, await accessManager.getReadableTypes()),
      ),
    getRevisions: (metrics) => getRevisions(metrics).catch(throwStoreError),
    clearRevisions: () => changeTracker.clearCursor(),
    writeSamples: (metric, writes) => callClient(() => writeSamples(metric, writes), 'write'),
    deleteSamples: (metric, syncIdentifiers) =>
      callClient(() => deleteSamples(metric, syncIdentifiers), 'write'),

    subscribeToChanges(metric, callback) {
      if (!accessManager.supportsMetric(metric, 'read')) return () => {};
      return changePoller.addSubscriber(getMapping(metric).recordType, callback);
    },
    // Health Connect cannot launch an app; the periodic background task reads it instead.
    setBackgroundDelivery: async () => {},
  };
}
