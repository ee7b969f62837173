import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { forwardRemoteUrl, getLocalUrl } from './support/hubAddresses';

test('a push waits away from home until a remote address is added', async ({ page, app, hub }) => {
  await forwardRemoteUrl(page, hub);
  await app.launchConnected({
    baseUrl: getLocalUrl(hub),
    metricKeys: ['steps'],
    hasSamples: false,
  });
  await page.evaluate(() => devControls.services.networkMonitor.setNetwork('otherWifi'));
  hub.clearRequests();

  await app.addSample('steps', 500);
  await expect(page.getByText('Away from home — 1 pending')).toBeVisible();
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'homeassistant.local' }).click();
  await page.getByRole('button', { name: 'Add a remote address' }).click();
  expect(hub.requests).toEqual([]);

  await page.getByRole('textbox', { name: 'Remote URL' }).fill(' Remote.localhost/lovelace/0 ');
  await page.getByRole('button', { name: 'Test and save' }).click();

  await expect(page.getByRole('button', { name: 'https://remote.localhost' })).toContainText(
    'In use',
  );
  await expect.poll(() => hub.getEntity('sensor.health_steps')?.state).toBe('500');
});

test('removing the current home network shows Away from home', async ({ page, app, hub }) => {
  await app.launchConnected({
    path: '/settings/hub',
    baseUrl: getLocalUrl(hub),
    hasSamples: false,
  });

  await page.getByRole('button', { name: 'Remove 192.168.1.0/24' }).click();

  await expect(page.getByText('Away from home', { exact: true })).toBeVisible();
});

test('Update token focuses the token field', async ({ page, app, hub }) => {
  await app.launchConnected({ path: '/settings/hub', metricKeys: ['steps'], hasSamples: false });
  hub.setForcedStatus(401);
  await app.addSample('steps', 500);

  await page.getByRole('button', { name: 'Update token' }).click();

  await expect(page.getByRole('textbox', { name: /token/i })).toBeFocused();
});

test('Copy dashboard copies the pushed entities and says where to paste them', async ({
  page,
  context,
  app,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.launchConnected({ metricKeys: ['steps', 'weight'] });

  await page.getByRole('button', { name: 'Copy dashboard' }).click();

  await expect(page.getByRole('dialog')).toContainText('Raw configuration editor');
  const yamlText = await page.evaluate(() => navigator.clipboard.readText());
  expect(yamlText.match(/entity: .+/g)).toEqual([
    'entity: sensor.health_steps',
    'entity: sensor.health_weight',
  ]);
});

test('the hub dashboard card stays dismissed after a relaunch', async ({ page, app }) => {
  await app.launchConnected();
  const cardTitle = page.getByText('5 sensors are on your hub');
  await expect(cardTitle).toBeVisible();

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(cardTitle).toBeHidden();
  await app.launchApp();

  await expect(page.getByText('Your home is up to date')).toBeVisible();
  await expect(cardTitle).toBeHidden();
});

test('Open Home Assistant opens the address in use', async ({ page, app, hub }) => {
  await app.launchConnected({ path: '/settings/hub' });

  await page.getByRole('link', { name: 'Open Home Assistant' }).click();

  await expect(page).toHaveURL(hub.url);
});
