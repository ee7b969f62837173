import { HOUR_MS } from '@/time/durations';

import { BOTTLE, formatReadings, parseClockTime } from '../bindings/bindingFixtures';
import { app, hub } from '../support/testAppFixture';
import {
  changeScale,
  changeState,
  getBinding,
  getPullLog,
  getWrittenValues,
  setUpPullTests,
} from './pull/pullFixture';

setUpPullTests();

function changeBottle(state: string, time: string, entityId = BOTTLE.entityId) {
  changeState(entityId, state, parseClockTime(time), 'mL');
}

describe('a scale', () => {
  beforeEach(async () => {
    changeScale('71.4', '07:00');
    await app.saveBinding();
  });

  it.each(['09:00', '20 09:00'])('does not save a reading of %s, when it was off', async (time) => {
    await app.saveBinding({ enabled: false });
    changeScale('58.2', time);
    await app.advanceTime(HOUR_MS);

    await app.saveBinding({ enabled: true });

    expect(getWrittenValues()).toEqual([71.4]);
  });

  it('saves an unread reading from before it was turned off', async () => {
    changeScale('71.9', '08:00');
    await app.saveBinding({ enabled: false });
    changeScale('58.2', '09:00');

    await app.saveBinding({ enabled: true });

    expect(getWrittenValues()).toEqual([71.4, 71.9]);
  });

  it.each([
    [{ name: 'Upstairs' }, [71.4, 71.9, 72.3]],
    [{ acceptedRange: { min: 66, max: 78 } }, [71.4, 71.9, 72.3]],
    [{ offset: -1 }, [70.4, 70.9, 71.3]],
  ])('keeps its unread readings after the edit %j', async (edit, expectedValues) => {
    changeScale('71.9', '12:00');
    changeScale('72.3', '19:00');

    await app.saveBinding(edit);

    expect(getWrittenValues()).toEqual(expectedValues);
  });

  it('keeps its samples and its unread readings after its metric is changed', async () => {
    changeScale('71.9', '12:00');
    changeScale('72.3', '19:00');

    await app.saveBinding({ metricKey: 'lean_body_mass' });

    expect(app.healthStore.getWrittenSamples()).toMatchObject([
      { metricKey: 'weight', value: 71.4 },
      { metricKey: 'lean_body_mass', value: 71.9 },
      { metricKey: 'lean_body_mass', value: 72.3 },
    ]);
  });

  it('keeps the newer reading when an outdated copy of the binding is saved', async () => {
    const outdatedBinding = getBinding();
    changeScale('71.9', '12:00');
    await app.runSync();

    await app.saveBinding({ ...outdatedBinding, enabled: false });

    expect(getBinding()?.recentReadings[0]?.value).toBe(71.9);
  });

  it('writes only the unread readings of its renamed sensor', async () => {
    hub.deleteEntity('sensor.scale_weight');
    changeState('sensor.renamed', '71.4', parseClockTime('08:00'), 'kg');
    changeState('sensor.renamed', '71.9', parseClockTime('12:00'));
    changeState('sensor.renamed', '72.3', parseClockTime('19:00'));

    await app.saveBinding({ entityId: 'sensor.renamed' });

    expect(getWrittenValues()).toEqual([71.4, 71.9, 72.3]);
  });

  it('writes only the current reading of another sensor', async () => {
    changeState('sensor.other', '71.9', parseClockTime('12:00'), 'kg');
    changeState('sensor.other', '72.3', parseClockTime('19:00'));

    await app.saveBinding({ entityId: 'sensor.other' });

    expect(getWrittenValues()).toEqual([71.4, 72.3]);
  });

  it('writes nothing when it is deleted during its pull', async () => {
    changeScale('71.9', '12:00');
    const { client } = app.context.hub;
    const { getState } = client;
    jest.spyOn(client, 'getState').mockImplementation(async (entityId) => {
      await app.context.bindings.deleteBinding('scale');
      return getState(entityId);
    });

    await app.runSync();

    expect(getWrittenValues()).toEqual([71.4]);
  });

  it('can be turned off without Pro', async () => {
    await app.revokePro();

    await app.saveBinding({ enabled: false });

    expect(getBinding()?.enabled).toBe(false);
  });

  it('stores its name as one line of at most 60 characters', async () => {
    await app.saveBinding({ name: `Scale\n${'x'.repeat(100)}` });

    expect(getBinding()?.name).toBe(`Scale ${'x'.repeat(54)}`);
  });

  describe('whose last reading was skipped', () => {
    function saveAnyway() {
      return app.context.bindings.saveSkippedReading('scale', parseClockTime('12:00'));
    }

    beforeEach(async () => {
      changeScale('30', '12:00');
      await app.runSync();
    });

    it('saves it anyway, at its own time and without the hub', async () => {
      hub.setConnectionDropped(true);

      await saveAnyway();

      expect(app.healthStore.getWrittenSamples()[1]).toMatchObject({
        value: 30,
        endTime: parseClockTime('12:00'),
      });
    });

    it('keeps one reading for a weigh-in that is saved anyway while it settles', async () => {
      changeScale('30.2', '12:00:03');
      await app.runSync();
      await saveAnyway();
      await app.advanceTime(HOUR_MS);

      await app.runSync();

      expect(formatReadings(getBinding()!.recentReadings)).toEqual(['30.2', '71.4']);
    });

    it('saves it once after two presses', async () => {
      await Promise.all([saveAnyway(), saveAnyway()]);

      expect(getPullLog()).toEqual(['saved 71.4', 'weightJump 30', 'saved 30']);
    });

    it('compares the next weight with the one that was saved anyway', async () => {
      await saveAnyway();
      changeScale('30.4', '19:00');

      await app.runSync();

      expect(getWrittenValues()).toEqual([71.4, 30, 30.4]);
    });

    it('returns the cause when it cannot be saved', async () => {
      app.healthStore.setWriteError('accessDenied');

      expect(await saveAnyway()).toBe('accessDenied');
    });
  });
});

describe('a total', () => {
  beforeEach(async () => {
    changeBottle('0', '06:00');
    changeBottle('500', '07:00');
    await app.saveBinding(BOTTLE);
  });

  it.each([
    ['09:00', '12:00'],
    ['20 09:00', '20 12:00'],
  ])('does not count an increase of %s, when it was off', async (offTime, onTime) => {
    await app.saveBinding({ ...BOTTLE, enabled: false });
    changeBottle('900', offTime);
    await app.saveBinding(BOTTLE);
    changeBottle('1000', onTime);

    await app.runSync();

    expect(getWrittenValues()).toEqual([500, 100]);
  });

  it('counts on after its sensor is renamed', async () => {
    hub.deleteEntity(BOTTLE.entityId);
    changeBottle('500', '08:00', 'sensor.renamed');
    changeBottle('750', '09:00', 'sensor.renamed');

    await app.saveBinding({ ...BOTTLE, entityId: 'sensor.renamed' });

    expect(getWrittenValues()).toEqual([500, 250]);
  });

  it('converts only later increases after its factor is edited', async () => {
    changeBottle('600', '09:00');

    await app.saveBinding({ ...BOTTLE, factor: 2 });

    expect(getWrittenValues()).toEqual([500, 200]);
  });

  it('counts on after it is deleted and added again', async () => {
    await app.context.bindings.deleteBinding(BOTTLE.id);
    changeBottle('750', '09:00');

    await app.saveBinding({ ...BOTTLE, id: 'added-again' });

    expect(getPullLog()).toEqual(['saved 500', 'saved 250']);
  });
});
