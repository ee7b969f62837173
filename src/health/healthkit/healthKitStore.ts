import { isHealthDataAvailable } from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import type { HealthStore } from '@/health/HealthStore';
import { combineStopFunctions } from '@/scheduling/subscriptions';
import type { Clock } from '@/time/clock';

import { getAccessStatus, getObservedIdentifiers, requestAccess, supportsMetric } from './access';
import { ChangeObserver } from './ChangeObserver';
import { throwStoreError, throwWriteError } from './errors';
import { queryLatestSample, querySamples } from './samples';
import { queryStatistics } from './statistics';
import { queryWorkouts } from './workouts';
import { deleteSamples, writeSamples } from './writes';

/** Access is changed in the Health app; this app's page in Settings does not list it. */
const HEALTH_APP_URL = 'x-apple-health://';

export function createHealthKitStore({ clock }: { clock: Clock }): HealthStore {
  const changeObserver = new ChangeObserver();

  return {
    getAvailability: async () => (isHealthDataAvailable() ? 'available' : 'missing'),
    supportsMetric,
    getAccessStatus: (metric, accessType) =>
      getAccessStatus(metric, accessType).catch(throwStoreError),
    supportsBackgroundAccess: () => true,
    // Read access covers the background; HealthKit has no separate permission.
    hasBackgroundAccess: async () => true,
    requestAccess: (request) =>
      requestAccess(request)
        .then(() => changeObserver.restartQueries())
        .catch(throwStoreError),
    async openSettings() {
      await openURL(HEALTH_APP_URL).catch(throwStoreError);
    },

    querySamples: (metric, since, query) =>
      querySamples(metric, since, query).catch(throwStoreError),
    queryLatestSample: (metric, query) => queryLatestSample(metric, query).catch(throwStoreError),
    queryStatistics: (metric, query) =>
      queryStatistics(metric, query, clock.getTimeZone()).catch(throwStoreError),
    queryWorkouts: (since) => queryWorkouts(since).catch(throwStoreError),
    // HealthKit has no quota, and hides changes of read access, so every run reads every metric.
    getRevisions: async () => ({}),
    clearRevisions: async () => {},
    writeSamples: (metric, writes) => writeSamples(metric, writes).catch(throwWriteError),
    deleteSamples: (metric, syncIdentifiers) =>
      deleteSamples(metric, syncIdentifiers).catch(throwStoreError),

    subscribeToChanges: (metric, callback) =>
      combineStopFunctions(
        getObservedIdentifiers(metric).map((identifier) =>
          changeObserver.addSubscriber(identifier, callback),
        ),
      ),
    setBackgroundDelivery(metrics) {
      const identifiers = new Set(metrics.flatMap(getObservedIdentifiers));
      return changeObserver.setBackgroundTypes([...identifiers]).catch(throwStoreError);
    },
  };
}
