import { expect, type Page } from '@playwright/test';

import { ADMIN_LOGIN, ADMIN_TOKEN, MFA_LOGIN, NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import { forwardRemoteUrl, REMOTE_URL } from './support/hubAddresses';
import { onboardingTest as test } from './support/onboardingTest';

const URL_FIELD = 'connect.urlLabel';
const TOKEN_FIELD = 'connect.tokenLabel';
const PASSWORD_FIELD = 'connect.signIn.passwordLabel';
const NEXT_HEADING = 'permissions.title.ios';
const TOKEN_HELP_LINK = { name: 'Open the Security tab' };

function getSavedConnection(page: Page) {
  return page.evaluate(() => devControls.runtime.connectionStore.getState().connection);
}

test.beforeEach(({ onboarding }) => onboarding.openConnect());

test('saves the origin of a pasted page address and the token of a pasted header', async ({
  page,
  context,
  hub,
  onboarding,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Bearer ${ADMIN_TOKEN}\n`);

  await onboarding.getField(URL_FIELD).fill(` ${new URL(hub.url).host}/lovelace/0 `);
  await onboarding.pressButton('connect.paste');
  await expect(onboarding.getField(TOKEN_FIELD)).not.toBeEmpty();
  await onboarding.pressButton('connect.test');

  await expect
    .poll(() => getSavedConnection(page))
    .toMatchObject({ baseUrl: hub.url, token: ADMIN_TOKEN });
});

test('shows the issues of both fields beside them', async ({ onboarding }) => {
  await onboarding.submitCredentials('ftp://127.0.0.1', ' ');

  await expect(onboarding.getFieldError(URL_FIELD)).toContainText('This is not a valid URL');
  await expect(onboarding.getFieldError(TOKEN_FIELD)).toContainText('Enter a token');
});

test('shows a rejected token beside the token', async ({ hub, onboarding }) => {
  await onboarding.submitCredentials(hub.url, 'wrong-token');

  await expect(onboarding.getFieldError(TOKEN_FIELD)).toContainText('Token rejected');
});

test('shows a failure of the hub beside the URL', async ({ hub, onboarding }) => {
  hub.setForcedStatus(403);

  await onboarding.submitCredentials(hub.url);

  await expect(onboarding.getFieldError(URL_FIELD)).toContainText(
    'Your hub has blocked this phone',
  );
});

test('removes the error of a test when a field is edited', async ({ page, hub, onboarding }) => {
  await onboarding.submitCredentials(hub.url, 'wrong-token');
  await onboarding.getFieldError(TOKEN_FIELD).waitFor();

  await onboarding.getField(TOKEN_FIELD).fill(ADMIN_TOKEN);

  await expect(page.getByRole('alert')).toBeHidden();
});

test('connects on a retry after the hub was unreachable', async ({ page, hub, onboarding }) => {
  hub.setConnectionDropped(true);
  await onboarding.submitCredentials(hub.url);
  await page.getByText('Hub unreachable — check network or URL').waitFor();
  hub.setConnectionDropped(false);

  await onboarding.pressButton('common.tryAgain');

  await expect(onboarding.getHeading(NEXT_HEADING)).toBeVisible();
});

test('connects a user who is not an administrator', async ({ hub, onboarding }) => {
  await onboarding.submitCredentials(hub.url, NON_ADMIN_TOKEN);

  await expect(onboarding.getHeading(NEXT_HEADING)).toBeVisible();
});

test('links the token help to the Security tab of the typed hub', async ({
  page,
  hub,
  onboarding,
}) => {
  await onboarding.getField(URL_FIELD).fill(`${hub.url}/lovelace/0`);

  await page.getByRole('link', TOKEN_HELP_LINK).click();

  await expect(page).toHaveURL(`${hub.url}/profile/security`);
});

test('asks for the URL when the token help is opened without one', async ({ page }) => {
  await page.getByRole('link', TOKEN_HELP_LINK).click();

  await expect(page.getByRole('alert')).toContainText('Enter your hub’s URL');
});

test.describe('going back with typed input', () => {
  test.beforeEach(async ({ hub, onboarding }) => {
    await onboarding.getField(URL_FIELD).fill(hub.url);
    await onboarding.pressButton('common.back');
  });

  test('keeps the input when the user cancels', async ({ hub, onboarding }) => {
    await onboarding.pressButton('navigation.discard.cancel');

    await expect(onboarding.getField(URL_FIELD)).toHaveValue(hub.url);
  });

  test('leaves when the user confirms', async ({ onboarding }) => {
    await onboarding.pressButton('navigation.discard.confirm');

    await expect(onboarding.getHeading('welcome.title')).toBeVisible();
  });
});

test.describe('sign-in', () => {
  test('connects with a password', async ({ hub, onboarding }) => {
    await onboarding.submitLogin(hub.url, ADMIN_LOGIN);

    await expect(onboarding.getHeading(NEXT_HEADING)).toBeVisible();
  });

  test('removes the password from the form once connected', async ({ page, hub, onboarding }) => {
    await onboarding.submitLogin(hub.url, ADMIN_LOGIN);
    await onboarding.getHeading(NEXT_HEADING).waitFor();

    await onboarding.pressButton('common.back');
    await onboarding.pressButton('connect.signIn.select');

    await expect(page.locator('[autocomplete="current-password"]')).toBeEmpty();
  });

  test('shows a wrong password beside the password', async ({ hub, onboarding }) => {
    await onboarding.submitLogin(hub.url, { ...ADMIN_LOGIN, password: 'wrong' });

    await expect(onboarding.getFieldError(PASSWORD_FIELD)).toContainText(
      'Wrong user name or password',
    );
  });

  test('connects with the authenticator code after a wrong one', async ({
    page,
    hub,
    onboarding,
  }) => {
    await onboarding.submitLogin(hub.url, MFA_LOGIN);
    await onboarding.submitCode('000000');
    await page.getByText('Wrong code').waitFor();

    await onboarding.submitCode(MFA_LOGIN.code);

    await expect(onboarding.getHeading(NEXT_HEADING)).toBeVisible();
  });

  test('returns to the password when the login has expired', async ({ hub, onboarding }) => {
    await onboarding.submitLogin(hub.url, MFA_LOGIN);
    await onboarding.getHeading('connect.code.title').waitFor();
    hub.expireLogins();

    await onboarding.submitCode(MFA_LOGIN.code);

    await expect(onboarding.getFieldError(PASSWORD_FIELD)).toContainText('The sign-in has expired');
  });
});

test.describe('a custom header', () => {
  test('connects through a proxy that requires it', async ({ page, hub, onboarding }) => {
    await forwardRemoteUrl(page, hub);
    hub.setRequiredHeaders({ 'CF-Access-Client-Id': '1a2b.access' });
    await onboarding.enterHeader('CF-Access-Client-Id', '1a2b.access');

    await onboarding.submitCredentials(REMOTE_URL);

    await expect(onboarding.getHeading(NEXT_HEADING)).toBeVisible();
  });

  test('shows its issue although Advanced was collapsed', async ({ page, onboarding }) => {
    await onboarding.enterHeader('Client Id', '1a2b.access');
    await page.getByRole('button', { name: 'Advanced' }).click();

    await onboarding.submitCredentials(REMOTE_URL);

    await expect(page.getByRole('alert')).toContainText('This is not a header name');
  });
});
