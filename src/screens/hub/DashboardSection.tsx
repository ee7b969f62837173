import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';

import { DashboardActions } from './DashboardActions';

export function DashboardSection(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <Section title={translate('hubSettings.dashboard.title')}>
      <ListGroup>
        <ListRow
          icon={LayoutDashboard}
          iconColor="hub"
          title={translate('hubSettings.dashboard.heading')}
          subtitle={translate('hubSettings.dashboard.description')}
        />
        <DashboardActions />
      </ListGroup>
    </Section>
  );
}
