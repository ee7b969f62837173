import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';

async function dragDown(page: Page, text: string) {
  await page.getByRole('dialog').getByText(text, { exact: true }).hover();
  const { x, y } = await page
    .getByRole('dialog')
    .getByText(text, { exact: true })
    .evaluate((element) => element.getBoundingClientRect());
  await page.mouse.move(x + 5, y + 5);
  await page.mouse.down();
  await page.mouse.move(x + 5, y + 160, { steps: 8 });
  await page.mouse.up();
}

test('a double tap on Back leaves only one screen', async ({ page, app }) => {
  await app.launchDemo();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Units' }).click();

  await page.getByRole('button', { name: 'Back' }).dblclick({ delay: 60 });

  await expect(page).toHaveURL('/settings');
});

test('a double tap on a row leaves its sheet open', async ({ page, app }) => {
  await app.launchDemo({ path: '/metric/steps' });

  await page.getByText('Hub entity').dblclick({ delay: 60 });

  await page.getByRole('dialog').getByRole('textbox').click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('dragging a sheet by its body closes it', async ({ page, app }) => {
  await app.launchDemo({ path: '/metric/steps' });
  await page.getByText('Hub entity').click();

  await dragDown(page, 'Entity ID');

  await expect(page.getByRole('dialog')).toBeHidden();
});

for (const path of ['/', '/metrics', '/bindings', '/log']) {
  test(`the tab ${path} opens Settings`, async ({ page, app }) => {
    await app.launchDemo({ path });

    await page.getByRole('button', { name: 'Settings', exact: true }).click();

    await expect(page).toHaveURL('/settings');
  });
}

test('a failed sync from a tab without the status card displays its cause', async ({
  page,
  app,
}) => {
  await app.launchConnected({ path: '/log' });
  await page.evaluate(() => devControls.setOffline(true));

  await page.getByRole('button', { name: 'Sync now' }).click();

  await expect(page.getByRole('status')).toContainText('offline');
});

test('a toast is displayed above a pinned button', async ({ page, app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.launchDemo();
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await page.getByRole('button', { name: 'Connect hub' }).click();

  await page.getByRole('button', { name: 'Paste' }).click();

  const toastBox = await page.getByRole('status').boundingBox();
  const buttonBox = await page.getByRole('button', { name: 'Test' }).boundingBox();
  expect(toastBox!.y + toastBox!.height).toBeLessThan(buttonBox!.y);
});
