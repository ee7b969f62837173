import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('filters the cards by category', async ({ page, app }) => {
  await app.launchDemo();

  await page.getByRole('radio', { name: 'Vitals' }).click();

  await expect(page.getByTestId(/^metric-card-/)).toHaveCount(5);
});

test('opens the card of a Pro metric in demo mode', async ({ page, app }) => {
  await app.launchDemo();
  await page.getByRole('radio', { name: 'Vitals' }).click();

  await page.getByRole('button', { name: /^Blood oxygen: .*needs Pro/ }).click();

  await expect(page).toHaveURL('/metric/blood_oxygen');
});

test('leads from the empty state to the Metrics tab', async ({ page, app }) => {
  await app.launchConnected({ metricKeys: [] });
  await expect(page.getByText('No metrics enabled — add one')).toBeVisible();

  await page.getByRole('button', { name: 'Add a metric' }).click();

  await expect(page).toHaveURL('/metrics');
});
