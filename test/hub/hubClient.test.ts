import { createHttpHubClient } from '@/hub/createHttpHubClient';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { setUpFakeHub } from '../support/setUpFakeHub';

const hub = setUpFakeHub();
const createClient = () => createHttpHubClient({ baseUrl: hub.url, token: ADMIN_TOKEN });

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

    expect(await createClient().getState('sensor.scale_weight')).toEqual({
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

  it('returns no rows when the hub has no recorder', async () => {
    recordWeight('71.9', 'kg', '2026-03-02T07:00:00Z');
    hub.setRecorderEnabled(false);

    expect(await getScaleHistory()).toEqual([]);
  });
});

describe('postState', () => {
  const update = { state: '1200', attributes: { friendly_name: '歩数', device_class: null } };
  const postSteps = () => createClient().postState('sensor.health_steps', update);

  it('sets the state and attributes on the hub', async () => {
    await postSteps();

    expect(hub.getEntity('sensor.health_steps')).toMatchObject(update);
  });

  it('reports only the first push as a creation', async () => {
    expect([await postSteps(), await postSteps()]).toEqual([
      { wasCreated: true },
      { wasCreated: false },
    ]);
  });

  it('is not confirmed by a login page', async () => {
    hub.setLoginPage(true);

    await expect(postSteps()).rejects.toMatchObject({ code: 'notConfirmed' });
  });

  it('is rejected for an invalid entity ID', async () => {
    await expect(createClient().postState('sensor._steps', update)).rejects.toMatchObject({
      code: 'rejected',
      httpStatus: 400,
    });
  });
});
