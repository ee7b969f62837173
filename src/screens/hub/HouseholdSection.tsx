import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/core/Card';
import { ListRow } from '@/components/core/ListRow';
import { Footnote, Section } from '@/components/layout/Section';
import { usePersonName } from '@/data/household';
import { useLocalizer } from '@/data/runtime';
import { PersonNameSheet } from '@/screens/household/PersonNameSheet';

export function HouseholdSection(): ReactElement {
  const { translate } = useLocalizer();
  const personName = usePersonName();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Section title={translate('hubSettings.household.title')}>
      <Card isPadded={false}>
        <ListRow
          icon={UserRound}
          iconColor="body"
          title={translate('hubSettings.household.name')}
          value={personName ?? translate('hubSettings.household.noName')}
          hasChevron
          onPress={() => setIsSheetVisible(true)}
        />
      </Card>
      <Footnote text={translate('hubSettings.household.note')} />
      <PersonNameSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Section>
  );
}
