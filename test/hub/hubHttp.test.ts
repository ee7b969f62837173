import { inspect } from 'node:util';

import { HubError } from '@/hub/HubError';
import { assertSuccessStatus, sendHubRequest } from '@/hub/hubHttp';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { setUpFakeHub } from '../support/setUpFakeHub';
import { waitUntil } from '../support/waitUntil';
import { setUpStubServer } from './setUpStubServer';

const hub = setUpFakeHub();
const server = setUpStubServer();

afterEach(() => jest.restoreAllMocks());

async function fetchApiStatus({
  timeoutMs,
  signal,
}: { timeoutMs?: number; signal?: AbortSignal } = {}) {
  const endpoint = { baseUrl: hub.url, token: ADMIN_TOKEN, timeoutMs };
  assertSuccessStatus(await sendHubRequest(endpoint, { path: '/api/', signal }));
}

it.each([
  [302, 'proxyLogin'],
  [400, 'proxyNotTrusted'],
  [401, 'unauthorized'],
  [403, 'banned'],
  [404, 'proxyRefused'],
  [405, 'proxyRefused'],
  [408, 'serverError'],
  [422, 'rejected'],
  [429, 'serverError'],
  [500, 'serverError'],
  [530, 'serverError'],
])('reports a text response with status %i as %s', async (httpStatus, code) => {
  hub.setForcedStatus(httpStatus);

  await expect(fetchApiStatus()).rejects.toMatchObject({ code, httpStatus });
});

it.each([
  ['a dropped connection', () => hub.setConnectionDropped(true)],
  ['a dropped response', () => hub.setResponseDropped(true)],
  ['a refused connection', () => hub.close()],
])('reports %s as unreachable', async (_description, injectFault) => {
  await injectFault();

  await expect(fetchApiStatus()).rejects.toMatchObject({ code: 'unreachable', httpStatus: null });
});

it('reports a timeout as unreachable', async () => {
  hub.holdRequests();

  await expect(fetchApiStatus({ timeoutMs: 20 })).rejects.toMatchObject({ code: 'unreachable' });
});

it('times out while the body is incomplete', async () => {
  server.setListener((_request, response) => response.write('['));

  await expect(
    sendHubRequest({ baseUrl: server.url, timeoutMs: 20 }, { path: '/api/' }),
  ).rejects.toMatchObject({ code: 'unreachable' });
});

it('times out when reading the body ignores the abort, as it does on Android', async () => {
  jest.spyOn(Response.prototype, 'text').mockReturnValue(new Promise(() => {}));

  await expect(fetchApiStatus({ timeoutMs: 100 })).rejects.toMatchObject({ code: 'unreachable' });
});

it.each([401, 403])('reports status %i with a proxy’s page as proxyRefused', async (status) => {
  hub.setProxyStatus(status);

  await expect(fetchApiStatus()).rejects.toMatchObject({ code: 'proxyRefused' });
});

it.each([301, 302, 303, 307, 308])(
  'sends nothing to the target of a %i redirect',
  async (status) => {
    server.setListener((_request, response) =>
      response.writeHead(status, { Location: `${hub.url}/api/` }).end(),
    );

    await sendHubRequest({ baseUrl: server.url, token: ADMIN_TOKEN }, { path: '/api/' });

    expect(hub.requests).toEqual([]);
  },
);

it('sends no Authorization header to an address without a token', async () => {
  await sendHubRequest({ baseUrl: hub.url }, { path: '/auth/providers' });

  expect(hub.requests[0]?.headers).not.toHaveProperty('authorization');
});

it('reports a request aborted in flight as cancelled', async () => {
  const controller = new AbortController();
  hub.holdRequests();
  const statePromise = fetchApiStatus({ signal: controller.signal });
  await waitUntil(() => hub.requests.length === 1);

  controller.abort();

  await expect(statePromise).rejects.toMatchObject({ code: 'cancelled' });
});

it('sends nothing when the signal is already aborted', async () => {
  await expect(fetchApiStatus({ signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(hub.requests).toEqual([]);
});

it('keeps the URL and the token out of a network error', async () => {
  await hub.close();

  const error = await fetchApiStatus().catch((reason) => reason);

  const errorText = inspect(error, { showHidden: true, depth: null });
  expect(error).toBeInstanceOf(HubError);
  expect(errorText).not.toContain('127.0.0.1');
  expect(errorText).not.toContain(ADMIN_TOKEN);
});
