import type { EntityState } from '@/hub/entityState';
import { HubError } from '@/hub/HubError';
import type { Binding, NumericState, PullCandidate } from '@/stores/bindingStore';

import { updateUneditedBinding } from './bindingEdits';
import { pairBloodPressure } from './pairBloodPressure';
import { parseNumericState } from './parseNumericState';
import type { PullRun } from './pullBindings';

/** Bounds the health store writes of one pull from a sensor that changes every few seconds. */
const MAX_HISTORY_ROW_COUNT = 500;

/** Returns the binding's unprocessed values, oldest first, or null when the hub lacks an entity. */
export async function fetchCandidates(
  run: PullRun,
  binding: Binding,
): Promise<PullCandidate[] | null> {
  const { entityId, diastolicEntityId, cursor } = binding;
  const primaryStates = await fetchNewStates(run, binding, entityId, cursor?.primary.changedAt);
  if (!primaryStates) return null;
  if (diastolicEntityId === null) {
    return primaryStates.map((primary) => ({ primary, diastolic: null }));
  }

  const diastolicStates = await fetchNewStates(
    run,
    binding,
    diastolicEntityId,
    cursor?.diastolic?.changedAt,
  );
  return diastolicStates && pairBloodPressure(primaryStates, diastolicStates, cursor);
}

async function fetchNewStates(
  run: PullRun,
  binding: Binding,
  entityId: string,
  cursorTime: number | undefined,
): Promise<NumericState[] | null> {
  const entity = await run.hub.client.getState(entityId, run.signal);
  if (!entity) return null;
  if (entity.lastChangedAt === cursorTime) return [];

  const startTime = cursorTime ?? binding.historyStartTime;
  // The start is exclusive, and the current state has not been processed yet.
  if (startTime === null) {
    updateUneditedBinding(run, binding, { historyStartTime: entity.lastChangedAt - 1 });
  }

  const history = startTime === null ? [] : await fetchHistory(run, entity, startTime);
  return [...history, entity].map(parseNumericState).filter((state) => state !== null);
}

/** Returns the rows strictly between `startTime` and the entity's current state. */
async function fetchHistory(
  run: PullRun,
  { entityId, lastChangedAt: endTime }: EntityState,
  startTime: number,
): Promise<EntityState[]> {
  if (endTime <= startTime + 1) return [];
  const rows = await run.hub.client
    .getHistory(entityId, { startTime, endTime }, run.signal)
    .catch((error: unknown) => {
      if (isPermanentFailure(error)) return [];
      throw error;
    });
  return (rows ?? [])
    .filter(({ lastChangedAt }) => lastChangedAt > startTime && lastChangedAt < endTime)
    .slice(-MAX_HISTORY_ROW_COUNT);
}

/**
 * A history request that would fail again must not block the current state. Status 500 is a
 * recorder database error; a restarting hub returns 502 to 504.
 */
function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof HubError &&
    (error.code === 'responseTooLarge' || error.code === 'rejected' || error.httpStatus === 500)
  );
}
