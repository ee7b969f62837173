import { BACKGROUND_TIMEOUT_MS } from '@/scheduling/backgroundDeadline';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import { waitUntil } from '../../support/waitUntil';
import {
  addOldSample,
  addSampleAt,
  connectWithPro,
  getImportCommands,
  getImportState,
  getMeans,
  getSums,
  importHistory,
  removeAdministratorRights,
  startBlockedImport,
  syncAfterDelay,
} from './statisticsFixture';

setUpTestApp();

function getProgress() {
  return app.context.statistics.progressStore.getState();
}

beforeEach(async () => {
  addSampleAt('steps', 500, '2 09:00');
  addSampleAt('heart_rate', 60, '2 09:00');
  await connectWithPro(['steps', 'heart_rate']);
});

describe('starting', () => {
  it.each([
    ['Pro', () => app.revokePro()],
    ['an administrator', removeAdministratorRights],
  ])('sends nothing without %s', async (_requirement, removeRequirement) => {
    await removeRequirement();

    await importHistory();

    expect(getImportCommands()).toEqual([]);
  });

  it('sends the range of a metric that is enabled later', async () => {
    await importHistory();
    addOldSample('weight', 70, 20);

    await app.context.metrics.enablePushes(['weight']);
    await app.waitUntilIdle();

    expect(getMeans('weight')).toEqual([70]);
  });

  it('sends the range of a silently denied metric once it is readable', async () => {
    app.healthStore.setReadAccessDisclosed(false);
    app.healthStore.setAccessDenied('heart_rate', true);
    await importHistory();

    app.healthStore.setAccessDenied('heart_rate', false);
    await syncAfterDelay();

    expect(getMeans('heart_rate')).toEqual([60]);
  });

  it.each([
    [false, 'month'],
    [true, 'year'],
  ] as const)('requests includesHistory=%s for a %s', async (includesHistory, range) => {
    await importHistory(range);

    expect(app.healthStore.accessRequests.at(-1)).toMatchObject({ includesHistory });
  });

  it('rejects and sends nothing when the request cannot be saved', async () => {
    app.keyValueStorage.canWrite = false;

    await expect(importHistory()).rejects.toThrow('Cannot write key=vitalume.statistics');
    expect(getImportCommands()).toEqual([]);
  });

  it('reports progress per metric', async () => {
    await startBlockedImport('heart_rate');

    expect(getProgress()).toEqual({
      metricCount: 2,
      completedCount: 1,
      remainingMetricKeys: ['heart_rate'],
    });
  });

  it('has no timeout in the foreground', async () => {
    await startBlockedImport('heart_rate');

    app.clock.advanceTime(BACKGROUND_TIMEOUT_MS);
    await app.runSync();

    expect(getProgress()).not.toBeNull();
  });

  it('imports all 38 metrics in demo mode without a request', async () => {
    await app.startDemoMode();

    await importHistory('year');

    expect(Object.keys(getImportState().checkpoints)).toHaveLength(38);
    expect(hub.requests).toEqual([]);
  });
});

describe('stopping', () => {
  it('does not resume a cancelled first import', async () => {
    await startBlockedImport('heart_rate');

    await app.context.statistics.cancelImport();
    await syncAfterDelay();

    expect(getMeans('heart_rate')).toBeUndefined();
  });

  it('returns to the completed range when a second import is cancelled', async () => {
    await importHistory('month');
    await startBlockedImport('steps', 'year');

    await app.context.statistics.cancelImport();

    expect(getImportState()).toMatchObject({
      completedRange: 'month',
      requestedRange: null,
      interruption: null,
    });
  });

  it('resumes an import after the process ended', async () => {
    await startBlockedImport('heart_rate');

    await app.relaunchApp();

    expect(getMeans('heart_rate')).toEqual([60]);
  });

  it('closes the socket and deletes the state on Disconnect', async () => {
    await startBlockedImport('heart_rate');

    await app.runtime.disconnectHub();
    await waitUntil(() => hub.getOpenSocketCount() === 0);

    expect(app.keyValueStorage.items.has('vitalume.statistics')).toBe(false);
  });
});

describe('a hub that acknowledges rows before it stores them', () => {
  let storeHeldRows: () => void;

  /** Ends each wait between two polls of the hub, until the attempt has ended. */
  function advanceUntilAttemptEnds() {
    return waitUntil(() => {
      app.clock.advanceTime(MINUTE_MS);
      return getProgress() === null;
    });
  }

  beforeEach(async () => {
    storeHeldRows = hub.holdStatistics();
    await app.context.statistics.startImport('month');
    await waitUntil(() => getImportCommands().length > 0);
  });

  it('receives the next metric once it has stored the first', async () => {
    storeHeldRows();
    await advanceUntilAttemptEnds();

    expect(getMeans('heart_rate')).toEqual([60]);
  });

  it('receives no other metric while it has not stored the first', async () => {
    await advanceUntilAttemptEnds();

    expect(getImportCommands()).toHaveLength(1);
  });

  it('ends the attempt as hubBusy when it never stores them', async () => {
    await advanceUntilAttemptEnds();

    expect(getImportState()).toMatchObject({ interruption: 'hubBusy', completedRange: null });
  });
});

describe('failures', () => {
  it('counts a socket that drops after the app left the foreground as suspended', async () => {
    hub.dropSocketAfterMessages(1);
    await app.context.statistics.startImport('month');

    app.appState.setForeground(false);
    await app.waitUntilIdle();

    expect(getImportState().interruption).toBe('suspended');
  });

  it.each([
    ['after 30 seconds', () => app.advanceTime(30 * SECOND_MS)],
    ['with the next full run', () => syncAfterDelay(0)],
  ])('resumes a dropped connection %s', async (_event, causeEvent) => {
    hub.dropSocketAfterMessages(1);
    await importHistory();
    hub.dropSocketAfterMessages(null);

    await causeEvent();

    expect(getImportState()).toMatchObject({ interruption: null, completedRange: 'month' });
  });

  it.each([
    ['recorderMissing', () => hub.setRecorderEnabled(false)],
    ['unreachable', () => hub.dropSocketAfterMessages(1)],
    ['offline', () => app.networkMonitor.setNetwork('offline')],
    ['suspended', () => app.healthStore.setDeviceLocked(true)],
    ['deferred', () => app.healthStore.setReadError('steps', 'deferred')],
  ])('ends the attempt with interruption=%s', async (interruption, injectFault) => {
    injectFault();

    await importHistory();

    expect(getImportState()).toMatchObject({ interruption, completedRange: null });
  });

  it.each([0, 2, 4, 6])(
    'completes after a socket dropped at command index %d',
    async (messageCount) => {
      hub.dropSocketAfterMessages(messageCount);
      await importHistory();
      hub.dropSocketAfterMessages(null);

      app.context.statistics.retryImport();
      await app.waitUntilIdle();

      expect(getSums('steps')).toEqual([500]);
      expect(getMeans('heart_rate')).toEqual([60]);
    },
  );

  it('continues when the network is available again', async () => {
    app.networkMonitor.setNetwork('offline');
    await importHistory();

    app.networkMonitor.setNetwork('homeWifi');
    await syncAfterDelay(0);

    expect(getSums('steps')).toEqual([500]);
  });

  it.each([
    ['accessDenied', 'accessDenied'],
    ['unknown', 'readFailed'],
  ] as const)('continues with the next metric after the read error %s', async (code, outcome) => {
    app.healthStore.setReadError('steps', code);

    await importHistory();

    expect(getImportState().results).toMatchObject({
      steps: { outcome },
      heart_rate: { outcome: 'stored' },
    });
  });
});
