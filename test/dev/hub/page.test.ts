import { setUpFakeHub } from '../../support/setUpFakeHub';

const hub = setUpFakeHub();

function sendControl(name: string, body: object) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(`${hub.url}/control/${name}`, {
    method: 'PUT',
    headers,
    body: JSON.stringify(body),
  });
}

it.each(['/', '/colors.css', '/fonts/400Regular/Sora_400Regular.ttf', '/control/snapshot'])(
  'serves %s during a fault without recording the request',
  async (path) => {
    hub.setConnectionDropped(true);

    expect((await fetch(hub.url + path)).status).toBe(200);
    expect(hub.requests).toEqual([]);
  },
);

it('edits a state and keeps its attributes', async () => {
  await sendControl('state', { entityId: 'sensor.scale_weight', state: '72.3' });

  expect(hub.getEntity('sensor.scale_weight')).toMatchObject({
    state: '72.3',
    attributes: { unit_of_measurement: 'kg' },
  });
});

it('keeps one fault when another is set', async () => {
  await sendControl('settings', { forcedStatus: 503 });
  await sendControl('settings', { isRecorderDisabled: true });

  expect((await fetch(`${hub.url}/api/`)).status).toBe(503);
});

it('refuses a forced status outside the HTTP range', async () => {
  expect((await sendControl('settings', { forcedStatus: 42 })).status).toBe(400);
});
