import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('puts a newly chosen watch metric last and requests access to it', async ({ page, app }) => {
  await app.launchConnected({ path: '/settings/watch', hasSamples: false });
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
  await app.launchConnected({ path: '/settings/watch', hasSamples: false });

  await page.getByRole('checkbox', { name: 'Weight' }).click();

  await expect(page.getByText('Remove one to add another.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Weight' })).not.toBeChecked();
});

test('runs a locked action with the chosen metric after the purchase', async ({
  page,
  app,
  hub,
}) => {
  await app.launchConnected({ path: '/settings/shortcuts', hasSamples: false });
  await app.addSample('floors_climbed', 12);
  await page.getByText('Push sleep duration', { exact: true }).click();
  await page.getByRole('radio', { name: 'Floors climbed' }).click();

  await page.getByRole('button', { name: 'Unlock with Pro: Push floors climbed' }).click();
  await page.getByRole('button', { name: /^Buy/ }).click();

  await expect(page.getByText('Sent your floors climbed to your hub.')).toBeVisible();
  expect(hub.getEntity('sensor.health_floors_climbed')?.state).toBe('12');
});
