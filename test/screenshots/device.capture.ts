import type { PlainTranslationKey } from '@/i18n/translation';
import { FREE_METRICS } from '@/metrics/catalog';

import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import { OnboardingDriver } from '../e2e/support/OnboardingDriver';
import { type CaptureFixtures, captureState, disableTimeouts } from './captureState';

type Fixtures = CaptureFixtures & { onboarding: OnboardingDriver };

/** Runs `setUpState` from Welcome, and captures with the text of `expectedKey` in view. */
function captureText(
  stateName: string,
  expectedKey: PlainTranslationKey,
  setUpState: (fixtures: Fixtures) => Promise<unknown>,
) {
  captureState(stateName, async (fixtures) => {
    const { page, app, translate, setScrollTarget } = fixtures;
    await app.launchApp();
    await setUpState({ ...fixtures, onboarding: new OnboardingDriver(page, translate) });
    const text = page
      .getByText(translate(expectedKey), { exact: true })
      .filter({ visible: true })
      .first();
    await text.waitFor();
    setScrollTarget(text);
  });
}

async function answerAccessPrompt({ hub, onboarding }: Fixtures) {
  await onboarding.openPermissions(hub.url);
  await onboarding.pressButton('common.continue');
}

/** Sets up a new installation on a hub that still has the previous one's device. */
async function openHouseholdQuestion(
  { page, app, hub, onboarding }: Fixtures,
  token = ADMIN_TOKEN,
) {
  await app.launchConnected({ transport: 'device' });
  await page.evaluate(() => devControls.runtime.disconnectHub());
  await onboarding.openConnect();
  await onboarding.submitCredentials(hub.url, token);
  await onboarding.allowAccessAndContinue();
}

captureText('permissions', 'permissions.title.ios', ({ hub, onboarding }) =>
  onboarding.openPermissions(hub.url),
);

captureText('permissions-granted', 'permissions.statuses.granted', answerAccessPrompt);

captureText('permissions-partly-denied', 'common.noAccess', async (fixtures) => {
  await fixtures.page.evaluate(() => {
    devControls.setAccessDenied('sleep_duration', true);
    devControls.services.healthStore.setBackgroundAccess(false);
  });
  await answerAccessPrompt(fixtures);
});

captureText('permissions-denied', 'permissions.nothingAllowed.title', async (fixtures) => {
  for (const { key } of FREE_METRICS) {
    await fixtures.page.evaluate((metricKey) => devControls.setAccessDenied(metricKey, true), key);
  }
  await answerAccessPrompt(fixtures);
});

captureText('permissions-undisclosed', 'permissions.undisclosedNote', async (fixtures) => {
  await fixtures.page.evaluate(() =>
    devControls.services.healthStore.setReadAccessDisclosed(false),
  );
  await answerAccessPrompt(fixtures);
});

captureText('permissions-battery', 'background.restrictions.title', async (fixtures) => {
  await fixtures.page.evaluate(() => devControls.setPowerRestriction('batteryOptimization', true));
  await answerAccessPrompt(fixtures);
});

for (const availability of ['missing', 'outdated'] as const) {
  captureText(
    `permissions-${availability}`,
    'permissions.continueWithoutAccess',
    async ({ page, hub, onboarding }) => {
      await page.evaluate(
        (value) => devControls.services.healthStore.setAvailability(value),
        availability,
      );
      await onboarding.openPermissions(hub.url);
    },
  );
}

captureText(
  'permissions-cannot-push',
  'permissions.device.cannotPush',
  async ({ page, hub, onboarding, translate }) => {
    await onboarding.openConnect();
    await onboarding.submitCredentials(hub.url, NON_ADMIN_TOKEN);
    await page.getByRole('switch', { name: translate('permissions.device.title') }).click();
  },
);

captureText(
  'permissions-hub-unreachable',
  'hubError.unreachable.title',
  async ({ hub, onboarding }) => {
    await onboarding.openPermissions(hub.url);
    hub.setConnectionDropped(true);
    await onboarding.allowAccessAndContinue();
  },
);

captureText('household-question', 'household.question.title', openHouseholdQuestion);

captureText('household-question-not-administrator', 'household.question.title', (fixtures) =>
  openHouseholdQuestion(fixtures, NON_ADMIN_TOKEN),
);

for (const [stateName, token] of [
  ['household-name', ADMIN_TOKEN],
  ['household-name-not-administrator', NON_ADMIN_TOKEN],
] as const) {
  captureText(stateName, 'household.title', async ({ page, app, translate }) => {
    await app.launchConnected({ path: '/settings/hub', transport: 'device', token });
    await page.getByRole('button', { name: translate('hubSettings.household.name') }).click();
  });
}

captureText('device-added', 'device.isEncrypted', ({ app }) =>
  app.launchConnected({ path: '/settings/hub', transport: 'device' }),
);

captureText('device-not-added', 'device.add', ({ app }) =>
  app.launchConnected({ path: '/settings/hub' }),
);

captureText(
  'device-adding',
  'device.statuses.adding.description',
  async ({ page, app, hub, onboarding }) => {
    await app.launchConnected({ path: '/settings/hub' });
    hub.holdRequests();
    await disableTimeouts(page);
    await onboarding.pressButton('device.add');
  },
);

captureText('device-not-administrator', 'device.notAdministrator', ({ app }) =>
  app.launchConnected({ path: '/settings/hub', transport: 'device', token: NON_ADMIN_TOKEN }),
);

captureText('device-removed', 'device.registerAgain', async ({ app, hub }) => {
  await app.launchConnected({ transport: 'device' });
  hub.removeDevice(String(hub.listDevices()[0]?.id));
  await app.launchApp('/settings/hub');
});

captureText('disconnect-confirmation', 'device.disconnect.title', async ({ app, onboarding }) => {
  await app.launchConnected({ path: '/settings', transport: 'device' });
  await onboarding.pressButton('device.disconnect.action');
});

captureText('disconnect-report', 'device.disconnect.report.title', async ({ page, app }) => {
  await app.launchConnected({ transport: 'device' });
  await page.evaluate(() => devControls.setOffline(true));
  await page.evaluate(() => devControls.runtime.disconnectHub({ removesSensors: true }));
});
