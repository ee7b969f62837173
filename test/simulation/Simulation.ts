import { setImmediate } from 'node:timers/promises';

import type { Command, Reply } from '@/commands/commandSchema';
import { HubError } from '@/hub/HubError';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';

import type { FakeHub } from '../../dev/hub/FakeHub';
import { startFakeHub } from '../../dev/hub/startFakeHub';
import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { FakeClock } from '../support/FakeClock';
import { TestApp } from '../support/TestApp';
import type { Transport } from '../support/transports';
import { waitUntil } from '../support/waitUntil';
import type { SimulationEvent } from './events';
import { ReadingModel, SAMPLED_METRIC_KEYS, type SampledMetricKey } from './ReadingModel';
import { SimulatedHub } from './SimulatedHub';

/** The app trusts a loopback address, so the test resolves this local name to loopback. */
export const HUB_HOST_NAME = 'homeassistant.local';

const MAX_FOLLOW_UP_RUN_COUNT = 3;

/** Starts a hub and an app that has Pro, is connected and has two bindings. */
export async function startSimulation(transport: Transport) {
  // The app owns the clock, and can be created only after the hub has started.
  let getHubTime = () => new FakeClock().getTime();
  const simulation = new Simulation(await startFakeHub({ getTime: () => getHubTime() }), transport);
  getHubTime = () => simulation.getHubTime();

  await simulation.app.waitUntilIdle();
  await simulation.applyEvent({ type: 'setProRevoked', isRevoked: false });
  await simulation.applyEvent({ type: 'connectHub' });
  return simulation;
}

/** Applies events to a real runtime, and records what the invariants compare it with. */
export class Simulation {
  readonly app: TestApp;
  readonly hub: SimulatedHub;
  readonly readings: ReadingModel;
  readonly deniedMetricKeys = new Set<SampledMetricKey>();
  /** The metrics that "Push metric" was asked for since their push was turned off. */
  readonly oneOffMetricKeys = new Set<SampledMetricKey>();
  /** A new total counts from the hub's value, so it can repeat an increase that a crash undid. */
  recountedIncrease = 0;
  /** The weights that a new binding could not recognize as already written. */
  readonly repeatableWeights: number[] = [];
  /** The values of the bound sensors since the bindings were last deleted or paused. */
  boundValues: number[] = [];
  /** The reply to the last event, if that was a command. */
  reply: Reply | null = null;
  isDeviceLocked = false;
  /** How far the phone's clock is ahead of the hub's. */
  private clockOffsetMs = 0;
  /** The weights that a crash restored, and to which a later restart gave a new time. */
  private readonly redatedWeights: number[] = [];
  private hasProcessEnded = false;
  private sampleCount = 0;

  constructor(hub: FakeHub, transport: Transport) {
    this.app = new TestApp(hub);
    this.app.transport = transport;
    this.hub = new SimulatedHub(hub);
    this.readings = new ReadingModel(this.app.clock);
  }

  getHubTime() {
    return this.app.clock.getTime() - this.clockOffsetMs;
  }

  /** Returns the values that the bindings wrote, by ascending sample time. */
  listWrittenValues(metricKey: 'weight' | 'water') {
    const samples = this.app.healthStore.getWrittenSamples();
    return samples.filter((sample) => sample.metricKey === metricKey).map(({ value }) => value);
  }

  /** Applies `event` and waits for the sync runs that it causes. */
  async applyEvent(event: SimulationEvent) {
    this.reply = null;
    try {
      await this.executeEvent(event);
    } catch (error) {
      // An action may reject while storage or the hub fails; the user then sees an error.
      const isExpected =
        error instanceof HubError || /StorageError|Cannot (write|remove) key/.test(String(error));
      if (!isExpected) throw error;
    }
    await this.waitUntilSettled();
    if (this.hasProcessEnded) {
      this.hasProcessEnded = false;
      this.reply = null;
      await this.app.restartProcess();
      await this.waitUntilSettled();
    }
  }

