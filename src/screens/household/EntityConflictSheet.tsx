import { type ReactElement, useMemo } from 'react';

import { useDevice } from '@/data/device';
import { useClaimEntities, useExistingEntities } from '@/data/household';
import { useSyncStatusValue } from '@/data/syncStatus';

import { HouseholdSheet } from './HouseholdSheet';

interface EntityConflictSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Resolves the sync status in which a push is held because its entity is another installation's. */
export function EntityConflictSheet({
  isVisible,
  onClose,
}: EntityConflictSheetProps): ReactElement {
  const usesDevice = useDevice().status !== 'notAdded';
  const claimEntities = useClaimEntities();
  const entityId = useSyncStatusValue((status) => status.conflictingEntityId);
  const { data: hubEntities } = useExistingEntities(isVisible);
  // Shown until the hub has listed everything, and when it cannot be reached.
  const knownEntities = useMemo(
    () => ({ entityIds: entityId ? [entityId] : [], deviceName: null, blockedEntityIds: [] }),
    [entityId],
  );

  async function resolveConflict(isClaimed: boolean): Promise<void> {
    if (isClaimed) await claimEntities();
    onClose();
  }

  return (
    <HouseholdSheet
      isVisible={isVisible}
      existingEntities={hubEntities ?? knownEntities}
      usesDevice={usesDevice}
      onResolve={resolveConflict}
      onClose={onClose}
    />
  );
}
