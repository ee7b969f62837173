import type { Connection } from '@/hub/connection';
import type { NetworkState } from '@/hub/NetworkMonitor';
import { getWifiSubnet, requiresHomeNetwork, selectRoutes } from '@/hub/routes';

const NETWORKS = {
  homeWifi: { type: 'wifi', wifiAddress: '192.168.1.23' },
  otherWifi: { type: 'wifi', wifiAddress: '192.168.2.23' },
  wifiWithoutAddress: { type: 'wifi', wifiAddress: null },
  cellular: { type: 'cellular', wifiAddress: null },
} satisfies Record<string, NetworkState>;

const LOCAL_CONNECTION: Connection = {
  kind: 'local',
  baseUrl: 'http://homeassistant.local:8123',
  token: 'token',
  remoteUrl: null,
  homeSubnets: ['192.168.1.0/24'],
  isSetupComplete: true,
};

const REMOTE_URL = 'https://hub.example';

function selectRouteKinds(networkName: keyof typeof NETWORKS, overrides: Partial<Connection> = {}) {
  return selectRoutes({ ...LOCAL_CONNECTION, ...overrides }, NETWORKS[networkName]).map(
    ({ kind }) => kind,
  );
}

describe('requiresHomeNetwork', () => {
  it.each([
    'http://homeassistant.local:8123',
    'http://homeassistant',
    'http://192.168.1.10:8123',
    'http://[fd00::10]:8123',
    'http://100.63.255.255',
    'http://100.128.0.0',
    'http://hub.ts.net.example',
    'http://localhost.example',
  ])('restricts %s', (baseUrl) => {
    expect(requiresHomeNetwork(baseUrl)).toBe(true);
  });

  it.each([
    'https://homeassistant.local:8123',
    'http://localhost:8123',
    'http://127.0.0.1:8123',
    'http://[::1]:8123',
    'http://100.64.0.1:8123',
    'http://100.127.255.255',
    'http://[fd7a:115c:a1e0::1]:8123',
    'http://hub.tail1234.ts.net:8123',
  ])('exempts %s', (baseUrl) => {
    expect(requiresHomeNetwork(baseUrl)).toBe(false);
  });
});

describe('getWifiSubnet', () => {
  it.each([
    ['homeWifi', '192.168.1.0/24'],
    ['wifiWithoutAddress', null],
    ['cellular', null],
  ] as const)('maps %s to %s', (networkName, expected) => {
    expect(getWifiSubnet(NETWORKS[networkName])).toBe(expected);
  });
});

describe('selectRoutes', () => {
  it.each([
    ['homeWifi', ['local']],
    ['otherWifi', []],
    ['wifiWithoutAddress', []],
    ['cellular', ['local']],
  ] as const)('on %s selects %j without a remote address', (networkName, expected) => {
    expect(selectRouteKinds(networkName)).toEqual(expected);
  });

  it.each([
    ['homeWifi', ['local', 'remote']],
    ['otherWifi', ['remote']],
    ['wifiWithoutAddress', ['remote']],
    ['cellular', ['remote']],
  ] as const)('on %s selects %j with a remote address', (networkName, expected) => {
    expect(selectRouteKinds(networkName, { remoteUrl: REMOTE_URL })).toEqual(expected);
  });

  it('keeps a Tailscale address as the fallback on other Wi-Fi', () => {
    const overrides = { baseUrl: 'http://100.64.0.1:8123', remoteUrl: REMOTE_URL };

    expect(selectRouteKinds('otherWifi', overrides)).toEqual(['remote', 'local']);
  });

  it('selects a remote cloud connection on other Wi-Fi', () => {
    expect(selectRouteKinds('otherWifi', { kind: 'remote', baseUrl: REMOTE_URL })).toEqual([
      'remote',
    ]);
  });
});
