import { expect } from '@playwright/test';

import { onboardingTest as test } from '../support/onboardingTest';

test('a valid local URL and token set the status to ok and open Health permissions', async ({
  page,
  hub,
  onboarding,
}) => {
  await onboarding.openConnect();

  await onboarding.submitCredentials(hub.url);

  await expect(page.getByRole('heading', { name: 'Allow health access' })).toBeVisible();
  const { hubStatus } = await page.evaluate(async () =>
    (await devControls.runtime.waitForContext()).statusStore.getState(),
  );
  expect(hubStatus).toBe('ok');
});

test('a wrong token shows "Token rejected" and saves nothing', async ({
  page,
  hub,
  onboarding,
}) => {
  await onboarding.openConnect();

  await onboarding.submitCredentials(hub.url, 'wrong-token');

  await expect(page.getByText('Token rejected')).toBeVisible();
  expect(await page.evaluate(() => devControls.getSecureStorageKeys())).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /wrong-token|127\.0\.0\.1/,
  );
});
