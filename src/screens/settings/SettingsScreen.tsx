import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useConnection } from '@/data/connection';
import { useLocalizer } from '@/data/runtime';
import { HubCard } from '@/screens/hub/HubCard';
import { BackHeader } from '@/screens/shared/headers';
import { NavigationRow } from '@/screens/shared/navigation';

import { AppSection } from './AppSection';
import { DisconnectCard } from './DisconnectCard';
import { ProRow } from './ProRow';
import { RestorePurchasesRow } from './RestorePurchasesRow';
import { SyncSection } from './SyncSection';

export function SettingsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const connection = useConnection();
  return (
    <ScrollScreen header={<BackHeader title={translate('common.settings')} />}>
      <HubCard />
      <SyncSection />
      <AppSection />
      <ListGroup>
        <ProRow />
        <RestorePurchasesRow />
        <NavigationRow href="/settings/about" icon={Info} title={translate('legal.about.title')} />
      </ListGroup>
      {connection && <DisconnectCard />}
    </ScrollScreen>
  );
}
