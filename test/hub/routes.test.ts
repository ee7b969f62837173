import { type Connection, connectionSchema } from '@/hub/connection';
import type { NetworkState } from '@/hub/NetworkMonitor';
import { getWifiSubnet, selectRoutes, usesHomeNetworks } from '@/hub/routes';

const NETWORKS = {
  homeWifi: { type: 'wifi', wifiAddress: '192.168.1.23' },
  otherWifi: { type: 'wifi', wifiAddress: '192.168.2.23' },
  ipv6Wifi: { type: 'wifi', wifiAddress: null },
  cellular: { type: 'cellular', wifiAddress: null },
} satisfies Record<string, NetworkState>;

const ALL_NETWORKS = ['homeWifi', 'otherWifi', 'ipv6Wifi', 'cellular'];
const DEVICE = { deviceId: 'device', webhookId: 'webhook', secret: '0'.repeat(64) };

function createConnection(overrides: object): Connection {
  return connectionSchema.parse({
    kind: 'local',
    baseUrl: 'http://hub.local',
    token: 'token',
    homeSubnets: ['192.168.1.0/24'],
    isSetupComplete: true,
    ...overrides,
  });
}

function listUsableNetworks(overrides: object) {
  return Object.entries(NETWORKS)
    .filter(([, network]) => selectRoutes(createConnection(overrides), network).length > 0)
    .map(([networkName]) => networkName);
}

describe('getWifiSubnet', () => {
  it.each([
    ['192.168.1.23', '192.168.1.0/24'],
    ['10.20.30.40', '10.20.30.0/24'],
    ['169.254.7.9', null],
    ['192.0.0.2', null],
    [null, null],
  ])('returns for the address %s the subnet %s', (wifiAddress, expectedSubnet) => {
    expect(getWifiSubnet({ type: 'wifi', wifiAddress })).toBe(expectedSubnet);
  });
});

describe('selectRoutes', () => {
  it.each([
    ['https://hub.example', ALL_NETWORKS],
    ['http://127.0.0.1:8123', ALL_NETWORKS],
    ['http://100.64.0.1:8123', ALL_NETWORKS],
    ['http://hub.local', ['homeWifi']],
    ['http://hub.example', ['homeWifi']],
    ['http://93.184.216.34', []],
    ['http://abc123.ui.nabu.casa', []],
  ])('without a device allows %s on %j', (baseUrl, expectedNetworks) => {
    expect(listUsableNetworks({ baseUrl })).toEqual(expectedNetworks);
  });

  it.each([
    ['http://hub.local', ALL_NETWORKS],
    ['http://192.168.1.5:8123', ALL_NETWORKS],
    ['http://hub.example', ['homeWifi']],
    ['http://93.184.216.34', []],
  ])('with a device allows %s on %j', (baseUrl, expectedNetworks) => {
    expect(listUsableNetworks({ baseUrl, device: DEVICE })).toEqual(expectedNetworks);
  });

  it('lets a setup that started without a subnet continue without one', () => {
    expect(listUsableNetworks({ homeSubnets: [], isSetupComplete: false })).toEqual([
      'ipv6Wifi',
      'cellular',
    ]);
  });

  it.each([
    ['homeWifi', ['local', 'remote']],
    ['otherWifi', ['remote', 'local']],
    ['cellular', ['remote', 'local']],
  ] as const)('on %s orders the addresses %j', (networkName, expectedKinds) => {
    const connection = createConnection({ remoteUrl: 'https://hub.example', device: DEVICE });

    const routes = selectRoutes(connection, NETWORKS[networkName]);

    expect(routes.map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

describe('usesHomeNetworks', () => {
  it.each([
    ['http://hub.local', 'without', true],
    ['http://hub.local', 'with', false],
    ['http://hub.example', 'with', true],
    ['https://hub.local', 'without', false],
    ['http://100.64.0.1', 'without', false],
  ])('for %s %s a device is %s', (baseUrl, presence, expected) => {
    const device = presence === 'with' ? DEVICE : null;

    expect(usesHomeNetworks(createConnection({ baseUrl, device }))).toBe(expected);
  });
});
