import { MINUTE_MS } from '@/time/durations';

import type { FakeHub } from '../../dev/hub/FakeHub';
import { SAMPLED_METRIC_KEYS, type SampledMetricKey } from './ReadingModel';

export const HUB_FAULTS = [
  'unavailable',
  'unauthorized',
  'rejected',
  'connectionDropped',
  'responseDropped',
  'everyThirdResponseDropped',
  'proxyBadGateway',
  'proxyNotFound',
  'proxyUnauthorized',
  'loginPage',
  'otherHost',
] as const;

export type HubFault = (typeof HUB_FAULTS)[number];

/** The bound sensors count up from this, which is above every plausible value on the phone. */
export const MIN_SENSOR_VALUE = 100;

const SAVE_INTERVAL_MS = 15 * MINUTE_MS;

const HUB_STATUSES = new Map<HubFault | null, number>([
  ['unavailable', 503],
  ['rejected', 422],
]);

const PROXY_STATUSES = new Map<HubFault | null, number>([
  ['proxyBadGateway', 502],
  ['proxyNotFound', 404],
  ['proxyUnauthorized', 401],
]);

const TOKEN_ROUTE_PATTERN = / \/api\/(?!webhook)/;

/** The hub's side of a simulation: its faults, its bound sensors and the states it has received. */
export class SimulatedHub {
  fault: HubFault | null = null;
  /** The hub that has the address during the fault `otherHost`. */
  otherHub: FakeHub | null = null;
  sensorValue = MIN_SENSOR_VALUE;
  /** The most by which a crash has set the bound sensors back. */
  maxLostIncrease = 0;
  private savedAt = -Infinity;
  /** A received state that a restart replaced, with the entity that replaced it. */
  private readonly lostStates = new Map<SampledMetricKey, { state?: string; entity: unknown }>();

  constructor(private readonly hub: FakeHub) {
    this.setSensorStates(String(this.sensorValue));
  }

  getState(metricKey: SampledMetricKey) {
    return this.getEntity(metricKey)?.state;
  }

  /** Returns the last state that the app set, also when a restart or a crash has replaced it. */
  getReceivedState(metricKey: SampledMetricKey) {
    const lostState = this.lostStates.get(metricKey);
    const entity = this.getEntity(metricKey);
    return lostState && lostState.entity === entity ? lostState.state : entity?.state;
  }

  setSensorStates(state: string) {
    this.hub.setEntity('sensor.scale', state, { unit_of_measurement: 'kg' });
    this.hub.setEntity('sensor.bottle', state, { unit_of_measurement: 'mL' });
  }

  async setFault(fault: HubFault | null) {
    const { hub } = this;
    this.fault = fault;
    hub.setForcedStatus(HUB_STATUSES.get(fault) ?? null);
    hub.setProxyStatus(PROXY_STATUSES.get(fault) ?? null);
    hub.setConnectionDropped(fault === 'connectionDropped');
    hub.setResponseDropped(fault === 'responseDropped');
    hub.setLoginPage(fault === 'loginPage');
    if (fault === 'everyThirdResponseDropped') {
      hub.failRequests(({ sequenceNumber }) => sequenceNumber % 3 === 0, 'dropResponse');
    } else {
      hub.failRequests(
        ({ name }) => fault === 'unauthorized' && TOKEN_ROUTE_PATTERN.test(name),
        401,
      );
    }
    await this.otherHub?.close();
    this.otherHub = fault === 'otherHost' ? hub.startOtherHub() : null;
  }

  saveStatesIfDue(hubTime: number) {
    if (hubTime - this.savedAt < SAVE_INTERVAL_MS) return;
    this.savedAt = hubTime;
    this.hub.saveStates();
  }

  restart(methodName: 'restart' | 'crash') {
    const states = SAMPLED_METRIC_KEYS.map((metricKey) => this.getReceivedState(metricKey));
    this.hub[methodName]();
    const lostIncrease = this.sensorValue - Number(this.hub.getEntity('sensor.bottle')?.state);
    if (lostIncrease > this.maxLostIncrease) this.maxLostIncrease = lostIncrease;
    for (const [index, metricKey] of SAMPLED_METRIC_KEYS.entries()) {
      this.lostStates.set(metricKey, { state: states[index], entity: this.getEntity(metricKey) });
    }
  }

  private getEntity(metricKey: SampledMetricKey) {
    return this.hub.getEntity(`sensor.health_${metricKey}`);
  }
}
