import { BACKGROUND_TIMEOUT_MS } from '@/scheduling/backgroundDeadline';

import { app, hub } from '../../support/testAppFixture';
import { waitUntil } from '../../support/waitUntil';
import {
  addSampleAt,
  connectWithPro,
  getHandshakeCount,
  getImportState,
  getMeans,
  getSums,
  importHistory,
  startBlockedImport,
  syncAfterDelay,
} from './statisticsFixture';

function getProgress() {
  return app.context.statistics.progressStore.getState();
}

beforeEach(async () => {
  addSampleAt('steps', 500, '2 09:00');
  addSampleAt('heart_rate', 60, '2 09:00');
  await connectWithPro(['steps', 'heart_rate']);
});

describe('starting', () => {
  it('is off until the user starts it', async () => {
    await syncAfterDelay();

    expect(getHandshakeCount()).toBe(0);
  });

  it('does nothing without Pro', async () => {
    await app.revokePro();

    await importHistory();

    expect(getHandshakeCount()).toBe(0);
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
    expect(getHandshakeCount()).toBe(0);
  });

  it('reports progress per metric', async () => {
    await startBlockedImport('heart_rate');

    expect(getProgress()).toEqual({ metricCount: 2, remainingMetricKeys: ['heart_rate'] });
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

describe('failures', () => {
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

      app.context.statistics.resumeImport();
      await app.waitUntilIdle();

      expect(getSums('steps')).toEqual([500]);
      expect(getMeans('heart_rate')).toEqual([60]);
    },
  );

  it('continues as soon as the network is back', async () => {
    app.networkMonitor.setNetwork('offline');
    await importHistory();

    app.networkMonitor.setNetwork('homeWifi');
    await syncAfterDelay(0);

    expect(getSums('steps')).toEqual([500]);
  });

  it.each([
    ['accessDenied', 'noAccess'],
    ['unknown', 'readFailed'],
  ] as const)('continues with the next metric after the read error %s', async (code, outcome) => {
    app.healthStore.setReadError('steps', code);

    await importHistory();

    expect(getImportState().outcomes).toEqual({ steps: outcome, heart_rate: 'sent' });
  });
});
