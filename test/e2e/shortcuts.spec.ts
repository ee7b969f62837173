import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const PATH = '/settings/shortcuts';

test('runs a locked action with the chosen metric after the purchase', async ({
  page,
  app,
  hub,
}) => {
  await app.launchConnected({ path: PATH, hasSamples: false });
  await app.addSample('floors_climbed', 12);
  await page.getByText('Push sleep duration', { exact: true }).click();
  await page.getByRole('radio', { name: 'Floors climbed' }).click();

  await page.getByRole('button', { name: 'Unlock with Pro: Push floors climbed' }).click();
  await page.getByRole('button', { name: /^Buy/ }).click();

  await expect(page.getByText('Sent your floors climbed to your hub.')).toBeVisible();
  expect(hub.getEntity('sensor.health_floors_climbed')?.state).toBe('12');
});

test('Add a binding opens the Bindings tab', async ({ page, app }) => {
  await app.launchConnected({ isPro: true, hasSamples: false });
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Shortcuts and voice' }).click();

  await page.getByRole('button', { name: 'Add a binding' }).click();

  await expect(page.getByRole('tab', { name: 'Bindings', selected: true })).toBeVisible();
});
