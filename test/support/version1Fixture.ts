import storedVersion1 from '../fixtures/storedVersion1.json';
import type { FakeStorage } from './FakeStorage';
import type { TestApp } from './TestApp';

function replaceItems(storage: FakeStorage, valuesByKey: object) {
  storage.items.clear();
  for (const [key, value] of Object.entries(valuesByKey)) {
    storage.items.set(key, JSON.stringify(value));
  }
}

/** Relaunches `app` over the data that version 1.0.0 stored, with its hub at `baseUrl`. */
export async function launchWithVersion1Data(app: TestApp, baseUrl = app.hub.url) {
  const keychain = structuredClone(storedVersion1.keychain);
  keychain['vitalume.connection'].state.connection.baseUrl = baseUrl;
  await app.context.stopContext();
  replaceItems(app.keyValueStorage, storedVersion1.asyncStorage);
  replaceItems(app.secureStorage, keychain);
  app.billing.ownership = 'owned';
  app.clock.advanceTime(storedVersion1.recordedAt - app.clock.getTime());
  await app.relaunchApp();
}
