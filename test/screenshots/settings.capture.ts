import { getLocalUrl } from '../e2e/support/hubAddresses';
import { captureState } from './captureState';

const path = '/settings';

captureState('settings-connected', async ({ page, app, hub, translate }) => {
  await app.launchConnected({ path, baseUrl: getLocalUrl(hub) });
  await page.getByText(translate('hubSettings.status.ok'), { exact: true }).waitFor();
});

captureState('settings-not-connected', async ({ page, app, translate }) => {
  await app.launchDemo({ path });
  await page.getByText(translate('hubSettings.notConnected')).waitFor();
});

captureState(
  'settings-unauthorized-without-background-access',
  async ({ page, app, hub, translate }) => {
    await app.launchConnected({ path: '/log', baseUrl: getLocalUrl(hub) });
    hub.setForcedStatus(401);
    await page.evaluate(() => devControls.services.healthStore.setBackgroundAccess(false));
    await page.evaluate(() => devControls.runBackgroundTask());
    await page.getByRole('button', { name: translate('common.settings'), exact: true }).click();
    await page.getByText(translate('settings.backgroundSync.accessOff.title')).waitFor();
  },
);

captureState('settings-nothing-to-restore', async ({ page, app, translate, setScrollTarget }) => {
  await app.launchConnected({ path });
  await page.getByRole('button', { name: translate('settings.restorePurchases') }).click();
  setScrollTarget(page.getByText(translate('paywall.notices.nothingToRestore.hint')));
});

captureState('settings-pro-owned', async ({ page, app, translate, setScrollTarget }) => {
  await app.launchConnected({ path, isPro: true });
  setScrollTarget(page.getByRole('button', { name: translate('device.disconnect.action') }));
});

for (const name of ['language', 'units', 'appearance'] as const) {
  captureState(`settings-${name}`, async ({ page, app, translate }) => {
    await app.launchDemo({ path: `/settings/${name}` });
    await page.getByText(translate(`settings.${name}.note`)).waitFor();
  });
}

captureState('settings-about', async ({ page, app, translate }) => {
  await app.launchDemo({ path: '/settings/about' });
  await page.getByText(translate('legal.about.disclaimer')).waitFor();
});

for (const name of ['privacy', 'terms'] as const) {
  captureState(`settings-${name}`, async ({ page, app, translate }) => {
    await app.launchApp(`/${name}`);
    await page.getByText(translate(`legal.${name}.summary`)).waitFor();
  });
}
