import { testToken } from '@/hub/account';

import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import { setUpFakeHub } from '../support/setUpFakeHub';
import { setUpStubServer } from './setUpStubServer';

const hub = setUpFakeHub();
const server = setUpStubServer();

function testAtHub(token = ADMIN_TOKEN) {
  return testToken({ baseUrl: hub.url, token });
}

it.each([
  [ADMIN_TOKEN, true],
  [NON_ADMIN_TOKEN, false],
])('reports for %s that isAdministrator is %s', async (token, isAdministrator) => {
  expect(await testAtHub(token)).toMatchObject({ isAdministrator });
});

it('causes no failed login for a user who is not an administrator', async () => {
  await testAtHub(NON_ADMIN_TOKEN);

  expect(hub.getFailedLoginCount()).toBe(0);
});

it.each([true, false])('reports that hasMobileApp is %s', async (hasMobileApp) => {
  hub.setMobileAppEnabled(hasMobileApp);

  expect(await testAtHub()).toMatchObject({ hasMobileApp });
});

it('rejects an invalid token after one request', async () => {
  await expect(testAtHub('invalid')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(hub.requests).toHaveLength(1);
});

it.each([401, 403, 404, 405])(
  'reports no account when a proxy returns %i for all but the states routes',
  async (status) => {
    hub.setBlockedRouteStatus(status);

    expect(await testAtHub()).toEqual({});
  },
);

it('rejects when the hub fails to return its integrations', async () => {
  hub.failRequests(({ name }) => name === 'GET /api/config', 503);

  await expect(testAtHub()).rejects.toMatchObject({ code: 'serverError' });
});

it.each([
  [200, '<html>Log in</html>'],
  [200, { message: 'OK' }],
  [204, ''],
  [404, { message: 'Not found' }],
])('rejects status %i with the body %j as another server', async (status, body) => {
  server.setResponse(status, body);

  await expect(testToken({ baseUrl: server.url, token: ADMIN_TOKEN })).rejects.toMatchObject({
    code: 'notAHub',
  });
});
