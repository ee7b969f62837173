import { expect } from '@playwright/test';

import { DAY_MS } from '@/time/durations';

import { addBinding } from './support/bindingSteps';
import { test } from './support/fixtures';
import { MetricDetailPage } from './support/MetricDetailPage';

let detail: MetricDetailPage;

test.beforeEach(async ({ page, app }) => {
  detail = new MetricDetailPage(page);
  await app.launchConnected({ isPro: true, metricKeys: ['weight'], hasSamples: false });
  await page.evaluate(
    (time) =>
      devControls.addSample({ metricKey: 'weight', value: 70.2, startTime: time, endTime: time }),
    new Date(Date.now() - 20 * DAY_MS).toISOString(),
  );
  await page.getByRole('button', { name: /^Weight.*70\.2/ }).click();
});

test('scrubbing shows the value of the nearest point', async ({ page, app }) => {
  await app.addSample('weight', 71.4);
  await expect(detail.chart).toHaveAccessibleName(
    /Minimum 70.2 kg, average 70.8 kg, maximum 71.4 kg/,
  );

  await detail.scrubChart(0.2);
  await expect(page.getByRole('tooltip')).toContainText('70.2 kg');

  await detail.scrubChart(0.8);
  await expect(page.getByRole('tooltip')).toContainText('71.4 kg');
});

test('a pasted entity ID is normalized and receives the push', async ({ hub }) => {
  await detail.openEntitySheet();

  await detail.submitEntityId(' Sensor.My_Weight ');

  await expect(detail.sheet).toBeHidden();
  await expect.poll(() => hub.getEntity('sensor.my_weight')?.state).toBe('70.2');
});

test('an existing entity is overwritten only after a confirmation', async ({ page, hub }) => {
  hub.setEntity('sensor.kitchen', '21');
  await detail.openEntitySheet();

  await detail.submitEntityId('sensor.kitchen');
  await expect(detail.sheet).toContainText('This entity already exists on your hub');
  expect(hub.getEntity('sensor.kitchen')?.state).toBe('21');

  await page.getByRole('button', { name: 'Use it anyway' }).click();
  await expect.poll(() => hub.getEntity('sensor.kitchen')?.state).toBe('70.2');
});

test('an invalid entity ID is kept on "Keep editing"', async ({ page }) => {
  await detail.openEntitySheet();
  await detail.submitEntityId('sensor.my__weight');
  await expect(detail.sheet.getByRole('alert')).toContainText('An underscore cannot be doubled');

  await detail.sheet.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('sensor.my__weight');
});

test('"Reset to default" restores the default entity ID', async ({ page }) => {
  await detail.openEntitySheet();
  await page.getByRole('textbox').fill('sensor.my_weight');

  await page.getByRole('button', { name: 'Reset to default' }).click();

  await expect(page.getByRole('textbox')).toHaveValue('sensor.health_weight');
});

test('the entity ID can be copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);

  await page.getByRole('button', { name: 'Copy entity ID' }).click();

  await expect(page.getByText('Entity ID copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('sensor.health_weight');
});

test('a pulled reading names its binding', async ({ page }) => {
  await addBinding(page);

  await expect(page.getByText('by your binding “Bathroom scale”')).toBeVisible();
});
