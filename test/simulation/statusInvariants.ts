import assert from 'node:assert/strict';

import { describeStatus } from '@/screens/sync-status/statusText';

import type { SimulationEvent } from './events';
import { SAMPLED_METRIC_KEYS, type SampledMetricKey } from './ReadingModel';
import type { Simulation } from './Simulation';

const UP_TO_DATE_TITLE = 'Your home is up to date';
const UP_TO_DATE_REPLY = 'Synced. Your hub is up to date.';
const LOCKED_NOTICE = 'Unlock your phone so Vitalume can read your health data.';

function getDashboardStatus({ app }: Simulation) {
  return describeStatus(app.getStatus(), app.context.getLocalizer().translate);
}

function listEnabledMetricKeys({ app }: Simulation) {
  return SAMPLED_METRIC_KEYS.filter((metricKey) => app.getSetting(metricKey).pushEnabled);
}

function assertReadingReceived(simulation: Simulation, metricKey: SampledMetricKey) {
  const receivedState = simulation.hub.getReceivedState(metricKey);
  const acceptedStates = simulation.readings.listAcceptedStates(metricKey);
  assert(!simulation.deniedMetricKeys.has(metricKey), `${metricKey} is "Sent" without access`);
  assert(
    receivedState !== undefined && acceptedStates.includes(receivedState),
    `${metricKey} is "Sent" with receivedState=${receivedState}, acceptedStates=${acceptedStates}`,
  );
}

function assertHubHasReading({ hub, readings }: Simulation, metricKey: SampledMetricKey) {
  const state = hub.getState(metricKey);
  const expectedState = readings.getCurrentState(metricKey);
  assert.equal(
    state,
    expectedState,
    `${metricKey} has state=${state}, expectedState=${expectedState}`,
  );
}

/** A metric is "Sent" only when the hub received its current reading. */
export function assertMetricStatusesTrue(simulation: Simulation) {
  const { pushStatuses } = simulation.app.getStatus();
  for (const metricKey of SAMPLED_METRIC_KEYS) {
    if (pushStatuses[metricKey] === 'sent') assertReadingReceived(simulation, metricKey);
  }
}

/** The dashboard is "up to date" only when each enabled metric is sent or has no reading. */
export function assertDashboardTrue(simulation: Simulation) {
  if (getDashboardStatus(simulation).title !== UP_TO_DATE_TITLE) return;
  for (const metricKey of listEnabledMetricKeys(simulation)) {
    const pushStatus = simulation.app.getStatus().pushStatuses[metricKey];
    const hasNoReading =
      !simulation.deniedMetricKeys.has(metricKey) &&
      simulation.readings.listAcceptedStates(metricKey).some((state) => !Number(state));
    assert(
      pushStatus === 'sent' || (pushStatus === 'noData' && hasNoReading),
      `The dashboard is up to date, but ${metricKey} has pushStatus=${pushStatus}`,
    );
  }
}

/** The watch shows a notice exactly when the dashboard names a cause. */
export function assertWatchAgrees(simulation: Simulation) {
  const { title, tone } = getDashboardStatus(simulation);
  const notice = simulation.app.companionBridge.watchSnapshot?.notice;
  const message = `The dashboard has title=${title}, but the watch has notice=${notice}`;
  // The watch reads its own metrics, so it can find the phone locked before a sync run does.
  if (title === UP_TO_DATE_TITLE) assert(notice === null || notice === LOCKED_NOTICE, message);
  if (tone === 'warning' || tone === 'error') assert(notice, message);
}

/** A reply is true of the hub as it is now, and agrees with the dashboard. */
export function assertReplyTrue(simulation: Simulation, event: SimulationEvent) {
  const { app, hub, reply } = simulation;
  if (event.type === 'runPushCommand' && reply?.message.startsWith('Sent')) {
    assertHubHasReading(simulation, event.metricKey);
  }
  if (event.type !== 'runSyncCommand' || !reply) return;

  const { title } = getDashboardStatus(simulation);
  const isUpToDate = reply.message === UP_TO_DATE_REPLY;
  assert.equal(
    isUpToDate,
    title === UP_TO_DATE_TITLE,
    `The dashboard has title=${title}, but the reply has message=${reply.message}`,
  );
  if (!isUpToDate) return;

  const canHubRespond = hub.fault === null || hub.fault === 'everyThirdResponseDropped';
  assert(canHubRespond, `The reply is up to date during fault=${hub.fault}`);
  for (const metricKey of listEnabledMetricKeys(simulation)) {
    assert(!simulation.isDeviceLocked, 'The reply is up to date while the phone is locked');
    if (app.getStatus().pushStatuses[metricKey] === 'sent') {
      assertHubHasReading(simulation, metricKey);
    }
  }
}

/** No surface keeps showing "Syncing" when no run is active. */
export function assertSyncEnded({ app }: Simulation) {
  assert(!app.getStatus().isSyncing, 'The status has isSyncing=true while the engine is idle');
}
