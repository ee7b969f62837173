import type { PlainTranslationKey } from '@/i18n/translation';
import { DAY_MS } from '@/time/durations';

import { SCALE_BINDING } from '../support/TestApp';
import { type CaptureFixtures, captureState } from './captureState';

/** Captures the dashboard once `setUpState` has made the text of `textKey` appear. */
function captureDashboard(
  stateName: string,
  textKey: PlainTranslationKey,
  setUpState: (fixtures: CaptureFixtures) => Promise<unknown>,
) {
  captureState(`dashboard-${stateName}`, async (fixtures) => {
    await setUpState(fixtures);
    await fixtures.page.evaluate(() =>
      devControls.runtime.preferenceStore.setState({ hasOfferedNotification: true }),
    );
    await fixtures.page.getByText(fixtures.translate(textKey)).first().waitFor();
  });
}

captureDashboard('connected', 'syncStatus.upToDate', ({ app }) => app.launchConnected());

captureDashboard('demo', 'common.demoData', ({ app }) => app.launchDemo());

captureDashboard('demo-pro-groups', 'metric.names.resting_heart_rate', async ({ page, app }) => {
  await app.launchDemo();
  await page.getByTestId('metric-card-steps').waitFor();
  await page.getByTestId('dashboard-list').evaluate((list) => list.scrollBy(0, 1400));
});

captureDashboard('demo-filtered', 'metric.names.blood_oxygen', async ({ page, app, translate }) => {
  await app.launchDemo();
  await page.getByRole('radio', { name: translate('metric.categories.vitals') }).click();
});

captureDashboard('empty', 'dashboard.empty.title', ({ app }) =>
  app.launchConnected({ metricKeys: [] }),
);

captureDashboard('loading', 'common.syncing', async ({ page, app }) => {
  await app.launchConnected({ metricKeys: [] });
  await page.evaluate(async () => {
    const { healthStore, metrics } = await devControls.runtime.waitForContext();
    healthStore.querySamples = () => new Promise(() => {});
    await metrics.enablePushes(['steps', 'heart_rate', 'sleep_duration']);
  });
});

captureDashboard('offline', 'metrics.statuses.pending', async ({ page, app }) => {
  await app.launchConnected({ metricKeys: ['steps', 'heart_rate', 'sleep_duration', 'weight'] });
  await page.evaluate(() => {
    devControls.setOffline(true);
    devControls.setAccessDenied('sleep_duration', true);
  });
  await app.addSample('steps', 500);
});

captureDashboard('no-data', 'dashboard.card.readFailedHint', async ({ page, app }) => {
  await app.launchConnected({ hasSamples: false });
  await page.evaluate(() => {
    devControls.services.healthStore.setReadError('heart_rate', 'unknown');
    devControls.services.healthStore.setReadError('sleep_duration', 'deviceLocked');
  });
});

captureDashboard('skipped-and-paused', 'metrics.statuses.skipped', async ({ page, app }) => {
  await app.launchConnected({
    isPro: true,
    hasSamples: false,
    metricKeys: ['steps', 'heart_rate', 'weight', 'distance'],
  });
  await page.evaluate(
    (time) => {
      devControls.addSample({ metricKey: 'steps', value: 8432, startTime: time, endTime: time });
      devControls.setProOwned(false);
      return devControls.runtime.refreshEntitlement();
    },
    new Date(Date.now() - DAY_MS).toISOString(),
  );
  await app.addSample('heart_rate', 68);
  await app.addSample('weight', 708);
});

captureDashboard('pulled', 'metrics.statuses.bothWays', async ({ page, app }) => {
  await app.launchConnected({ isPro: true, metricKeys: ['weight'] });
  await page.evaluate(async (binding) => {
    const { bindings } = await devControls.runtime.waitForContext();
    await bindings.saveBinding(binding);
    await bindings.saveBinding({ ...binding, id: 'lean-mass', metricKey: 'lean_body_mass' });
  }, SCALE_BINDING);
});
