import { expect } from '@playwright/test';

import { onboardingTest as test } from './support/onboardingTest';

const DASHBOARD_TAB = { name: 'Dashboard', selected: true };

test('stays on Welcome and points to the disclaimer until it is accepted', async ({
  page,
  onboarding,
}) => {
  await onboarding.pressButton('welcome.tryDemo');
  await onboarding.pressButton('common.connectHub');

  await expect(page.getByRole('alert')).toHaveText('Check the box to continue');
  await expect(onboarding.getHeading('welcome.title')).toBeVisible();
});

test('leads from demo mode through both setup steps to the dashboard', async ({
  page,
  hub,
  onboarding,
}) => {
  await onboarding.acceptDisclaimer();
  await onboarding.pressButton('welcome.tryDemo');
  await page.getByRole('tab', DASHBOARD_TAB).waitFor();

  await onboarding.pressButton('common.connectHub');
  await onboarding.submitCredentials(hub.url);
  await onboarding.allowAccessAndContinue();

  await expect(page.getByText('Your home is up to date')).toBeVisible();
});

test('does not push a metric that was turned off during setup', async ({
  page,
  hub,
  onboarding,
}) => {
  await onboarding.openPermissions(hub.url);

  await page.getByRole('switch', { name: 'Push Weight' }).click();
  await onboarding.allowAccessAndContinue();
  await page.getByText('Your home is up to date').waitFor();

  expect(hub.getEntity('sensor.health_weight')).toBeUndefined();
});

test.describe('an interrupted setup', () => {
  test.beforeEach(async ({ app, hub, onboarding }) => {
    await onboarding.openPermissions(hub.url);
    await app.launchApp();
  });

  test('resumes at Health permissions', async ({ onboarding }) => {
    await expect(onboarding.getHeading('permissions.title.ios')).toBeVisible();
  });

  test('leads back to Connect with the saved URL', async ({ hub, onboarding }) => {
    await onboarding.pressButton('common.back');

    await expect(onboarding.getField('connect.urlLabel')).toHaveValue(hub.url);
  });

  test('leads back through Connect to Welcome', async ({ onboarding }) => {
    await onboarding.pressButton('common.back');
    await onboarding.getHeading('connect.title').waitFor();

    await onboarding.pressButton('common.back');

    await expect(onboarding.getHeading('welcome.title')).toBeVisible();
  });
});
