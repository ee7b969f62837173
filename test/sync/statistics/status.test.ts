import { getStatisticsStatus } from '@/sync/statistics/status';

import { app, hub, setUpTestApp } from '../../support/testAppFixture';
import { addSampleAt, removeAdministratorRights, syncAfterDelay } from './statisticsFixture';

setUpTestApp();

function getStatus() {
  const { context } = app;
  return getStatisticsStatus({
    state: context.statisticsStore.getState(),
    progress: context.statistics.progressStore.getState(),
    metricState: context.metricStore.getState(),
    pushedMetrics: context.selectionStore.getState().pushedMetrics,
    syncStatus: app.getStatus(),
    hasSyncFailed: context.statusStore.getState().failureCode !== null,
    isAdministrator: context.isAdministrator(),
  });
}

beforeEach(async () => {
  addSampleAt('steps', 500, '8 09:00');
  await app.connectHub(['steps', 'weight']);
});

it('lists the oldest row of each metric that has one', () => {
  expect(getStatus().metricStatuses).toMatchObject([
    { metricKey: 'steps', kind: 'stored', oldestRowTime: Date.parse('2027-01-08T09:00+01:00') },
    { metricKey: 'weight', kind: 'noData' },
  ]);
});

it.each([
  ['upToDate', 'nothing fails', () => {}],
  ['waiting', 'the hub returns 502', () => hub.setForcedStatus(502)],
  ['interrupted', 'the hub has no recorder', () => hub.setRecorderEnabled(false)],
  ['incomplete', 'a sent metric is denied', () => app.healthStore.setAccessDenied('steps', true)],
  [
    'incomplete',
    'an unsent metric is denied',
    () => app.healthStore.setAccessDenied('weight', true),
  ],
  ['notAdministrator', 'the user is no administrator', removeAdministratorRights],
])('is %s after a sync in which %s', async (expectedCode, _condition, applyCondition) => {
  applyCondition();

  await syncAfterDelay();

  expect(getStatus().summary.code).toBe(expectedCode);
});
