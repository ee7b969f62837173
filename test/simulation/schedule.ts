import assert from 'node:assert/strict';

import type { Transport } from '../support/transports';
import type { SimulationEvent } from './events';
import {
  assertHubHasCurrentReadings,
  assertNoDuplicateEntity,
  assertNoPulledValueInvented,
  assertNoPulledValueLost,
  assertNothingDisclosedToOtherHost,
  assertNoWithheldValueOnHub,
  assertSecretsOnlyInKeychain,
  isRequestForbidden,
} from './invariants';
import { type Simulation, startSimulation } from './Simulation';
import {
  assertDashboardTrue,
  assertMetricStatusesTrue,
  assertReplyTrue,
  assertSyncEnded,
  assertWatchAgrees,
} from './statusInvariants';

async function runStep(simulation: Simulation, event: SimulationEvent) {
  const { app } = simulation;
  const isForbidden = isRequestForbidden(simulation, event);
  app.hub.clearRequests();
  await simulation.applyEvent(event);

  const [request] = app.hub.requests;
  assert(!(isForbidden && request), `Sent a forbidden request with path=${request?.path}`);
  assertNoWithheldValueOnHub(simulation);
  assertNoPulledValueInvented(simulation);
  assertSecretsOnlyInKeychain(simulation);
  assertNoDuplicateEntity(simulation);
  assertNothingDisclosedToOtherHost(simulation);
  if (app.context.mode !== 'connected') return;

  assertSyncEnded(simulation);
  assertMetricStatusesTrue(simulation);
  assertDashboardTrue(simulation);
  assertWatchAgrees(simulation);
  assertReplyTrue(simulation, event);
}

/** Checks the invariants after each of `events`, and that the app recovers once the faults stop. */
export async function runSchedule(transport: Transport, events: SimulationEvent[]) {
  const simulation = await startSimulation(transport);
  try {
    for (const event of events) await runStep(simulation, event);
    await simulation.stopFaults();
    assertHubHasCurrentReadings(simulation);
    assertNoPulledValueInvented(simulation);
    assertNoPulledValueLost(simulation);
    assertNoWithheldValueOnHub(simulation);
  } finally {
    await simulation.app.context.stopContext();
    await simulation.app.hub.close();
  }
}
