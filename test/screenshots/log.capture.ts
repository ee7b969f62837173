import { captureState } from './captureState';

captureState('log-list', async ({ page, app }) => {
  await app.launchDemo({ path: '/log' });
  await page.getByRole('radiogroup').waitFor();
});

captureState('log-failed', async ({ page, app, hub, translate }) => {
  await app.launchConnected({ path: '/log' });
  hub.setProxyStatus(502);
  await page.evaluate(() => devControls.setAccessDenied('sleep_duration', true));
  await app.addSample('weight', 708);
  await app.addSample('steps', 500);
  await page.evaluate(() => devControls.runBackgroundTask());
  await page.getByRole('button', { name: translate('common.syncNow') }).click();
});

captureState('log-empty', async ({ page, app, translate }) => {
  await app.launchConnected({ path: '/log', metricKeys: [] });
  await page.getByText(translate('log.empty.all.title')).waitFor();
});

captureState('log-empty-filter', async ({ page, app, translate }) => {
  await app.launchConnected({ path: '/log' });
  await page.getByRole('radio', { name: translate('log.results.failed') }).click();
});

captureState('log-clear-confirmation', async ({ page, app, translate }) => {
  await app.launchDemo({ path: '/log' });
  await page.getByRole('button', { name: translate('log.clear.action') }).click();
});
