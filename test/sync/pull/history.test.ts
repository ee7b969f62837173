import { range } from 'd3-array';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

import {
  BOTTLE,
  formatReadings,
  GLUCOSE_MONITOR,
  parseClockTime,
  SCALE,
} from '../../bindings/bindingFixtures';
import { app, hub } from '../../support/testAppFixture';
import {
  changeScale,
  changeState,
  getBinding,
  getPullLog,
  getWrittenValues,
  setUpPullTests,
} from './pullFixture';

setUpPullTests();

function failHistory(fault: number | 'dropConnection') {
  return hub.failRequests(({ name }) => name.includes('/api/history/'), fault);
}

/** Records `count` glucose values that are `gapMs` apart, and moves the clock to the last. */
function recordGlucose(count: number, gapMs: number) {
  const startTime = app.clock.getTime();
  for (const index of range(1, count + 1)) {
    hub.setEntity(
      'sensor.glucose',
      String(90 + (index % 50)),
      undefined,
      startTime + index * gapMs,
    );
  }
  app.clock.cancelTimers();
  app.clock.advanceTime(count * gapMs);
}

describe('after a first sample', () => {
  beforeEach(async () => {
    changeScale('71.4', '07:00');
    await app.saveBinding();
  });

  describe('and two unread weigh-ins', () => {
    beforeEach(() => {
      changeScale('71.9', '12:00');
      changeScale('72.3', '19:00');
    });

    it.each([400, 500, 503, 'dropConnection'] as const)(
      'writes the current value when history fails with %s',
      async (fault) => {
        failHistory(fault);

        await app.runSync();

        expect(getWrittenValues()).toEqual([71.4, 72.3]);
      },
    );

    it('is not up to date while history fails', async () => {
      failHistory(500);

      expect((await app.runSync()).code).toBe('failed');
    });

    it('writes the missed value when history works again', async () => {
      const stopFailing = failHistory(500);
      await app.runSync();
      stopFailing();

      await app.runSync();

      expect(getPullLog()).toEqual(['saved 71.4', 'historyFailed', 'saved 72.3', 'saved 71.9']);
    });

    it.each([
      ['the hub has no history', () => hub.setRecorderEnabled(false)],
      ['a proxy blocks the history', () => hub.setBlockedRouteStatus(404)],
    ])('writes only the current value, without an error, when %s', async (_, removeHistory) => {
      removeHistory();

      await app.context.engine.pullBinding('scale');

      expect(getPullLog()).toEqual(['saved 71.4', 'saved 72.3']);
    });
  });

  it('deletes a current value that history later shows to be part of a weigh-in', async () => {
    changeScale('81.6', '19:00:00');
    changeScale('37.5', '19:00:04');
    const stopFailing = failHistory(500);
    await app.runSync();
    stopFailing();

    await app.runSync();

    expect(getWrittenValues()).toEqual([71.4, 81.6]);
  });

  it('writes a weight that the recorder commits only after the pull', async () => {
    changeScale('71.9', '19:00:00');
    changeScale('3.2', '19:00:02');
    const getHistory = jest.spyOn(app.context.hub.client, 'getHistory').mockResolvedValue([]);
    await app.runSync();
    getHistory.mockRestore();

    await app.runSync();

    expect(getBinding()?.recentReadings).toMatchObject([{ value: 71.9 }, { value: 71.4 }]);
  });

  it('logs the loss when the hub has refused its history at 30 changes', async () => {
    failHistory(500);

    for (const index of range(30)) {
      changeState(
        'sensor.scale_weight',
        String(72 + index / 10),
        parseClockTime('08:00') + index * 15 * MINUTE_MS,
      );
      await app.context.engine.pullBinding('scale');
    }

    expect(getPullLog().slice(-2)).toEqual(['historyExpired', 'saved 74.9']);
  });

  it('logs that the hub has purged unread history', async () => {
    changeScale('72.3', '25 07:00');
    jest.spyOn(app.context.hub.client, 'getHistory').mockResolvedValue([]);

    await app.runSync();

    expect(getPullLog()).toEqual(['saved 71.4', 'historyExpired', 'saved 72.3']);
  });

  it('writes no sample for the state that a crash restores', async () => {
    hub.saveStates();
    changeScale('70.2', '11:50');
    hub.crash(parseClockTime('12:00'));
    await app.advanceTime(HOUR_MS);

    await app.runSync();

    expect(getWrittenValues()).toEqual([71.4, 70.2]);
  });

  it('writes no sample for a restored state that a deleted binding wrote', async () => {
    hub.saveStates();
    changeScale('70.2', '11:50');
    await app.runSync();
    hub.crash(parseClockTime('12:00'));
    await app.advanceTime(HOUR_MS);
    await app.context.bindings.deleteBinding('scale');

    await app.saveBinding({ id: 'added-again' });

    expect(getWrittenValues()).toEqual([71.4, 70.2]);
  });

  it("writes no sample when a crash restores a deleted binding's last value", async () => {
    await app.context.bindings.deleteBinding('scale');
    hub.saveStates();
    changeScale('70.2', '11:50');
    await app.saveBinding({ id: 'added-again' });
    hub.crash(parseClockTime('12:00'));
    await app.advanceTime(HOUR_MS);

    await app.runSync();

    expect(getWrittenValues()).toEqual([71.4, 70.2]);
  });

  it('deletes a restored state that was pulled before the hub logged its start', async () => {
    changeScale('70.2', '11:50');
    changeScale('71.4', '11:59');
    await app.runSync();
    hub.restart(parseClockTime('12:00'));
    await app.advanceTime(HOUR_MS);

    await app.runSync();

    expect(getWrittenValues()).toEqual([71.4, 70.2]);
  });

  it("continues after the hub's clock was set back", async () => {
    hub.setEntity('sensor.scale_weight', '72', undefined, parseClockTime('29 07:00'));
    await app.runSync();
    changeScale('72.3', '19:00');

    await app.runSync();

    expect(getWrittenValues()).toEqual([71.4, 72, 72.3]);
  });
});

