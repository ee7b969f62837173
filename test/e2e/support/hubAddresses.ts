import type { Page } from '@playwright/test';

import type { CustomHeader } from '@/hub/connectionInput';

import type { FakeHub } from '../../../dev/hub/FakeHub';
import { ADMIN_TOKEN } from '../../../dev/hub/tokens';

export const REMOTE_URL = 'https://remote.localhost';

/** Returns an address of `hub` to which the home network rules apply. Chromium maps it to loopback. */
export function getLocalUrl(hub: FakeHub) {
  return `http://homeassistant.local:${new URL(hub.url).port}`;
}

/** Makes `hub` respond to the page's requests to `REMOTE_URL`, like a proxy without WebSockets. */
export async function forwardRemoteUrl(page: Page, hub: FakeHub) {
  await page.routeWebSocket(`${REMOTE_URL.replace('https', 'wss')}/**`, (socket) => socket.close());
  await page.route(`${REMOTE_URL}/**`, async (route) => {
    const response = await route.fetch({ url: route.request().url().replace(REMOTE_URL, hub.url) });
    await route.fulfill({ response });
  });
}

/** Saves `REMOTE_URL`, with `headers`, as the second address of the connected `hub`. */
export async function addRemoteAddress(page: Page, hub: FakeHub, headers: CustomHeader[] = []) {
  await forwardRemoteUrl(page, hub);
  await page.evaluate((input) => devControls.runtime.connectHub(input), {
    kind: 'remote' as const,
    baseUrl: REMOTE_URL,
    token: ADMIN_TOKEN,
    headers,
  });
}
