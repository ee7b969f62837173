import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Badge } from '@/components/core/Badge';
import { ListRow } from '@/components/core/ListRow';
import { useLocalizer, useRuntime } from '@/data/runtime';
import { useProGate } from '@/screens/shared/proGate';

export function ProRow(): ReactElement {
  const { translate } = useLocalizer();
  const { pro, isPurchasePending } = useStore(useRuntime().entitlementStore);
  const { openPaywall } = useProGate();
  const rowProps = {
    icon: Sparkles,
    iconColor: 'accent',
    title: translate('settings.pro.title'),
  } as const;

  if (pro) {
    const badge = <Badge tone="success" icon={Check} label={translate('settings.pro.owned')} />;
    return <ListRow {...rowProps} accessory={badge} />;
  }
  return (
    <ListRow
      {...rowProps}
      value={translate(isPurchasePending ? 'settings.pro.pending' : 'settings.pro.upgrade')}
      hasChevron
      onPress={() => openPaywall()}
    />
  );
}
