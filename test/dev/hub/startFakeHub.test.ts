import { createHttpHubClient } from '@/hub/createHttpHubClient';

import { ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { setUpFakeHub } from '../../support/setUpFakeHub';
import { waitUntil } from '../../support/waitUntil';

const APP_ORIGIN = 'http://localhost:8081';
const STEPS_ID = 'sensor.health_steps';

const hub = setUpFakeHub([APP_ORIGIN]);
const createClient = () => createHttpHubClient({ baseUrl: hub.url, token: ADMIN_TOKEN });
const pushSteps = () => createClient().postState(STEPS_ID, { state: '1200', attributes: {} });
const getStepsHistory = () =>
  createClient().getHistory(STEPS_ID, { startTime: 0, endTime: Date.now() + 1 });

describe('request log', () => {
  it.each([
    [APP_ORIGIN, 200],
    ['http://localhost:9999', 403],
  ])('omits a preflight from %s, which gets status %i', async (origin, expectedStatus) => {
    const response = await fetch(`${hub.url}/api/`, { method: 'OPTIONS', headers: { origin } });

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

    await expect(pushSteps()).rejects.toMatchObject({ code: 'unreachable' });
    expect(hub.getEntity(STEPS_ID)?.state).toBe(expectedState);
  });

  it('drops a socket on the first command above the limit', async () => {
    hub.dropSocketAfterMessages(1);
    const session = await createClient().openStatisticsSession();

    await expect(session.getMetadata('vitalume:steps')).resolves.toBeNull();
    await expect(session.getMetadata('vitalume:steps')).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe('entities', () => {
  beforeEach(pushSteps);

  it('deletes only pushed entities in a restart', () => {
    hub.restart();

    expect(hub.getEntity(STEPS_ID)).toBeUndefined();
    expect(hub.getEntity('sensor.scale_weight')?.state).toBe('71.4');
  });

  it('keeps history in a restart', async () => {
    hub.restart();

    expect(await getStepsHistory()).toMatchObject([{ state: '1200' }]);
  });

  it('records a deletion as an empty state', async () => {
    hub.deleteEntity(STEPS_ID);

    expect(await getStepsHistory()).toMatchObject([{ state: '1200' }, { state: '' }]);
  });
});
