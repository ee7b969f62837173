import { expect } from '@playwright/test';

import { TRANSPORTS } from '../../support/transports';
import { onboardingTest as test } from '../support/onboardingTest';

for (const transport of TRANSPORTS) {
  test.describe(transport, () => {
    test.beforeEach(async ({ hub, onboarding }) => {
      hub.setMobileAppEnabled(transport === 'device');
      await onboarding.openConnect();
    });

    test('a valid local URL and token are saved and open Health permissions', async ({
      page,
      hub,
      onboarding,
    }) => {
      await onboarding.submitCredentials(hub.url);

      await expect(page.getByRole('heading', { name: 'Apple Health access' })).toBeVisible();
      await expect(
        page.getByRole('switch', { name: 'Add this phone to Home Assistant' }),
      ).toBeChecked({
        checked: transport === 'device',
      });
      expect(await page.evaluate(() => devControls.getSecureStorageKeys())).toEqual([
        'vitalume.connection',
      ]);
    });

    test('a wrong token shows "Token rejected" and saves nothing', async ({
      page,
      hub,
      onboarding,
    }) => {
      await onboarding.submitCredentials(hub.url, 'wrong-token');

      await expect(page.getByText('Token rejected')).toBeVisible();
      expect(await page.evaluate(() => devControls.getSecureStorageKeys())).toEqual([]);
      expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
        /wrong-token|127\.0\.0\.1/,
      );
    });
  });
}
