import { setImmediate } from 'node:timers/promises';

import { getMetric } from '@/metrics/catalog';

import {
  createNativeError,
  getSentTokens,
  grantReadAccess,
  healthConnect,
  mockChanges,
  setUpHealthConnect,
} from './setUpHealthConnect';

const READABLE_KEYS = ['steps', 'sleep_deep', 'sleep_rem'] as const;

const SLEEP_CHANGE = {
  record: {
    recordType: 'SleepSession',
    startTime: '2027-01-08T00:00:00Z',
    endTime: '2027-01-08T08:00:00Z',
  },
} as const;

/** Subscribes to three readable metrics and to water, and runs the poll that creates the token. */
async function startPolling() {
  const { store, clock, appState } = setUpHealthConnect();
  grantReadAccess('Steps', 'SleepSession');
  const notifiedKeys: string[] = [];
  const unsubscribeFunctions = [...READABLE_KEYS, 'water' as const].map((key) =>
    store.subscribeToChanges(getMetric(key), () => notifiedKeys.push(key)),
  );

  /** Returns the keys of the metrics whose subscribers were notified meanwhile. */
  async function advanceTime(durationMs = 10_000) {
    clock.advanceTime(durationMs);
    await setImmediate();
    return notifiedKeys.splice(0);
  }

  const firstNotifiedKeys = await advanceTime();
  healthConnect.getChanges.mockClear();
  return { firstNotifiedKeys, store, appState, advanceTime, unsubscribeFunctions };
}

describe('the poll schedule', () => {
  it('sends one request for all readable types every 10 seconds', async () => {
    const { advanceTime } = await startPolling();

    await advanceTime(10_000);
    await advanceTime(9_999);

    expect(healthConnect.getChanges.mock.calls).toEqual([[{ changesToken: 'token' }]]);
    expect(healthConnect.getGrantedPermissions).toHaveBeenCalledTimes(1);
  });

  it('pauses in the background and resumes with the same token', async () => {
    const { appState, advanceTime } = await startPolling();

    appState.setInForeground(false);
    await advanceTime();
    appState.setInForeground(true);
    await advanceTime();

    expect(getSentTokens()).toEqual(['token']);
  });

  it('stops when the last subscriber unsubscribes', async () => {
    const { advanceTime, unsubscribeFunctions } = await startPolling();

    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    await advanceTime();

    expect(healthConnect.getChanges).not.toHaveBeenCalled();
  });

  it('starts no poll while another is pending', async () => {
    const { store, advanceTime } = await startPolling();
    healthConnect.getChanges.mockReturnValue(new Promise(() => {}));

    await advanceTime();
    store.subscribeToChanges(getMetric('steps'), () => {});
    await advanceTime();

    expect(healthConnect.getChanges).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  it.each([
    ['no subscriber when nothing changed', {}, []],
    [
      'the subscribers of a changed type',
      { upsertionChanges: [SLEEP_CHANGE] },
      ['sleep_deep', 'sleep_rem'],
    ],
    ['every subscriber of a deletion', { deletionChanges: [{ recordId: '1' }] }, READABLE_KEYS],
    ['every subscriber of an expired token', { changesTokenExpired: true }, READABLE_KEYS],
  ])('notifies %s', async (_description, changes, expectedKeys) => {
    const { advanceTime } = await startPolling();
    mockChanges(changes);

    expect(await advanceTime()).toEqual(expectedKeys);
  });

  it('notifies nobody of the first token, so a launch syncs once', async () => {
    const { firstNotifiedKeys } = await startPolling();

    expect(firstNotifiedKeys).toEqual([]);
  });

  it('notifies only the subscriber whose type a prompt grants', async () => {
    const { store, advanceTime } = await startPolling();
    grantReadAccess('Steps', 'SleepSession', 'Hydration');

    await store.requestAccess({ read: [getMetric('water')] });

    expect(await advanceTime()).toEqual(['water']);
  });

  it('notifies of a change that getRevisions has already read', async () => {
    const { store, advanceTime } = await startPolling();
    mockChanges({ upsertionChanges: [SLEEP_CHANGE] });

    await store.getRevisions([getMetric('steps')]);

    expect(await advanceTime()).toEqual(['sleep_deep', 'sleep_rem']);
  });

  it('notifies at the next poll after the quota was exhausted', async () => {
    const { advanceTime } = await startPolling();
    healthConnect.getChanges.mockRejectedValueOnce(
      createNativeError('UNDERLYING_ERROR', 'API call quota exceeded'),
    );
    mockChanges({ upsertionChanges: [SLEEP_CHANGE] });

    await advanceTime();

    expect(await advanceTime()).toEqual(['sleep_deep', 'sleep_rem']);
  });
});
