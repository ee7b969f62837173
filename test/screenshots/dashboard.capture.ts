import type { PlainTranslationKey } from '@/i18n/translation';

import { getLocalUrl } from '../e2e/support/hubAddresses';
import { SCALE_BINDING } from '../support/TestApp';
import { type CaptureFixtures, captureState } from './captureState';

/** Captures the dashboard once `reachState` has made the text of `textKey` appear. */
function captureDashboard(
  stateName: string,
  textKey: PlainTranslationKey,
  reachState: (fixtures: CaptureFixtures) => Promise<unknown>,
) {
  captureState(`dashboard-${stateName}`, async (fixtures) => {
    await reachState(fixtures);
    await fixtures.page.getByText(fixtures.translate(textKey)).first().waitFor();
  });
}

function pressSyncButton({ page, translate }: CaptureFixtures) {
  return page.getByRole('button', { name: translate('common.syncNow') }).click();
}

captureDashboard('connected', 'dashboard.status.titles.upToDate', ({ app }) =>
  app.launchConnected(),
);

captureDashboard('demo', 'dashboard.status.titles.demo', ({ app }) => app.launchDemo());

captureDashboard('demo-pro-groups', 'metric.names.resting_heart_rate', async ({ page, app }) => {
  await app.launchDemo();
  await page.getByTestId('metric-card-steps').waitFor();
  await page.getByTestId('dashboard-list').evaluate((list) => list.scrollBy(0, 1250));
});

captureDashboard('demo-filtered', 'metric.names.blood_oxygen', async ({ page, app, translate }) => {
  await app.launchDemo();
  await page.getByRole('radio', { name: translate('metric.categories.vitals') }).click();
});

captureDashboard('empty', 'dashboard.empty.title', ({ app }) =>
  app.launchConnected({ metricKeys: [] }),
);

captureDashboard('loading', 'dashboard.status.titles.syncing', async ({ page, app }) => {
  await app.launchConnected({ metricKeys: [] });
  await page.evaluate(() => {
    devControls.services.healthStore.querySamples = () => new Promise(() => {});
    return devControls.runtime.completeSetup(['steps', 'heart_rate', 'sleep_duration']);
  });
});

captureDashboard('syncing', 'dashboard.status.titles.syncing', async ({ page, app }) => {
  await app.launchConnected();
  await page.evaluate(async () => {
    const { activityStore } = await devControls.runtime.waitForContext();
    activityStore.setState({ isSyncing: true });
  });
});

captureDashboard('offline', 'syncStatus.pending', async ({ page, app }) => {
  await app.launchConnected({ metricKeys: ['steps', 'heart_rate', 'sleep_duration', 'weight'] });
  await page.evaluate(() => {
    devControls.setOffline(true);
    devControls.setAccessDenied('sleep_duration', true);
  });
  await app.addSample('steps', 500);
});

const HUB_FAULTS = [
  { stateName: 'unreachable', httpStatus: 503, status: 'waiting' },
  { stateName: 'unauthorized', httpStatus: 401, status: 'paused' },
  { stateName: 'banned', httpStatus: 403, status: 'paused' },
  { stateName: 'push-failed', httpStatus: 400, status: 'failed' },
] as const;

for (const { stateName, httpStatus, status } of HUB_FAULTS) {
  captureDashboard(stateName, `dashboard.status.titles.${status}`, async ({ app, hub }) => {
    await app.launchConnected();
    hub.setForcedStatus(httpStatus);
    await app.addSample('steps', 500);
  });
}

captureDashboard('away', 'dashboard.banners.awayFromHome.action', async ({ page, app, hub }) => {
  await app.launchConnected({ baseUrl: getLocalUrl(hub) });
  await page.evaluate(() => devControls.services.networkMonitor.setNetwork('otherWifi'));
  await app.addSample('steps', 500);
});

captureDashboard('storage-full', 'dashboard.banners.storageFailed.title', async ({ page, app }) => {
  await app.launchConnected();
  await page.evaluate(async () => {
    const { metricStore } = await devControls.runtime.waitForContext();
    metricStore.saveState = () => Promise.reject(new Error('No space left on device'));
  });
  await app.addSample('steps', 500);
});

captureDashboard('overwritten', 'dashboard.banners.overwritten.title', async (fixtures) => {
  await fixtures.app.launchConnected({ metricKeys: ['weight'] });
  fixtures.hub.setEntity('sensor.health_weight', '58.2');
  await pressSyncButton(fixtures);
});

captureDashboard('no-data', 'dashboard.card.readFailed', async ({ page, app }) => {
  await app.launchConnected({ hasSamples: false });
  await page.evaluate(() => {
    devControls.services.healthStore.setReadError('heart_rate', 'unknown');
    devControls.services.healthStore.setReadError('sleep_duration', 'deviceLocked');
  });
});

captureDashboard('pulled', 'syncStatus.bothWays', async ({ page, app }) => {
  await app.launchConnected({ isPro: true, metricKeys: ['weight'] });
  await page.evaluate(async (binding) => {
    const { saveBinding } = await devControls.runtime.waitForContext();
    await saveBinding(binding);
    await saveBinding({ ...binding, id: 'lean-mass', metricKey: 'lean_body_mass' });
  }, SCALE_BINDING);
});

captureDashboard('recent-runs', 'dashboard.background.accessOff.title', async (fixtures) => {
  const { page, app } = fixtures;
  await app.launchConnected();
  await pressSyncButton(fixtures);
  await page.evaluate(async () => {
    devControls.setDeviceLocked(true);
    await devControls.runBackgroundTask();
    devControls.setDeviceLocked(false);
    devControls.services.healthStore.setBackgroundAccess(false);
  });
  await page.getByTestId('sync-status-card').click();
});
