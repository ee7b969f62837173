import { expect } from '@playwright/test';

import { TRANSPORTS } from '../../support/transports';
import { test } from '../support/fixtures';

for (const transport of TRANSPORTS) {
  test(`Disconnect empties the keychain and returns to Welcome with no data (${transport})`, async ({
    page,
    app,
  }) => {
    await app.launchConnected({ transport });
    expect(await page.evaluate(() => devControls.getSecureStorageKeys())).toEqual([
      'vitalume.connection',
    ]);

    await page.getByRole('button', { name: 'Settings', exact: true }).click();
    await page.getByRole('button', { name: 'Disconnect' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();

    await expect(page.getByRole('button', { name: 'Try demo' })).toBeVisible();
    expect(await page.evaluate(() => devControls.getSecureStorageKeys())).toEqual([]);
    const storageKeys = await page.evaluate(() => Object.keys(localStorage));
    expect(storageKeys.filter((key) => key.startsWith('vitalume.'))).toEqual([
      'vitalume.installed',
    ]);
  });
}
