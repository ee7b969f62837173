import { app } from '../support/testAppFixture';

async function runManualSync() {
  const result = app.runSync();
  await app.waitUntilIdle();
  return result;
}

beforeEach(() => app.startDemoMode());

it('has nothing to send in its first sync run', () => {
  expect(app.context.statusStore.getState().recentRuns).toMatchObject([
    { trigger: 'foreground', sentCount: 0, pendingCount: 0 },
  ]);
});

it('sends every metric on a manual sync', async () => {
  expect(await runManualSync()).toMatchObject({ sentCount: 38, pendingCount: 0 });
});

it('leaves a disabled metric out of a manual sync', async () => {
  await app.context.disablePush('steps');

  expect(await runManualSync()).toMatchObject({ sentCount: 37 });
});
