import { test } from './fixtures';
import { OnboardingDriver } from './OnboardingDriver';

/** Adds an `onboarding` fixture, which starts on Welcome in a fresh installation. */
export const onboardingTest = test.extend<{ onboarding: OnboardingDriver }>({
  async onboarding({ page, app }, provideFixture) {
    await app.launchApp();
    await provideFixture(new OnboardingDriver(page));
  },
});
