import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('the hub receives a reading again in a newly chosen unit', async ({ page, app, hub }) => {
  await app.launchConnected({ path: '/settings', metricKeys: ['weight'], hasSamples: false });
  await app.addSample('weight', 71.4);

  await page.getByRole('button', { name: 'Units' }).click();
  await page.getByRole('radio', { name: 'st', exact: true }).click();

  await expect
    .poll(() => hub.getEntity('sensor.health_weight'))
    .toMatchObject({ state: '11.24', attributes: { unit_of_measurement: 'st' } });
});

test('a chosen language persists across a reload', async ({ page, app }) => {
  await app.launchConnected({ path: '/settings', hasSamples: false });
  await page.getByRole('button', { name: 'Language' }).click();
  const germanHeading = page.getByRole('heading', { name: 'Sprache' });

  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await germanHeading.waitFor();
  await page.reload();
  await expect(germanHeading).toBeVisible();
});

test('demo mode suspends pushes until it is turned off', async ({ page, app, hub }) => {
  await app.launchConnected({ path: '/settings', metricKeys: ['steps'], hasSamples: false });
  const demoSwitch = page.getByRole('switch', { name: 'Demo mode' });

  await demoSwitch.click();
  await expect(page.getByText('Paused')).toBeVisible();
  await app.addSample('steps', 500);
  await page.evaluate(() => devControls.runBackgroundTask());
  expect(hub.getEntity('sensor.health_steps')).toBeUndefined();

  await demoSwitch.click();
  await expect.poll(() => hub.getEntity('sensor.health_steps')?.state).toBe('500');
});

test('turning demo mode off without a connection returns to Welcome', async ({ page, app }) => {
  await app.launchDemo({ path: '/settings' });

  await page.getByRole('switch', { name: 'Demo mode' }).click();

  await expect(page.getByRole('button', { name: 'Try demo' })).toBeVisible();
});
