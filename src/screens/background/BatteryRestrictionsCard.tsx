import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/core/Badge';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Footnote, Section } from '@/components/layout/Section';
import { usePowerRestrictions } from '@/data/background';
import { useLocalizer } from '@/data/runtime';
import type { PowerRestriction } from '@/runtime/Services';
import { useErrorToast } from '@/screens/shared/userActions';

const RESTRICTION_ICONS: Record<PowerRestriction, LucideIcon> = {
  batteryOptimization: BatteryCharging,
  unusedApp: CirclePause,
  backgroundRefresh: RefreshCw,
};

/** Setup's request to lift the phone's power restrictions. Renders nothing when it has none. */
export function BatteryRestrictionsCard(): ReactElement | null {
  const { translate } = useLocalizer();
  const { activeRestrictions, openSettings } = usePowerRestrictions();
  const showErrorOnFailure = useErrorToast();
  // A lifted restriction stays listed, which confirms that the user changed the right setting.
  const [listedRestrictions, setListedRestrictions] = useState<PowerRestriction[]>([]);
  if (activeRestrictions?.some((restriction) => !listedRestrictions.includes(restriction))) {
    setListedRestrictions(activeRestrictions);
  }
  if (listedRestrictions.length === 0) return null;

  return (
    <Section title={translate('background.restrictions.title')}>
      <ListGroup>
        {listedRestrictions.map((restriction) => {
          const icon = RESTRICTION_ICONS[restriction];
          const title = translate(`background.restrictions.${restriction}.title`);
          return activeRestrictions?.includes(restriction) ? (
            <ListRow
              key={restriction}
              role="link"
              icon={icon}
              iconColor="warning"
              title={title}
              subtitle={translate(`background.restrictions.${restriction}.steps`)}
              hasChevron
              onPress={() => showErrorOnFailure(openSettings(restriction))}
            />
          ) : (
            <ListRow
              key={restriction}
              icon={icon}
              iconColor="success"
              title={title}
              accessory={
                <Badge
                  tone="success"
                  icon={Check}
                  label={translate('background.restrictions.done')}
                />
              }
            />
          );
        })}
      </ListGroup>
      <Footnote text={translate('background.restrictions.description')} />
    </Section>
  );
}
