import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';

/** The page, the JavaScript bundles, and the bundled fonts and WebAssembly. */
const APP_FILE_PATTERN = /^\/$|\.(bundle|js|ttf|wasm|ico)\b/;

/** Scrolls to the end of the virtualized list and returns the cards that showed a value and a chart. */
async function collectPopulatedCardIds(page: Page) {
  const cardIds = new Set<string | undefined>();
  const cards = page.getByTestId(/^metric-card-/);
  const valueButton = page.getByRole('button', { name: /: \d/ });
  let hasScrolled = true;
  while (hasScrolled) {
    await expect(cards.filter({ hasNot: page.locator('canvas') })).toHaveCount(0);
    const mountedIds = await cards
      .filter({ has: valueButton })
      .evaluateAll((elements) => elements.map((element) => element.dataset.testid));
    for (const cardId of mountedIds) cardIds.add(cardId);
    hasScrolled = await page.getByTestId('dashboard-list').evaluate(async (list) => {
      const previousOffset = list.scrollTop;
      list.scrollTop += list.clientHeight / 2;
      await new Promise(requestAnimationFrame);
      return list.scrollTop > previousOffset;
    });
  }
  return cardIds;
}

test('shows 38 populated demo cards on a fresh install without a network request', async ({
  page,
  app,
  baseURL,
}) => {
  const unexpectedUrls: string[] = [];
  page.on('request', (request) => {
    const { origin, pathname, search, href } = new URL(request.url());
    if (origin !== baseURL || !APP_FILE_PATTERN.test(pathname + search)) unexpectedUrls.push(href);
  });
  await app.launchApp();

  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Try demo' }).click();

  await expect(page.getByText('Demo data')).toBeVisible();
  await expect(page.getByTestId('metric-card-steps')).toBeVisible();
  expect((await collectPopulatedCardIds(page)).size).toBe(38);
  expect(unexpectedUrls).toEqual([]);
});
