import { expect } from '@playwright/test';

import { TRANSPORTS } from '../../support/transports';
import { test } from '../support/fixtures';

for (const transport of TRANSPORTS) {
  test(`queues a sample while offline, then pushes it and logs it as ok (${transport})`, async ({
    page,
    app,
    hub,
  }) => {
    await app.launchConnected({ transport, hasSamples: false });
    await page.evaluate(() => devControls.setOffline(true));

    await app.addSample('heart_rate', 72);

    await expect(page.getByText('Offline — 1 pending')).toBeVisible();
    await expect(page.getByTestId('metric-card-heart_rate')).toContainText('Pending');
    expect(hub.getEntity('sensor.health_heart_rate')).toBeUndefined();

    await page.evaluate(() => devControls.setOffline(false));

    await expect(page.getByTestId('metric-card-heart_rate')).toContainText('Sent');
    await expect(page.getByText(/^Offline/)).toBeHidden();
    expect(hub.getEntity('sensor.health_heart_rate')?.state).toBe('72');
    await page.getByRole('tab', { name: 'Sync log' }).click();
    await expect(
      page.getByRole('button', { name: /^Heart rate · 72 bpm\. Push .*OK/ }),
    ).toBeVisible();
  });
}
