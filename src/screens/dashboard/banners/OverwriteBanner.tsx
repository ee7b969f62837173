import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/core/Banner';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { PersonNameSheet } from '@/screens/household/PersonNameSheet';

/** Warns that another phone pushes to the same entities. */
export function OverwriteBanner(): ReactElement {
  const { translate } = useLocalizer();
  const { statusStore, reclaimEntities } = useSyncContext();
  const entityId = useStore(statusStore, ({ overwrittenEntityId }) => overwrittenEntityId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {entityId !== null && (
        <Banner
          tone="warning"
          icon={Users}
          title={translate('dashboard.banners.overwritten.title')}
          description={translate('dashboard.banners.overwritten.description', { entityId })}
          action={{
            label: translate('dashboard.banners.overwritten.rename'),
            onPress: () => setIsSheetVisible(true),
          }}
          secondaryAction={{
            label: translate('dashboard.banners.overwritten.reclaim'),
            onPress: reclaimEntities,
          }}
        />
      )}
      <PersonNameSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
