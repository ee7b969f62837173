import { createHubUrlSchema } from '@/hub/hubAddress';

import { getIssueCodes } from './getIssueCodes';

describe('a local address', () => {
  const schema = createHubUrlSchema('local');

  it.each([
    [' HomeAssistant.local:8123/lovelace/0 ', 'http://homeassistant.local:8123'],
    ['homeassistant', 'http://homeassistant'],
    ['homeassistant:8123', 'http://homeassistant:8123'],
    ['httpserver:8123', 'http://httpserver:8123'],
    ['home_assistant.lan', 'http://home_assistant.lan'],
    ['192.168.1.5:8123/', 'http://192.168.1.5:8123'],
    ['[fd00::5]:8123', 'http://[fd00::5]:8123'],
    ['FD00::5', 'http://[fd00::5]'],
    ['HTTP://hub.local:80/api/', 'http://hub.local'],
    ['https://hub.example/?redirect=http://other.example#top', 'https://hub.example'],
    ['http:/hub.local:8123', 'http://hub.local:8123'],
    ['https//hub.local', 'https://hub.local'],
    ['http:// hub.local', 'http://hub.local'],
    ['“hub.local:8123”\n', 'http://hub.local:8123'],
    ['<http://hub.local:8123>', 'http://hub.local:8123'],
    ['\u200Ehub.local:8123\u200B', 'http://hub.local:8123'],
    ['１９２．１６８．１．５：８１２３', 'http://192.168.1.5:8123'],
    ['abc123.ui.nabu.casa/lovelace', 'https://abc123.ui.nabu.casa'],
  ])('reads %j as %s', (input, expectedOrigin) => {
    expect(schema.parse(input)).toBe(expectedOrigin);
  });

  it.each(['', ' \n', '\u200B'])('reports %j as empty', (input) => {
    expect(getIssueCodes(schema, input)).toEqual(['urlEmpty']);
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
  ])('reports %j as invalid', (input) => {
    expect(getIssueCodes(schema, input)).toEqual(['urlInvalid']);
  });

  it.each(['192.168.1', '192.168.1.010', '8123', 'ada@mail.example'])(
    'rejects %j, which the URL parser reads as another host',
    (input) => {
      expect(getIssueCodes(schema, input)).toEqual(['urlInvalid']);
    },
  );
});

describe('a remote address', () => {
  const schema = createHubUrlSchema('remote');

  it('gets https when it has no scheme', () => {
    expect(schema.parse('hub.example/lovelace/0')).toBe('https://hub.example');
  });

  it('is rejected with http', () => {
    expect(getIssueCodes(schema, 'http://hub.example')).toEqual(['urlNeedsHttps']);
  });
});
