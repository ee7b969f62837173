import type { Reply } from '@/commands/commandSchema';
import type { WatchSnapshot } from '@/commands/watchSnapshotSchema';
import type { MetricKey } from '@/metrics/catalog';
import type { Runtime } from '@/runtime/createRuntime';

import type { SampleInput, WrittenSample } from '../test/support/FakeHealthStore';
import type { DevServices } from './createDevServices';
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
  clearSamples: () => void;
  getWrittenSamples: () => WithIsoTimes<WrittenSample>[];
  setAccessDenied: (metricKey: MetricKey, isDenied: boolean) => void;
  setDeviceLocked: (isLocked: boolean) => void;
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

export function createDevControls(services: DevServices, runtime: Runtime): DevControls {
  const { healthStore, billing, networkMonitor, backgroundScheduler, companionBridge } = services;
  return {
    runtime,
    services,
    addSample({ startTime, endTime, ...sample }) {
      healthStore.addSample({
        ...sample,
        startTime: Date.parse(startTime),
        endTime: Date.parse(endTime),
      });
    },
    clearSamples: () => healthStore.clearSamples(),
    getWrittenSamples: () =>
      healthStore.getWrittenSamples().map(({ startTime, endTime, ...sample }) => ({
        ...sample,
        startTime: new Date(startTime).toISOString(),
        endTime: new Date(endTime).toISOString(),
      })),
    setAccessDenied: (metricKey, isDenied) => healthStore.setAccessDenied(metricKey, isDenied),
    setDeviceLocked: (isLocked) => healthStore.setDeviceLocked(isLocked),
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
