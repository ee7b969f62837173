import { globalAgent } from 'node:http';

import { AppRegistry, Platform } from 'react-native';

import { systemClock } from '@/time/clock';

import { app, setUpTestApp } from '../support/testAppFixture';
import { mockAppState } from './mockAppState';
import { mockExpoModules } from './mockNativeModules';

setUpTestApp();

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

const startTimer = jest.spyOn(systemClock, 'startTimer');

// The entry's runtime cannot be stopped, and its midnight timer would keep Jest running.
afterAll(() => startTimer.mock.results.forEach(({ value: cancelTimer }) => cancelTimer()));

/** Loads index.tsx as the OS does for a background task, with the stored data of a connected app. */
async function launchInBackground() {
  await app.connectHub(['weight']);
  const asyncStorage = jest.requireMock('@react-native-async-storage/async-storage');
  await asyncStorage.multiSet([...app.keyValueStorage.items]);
  for (const [key, value] of app.secureStorage.items) {
    await mockExpoModules.ExpoSecureStore.setValueWithKeyAsync(value, key);
  }
  mockAppState('background');
  // Loading the entry can block for longer than the fake hub keeps an idle connection open.
  globalAgent.destroy();
  // Metro implements require.context, and Jest does not. A background launch loads no route.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = jest.fn();
  jest.requireActual('../../index');
  delete requirePrototype.context;
}

async function runPeriodicTask() {
  if (Platform.OS === 'android') {
    await new Map(registerHeadlessTask.mock.calls).get('PeriodicSync')()({});
    return;
  }
  const { addListener, finishAppRefresh } = mockExpoModules.BackgroundSync;
  await new Promise((resolve) => {
    finishAppRefresh.mockImplementation(resolve);
    new Map(addListener.mock.calls).get('onAppRefresh')();
  });
}

it('sends a weight from the health store to the hub without mounting a screen or a push token', async () => {
  await launchInBackground();

  await runPeriodicTask();

  expect(app.getHubState('weight')).toBe('71.4');
  expect(mockExpoModules.ExpoPushTokenManager.getDevicePushTokenAsync).not.toHaveBeenCalled();
});
