import { expect } from '@playwright/test';

import { TRANSPORTS } from '../../support/transports';
import { test } from '../support/fixtures';

for (const transport of TRANSPORTS) {
  test(`sends new steps to the hub with their unit for a free user (${transport})`, async ({
    page,
    app,
    hub,
  }) => {
    await app.launchConnected({ transport, metricKeys: ['steps'], hasSamples: false });
    await app.addSample('steps', 2000);
    await expect(page.getByRole('button', { name: /^Steps: 2,000, .*Sent/ })).toBeVisible();

    await app.addSample('steps', 500);

    await expect
      .poll(() => hub.getEntity('sensor.health_steps'), { timeout: 30_000 })
      .toMatchObject({ state: '2500', attributes: { unit_of_measurement: 'steps' } });
    await expect(page.getByRole('button', { name: /^Steps: 2,500, .*Sent/ })).toBeVisible();
    await expect(page.getByText('Your home is up to date')).toBeVisible();
  });
}
