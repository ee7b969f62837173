import { getPublishedSnapshot, runCommand } from '../../commands/commandFixture';
import { METRIC_LOCALE } from '../../support/TestApp';
import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

beforeEach(async () => {
  app.locales = [{ ...METRIC_LOCALE, languageTag: 'de-US', languageCode: 'de' }];
  await app.relaunchApp();
  app.addSample('steps', 500);
  await app.connectHub(['steps']);
  await app.runtime.preferenceStore.commitChange(() => ({ language: 'en' }));
});

it('replies to Siri in the system language', async () => {
  expect((await runCommand({ name: 'runSync' })).message).toBe(
    'Synchronisiert. Dein Hub ist aktuell.',
  );
});

it('publishes the catalog in the system language', () => {
  expect(app.companionBridge.catalog?.metrics[0]?.title).toBe('Schritte');
});

it('replies to the run button in the app language', async () => {
  const { message } = await app.runtime.runCommand({ name: 'runSync' });

  expect(message).toBe('Synced. Your hub is up to date.');
});

it('publishes the watch snapshot in the app language', async () => {
  expect((await getPublishedSnapshot())?.labels.syncNow).toBe('Sync now');
});
