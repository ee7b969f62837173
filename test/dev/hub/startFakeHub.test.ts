import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { setUpFakeHub } from '../../support/setUpFakeHub';
import { waitUntil } from '../../support/waitUntil';
import { openSocket, registerDevice, sendCommand, sendRequest, sendWebhook } from './hubRequests';

const APP_ORIGIN = 'http://localhost:8081';
const STEPS_ID = 'sensor.health_steps';
const STEPS_PATH = `/api/states/${STEPS_ID}`;
const WEIGHT_SENSOR = {
  type: 'sensor',
  unique_id: 'weight',
  name: 'Weight',
  state: 71.4,
  unit_of_measurement: 'kg',
};

const hub = setUpFakeHub([APP_ORIGIN]);

const getPath = (path: string) => sendRequest(hub.url, { method: 'GET', path }, ADMIN_TOKEN);
const getCurrentUser = () => sendCommand(hub.url, { type: 'auth/current_user' }, ADMIN_TOKEN);

function pushSteps(token = ADMIN_TOKEN) {
  const body = { state: '1200', attributes: { state_class: 'total' } };
  return sendRequest(hub.url, { method: 'POST', path: STEPS_PATH, body }, token);
}

async function getStepsHistory(query = '') {
  const period = '2000-01-01T00:00:00Z?end_time=2100-01-01T00:00:00Z';
  const { body } = await getPath(
    `/api/history/period/${period}&filter_entity_id=${STEPS_ID}${query}`,
  );
  return body[0];
}

function registerWeight(overrides = {}) {
  const data = { ...WEIGHT_SENSOR, ...overrides };
  return sendWebhook(hub.url, hub.listDevices()[0]!, { type: 'register_sensor', data });
}

describe('request log', () => {
  it.each([
    [APP_ORIGIN, 200],
    ['http://localhost:9999', 403],
  ])('omits a preflight from %s, which gets status %i', async (origin, expectedStatus) => {
    const response = await fetch(`${hub.url}/auth/token`, {
      method: 'OPTIONS',
      headers: { origin },
    });

    expect(response.status).toBe(expectedStatus);
    expect(hub.requests).toEqual([]);
  });

  it('does not count sequential requests as concurrent', async () => {
    await pushSteps();
    await pushSteps();

    expect(hub.getMaxConcurrentRequestCount()).toBe(1);
  });

  it('counts held requests as concurrent', async () => {
    const releaseRequests = hub.holdRequests();
    const pushPromises = [pushSteps(), pushSteps(), pushSteps()];
    await waitUntil(() => hub.requests.length === 3);
    releaseRequests();
    await Promise.all(pushPromises);

    expect(hub.getMaxConcurrentRequestCount()).toBe(3);
  });

  it('records the decrypted message of a webhook request', async () => {
    await registerDevice(hub);

    await registerWeight();

    expect(hub.requests.at(-1)?.webhook).toEqual({ type: 'register_sensor', data: WEIGHT_SENSOR });
  });

  it('is reset by clearRequests', async () => {
    await pushSteps();

    hub.clearRequests();

    expect(hub.requests).toEqual([]);
    expect(hub.getMaxConcurrentRequestCount()).toBe(0);
  });
});

describe('faults', () => {
  it.each([
    ['setConnectionDropped', undefined],
    ['setResponseDropped', '1200'],
  ] as const)('%s fails a push and leaves the state %s', async (methodName, expectedState) => {
    hub[methodName](true);

    await expect(pushSteps()).rejects.toThrow('fetch failed');
    expect(hub.getEntity(STEPS_ID)?.state).toBe(expectedState);
  });

  it('drops a socket on the first command above the limit', async () => {
    hub.dropSocketAfterMessages(0);

    expect(await getCurrentUser()).toBe('socket closed');
  });

  it('numbers requests, handshakes and commands in one sequence', async () => {
    const stopFailing = hub.failRequests(({ sequenceNumber }) => sequenceNumber === 3);

    await pushSteps();

    expect(await getCurrentUser()).toBe('socket closed');
    expect(stopFailing()).toBe(1);
  });

  it("counts a non-administrator's push as a failed login", async () => {
    await pushSteps(NON_ADMIN_TOKEN);

    expect(hub.getFailedLoginCount()).toBe(1);
  });
});

