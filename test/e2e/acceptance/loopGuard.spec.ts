import { expect } from '@playwright/test';

import { TRANSPORTS } from '../../support/transports';
import { addBinding } from '../support/bindingSteps';
import { test } from '../support/fixtures';
import { MetricDetailPage } from '../support/MetricDetailPage';

for (const transport of TRANSPORTS) {
  test(`weight cannot be pushed to the entity that its binding reads (${transport})`, async ({
    page,
    app,
    hub,
  }) => {
    const detail = new MetricDetailPage(page);
    await app.launchConnected({ transport, path: '/metric/weight', isPro: true, metricKeys: [] });
    await addBinding(page);
    await page.getByRole('switch', { name: 'Push Weight' }).click();

    await detail.openEntitySheet();
    await detail.submitEntityId('sensor.scale_weight');

    await expect(detail.sheet.getByRole('alert')).toContainText(
      'The binding “Bathroom scale” reads this entity, so pushing to it would create a loop.',
    );
    await app.waitUntilIdle();
    expect(hub.getEntity('sensor.scale_weight')?.attributes).not.toHaveProperty('push_id');
  });
}
