import { URL as NodeUrl } from 'node:url';

import { URL as PhoneUrl } from 'whatwg-url-minimum';

import { getAddressType, parseHubUrl } from '@/hub/hubAddress';

describe.each([
  ['phones', PhoneUrl],
  ['Node', NodeUrl],
])('with the URL class of %s', (_platform, urlClass) => {
  beforeEach(() => Object.assign(globalThis, { URL: urlClass }));
  afterEach(() => Object.assign(globalThis, { URL: NodeUrl }));

  it.each([
    [' HomeAssistant.local:8123/lovelace/0 ', 'http://homeassistant.local:8123'],
    ['homeassistant:8123', 'http://homeassistant:8123'],
    ['httpserver:8123', 'http://httpserver:8123'],
    ['192.168.1.5:8123/', 'http://192.168.1.5:8123'],
    ['[fd00::5]:8123', 'http://[fd00::5]:8123'],
    ['HTTP://hub.local:80/api/', 'http://hub.local'],
    ['https://hub.example/?redirect=http://other.example#top', 'https://hub.example'],
    ['http:/hub.local:8123', 'http://hub.local:8123'],
    ['https//hub.local', 'https://hub.local'],
    ['http:// hub.local:8123', 'http://hub.local:8123'],
    ['“hub.local:8123”\n', 'http://hub.local:8123'],
    ['<http://hub.local:8123>', 'http://hub.local:8123'],
    ['\u200Ehub.local:8123\u200B', 'http://hub.local:8123'],
    ['１９２．１６８．１．５：８１２３', 'http://192.168.1.5:8123'],
    ['192。168。1。5:8123', 'http://192.168.1.5:8123'],
    ['http://hub.example:8123', 'http://hub.example:8123'],
    ['abc123.ui.nabu.casa/lovelace', 'https://abc123.ui.nabu.casa'],
    ['hub.example', 'https://hub.example'],
    ['hub.example:8123', 'https://hub.example:8123'],
    ['93.184.216.34', 'https://93.184.216.34'],
    ['hub.local:443', 'https://hub.local'],
    ['müller.example', 'https://xn--mller-kva.example'],
    ['https://MU\u0308LLER.example', 'https://xn--mller-kva.example'],
  ])('reads %j as %s', (input, expectedOrigin) => {
    expect(parseHubUrl(input, 'local')?.origins).toEqual([expectedOrigin]);
  });

  it.each([
    ['homeassistant', ['http://homeassistant:8123', 'http://homeassistant']],
    ['home_assistant.lan', ['http://home_assistant.lan:8123', 'http://home_assistant.lan']],
    ['192.168.1.5', ['http://192.168.1.5:8123', 'http://192.168.1.5']],
    ['FD00::5', ['http://[fd00::5]:8123', 'http://[fd00::5]']],
    ['http://hub.local', ['http://hub.local', 'http://hub.local:8123']],
  ])('gives the local host %j, which has no port, the candidates %j', (input, expectedOrigins) => {
    expect(parseHubUrl(input, 'local')?.origins).toEqual(expectedOrigins);
  });

  it.each([
    ['hub.example/lovelace/0', ['https://hub.example']],
    ['hub.local', ['https://hub.local']],
    ['100.64.0.1:8123', ['https://100.64.0.1:8123', 'http://100.64.0.1:8123']],
  ])('gives the remote address %j the candidates %j', (input, expectedOrigins) => {
    expect(parseHubUrl(input, 'remote')?.origins).toEqual(expectedOrigins);
  });

  it('returns the typed path without its query', () => {
    expect(parseHubUrl('hub.example/ha/lovelace?edit=1', 'remote')?.path).toBe('/ha/lovelace');
  });

  it.each([
    'http://',
    'ftp://hub.local',
    'htp//hub.local',
    'http://http://hub.local',
    '/lovelace/0',
    'my hub',
    'hub..local',
    'hub.local:81234',
    'hub.local:port',
    '192,168,1,5',
    '192.168.1.256',
    '192.168.1.5.8123',
    '192.168.1.5。1',
  ])('rejects %j as invalid', (input) => {
    expect(parseHubUrl(input, 'local')).toBeNull();
  });

  it.each(['192.168.1', '192.168.1.010', '0x7f.1', '8123', 'ada@mail.example', 'hub%2Eexample'])(
    'rejects %j, which the URL parser reads as another host',
    (input) => {
      expect(parseHubUrl(input, 'local')).toBeNull();
    },
  );

  it.each([
    ['https://93.184.216.34', 'https'],
    ['http://localhost:8123', 'loopback'],
    ['http://127.0.0.1', 'loopback'],
    ['http://[::1]', 'loopback'],
    ['http://100.64.0.1', 'tailscale'],
    ['http://[fd7a:115c:a1e0::1]', 'tailscale'],
    ['http://hub.tail1234.ts.net', 'tailscale'],
    ['http://10.0.0.5', 'local'],
    ['http://172.31.0.5', 'local'],
    ['http://192.168.1.5', 'local'],
    ['http://169.254.10.5', 'local'],
    ['http://[fd00::5]', 'local'],
    ['http://[fe80::5]', 'local'],
    ['http://homeassistant', 'local'],
    ['http://hub.local', 'local'],
    ['http://hub.local.', 'local'],
    ['http://hub.lan', 'local'],
    ['http://hub.home', 'local'],
    ['http://hub.home.arpa', 'local'],
    ['http://hub.internal', 'local'],
    ['http://hub.localdomain', 'local'],
    ['http://hub.fritz.box', 'otherName'],
    ['http://hub.local.example', 'otherName'],
    ['http://hub.ts.net.example', 'otherName'],
    ['http://172.32.0.5', 'public'],
    ['http://100.128.0.1', 'public'],
    ['http://[::ffff:5db8:d822]', 'public'],
    ['http://abc123.ui.nabu.casa', 'public'],
  ])('classifies %s as %s', (baseUrl, expectedType) => {
    expect(getAddressType(baseUrl)).toBe(expectedType);
  });
});
