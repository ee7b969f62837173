import type { HealthStore } from '@/health/HealthStore';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { DAY_MS, HOUR_MS } from '@/time/durations';

import {
  createNativeError,
  getSentTokens,
  grantReadAccess,
  healthConnect,
  mockChanges,
  mockRecordPages,
  setUpHealthConnect,
} from './setUpHealthConnect';

const METRIC_KEYS: MetricKey[] = ['steps', 'weight'];
const WEIGHT_RECORD = { recordType: 'Weight', time: '2027-01-08T07:00:00Z' };
const FUTURE_WEIGHT_RECORD = { recordType: 'Weight', time: '2027-01-09T07:00:00Z' };

function getRevisions(store: HealthStore) {
  return store.getRevisions(METRIC_KEYS.map(getMetric));
}

/** Reads the first revisions of steps and weight. */
async function startTracking() {
  const fixture = setUpHealthConnect();
  grantReadAccess('Steps', 'Weight');
  const firstRevisions = await getRevisions(fixture.store);
  healthConnect.getChanges.mockClear();

  /** Returns the metrics that a sync run would read again. */
  async function getChangedKeys(store = fixture.store) {
    const revisions = await getRevisions(store);
    return METRIC_KEYS.filter((key) => !revisions[key] || revisions[key] !== firstRevisions[key]);
  }

  function changeAccess(...recordTypes: Parameters<typeof grantReadAccess>) {
    fixture.appState.setInForeground(false);
    grantReadAccess(...recordTypes);
    fixture.appState.setInForeground(true);
  }

  return { ...fixture, getChangedKeys, changeAccess };
}

describe('revisions', () => {
  it.each([
    ['no change', {}, []],
    ['a new weight', { upsertionChanges: [{ record: WEIGHT_RECORD }] }, ['weight']],
    ['a deletion', { deletionChanges: [{ recordId: '1' }] }, ['steps', 'weight']],
    ['an expired token', { changesTokenExpired: true }, ['steps', 'weight']],
  ])('follow %s', async (_description, changes, expectedKeys) => {
    const { getChangedKeys } = await startTracking();

    mockChanges(changes);

    expect(await getChangedKeys()).toEqual(expectedKeys);
  });

  it('follow a change on the second page', async () => {
    const { getChangedKeys } = await startTracking();

    mockChanges({ hasMore: true });
    mockChanges({ upsertionChanges: [{ record: WEIGHT_RECORD }] });

    expect(await getChangedKeys()).toEqual(['weight']);
  });

  it('all change when a record in the change log is unparsable', async () => {
    const { getChangedKeys } = await startTracking();

    healthConnect.getChanges.mockRejectedValueOnce(
      createNativeError('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.'),
    );

    expect(await getChangedKeys()).toEqual(['steps', 'weight']);
  });

  it('change every hour for resting energy, whose total grows without a record', async () => {
    const { store, clock } = setUpHealthConnect();
    const metrics = [getMetric('resting_energy')];
    const firstRevisions = await store.getRevisions(metrics);

    clock.advanceTime(HOUR_MS);

    expect(await store.getRevisions(metrics)).not.toEqual(firstRevisions);
  });
});

describe('a change of access', () => {
  it('removes the revision of a revoked metric', async () => {
    const { store, changeAccess } = await startTracking();

    changeAccess('Steps');

    expect(Object.keys(await getRevisions(store))).toEqual(['steps']);
  });

  it('gives a metric that is granted again a new revision', async () => {
    const { store, changeAccess, getChangedKeys } = await startTracking();
    changeAccess('Steps');
    await getRevisions(store);

    changeAccess('Steps', 'Weight');

    expect(await getChangedKeys()).toEqual(['weight']);
  });

  it('changes the revision of weight when history access may have revealed older records', async () => {
    const { store, getChangedKeys } = await startTracking();

    await store.requestAccess({ includesHistory: true });

    expect(await getChangedKeys()).toEqual(['weight']);
  });

  it('creates the new token before it reads the old one for the last time', async () => {
    const { store, changeAccess } = await startTracking();

    changeAccess('Steps', 'Weight', 'Height');
    await getRevisions(store);

    expect(getSentTokens()).toEqual([undefined, 'token']);
  });

  it('gives no revisions in the background without background access', async () => {
    const { store, appState } = await startTracking();

    appState.setInForeground(false);

    expect(await getRevisions(store)).toEqual({});
  });
});

describe('a future-dated record', () => {
  it('removes the revision of its metric', async () => {
    const { store } = await startTracking();

    mockChanges({ upsertionChanges: [{ record: FUTURE_WEIGHT_RECORD }] });

    expect(Object.keys(await getRevisions(store))).toEqual(['steps']);
  });

  it('removes the revision also when it is older than the token', async () => {
    const { store } = setUpHealthConnect();
    grantReadAccess('Steps', 'Weight');

    mockRecordPages([FUTURE_WEIGHT_RECORD]);

    expect(Object.keys(await getRevisions(store))).toEqual(['steps']);
  });

  it('allows a revision again once it is current', async () => {
    const { store, clock } = await startTracking();
    mockChanges({ upsertionChanges: [{ record: FUTURE_WEIGHT_RECORD }] });
    await getRevisions(store);

    clock.advanceTime(DAY_MS);

    expect(Object.keys(await getRevisions(store))).toEqual(['steps', 'weight']);
  });

  it('keeps a revision for a total that ends at 23:59:59', async () => {
    const { store } = await startTracking();
    const record = {
      recordType: 'Steps',
      startTime: '2027-01-07T23:00:00Z',
      endTime: '2027-01-08T22:59:59Z',
    };

    mockChanges({ upsertionChanges: [{ record }] });

    expect(Object.keys(await getRevisions(store))).toEqual(['steps', 'weight']);
  });
});

describe('the stored token', () => {
  it('gives the next process the same revisions with one request', async () => {
    const { getChangedKeys, createHealthStore } = await startTracking();

    expect(await getChangedKeys(createHealthStore())).toEqual([]);
    expect(getSentTokens()).toEqual(['token']);
  });

  it('makes the next process read the changes again when saving failed', async () => {
    const { store, storage, createHealthStore } = await startTracking();
    mockChanges({ nextChangesToken: 'unsaved' });
    storage.canWrite = false;
    await expect(getRevisions(store)).rejects.toThrow();
    storage.canWrite = true;

    await getRevisions(createHealthStore());

    expect(getSentTokens()).toEqual(['token', 'token']);
  });

  it('is replaced, with every revision, when it is unreadable', async () => {
    const { storage, getChangedKeys, createHealthStore } = await startTracking();

    await storage.setItem('vitalume.healthConnectChanges', '{"changesToken":');

    expect(await getChangedKeys(createHealthStore())).toEqual(['steps', 'weight']);
  });

  it('is deleted by clearRevisions, also when a request is still pending', async () => {
    const { store, storage } = await startTracking();

    await Promise.all([getRevisions(store), store.clearRevisions()]);

    expect([...storage.items.keys()]).toEqual([]);
  });
});
