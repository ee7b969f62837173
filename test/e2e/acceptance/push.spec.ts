import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('sends new steps to the hub with their unit for a free user', async ({ page, app, hub }) => {
  await app.launchConnected({ metricKeys: ['steps'], hasSamples: false });
  await app.addSample('steps', 2000);
  await expect(page.getByRole('button', { name: /^Steps: 2,000, .*Sent/ })).toBeVisible();

  await app.addSample('steps', 500);

  await expect
    .poll(() => hub.getEntity('sensor.health_steps'), { timeout: 30_000 })
    .toMatchObject({ state: '2500', attributes: { unit_of_measurement: 'steps' } });
  await expect(page.getByRole('button', { name: /^Steps: 2,500, .*Sent/ })).toBeVisible();
  await expect(page.getByText('Your home is up to date')).toBeVisible();
});
