import { expect, type Page } from '@playwright/test';

import type { FakeHub } from '../../dev/hub/FakeHub';
import { SCALE_BINDING } from '../support/TestApp';
import { test } from './support/fixtures';

const PATH = '/settings/hub';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function getConfig(hub: FakeHub) {
  return hub.listDashboards().find(({ listItem }) => listItem.url_path === 'vitalume-health')
    ?.config;
}

async function copyEntityIds(page: Page) {
  await pressButton(page, 'Copy dashboard');
  await page.getByRole('dialog').waitFor();
  return (await page.evaluate(() => navigator.clipboard.readText())).match(/sensor\.\w+/g);
}

test('Add to Home Assistant creates the dashboard and opens it', async ({ page, app, hub }) => {
  await app.launchConnected();

  await pressButton(page, 'Add to Home Assistant');

  await expect(page).toHaveURL(`${hub.url}/vitalume-health`);
  expect(getConfig(hub)).toMatchObject({ title: 'Health' });
});

test.describe('updating an edited dashboard', () => {
  test.beforeEach(async ({ page, app, hub }) => {
    await app.launchConnected();
    await pressButton(page, 'Add to Home Assistant');
    await page.waitForURL('**/vitalume-health');
    hub.editDashboard('vitalume-health', { ...getConfig(hub), title: 'Edited' });
    await app.launchApp(PATH);
    await pressButton(page, 'Update dashboard');
  });

  test('Keep my changes leaves it unchanged', async ({ page, hub }) => {
    await pressButton(page, 'Keep my changes');

    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    expect(getConfig(hub)).toMatchObject({ title: 'Edited' });
  });

  test('Replace discards the edits', async ({ page, hub }) => {
    await pressButton(page, 'Replace');

    await page.waitForURL('**/vitalume-health');
    expect(getConfig(hub)).toMatchObject({ title: 'Health' });
  });
});

test('a dashboard without a sensor is not created', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH, metricKeys: ['weight'], hasSamples: false });

  await pressButton(page, 'Add to Home Assistant');

  await expect(page.getByText('The dashboard would be empty')).toBeVisible();
  expect(getConfig(hub)).toBeUndefined();
});

test("Copy dashboard names the pushed sensors, and a binding's own sensor", async ({
  page,
  app,
  hub,
}) => {
  hub.setEntity('sensor.scale_weight', '71.4', { unit_of_measurement: 'kg' });
  await app.launchConnected({
    path: PATH,
    isPro: true,
    metricKeys: ['heart_rate', 'weight', 'sleep_duration'],
  });
  await page.evaluate(
    async (binding) => (await devControls.runtime.waitForContext()).bindings.saveBinding(binding),
    SCALE_BINDING,
  );

  expect(await copyEntityIds(page)).toEqual([
    'sensor.health_heart_rate',
    'sensor.scale_weight',
    'sensor.health_sleep_duration',
    'sensor.health_sleep_start',
    'sensor.health_sleep_end',
  ]);
});

test('Copy dashboard works behind a proxy that blocks WebSockets', async ({ page, app, hub }) => {
  hub.setBlockedRouteStatus(404);
  await app.launchConnected({ path: PATH, metricKeys: ['weight'] });

  expect(await copyEntityIds(page)).toEqual(['sensor.health_weight']);
});

test('demo mode copies the dashboard', async ({ page, app }) => {
  await app.launchDemo({ path: PATH });

  expect(await copyEntityIds(page)).toContain('sensor.health_steps');
});

test('the hub dashboard card stays dismissed after a relaunch', async ({ page, app }) => {
  await app.launchConnected();
  const cardTitle = page.getByText(/metrics are on your hub/);
  await pressButton(page, 'Dismiss');
  await cardTitle.waitFor({ state: 'hidden' });

  await app.launchApp();

  await expect(page.getByText('Your home is up to date')).toBeVisible();
  await expect(cardTitle).toBeHidden();
});
