import { expect } from '@playwright/test';

import type { FakeHub } from '../../dev/hub/FakeHub';
import { test } from './support/fixtures';

const PATH = '/settings/history';

function getRowCount(hub: FakeHub) {
  return hub.getStatistics('vitalume:health_heart_rate')?.rows.length ?? 0;
}

test('shows the statistic that was sent without Pro', async ({ page, app }) => {
  await app.launchConnected({ path: PATH, hasSamples: false });

  await app.addSample('heart_rate', 52);

  await expect(page.getByText('Statistics are up to date')).toBeVisible();
  await expect(page.getByText('vitalume:health_heart_rate')).toBeVisible();
});

test('adds the past on a double tap on Send history', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH, isPro: true });

  await page.getByRole('button', { name: 'Send history' }).dblclick();

  await expect.poll(() => getRowCount(hub)).toBeGreaterThan(28 * 24);
});

test('closes the socket on Cancel', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH, isPro: true });
  hub.holdStatistics();
  await page.getByRole('button', { name: 'Send history' }).click();
  await expect.poll(() => hub.getOpenSocketCount()).toBe(1);

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByText('Stopped. What was sent stays on your hub.')).toBeVisible();
  await expect.poll(() => hub.getOpenSocketCount()).toBe(0);
});

test('offers no history while statistics are off', async ({ page, app }) => {
  await app.launchConnected({ path: PATH, isPro: true, hasSamples: false });

  await page.getByRole('switch', { name: 'Hourly statistics' }).click();

  await expect(page.getByText('Statistics are off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send history' })).toBeHidden();
});

test('names a missing recorder', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH, isPro: true });
  hub.setRecorderEnabled(false);

  await page.getByRole('button', { name: 'Send history' }).click();

  await expect(page.getByText('Your hub keeps no history')).toBeVisible();
});

test('completes on Try again after a dropped socket', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH, isPro: true });
  hub.dropSocketAfterMessages(6);
  await page.getByRole('button', { name: 'Send history' }).click();
  await page.getByText('Hub unreachable — check network or URL').waitFor();

  hub.dropSocketAfterMessages(null);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Statistics are up to date')).toBeVisible();
});

test('shows why a metric was not sent without scrolling', async ({ page, app }) => {
  await app.launchConnected({ path: PATH, isPro: true });
  await page.evaluate(() => devControls.setAccessDenied('weight', true));

  await page.getByRole('button', { name: 'Send history' }).click();

  await expect(page.getByText('1 metric was not sent')).toBeVisible();
  await expect(page.getByText('No access. Allow it in your health settings.')).toBeInViewport();
});

test('opens the Paywall instead of sending history without Pro', async ({ page, app }) => {
  await app.launchConnected({ path: PATH });

  await page.getByRole('button', { name: 'Send history with Pro' }).click();

  await expect(page).toHaveURL(/\/paywall$/);
});
