import { inspect } from 'node:util';

import { createHttpHubClient } from '@/hub/createHttpHubClient';
import { HubError } from '@/hub/HubError';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { setUpFakeHub } from '../support/setUpFakeHub';
import { waitUntil } from '../support/waitUntil';

const hub = setUpFakeHub();

function getScaleState({ timeoutMs, signal }: { timeoutMs?: number; signal?: AbortSignal } = {}) {
  const client = createHttpHubClient({ baseUrl: hub.url, token: ADMIN_TOKEN, timeoutMs });
  return client.getState('sensor.scale_weight', signal);
}

it.each([
  [302, 'notAHub'],
  [400, 'proxyNotTrusted'],
  [401, 'unauthorized'],
  [403, 'banned'],
  [404, 'notAHub'],
  [405, 'rejected'],
  [408, 'serverError'],
  [422, 'rejected'],
  [429, 'serverError'],
  [500, 'serverError'],
  [530, 'serverError'],
])('reports a text response with status %i as %s', async (httpStatus, code) => {
  hub.setForcedStatus(httpStatus);

  await expect(getScaleState()).rejects.toMatchObject({ code, httpStatus });
});

it.each([
  ['a dropped connection', () => hub.setConnectionDropped(true)],
  ['a dropped response', () => hub.setResponseDropped(true)],
  ['a refused connection', () => hub.close()],
])('reports %s as unreachable', async (_description, injectFault) => {
  await injectFault();

  await expect(getScaleState()).rejects.toMatchObject({ code: 'unreachable', httpStatus: null });
});

it('reports a timeout as unreachable', async () => {
  hub.holdRequests();

  await expect(getScaleState({ timeoutMs: 20 })).rejects.toMatchObject({ code: 'unreachable' });
});

it('reports a request aborted in flight as cancelled', async () => {
  const controller = new AbortController();
  hub.holdRequests();
  const statePromise = getScaleState({ signal: controller.signal });
  await waitUntil(() => hub.requests.length === 1);

  controller.abort();

  await expect(statePromise).rejects.toMatchObject({ code: 'cancelled' });
});

it('sends nothing when the signal is already aborted', async () => {
  await expect(getScaleState({ signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(hub.requests).toEqual([]);
});

it('keeps the URL and the token out of a network error', async () => {
  await hub.close();

  const error = await getScaleState().catch((reason) => reason);

  const errorText = inspect(error, { showHidden: true, depth: null });
  expect(error).toBeInstanceOf(HubError);
  expect(errorText).not.toContain('127.0.0.1');
  expect(errorText).not.toContain(ADMIN_TOKEN);
});
