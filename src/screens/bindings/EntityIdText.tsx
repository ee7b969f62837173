import type { ReactElement } from 'react';

import { AppText } from '@/components/core/AppText';

/** One line that is shortened in the middle, because a device's entity IDs differ at their end. */
export function EntityIdText({ entityId }: { entityId: string }): ReactElement {
  return (
    <AppText variant="mono" color="textTertiary" numberOfLines={1} ellipsizeMode="middle">
      {entityId}
    </AppText>
  );
}
