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

test('leads from Welcome through demo mode and both setup steps to the dashboard', async ({
  page,
  app,
  hub,
  onboarding,
}) => {
  await onboarding.acceptDisclaimer();
  await onboarding.pressButton('welcome.tryDemo');
  await expect(page.getByRole('tab', DASHBOARD_TAB)).toBeVisible();

  await onboarding.pressButton('common.connectHub');
  await onboarding.submitCredentials(hub.url);
  await page.getByRole('switch', { name: 'Push Weight' }).click();
  await onboarding.allowAccessAndContinue();

  await expect(page.getByRole('tab', DASHBOARD_TAB)).toBeVisible();
  await app.waitUntilIdle();
  expect(hub.getEntity('sensor.health_heart_rate')).toBeDefined();
  expect(hub.getEntity('sensor.health_weight')).toBeUndefined();
});

test('resumes an interrupted setup, from which Back leads to Connect and Welcome', async ({
  app,
  hub,
  onboarding,
}) => {
  await onboarding.openPermissions(hub.url);

  await app.launchApp();
  await expect(onboarding.getHeading('permissions.title')).toBeVisible();

  await onboarding.pressButton('common.back');
  await expect(onboarding.getField('connect.urlLabel')).toHaveValue(hub.url);

  await onboarding.pressButton('common.back');
  await expect(onboarding.getHeading('welcome.title')).toBeVisible();
});
