import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { Banner } from '@/components/core/Banner';
import { ListGroup } from '@/components/core/ListGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useLocalizer } from '@/data/runtime';
import { unitPreferencesSchema } from '@/metrics/units';
import { BackHeader } from '@/screens/shared/headers';

import { UnitRow } from './UnitRow';

const UNIT_GROUPS = unitPreferencesSchema.keyof().options;

export function UnitsScreen(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <ScrollScreen header={<BackHeader title={translate('settings.units.title')} />}>
      <ListGroup>
        {UNIT_GROUPS.map((unitGroup) => (
          <UnitRow key={unitGroup} unitGroup={unitGroup} />
        ))}
      </ListGroup>
      <Banner
        tone="info"
        icon={House}
        title={translate('settings.units.description')}
        description={translate('settings.units.note')}
      />
    </ScrollScreen>
  );
}
