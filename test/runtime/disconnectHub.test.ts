import { DAY_MS } from '@/time/durations';

import { app, hub } from '../support/testAppFixture';
import { waitUntil } from '../support/waitUntil';

beforeEach(async () => {
  await app.buyPro();
  app.addSample('steps', 500);
  await app.connectHub(['steps', 'heart_rate']);
  await app.saveBinding();
  hub.clearRequests();
});

it('empties the keychain', async () => {
  await app.runtime.disconnectHub();

  expect([...app.secureStorage.items.keys()]).toEqual([]);
});

it('keeps only the purchase, also when a sync run is active', async () => {
  hub.holdRequests();
  app.addSample('steps', 500);
  const result = app.runSync();
  await waitUntil(() => hub.requests.length === 1);

  await app.runtime.disconnectHub();
  await result;

  expect([...app.keyValueStorage.items.keys()].sort()).toEqual([
    'vitalume.entitlement',
    'vitalume.installed',
  ]);
});

it('unregisters every background trigger', async () => {
  await app.runtime.disconnectHub();

  expect({
    isTaskEnabled: app.backgroundScheduler.isEnabled,
    backgroundMetricKeys: app.healthStore.backgroundMetricKeys,
    subscriptionCount: app.healthStore.getSubscriptionCount(),
  }).toEqual({ isTaskEnabled: false, backgroundMetricKeys: [], subscriptionCount: 0 });
});

it('sends nothing afterwards, even through the previous context', async () => {
  const previousContext = app.context;
  await app.runtime.disconnectHub();

  app.addSample('steps', 500);
  await app.advanceTime(DAY_MS);
  await previousContext.engine.runSync('manual');

  expect(hub.requests).toEqual([]);
});

it('clears the cached queries', async () => {
  const { queryClient } = app.runtime;
  const { contextId } = app.context;
  queryClient.setQueryData([contextId, 'example'], 1);

  await app.runtime.disconnectHub();

  expect(queryClient.getQueryData([contextId, 'example'])).toBeUndefined();
});

it('starts the next connection with an empty log', async () => {
  await app.runtime.disconnectHub();

  await app.connectHub();

  expect(app.getLogEntries()).toEqual([]);
});

it('stays connected when the keychain item cannot be deleted', async () => {
  app.secureStorage.canWrite = false;

  await expect(app.runtime.disconnectHub()).rejects.toThrow('Cannot remove');

  expect(app.context.mode).toBe('connected');
});

it('deletes the real data in demo mode too', async () => {
  await app.startDemoMode();

  await app.runtime.disconnectHub();

  expect([...app.keyValueStorage.items.keys()].sort()).toEqual([
    'vitalume.entitlement',
    'vitalume.installed',
  ]);
});
