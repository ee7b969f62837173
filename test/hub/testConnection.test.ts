import { testConnection } from '@/hub/testConnection';

import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import { setUpFakeHub } from '../support/setUpFakeHub';
import { setUpStubServer } from './setUpStubServer';

describe('with a hub', () => {
  const hub = setUpFakeHub();
  const testHub = (overrides = {}) =>
    testConnection({ baseUrl: hub.url, token: ADMIN_TOKEN, ...overrides });

  it('passes for an administrator without writing a state', async () => {
    await testHub();

    expect(hub.requests).toEqual([
      { method: 'GET', path: '/api/', body: null },
      { method: 'POST', path: '/api/template', body: { template: '1' } },
    ]);
  });

  it('rejects an invalid token after one request', async () => {
    await expect(testHub({ token: 'invalid' })).rejects.toMatchObject({ code: 'unauthorized' });
    expect(hub.requests).toHaveLength(1);
  });

  it('rejects the token of a user who is not an administrator', async () => {
    await expect(testHub({ token: NON_ADMIN_TOKEN })).rejects.toMatchObject({
      code: 'notAdministrator',
    });
  });

  it('rejects an HTML page with status 200', async () => {
    hub.setLoginPage(true);

    await expect(testHub()).rejects.toMatchObject({ code: 'notAHub' });
  });

  it.each([
    [400, 'proxyNotTrusted'],
    [403, 'banned'],
    [404, 'notAHub'],
    [502, 'serverError'],
  ])('reports status %i as %s', async (status, code) => {
    hub.setForcedStatus(status);

    await expect(testHub()).rejects.toMatchObject({ code });
  });

  it('reports a timeout as unreachable', async () => {
    hub.holdRequests();

    await expect(testHub({ timeoutMs: 20 })).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('with another server', () => {
  const server = setUpStubServer();
  const testServer = (signal?: AbortSignal) =>
    testConnection({ baseUrl: server.url, token: ADMIN_TOKEN }, signal);

  function setTemplateListener(listener: Parameters<typeof server.setListener>[0]) {
    server.setListener((request, response) => {
      if (request.url === '/api/') response.end('{"message":"API running."}');
      else listener(request, response);
    });
  }

  it.each([
    [200, { message: 'OK' }],
    [204, ''],
    [400, '<html>The plain HTTP request was sent to HTTPS port</html>'],
    [404, { message: 'Not found' }],
  ])('rejects status %i with the body %j', async (status, body) => {
    server.setResponse(status, body);

    await expect(testServer()).rejects.toMatchObject({ code: 'notAHub' });
  });

  it.each([400, 403, 404, 500])(
    'ignores status %i from the administrator check',
    async (status) => {
      setTemplateListener((_request, response) => response.writeHead(status).end());

      await expect(testServer()).resolves.toBeUndefined();
    },
  );

  it('ignores a connection dropped during the administrator check', async () => {
    setTemplateListener((request) => request.socket.destroy());

    await expect(testServer()).resolves.toBeUndefined();
  });

  it('does not pass when it is aborted during the administrator check', async () => {
    const controller = new AbortController();
    setTemplateListener(() => controller.abort());

    await expect(testServer(controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
  });
});
