import { type CaptureFixtures, captureState } from './captureState';

const PATH = '/settings/history';

function sendHistory({ page, translate }: CaptureFixtures) {
  return page.getByRole('button', { name: translate('statistics.history.send') }).click();
}

captureState('statistics-free', async ({ page, app, translate }) => {
  await app.launchConnected({ path: PATH });
  await page.getByText(translate('statistics.status.upToDate')).waitFor();
});

captureState('statistics-metrics', async ({ page, app, translate }) => {
  await app.launchConnected({ path: PATH, isPro: true });
  await page.getByRole('radio', { name: translate('statistics.history.year') }).click();
  await page.getByText('vitalume:health_steps').scrollIntoViewIfNeeded();
});

captureState('statistics-demo', async ({ page, app, translate }) => {
  await app.launchDemo({ path: PATH });
  await page.getByText(translate('statistics.status.upToDate')).waitFor();
});

captureState('statistics-off', async ({ page, app, translate }) => {
  await app.launchConnected({ path: PATH });
  await page.getByRole('switch').click();
  await page.getByText(translate('statistics.status.off')).waitFor();
});

captureState('statistics-not-administrator', async ({ page, app, translate }) => {
  await app.launchConnected({ path: PATH, hasSamples: false });
  await page.evaluate(() =>
    devControls.runtime.connectionStore.setState(({ connection }) => ({
      connection: connection && { ...connection, isAdministrator: false },
    })),
  );
  await page.getByText(translate('statistics.status.notAdministrator')).waitFor();
});

captureState('statistics-no-metrics', async ({ page, app, translate }) => {
  await app.launchConnected({ path: PATH, metricKeys: [] });
  await page.getByText(translate('statistics.status.noMetrics')).waitFor();
});

captureState('statistics-sending', async (fixtures) => {
  const { page, app, hub, translate } = fixtures;
  await app.launchConnected({ path: PATH, isPro: true });
  hub.holdStatistics();
  await sendHistory(fixtures);
  await page.getByRole('button', { name: translate('common.cancel') }).waitFor();
});

captureState('statistics-incomplete', async (fixtures) => {
  const { page, app, translate } = fixtures;
  await app.launchConnected({ path: PATH, isPro: true });
  await page.evaluate(() => devControls.setAccessDenied('active_energy', true));
  await sendHistory(fixtures);
  await page.getByText(translate('statistics.status.incomplete', { count: 1 })).waitFor();
});

captureState('statistics-failed', async (fixtures) => {
  const { page, app, hub, translate } = fixtures;
  await app.launchConnected({ path: PATH, isPro: true });
  hub.setRecorderEnabled(false);
  await sendHistory(fixtures);
  await page.getByText(translate('hubError.recorderMissing.title')).waitFor();
});
