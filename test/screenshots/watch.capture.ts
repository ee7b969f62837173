import type { WatchStatus } from '@/commands/CompanionBridge';

import { type CaptureFixtures, captureState, disableTimeouts } from './captureState';

const PATH = '/settings/watch';

async function openWatchScreen({ page, app, translate }: CaptureFixtures) {
  await app.launchConnected({ path: PATH });
  await page.getByText(translate('watch.status.connected')).waitFor();
}

function pressSyncNow({ page, translate }: CaptureFixtures) {
  return page.getByRole('button', { name: translate('common.syncNow') }).click();
}

function capturePairingState(stateName: string, status: WatchStatus) {
  captureState(stateName, async (fixtures) => {
    await openWatchScreen(fixtures);
    await fixtures.page.evaluate((watchStatus) => {
      devControls.services.companionBridge.watchStatus = watchStatus;
    }, status);
    await fixtures.page.getByText(fixtures.translate(`watch.status.${status}`)).waitFor();
  });
}

captureState('watch-values', openWatchScreen);
capturePairingState('watch-not-paired', 'notPaired');
capturePairingState('watch-app-not-installed', 'appNotInstalled');

captureState('watch-before-first-snapshot', async (fixtures) => {
  await openWatchScreen(fixtures);
  await fixtures.page.evaluate(() => devControls.runtime.watchSnapshotStore.setState(null));
});

captureState('watch-syncing', async (fixtures) => {
  await openWatchScreen(fixtures);
  await disableTimeouts(fixtures.page);
  fixtures.hub.holdRequests();
  await pressSyncNow(fixtures);
});

captureState('watch-phone-locked', async (fixtures) => {
  await openWatchScreen(fixtures);
  await fixtures.page.evaluate(() => devControls.setDeviceLocked(true));
  await pressSyncNow(fixtures);
  await fixtures.page.getByText(fixtures.translate('replies.errors.deviceLocked')).waitFor();
});

captureState('watch-phone-unreachable', async (fixtures) => {
  await openWatchScreen(fixtures);
  await fixtures.page.getByTestId('dev-panel-handle').click();
  await fixtures.page.getByRole('switch', { name: 'Phone out of range' }).click();
  fixtures.setScrollTarget(fixtures.page.getByLabel(fixtures.translate('watch.preview')).last());
});

captureState('watch-no-readings', async ({ page, app, translate }) => {
  await app.launchConnected({ path: PATH, hasSamples: false });
  await page.evaluate(() => devControls.setAccessDenied('heart_rate', true));
  await page.getByText(translate('watch.allowAccess')).waitFor();
});

captureState('watch-selection-full', async (fixtures) => {
  const { page, translate } = fixtures;
  await openWatchScreen(fixtures);
  await disableTimeouts(page);
  await page.getByRole('checkbox', { name: translate('metric.names.floors_climbed') }).click();
  await page.getByText(translate('watch.selectionFull')).waitFor();
});

captureState('watch-demo', async ({ page, app, translate }) => {
  await app.launchDemo({ path: PATH });
  await page.getByText(translate('watch.face.lastPush')).waitFor();
});
