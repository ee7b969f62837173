import { expect, type Locator, type Page } from '@playwright/test';

import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../dev/hub/tokens';
import { onboardingTest as test } from './support/onboardingTest';

const URL_FIELD = 'connect.urlLabel';
const TOKEN_FIELD = 'connect.tokenLabel';
const TOKEN_HELP_LINK = { name: 'Open the Security tab' };

function getFieldError(input: Locator) {
  return input.locator('../..').getByRole('alert');
}

function getSavedConnection(page: Page) {
  return page.evaluate(() => devControls.runtime.connectionStore.getState().connection);
}

test('saves the origin of a pasted page address and the token of a pasted header', async ({
  page,
  context,
  hub,
  onboarding,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await onboarding.openConnect();
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Bearer ${ADMIN_TOKEN}\n`);

  await onboarding.getField(URL_FIELD).fill(` ${new URL(hub.url).host}/lovelace/0 `);
  await onboarding.pressButton('connect.paste');
  await expect(onboarding.getField(TOKEN_FIELD)).not.toBeEmpty();
  await onboarding.pressButton('connect.test');

  await expect
    .poll(() => getSavedConnection(page))
    .toMatchObject({ baseUrl: hub.url, token: ADMIN_TOKEN });
});

test('shows each input error beside its field', async ({ page, hub, onboarding }) => {
  await onboarding.openConnect();

  for (const [kind, url, token, field, expectedError] of [
    ['Local', '', ADMIN_TOKEN, URL_FIELD, 'Enter your hub’s URL'],
    ['Local', 'ftp://127.0.0.1', ADMIN_TOKEN, URL_FIELD, 'This is not a valid URL'],
    ['Remote cloud', hub.url, ADMIN_TOKEN, URL_FIELD, 'Remote cloud needs https'],
    ['Local', hub.url, ' ', TOKEN_FIELD, 'Enter a token'],
    ['Local', hub.url, 'eyJhbGci•••', TOKEN_FIELD, 'This token has invalid characters'],
    ['Local', hub.url, 'wrong-token', TOKEN_FIELD, 'Token rejected'],
    ['Local', hub.url, NON_ADMIN_TOKEN, TOKEN_FIELD, 'This token needs an administrator account'],
  ] as const) {
    await page.getByRole('radio', { name: kind }).click();
    await onboarding.submitCredentials(url, token);

    await expect(getFieldError(onboarding.getField(field))).toContainText(expectedError);
    await expect(page.getByRole('alert')).toHaveCount(1);
  }
});

test('shows each hub fault beside the URL, and connects on a retry', async ({
  hub,
  onboarding,
}) => {
  await onboarding.openConnect();

  for (const [fault, expectedError] of [
    [403, 'Your hub has blocked this phone'],
    [400, 'Your hub does not trust its reverse proxy'],
    [503, 'Your hub is not ready'],
    ['loginPage', 'This address is not a Home Assistant hub'],
    ['droppedConnection', 'Hub unreachable — check network or URL'],
  ] as const) {
    hub.setForcedStatus(typeof fault === 'number' ? fault : null);
    hub.setLoginPage(fault === 'loginPage');
    hub.setConnectionDropped(fault === 'droppedConnection');
    await onboarding.submitCredentials(hub.url);

    await expect(getFieldError(onboarding.getField(URL_FIELD))).toContainText(expectedError);
  }
  hub.setConnectionDropped(false);
  await onboarding.pressButton('common.tryAgain');

  await expect(onboarding.getHeading('permissions.title')).toBeVisible();
});

test('links the token help to the Security tab of the typed hub', async ({
  page,
  hub,
  onboarding,
}) => {
  await onboarding.openConnect();
  await onboarding.getField(URL_FIELD).fill(`${hub.url}/lovelace/0`);

  await page.getByRole('link', TOKEN_HELP_LINK).click();

  await expect(page).toHaveURL(`${hub.url}/profile/security`);
});

test('shows the missing URL error of the token help link until a URL is typed', async ({
  page,
  onboarding,
}) => {
  await onboarding.openConnect();

  await page.getByRole('link', TOKEN_HELP_LINK).click();

  await expect(page.getByRole('alert')).toContainText('Enter your hub’s URL');
  await expect(onboarding.getField(URL_FIELD)).toBeFocused();

  await page.keyboard.insertText('homeassistant.local');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('asks before it discards typed input', async ({ hub, onboarding }) => {
  await onboarding.openConnect();
  await onboarding.getField(URL_FIELD).fill(hub.url);

  await onboarding.pressButton('common.back');
  await onboarding.pressButton('connect.discard.cancel');
  await expect(onboarding.getField(URL_FIELD)).toHaveValue(hub.url);

  await onboarding.pressButton('common.back');
  await onboarding.pressButton('connect.discard.confirm');
  await expect(onboarding.getHeading('welcome.title')).toBeVisible();
});

test('replaces the token of a saved connection and returns to the dashboard', async ({
  page,
  app,
  hub,
  onboarding,
}) => {
  await app.launchConnected({ path: '/connect?focus=token' });
  await expect(onboarding.getField(URL_FIELD)).toHaveValue(hub.url);
  await expect(onboarding.getField(TOKEN_FIELD)).toBeFocused();
  await expect(onboarding.getField(TOKEN_FIELD)).toBeEmpty();

  await page.keyboard.insertText(ADMIN_TOKEN);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
});