  /** Ends every fault, and leaves the app connected, with Pro and both bindings. */
  async stopFaults() {
    this.app.keyValueStorage.interceptWrite = undefined;
    await this.applyEvent({ type: 'setStorageFull', isFull: false });
    await this.applyEvent({ type: 'setHubFault', fault: null });
    await this.applyEvent({ type: 'setProRevoked', isRevoked: false });
    await this.applyEvent({ type: 'connectHub' });
    // Offline, these start no request, so one sync run has to recover from all of them.
    await this.applyEvent({ type: 'setOffline', isOffline: true });
    await this.applyEvent({ type: 'setClockOffset', offsetMs: 0 });
    await this.applyEvent({ type: 'setDeviceLocked', isLocked: false });
    await this.applyEvent({ type: 'setForeground', isForeground: true });
    for (const metricKey of this.deniedMetricKeys) {
      await this.applyEvent({ type: 'setAccessDenied', metricKey, isDenied: false });
    }
    await this.applyEvent({ type: 'changeSensors' });
    await this.applyEvent({ type: 'setOffline', isOffline: false });
    // Only the user ends a pause or repeats a push that the hub has refused.
    if (['unauthorized', 'failed'].includes(this.app.getStatus().code)) {
      await this.applyEvent({ type: 'runSync', trigger: 'manual' });
    }
  }

  private async executeEvent(event: SimulationEvent) {
    const { app, hub, readings } = this;
    switch (event.type) {
      case 'addSample':
        return this.addSample(event.metricKey, event.value, event.ageMs);
      case 'deleteSample':
        return readings.samples.splice(-1 - event.indexFromEnd, 1)[0]?.deleteSample();
      case 'setAccessDenied':
        this.deniedMetricKeys[event.isDenied ? 'add' : 'delete'](event.metricKey);
        return app.healthStore.setAccessDenied(event.metricKey, event.isDenied);

      case 'changeSensors':
        await this.advanceTime(2 * MINUTE_MS);
        this.boundValues.push(++hub.sensorValue);
        return hub.setSensorStates(String(hub.sensorValue));
      case 'setHubFault':
        // REST states cannot tell the hub from another host on a home network.
        return (
          (event.fault !== 'otherHost' || app.transport === 'device') && hub.setFault(event.fault)
        );
      case 'restartHub':
        return this.restartHub();
      case 'crashHub':
        await this.advanceTime(2 * MINUTE_MS);
        return hub.restart('crash');

      case 'advanceTime':
        return app.clock.advanceTime(event.durationMs);
      case 'setClockOffset':
        app.clock.advanceTime(event.offsetMs - this.clockOffsetMs);
        this.clockOffsetMs = event.offsetMs;
        return readings.recordClockSetting();
      case 'setTimeZone':
        app.clock.setTimeZone(event.timeZone);
        return readings.recordClockSetting();
      case 'setDeviceLocked':
        this.isDeviceLocked = event.isLocked;
        return app.healthStore.setDeviceLocked(event.isLocked);
      case 'setOffline':
        return app.networkMonitor.setNetwork(event.isOffline ? 'offline' : 'homeWifi');
      case 'setStorageFull':
        app.keyValueStorage.canWrite = !event.isFull;
        return;
      case 'setForeground':
        return app.appState.setForeground(event.isForeground);
      case 'scheduleProcessDeath':
        return this.scheduleProcessDeath(event.writeCount, event.isWriteApplied);

      case 'runSync':
        readings.recordSync();
        return void app.context.engine.runSync(event.trigger);
      case 'runSyncCommand':
        readings.recordSync();
        return this.runCommand({ name: 'runSync' });
      case 'runPushCommand':
        this.oneOffMetricKeys.add(event.metricKey);
        return this.runCommand({ name: 'pushMetric', metricKey: event.metricKey });
      case 'setPushEnabled':
        return this.setPushEnabled(event.metricKey, event.isEnabled);
      case 'setProRevoked':
        app.billing.ownership = event.isRevoked ? 'revoked' : 'owned';
        return app.runtime.restorePurchases();
      case 'setDemoMode':
        return event.isOn !== (app.context.mode === 'demo') && app.runtime.setDemoMode(event.isOn);
      case 'disconnectDuringRun':
        return this.disconnectDuringRun();
      case 'connectHub':
        return this.completeConnection();
    }
  }

  /** The demo hub responds only as the clock advances, so its run stays active across events. */
  private async waitUntilSettled() {
    const { app } = this;
    this.hub.saveStatesIfDue(this.getHubTime());
    const { mode } = await app.runtime.waitForContext();
    // The run for a change notification starts within a second, and a pull causes another.
    for (let runCount = 0; runCount < MAX_FOLLOW_UP_RUN_COUNT; runCount += 1) {
      app.clock.advanceTime(SECOND_MS);
      await setImmediate();
      if (mode !== 'demo') await app.waitUntilIdle();
      if (!app.getStatus().isSyncing) break;
    }
    await app.runtime.waitForWatchSnapshot();
    this.readings.recordClockState();
    if (!this.hasActiveBindings()) this.boundValues = [];
  }

