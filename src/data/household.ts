import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { HubError } from '@/hub/HubError';
import type { MetricKey } from '@/metrics/catalog';
import { findPushConflict, type PushConflict } from '@/sync/entityRules';
import type { ExistingEntities } from '@/sync/existingEntities';
import type { SyncContext } from '@/sync/syncContext';

import { useContextQuery, useRuntime, useSyncContext } from './runtime';

export type NameConflict =
  PushConflict | { code: 'existingEntities'; existingEntities: ExistingEntities };

/** Why a push to an edited ID could overwrite another entity, which the user can accept. */
export type ConfirmationReason = 'foreign' | 'unchecked';

export type EntityIdConflict =
  | PushConflict
  | { code: 'entityReserved' }
  | { code: 'needsConfirmation'; reason: ConfirmationReason };

export interface EntityIdSubmission {
  metricKey: MetricKey;
  /** An output of `entityIdSchema`. */
  entityId: string;
  isConfirmed: boolean;
}

export function usePersonName(): string | null {
  return useStore(useSyncContext().metricStore, (state) => state.personName);
}

/** Returns false when a device's sensors would have to be renamed by a user who cannot do that. */
export function useCanRenameEntities(): boolean {
  const { mode } = useSyncContext();
  return useStore(
    useRuntime().connectionStore,
    ({ connection }) => mode === 'demo' || !connection?.device || connection.isAdministrator,
  );
}

/** Queries what the hub has under the saved name that is not this installation's. */
export function useExistingEntities(isEnabled: boolean): UseQueryResult<ExistingEntities | null> {
  const { household } = useSyncContext();
  const personName = usePersonName();
  return useContextQuery({
    queryKey: ['existingEntities'],
    queryFn: () => household.findExistingEntities(personName),
    enabled: isEnabled,
    staleTime: 0,
  });
}

/** Returns the action behind "They're mine". It rejects with `HubError`. */
export function useClaimEntities(): () => Promise<void> {
  return useSyncContext().household.claimEntities;
}

/** Returns a function that saves the name, or resolves with the reason why it did not. */
export function useSavePersonName(): (
  personName: string | null,
  isClaimed: boolean,
) => Promise<NameConflict | null> {
  const { household, mode } = useSyncContext();
  return async (personName, isClaimed) => {
    // Setup looks for existing entities when it completes.
    if (!isClaimed && mode !== 'setup') {
      const existingEntities = await household.findExistingEntities(personName);
      if (existingEntities) return { code: 'existingEntities', existingEntities };
    }
    return household.setPersonName(personName, isClaimed);
  };
}

async function findHubConflict(
  { household, hub }: SyncContext,
  entityId: string,
): Promise<EntityIdConflict | null> {
  try {
    const availability = await household.getEntityAvailability(entityId);
    if (availability === 'reserved') return { code: 'entityReserved' };
    return availability === 'free' ? null : { code: 'needsConfirmation', reason: 'foreign' };
  } catch (error) {
    // A device's sensor is renamed on the hub, so only a REST state's ID can change without it.
    if (hub.deviceManager?.hasDevice() || !(error instanceof HubError)) throw error;
    return { code: 'needsConfirmation', reason: 'unchecked' };
  }
}

/** Saves the entity ID, or resolves with the reason why it did not. */
export async function submitEntityId(
  context: SyncContext,
  { metricKey, entityId, isConfirmed }: EntityIdSubmission,
): Promise<EntityIdConflict | null> {
  if (entityId === context.metricStore.getState().entityIds[metricKey]) return null;
  const conflict =
    findPushConflict(context, metricKey, entityId) ??
    (isConfirmed ? null : await findHubConflict(context, entityId));
  return conflict ?? context.household.setEntityId(metricKey, entityId);
}

export function useSubmitEntityId(): (
  submission: EntityIdSubmission,
) => Promise<EntityIdConflict | null> {
  const context = useSyncContext();
  return (submission) => submitEntityId(context, submission);
}
