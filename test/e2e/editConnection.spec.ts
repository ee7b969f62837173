import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { OnboardingDriver } from './support/OnboardingDriver';

test('asks about existing sensors after the user switches to another hub', async ({
  page,
  app,
  hub,
}) => {
  await app.launchConnected({ path: '/connect' });
  await page.evaluate(() =>
    devControls.runtime.connectionStore.commitChange(({ connection }) => ({
      connection: connection && { ...connection, baseUrl: 'http://localhost:1', token: 'previous' },
    })),
  );
  const onboarding = new OnboardingDriver(page);

  await onboarding.submitCredentials(`${hub.url}/lovelace`);
  await onboarding.allowAccessAndContinue();
  await onboarding.pressButton('household.question.own');

  await expect(page.getByText('Your home is up to date')).toBeVisible();
});
