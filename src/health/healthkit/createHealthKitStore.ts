import { isHealthDataAvailable } from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import type { HealthStore } from '@/health/HealthStore';
import type { Clock } from '@/time/clock';

import { getAccessStatus, requestAccess, supportsMetric } from './access';
import { ChangeObserver } from './ChangeObserver';
import { throwStoreError, throwWriteError } from './errors';
import { MAPPING_TABLE } from './mappingTable';
import { queryLatestSample, querySamples } from './querySamples';
import { queryStatistics } from './queryStatistics';
import { writeSample } from './writeSample';

/** Access is changed in the Health app; this app's page in Settings does not list it. */
const HEALTH_APP_URL = 'x-apple-health://';

export function createHealthKitStore({ clock }: { clock: Clock }): HealthStore {
  const changeObserver = new ChangeObserver();

  return {
    getAvailability: async () => (isHealthDataAvailable() ? 'available' : 'missing'),
    supportsMetric,
    getAccessStatus: (metric, accessType) =>
      getAccessStatus(metric, accessType).catch(throwStoreError),
    // Read access covers the background; HealthKit has no separate permission.
    hasBackgroundAccess: async () => true,
    requestAccess: (request) =>
      requestAccess(request)
        .then(() => changeObserver.restartQueries())
        .catch(throwStoreError),
    async openSettings() {
      await openURL(HEALTH_APP_URL).catch(throwStoreError);
    },

    querySamples: (metric, since, filter) =>
      querySamples(metric, since, filter).catch(throwStoreError),
    queryLatestSample: (metric, filter) => queryLatestSample(metric, filter).catch(throwStoreError),
    queryStatistics: (metric, query) =>
      queryStatistics(metric, query, clock.getTimeZone()).catch(throwStoreError),
    writeSample: (metric, measurement, metadata) =>
      writeSample(metric, measurement, metadata).catch(throwWriteError),

    subscribeToChanges(metric, callback) {
      if (!supportsMetric(metric, 'read')) return () => {};
      return changeObserver.addSubscriber(MAPPING_TABLE[metric.key].identifier, callback);
    },
    setBackgroundDelivery(metrics) {
      const identifiers = metrics
        .filter((metric) => supportsMetric(metric, 'read'))
        .map((metric) => MAPPING_TABLE[metric.key].identifier);
      return changeObserver.setBackgroundTypes([...new Set(identifiers)]).catch(throwStoreError);
    },
  };
}
