import { difference } from 'd3-array';

import { HOUR_MS } from '@/time/durations';

import type { FakeHub } from '../../dev/hub/FakeHub';
import { startFakeHub } from '../../dev/hub/startFakeHub';
import { NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import storedVersion1 from '../fixtures/storedVersion1.json';
import { TestApp } from '../support/TestApp';
import { app, hub, setUpTestApp } from '../support/testAppFixture';
import { TRANSPORTS } from '../support/transports';
import { launchWithVersion1Data } from '../support/version1Fixture';

setUpTestApp();

/** The interruption tests repeat a whole setup for each request or write. */
const INTERRUPTION_TEST_TIMEOUT_MS = 120_000;

/** Returns the states of the pushed entities that outlive a restart, which are a device's. */
function getStatesAfterRestart(fakeHub: FakeHub) {
  fakeHub.restart();
  const entities = fakeHub.listEntities().filter(({ attributes }) => attributes.sample_end);
  return Object.fromEntries(entities.map((entity) => [entity.entity_id, entity.state]));
}

async function connectWithEditedId(testApp: TestApp) {
  testApp.addSample('steps', 4000);
  testApp.addSample('weight', 71.4);
  await testApp.startSetup();
  await testApp.context.household.setEntityId('weight', 'sensor.my_weight');
  await testApp.finishSetup(['steps', 'weight']);
  testApp.hub.saveStates();
}

describe('during setup', () => {
  it('registers one encrypted device under the user’s name', async () => {
    await app.startSetup();
    await app.context.household.setPersonName('Zoë');

    await app.runtime.addDevice();

    expect(hub.listDevices()).toMatchObject([
      { registration: { device_name: 'Health Zoë', supports_encryption: true } },
    ]);
  });

  it('stores the webhook ID and the secret only in the keychain', async () => {
    app.transport = 'device';
    app.addSample('steps', 4000);

    await app.connectHub(['steps']);

    const { webhookId, secret } = hub.listDevices()[0] ?? {};
    expect(app.secureStorage.items.get('vitalume.connection')).toContain(secret);
    expect([...app.keyValueStorage.items.values()].join()).not.toMatch(
      new RegExp(`${webhookId}|${secret}`),
    );
  });

  it('replaces its own device when setup is repeated', async () => {
    await app.startSetup();
    await app.runtime.addDevice();
    await app.relaunchApp();

    expect(await app.runtime.addDevice()).toBeNull();
    expect(hub.listDevices()).toHaveLength(1);
  });

  it.each([
    ['without mobile_app', () => hub.setMobileAppEnabled(false)],
    ['behind a proxy that forwards only the states routes', () => hub.setBlockedRouteStatus(404)],
  ])('reports the integration as missing for a hub %s', async (_description, changeHub) => {
    await app.startSetup();
    changeHub();

    expect(await app.runtime.addDevice()).toEqual({ code: 'integrationMissing' });
  });

  it('keeps no device whose webhook a proxy refuses', async () => {
    await app.startSetup();
    hub.failRequests(({ name }) => name.startsWith('webhook'), 404);

    await expect(app.runtime.addDevice()).rejects.toMatchObject({ code: 'proxyRefused' });
    expect(app.runtime.connectionStore.getState().connection?.device).toBeNull();
  });

  it('keeps REST states when the user declines the device after a failed attempt', async () => {
    await app.startSetup();
    const stopFailures = hub.failRequests(({ name }) => name.endsWith('/registrations'));
    await expect(app.runtime.addDevice()).rejects.toThrow();
    stopFailures();

    await app.runtime.declineDevice();
    await app.finishSetup(['steps']);

    expect(hub.listDevices()).toEqual([]);
  });
});

describe('for a connection with REST states', () => {
  beforeEach(() => connectWithEditedId(app));

  it('adds no device by itself', async () => {
    await app.relaunchApp();

    expect(hub.listDevices()).toEqual([]);
  });

  it('moves the sensors to the device under their IDs', async () => {
    await app.runtime.addDevice();

    expect(getStatesAfterRestart(hub)).toEqual({
      'sensor.health_steps': '4000',
      'sensor.my_weight': '71.4',
    });
  });

  it('refuses while a metric pushes to another domain', async () => {
    await app.context.household.setEntityId('weight', 'input_number.weight');

    expect(await app.runtime.addDevice()).toEqual({
      code: 'unusableEntityId',
      metricKey: 'weight',
      entityId: 'input_number.weight',
    });
    expect(hub.listDevices()).toEqual([]);
  });
});

describe('an interrupted addition', () => {
  /** Makes step number `stepNumber` and all later ones fail. Its result returns how many did. */
  type Interruption = (testApp: TestApp, stepNumber: number) => () => number;

  function createRequestInterruption(fault: 'dropConnection' | 'dropResponse'): Interruption {
    return (testApp, stepNumber) =>
      testApp.hub.failRequests(({ sequenceNumber }) => sequenceNumber >= stepNumber, fault);
  }

  const interruptWrites: Interruption = (testApp, stepNumber) => {
    let writeCount = 0;
    for (const storage of [testApp.keyValueStorage, testApp.secureStorage]) {
      storage.interceptWrite = (applyWrite) => {
        writeCount += 1;
        if (writeCount >= stepNumber) throw new Error(`Cannot apply writeCount=${writeCount}`);
        applyWrite();
      };
    }
    return () => Math.max(0, writeCount - stepNumber + 1);
  };

  async function interruptAndFinish(interrupt: Interruption, stepNumber: number) {
    const fakeHub = await startFakeHub();
    const testApp = new TestApp(fakeHub);
    await connectWithEditedId(testApp);
    const previousStatisticIds = fakeHub.listStatisticIds();

    const endInterruption = interrupt(testApp, stepNumber);
    await testApp.runtime.addDevice().catch(() => undefined);
    await testApp.restartProcess();
    const wasInterrupted = endInterruption() > 0;
    await testApp.waitUntilIdle();
    await testApp.runSync('foreground');
    // An attempt that ended before its first change is repeated by the user, who saw it fail.
    if (fakeHub.listDevices().length === 0) await testApp.runtime.addDevice();
    await testApp.waitUntilIdle();

    const result = {
      deviceCount: fakeHub.listDevices().length,
      states: getStatesAfterRestart(fakeHub),
      changedStatisticIds: [
        ...difference(previousStatisticIds, fakeHub.listStatisticIds()),
        ...difference(fakeHub.listStatisticIds(), previousStatisticIds),
      ],
      weightEntityId: testApp.getSetting('weight').entityId,
    };
    await testApp.context.stopContext();
    await fakeHub.close();
    return { wasInterrupted, result };
  }

  it.each([
    ['request', createRequestInterruption('dropConnection')],
    ['response', createRequestInterruption('dropResponse')],
    ['storage write', interruptWrites],
  ])(
    'finishes with the same IDs and statistics, whichever %s was lost',
    async (_stepName, interrupt) => {
      for (let stepNumber = 1; ; stepNumber += 1) {
        const { wasInterrupted, result } = await interruptAndFinish(interrupt, stepNumber);

        expect({ stepNumber, ...result }).toEqual({
          stepNumber,
          deviceCount: 1,
          states: { 'sensor.health_steps': '4000', 'sensor.my_weight': '71.4' },
          changedStatisticIds: [],
          weightEntityId: 'sensor.my_weight',
        });
        if (!wasInterrupted) break;
      }
    },
    INTERRUPTION_TEST_TIMEOUT_MS,
  );
});

describe('for an installation of format 1', () => {
  beforeEach(() => {
    for (const { entityId, state, attributes } of storedVersion1.hubEntities) {
      hub.setEntity(entityId, state, attributes);
    }
    hub.saveStates();
    app.clock.advanceTime(storedVersion1.recordedAt - app.clock.getTime());
    app.addSample('steps', 7000);
    app.addSample('weight', 71.4);
  });

  it('moves the sensors to a device at the first foreground sync', async () => {
    await launchWithVersion1Data(app);

    expect(hub.listDevices()).toMatchObject([{ registration: { device_name: 'Health Zoë' } }]);
    expect(getStatesAfterRestart(hub)).toEqual({
      'sensor.health_zoe_steps': '7000',
      'sensor.my_weight': '157.4',
    });
  });

  it('keeps the translated friendly names', async () => {
    await launchWithVersion1Data(app);

    expect(hub.getEntity('sensor.my_weight')?.attributes.friendly_name).toBe('Gewicht (Zoë)');
  });

  it('adds no device in the background', async () => {
    app.appState.setForeground(false);

    await launchWithVersion1Data(app);

    expect(hub.listDevices()).toEqual([]);
  });

  it('keeps REST states on a hub without mobile_app', async () => {
    hub.setMobileAppEnabled(false);
    app.addSample('steps', 500);

    await launchWithVersion1Data(app);

    expect(hub.getEntity('sensor.health_zoe_steps')?.state).toBe('7500');
    expect(app.runtime.connectionStore.getState().connection?.shouldAddDevice).toBe(false);
  });

  it('attempts a failing registration once for each sync', async () => {
    const stopFailures = hub.failRequests(({ name }) => name.endsWith('/registrations'), 500);

    await launchWithVersion1Data(app);

    expect(stopFailures()).toBe(1);
  });
});

describe('after the device was deleted on the hub', () => {
  beforeEach(async () => {
    app.transport = 'device';
    await connectWithEditedId(app);
    hub.removeDevice(String(hub.listDevices()[0]?.id));
  });

  it.each([
    ['before', () => undefined],
    ['after', () => hub.restart()],
  ])('reports it %s the hub restarts', async (_time, changeHub) => {
    changeHub();

    expect(await app.runSync()).toMatchObject({ code: 'deviceRemoved' });
  });

  it('neither registers nor sets a state by itself', async () => {
    await app.relaunchApp();
    await app.advanceTime(HOUR_MS);

    expect(hub.listDevices()).toEqual([]);
    expect(app.getHubState('steps')).toBeUndefined();
  });

  it('registers again on request, with the edited IDs', async () => {
    await app.runSync();

    await app.runtime.addDevice();

    expect(app.getStatus().code).toBe('upToDate');
    expect(getStatesAfterRestart(hub)).toEqual({
      'sensor.health_steps': '4000',
      'sensor.my_weight': '71.4',
    });
  });
});

describe('for a user who is not an administrator', () => {
  beforeEach(async () => {
    app.token = NON_ADMIN_TOKEN;
    await app.buyPro();
    app.addSample('steps', 4000);
  });

  it.each(TRANSPORTS)('pulls without a failed login with the transport %s', async (transport) => {
    app.transport = transport;
    await app.connectHub(['steps']);
    hub.setEntity('sensor.scale_weight', '70.2', undefined, app.clock.getTime());

    await app.saveBinding();

    expect(app.getLogEntries()).toContainEqual(
      expect.objectContaining({ direction: 'pull', result: 'ok', value: 70.2 }),
    );
    expect(hub.getFailedLoginCount()).toBe(0);
  });

  it('reports that REST states need an administrator', async () => {
    await app.connectHub(['steps']);

    expect(app.getStatus().code).toBe('notAdministrator');
  });

  it('sends the refused push once the device is added', async () => {
    await app.connectHub(['steps']);

    await app.runtime.addDevice();

    expect(app.getHubState('steps')).toBe('4000');
  });
});
