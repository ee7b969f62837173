import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a run from the dev panel becomes the last workout on the hub', async ({ page, app, hub }) => {
  await app.launchConnected({ isPro: true, metricKeys: ['exercise_time'], hasSamples: false });

  await page.getByTestId('dev-panel-handle').click();
  await page.getByRole('button', { name: 'Add a 30-minute run' }).click();

  await expect
    .poll(() => hub.getEntity('sensor.health_last_workout')?.attributes.workout_type)
    .toBe('running');
});

test("Android's metrics stay selected after a reload", async ({ page, app }) => {
  await app.launchConnected({ isPro: true });
  await page.getByTestId('dev-panel-handle').click();
  await page.getByRole('switch', { name: 'Android’s metrics and write list' }).click();

  await app.launchApp('/metric/stand_time');

  await expect(page.getByText(/not available on this phone/i).first()).toBeVisible();
});

test.describe('in a browser set to US English', () => {
  test.use({ locale: 'en-US' });

  test('the preview starts in pounds', async ({ app, hub }) => {
    await app.launchConnected({ metricKeys: ['weight'] });

    expect(hub.getEntity('sensor.health_weight')?.attributes.unit_of_measurement).toBe('lb');
  });
});
