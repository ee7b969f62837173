import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ page, app }) => {
  await app.launchConnected({ path: '/log', hasSamples: false });
  await app.addSample('heart_rate', 68);
  await page.evaluate(() => devControls.setAccessDenied('steps', true));
  await page.getByText('2 entries').waitFor();
});

for (const [filterName, expectedRow] of [
  ['OK', /Heart rate · 68\sbpm.*Sent to your hub/],
  ['Skipped', /Steps.*No access/],
] as const) {
  test(`shows only the entries of the filter ${filterName}`, async ({ page }) => {
    await page.getByRole('radio', { name: filterName }).click();

    await expect(page.getByRole('button', { name: 'Push at' })).toHaveText([expectedRow]);
  });
}

test('leaves an empty filter with "Show all entries"', async ({ page }) => {
  await page.getByRole('radio', { name: 'Failed' }).click();

  await page.getByRole('button', { name: 'Show all entries' }).click();

  await expect(page.getByRole('button', { name: 'Push at' })).toHaveCount(2);
});

test('keeps the entries when clearing is cancelled', async ({ page }) => {
  await page.getByLabel('Clear log').click();

  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('button', { name: 'Push at' })).toHaveCount(2);
});

test('deletes the stored entries after a confirmation', async ({ page, app }) => {
  await page.evaluate(() => devControls.setAccessDenied('steps', false));
  await page.getByLabel('Clear log').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear log' }).click();
  await page.getByText('0 entries').waitFor();

  await app.launchApp('/log');

  await expect(page.getByText('Nothing in the log yet')).toBeVisible();
});
