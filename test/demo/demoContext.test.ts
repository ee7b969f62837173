import { app, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

beforeEach(() => app.startDemoMode());

it('sends all 38 metrics in its first sync run', () => {
  expect(app.getRuns().find(({ trigger }) => trigger === 'launch')).toMatchObject({
    sentCount: 38,
    pendingCount: 0,
  });
});

it('is up to date after its first sync run', () => {
  expect(app.getStatus().code).toBe('upToDate');
});
