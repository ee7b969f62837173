import { METRIC_KEYS } from '@/metrics/catalog';

import { captureState } from './captureState';

captureState('metrics-free', async ({ page, app, translate }) => {
  await app.launchConnected({ path: '/metrics' });
  await page.getByText(translate('metrics.proBanner.description')).waitFor();
});

captureState('metrics-pro', async ({ page, app }) => {
  await app.launchConnected({ path: '/metrics', isPro: true, metricKeys: METRIC_KEYS });
  await page.getByRole('switch').first().waitFor();
});

captureState('metrics-demo', async ({ page, app }) => {
  await app.launchDemo({ path: '/metrics' });
  await page.getByRole('switch').first().waitFor();
});

captureState('metrics-skipped-and-paused', async ({ page, app, translate }) => {
  await app.launchConnected({ path: '/metrics', isPro: true, metricKeys: ['steps', 'distance'] });
  await page.evaluate(() => {
    devControls.setProOwned(false);
    return devControls.runtime.refreshEntitlement();
  });
  await app.addSample('steps', 9_000_000);
  await page.getByText(translate('metrics.statuses.skipped')).waitFor();
});

captureState('metrics-no-match', async ({ page, app }) => {
  await app.launchDemo({ path: '/metrics' });
  await page.getByRole('searchbox').fill('cholesterol');
});

captureState('metrics-no-access-no-data-unsupported', async ({ page, app, translate }) => {
  await app.launchConnected({ path: '/log', hasSamples: false });
  await page.evaluate(() => {
    devControls.setAccessDenied('steps', true);
    devControls.services.healthStore.setUnsupportedMetrics(['distance']);
  });
  await page.getByRole('tab', { name: translate('navigation.tabs.metrics') }).click();
  await page.getByText(translate('metrics.unsupported')).waitFor();
});
