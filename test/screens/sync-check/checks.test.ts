import { type CheckInputs, createChecks } from '@/screens/sync-check/checks';
import { HOUR_MS } from '@/time/durations';

import { app, hub, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

function getChecks(overrides: Partial<CheckInputs> = {}) {
  return createChecks({
    status: app.getStatus(),
    runs: app.getRuns(),
    isBackgroundEnabled: true,
    backgroundAccess: 'granted',
    hasRegistrationFailed: false,
    activeRestrictions: [],
    platformName: 'android',
    now: app.clock.getTime(),
    localizer: app.runtime.localizerStore.getState(),
    ...overrides,
  });
}

function getFailures(overrides?: Partial<CheckInputs>) {
  return getChecks(overrides).filter(({ result }) => result === 'failed');
}

beforeEach(async () => {
  app.addSample('steps', 500);
  app.addSample('weight', 71.4);
  await app.connectHub(['steps', 'weight']);
  app.appState.setForeground(false);
  await app.runSync('backgroundTask');
});

it('passes the six checks after a complete background run', () => {
  expect(getChecks().map(({ result }) => result)).toEqual(Array(6).fill('passed'));
});

it.each([
  ['hub', 'retry', () => hub.setConnectionDropped(true)],
  ['token', 'updateToken', () => hub.setForcedStatus(401)],
  ['healthAccess', 'openHealthSettings', () => app.healthStore.setAccessDenied('steps', true)],
  ['readings', 'openMetric', () => app.addSample('steps', 9_000_000)],
])('fails only %s, with the action %s', async (name, actionName, injectFault) => {
  injectFault();

  await app.runSync();

  expect(getFailures()).toMatchObject([{ name, fix: { actionName } }]);
});

it.each<[string, Partial<CheckInputs>, object]>([
  ['background', { isBackgroundEnabled: false }, { type: 'enableBackgroundSync' }],
  ['background', { backgroundAccess: 'denied' }, { actionName: 'openHealthSettings' }],
  ['background', { hasRegistrationFailed: true }, { type: 'openPowerSettings' }],
  ['battery', { activeRestrictions: ['unusedApp'] }, { restriction: 'unusedApp' }],
])('fails only %s for %j', (name, overrides, fix) => {
  expect(getFailures(overrides)).toMatchObject([{ name, fix }]);
});

it('offers no fix where the phone has no background reads', () => {
  const check = getChecks({ backgroundAccess: 'unsupported' }).find(
    ({ name }) => name === 'background',
  );

  expect(check).toEqual({
    name: 'background',
    result: 'unknown',
    detail: 'This phone shares health data only while Vitalume is open.',
  });
});

it('reports denied access also while the hub is unreachable', async () => {
  hub.setConnectionDropped(true);
  app.healthStore.setAccessDenied('steps', true);

  await app.runSync();

  expect(getFailures().map(({ name }) => name)).toEqual(['hub', 'healthAccess']);
});

it('does not pass the token while the hub is unreachable', async () => {
  hub.setConnectionDropped(true);

  await app.runSync();

  expect(getChecks().find(({ name }) => name === 'token')?.result).toBe('unknown');
});

it('fails the last background sync after 13 hours without one', () => {
  expect(getFailures({ now: app.clock.getTime() + 13 * HOUR_MS })).toMatchObject([
    { name: 'lastBackgroundSync', fix: { restriction: 'batteryOptimization' } },
  ]);
});