describe('proxy', () => {
  it('responds with an HTML 401 that is not a failed login', async () => {
    hub.setProxyStatus(401);

    expect(await getPath('/api/')).toMatchObject({ status: 401, contentType: 'text/html' });
    expect(hub.getFailedLoginCount()).toBe(0);
  });

  it.each([
    ['/api/', 200],
    ['/api/states', 200],
    ['/api/states/sun.sun', 200],
    ['/api/config', 403],
    ['/auth/providers', 403],
  ])('with blocked routes responds to %s with status %i', async (path, expectedStatus) => {
    hub.setBlockedRouteStatus(403);

    expect((await getPath(path)).status).toBe(expectedStatus);
  });

  it('refuses a handshake without a required header', async () => {
    hub.setRequiredHeaders({ 'X-Client-Id': 'phone' });

    await expect(openSocket(hub.url, ADMIN_TOKEN)).rejects.toThrow('403');
  });

  it('accepts a handshake with the required headers', async () => {
    hub.setRequiredHeaders({ 'X-Client-Id': 'phone' });

    const { authResultMessage } = await openSocket(hub.url, ADMIN_TOKEN, {
      'X-Client-Id': 'phone',
    });

    expect(authResultMessage.type).toBe('auth_ok');
  });

  it('redirects to the same path', async () => {
    hub.setRedirect(`${hub.url}/login`);

    expect(await getPath('/api/')).toMatchObject({
      status: 302,
      location: `${hub.url}/login/api/`,
    });
  });
});

describe('REST states', () => {
  beforeEach(() => pushSteps());

  it('deletes only pushed entities in a restart', () => {
    hub.restart();

    expect(hub.getEntity(STEPS_ID)).toBeUndefined();
    expect(hub.getEntity('sensor.scale_weight')?.state).toBe('71.4');
  });

  it('keeps history and statistics in a restart', async () => {
    hub.restart();

    expect(await getStepsHistory()).toMatchObject([{ state: '1200' }]);
    expect(hub.listStatisticIds()).toEqual([STEPS_ID]);
  });

  it('records a deletion as an empty state', async () => {
    hub.deleteEntity(STEPS_ID);

    expect(await getStepsHistory()).toMatchObject([{ state: '1200' }, { state: '' }]);
  });

  it.each([
    ['', 1],
    ['&significant_changes_only=0', 2],
  ])('with the query "%s" returns %i rows after an attribute change', async (query, rowCount) => {
    hub.setAttributes(STEPS_ID, { source: 'Watch' }, Date.now() + 1000);

    expect(await getStepsHistory(query)).toHaveLength(rowCount);
  });
});

describe('device sensors', () => {
  beforeEach(async () => {
    await registerDevice(hub);
    await registerWeight();
  });

  it('restores a sensor that was never saved as unknown', () => {
    hub.crash();

    expect(hub.getEntity('sensor.health_weight')?.state).toBe('unknown');
  });

  it('restores the saved unit in a crash', async () => {
    hub.saveStates();
    await registerWeight({ state: 160, unit_of_measurement: 'lb' });

    hub.crash();

    expect(hub.getEntity('sensor.health_weight')).toMatchObject({
      state: '71.4',
      attributes: { unit_of_measurement: 'kg' },
    });
  });

  it('prefixes a new entity ID with the name that a user gave the device', async () => {
    hub.editDevice(hub.listDevices()[0]!.id, { name_by_user: 'Phone' });

    await registerWeight({ unique_id: 'steps', name: 'Steps' });

    expect(hub.getEntity('sensor.phone_health_steps')?.state).toBe('71.4');
  });

  it('gives a removed sensor its edited entity ID back', async () => {
    hub.editSensor('sensor.health_weight', { new_entity_id: 'sensor.my_weight' });
    hub.removeSensor('sensor.my_weight');

    await registerWeight();

    expect(hub.getEntity('sensor.my_weight')?.state).toBe('71.4');
  });

  it('adds a suffix to an entity ID that a REST state has', async () => {
    await pushSteps();

    await registerWeight({ unique_id: 'steps', name: 'Steps' });

    expect(hub.getEntity('sensor.health_steps_2')?.state).toBe('71.4');
  });
});

it('stores a held statistics import only when it is released', async () => {
  const releaseStatistics = hub.holdStatistics();
  const metadata = {
    source: 'vitalume',
    statistic_id: 'vitalume:steps',
    name: null,
    mean_type: 0,
    has_sum: true,
    unit_class: null,
    unit_of_measurement: null,
  };
  await sendCommand(
    hub.url,
    { type: 'recorder/import_statistics', metadata, stats: [] },
    ADMIN_TOKEN,
  );
  const idsBeforeRelease = hub.listStatisticIds();

  releaseStatistics();

  expect([idsBeforeRelease, hub.listStatisticIds()]).toEqual([[], ['vitalume:steps']]);
});

it('gives a saved automation an entity', async () => {
  const body = { alias: 'Step goal', triggers: [], actions: [] };

  await sendRequest(
    hub.url,
    { method: 'POST', path: '/api/config/automation/config/goal', body },
    ADMIN_TOKEN,
  );

  expect(hub.getEntity('automation.step_goal')).toMatchObject({
    state: 'on',
    attributes: { id: 'goal' },
  });
});

describe('another hub at the same address', () => {
  it('receives the requests and rejects the token', async () => {
    const otherHub = hub.startOtherHub();

    expect((await pushSteps()).status).toBe(401);
    expect([hub.requests.length, otherHub.requests.length]).toEqual([0, 1]);
  });

  it('gives the address back when it closes', async () => {
    await hub.startOtherHub().close();

    expect((await pushSteps()).status).toBe(201);
  });
});
