import type { HealthStore } from '@/health/HealthStore';
import { getMetric } from '@/metrics/catalog';

import { mockObserverQueries } from './mockObserverQueries';
import { createNativeError, healthKit, setUpHealthKit } from './setUpHealthKit';

const STEP_TYPE = 'HKQuantityTypeIdentifierStepCount';
const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const steps = getMetric('steps');
const deepSleep = getMetric('sleep_deep');
const remSleep = getMetric('sleep_rem');
const callback = jest.fn();

let store: HealthStore;

beforeEach(() => {
  store = setUpHealthKit();
});

describe('subscribeToChanges', () => {
  const actions = {
    subscribe: () => store.subscribeToChanges(steps, callback),
    configure: () => store.setBackgroundDelivery([steps]),
    authorize: () => store.requestAccess({ read: [steps] }),
  };

  describe.each<(keyof typeof actions)[]>([
    ['subscribe', 'configure', 'authorize'],
    ['subscribe', 'authorize', 'configure'],
    ['configure', 'subscribe', 'authorize'],
    ['configure', 'authorize', 'subscribe'],
    ['authorize', 'subscribe', 'configure'],
    ['authorize', 'configure', 'subscribe'],
  ])('in the order %s, %s, %s', (...actionNames) => {
    it('notifies once when the calls are sequential', async () => {
      const { emitChange } = mockObserverQueries({ isAuthorized: false });
      for (const name of actionNames) await actions[name]();

      emitChange(STEP_TYPE);

      expect(callback).toHaveBeenCalledTimes(1);
    });

    it('notifies once when the calls are concurrent', async () => {
      const { emitChange } = mockObserverQueries({ isAuthorized: false });
      await Promise.all(actionNames.map((name) => actions[name]()));

      emitChange(STEP_TYPE);

      expect(callback).toHaveBeenCalledTimes(1);
    });
  });

  it('notifies after a later authorization when background delivery was never set', async () => {
    const { emitChange } = mockObserverQueries({ isAuthorized: false });
    actions.subscribe();
    await actions.authorize();

    emitChange(STEP_TYPE);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('delivers the change that launched the app in the background', async () => {
    mockObserverQueries({ storedTypes: [STEP_TYPE] }).emitChange(STEP_TYPE);

    await Promise.all([actions.configure(), actions.subscribe()]);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['set again', [steps]],
    ['turned off', []],
  ])('stays active when background delivery is %s', async (_description, metrics) => {
    const { emitChange } = mockObserverQueries({ storedTypes: [STEP_TYPE] });
    actions.subscribe();
    await store.setBackgroundDelivery(metrics);

    emitChange(STEP_TYPE);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('notifies every subscriber of the changed type and no other', () => {
    const { emitChange } = mockObserverQueries({ storedTypes: [SLEEP_TYPE] });
    for (const metric of [deepSleep, steps, remSleep]) {
      store.subscribeToChanges(metric, () => callback(metric.key));
    }

    emitChange(SLEEP_TYPE);

    expect(callback.mock.calls).toEqual([['sleep_deep'], ['sleep_rem']]);
  });

  it('keeps the other subscribers of a type when one unsubscribes', () => {
    const { emitChange } = mockObserverQueries({ storedTypes: [SLEEP_TYPE] });
    store.subscribeToChanges(deepSleep, callback);
    const unsubscribe = store.subscribeToChanges(remSleep, callback);

    unsubscribe();
    emitChange(SLEEP_TYPE);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('does not report an observer error as a change', () => {
    const { emitChange } = mockObserverQueries();
    actions.subscribe();

    emitChange(STEP_TYPE, 'Authorization not determined');

    expect(callback).not.toHaveBeenCalled();
  });

  it('stays active when the configuration fails', async () => {
    const { emitChange } = mockObserverQueries();
    healthKit.configureBackgroundTypes.mockRejectedValue(createNativeError(1));
    actions.subscribe();
    await expect(actions.configure()).rejects.toMatchObject({ code: 'unavailable' });

    emitChange(STEP_TYPE);

    expect(callback).toHaveBeenCalledTimes(1);
  });
});

describe('setBackgroundDelivery', () => {
  it('applies the last of concurrent calls, also after an earlier one fails', async () => {
    const { getStoredTypes } = mockObserverQueries();
    healthKit.configureBackgroundTypes.mockRejectedValueOnce(createNativeError(1));

    await Promise.allSettled([
      store.setBackgroundDelivery([steps]),
      store.setBackgroundDelivery([deepSleep, remSleep]),
    ]);

    expect(getStoredTypes()).toEqual([SLEEP_TYPE]);
  });

  it('observes blood pressure as a quantity type, not as a correlation', async () => {
    await store.setBackgroundDelivery([getMetric('blood_pressure_systolic')]);

    expect(healthKit.configureBackgroundTypes).toHaveBeenCalledWith(
      ['HKQuantityTypeIdentifierBloodPressureSystolic'],
      healthKit.UpdateFrequency.immediate,
    );
  });

  it('disables delivery only for the types that are not listed', async () => {
    await store.setBackgroundDelivery([steps]);

    expect(healthKit.disableBackgroundDelivery).toHaveBeenCalledWith(SLEEP_TYPE);
    expect(healthKit.disableBackgroundDelivery).not.toHaveBeenCalledWith(STEP_TYPE);
  });

  it('clears the stored types and disables all delivery for an empty list', async () => {
    await store.setBackgroundDelivery([]);

    expect(healthKit.clearBackgroundTypes).toHaveBeenCalledTimes(1);
    expect(healthKit.disableAllBackgroundDelivery).toHaveBeenCalledTimes(1);
  });

  it('rejects when delivery cannot be enabled although the configuration succeeds', async () => {
    healthKit.enableBackgroundDelivery.mockRejectedValue(createNativeError(2));

    await expect(store.setBackgroundDelivery([steps])).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  it('resolves when a type is not authorized yet', async () => {
    healthKit.enableBackgroundDelivery.mockRejectedValue(createNativeError(5));
    healthKit.disableBackgroundDelivery.mockRejectedValue(createNativeError(5));

    await expect(store.setBackgroundDelivery([steps])).resolves.toBeUndefined();
  });
});
