import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';

export function AndroidTips(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <Section title={translate('shortcuts.android.tipsSection')}>
      <ListGroup>
        <ListRow
          title={translate('shortcuts.android.tileTitle')}
          subtitle={translate('shortcuts.android.tileDescription')}
          icon={LayoutGrid}
          iconColor="info"
        />
        <ListRow
          title={translate('shortcuts.android.launcherTitle')}
          subtitle={translate('shortcuts.android.launcherDescription')}
          icon={Pointer}
          iconColor="accent"
        />
      </ListGroup>
    </Section>
  );
}
