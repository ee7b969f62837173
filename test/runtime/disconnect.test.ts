import { updateConnection } from '@/stores/connectionStore';
import { DAY_MS, SECOND_MS } from '@/time/durations';

import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import { app, hub, setUpTestApp } from '../support/testAppFixture';
import { type Transport, TRANSPORTS } from '../support/transports';
import { waitUntil } from '../support/waitUntil';

setUpTestApp();

async function connectWithSteps(transport: Transport, isTokenCreatedByApp = false) {
  app.transport = transport;
  app.addSample('steps', 500);
  await app.connectHub(['steps']);
  await updateConnection(app.runtime.connectionStore, () => ({ isTokenCreatedByApp }));
}

function getFailedSteps() {
  return app.runtime.disconnectReportStore.getState().failedSteps;
}

function isTokenValid() {
  return hub.listTokens().some((token) => token.accessToken === app.token);
}

describe.each(TRANSPORTS)('on the phone, with the transport %s', (transport) => {
  beforeEach(async () => {
    app.transport = transport;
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

    await app.startSetup();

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
});

describe.each(TRANSPORTS)('on the hub, with the transport %s', (transport) => {
  it('sends no request unless the user asks or the app created the token', async () => {
    await connectWithSteps(transport);

    await app.runtime.disconnectHub();

    expect(hub.requests).toEqual([]);
  });

  it('deletes a token that the app created', async () => {
    await connectWithSteps(transport, true);

    await app.runtime.disconnectHub();

    expect(isTokenValid()).toBe(false);
    expect(getFailedSteps()).toEqual([]);
    expect(hub.getFailedLoginCount()).toBe(0);
  });

  it('removes the sensors on request, and then the token', async () => {
    await connectWithSteps(transport, true);

    await app.runtime.disconnectHub({ removesSensors: true });

    expect(hub.listEntities().filter((entity) => entity.entity_id.includes('health'))).toEqual([]);
    expect(isTokenValid()).toBe(false);
    expect(getFailedSteps()).toEqual([]);
  });

  it('keeps the statistics of removed sensors', async () => {
    await connectWithSteps(transport);

    await app.runtime.disconnectHub({ removesSensors: true });

    expect(hub.listStatisticIds()).toContain('vitalume:health_steps');
  });

  it('removes the real sensors in demo mode too', async () => {
    await connectWithSteps(transport);
    await app.startDemoMode();

    await app.runtime.disconnectHub({ removesSensors: true });

    expect(app.getHubState('steps')).toBeUndefined();
  });

  it('completes when the hub does not respond within 10 seconds', async () => {
    await connectWithSteps(transport, true);
    hub.holdRequests();

    const disconnection = app.runtime.disconnectHub();
    await waitUntil(() => hub.requests.length === 1);
    app.clock.advanceTime(10 * SECOND_MS);
    await disconnection;

    expect(app.context.mode).toBe('disconnected');
    expect(getFailedSteps()).toEqual(['deleteToken']);
  });

  it('causes no further failed login with a rejected token', async () => {
    await connectWithSteps(transport, true);
    hub.revokeToken(ADMIN_TOKEN);
    await app.runSync();

    await app.runtime.disconnectHub({ removesSensors: true });

    expect(hub.getFailedLoginCount()).toBe(1);
  });
});

it.each([
  ['states', ['deleteStates', 'deleteToken']],
  ['device', ['deleteDevice', 'deleteToken']],
] as const)(
  'completes offline with the transport %s, and reports %j',
  async (transport, expectedSteps) => {
    await connectWithSteps(transport, true);
    app.networkMonitor.setNetwork('offline');

    await app.runtime.disconnectHub({ removesSensors: true });

    expect(app.context.mode).toBe('disconnected');
    expect(getFailedSteps()).toEqual(expectedSteps);
  },
);

it('keeps a state that another phone has written since', async () => {
  await connectWithSteps('states');
  hub.setEntity('sensor.health_steps', '2000', { push_id: 'other-phone.1' });

  await app.runtime.disconnectHub({ removesSensors: true });

  expect(app.getHubState('steps')).toBe('2000');
});

it('reports no failure for a device that was already deleted', async () => {
  await connectWithSteps('device');
  hub.removeDevice(String(hub.listDevices()[0]?.id));

  await app.runtime.disconnectHub({ removesSensors: true });

  expect(getFailedSteps()).toEqual([]);
});

it('clears the values for a user who cannot delete the device', async () => {
  app.token = NON_ADMIN_TOKEN;
  await connectWithSteps('device');

  await app.runtime.disconnectHub({ removesSensors: true });

  expect(app.getHubState('steps')).toBe('unknown');
  expect(hub.getFailedLoginCount()).toBe(0);
});
