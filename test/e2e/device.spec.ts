import { expect } from '@playwright/test';

import { onboardingTest as test } from './support/onboardingTest';

test('setup uses REST states when the device switch is turned off', async ({
  page,
  hub,
  onboarding,
}) => {
  await onboarding.openPermissions(hub.url);

  await page.getByRole('switch', { name: 'Add this phone to Home Assistant' }).click();
  await onboarding.allowAccessAndContinue();

  await expect.poll(() => hub.getEntity('sensor.health_last_sync')).toBeDefined();
  expect(hub.listDevices()).toEqual([]);
});

test('the Hub page adds the device to a connection with REST states', async ({
  page,
  app,
  hub,
  onboarding,
}) => {
  await app.launchConnected({ path: '/settings/hub' });

  await onboarding.pressButton('device.add');

  await expect(page.getByText('Sensors survive hub restarts')).toBeVisible();
  expect(hub.listDevices()).toHaveLength(1);
});

test('the Hub page registers a removed device again', async ({ page, app, hub, onboarding }) => {
  await app.launchConnected({ transport: 'device' });
  hub.removeDevice(String(hub.listDevices()[0]?.id));
  await app.launchApp('/settings/hub');

  await onboarding.pressButton('device.registerAgain');

  await expect(page.getByText('Sensors survive hub restarts')).toBeVisible();
  expect(hub.listDevices()).toHaveLength(1);
});

test('Disconnect reports a device that it could not remove', async ({ page, app, onboarding }) => {
  await app.launchConnected({ path: '/settings', transport: 'device' });
  await page.evaluate(() => devControls.setOffline(true));

  await onboarding.pressButton('device.disconnect.action');
  await page.getByRole('checkbox').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();

  await expect(page.getByText('The device and its sensors may remain')).toBeVisible();
});

test("the Hub page shows no demo device beside a real hub's address", async ({ page, app }) => {
  await app.launchConnected({ path: '/settings/hub' });

  await page.evaluate(() => devControls.runtime.setDemoMode(true));

  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  await expect(page.getByText('This phone', { exact: true })).toBeHidden();
});
