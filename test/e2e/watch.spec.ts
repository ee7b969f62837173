import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const PATH = '/settings/watch';

test('puts a newly chosen watch metric last and requests access to it', async ({ page, app }) => {
  await app.launchConnected({ path: PATH, hasSamples: false });
  await app.addSample('weight', 71.4);

  await page.getByRole('checkbox', { name: 'Heart rate, position 1' }).click();
  await page.getByRole('checkbox', { name: 'Weight' }).click();

  await expect(page.getByRole('group', { name: 'Preview of your watch' })).toHaveText(
    /Steps.*Sleep.*Weight/,
  );
  expect(await page.evaluate(() => devControls.services.healthStore.accessRequests)).toMatchObject([
    { read: [{ key: 'weight' }] },
  ]);
});

test('refuses a fourth watch metric', async ({ page, app }) => {
  await app.launchConnected({ path: PATH, hasSamples: false });

  await page.getByRole('checkbox', { name: 'Weight' }).click();

  await expect(page.getByText('Remove one to add another.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Weight' })).not.toBeChecked();
});

test.describe('Allow access', () => {
  test.beforeEach(async ({ page, app }) => {
    await app.launchConnected({ path: '/settings', metricKeys: [], hasSamples: false });
    await page.evaluate(() => devControls.setAccessDenied('steps', true));
    await page.getByRole('button', { name: 'Watch' }).click();
  });

  test('prompts for a metric that was never requested', async ({ page }) => {
    await page.getByRole('button', { name: 'Allow access: Steps' }).click();

    await expect
      .poll(() => page.evaluate(() => devControls.services.healthStore.accessRequests))
      .toMatchObject([{ read: [{ key: 'steps' }] }]);
  });

  test('opens the health settings after a refused prompt', async ({ page }) => {
    const accessButton = page.getByRole('button', { name: 'Allow access: Steps' });
    await accessButton.click();

    await accessButton.click();

    await expect
      .poll(() => page.evaluate(() => devControls.services.healthStore.openSettingsCount))
      .toBe(1);
  });
});
