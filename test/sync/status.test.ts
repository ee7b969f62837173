import { en } from '@/i18n/locales/en';
import { METRIC_KEYS } from '@/metrics/catalog';
import { describeStatus } from '@/screens/sync-status/statusText';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

/** Returns what the dashboard, the watch and the reply to "Sync now" display. */
async function getSurfaces() {
  const { message, watchSnapshot } = await app.companionBridge.runCommand({ name: 'runSync' });
  await app.waitUntilIdle();
  const { title } = describeStatus(
    app.getStatus(),
    app.runtime.localizerStore.getState().translate,
  );
  return { dashboard: title, watch: watchSnapshot?.notice, reply: message };
}

beforeEach(async () => {
  await app.buyPro();
  app.addSample('steps', 500);
  app.addSample('weight', 71.4);
  app.addSample('blood_oxygen', 97);
  await app.connectHub(['steps', 'weight', 'blood_oxygen']);
  await app.advanceTime(MINUTE_MS);
});

it('is up to date on every surface when the hub has confirmed each reading', async () => {
  expect(await getSurfaces()).toEqual({
    dashboard: 'Your home is up to date',
    watch: null,
    reply: 'Synced. Your hub is up to date.',
  });
});

describe.each([
  ['502', 'serverError', () => hub.setProxyStatus(502)],
  ['400', 'proxyNotTrusted', () => hub.setForcedStatus(400)],
  ['a proxy’s 404', 'proxyRefused', () => hub.setProxyStatus(404)],
  ['a login page', 'notAHub', () => hub.setLoginPage(true)],
] as const)('with nothing pending, when the hub returns %s', (_description, code, injectFault) => {
  beforeEach(() => injectFault());

  it(`reports ${code} on every surface`, async () => {
    const { title, reply } = en.hubError[code];

    expect(await getSurfaces()).toEqual({ dashboard: title, watch: reply, reply });
  });

  it('does not advance the last sync', async () => {
    expect((await app.runSync()).lastSyncAt).toBe(Date.parse('2027-01-08T11:00:00Z'));
  });

  it('is up to date again once the hub responds', async () => {
    await app.runSync();
    hub.setProxyStatus(null);
    hub.setForcedStatus(null);
    hub.setLoginPage(false);

    await app.advanceTime(30 * SECOND_MS);

    expect(app.getStatus().code).toBe('upToDate');
  });
});

it.each([401, 403, 404, 405])('retries a push after a proxy’s %i', async (status) => {
  hub.setProxyStatus(status);
  app.addSample('steps', 500);
  await app.advanceTime(SECOND_MS);
  hub.setProxyStatus(null);

  await app.advanceTime(30 * SECOND_MS);

  expect(app.getHubState('steps')).toBe('1000');
});

it('advances the last sync when the hub responds and nothing is queued', async () => {
  expect((await app.runSync()).lastSyncAt).toBe(Date.parse('2027-01-08T11:01:00Z'));
});

it('reports no access on every surface when all access is denied', async () => {
  for (const key of METRIC_KEYS) app.healthStore.setAccessDenied(key, true);

  expect(await getSurfaces()).toEqual({
    dashboard: 'No access',
    watch: 'Vitalume has no access to 3 metrics, so they weren’t synced.',
    reply: 'Vitalume has no access to 3 metrics, so they weren’t synced.',
  });
});

it('does not call a metric sent between its change notification and its read', () => {
  app.addSample('steps', 500);

  expect(app.getStatus()).toMatchObject({
    code: 'notSynced',
    pushStatuses: { steps: 'notSynced' },
  });
});

describe('after a read error', () => {
  beforeEach(async () => {
    jest
      .spyOn(app.healthStore, 'queryLatestSample')
      .mockRejectedValueOnce(new Error('Query failed'));
    await app.context.engine.syncMetrics(['weight']);
  });

  it('keeps the error while only another metric is read', async () => {
    app.addSample('steps', 500);
    await app.advanceTime(SECOND_MS);

    expect(app.getStatus()).toMatchObject({ code: 'readFailed', metricKeys: ['weight'] });
  });

  it('is up to date once that metric is read', async () => {
    app.addSample('weight', 71.2);
    await app.advanceTime(SECOND_MS);

    expect(app.getStatus().code).toBe('upToDate');
  });
});

it('marks a weight of 708 kg as skipped, although an earlier one was sent', async () => {
  app.addSample('weight', 708);

  expect(await app.runSync()).toMatchObject({
    code: 'outOfRange',
    pushStatuses: { weight: 'outOfRange' },
  });
});

describe('after a flight west across midnight', () => {
  beforeEach(async () => {
    await app.advanceTime(13 * HOUR_MS);
    app.clock.setTimeZone('America/New_York');
    await app.runSync();
  });

  it('marks the total of the earlier date as skipped', () => {
    expect(app.getStatus().pushStatuses.steps).toBe('earlierDate');
  });

  it('logs the withheld total', () => {
    expect(app.getLogEntries()[0]).toMatchObject({
      result: 'skipped',
      code: 'earlierDate',
      value: 500,
    });
  });
});

it('counts the metrics that are paused after Pro is lost', async () => {
  await app.revokePro();

  expect((await getSurfaces()).dashboard).toBe('1 metric is paused');
});

it('reports a failed write as a storage failure', async () => {
  app.keyValueStorage.canWrite = false;
  app.addSample('steps', 500);

  expect((await app.runSync()).code).toBe('storageFailed');
});

it('reports a TypeError as unexpected, not as a storage failure', async () => {
  jest
    .spyOn(app.context.hub.transport, 'readStates')
    .mockRejectedValue(new TypeError('x is undefined'));

  expect((await app.runSync()).code).toBe('unexpected');
});

it('is not up to date while a binding’s entity is missing', async () => {
  await app.saveBinding({ entityId: 'sensor.removed_scale' });

  expect((await app.runSync()).code).toBe('failed');
});

it('is up to date after a run whose pull changed a pushed metric', async () => {
  await app.saveBinding();
  await app.advanceTime(HOUR_MS);
  hub.setEntity('sensor.scale_weight', '70.8', undefined, app.clock.getTime());

  expect((await getSurfaces()).reply).toBe('Synced. Your hub is up to date.');
});

it('is not up to date when the hub refuses to clear a metric that was turned off', async () => {
  hub.setForcedStatus(422);

  await app.context.metrics.disablePushes(['weight']);
  await app.waitUntilIdle();

  expect(app.getStatus()).toMatchObject({ code: 'failed', metricKeys: ['weight'] });
});
