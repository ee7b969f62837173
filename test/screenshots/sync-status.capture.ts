import { getLocalUrl } from '../e2e/support/hubAddresses';
import { type CaptureFixtures, captureState, disableTimeouts } from './captureState';

function runSync({ page }: CaptureFixtures) {
  return page.evaluate(async () =>
    (await devControls.runtime.waitForContext()).engine.runSync('manual'),
  );
}

const FAULTS: Record<string, (fixtures: CaptureFixtures) => unknown> = {
  'server-error': ({ hub }) => hub.setProxyStatus(502),
  unreachable: ({ hub }) => hub.setConnectionDropped(true),
  unauthorized: ({ hub }) => hub.setForcedStatus(401),
  banned: ({ hub }) => hub.setForcedStatus(403),
  conflict: ({ hub }) =>
    hub.setEntity('sensor.health_weight', '58.2', { push_id: 'other-phone.1' }),
  async 'storage-failed'({ page, app }) {
    await app.addSample('steps', 500);
    await page.evaluate(() => {
      devControls.services.keyValueStorage.setItem = () =>
        Promise.reject(new Error('No space left on device'));
      devControls.setAccessDenied('heart_rate', true);
    });
  },
  'proxy-refused': ({ hub }) => hub.setProxyStatus(403),
  'no-access': ({ page }) =>
    page.evaluate(() => {
      devControls.setAccessDenied('steps', true);
      devControls.setAccessDenied('weight', true);
    }),
  skipped: ({ app }) => app.addSample('weight', 708),
  'pro-lost': ({ page }) =>
    page.evaluate(() => {
      devControls.services.billing.ownership = 'revoked';
      return devControls.runtime.refreshEntitlement();
    }),
  'registration-failed': ({ page }) =>
    page.evaluate(async () => {
      const { activityStore } = await devControls.runtime.waitForContext();
      activityStore.setState({ hasBackgroundRegistrationFailed: true });
    }),
};

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  captureState(`sync-status-${faultName}`, async (fixtures) => {
    await fixtures.app.launchConnected({
      isPro: true,
      metricKeys: ['steps', 'weight', 'heart_rate', 'blood_oxygen', 'distance'],
    });
    await injectFault(fixtures);
    await runSync(fixtures);
  });
}

captureState('sync-status-away', async (fixtures) => {
  await fixtures.app.launchConnected({ baseUrl: getLocalUrl(fixtures.hub) });
  await fixtures.page.evaluate(() => devControls.services.networkMonitor.setNetwork('otherWifi'));
  await fixtures.app.addSample('steps', 500);
  await runSync(fixtures);
});

captureState('sync-status-unreadable-data', async ({ page, app }) => {
  await app.launchConnected();
  await page.evaluate(() => {
    for (const key of ['vitalume.bindings', 'vitalume.log.1']) localStorage.setItem(key, '{');
  });
  await app.launchApp();
  await page.getByRole('dialog').waitFor();
});

captureState('sync-check-passing', ({ app }) => app.launchDemo({ path: '/sync-check' }));

captureState('sync-check-timeline', async ({ page, app, translate, setScrollTarget }) => {
  await app.launchDemo({ path: '/sync-check' });
  await disableTimeouts(page);
  await page.context().grantPermissions(['clipboard-write']);
  await page.getByRole('button', { name: translate('syncCheck.diagnostics.copy') }).click();
  setScrollTarget(page.getByText(translate('syncCheck.diagnostics.footnote')));
});

captureState('sync-check-hub', async (fixtures) => {
  await fixtures.app.launchConnected({ path: '/sync-check' });
  fixtures.hub.setConnectionDropped(true);
  await FAULTS['no-access']?.(fixtures);
  await runSync(fixtures);
});

captureState('sync-check-token', async (fixtures) => {
  await fixtures.app.launchConnected({ path: '/sync-check' });
  fixtures.hub.setForcedStatus(401);
  await runSync(fixtures);
});

captureState('sync-check-background', async ({ page, app, setScrollTarget }) => {
  await app.launchConnected();
  await page.evaluate(() => {
    devControls.services.healthStore.setBackgroundAccess(false);
    devControls.services.powerRestrictions.getActiveRestrictions = async () => [
      'batteryOptimization',
    ];
  });
  await page.getByTestId('sync-status-card').click();
  setScrollTarget(page.getByTestId('sync-check-lastBackgroundSync'));
});
