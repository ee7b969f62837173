import {
  accessTokenSchema,
  addressInputSchema,
  loginSchema,
  signInCodeSchema,
} from '@/hub/connectionInput';

import { getIssueCodes } from './getIssueCodes';

describe('accessTokenSchema', () => {
  it.each([
    'eyJh.eyJp-c3.Mi_Oi',
    '  eyJh.eyJp-c3.Mi_Oi\n',
    'eyJh.eyJp-\r\n  c3.Mi_Oi',
    'Bearer eyJh.eyJp-c3.Mi_Oi',
    'bearer\u00A0eyJh.eyJp-c3.Mi_Oi',
    '"Authorization: Bearer eyJh.eyJp-c3.Mi_Oi"',
    '“eyJh.eyJp-c3.Mi_Oi”',
    '`eyJh.eyJp-c3.Mi_Oi`',
    '\uFEFFeyJh.\u200BeyJp-c3.Mi\u00AD_Oi',
  ])('extracts the token from %j', (input) => {
    expect(accessTokenSchema.parse(input)).toBe('eyJh.eyJp-c3.Mi_Oi');
  });

  it('keeps "Bearer" when it is part of the token', () => {
    expect(accessTokenSchema.parse('Bearer123')).toBe('Bearer123');
  });

  it.each([
    ['', 'tokenEmpty'],
    [' \n', 'tokenEmpty'],
    ['Bearer ', 'tokenEmpty'],
    ['""', 'tokenEmpty'],
    ['••••••', 'tokenInvalidCharacters'],
    ['eyJh—eyJp', 'tokenInvalidCharacters'],
    ['eyJh\u0000eyJp', 'tokenInvalidCharacters'],
  ])('rejects %j with %s', (input, expectedCode) => {
    expect(getIssueCodes(accessTokenSchema, input)).toEqual([expectedCode]);
  });
});

describe('an address', () => {
  it.each([
    ['local', ' \u200B', 'urlEmpty'],
    ['local', 'ftp://hub.local', 'urlInvalid'],
    ['local', 'http://93.184.216.34:8123', 'urlUnencrypted'],
    ['local', 'http://[2606:2800::1]:8123', 'urlUnencrypted'],
    ['local', 'http://abc123.ui.nabu.casa', 'urlUnencrypted'],
    ['remote', 'http://abc123.ui.nabu.casa', 'urlUnencrypted'],
    ['remote', 'http://hub.example', 'urlNeedsHttps'],
    ['remote', 'http://192.168.1.5:8123', 'urlNeedsHttps'],
  ])('of kind %s with the URL %j has the issue %s', (kind, baseUrl, expectedCode) => {
    expect(getIssueCodes(addressInputSchema, { kind, baseUrl })).toEqual([expectedCode]);
  });

  it.each(['http://100.101.102.103:8123', 'http://hub.tail1234.ts.net:8123'])(
    'of kind remote can be the Tailscale URL %s',
    (baseUrl) => {
      expect(addressInputSchema.parse({ kind: 'remote', baseUrl }).origins).toEqual([baseUrl]);
    },
  );
});

describe('custom headers', () => {
  const address = { kind: 'remote', baseUrl: 'https://hub.example' };

  it.each([
    [' CF-Access-Client-Id ', ' 1a2b.access\n'],
    ['CF-Access-Client-Id:', '1a2b.access'],
    ['CF-Access-Client-Id: 1a2b.access', ''],
    ['CF-Access-Client-Id', 'cf-access-client-id: 1a2b.access'],
  ])('are read from the name %j and the value %j', (name, value) => {
    expect(addressInputSchema.parse({ ...address, headers: [{ name, value }] }).headers).toEqual([
      { name: 'CF-Access-Client-Id', value: '1a2b.access' },
    ]);
  });

  it('keep the quotes and colons of a value', () => {
    const headers = [{ name: 'X-Key', value: 'user:"a b"' }];

    expect(addressInputSchema.parse({ ...address, headers }).headers).toEqual(headers);
  });

  it('exclude a blank row', () => {
    const headers = [{ name: ' ', value: '' }];

    expect(addressInputSchema.parse({ ...address, headers }).headers).toEqual([]);
  });

  it.each([
    ['', 'secret', 'headerNameInvalid'],
    ['Client Id', 'secret', 'headerNameInvalid'],
    ['authorization', 'Basic abc', 'headerNameReserved'],
    ['Host', 'other.example', 'headerNameReserved'],
    ['Sec-WebSocket-Key', 'abc', 'headerNameReserved'],
    ['X-Key', ' ', 'headerValueEmpty'],
    ['X-Key', 'secret\r\nHost: other.example', 'headerValueInvalid'],
    ['X-Key', 'geheimnüs', 'headerValueInvalid'],
  ])('with the name %j and the value %j have the issue %s', (name, value, expectedCode) => {
    const input = { ...address, headers: [{ name, value }] };

    expect(getIssueCodes(addressInputSchema, input)).toEqual([expectedCode]);
  });

  it('cannot repeat a name', () => {
    const headers = [
      { name: 'X-Key', value: '1' },
      { name: 'x-key', value: '2' },
    ];

    expect(getIssueCodes(addressInputSchema, { ...address, headers })).toEqual([
      'headerNameRepeated',
    ]);
  });

  it('need an https address', () => {
    const input = { kind: 'local', baseUrl: 'hub.local', headers: [{ name: 'X-Key', value: '1' }] };

    expect(getIssueCodes(addressInputSchema, input)).toEqual(['headersNeedHttps']);
  });
});

describe('loginSchema', () => {
  it('trims the user name and keeps the password as typed', () => {
    expect(loginSchema.parse({ username: 'ada ', password: ' "pass" ' })).toEqual({
      username: 'ada',
      password: ' "pass" ',
    });
  });
});

describe('signInCodeSchema', () => {
  it.each(['012345', '012 345\n', '012-345', '０１２３４５'])('reads %j as 012345', (input) => {
    expect(signInCodeSchema.parse(input)).toBe('012345');
  });

  it.each(['', '12345', '1234567', 'abcdef'])('rejects %j', (input) => {
    expect(getIssueCodes(signInCodeSchema, input)).toEqual(['codeInvalid']);
  });
});
