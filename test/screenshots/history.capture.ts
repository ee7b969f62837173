import { type CaptureFixtures, captureState, disableTimeouts } from './captureState';

const PATH = '/settings/history';

function startImport({ page, translate }: CaptureFixtures) {
  return page.getByRole('button', { name: translate('history.start') }).click();
}

captureState('history-locked', async ({ page, app, translate }) => {
  await app.launchConnected({ path: PATH });
  await page.getByRole('button', { name: translate('history.unlock') }).waitFor();
});

captureState('history-off', async ({ page, app, translate }) => {
  await app.launchConnected({ path: PATH, isPro: true });
  await page.getByRole('radio', { name: translate('history.range.year') }).click();
});

captureState('history-no-metrics', async ({ page, app, translate }) => {
  await app.launchConnected({ path: PATH, isPro: true, metricKeys: [] });
  await page.getByText(translate('history.noMetrics.title')).waitFor();
});

captureState('history-sending', async (fixtures) => {
  const { page, app, hub, translate } = fixtures;
  await app.launchConnected({ path: PATH, isPro: true });
  await disableTimeouts(page);
  hub.setDelay(400);
  await startImport(fixtures);
  await page
    .getByText(translate('history.status.progress', { completedCount: 1, count: 5 }))
    .waitFor();
  hub.holdRequests();
});

captureState('history-done', async (fixtures) => {
  const { page, app, translate } = fixtures;
  await app.launchDemo({ path: PATH, isPro: true });
  await startImport(fixtures);
  await page.getByText(translate('history.status.upToDate')).waitFor();
});

captureState('history-incomplete', async (fixtures) => {
  const { page, app, translate } = fixtures;
  await app.launchConnected({ path: PATH, isPro: true });
  await page.evaluate(() => devControls.setAccessDenied('active_energy', true));
  await startImport(fixtures);
  await page.getByText(translate('history.status.incomplete', { count: 1 })).waitFor();
});

captureState('history-failed', async (fixtures) => {
  const { page, app, hub, translate } = fixtures;
  await app.launchConnected({ path: PATH, isPro: true });
  hub.setRecorderEnabled(false);
  await startImport(fixtures);
  await page.getByText(translate('hubError.recorderMissing.title')).waitFor();
});
