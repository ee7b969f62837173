import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getLocalUrl } from './support/hubAddresses';
import { OnboardingDriver } from './support/OnboardingDriver';

test.describe('after the hub rejects the token', () => {
  test.beforeEach(async ({ page, app, hub }) => {
    await app.launchConnected({ hasSamples: false });
    hub.setForcedStatus(401);
    await app.addSample('heart_rate', 72);
    await expect(page.getByText('Token rejected')).toBeVisible();
  });

  test('sends the queued reading on "Sync now"', async ({ page, hub }) => {
    hub.setForcedStatus(null);

    await page.getByRole('button', { name: 'Sync now' }).click();

    await expect(page.getByText('Your home is up to date')).toBeVisible();
    expect(hub.getEntity('sensor.health_heart_rate')?.state).toBe('72');
  });

  test('opens Connect on "Update token"', async ({ page }) => {
    await page.getByRole('button', { name: 'Update token' }).click();

    await expect(page).toHaveURL('/connect?focus=token');
  });
});

test('sends the queued reading on "Sync now" once the hub is reachable again', async ({
  page,
  app,
  hub,
}) => {
  await app.launchConnected({ hasSamples: false });
  hub.setConnectionDropped(true);
  await app.addSample('heart_rate', 72);
  await expect(page.getByText('Hub unreachable — 1 pending')).toBeVisible();
  hub.setConnectionDropped(false);

  await page.getByRole('button', { name: 'Retry' }).click();
  await app.waitUntilIdle();

  expect(hub.getEntity('sensor.health_heart_rate')?.state).toBe('72');
});

test('sends the queued reading on "This is my home network"', async ({ page, app, hub }) => {
  await app.launchConnected({ baseUrl: getLocalUrl(hub), hasSamples: false });
  await page.evaluate(() => devControls.services.networkMonitor.setNetwork('otherWifi'));
  await app.addSample('heart_rate', 72);
  await expect(page.getByText('Away from home — 1 pending')).toBeVisible();

  await page.getByRole('button', { name: 'This is my home network' }).click();

  await expect(page.getByText('Your home is up to date')).toBeVisible();
  expect(hub.getEntity('sensor.health_heart_rate')?.state).toBe('72');
});

test.describe('after another phone overwrites a sensor', () => {
  test.beforeEach(async ({ page, app, hub }) => {
    await app.launchConnected({ metricKeys: ['weight'], hasSamples: false });
    await app.addSample('weight', 71.4);
    await expect(page.getByText('Your home is up to date')).toBeVisible();
    hub.setEntity('sensor.health_weight', '58.2', { push_id: 'other-phone.1' });
    await page.getByRole('button', { name: 'Sync now' }).click();
    await page.getByRole('button', { name: 'Choose what to do' }).click();
  });

  test('restores the value on "They’re mine"', async ({ page, hub }) => {
    await page.getByRole('button', { name: 'Yes, they’re mine' }).click();

    await expect(page.getByText('Your home is up to date')).toBeVisible();
    expect(hub.getEntity('sensor.health_weight')?.state).toBe('71.4');
  });

  test('pushes to a separate sensor after "Add my name"', async ({ page, hub }) => {
    await page.getByRole('button', { name: 'No, add my name' }).click();
    await new OnboardingDriver(page).submitName('Anna');

    await expect.poll(() => hub.getEntity('sensor.health_anna_weight')?.state).toBe('71.4');
    expect(hub.getEntity('sensor.health_weight')?.state).toBe('58.2');
  });
});

test.describe('in demo mode', () => {
  test('opens Connect when no hub is saved', async ({ page, app }) => {
    await app.launchDemo();

    await page.getByRole('status').getByRole('button', { name: 'Connect hub' }).click();

    await expect(page).toHaveURL('/connect');
  });

  test('returns to the real data when a hub is saved', async ({ page, app }) => {
    await app.launchConnected();
    await page.evaluate(() => devControls.runtime.setDemoMode(true));

    await page.getByRole('button', { name: 'Exit demo' }).click();

    await expect(page.getByText('Your home is up to date')).toBeVisible();
    await expect(page.getByTestId(/^metric-card-/)).toHaveCount(5);
  });
});
