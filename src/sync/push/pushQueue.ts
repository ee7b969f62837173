import { METRIC_KEYS, type MetricKey } from '@/metrics/catalog';
import { SENSOR_KEYS, type SensorKey } from '@/metrics/sensors';
import { combineStopFunctions, type StopFunction } from '@/scheduling/subscriptions';
import type {
  Delivery,
  DeliveryState,
  PendingPush,
  PushStores,
  QueueState,
  ReadRecord,
  SensorState,
} from '@/stores/pushStores';
import type { Clock } from '@/time/clock';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

/** With the delays below, a push is retried for about 20 hours. */
export const MAX_ATTEMPT_COUNT = 24;

/** The first delays cover a hub restart; the hourly ones cover an outage at little battery cost. */
const INITIAL_RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];

export interface QueuedPush extends PendingPush {
  sensorKey: SensorKey;
}

/** What the hub has of each sensor, and what it still has to receive. */
export type PushState = QueueState & DeliveryState;

/** Returns the delay that follows the failed attempt number `attemptCount`, counted from 1. */
export function getRetryDelayMs(attemptCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[attemptCount - 1] ?? HOUR_MS;
}

/** Returns 0 for a push that is due, which includes one scheduled by a clock that was ahead. */
export function getWaitTimeMs({ nextAttemptAt, attemptCount }: PendingPush, now: number): number {
  const waitTimeMs = nextAttemptAt - now;
  const isWaiting =
    attemptCount > 0 && waitTimeMs > 0 && waitTimeMs <= getRetryDelayMs(attemptCount);
  return isWaiting ? waitTimeMs : 0;
}

/** Holds at most one undelivered push per sensor. Changes stay in memory until `saveState`. */
export class PushQueue {
  constructor(
    private readonly stores: PushStores,
    private readonly clock: Clock,
    private readonly createUuid: () => string,
  ) {}

  getState(): PushState {
    return { ...this.stores.queueStore.getState(), ...this.stores.deliveryStore.getState() };
  }

  subscribe(callback: () => void): StopFunction {
    const { queueStore, deliveryStore } = this.stores;
    return combineStopFunctions([
      queueStore.subscribe(callback),
      deliveryStore.subscribe(callback),
    ]);
  }

  /** Writes the deliveries first, so that an interruption repeats a push instead of losing it. */
  async saveState(): Promise<void> {
    await this.stores.deliveryStore.saveState();
    await this.stores.queueStore.saveState();
  }

  /** Includes the pushes that have failed. */
  listPushes(): QueuedPush[] {
    const { pushes } = this.getState();
    return SENSOR_KEYS.flatMap((sensorKey) =>
      pushes[sensorKey] ? { ...pushes[sensorKey], sensorKey } : [],
    );
  }

  /** Returns the state that was last queued, whether or not it has been delivered. */
  getNewestState(sensorKey: SensorKey): SensorState | undefined {
    const { pushes, deliveries } = this.getState();
    return (pushes[sensorKey] ?? deliveries[sensorKey])?.state;
  }

  /** Returns the `push_id` attribute of the push with the ID `pushId`. */
  getHubPushId(pushId: string): string {
    return `${this.getState().installationId}.${pushId}`;
  }

  isOwnHubPushId(hubPushId: string): boolean {
    return hubPushId.startsWith(this.getHubPushId(''));
  }

  /** Replaces the sensor's undelivered push, so an old value never overwrites a new one. */
  queueState(sensorKey: SensorKey, state: SensorState): void {
    const { pushes, deliveries } = this.getState();
    const hasSameUnit = deliveries[sensorKey]?.state.unit === state.unit;
    this.addPush(
      sensorKey,
      state,
      !hasSameUnit || pushes[sensorKey]?.requiresRegistration === true,
    );
  }

  /** Queues the sensor's newest state again, for a hub that may have lost the sensor. */
  queueResend(sensorKey: SensorKey): void {
    const state = this.getNewestState(sensorKey);
    if (state) this.addPush(sensorKey, state, true);
  }

  requireRegistration(push: QueuedPush): void {
    if (!push.requiresRegistration) this.updatePush(push, { requiresRegistration: true });
  }

  recordDelivery(push: QueuedPush): void {
    const delivery = { pushId: push.id, state: push.state, deliveredAt: this.clock.getTime() };
    this.setDelivery(push.sensorKey, delivery);
    if (this.isQueued(push)) this.setPush(push.sensorKey, undefined);
  }

  /** Schedules the next attempt, or fails the push after the last. Returns the attempt's number. */
  recordFailedAttempt(push: QueuedPush): number {
    const attemptCount = push.attemptCount + 1;
    this.updatePush(push, {
      attemptCount,
      nextAttemptAt: this.clock.getTime() + getRetryDelayMs(attemptCount),
      failure: attemptCount < MAX_ATTEMPT_COUNT ? null : 'attemptsExhausted',
    });
    return attemptCount;
  }

  recordFailure(push: QueuedPush, failure: PendingPush['failure']): void {
    this.updatePush(push, { failure });
  }

  /** An undefined `record` marks the metric as not read. */
  recordRead(metricKey: MetricKey, record: ReadRecord | undefined): void {
    const { reads } = this.getState();
    if (
      reads[metricKey]?.outcome === record?.outcome &&
      reads[metricKey]?.fingerprint === record?.fingerprint
    ) {
      return;
    }
    this.stores.queueStore.setState({ reads: { ...reads, [metricKey]: record } });
  }

  /** Makes the next run read every metric, also those that the platform reports unchanged. */
  clearFingerprints(): void {
    for (const metricKey of METRIC_KEYS) {
      const record = this.getState().reads[metricKey];
      this.recordRead(metricKey, record && { outcome: record.outcome });
    }
  }

  /** Forgets a sensor of which the hub has no value. */
  deleteSensor(sensorKey: SensorKey): void {
    this.setDelivery(sensorKey, undefined);
    this.setPush(sensorKey, undefined);
  }

  /** Forgets every sensor, so that the next full run sends all readings. */
  resetState(): void {
    this.stores.deliveryStore.setState({ deliveries: {} });
    this.stores.queueStore.setState({ pushes: {}, reads: {} });
  }

  private addPush(sensorKey: SensorKey, state: SensorState, requiresRegistration: boolean): void {
    if (this.getState().installationId === null) {
      this.stores.queueStore.setState({ installationId: this.createUuid() });
    }
    this.setPush(sensorKey, {
      id: this.createUuid(),
      state,
      attemptCount: 0,
      nextAttemptAt: this.clock.getTime(),
      requiresRegistration,
      failure: null,
    });
  }

  /** False after an action of the user replaced `push` during its request. */
  private isQueued(push: QueuedPush): boolean {
    return this.getState().pushes[push.sensorKey]?.id === push.id;
  }

  private updatePush(push: QueuedPush, change: Partial<PendingPush>): void {
    const { sensorKey, ...fields } = push;
    if (this.isQueued(push)) this.setPush(sensorKey, { ...fields, ...change });
  }

  private setPush(sensorKey: SensorKey, push: PendingPush | undefined): void {
    this.stores.queueStore.setState(({ pushes }) => ({ pushes: { ...pushes, [sensorKey]: push } }));
  }

  private setDelivery(sensorKey: SensorKey, delivery: Delivery | undefined): void {
    this.stores.deliveryStore.setState(({ deliveries }) => ({
      deliveries: { ...deliveries, [sensorKey]: delivery },
    }));
  }
}
