import { addressInputSchema, type CustomHeader } from '@/hub/connectionInput';
import { discoverOrigin } from '@/hub/discovery';

import { setUpFakeHub } from '../support/setUpFakeHub';
import { setUpHubAddresses } from '../support/setUpHubAddresses';
import { setUpStubServer } from './setUpStubServer';

const ACCESS_HEADER = { name: 'CF-Access-Client-Secret', value: 'secret' };

const hub = setUpFakeHub();
const proxy = setUpStubServer();
const addresses = setUpHubAddresses();

function discoverHub(baseUrl: string, headers: CustomHeader[] = []) {
  return discoverOrigin(addressInputSchema.parse({ kind: 'local', baseUrl, headers }));
}

function setRedirect(origin: string, location: string) {
  addresses.setServer(origin, proxy);
  proxy.setListener((_request, response) => response.writeHead(302, { location }).end());
}

describe('a bare local host', () => {
  it.each(['http://hub.local:8123', 'http://hub.local'])('is found at %s', async (origin) => {
    addresses.setServer(origin, hub);

    expect(await discoverHub('hub.local')).toBe(origin);
  });

  it('gets port 8123 when both ports respond', async () => {
    addresses.setServer('http://hub.local', hub);
    addresses.setServer('http://hub.local:8123', hub);

    expect(await discoverHub('hub.local')).toBe('http://hub.local:8123');
  });

  it.each(['hub.local', '100.64.0.1'])(
    'such as %s gets port 80 when another server has port 8123',
    async (host) => {
      proxy.setResponse(404, 'Not found');
      addresses.setServer(`http://${host}:8123`, proxy);
      addresses.setServer(`http://${host}`, hub);

      expect(await discoverHub(host)).toBe(`http://${host}`);
    },
  );

  it('is unreachable when neither port responds', async () => {
    await expect(discoverHub('hub.local')).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('reports the error of the port that responded', async () => {
    addresses.setServer('http://hub.local', hub);
    hub.setForcedStatus(403);

    await expect(discoverHub('hub.local')).rejects.toMatchObject({ code: 'banned' });
  });
});

describe('a redirect', () => {
  it('to https on the same host gives the https origin', async () => {
    setRedirect('http://hub.example', 'https://hub.example:8443/auth/providers');
    addresses.setServer('https://hub.example:8443', hub);

    expect(await discoverHub('http://hub.example')).toBe('https://hub.example:8443');
  });

  it.each([
    'https://login.example/auth/providers',
    'http://hub.example/auth/providers',
    'https://hub.example/login',
    '/login',
  ])('to %s is a proxy login', async (location) => {
    setRedirect('https://hub.example', location);

    await expect(discoverHub('hub.example')).rejects.toMatchObject({ code: 'proxyLogin' });
  });

  it.each(['https://login.example', 'https://hub.example:8443'])(
    'to %s receives no custom header',
    async (origin) => {
      setRedirect('https://hub.example', `${origin}/auth/providers`);
      addresses.setServer(origin, hub);

      await discoverHub('hub.example', [ACCESS_HEADER]).catch(() => undefined);

      expect(hub.requests).toEqual([]);
    },
  );
});

describe('a proxy', () => {
  it('receives the custom headers that it requires', async () => {
    addresses.setServer('https://hub.example', hub);
    hub.setRequiredHeaders({ 'CF-Access-Client-Secret': 'secret' });

    expect(await discoverHub('hub.example', [ACCESS_HEADER])).toBe('https://hub.example');
  });

  it.each(['https://hub.example', 'http://localhost:8123', 'http://100.64.0.1:8123'])(
    'at %s may block the providers route',
    async (origin) => {
      addresses.setServer(origin, hub);
      hub.setBlockedRouteStatus(404);

      expect(await discoverHub(origin)).toBe(origin);
    },
  );

  it('at a plain http address may not block the providers route', async () => {
    addresses.setServer('http://hub.local:8123', hub);
    hub.setBlockedRouteStatus(404);

    await expect(discoverHub('hub.local:8123')).rejects.toMatchObject({ code: 'notAHub' });
  });

  it('may require its login for everything except the API', async () => {
    addresses.setServer('https://hub.example', proxy);
    proxy.setListener(({ url }, response) => {
      if (url?.startsWith('/api/')) response.writeHead(404).end('404: Not Found');
      else response.writeHead(302, { location: 'https://login.example' }).end();
    });

    expect(await discoverHub('hub.example')).toBe('https://hub.example');
  });

  it.each(['/ha', '/apps/ha'])('that serves the hub below %s is reported', async (prefix) => {
    addresses.setServer('https://hub.example', proxy);
    proxy.setListener(({ url }, response) => {
      if (url === `${prefix}/auth/providers`) response.end('{"providers":[]}');
      else response.writeHead(404).end();
    });

    await expect(discoverHub(`hub.example${prefix}/lovelace/0`)).rejects.toMatchObject({
      code: 'subPath',
    });
  });
});

it.each([
  ['java.net.UnknownHostException: Unable to resolve host "hub.example"', 'nameNotResolved'],
  ['A server with the specified hostname could not be found.', 'nameNotResolved'],
  [
    'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException',
    'certificateInvalid',
  ],
  ['javax.net.ssl.SSLHandshakeException: Chain validation failed', 'certificateInvalid'],
  ['javax.net.ssl.SSLPeerUnverifiedException: Hostname not verified', 'certificateInvalid'],
  ['The certificate for this server is invalid.', 'certificateInvalid'],
  ['javax.net.ssl.SSLHandshakeException: connection closed', 'unreachable'],
  ['java.net.ConnectException: Failed to connect to certificate.example', 'unreachable'],
])('reports the network error %j as %s', async (message, code) => {
  addresses.setNetworkError('https://hub.example', `fetch failed: ${message}`);

  await expect(discoverHub('hub.example')).rejects.toMatchObject({ code });
});
