import type { MetricKey } from '@/metrics/catalog';
import { findPushConflict, type PushConflict } from '@/sync/entityRules';
import type { SyncContext } from '@/sync/syncContext';

/** Why a push could overwrite another integration's entity. */
export type OverwriteRisk = 'foreign' | 'unchecked';

export interface EntityIdSubmission {
  metricKey: MetricKey;
  /** An output of `entityIdSchema`. */
  entityId: string;
  isOverwriteConfirmed: boolean;
}

type SubmissionResult =
  | { status: 'saved' }
  | { status: 'conflict'; conflict: PushConflict }
  | { status: 'needsConfirmation'; risk: OverwriteRisk };

async function findOverwriteRisk(
  context: SyncContext,
  entityId: string,
): Promise<OverwriteRisk | null> {
  try {
    return (await context.household.getEntityAvailability(entityId)) === 'free' ? null : 'foreign';
  } catch {
    return 'unchecked';
  }
}

/** Saves the entity ID unless it conflicts or needs a confirmation. Rejects when storage fails. */
export async function submitEntityId(
  context: SyncContext,
  { metricKey, entityId, isOverwriteConfirmed }: EntityIdSubmission,
): Promise<SubmissionResult> {
  if (entityId === context.metricStore.getState().entityIds[metricKey]) {
    return { status: 'saved' };
  }

  // A conflicting ID is refused below whatever the user answers, so it raises no question.
  if (!isOverwriteConfirmed && !findPushConflict(context, metricKey, entityId)) {
    const risk = await findOverwriteRisk(context, entityId);
    if (risk) return { status: 'needsConfirmation', risk };
  }

  const conflict = await context.household.setEntityId(metricKey, entityId);
  return conflict ? { status: 'conflict', conflict } : { status: 'saved' };
}
