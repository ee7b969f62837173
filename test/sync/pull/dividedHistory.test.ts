import { sort } from 'd3-array';
import fc from 'fast-check';

import { createBinding } from '@/bindings/binding';
import { type BindingSettings, getBoundEntityIds } from '@/bindings/settings';
import type { EntityState } from '@/hub/entityState';
import type { HubConfig } from '@/hub/hubClient';
import { HubError } from '@/hub/HubError';
import { createBindingStore } from '@/stores/bindingStore';
import { createMemoryStorage, type KeyValueStorage } from '@/stores/storage';
import type { SyncDependencies } from '@/sync/dependencies';
import type { SourceClient } from '@/sync/pull/fetch';
import { pullBinding } from '@/sync/pull/pullBindings';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

import {
  BOTTLE,
  createEntityState,
  CUFF,
  GLUCOSE_MONITOR,
  parseClockTime,
  PEDOMETER,
  SCALE,
  SLEEP_MAT,
} from '../../bindings/bindingFixtures';
import { FakeClock } from '../../support/FakeClock';
import { FakeHealthStore } from '../../support/FakeHealthStore';

const RUN_COUNT = Number(process.env.PULL_RUN_COUNT ?? 60);
const START_TIME = parseClockTime('07:00');
const COMMIT_DELAY_MS = 5 * SECOND_MS;
const GAPS_MS = [5, 2000, 20_000, 50_000, 90_000, 10 * MINUTE_MS, 90 * MINUTE_MS, 9 * HOUR_MS];

const pullArbitrary = fc.record({
  /** The pull's position between two changes. */
  gapPercent: fc.integer({ min: 0, max: 99 }),
  /** The number of writes, to storage or to the health store, after which the process dies. */
  writeLimit: fc.oneof(fc.constant(Infinity), fc.nat(8)),
  hasHistory: fc.constantFrom(true, true, true, false),
});

const stepsArbitrary = fc.array(
  fc.record({
    pull: fc.option(pullArbitrary, { freq: 2 }),
    gapMs: fc.constantFrom(...GAPS_MS),
    sourceIndex: fc.nat(1),
    stateIndex: fc.nat(99),
  }),
  { maxLength: 25, size: 'max' },
);

type Step = (typeof stepsArbitrary extends fc.Arbitrary<infer Steps> ? Steps : never)[number];

/** A phone whose every pull is a new process, and a hub whose recorder commits late. */
class Scenario {
  private readonly clock = new FakeClock();
  private readonly healthStore = new FakeHealthStore(this.clock);
  private readonly storage = createMemoryStorage();
  private readonly rows: EntityState[] = [];
  private readonly settings: BindingSettings;

  constructor(settings: BindingSettings) {
    this.settings = settings;
    this.clock.advanceTime(START_TIME - this.clock.getTime());
  }

  /** Returns the health store's samples after `steps` and a last pull without faults. */
  async runSteps(steps: Step[], states: string[]) {
    const { settings, clock } = this;
    const entityIds = getBoundEntityIds(settings);
    for (const entityId of entityIds) this.setState(entityId, 'unknown');
    const store = await this.loadStore(this.storage);
    await store.commitChange(() => ({ bindings: [createBinding(settings, null)] }));
    await this.runPull();

    for (const { pull, gapMs, sourceIndex, stateIndex } of steps) {
      const pullDelayMs = Math.floor((gapMs * (pull?.gapPercent ?? 0)) / 100);
      clock.advanceTime(pullDelayMs);
      if (pull) await this.runPull(pull);
      clock.advanceTime(gapMs - pullDelayMs);
      this.setState(
        entityIds[sourceIndex % entityIds.length]!,
        states[stateIndex % states.length]!,
      );
    }
    clock.advanceTime(HOUR_MS);
    await this.runPull();

    const samples = this.healthStore
      .getWrittenSamples()
      .map(({ metadata, ...sample }) => JSON.stringify([sample, metadata.sync_identifier]));
    return sort(samples);
  }

  private setState(entityId: string, state: string) {
    if (this.findState(entityId)?.state === state) return;
    this.rows.push(
      createEntityState({
        entityId,
        state,
        unit: this.settings.sourceUnit,
        lastChangedAt: this.clock.getTime(),
      }),
    );
  }

  private findState(entityId: string) {
    return this.rows.findLast((row) => row.entityId === entityId) ?? null;
  }

