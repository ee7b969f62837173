import { ADMIN_TOKEN } from '../../dev/hub/tokens';
import { OnboardingDriver } from '../e2e/support/OnboardingDriver';
import { type CaptureFixtures, captureState } from './captureState';

captureState('notification-offer', async ({ page, app, translate }) => {
  await app.launchConnected();
  await page.getByText(translate('background.offer.title')).waitFor();
});

captureState('notification-blocked', async ({ page, app, translate, setScrollTarget }) => {
  await app.launchConnected({ path: '/settings' });
  await page.evaluate(() => devControls.setNotificationPermission('denied'));
  await page.getByRole('switch', { name: translate('background.setting.title') }).click();
  setScrollTarget(page.getByText(translate('common.openSettings')));
});

async function openBatteryStep({ page, app, hub, translate, setScrollTarget }: CaptureFixtures) {
  await app.launchApp();
  await app.acceptDisclaimer();
  const credentials = { kind: 'local', baseUrl: hub.url, token: ADMIN_TOKEN } as const;
  await page.evaluate((input) => devControls.runtime.connectHub(input), credentials);
  await app.launchApp('/permissions');
  await page.evaluate(() => {
    devControls.setPowerRestriction('batteryOptimization', true);
    devControls.setPowerRestriction('unusedApp', true);
  });
  await new OnboardingDriver(page, translate).pressButton('common.continue');
  await page.getByText(translate('background.restrictions.unusedApp.steps')).waitFor();
  setScrollTarget(page.getByText(translate('background.restrictions.description')));
}

captureState('setup-battery', openBatteryStep);

captureState('setup-battery-partly-done', async (fixtures) => {
  await openBatteryStep(fixtures);
  await fixtures.page.evaluate(() => devControls.setPowerRestriction('batteryOptimization', false));
});
