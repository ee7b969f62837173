import { setImmediate } from 'node:timers/promises';

import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { AppRegistry, AppState } from 'react-native';

import { createAndroidScheduler, createIosScheduler } from '@/platform/backgroundScheduler';

jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  AppState: {},
}));

const nativeModule = {
  addListener: jest.fn(),
  beginTask: async () => 7,
  endTask: jest.fn(),
  finishAppRefresh: jest.fn(),
  setPeriodicSync: jest.fn(),
};

async function failTask() {
  throw new Error('The task failed');
}

function runWorker() {
  const registrations = new Map(jest.mocked(AppRegistry.registerHeadlessTask).mock.calls);
  return registrations.get('PeriodicSync')()({});
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'background';
});

describe('runProtected', () => {
  it('keeps the native task while its task is pending', async () => {
    void createIosScheduler(nativeModule).runProtected(() => new Promise(() => {}));
    await setImmediate();

    expect(nativeModule.endTask).not.toHaveBeenCalled();
  });

  it('ends the native task when its task rejects', async () => {
    await expect(createIosScheduler(nativeModule).runProtected(failTask)).rejects.toThrow(
      'The task failed',
    );

    expect(nativeModule.endTask).toHaveBeenCalledWith(7);
  });
});

describe('iOS', () => {
  it.each([
    [true, registerTaskAsync],
    [false, unregisterTaskAsync],
  ])(
    'applies setEnabled(%s) to the processing task and the app refresh task',
    async (isEnabled, libraryFunction) => {
      await createIosScheduler(nativeModule).setEnabled(isEnabled);

      expect(libraryFunction).toHaveBeenCalledTimes(1);
      expect(nativeModule.setPeriodicSync).toHaveBeenCalledWith(isEnabled);
    },
  );

  it.each([
    [true, async () => {}],
    [false, failTask],
  ])('finishes an app refresh with the result %s of its task', async (isSuccessful, task) => {
    createIosScheduler(nativeModule).defineTask(task);
    const [, emitAppRefresh] = nativeModule.addListener.mock.lastCall;

    emitAppRefresh();
    await setImmediate();

    expect(nativeModule.finishAppRefresh).toHaveBeenCalledWith(isSuccessful);
  });
});

describe('Android', () => {
  it('schedules only its own worker', async () => {
    await createAndroidScheduler(nativeModule).setEnabled(true);

    expect(nativeModule.setPeriodicSync).toHaveBeenCalledWith(true);
    expect(registerTaskAsync).not.toHaveBeenCalled();
  });

  it.each([
    [1, 'background'],
    [0, 'active'],
  ] as const)('runs the task %d times when the app state is %s', async (expectedCount, state) => {
    const task = jest.fn();
    createAndroidScheduler(nativeModule).defineTask(task);
    AppState.currentState = state;

    await runWorker();

    expect(task).toHaveBeenCalledTimes(expectedCount);
  });

  it('resolves a failed headless task, which React Native would otherwise not finish', async () => {
    createAndroidScheduler(nativeModule).defineTask(failTask);

    await expect(runWorker()).resolves.toBeUndefined();
  });
});
