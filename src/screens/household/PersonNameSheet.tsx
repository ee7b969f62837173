import type { ReactElement } from 'react';

import { useDevice } from '@/data/device';

import { HouseholdSheet } from './HouseholdSheet';

interface PersonNameSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Sets, changes or removes the name in the user's entity IDs. */
export function PersonNameSheet(props: PersonNameSheetProps): ReactElement {
  const usesDevice = useDevice().status !== 'notAdded';
  return (
    <HouseholdSheet
      {...props}
      existingEntities={null}
      usesDevice={usesDevice}
      onResolve={props.onClose}
    />
  );
}
