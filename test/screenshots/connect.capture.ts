import type { PlainTranslationKey } from '@/i18n/translation';

import { ADMIN_LOGIN, DEACTIVATED_LOGIN, MFA_LOGIN } from '../../dev/hub/tokens';
import { OnboardingDriver } from '../e2e/support/OnboardingDriver';
import { type CaptureFixtures, captureState, disableTimeouts } from './captureState';

/** Runs `setUpState` on an empty Connect, and captures once the text of `expectedKey` is shown. */
function captureConnectState(
  stateName: string,
  expectedKey: PlainTranslationKey,
  setUpState?: (fixtures: CaptureFixtures & { onboarding: OnboardingDriver }) => Promise<unknown>,
) {
  captureState(`connect-${stateName}`, async (fixtures) => {
    const { page, app, translate, setScrollTarget } = fixtures;
    const onboarding = new OnboardingDriver(page, translate);
    await app.launchApp();
    await onboarding.openConnect();
    await setUpState?.({ ...fixtures, onboarding });
    setScrollTarget(page.getByText(translate(expectedKey), { exact: true }).last());
  });
}

captureConnectState('empty', 'connect.title');

captureConnectState('invalid', 'connect.errors.urlInvalid.title', ({ onboarding }) =>
  onboarding.submitCredentials('home assistant', ''),
);

captureConnectState('testing', 'connect.testing', async ({ page, hub, onboarding }) => {
  hub.holdRequests();
  await disableTimeouts(page);
  await onboarding.submitCredentials(hub.url);
});

captureConnectState('rejected', 'hubError.unauthorized.title', async ({ hub, onboarding }) => {
  await onboarding.submitCredentials(hub.url, 'an-incomplete-token');
  await onboarding.pressButton('connect.showToken');
});

captureConnectState('unreachable', 'hubError.unreachable.title', async ({ hub, onboarding }) => {
  hub.setConnectionDropped(true);
  await onboarding.submitCredentials(hub.url);
});

captureConnectState('proxy-login', 'hubError.proxyLogin.title', async ({ hub, onboarding }) => {
  hub.setRedirect(`${hub.url}/login`);
  await onboarding.submitCredentials(hub.url);
});

captureConnectState('sign-in', 'connect.signIn.passwordNote', ({ onboarding }) =>
  onboarding.pressButton('connect.signIn.select'),
);

captureConnectState(
  'sign-in-rejected',
  'connect.errors.loginRejected.title',
  ({ hub, onboarding }) =>
    onboarding.submitLogin(hub.url, { ...ADMIN_LOGIN, password: 'wrong-password' }),
);

captureConnectState('sign-in-blocked', 'connect.errors.loginBlocked.title', ({ hub, onboarding }) =>
  onboarding.submitLogin(hub.url, DEACTIVATED_LOGIN),
);

captureConnectState('code', 'connect.code.title', ({ hub, onboarding }) =>
  onboarding.submitLogin(hub.url, MFA_LOGIN),
);

captureConnectState(
  'code-rejected',
  'connect.errors.codeRejected.title',
  async ({ hub, onboarding }) => {
    await onboarding.submitLogin(hub.url, MFA_LOGIN);
    await onboarding.submitCode('481516');
  },
);

captureConnectState('headers', 'connect.headers.add', ({ onboarding }) =>
  onboarding.enterHeader('CF-Access-Client-Id', '1a2b3c4d.access'),
);

captureConnectState('headers-invalid', 'connect.headers.add', async ({ hub, onboarding }) => {
  await onboarding.enterHeader('Authorization', '');
  await onboarding.submitCredentials(hub.url);
});

captureConnectState('discard', 'navigation.discard.title', async ({ hub, onboarding }) => {
  await onboarding.getField('connect.urlLabel').fill(hub.url);
  await onboarding.pressButton('common.back');
});

captureState('connect-editing', ({ app }) => app.launchConnected({ path: '/connect' }));
