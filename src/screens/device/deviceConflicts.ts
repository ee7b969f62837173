import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { playErrorHaptic } from '@/components/core/feedback';
import type { Message } from '@/components/core/InlineMessage';
import { useLocalizer } from '@/data/runtime';
import type { Translate } from '@/i18n/translation';
import { getMetric } from '@/metrics/catalog';
import type { DeviceConflict } from '@/runtime/deviceActions';
import type { HouseholdSheetProps } from '@/screens/household/HouseholdSheet';
import { describeHubError } from '@/screens/shared/errorText';
import type { ExistingEntities } from '@/sync/existingEntities';

interface ConflictResolution {
  startAction: () => void;
  isPending: boolean;
  /** A failure, or a conflict that the household sheet cannot resolve. */
  error: Message | null;
  sheetProps: Omit<HouseholdSheetProps, 'usesDevice'>;
}

function describeConflict(conflict: DeviceConflict | null, translate: Translate): Message | null {
  switch (conflict?.code) {
    case 'integrationMissing':
      return {
        title: translate('device.integrationMissing.title'),
        hint: translate('device.integrationMissing.hint'),
      };
    case 'unusableEntityId':
      return {
        title: translate('device.unusableEntityId.title', { entityId: conflict.entityId }),
        hint: translate('device.unusableEntityId.hint', {
          metric: translate(getMetric(conflict.metricKey).labelKey),
        }),
      };
    default:
      return null;
  }
}

/** Runs `action`, and runs it again after the user has answered the question about existing entities. */
export function useConflictResolution(
  action: (isClaimed: boolean) => Promise<DeviceConflict | null>,
): ConflictResolution {
  const { translate } = useLocalizer();
  const [conflict, setConflict] = useState<DeviceConflict | null>(null);
  // Outlives the conflict, so that the sheet keeps its content while it closes.
  const [existingEntities, setExistingEntities] = useState<ExistingEntities | null>(null);

  async function runAction(isClaimed: boolean): Promise<void> {
    const result = await action(isClaimed);
    if (result?.code === 'existingEntities') setExistingEntities(result.existingEntities);
    setConflict(result);
  }

  const mutation = useMutation({
    mutationFn: () => runAction(false),
    onMutate: () => setConflict(null),
    onError: playErrorHaptic,
  });

  return {
    startAction: () => mutation.mutate(),
    isPending: mutation.isPending,
    error: mutation.error
      ? describeHubError(mutation.error, translate)
      : describeConflict(conflict, translate),
    sheetProps: {
      isVisible: conflict?.code === 'existingEntities',
      existingEntities,
      onResolve: runAction,
      onClose: () => setConflict(null),
    },
  };
}
