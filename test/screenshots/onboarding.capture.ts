import type { PlainTranslationKey } from '@/i18n/translation';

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

captureFromWelcome('welcome', 'welcome.tryDemo');

captureFromWelcome('welcome-reminder', 'welcome.disclaimerRequired', ({ onboarding }) =>
  onboarding.pressButton('welcome.tryDemo'),
);

captureFromWelcome('welcome-accepted', 'welcome.tryDemo', ({ onboarding }) =>
  onboarding.acceptDisclaimer(),
);
