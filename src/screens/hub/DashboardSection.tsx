import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { Section } from '@/components/layout/Section';
import { useIsDashboardOnHub } from '@/data/hubDashboard';
import { useLocalizer } from '@/data/runtime';
import { NavigationRow } from '@/screens/shared/navigation';

import { DashboardCard } from './DashboardCard';

/** What the app can add to the hub: the dashboard and the automations. */
export function DashboardSection(): ReactElement {
  const { translate } = useLocalizer();
  const isOnHub = useIsDashboardOnHub();
  return (
    <Section title={translate('hubDashboard.title')}>
      <DashboardCard title={translate('hubDashboard.heading')} isOnHub={isOnHub} />
      <ListGroup>
        <NavigationRow
          href="/settings/automations"
          icon={Workflow}
          iconColor="vitals"
          title={translate('automations.title')}
          subtitle={translate('automations.summary')}
        />
      </ListGroup>
    </Section>
  );
}
