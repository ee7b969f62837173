import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClockIcon from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { ListRow, ListRowLink } from '@/components/core/ListRow';
import type { Action } from '@/components/core/PressableScale';
import { useBackgroundSync, usePowerRestrictions } from '@/data/background';
import { useLocalizer } from '@/data/runtime';
import { useErrorToast } from '@/screens/shared/userActions';
import { useStatusAction } from '@/screens/sync-status/statusActions';
import type { ColorName } from '@/theme/tokens';

import type { Check, CheckFix, CheckName } from './checks';

const ICONS: Record<CheckName, { icon: LucideIcon; iconColor: ColorName }> = {
  hub: { icon: House, iconColor: 'hub' },
  token: { icon: KeyRound, iconColor: 'body' },
  healthAccess: { icon: Heart, iconColor: 'heart' },
  readings: { icon: ArrowUpDown, iconColor: 'accent' },
  background: { icon: RefreshCw, iconColor: 'vitals' },
  battery: { icon: BatteryMedium, iconColor: 'activity' },
  lastBackgroundSync: { icon: ClockIcon, iconColor: 'sleep' },
};

const RESULT_ICONS = {
  passed: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleAlert, color: 'error' },
  unknown: { icon: CircleDashed, color: 'textTertiary' },
} as const;

function useFixAction(fix: CheckFix | undefined): Action | null {
  const { translate } = useLocalizer();
  const { setEnabled } = useBackgroundSync();
  const { openSettings } = usePowerRestrictions();
  const showErrorOnFailure = useErrorToast();
  const statusAction = useStatusAction(fix?.type === 'statusAction' ? fix.actionName : null);

  if (fix?.type === 'enableBackgroundSync') {
    return {
      label: translate('syncCheck.turnOn'),
      onPress: () => showErrorOnFailure(setEnabled(true)),
    };
  }
  if (fix?.type === 'openPowerSettings') {
    return {
      label: translate('common.openSettings'),
      onPress: () => showErrorOnFailure(openSettings(fix.restriction)),
    };
  }
  return statusAction;
}

/** One check with its result and, where there is one, the button that fixes it. */
export function CheckRow({ name, result, detail, fix }: Check & { name: CheckName }): ReactElement {
  const { translate } = useLocalizer();
  const fixAction = useFixAction(fix);

  return (
    <View testID={`sync-check-${name}`}>
      <ListRow
        {...ICONS[name]}
        title={translate(`syncCheck.checks.${name}`)}
        subtitle={detail}
        accessory={
          <View role="img" aria-label={translate(`syncCheck.results.${result}`)}>
            <Icon {...RESULT_ICONS[result]} />
          </View>
        }
      />
      {fixAction && <ListRowLink {...fixAction} trailingIcon={ChevronRight} />}
    </View>
  );
}
