import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('filters the cards by category and opens one', async ({ page, app }) => {
  await app.launchDemo();

  await page.getByRole('radio', { name: 'Vitals' }).click();
  await expect(page.getByTestId(/^metric-card-/)).toHaveCount(5);
  await page.getByRole('button', { name: /^Blood oxygen: .*needs Pro/ }).click();

  await expect(page).toHaveURL('/metric/blood_oxygen');
});

test('leads from the empty state to the Metrics tab', async ({ page, app }) => {
  await app.launchConnected({ metricKeys: [] });
  await expect(page.getByText('No metrics enabled — add one')).toBeVisible();

  await page.getByRole('button', { name: 'Add a metric' }).click();

  await expect(page).toHaveURL('/metrics');
});

test('lists a sync run with its trigger and result', async ({ page, app }) => {
  await app.launchConnected();
  await page.evaluate(() => {
    devControls.setDeviceLocked(true);
    return devControls.runBackgroundTask();
  });

  await page.getByRole('button', { name: 'Waiting for your health data' }).click();

  await expect(page.getByRole('dialog')).toContainText(/In the background\s*iPhone was locked/);
});

test.describe('after the hub rejects the token', () => {
  test.beforeEach(async ({ page, app, hub }) => {
    await app.launchConnected({ hasSamples: false });
    hub.setForcedStatus(401);
    await app.addSample('heart_rate', 72);
    await expect(page.getByText('Sync is paused')).toBeVisible();
  });

  test('sends the queued reading on "Try again"', async ({ page, hub }) => {
    hub.setForcedStatus(null);

    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(page.getByText('Your home is up to date')).toBeVisible();
    expect(hub.getEntity('sensor.health_heart_rate')?.state).toBe('72');
  });

  test('opens Connect on "Update token"', async ({ page }) => {
    await page.getByRole('button', { name: 'Update token' }).click();

    await expect(page).toHaveURL('/connect?focus=token');
  });
});
