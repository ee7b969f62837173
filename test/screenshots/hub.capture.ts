import { addRemoteAddress, getLocalUrl, REMOTE_URL } from '../e2e/support/hubAddresses';
import { type CaptureFixtures, captureState } from './captureState';

/** Like `captureState`, starting on the Hub page of a hub with a plain http address. */
function captureHubState(
  stateName: string,
  setUpState: (fixtures: CaptureFixtures) => Promise<unknown>,
) {
  captureState(stateName, async (fixtures) => {
    await fixtures.app.launchConnected({
      path: '/settings/hub',
      baseUrl: getLocalUrl(fixtures.hub),
    });
    await setUpState(fixtures);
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
  await page.getByRole('button', { name: translate('syncStatus.actions.updateToken') }).waitFor();
});

captureHubState('hub-away-from-home', async ({ page, translate }) => {
  await page.evaluate(() => devControls.services.networkMonitor.setNetwork('otherWifi'));
  await page.getByText(translate('syncStatus.hubCauses.awayFromHome.hint')).waitFor();
});

captureHubState('hub-remote-in-use', async ({ page, app, hub, setScrollTarget }) => {
  await page.evaluate(() => devControls.services.networkMonitor.setNetwork('cellular'));
  await addRemoteAddress(page, hub, [{ name: 'CF-Access-Client-Id', value: '1a2b3c4d.access' }]);
  await app.waitUntilIdle();
  setScrollTarget(page.getByRole('button', { name: REMOTE_URL }));
});

captureHubState('hub-paused-by-demo', async ({ page, translate }) => {
  await page.evaluate(() => devControls.runtime.setDemoMode(true));
  await page.getByText(translate('hubSettings.demoNote')).waitFor();
});

captureHubState('hub-home-networks', async ({ page, translate, setScrollTarget }) => {
  await page.evaluate(() => devControls.services.networkMonitor.setNetwork('otherWifi'));
  setScrollTarget(page.getByText(translate('hubSettings.networks.note')));
});

captureHubState('hub-remove-address', async ({ page, hub, translate }) => {
  await addRemoteAddress(page, hub);
  await page
    .getByRole('button', { name: translate('hubSettings.addresses.remote.remove') })
    .click();
  await page.getByText(translate('hubSettings.addresses.removal.title')).waitFor();
});
