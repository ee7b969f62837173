import { setImmediate } from 'node:timers/promises';

import { AppState } from 'react-native';

import { appStateMonitor, showSystemPrompt } from '@/platform/appStateMonitor';

import { mockAppState } from './mockAppState';

let setAppState: ReturnType<typeof mockAppState>;
let reportedStates: boolean[];

beforeEach(() => {
  setAppState = mockAppState('active');
  reportedStates = [];
  appStateMonitor.subscribeToChanges(() => reportedStates.push(appStateMonitor.isInForeground()));
});

/** As on Android, the prompt pauses the app, and its result precedes the resume. */
async function completePrompt() {
  const result = showSystemPrompt(async () => setAppState('background'));
  await setImmediate();
  setAppState('active');
  await result;
}

it('reports leaving and returning, but not the inactive state between them', () => {
  for (const state of ['inactive', 'background', 'active'] as const) setAppState(state);

  expect(reportedStates).toEqual([false, true]);
});

describe('showSystemPrompt', () => {
  it('reports no change for the prompt', async () => {
    await completePrompt();

    expect(reportedStates).toEqual([]);
  });

  it('reports leaving the app after the prompt', async () => {
    await completePrompt();

    setAppState('background');

    expect(reportedStates).toEqual([false]);
  });

  it('opens a prompt that was requested in the background only when the app is active', async () => {
    setAppState('background');
    const stateAtOpening = showSystemPrompt(async () => AppState.currentState);
    await setImmediate();

    setAppState('active');

    expect(await stateAtOpening).toBe('active');
  });
});
