import { setImmediate } from 'node:timers/promises';

import type { GetChangesResults } from 'react-native-health-connect';

import { getMetric } from '@/metrics/catalog';

import {
  createNativeError,
  grantReadAccess,
  healthConnect,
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

const NO_CHANGES: GetChangesResults = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'token',
  changesTokenExpired: false,
  hasMore: false,
};

/** Subscribes to three readable metrics and to weight, and runs the poll that creates the token. */
async function startPolling() {
  const { store, clock, appState } = setUpHealthConnect();
  grantReadAccess('Steps', 'SleepSession');
  healthConnect.getChanges.mockResolvedValue(NO_CHANGES);
  const notifiedKeys: string[] = [];
  const unsubscribeFunctions = [...READABLE_KEYS, 'weight' as const].map((key) =>
    store.subscribeToChanges(getMetric(key), () => notifiedKeys.push(key)),
  );

  /** Returns the keys of the metrics whose subscribers were notified meanwhile. */
  async function advanceTime(durationMs = 10_000) {
    clock.advanceTime(durationMs);
    await setImmediate();
    return notifiedKeys.splice(0);
  }

  await advanceTime();
  healthConnect.getChanges.mockClear();
  return { store, appState, advanceTime, unsubscribeFunctions };
}

function getSentTokens() {
  return healthConnect.getChanges.mock.calls.map(([request]) => request.changesToken);
}

describe('the poll schedule', () => {
  it('sends one request for all readable types every 10 seconds', async () => {
    const { advanceTime } = await startPolling();

    await advanceTime(10_000);
    await advanceTime(9_999);

    expect(healthConnect.getChanges.mock.calls).toEqual([
      [{ recordTypes: ['SleepSession', 'Steps'], changesToken: 'token' }],
    ]);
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
    healthConnect.getChanges.mockResolvedValueOnce({ ...NO_CHANGES, ...changes });

    expect(await advanceTime()).toEqual(expectedKeys);
  });

  it('notifies a subscriber whose type is granted later', async () => {
    const { store, advanceTime } = await startPolling();
    grantReadAccess('Steps', 'SleepSession', 'Weight');

    await store.requestAccess({ read: [getMetric('weight')] });

    expect(await advanceTime()).toContain('weight');
    expect(healthConnect.getChanges).toHaveBeenCalledWith({
      recordTypes: ['SleepSession', 'Steps', 'Weight'],
    });
  });
});

describe('the changes token', () => {
  it('advances through every page in one poll', async () => {
    const { advanceTime } = await startPolling();
    healthConnect.getChanges.mockResolvedValueOnce({
      ...NO_CHANGES,
      nextChangesToken: 'page-1',
      hasMore: true,
    });

    await advanceTime();

    expect(getSentTokens()).toEqual(['token', 'page-1']);
  });

  it.each([
    ['kept', 'UNDERLYING_ERROR', 'API call quota exceeded', 'token'],
    ['replaced', 'PERMISSION_ERROR', 'Caller lacks READ_SLEEP', undefined],
    ['replaced', 'ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.', undefined],
  ])('is %s after %s "%s"', async (_description, code, message, expectedToken) => {
    const { advanceTime } = await startPolling();
    healthConnect.getChanges.mockRejectedValueOnce(createNativeError(code, message));

    await advanceTime();
    await advanceTime();

    expect(getSentTokens()).toEqual(['token', expectedToken]);
  });
});
