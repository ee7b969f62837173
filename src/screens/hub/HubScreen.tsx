import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useAccountRefresh, useConnection } from '@/data/connection';
import { useAppMode, useLocalizer } from '@/data/runtime';
import { DeviceSection } from '@/screens/device/DeviceSection';
import { BackHeader } from '@/screens/shared/headers';

import { AddressSection } from './AddressSection';
import { DashboardSection } from './DashboardSection';
import { HomeNetworkSection } from './HomeNetworkSection';
import { HouseholdSection } from './HouseholdSection';
import { HubCard, HubStatusCard } from './HubCard';

export function HubScreen(): ReactElement {
  const { translate } = useLocalizer();
  const mode = useAppMode();
  const connection = useConnection();
  useAccountRefresh();

  return (
    <ScrollScreen header={<BackHeader title={translate('hubSettings.title')} />}>
      {connection ? <HubStatusCard /> : <HubCard />}
      {/* Beside a real hub's addresses, the demo's device would be taken for that hub's. */}
      {(mode !== 'demo' || !connection) && <DeviceSection />}
      {connection && <AddressSection connection={connection} />}
      {connection && <HomeNetworkSection connection={connection} />}
      <DashboardSection />
      {mode === 'connected' && <HouseholdSection />}
    </ScrollScreen>
  );
}
