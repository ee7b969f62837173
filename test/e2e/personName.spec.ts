import { expect } from '@playwright/test';

import { onboardingTest as test } from './support/onboardingTest';

const NAME_ROW = { name: 'Your name' };

test.beforeEach(async ({ page, app, onboarding }) => {
  await app.launchConnected({ path: '/settings/hub', metricKeys: ['weight'] });
  await page.getByRole('button', NAME_ROW).click();
  await onboarding.submitName('Anna');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
});

test('pushes to entities with the saved name', async ({ hub }) => {
  await expect.poll(() => hub.getEntity('sensor.health_anna_weight')).toBeDefined();
});

test('removes the name once the user claims the sensors without one', async ({
  page,
  onboarding,
}) => {
  await page.getByRole('button', NAME_ROW).click();

  await onboarding.pressButton('household.removeName');
  await expect(page.getByRole('alert')).toContainText('Sensors without a name already exist');

  await onboarding.pressButton('household.claimSensors');
  await expect(page.getByRole('button', NAME_ROW)).toContainText('None');
});
