import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers';

import type { BindingSettings } from '@/bindings/settings';
import type { SystemLocale } from '@/i18n/languages';
import { METRIC_KEYS, type MetricKey, METRICS } from '@/metrics/catalog';
import type { SensorKey } from '@/metrics/sensors';
import { createRuntime, type Runtime } from '@/runtime/runtime';
import { isPushEnabled } from '@/stores/metricStore';
import type { SyncTrigger } from '@/stores/statusStore';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

import { FakeBackgroundScheduler } from '../../dev/fakes/FakeBackgroundScheduler';
import { FakeBilling } from '../../dev/fakes/FakeBilling';
import { FakeCompanionBridge } from '../../dev/fakes/FakeCompanionBridge';
import { FAKE_DEVICE_INFO } from '../../dev/fakes/fakeDeviceInfo';
import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import { FakeNotifier } from '../../dev/fakes/FakeNotifier';
import { FakePowerRestrictions } from '../../dev/fakes/FakePowerRestrictions';
import type { FakeHub } from '../../dev/hub/FakeHub';
import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { FakeAppState } from './FakeAppState';
import { FakeClock } from './FakeClock';
import { FakeHealthStore } from './FakeHealthStore';
import { FakeStorage } from './FakeStorage';
import type { Transport } from './transports';

export const METRIC_LOCALE: SystemLocale = {
  languageTag: 'en-US',
  languageCode: 'en',
  regionCode: 'US',
  measurementSystem: 'metric',
  uses24HourClock: true,
};

export const SCALE_BINDING: BindingSettings = {
  id: 'scale',
  name: 'Bathroom scale',
  entityId: 'sensor.scale_weight',
  diastolicEntityId: null,
  metricKey: 'weight',
  sourceUnit: 'kg',
  factor: 1,
  offset: 0,
  acceptedRange: null,
  enabled: true,
};

/** Shared by all instances, so that two phones have different installation IDs. */
let uuidCount = 0;

/** A real runtime over fake services, which talks to `hub` over HTTP. */
export class TestApp {
  readonly hub: FakeHub;
  readonly clock = new FakeClock();
  readonly healthStore = new FakeHealthStore(this.clock);
  readonly billing = new FakeBilling();
  readonly networkMonitor = new FakeNetworkMonitor();
  readonly appState = new FakeAppState();
  readonly backgroundScheduler = new FakeBackgroundScheduler();
  readonly companionBridge = new FakeCompanionBridge(this.clock);
  readonly notifier = new FakeNotifier(this.clock);
  readonly powerRestrictions = new FakePowerRestrictions();
  secureStorage = new FakeStorage();
  keyValueStorage = new FakeStorage();
  locales = [METRIC_LOCALE];
  transport: Transport = 'states';
  token = ADMIN_TOKEN;
  runtime: Runtime;

  constructor(hub: FakeHub) {
    this.hub = hub;
    this.runtime = this.createRuntime();
  }

  get context() {
    const { context } = this.runtime.contextStore.getState();
    if (!context) throw new Error('The runtime has no active context');
    return context;
  }

  /** Ends the process without a chance to save, and creates a runtime that has not loaded yet. */
  async restartProcess() {
    const deadStorages = [this.secureStorage, this.keyValueStorage];
    this.secureStorage = new FakeStorage(this.secureStorage.items);
    this.keyValueStorage = new FakeStorage(this.keyValueStorage.items);
    for (const storage of deadStorages) storage.canWrite = false;
    await this.runtime.contextStore.getState().context?.stopContext();

    this.clock.cancelTimers();
    for (const service of [this.healthStore, this.billing, this.networkMonitor, this.appState]) {
      service.removeSubscriptions();
    }
    this.runtime = this.createRuntime();
  }

  /** Restarts the process and waits for its first sync run. */
  async relaunchApp() {
    await this.restartProcess();
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    const context = await this.runtime.waitForContext();
    let isIdle = false;
    const idleEvent = context.waitUntilIdle().then(() => (isIdle = true));
    // The demo hub's latency is a timer on the fake clock.
    while (context.mode === 'demo') {
      await new Promise((resolve) => setImmediate(resolve));
      if (isIdle) break;
      this.clock.advanceTime(50);
    }
    await idleEvent;
  }

  async acceptDisclaimer() {
    await this.runtime.waitForContext();
    await this.runtime.preferenceStore.commitChange(() => ({
      disclaimerAcceptedAt: this.clock.getTime(),
    }));
  }

  async startDemoMode() {
    await this.acceptDisclaimer();
    await this.runtime.setDemoMode(true);
    await this.waitUntilIdle();
  }

  /** Tests and saves the connection, which leaves the app on Health permissions. */
  async startSetup(token = this.token, baseUrl = this.hub.url) {
    await this.acceptDisclaimer();
    await this.runtime.connectHub({ kind: 'local', baseUrl, token });
  }

