import { expect, type Page } from '@playwright/test';

import { NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import { test } from './support/fixtures';

const PATH = '/settings/automations';
const STEP_GOAL = {
  id: 'vitalume_step_goal',
  triggers: [],
  actions: [],
  variables: { sensor: 'sensor.health_steps', goal: 8000 },
};

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

function getCard(page: Page, name = 'Step goal') {
  return page.getByRole('group', { name });
}

function pressButton(page: Page, name: string) {
  return getCard(page).getByRole('button', { name }).click();
}

test('Add automation saves a recipe with its setting', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH });
  await pressButton(page, 'Increase: Daily goal');

  await pressButton(page, 'Add automation');

  await expect(getCard(page).getByRole('status')).toContainText('Added');
  expect(hub.listAutomations()).toMatchObject([
    { id: 'vitalume_step_goal', variables: { goal: 10_500 } },
  ]);
});

test('Save changes continues from the setting on the hub', async ({ page, app, hub }) => {
  hub.saveAutomation(STEP_GOAL);
  await app.launchConnected({ path: PATH });
  await pressButton(page, 'Decrease: Daily goal');

  await pressButton(page, 'Save changes');

  await expect.poll(() => hub.listAutomations()).toMatchObject([{ variables: { goal: 7500 } }]);
});

test('an automation that watches another sensor offers the current one', async ({
  page,
  app,
  hub,
}) => {
  hub.saveAutomation({ ...STEP_GOAL, variables: { sensor: 'sensor.old_steps' } });

  await app.launchConnected({ path: PATH });

  await expect(getCard(page)).toContainText('Save changes to use sensor.health_steps instead.');
});

test('Open in editor opens the automation on the hub', async ({ page, app, hub }) => {
  hub.saveAutomation(STEP_GOAL);
  await app.launchConnected({ path: PATH });

  await page.getByRole('link', { name: 'Open in editor' }).click();

  await expect(page).toHaveURL(`${hub.url}/config/automation/edit/vitalume_step_goal`);
});

test('Remove deletes the automation after a confirmation', async ({ page, app, hub }) => {
  hub.saveAutomation(STEP_GOAL);
  await app.launchConnected({ path: PATH });
  await pressButton(page, 'Remove');

  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(getCard(page)).toContainText('Add automation');
  expect(hub.listAutomations()).toEqual([]);
});

test('a failed save shows its cause on the card', async ({ page, app, hub }) => {
  await app.launchConnected({ path: PATH });
  hub.failRequests(({ name }) => name.includes('/api/config/automation'), 500);

  await pressButton(page, 'Add automation');

  await expect(getCard(page).getByRole('alert')).toBeVisible();
  await expect(getCard(page).getByText('Added')).toBeHidden();
});

test('a recipe whose metric is off leads to that metric', async ({ page, app }) => {
  await app.launchConnected({ path: PATH });

  await getCard(page, 'Workout ended').getByRole('button', { name: 'Open Exercise time' }).click();

  await expect(page).toHaveURL('/metric/exercise_time');
});

test('a user who is not an administrator copies the YAML without a failed login', async ({
  page,
  app,
  hub,
}) => {
  hub.saveAutomation(STEP_GOAL);
  await app.launchConnected({ path: PATH, token: NON_ADMIN_TOKEN });

  await pressButton(page, 'Copy YAML');

  await expect(page.getByRole('dialog')).toContainText('Edit in YAML');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('alias: Step goal');
  expect(hub.requests.filter(({ path }) => path.includes('automation'))).toEqual([]);
});

test('demo mode copies the YAML and sends no request to a connected hub', async ({
  page,
  app,
  hub,
}) => {
  await app.launchConnected();
  await app.launchDemo();
  hub.clearRequests();
  await app.launchApp(PATH);

  await pressButton(page, 'Copy YAML');

  await expect(page.getByRole('dialog')).toContainText('YAML copied');
  expect(hub.requests).toEqual([]);
});
