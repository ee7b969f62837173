import { createHubClient } from '@/hub/hubClient';
import { MAX_RESPONSE_MEGABYTES } from '@/hub/hubHttp';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { setUpFakeHub } from '../support/setUpFakeHub';
import { setUpStubServer } from './setUpStubServer';

const hub = setUpFakeHub();

function createClient(baseUrl = hub.url) {
  return createHubClient({ callHub: (operation) => operation({ baseUrl, token: ADMIN_TOKEN }) });
}

describe('getConfig', () => {
  it('returns the location name and time zone', async () => {
    expect(await createClient().getConfig()).toEqual({
      locationName: 'Home',
      timeZone: 'Europe/Berlin',
    });
  });
});

describe('getState', () => {
  it('returns the state with its attributes', async () => {
    hub.setEntity('sensor.scale_weight', '71.9', undefined, Date.parse('2026-03-02T07:00:00Z'));

    expect(await createClient().getState('sensor.scale_weight')).toMatchObject({
      entityId: 'sensor.scale_weight',
      state: '71.9',
      friendlyName: 'Bathroom scale',
      unit: 'kg',
      deviceClass: 'weight',
      isPushed: false,
      lastChangedAt: Date.parse('2026-03-02T07:00:00Z'),
    });
  });

  it('marks a state with sample_end as pushed', async () => {
    hub.setEntity('sensor.steps', '10', { sample_end: '2026-03-02T07:00:00Z' });

    expect(await createClient().getState('sensor.steps')).toMatchObject({ isPushed: true });
  });

  it('reads attributes that are not text as absent', async () => {
    hub.setEntity('sensor.custom', '1', {
      friendly_name: 7,
      unit_of_measurement: ['kg'],
      device_class: null,
    });

    expect(await createClient().getState('sensor.custom')).toMatchObject({
      friendlyName: null,
      unit: null,
      deviceClass: null,
    });
  });

  it('returns null for an unknown entity', async () => {
    expect(await createClient().getState('sensor.unknown')).toBeNull();
  });

  it('keeps the entity ID inside one path segment', async () => {
    await createClient().getState('../config?x');

    expect(hub.requests[0]?.path).toBe('/api/states/..%2Fconfig%3Fx');
  });
});

describe('getHistory', () => {
  const interval = {
    startTime: Date.parse('2026-03-02T00:00:00Z'),
    endTime: Date.parse('2026-03-06T00:00:00Z'),
  };
  const getScaleHistory = () => createClient().getHistory('sensor.scale_weight', interval);

  function recordWeight(state: string, unit: string, isoTime: string) {
    hub.setEntity('sensor.scale_weight', state, { unit_of_measurement: unit }, Date.parse(isoTime));
  }

  it('returns each row with its own unit and time', async () => {
    recordWeight('72.5', 'kg', '2026-03-02T07:00:00Z');
    recordWeight('159.84', 'lb', '2026-03-02T19:00:00.250Z');

    expect(await getScaleHistory()).toMatchObject([
      { state: '72.5', unit: 'kg', lastChangedAt: Date.parse('2026-03-02T07:00:00Z') },
      { state: '159.84', unit: 'lb', lastChangedAt: Date.parse('2026-03-02T19:00:00.250Z') },
    ]);
  });

  it('returns a row from more than 24 hours after the start', async () => {
    recordWeight('71.9', 'kg', '2026-03-05T07:00:00Z');

    expect(await getScaleHistory()).toMatchObject([{ state: '71.9' }]);
  });

  it('omits the state that was current at the start', async () => {
    recordWeight('70.2', 'kg', '2026-03-01T07:00:00Z');

    expect(await getScaleHistory()).toEqual([]);
  });

  it('returns null when the hub has no recorder', async () => {
    recordWeight('71.9', 'kg', '2026-03-02T07:00:00Z');
    hub.setRecorderEnabled(false);

    expect(await getScaleHistory()).toBeNull();
  });
});

describe('listStates', () => {
  const server = setUpStubServer();
  const ENTITY = {
    entity_id: 'sensor.health_weight',
    state: '71.4',
    attributes: { sample_end: '2026-03-02T07:00:00Z' },
    last_changed: '2026-03-02T07:00:01.149946+00:00',
  };

  it('truncates microseconds', async () => {
    server.setResponse(200, [ENTITY]);

    expect(await createClient(server.url).listStates()).toMatchObject([
      { lastChangedAt: Date.parse('2026-03-02T07:00:01.149Z') },
    ]);
  });

  it.each([
    ['null', null],
    ['an entity without an ID', { ...ENTITY, entity_id: undefined }],
    ['an entity with a null state', { ...ENTITY, state: null }],
    ['an entity with text as attributes', { ...ENTITY, attributes: 'text' }],
    ['an entity with an invalid time', { ...ENTITY, last_changed: 'yesterday' }],
  ])('omits %s and keeps the others', async (_description, malformedEntity) => {
    server.setResponse(200, [malformedEntity, { ...ENTITY, entity_id: 'sensor.valid' }]);

    expect(await createClient(server.url).listStates()).toMatchObject([
      { entityId: 'sensor.valid' },
    ]);
  });

  it('returns all of 50,000 entities', async () => {
    server.setResponse(200, Array(50_000).fill(ENTITY));

    expect(await createClient(server.url).listStates()).toHaveLength(50_000);
  });

  it('refuses a response above the size limit', async () => {
    server.setResponse(200, '[]'.padEnd(MAX_RESPONSE_MEGABYTES * 1_000_000 + 1));

    await expect(createClient(server.url).listStates()).rejects.toMatchObject({
      code: 'responseTooLarge',
    });
  });

  it('reports a connection dropped in the middle of the body as unreachable', async () => {
    server.setListener((request, response) => response.write('[', () => request.socket.destroy()));

    await expect(createClient(server.url).listStates()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});
