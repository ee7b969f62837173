import { json } from 'node:stream/consumers';

import { submitCode, submitPassword } from '@/hub/signIn';

import { setUpStubServer } from './setUpStubServer';

const LOGIN = { username: 'ada', password: 'password' };
const FORM = { type: 'form', flow_id: 'flow', step_id: 'init', errors: {}, data_schema: [] };
const PROVIDERS = { providers: [{ type: 'homeassistant', id: null }] };

const server = setUpStubServer();

/** Responds with `responseBodies` in order. Returns the list that receives the POST bodies. */
function setResponses(responseBodies: object[]) {
  const requestBodies: unknown[] = [];
  server.setListener(async (request, response) => {
    if (request.method === 'POST') requestBodies.push(await json(request));
    response.end(JSON.stringify(responseBodies.shift()));
  });
  return requestBodies;
}

it('selects the authenticator app of a user with several modules', async () => {
  const options = [
    ['notify', 'Notify One-Time Password'],
    ['totp', 'Authenticator app'],
  ];
  const requestBodies = setResponses([
    PROVIDERS,
    FORM,
    { ...FORM, step_id: 'select_mfa_module', data_schema: [{ options }] },
    { ...FORM, step_id: 'mfa' },
  ]);

  await submitPassword({ baseUrl: server.url }, LOGIN);

  expect(requestBodies[2]).toMatchObject({ multi_factor_auth_module: 'totp' });
});

it('selects the first provider that takes a password', async () => {
  const providers = [
    { type: 'trusted_networks', id: null },
    { type: 'command_line', id: 'ldap' },
  ];
  const requestBodies = setResponses([{ providers }, FORM, { ...FORM, step_id: 'mfa' }]);

  await submitPassword({ baseUrl: server.url }, LOGIN);

  expect(requestBodies[0]).toMatchObject({ handler: ['command_line', 'ldap'] });
});

it('is unavailable when no provider takes a password', async () => {
  setResponses([{ providers: [{ type: 'trusted_networks', id: null }] }]);

  await expect(submitPassword({ baseUrl: server.url }, LOGIN)).rejects.toMatchObject({
    code: 'signInUnavailable',
  });
});

it.each([
  [200, { type: 'abort', reason: 'too_many_retry' }, 'tooManyCodes'],
  [200, { type: 'abort', reason: 'unknown_error' }, 'rejected'],
  [400, { message: 'IP address changed' }, 'loginExpired'],
  [404, { message: 'Invalid flow specified' }, 'loginExpired'],
  [403, { message: 'Login blocked: User cannot authenticate remotely' }, 'loginBlocked'],
  [403, '403: Forbidden', 'banned'],
])('reports status %i with the body %j as %s', async (status, body, code) => {
  server.setResponse(status, body);

  await expect(submitCode({ baseUrl: server.url }, 'flow', '123456')).rejects.toMatchObject({
    code,
  });
});
