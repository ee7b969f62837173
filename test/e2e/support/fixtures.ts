import { expect, test as baseTest } from '@playwright/test';

import type { FakeHub } from '../../../dev/hub/FakeHub';
import { startFakeHub } from '../../../dev/hub/startFakeHub';
import { AppDriver } from './AppDriver';

/** Chromium logs these for the hub faults that tests cause on purpose. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Gives each test its own fake hub, and fails it when the page logs an error. */
export const test = baseTest.extend<{ hub: FakeHub; app: AppDriver }>({
  async hub({ baseURL }, provideFixture) {
    const hub = await startFakeHub({ allowedOrigins: [String(baseURL)] });
    await provideFixture(hub);
    await hub.close();
  },

  async app({ page, hub }, provideFixture) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
        errors.push(message.text());
      }
    });
    await provideFixture(new AppDriver(page, hub));
    // A request that a route handler is still forwarding fails when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errors).toEqual([]);
  },
});
