import type { PendingSignIn } from '@/runtime/connectionActions';

import {
  ADMIN_LOGIN,
  ADMIN_TOKEN,
  DEACTIVATED_LOGIN,
  MFA_LOGIN,
  NON_ADMIN_LOGIN,
} from '../../../dev/hub/tokens';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import {
  getConnection,
  LOCAL_URL,
  pushSteps,
  REMOTE_URL,
  setUpBothAddresses,
} from './addressFixture';

setUpTestApp();

const { remoteHub } = setUpBothAddresses();

function signIn(login = ADMIN_LOGIN, baseUrl = LOCAL_URL) {
  return app.runtime.signIn({ kind: 'local', baseUrl, ...login });
}

/** Excludes the two tokens with which the fake hub starts. */
function listCreatedTokenTypes() {
  return hub
    .listTokens()
    .slice(2)
    .map(({ type }) => type);
}

beforeEach(() => app.acceptDisclaimer());

it('saves a token with which the app pushes', async () => {
  await signIn();
  await app.runtime.completeSetup(['steps']);

  await pushSteps(500);

  expect(app.getHubState('steps')).toBe('500');
});

it('saves the role of a user who is not an administrator', async () => {
  await signIn(NON_ADMIN_LOGIN);

  expect(getConnection()?.isAdministrator).toBe(false);
});

it('causes no failed login', async () => {
  await signIn(NON_ADMIN_LOGIN);

  expect(hub.getFailedLoginCount()).toBe(0);
});

it('leaves only the long-lived token on the hub', async () => {
  await signIn();

  expect(listCreatedTokenTypes()).toEqual(['long_lived_access_token']);
});

it('leaves no token on the hub when creating the long-lived one fails', async () => {
  hub.failRequests(({ name }) => name.endsWith('auth/long_lived_access_token'));

  await expect(signIn()).rejects.toMatchObject({ code: 'unreachable' });

  expect(listCreatedTokenTypes()).toEqual([]);
});

it('connects although the short-lived token cannot be revoked', async () => {
  hub.failRequests(({ name }) => name === 'POST /auth/revoke');

  await signIn();

  expect(app.context.mode).toBe('setup');
});

it('gives a second token of the user another name', async () => {
  await signIn();

  await expect(signIn()).resolves.toBeNull();
});

it('stores the password nowhere', async () => {
  await signIn();

  const storedText = [...app.keyValueStorage.items.values(), ...app.secureStorage.items.values()];
  expect(storedText.join()).not.toContain(ADMIN_LOGIN.password);
});

it('sends no password to a host that fails the providers check', async () => {
  hub.setLoginPage(true);

  await expect(signIn()).rejects.toMatchObject({ code: 'notAHub' });

  expect(hub.requests.map(({ path }) => path)).toEqual(['/auth/providers']);
});

it.each([
  [{ ...ADMIN_LOGIN, password: 'wrong' }, 'loginRejected'],
  [DEACTIVATED_LOGIN, 'loginBlocked'],
])('rejects %j with %s', async (login, code) => {
  await expect(signIn(login)).rejects.toMatchObject({ code });
});

it('is unavailable behind a proxy that forwards only the states routes', async () => {
  remoteHub.setBlockedRouteStatus(404);

  await expect(signIn(ADMIN_LOGIN, REMOTE_URL)).rejects.toMatchObject({
    code: 'signInUnavailable',
  });
});

describe('isTokenCreatedByApp', () => {
  beforeEach(() => signIn());

  it('stays set when that token is tested again', async () => {
    await app.runtime.connectHub({
      kind: 'local',
      baseUrl: LOCAL_URL,
      token: getConnection()!.token,
    });

    expect(getConnection()?.isTokenCreatedByApp).toBe(true);
  });

  it('is cleared by a pasted token', async () => {
    await app.runtime.connectHub({ kind: 'local', baseUrl: LOCAL_URL, token: ADMIN_TOKEN });

    expect(getConnection()?.isTokenCreatedByApp).toBe(false);
  });
});

describe('with an authenticator', () => {
  let pendingSignIn: PendingSignIn;

  function submitCode(code: string) {
    return app.runtime.submitSignInCode(pendingSignIn, code);
  }

  beforeEach(async () => {
    pendingSignIn = (await signIn(MFA_LOGIN))!;
  });

  it('saves nothing before the code', () => {
    expect(getConnection()).toBeNull();
  });

  it('connects with the code', async () => {
    await submitCode(MFA_LOGIN.code);

    expect(app.context.mode).toBe('setup');
  });

  it('accepts the code after a wrong one', async () => {
    await expect(submitCode('000000')).rejects.toMatchObject({ code: 'codeRejected' });

    expect(await submitCode(MFA_LOGIN.code)).toBeNull();
  });

  it('reports a login that has expired', async () => {
    hub.expireLogins();

    await expect(submitCode(MFA_LOGIN.code)).rejects.toMatchObject({ code: 'loginExpired' });
  });
});
