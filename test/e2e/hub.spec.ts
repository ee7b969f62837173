import { expect } from '@playwright/test';

import { NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import { test } from './support/fixtures';
import { addRemoteAddress, forwardRemoteUrl, getLocalUrl } from './support/hubAddresses';

test('a push waits away from home until a remote address is added', async ({ page, app, hub }) => {
  await forwardRemoteUrl(page, hub);
  await app.launchConnected({
    path: '/settings/hub',
    baseUrl: getLocalUrl(hub),
    metricKeys: ['steps'],
    hasSamples: false,
  });
  await page.evaluate(() => devControls.services.networkMonitor.setNetwork('otherWifi'));
  await app.addSample('steps', 500);
  await page.getByRole('status').getByText('Away from home — 1 pending').waitFor();

  await page.getByRole('button', { name: 'Add a remote address' }).click();
  await page.getByRole('textbox', { name: 'Hub URL' }).fill(' Remote.localhost/lovelace/0 ');
  await page.getByRole('button', { name: 'Test', exact: true }).click();

  await expect.poll(() => hub.getEntity('sensor.health_steps')?.state).toBe('500');
});

test('removing an address offers to add it again', async ({ page, app, hub }) => {
  await app.launchConnected({ path: '/settings/hub', hasSamples: false });
  await addRemoteAddress(page, hub);

  await page.getByRole('button', { name: 'Remove local address' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Add a local address' })).toBeVisible();
});

test('removing the current home network shows Away from home', async ({ page, app, hub }) => {
  await app.launchConnected({
    path: '/settings/hub',
    baseUrl: getLocalUrl(hub),
    hasSamples: false,
  });

  await page.getByRole('button', { name: 'Remove 192.168.1.0/24' }).click();

  await expect(page.getByRole('status').getByText('Away from home')).toBeVisible();
});

test('a device at a local address needs no home networks', async ({ page, app, hub }) => {
  await app.launchConnected({
    path: '/settings/hub',
    baseUrl: getLocalUrl(hub),
    transport: 'device',
    hasSamples: false,
  });
  await page.getByText('In use').waitFor();

  await expect(page.getByRole('heading', { name: 'Home networks' })).toBeHidden();
});

test('the Hub page corrects a role that has changed on the hub', async ({ page, app }) => {
  await app.launchConnected({ path: '/settings', token: NON_ADMIN_TOKEN, transport: 'device' });
  await page.evaluate(() =>
    devControls.runtime.connectionStore.commitChange(({ connection }) => ({
      connection: connection && { ...connection, isAdministrator: true },
    })),
  );

  await page.getByRole('button', { name: '127.0.0.1' }).click();

  await expect(page.getByRole('button', { name: 'Signed in as' })).toContainText(
    'Not an administrator',
  );
});

test('Update token focuses the token field', async ({ page, app, hub }) => {
  await app.launchConnected({ path: '/settings/hub', metricKeys: ['steps'], hasSamples: false });
  hub.setForcedStatus(401);
  await app.addSample('steps', 500);

  await page.getByRole('button', { name: 'Update token' }).click();

  await expect(page.getByRole('textbox', { name: /token/i })).toBeFocused();
});

test('Open Home Assistant opens the address in use', async ({ page, app, hub }) => {
  await app.launchConnected({ path: '/settings/hub' });

  await page.getByRole('link', { name: 'Open Home Assistant' }).click();

  await expect(page).toHaveURL(hub.url);
});