  private async advanceTime(durationMs: number) {
    this.app.clock.advanceTime(durationMs);
    await this.waitUntilSettled();
  }

  private hasActiveBindings() {
    const { mode, bindingStore, isAllowed } = this.app.context;
    // A Disconnect that the process did not finish can have deleted them behind the demo.
    if (mode === 'demo') return this.app.keyValueStorage.items.has('vitalume.bindings');
    return isAllowed('bindings') && bindingStore.getState().bindings.length === 2;
  }

  /** The bound sensors are unavailable until their integration has started. */
  private async restartHub() {
    const { state } = this.app.hub.getEntity('sensor.scale')!;
    this.hub.restart('restart');
    this.hub.setSensorStates('unavailable');
    await this.advanceTime(2 * MINUTE_MS);
    this.hub.setSensorStates(state);
    if (Number(state) < this.hub.sensorValue) this.redatedWeights.push(Number(state));
  }

  private addSample(metricKey: SampledMetricKey, value: number, ageMs: number) {
    // Subtracting the count makes each time unique, so that one sample is the latest.
    const time = this.app.clock.getTime() - ageMs - ++this.sampleCount;
    const deleteSample = this.app.healthStore.addSample({
      metricKey,
      value,
      startTime: time,
      endTime: time,
    });
    this.readings.samples.push({ metricKey, value, time, deleteSample });
  }

  private async runCommand(command: Command) {
    if (this.app.context.mode === 'demo') return;
    this.reply = await this.app.companionBridge.runCommand(command);
  }

  private async setPushEnabled(metricKey: SampledMetricKey, isEnabled: boolean) {
    const { mode, metrics } = this.app.context;
    if (mode !== 'connected') return;
    const wasEnabled = this.app.getSetting(metricKey).pushEnabled;
    await (isEnabled ? metrics.enablePushes([metricKey]) : metrics.disablePushes([metricKey]));
    if (wasEnabled) this.oneOffMetricKeys.delete(metricKey);
  }

  /** Ends the process during the storage write that follows `writeCount` others. */
  private scheduleProcessDeath(writeCount: number, isWriteApplied: boolean) {
    const { keyValueStorage, secureStorage } = this.app;
    let remainingCount = writeCount;
    keyValueStorage.interceptWrite = (applyWrite) => {
      if (remainingCount-- > 0) return applyWrite();
      if (isWriteApplied) applyWrite();
      this.hasProcessEnded = true;
      keyValueStorage.canWrite = false;
      secureStorage.canWrite = false;
      void this.app.context.stopContext();
      throw new Error('Cannot write key: the process has ended');
    };
  }

  private async disconnectDuringRun() {
    const { hub, context, runtime } = this.app;
    const releaseRequests = hub.holdRequests();
    const requestCount = hub.requests.length;
    let hasRunEnded = context.mode === 'demo';
    void context.engine.runSync('backgroundTask').then(() => (hasRunEnded = true));
    await waitUntil(() => hasRunEnded || hub.requests.length > requestCount);
    const disconnection = runtime.disconnectHub();
    releaseRequests();
    await disconnection;
  }

  /** Performs the steps of connecting and binding that are missing. */
  private async completeConnection() {
    const { app } = this;
    // Test has no secret with which to recognize the hub, so users connect at home.
    if (this.hub.otherHub) return;
    if (app.context.mode === 'demo') await app.runtime.setDemoMode(false);
    if (app.context.mode !== 'connected' || !app.getSetting('water').pushEnabled) {
      app.networkMonitor.setNetwork('homeWifi');
      await app.startSetup(ADMIN_TOKEN, app.hub.url.replace('127.0.0.1', HUB_HOST_NAME));
      await app.waitUntilIdle();
      // After a Disconnect the hub still has the sensors, and the user answers "They're mine".
      if (app.transport === 'device') await app.runtime.addDevice(true);
      else await app.context.household.claimEntities();
      await app.runtime.completeSetup([...SAMPLED_METRIC_KEYS, 'water']);
    }
    if (app.context.bindingStore.getState().bindings.length === 2) return;
    this.recountedIncrease += this.hub.maxLostIncrease;
    const weights = this.listWrittenValues('weight');
    // A clock that was behind dated these before an older weight.
    const misdatedWeights = weights.filter((weight) => weight > weights.at(-1)!);
    this.repeatableWeights.push(...misdatedWeights, ...this.redatedWeights);
    await app.saveBinding({ entityId: 'sensor.scale' });
    await app.saveBinding({
      id: 'bottle',
      entityId: 'sensor.bottle',
      metricKey: 'water',
      sourceUnit: 'mL',
    });
  }
}
