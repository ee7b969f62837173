import { forwardRemoteUrl, getLocalUrl, REMOTE_URL } from '../e2e/support/hubAddresses';
import { type CaptureFixtures, captureState } from './captureState';

/** Like `captureState`, starting on the Hub page of a hub with a plain http address. */
function captureHubState(
  stateName: string,
  reachState: (fixtures: CaptureFixtures) => Promise<unknown>,
) {
  captureState(stateName, async (fixtures) => {
    await fixtures.app.launchConnected({
      path: '/settings/hub',
      baseUrl: getLocalUrl(fixtures.hub),
    });
    await reachState(fixtures);
  });
}

captureHubState('hub-connected', ({ page, translate }) =>
  page.getByText(translate('hubSettings.addresses.inUse'), { exact: true }).waitFor(),
);

captureHubState('hub-dashboard-and-household', async ({ page, translate, setScrollTarget }) =>
  setScrollTarget(page.getByText(translate('hubSettings.household.note'))),
);

captureHubState('hub-unauthorized', async ({ page, app, hub, translate }) => {
  hub.setForcedStatus(401);
  await app.addSample('steps', 500);
  await page.getByText(translate('hubSettings.advice.unauthorized')).waitFor();
});

captureHubState('hub-away-from-home', async ({ page, translate }) => {
  await page.evaluate(() => devControls.services.networkMonitor.setNetwork('otherWifi'));
  await page.getByText(translate('hubSettings.advice.awayFromHome')).waitFor();
});

captureHubState('hub-remote-in-use', async ({ page, app, hub }) => {
  await forwardRemoteUrl(page, hub);
  await page.evaluate(() => devControls.services.networkMonitor.setNetwork('cellular'));
  await page.evaluate((url) => devControls.runtime.setRemoteUrl(url), REMOTE_URL);
  await app.waitUntilIdle();
});

captureHubState('hub-paused-by-demo', async ({ page, translate }) => {
  await page.evaluate(() => devControls.runtime.setDemoMode(true));
  await page.getByText(translate('hubSettings.advice.paused')).waitFor();
});

captureHubState('hub-remote-sheet', async ({ page, translate }) => {
  await page.getByRole('button', { name: translate('hubSettings.addresses.addRemote') }).click();
  await page.getByRole('dialog').waitFor();
});

captureHubState('hub-remote-sheet-error', async ({ page, hub, translate }) => {
  await forwardRemoteUrl(page, hub);
  await page.evaluate((url) => devControls.runtime.setRemoteUrl(url), REMOTE_URL);
  await page.getByRole('button', { name: REMOTE_URL }).click();
  await page.getByRole('textbox').fill('http://remote.localhost');
  await page.getByRole('button', { name: translate('hubSettings.remote.submit') }).click();
  await page.getByRole('alert').waitFor();
});

captureHubState('hub-dashboard-copied', async ({ page, translate }) => {
  await page.context().grantPermissions(['clipboard-write']);
  await page.getByRole('button', { name: translate('hubSettings.dashboard.copy') }).click();
  await page.getByRole('dialog').waitFor();
});
