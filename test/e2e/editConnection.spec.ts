import { expect } from '@playwright/test';

import type { FakeHub } from '../../dev/hub/FakeHub';
import { startFakeHub } from '../../dev/hub/startFakeHub';
import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { addRemoteAddress, getLocalUrl } from './support/hubAddresses';
import { onboardingTest } from './support/onboardingTest';

const test = onboardingTest.extend<{ otherHub: FakeHub }>({
  async otherHub({ baseURL }, provideFixture) {
    const otherHub = await startFakeHub({ allowedOrigins: [String(baseURL)] });
    await provideFixture(otherHub);
    await otherHub.close();
  },
});

test.beforeEach(async ({ page, app, hub, onboarding }) => {
  await app.launchConnected({ path: '/settings/hub' });
  await page.getByRole('button', { name: hub.url }).click();
  await onboarding.getHeading('connect.editTitle').waitFor();
});

test('returns to the Hub page after the address of the same hub changes', async ({
  page,
  hub,
  onboarding,
}) => {
  await onboarding.submitCredentials(getLocalUrl(hub));

  await expect(page.getByRole('button', { name: getLocalUrl(hub) })).toBeVisible();
});

test('asks about existing sensors after the user switches to another hub', async ({
  page,
  otherHub,
  onboarding,
}) => {
  otherHub.setEntity('sensor.health_weight', '1');
  // Every fake hub accepts the same token, whereas two real hubs never share one.
  await page.evaluate(() =>
    devControls.runtime.connectionStore.commitChange(({ connection }) => ({
      connection: connection && { ...connection, token: 'token-of-the-first-hub' },
    })),
  );

  await onboarding.submitCredentials(otherHub.url);
  await onboarding.allowAccessAndContinue();
  await expect(page.getByRole('dialog')).toContainText('sensor.health_weight');
  expect(otherHub.getEntity('sensor.health_weight')?.state).toBe('1');

  await onboarding.pressButton('household.question.own');
  await expect(page.getByText('Your home is up to date')).toBeVisible();
  await expect.poll(() => otherHub.getEntity('sensor.health_weight')?.state).not.toBe('1');
});

test('shows the saved address and headers of the selected connection type', async ({
  page,
  hub,
  onboarding,
}) => {
  await addRemoteAddress(page, hub, [{ name: 'X-Key', value: 'secret' }]);

  await page.getByRole('radio', { name: 'Remote cloud' }).click();

  await expect(onboarding.getField('connect.urlLabel')).toHaveValue('https://remote.localhost');
  await expect(page.getByLabel('Header 1 name')).toHaveValue('X-Key');
});

test('does not carry one address’s headers to the other', async ({ page, hub, onboarding }) => {
  await addRemoteAddress(page, hub, [{ name: 'X-Key', value: 'secret' }]);

  await page.getByRole('radio', { name: 'Remote cloud' }).click();
  await page.getByRole('radio', { name: 'Local' }).click();

  await expect(onboarding.getField('connect.urlLabel')).toHaveValue(hub.url);
  await expect(page.getByLabel('Header 1 name')).toBeHidden();
});

test('replaces the token and returns to the dashboard', async ({ page, app, onboarding }) => {
  await app.launchApp('/connect?focus=token');

  await onboarding.getField('connect.tokenLabel').pressSequentially(ADMIN_TOKEN);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
});