  /** Sets up `transport`, enables `metricKeys`, and waits for the first sync run. */
  async finishSetup(metricKeys: readonly MetricKey[]) {
    if (this.transport === 'device') {
      const conflict = await this.runtime.addDevice();
      if (conflict) throw new Error(`Cannot add the device: conflict=${JSON.stringify(conflict)}`);
    }
    await this.runtime.completeSetup(metricKeys);
    await this.waitUntilIdle();
  }

  /** Goes through the whole setup, and clears the request log. */
  async connectHub(metricKeys: readonly MetricKey[] = [], baseUrl = this.hub.url) {
    await this.startSetup(this.token, baseUrl);
    await this.finishSetup(metricKeys);
    this.hub.clearRequests();
  }

  async buyPro() {
    await this.runtime.buyPro();
    await this.waitUntilIdle();
  }

  async revokePro() {
    this.billing.ownership = 'revoked';
    await this.runtime.refreshEntitlement();
    await this.waitUntilIdle();
  }

  /** Saves the scale's binding with `overrides`, and waits for its first pull. */
  async saveBinding(overrides: Partial<BindingSettings> = {}) {
    const conflict = await this.context.bindings.saveBinding({ ...SCALE_BINDING, ...overrides });
    await this.waitUntilIdle();
    return conflict;
  }

  /** Adds a sample that ends now. Returns a function that deletes it. */
  addSample(metricKey: MetricKey, value: number) {
    const now = this.clock.getTime();
    return this.healthStore.addSample({ metricKey, value, startTime: now, endTime: now });
  }

  /** Gives each of the 38 metrics a plausible reading that ends now. */
  addReadingForEveryMetric() {
    const endTime = this.clock.getTime();
    for (const { key, category, plausibleRange } of METRICS) {
      if (category !== 'sleep') {
        this.healthStore.addSample({
          metricKey: key,
          value: plausibleRange.min + 1,
          startTime: endTime - MINUTE_MS,
          endTime,
        });
      }
    }
    this.healthStore.addSample({
      metricKey: 'sleep_duration',
      value: 180,
      startTime: endTime - 3 * HOUR_MS,
      endTime,
      sleepStage: 'deep',
    });
  }

  /** Advances the clock and waits for the sync runs that its timers start. */
  async advanceTime(durationMs: number) {
    this.clock.advanceTime(durationMs);
    await this.waitUntilIdle();
  }

  async runSync(trigger: SyncTrigger = 'manual') {
    await this.context.engine.runSync(trigger);
    await this.context.engine.waitUntilIdle();
    return this.getStatus();
  }

  getStatus() {
    return this.context.status.getStatus();
  }

  /** Returns the recorded sync runs, newest first. */
  getRuns() {
    return this.context.runHistory.store.getState().entries ?? [];
  }

  getHubState(sensorKey: SensorKey) {
    return this.hub.getEntity(`sensor.health_${sensorKey}`)?.state;
  }

  getSetting(metricKey: MetricKey) {
    const state = this.context.metricStore.getState();
    return { pushEnabled: isPushEnabled(state, metricKey), entityId: state.entityIds[metricKey] };
  }

  getPendingPush(sensorKey: SensorKey) {
    return this.context.pushQueue.getState().pushes[sensorKey];
  }

  getPendingMetricKeys() {
    return METRIC_KEYS.filter((key) => this.getStatus().pushStatuses[key] === 'pending');
  }

  getLogEntries() {
    return this.context.log.store.getState().entries ?? [];
  }

  /** Returns the requests that set states, without those for only the last sync sensor. */
  getPushRequests() {
    return this.hub.requests.filter(({ method, path, webhook }) => {
      if (webhook?.type !== 'update_sensor_states') {
        return method === 'POST' && path.startsWith('/api/states/') && !path.endsWith('_last_sync');
      }
      const sensors = webhook.data as { unique_id: string; attributes?: object }[];
      return sensors.some((sensor) => sensor.attributes && sensor.unique_id !== 'last_sync');
    });
  }

  private createRuntime() {
    return createRuntime({
      healthStore: this.healthStore,
      billing: this.billing,
      secureStorage: this.secureStorage,
      keyValueStorage: this.keyValueStorage,
      networkMonitor: this.networkMonitor,
      appState: this.appState,
      backgroundScheduler: this.backgroundScheduler,
      companionBridge: this.companionBridge,
      notifier: this.notifier,
      powerRestrictions: this.powerRestrictions,
      deviceInfo: FAKE_DEVICE_INFO,
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
      clock: this.clock,
      getLocales: () => this.locales,
      createUuid: () => `uuid-${++uuidCount}`,
    });
  }
}
