import { createTranslate } from '@/i18n/translation';
import { describeStatus } from '@/screens/sync-status/statusText';
import { SECOND_MS } from '@/time/durations';

import { ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import { joinNetwork, LOCAL_URL, pushSteps, setUpBothAddresses } from './addressFixture';

setUpTestApp();

const { addresses, remoteHub: otherHub } = setUpBothAddresses();

beforeEach(() => {
  app.transport = 'device';
});

it.each([
  ['a VPN on mobile data', { type: 'cellular', wifiAddress: null }],
  ['IPv6-only Wi-Fi', { type: 'wifi', wifiAddress: null }],
  ['Wi-Fi that reports a link-local address', { type: 'wifi', wifiAddress: '169.254.7.9' }],
] as const)('completes the setup and syncs through %s', async (_description, network) => {
  jest.spyOn(app.networkMonitor, 'getNetworkState').mockResolvedValue(network);
  await app.connectHub(['steps'], LOCAL_URL);

  expect(await pushSteps(500)).toMatchObject({ code: 'upToDate' });
});

it('syncs from a second VLAN', async () => {
  await app.connectHub(['steps'], LOCAL_URL);
  await joinNetwork('otherWifi');

  expect(await pushSteps(500)).toMatchObject({ code: 'upToDate' });
});

describe.each(['homeWifi', 'otherWifi'] as const)(
  'with another hub at the saved address, on a subnet like that of %s',
  (networkName) => {
    beforeEach(async () => {
      await app.connectHub(['steps'], LOCAL_URL);
      await app.buyPro();
      await app.saveBinding();
      addresses.setServer(LOCAL_URL, otherHub);
      await joinNetwork(networkName);
      await pushSteps(500);
    });

    it('sends it no token', () => {
      expect(JSON.stringify([otherHub.requests, otherHub.socketMessages])).not.toContain(
        ADMIN_TOKEN,
      );
    });

    it('sends it only encrypted bodies', () => {
      const bodyFields = otherHub.requests.map(({ body }) => Object.keys(Object(body)).join());

      expect([...new Set(bodyFields)]).toEqual(['type,encrypted,encrypted_data']);
    });

    it('has the status Away from home', () => {
      const { title } = describeStatus(app.getStatus(), createTranslate('en', String));

      expect(title).toBe('Away from home — 1 pending');
    });

    it('resumes at home although the phone’s IP address is unchanged', async () => {
      addresses.setServer(LOCAL_URL, hub);

      await app.advanceTime(120 * SECOND_MS);

      expect(app.getHubState('steps')).toBe('500');
    });
  },
);
