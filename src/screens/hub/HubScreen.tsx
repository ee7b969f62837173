import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useConnection } from '@/data/connection';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import { BackHeader } from '@/screens/shared/headers';

import { AddressSection } from './AddressSection';
import { DashboardSection } from './DashboardSection';
import { HomeNetworkSection } from './HomeNetworkSection';
import { HouseholdSection } from './HouseholdSection';
import { HubCard } from './HubCard';
import { HubStatusCard } from './HubStatusCard';

export function HubScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { mode } = useSyncContext();
  const connection = useConnection();

  return (
    <ScrollScreen header={<BackHeader title={translate('hubSettings.title')} />}>
      {connection ? (
        <>
          <HubStatusCard />
          <AddressSection connection={connection} />
          <HomeNetworkSection connection={connection} />
        </>
      ) : (
        <HubCard />
      )}
      {/* In demo mode these sections would act on the demo's entities. */}
      {mode === 'connected' && (
        <>
          <DashboardSection />
          <HouseholdSection />
        </>
      )}
    </ScrollScreen>
  );
}
