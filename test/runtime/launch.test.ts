import { METRIC_LOCALE } from '../support/TestApp';
import { app, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

it('deletes the keychain items of an earlier installation', async () => {
  await app.connectHub();

  app.keyValueStorage.items.clear();
  await app.relaunchApp();

  expect([...app.secureStorage.items.keys()]).toEqual([]);
});

it.each([
  ['us', 'lb'],
  ['uk', 'st'],
  ['metric', 'kg'],
  [null, 'kg'],
] as const)('for the measurement system %s chooses %s', async (measurementSystem, expectedUnit) => {
  app.locales = [{ ...METRIC_LOCALE, measurementSystem }];
  app.keyValueStorage.items.clear();

  await app.relaunchApp();

  expect(app.runtime.preferenceStore.getState().units.weight).toBe(expectedUnit);
});

it("keeps the first units when the phone's measurement system changes", async () => {
  app.locales = [{ ...METRIC_LOCALE, measurementSystem: 'us' }];

  await app.relaunchApp();

  expect(app.runtime.preferenceStore.getState().units.weight).toBe('kg');
});

describe.each(['secureStorage', 'keyValueStorage'] as const)(
  'when %s cannot be read',
  (storageName) => {
    beforeEach(async () => {
      await app.connectHub(['steps']);
      await app.restartProcess();
      app[storageName].canRead = false;
      await app.runtime.waitForContext().catch(() => undefined);
    });

    it('reports a failed load, not a missing connection', () => {
      expect(app.runtime.contextStore.getState()).toEqual({ context: null, hasLoadFailed: true });
    });

    it('syncs with the stored settings once it can be read', async () => {
      app[storageName].canRead = true;
      app.addSample('steps', 500);

      await app.backgroundScheduler.runTask();

      expect(app.getHubState('steps')).toBe('500');
    });
  },
);
