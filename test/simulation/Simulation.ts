import { MINUTE_MS, SECOND_MS } from '@/time/durations';

import type { FakeHub } from '../../dev/hub/FakeHub';
import type { SampleInput } from '../support/FakeHealthStore';
import { TestApp } from '../support/TestApp';
import { waitUntil } from '../support/waitUntil';
import type { HUB_FAULTS, SimulationEvent } from './eventArbitrary';

const FORCED_STATUSES: Record<string, number> = {
  unavailable: 503,
  unauthorized: 401,
  rejected: 422,
};

/** Each hub sensor value is unique and at least this, above every value recorded on the phone. */
export const MIN_SENSOR_VALUE = 100;

/** Applies events to a real runtime, and records the phone's samples for the invariants. */
export class Simulation {
  readonly app: TestApp;
  readonly samples: (SampleInput & { deleteSample: () => void })[] = [];
  sensorValue = MIN_SENSOR_VALUE;
  private isProcessDead = false;

  constructor(hub: FakeHub) {
    this.app = new TestApp(hub);
    this.setSensorStates(String(this.sensorValue));
  }

  /** Applies `event` and waits for the sync runs that it causes. */
  async applyEvent(event: SimulationEvent) {
    try {
      await this.executeEvent(event);
    } catch (error) {
      // An action may reject while storage or the hub fails; the user then sees an error.
      if (!/Cannot (write|remove) key|Hub request failed/.test(String(error))) throw error;
    }
    await this.waitUntilSettled();
    if (this.isProcessDead) {
      this.isProcessDead = false;
      await this.app.restartProcess();
      await this.waitUntilSettled();
    }
  }

  /** Ends every fault, and leaves the app connected, with Pro and both bindings. */
  async stopFaults() {
    this.app.keyValueStorage.interceptWrite = undefined;
    await this.applyEvent({ type: 'setStorageFull', isFull: false });
    // Offline, these start no request, so exactly one sync run follows the last fault.
    await this.applyEvent({ type: 'setOffline', isOffline: true });
    await this.applyEvent({ type: 'setHubFault', fault: 'none' });
    await this.applyEvent({ type: 'setDeviceLocked', isLocked: false });
    await this.applyEvent({ type: 'setDemoMode', isOn: false });
    await this.applyEvent({ type: 'setPro', isPro: true });
    await this.applyEvent({ type: 'connectHub' });
    this.app.networkMonitor.networkName = 'homeWifi';
  }

  private async executeEvent(event: SimulationEvent) {
    const { app } = this;
    switch (event.type) {
      case 'addSample': {
        const time = app.clock.getTime() - event.ageMs;
        const sample = {
          metricKey: event.metricKey,
          value: event.value,
          startTime: time,
          endTime: time,
        };
        return this.samples.push({ ...sample, deleteSample: app.healthStore.addSample(sample) });
      }
      case 'deleteSample':
        return this.samples.splice(-1 - event.indexFromEnd, 1)[0]?.deleteSample();
      case 'changeSensors':
        app.clock.advanceTime(2 * MINUTE_MS);
        return this.setSensorStates(String(++this.sensorValue));
      case 'setHubFault':
        return this.setHubFault(event.fault);
      case 'restartHub':
        app.hub.restart();
        this.setSensorStates('unavailable');
        app.clock.advanceTime(2 * MINUTE_MS);
        return this.setSensorStates(String(this.sensorValue));
      case 'runSync':
        return void app.context.engine.runSync(event.trigger);
      case 'resumeSync':
        return void app.context.engine.runSync('manual');
      case 'advanceTime':
        return app.clock.advanceTime(event.durationMs);
      case 'scheduleProcessDeath':
        return this.scheduleProcessDeath(event.writeCount, event.isWriteApplied);
      case 'setTimeZone':
        return app.clock.setTimeZone(event.timeZone);
      case 'setDeviceLocked':
        return app.healthStore.setDeviceLocked(event.isLocked);
      case 'setOffline':
        return app.networkMonitor.setNetwork(event.isOffline ? 'offline' : 'homeWifi');
      case 'setStorageFull':
        app.keyValueStorage.canWrite = !event.isFull;
        return;
      case 'setPro':
        app.billing.ownership = event.isPro ? 'owned' : 'revoked';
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
    const { mode } = await this.app.runtime.waitForContext();
    this.app.clock.advanceTime(SECOND_MS);
    if (mode !== 'demo') await this.app.waitUntilIdle();
  }

  private setSensorStates(state: string) {
    const { hub, clock } = this.app;
    hub.setEntity('sensor.scale', state, { unit_of_measurement: 'kg' }, clock.getTime());
    hub.setEntity('sensor.bottle', state, { unit_of_measurement: 'mL' }, clock.getTime());
  }

  private setHubFault(fault: (typeof HUB_FAULTS)[number]) {
    const { hub } = this.app;
    hub.setForcedStatus(FORCED_STATUSES[fault] ?? null);
    hub.setConnectionDropped(fault === 'connectionDropped');
    hub.setResponseDropped(fault === 'responseDropped');
    hub.setLoginPage(fault === 'loginPage');
  }

  /** Ends the process during the storage write that follows `writeCount` others. */
  private scheduleProcessDeath(writeCount: number, isWriteApplied: boolean) {
    const { keyValueStorage, secureStorage } = this.app;
    let remainingCount = writeCount;
    keyValueStorage.interceptWrite = (applyWrite) => {
      if (remainingCount-- > 0) return applyWrite();
      if (isWriteApplied) applyWrite();
      this.isProcessDead = true;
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
    void context.engine.runSync('manual').then(() => (hasRunEnded = true));
    await waitUntil(() => hasRunEnded || hub.requests.length > requestCount);
    await runtime.disconnectHub().finally(releaseRequests);
  }

  /** Performs the steps of connecting and binding that are missing. */
  private async completeConnection() {
    const { app } = this;
    if (app.context.mode !== 'connected' || !app.getSetting('steps').pushEnabled) {
      await app.connectHub(['steps', 'weight', 'blood_oxygen', 'water']);
    }
    if (app.context.bindingStore.getState().bindings.length === 2) return;
    await app.saveBinding({ entityId: 'sensor.scale' });
    await app.saveBinding({
      id: 'bottle',
      entityId: 'sensor.bottle',
      metricKey: 'water',
      sourceUnit: 'mL',
    });
  }
}