it.each([
  ['the phone is locked', (isFailing: boolean) => app.healthStore.setDeviceLocked(isFailing)],
  ['the hub is unreachable', (isFailing: boolean) => hub.setConnectionDropped(isFailing)],
])('writes the readings since a first pull that failed because %s', async (_, setFailing) => {
  changeScale('0', '06:00');
  setFailing(true);
  await app.saveBinding();
  changeScale('71.9', '12:00');
  changeScale('72.3', '19:00');
  setFailing(false);

  await app.runSync();

  expect(getWrittenValues()).toEqual([71.9, 72.3]);
});

describe('a glucose monitor', () => {
  beforeEach(async () => {
    changeState('sensor.glucose', 'unavailable', parseClockTime('07:00'), 'mg/dL');
    await app.saveBinding(GLUCOSE_MONITOR);
  });

  it('writes 2,880 samples for ten days of values every 5 minutes', async () => {
    recordGlucose(2880, 5 * MINUTE_MS);

    await app.runSync();

    expect(getWrittenValues()).toHaveLength(2880);
  });

  it('writes no value that the same pull replaces', async () => {
    const writeSamples = jest.spyOn(app.healthStore, 'writeSamples');
    recordGlucose(3000, 7 * SECOND_MS);

    await app.runSync();

    expect(writeSamples.mock.calls.flatMap(([, writes]) => writes)).toHaveLength(600);
  });

  describe('with more history than one pull reads', () => {
    beforeEach(() => recordGlucose(120, 12 * HOUR_MS));

    it('is not up to date after one pull', async () => {
      expect((await app.runSync()).code).toBe('notSynced');
    });

    it('continues by itself', async () => {
      await app.runSync();

      await app.advanceTime(SECOND_MS);

      expect(getWrittenValues()).toHaveLength(120);
    });
  });
});

describe('past readings', () => {
  function previewImport(settings = SCALE) {
    return app.context.bindings.previewBinding(
      settings,
      { includesHistory: true },
      new AbortController().signal,
    );
  }

  async function importHistory(settings = SCALE) {
    await app.context.bindings.saveBinding(
      settings,
      (await previewImport(settings)).historyStartTime,
    );
    await app.waitUntilIdle();
  }

  const ATTIC_SCALE = { ...SCALE, entityId: 'sensor.attic_scale' };

  beforeEach(() => {
    for (const [time, state] of [
      ['2 07:00', '72'],
      ['5 07:00', '4.3'],
      ['7 07:00', '71.6'],
      ['8 07:00', '71.4'],
    ] as const) {
      hub.setEntity(
        ATTIC_SCALE.entityId,
        state,
        { unit_of_measurement: 'kg' },
        parseClockTime(time),
      );
    }
  });

  it('are previewed with what would be skipped', async () => {
    expect(formatReadings((await previewImport(ATTIC_SCALE)).readings)).toEqual([
      '72',
      '4.3 weightJump',
      '71.6',
      '71.4',
    ]);
  });

  it('are not written by a preview', async () => {
    await previewImport(ATTIC_SCALE);

    expect(getWrittenValues()).toEqual([]);
  });

  it('are not imported by default', async () => {
    await app.saveBinding(ATTIC_SCALE);

    expect(getWrittenValues()).toEqual([71.4]);
  });

  it('are imported as previewed', async () => {
    await importHistory(ATTIC_SCALE);

    expect(getWrittenValues()).toEqual([72, 71.6, 71.4]);
  });

  it('are imported without those that a deleted binding wrote', async () => {
    await app.saveBinding(ATTIC_SCALE);
    await app.context.bindings.deleteBinding('scale');

    await importHistory(ATTIC_SCALE);

    expect(getWrittenValues()).toEqual([72, 71.6, 71.4]);
  });

  it("include a total's earlier days", async () => {
    for (const [time, state] of [
      ['7 00:00', '0'],
      ['7 12:00', '1500'],
      ['8 00:00', '0'],
      ['8 12:00', '1800'],
    ] as const) {
      hub.setEntity(BOTTLE.entityId, state, { unit_of_measurement: 'mL' }, parseClockTime(time));
    }

    await importHistory(BOTTLE);

    expect(getWrittenValues()).toEqual([1500, 1800]);
  });
});
