import type { PlainTranslationKey } from '@/i18n/translation';
import { FREE_METRICS } from '@/metrics/catalog';

import { OnboardingDriver } from '../e2e/support/OnboardingDriver';
import { type CaptureFixtures, captureState } from './captureState';

type OnboardingFixtures = CaptureFixtures & { onboarding: OnboardingDriver };

/** Runs `reachState` from Welcome, and captures once the text of `expectedKey` is shown. */
function captureFromWelcome(
  stateName: string,
  expectedKey: PlainTranslationKey,
  reachState?: (fixtures: OnboardingFixtures) => Promise<unknown>,
) {
  captureState(stateName, async (fixtures) => {
    const { page, app, translate } = fixtures;
    await app.launchApp();
    await reachState?.({ ...fixtures, onboarding: new OnboardingDriver(page, translate) });
    await page
      .getByText(translate(expectedKey), { exact: true })
      .filter({ visible: true })
      .first()
      .waitFor();
  });
}

async function answerAccessPrompt({ hub, onboarding }: OnboardingFixtures) {
  await onboarding.openPermissions(hub.url);
  await onboarding.pressButton('permissions.allowAccess');
}

async function openOwnershipQuestion({ hub, onboarding }: OnboardingFixtures) {
  for (const suffix of [...FREE_METRICS.map(({ key }) => key), 'distance', 'anna_steps']) {
    hub.setEntity(`sensor.health_${suffix}`, '1');
  }
  await onboarding.openPermissions(hub.url);
  await onboarding.allowAccessAndContinue();
}

captureFromWelcome('welcome', 'welcome.tryDemo');

captureFromWelcome('welcome-reminder', 'welcome.disclaimerRequired', ({ onboarding }) =>
  onboarding.pressButton('welcome.tryDemo'),
);

captureFromWelcome('welcome-accepted', 'welcome.tryDemo', ({ onboarding }) =>
  onboarding.acceptDisclaimer(),
);

captureFromWelcome('permissions', 'permissions.title', ({ hub, onboarding }) =>
  onboarding.openPermissions(hub.url),
);

captureFromWelcome('permissions-granted', 'permissions.statuses.granted', answerAccessPrompt);

captureFromWelcome('permissions-partly-denied', 'common.noAccess', async (fixtures) => {
  await fixtures.page.evaluate(() => {
    devControls.setAccessDenied('sleep_duration', true);
    devControls.services.healthStore.setBackgroundAccess(false);
  });
  await answerAccessPrompt(fixtures);
});

captureFromWelcome('permissions-undisclosed', 'permissions.undisclosedNote', async (fixtures) => {
  await fixtures.page.evaluate(() =>
    devControls.services.healthStore.setReadAccessDisclosed(false),
  );
  await answerAccessPrompt(fixtures);
});

for (const availability of ['missing', 'outdated'] as const) {
  captureFromWelcome(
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

captureFromWelcome('household-check-failed', 'permissions.hubCheckFailed', async (fixtures) => {
  await answerAccessPrompt(fixtures);
  fixtures.hub.setConnectionDropped(true);
  await fixtures.onboarding.pressButton('common.continue');
});

captureFromWelcome('household-question', 'household.question.title', openOwnershipQuestion);

captureFromWelcome('household-name-taken', 'household.nameTaken.title', async (fixtures) => {
  await openOwnershipQuestion(fixtures);
  await fixtures.onboarding.pressButton('household.question.foreign');
  await fixtures.onboarding.submitName('Anna');
});

captureState('household-edit-name', async ({ page, app, translate }) => {
  await app.launchConnected({ path: '/settings/hub' });
  await page.evaluate(async () =>
    (await devControls.runtime.waitForContext()).setPersonName('Anna'),
  );
  await page.getByRole('button', { name: translate('hubSettings.household.name') }).click();
});
