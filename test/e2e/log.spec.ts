import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ page, app }) => {
  await app.launchConnected({ path: '/log', hasSamples: false });
  await app.addSample('heart_rate', 68);
  await page.evaluate(() => devControls.setAccessDenied('steps', true));
  await page.getByText('2 entries').waitFor();
});

test('shows only the entries of the selected result', async ({ page }) => {
  const rows = page.getByRole('button', { name: 'Push at' });

  await page.getByRole('radio', { name: 'OK' }).click();
  await expect(rows).toHaveText([/Heart rate · 68\sbpm.*Sent to your hub/]);

  await page.getByRole('radio', { name: 'Skipped' }).click();
  await expect(rows).toHaveText([/Steps.*No access/]);

  await page.getByRole('radio', { name: 'Failed' }).click();
  await page.getByRole('button', { name: 'Show all entries' }).click();
  await expect(rows).toHaveCount(2);
});

test('deletes the stored entries only after a confirmation', async ({ page, app }) => {
  await page.evaluate(() => devControls.setAccessDenied('steps', false));
  const dialog = page.getByRole('dialog');

  await page.getByLabel('Clear log').click();
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('2 entries')).toBeVisible();

  await page.getByLabel('Clear log').click();
  await dialog.getByRole('button', { name: 'Clear log' }).click();
  await expect(page.getByText('0 entries')).toBeVisible();

  await app.launchApp('/log');
  await expect(page.getByText('Nothing in the log yet')).toBeVisible();
});
