import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('opens from the status card and lists a run with its result', async ({ page, app }) => {
  await app.launchConnected();
  await page.evaluate(() => {
    devControls.setDeviceLocked(true);
    return devControls.runBackgroundTask();
  });

  await page.getByTestId('sync-status-card').click();

  await expect(page.getByText('Phone was locked').first()).toBeVisible();
});

test('turns background sync on from its failing check', async ({ page, app }) => {
  await app.launchConnected({ path: '/sync-check' });
  await page.evaluate(() =>
    devControls.runtime.preferenceStore.commitChange(() => ({ backgroundEnabled: false })),
  );

  await page.getByRole('button', { name: 'Turn on' }).click();

  await expect(
    page.getByTestId('sync-check-background').getByRole('img', { name: 'OK' }),
  ).toBeVisible();
});

test('copies the diagnostics', async ({ page, app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.launchConnected({ path: '/sync-check' });

  await page.getByRole('button', { name: 'Copy diagnostics' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('status: upToDate');
});

test('names the stored data that could not be read', async ({ page, app }) => {
  await app.launchConnected();
  await page.evaluate(() => localStorage.setItem('vitalume.bindings', '{"version":1,"sta'));

  await app.launchApp();

  await expect(page.getByRole('dialog', { name: 'Some saved data was damaged' })).toContainText(
    'Bindings',
  );
});
