import { initialize } from 'react-native-health-connect';

import type { HealthStore } from '@/health/HealthStore';
import type { AppStateMonitor } from '@/scheduling/AppStateMonitor';
import type { Clock } from '@/time/clock';

import { AccessManager } from './AccessManager';
import { getAvailability, openSettings } from './availability';
import { ChangePoller } from './ChangePoller';
import { convertError } from './errors';
import { getMapping, supportsMetric } from './getMapping';
import { queryLatestSample, querySamples } from './querySamples';
import { queryStatistics } from './queryStatistics';
import { writeSample } from './writeSample';

interface Options {
  clock: Clock;
  appState: AppStateMonitor;
  /** This app's application ID, which identifies the records that it wrote. */
  packageName: string;
}

export function createHealthConnectStore({ clock, appState, packageName }: Options): HealthStore {
  const accessManager = new AccessManager(appState);
  const changePoller = new ChangePoller({ clock, appState, accessManager, initializeClient });
  let isInitialized = false;

  /** Fails until Health Connect is installed, so a failure is not cached. */
  async function initializeClient(): Promise<void> {
    isInitialized ||= await initialize();
  }

  function throwReadError(error: unknown): never {
    throw convertError(error, appState.isInForeground() ? 'read' : 'backgroundRead');
  }

  function callClient<Result>(request: () => Promise<Result>): Promise<Result> {
    return initializeClient().then(request).catch(throwReadError);
  }

  return {
    getAvailability: () => getAvailability().catch(throwReadError),
    supportsMetric,
    getAccessStatus: (metric, accessType) =>
      callClient(() => accessManager.getAccessStatus(metric, accessType)),
    hasBackgroundAccess: () => callClient(() => accessManager.hasBackgroundAccess()),
    requestAccess: (request) => callClient(() => accessManager.requestAccess(request)),
    openSettings: () => openSettings().catch(throwReadError),

    querySamples: (metric, since, filter) =>
      callClient(() => querySamples({ ...filter, metric, packageName }, since)),
    queryLatestSample: (metric, filter) =>
      callClient(() => queryLatestSample({ ...filter, metric, packageName })),
    queryStatistics: (metric, query) =>
      callClient(() => queryStatistics({ ...query, metric, packageName }, clock)),
    async writeSample(metric, measurement, metadata) {
      try {
        await initializeClient();
        await writeSample(metric, measurement, metadata);
      } catch (error) {
        throw convertError(error, 'write');
      }
    },

    subscribeToChanges(metric, callback) {
      if (!supportsMetric(metric, 'read')) return () => {};
      return changePoller.addSubscriber(getMapping(metric).recordType, callback);
    },
    // Health Connect cannot launch an app; the periodic background task reads it instead.
    setBackgroundDelivery: async () => {},
  };
}
