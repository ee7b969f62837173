import type { Page } from '@playwright/test';

import type { FakeHub } from '../../../dev/hub/FakeHub';

export const REMOTE_URL = 'https://remote.localhost';

/** Returns an address of `hub` to which the home network rules apply. Chromium maps it to loopback. */
export function getLocalUrl(hub: FakeHub) {
  return `http://homeassistant.local:${new URL(hub.url).port}`;
}

/** Makes `hub` answer the page's requests to `REMOTE_URL`. */
export async function forwardRemoteUrl(page: Page, hub: FakeHub) {
  await page.route(`${REMOTE_URL}/**`, async (route) => {
    const response = await route.fetch({ url: route.request().url().replace(REMOTE_URL, hub.url) });
    await route.fulfill({ response });
  });
}
