import { accessTokenSchema } from '@/hub/accessToken';

import { getIssueCodes } from './getIssueCodes';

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
