import type { Reply } from '@/commands/commandSchema';
import type { WatchSnapshot } from '@/commands/watchSnapshotSchema';
import type { MetricKey } from '@/metrics/catalog';
import type { Workout } from '@/metrics/workouts';
import type { Runtime } from '@/runtime/runtime';
import type { NotificationPermission, PowerRestriction } from '@/runtime/Services';
import type { Interval } from '@/time/intervals';

import type { SampleInput, WrittenSample } from '../test/support/FakeHealthStore';
import type { DevServices } from './devServices';
import type { FakePurchaseOutcome } from './fakes/FakeBilling';
import { listKeychainKeys } from './fakes/fakeKeychain';

type WithIsoTimes<Sample> = Omit<Sample, 'startTime' | 'endTime'> & {
  startTime: string;
  endTime: string;
};

/** Controls the stand-ins from the dev panel and from Playwright. Values are in catalog units. */
export interface DevControls {
  runtime: Runtime;
  services: DevServices;
  addSample: (sample: WithIsoTimes<SampleInput>) => void;
  addWorkout: (workout: WithIsoTimes<Workout>) => void;
  clearSamples: () => void;
  getWrittenSamples: () => WithIsoTimes<WrittenSample>[];
  setAccessDenied: (metricKey: MetricKey, isDenied: boolean) => void;
  setDeviceLocked: (isLocked: boolean) => void;
  /** Gives the health store the metrics and the write list of Health Connect. */
  setAndroidMetrics: (isEnabled: boolean) => void;
  setBackgroundAccess: (isGranted: boolean) => void;
  setPowerRestriction: (restriction: PowerRestriction, isActive: boolean) => void;
  setNotificationPermission: (permission: NotificationPermission) => void;
  setOffline: (isOffline: boolean) => void;
  setPurchaseOutcome: (outcome: FakePurchaseOutcome) => void;
  /** Sets the state of the store account, as Restore finds it. */
  setProOwned: (isOwned: boolean) => void;
  runBackgroundTask: () => Promise<void>;
  runCommand: (command: unknown) => Promise<Reply>;
  getWatchSnapshot: () => WatchSnapshot | null;
  getSecureStorageKeys: () => Promise<string[]>;
}

declare global {
  var devControls: DevControls;
}

function parseInterval({ startTime, endTime }: WithIsoTimes<Interval>): Interval {
  return { startTime: Date.parse(startTime), endTime: Date.parse(endTime) };
}

export function createDevControls(services: DevServices, runtime: Runtime): DevControls {
  const { healthStore, billing, networkMonitor, backgroundScheduler, companionBridge } = services;

  /** On a phone, the app reads a system setting again when the user returns from changing it. */
  function reloadSystemSettings(): void {
    void runtime.queryClient.invalidateQueries();
  }

  return {
    runtime,
    services,
    addSample(sample) {
      healthStore.addSample({ ...sample, ...parseInterval(sample) });
    },
    addWorkout: (workout) => healthStore.addWorkout({ ...workout, ...parseInterval(workout) }),
    clearSamples: () => healthStore.clearSamples(),
    getWrittenSamples: () =>
      healthStore.getWrittenSamples().map(({ startTime, endTime, ...sample }) => ({
        ...sample,
        startTime: new Date(startTime).toISOString(),
        endTime: new Date(endTime).toISOString(),
      })),
    setAccessDenied: (metricKey, isDenied) => healthStore.setAccessDenied(metricKey, isDenied),
    setDeviceLocked: (isLocked) => healthStore.setDeviceLocked(isLocked),
    setAndroidMetrics(isEnabled) {
      healthStore.setAndroidMetrics(isEnabled);
      reloadSystemSettings();
    },
    setBackgroundAccess(isGranted) {
      healthStore.setBackgroundAccess(isGranted);
      reloadSystemSettings();
    },
    setPowerRestriction(restriction, isActive) {
      services.powerRestrictions.setRestriction(restriction, isActive);
      reloadSystemSettings();
    },
    setNotificationPermission(permission) {
      services.notifier.permission = permission;
      reloadSystemSettings();
    },
    setOffline: (isOffline) => networkMonitor.setNetwork(isOffline ? 'offline' : 'homeWifi'),
    setPurchaseOutcome(outcome) {
      billing.purchaseOutcome = outcome;
    },
    setProOwned(isOwned) {
      billing.ownership = isOwned ? 'owned' : 'notOwned';
    },
    runBackgroundTask: () => backgroundScheduler.runTask(),
    runCommand: (command) => companionBridge.runCommand(command),
    getWatchSnapshot: () => companionBridge.watchSnapshot,
    getSecureStorageKeys: listKeychainKeys,
  };
}
