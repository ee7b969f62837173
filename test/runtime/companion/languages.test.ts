import { getPublishedSnapshot, runCommand } from '../../commands/commandFixture';
import { METRIC_LOCALE } from '../../support/TestApp';
import { app } from '../../support/testAppFixture';

// The pseudo-language "xx" is English in upper case.
jest.mock('@/i18n/languages', () => {
  const actual = jest.requireActual('@/i18n/languages');
  const { en } = actual.LANGUAGES;
  const messages = JSON.parse(JSON.stringify(en.messages), (_key, value) =>
    typeof value === 'string' ? value.toUpperCase() : value,
  );
  return { ...actual, LANGUAGES: { en, xx: { ...en, messages } }, LANGUAGE_CODES: ['en', 'xx'] };
});

beforeEach(async () => {
  app.locales = [{ ...METRIC_LOCALE, languageTag: 'xx-US', languageCode: 'xx' }];
  await app.relaunchApp();
  await app.connectHub(['steps']);
  await app.runtime.preferenceStore.commitChange(() => ({ language: 'en' }));
});

it('replies to Siri in the system language', async () => {
  expect((await runCommand({ name: 'runSync' })).message).toBe('SYNCED. YOUR HUB IS UP TO DATE.');
});

it('publishes the catalog in the system language', () => {
  expect(app.companionBridge.catalog?.metrics[0]?.title).toBe('STEPS');
});

it('replies to the run button in the app language', async () => {
  const { message } = await app.runtime.runCommand({ name: 'runSync' });

  expect(message).toBe('Synced. Your hub is up to date.');
});

it('publishes the watch snapshot in the app language', async () => {
  expect((await getPublishedSnapshot())?.labels.syncNow).toBe('Sync now');
});
