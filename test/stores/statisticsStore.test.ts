import { createStatisticsStore } from '@/stores/statisticsStore';

import storedVersion1 from '../fixtures/storedVersion1.json';
import { FakeStorage } from '../support/FakeStorage';

const KEY = 'vitalume.statistics';

async function loadVersion1State(overrides = {}) {
  const storage = new FakeStorage();
  const state = { ...storedVersion1.asyncStorage[KEY].state, ...overrides };
  await storage.setItem(KEY, JSON.stringify({ version: 1, state }));
  const store = createStatisticsStore(storage);
  return { loadResult: await store.loadState(), state: store.getState() };
}

describe('the state of version 1', () => {
  it('is read whole, also with a code that no longer exists', async () => {
    const { loadResult } = await loadVersion1State({ interruption: 'entityOverwritten' });

    expect(loadResult).toBe('intact');
  });

  it('keeps the range and the last sum of an import', async () => {
    const { state } = await loadVersion1State();

    expect(state.checkpoints.steps).toMatchObject({
      coverageStart: Date.parse('2026-12-10T00:00+01:00'),
      lastRow: { startTime: Date.parse('2027-01-08T12:00+01:00'), sum: 7000 },
    });
  });

  it.each([
    ['was sent', {}, true],
    ['was never sent', { completedRange: null, lastCompletedAt: null }, true],
    ['was turned off', { completedRange: null }, false],
  ])('after history %s with %p has isEnabled=%s', async (_condition, overrides, expected) => {
    const { state } = await loadVersion1State(overrides);

    expect(state.isEnabled).toBe(expected);
  });
});
