import { captureState } from './captureState';

captureState('dashboard-connected', async ({ page, app, translate }) => {
  await app.launchConnected();
  await page.getByText(translate('dashboard.status.titles.upToDate')).waitFor();
});

captureState('dashboard-demo', async ({ page, app, translate }) => {
  await app.launchDemo();
  await page.getByText(translate('dashboard.status.titles.demo')).waitFor();
});