  private async loadStore(storage: KeyValueStorage) {
    const store = createBindingStore(storage);
    if ((await store.loadState()) !== 'intact') throw new Error('The stored binding is unreadable');
    return store;
  }

  private createClient(hasHistory: boolean): SourceClient {
    return {
      getConfig: async () => ({ timeZone: 'Europe/Berlin' }) as HubConfig,
      getStartTimes: async () => [],
      getState: async (entityId) => this.findState(entityId),
      getHistory: async (entityId, { startTime, endTime }) => {
        if (!hasHistory) throw new HubError('serverError', 500);
        const committedUntil = Math.min(endTime, this.clock.getTime() - COMMIT_DELAY_MS);
        return this.rows.filter(
          (row) =>
            row.entityId === entityId &&
            row.lastChangedAt >= startTime &&
            row.lastChangedAt < committedUntil,
        );
      },
    };
  }

  private async runPull({ writeLimit = Infinity, hasHistory = true } = {}) {
    let endProcess: () => void;
    const processDeath = new Promise<void>((resolve) => (endProcess = resolve));
    let writeCount = 0;

    /** Returns `target` with methods that never resolve once the process has died. */
    function limitWrites<Target extends object>(
      target: Target,
      methodNames: (keyof Target)[],
    ): Target {
      const limitedTarget = Object.create(target);
      for (const name of methodNames) {
        limitedTarget[name] = (...parameters: unknown[]) =>
          ++writeCount > writeLimit
            ? new Promise(() => endProcess())
            : Reflect.apply(target[name] as () => unknown, target, parameters);
      }
      return limitedTarget;
    }

    const bindingStore = await this.loadStore(limitWrites(this.storage, ['setItem']));
    const dependencies = {
      bindingStore,
      clock: this.clock,
      healthStore: limitWrites(this.healthStore, ['writeSamples', 'deleteSamples']),
      hub: { client: this.createClient(hasHistory) },
      log: { addEntry: () => undefined, saveEntries: async () => undefined },
      isAllowed: () => true,
    } as unknown as SyncDependencies;
    const pull = pullBinding(
      dependencies,
      bindingStore.getState().bindings[0]!,
      new AbortController().signal,
    );
    await Promise.race([pull, processDeath]);
  }
}

it('deletes a provisional sample that history rejects, also when its pull died after writing it', async () => {
  const step = { pull: null, gapMs: HOUR_MS, sourceIndex: 0 };
  const pull = { gapPercent: 0, writeLimit: 4, hasHistory: false };
  const steps = [
    { ...step, stateIndex: 0 },
    { ...step, stateIndex: 1 },
    { ...step, stateIndex: 2, pull },
  ];

  const samples = await new Scenario(SCALE).runSteps(steps, ['31.2', '70.9', '0']);

  expect(samples).toEqual([expect.stringContaining('"value":31.2')]);
});

it.each<[string, BindingSettings, number[]]>([
  ['a scale', SCALE, [0, 3.2, 31.2, 58.2, 70.9, 71.4, 95, 160]],
  [
    'a shared scale',
    { ...SCALE, acceptedRange: { min: 55, max: 78 } },
    [0, 3.2, 31.2, 56, 70.9, 71.4, 95],
  ],
  ['a glucose monitor', GLUCOSE_MONITOR, [0, 90, 95, 180]],
  ['a cuff', CUFF, [0, 76, 84, 98, 126, 150]],
  ['a pedometer', PEDOMETER, [0, 50, 1500, 6500, 7000, 7040, 84_000, 900_000]],
  ['a bottle that reports amounts', { ...BOTTLE, reportsAmounts: true }, [0, 150, 250, 400]],
  ['a sleep mat', SLEEP_MAT, [0, 1, 1.5, 5, 5.5, 7.5, 8]],
])(
  'writes the same samples for %s however pulls and process deaths divide its history',
  async (_, settings, values) => {
    const states = [...values.map(String), 'unavailable'];

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const stepsWithoutPulls = steps.map((step) => ({ ...step, pull: null }));

        expect(await new Scenario(settings).runSteps(steps, states)).toEqual(
          await new Scenario(settings).runSteps(stepsWithoutPulls, states),
        );
      }),
      { seed: 20_270_109, numRuns: RUN_COUNT },
    );
  },
  RUN_COUNT * SECOND_MS,
);
