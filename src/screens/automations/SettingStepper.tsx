import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { RecipeSetting } from '@/automations/recipes';
import { AppText } from '@/components/core/AppText';
import { playSelectionHaptic } from '@/components/core/feedback';
import { IconButton } from '@/components/core/IconButton';
import { WrappingRow } from '@/components/core/WrappingRow';
import { useLocalizer } from '@/data/runtime';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

/** Fits "5 h 30 min", so that the buttons stay in place between taps. */
const MIN_VALUE_WIDTH = 84;
const MIN_LABEL_WIDTH = 76;

interface SettingStepperProps {
  setting: RecipeSetting;
  value: number;
  isDisabled: boolean;
  onChange: (value: number) => void;
}

/** A recipe's setting, with buttons that decrease and increase it. */
export function SettingStepper({
  setting,
  value,
  isDisabled,
  onChange,
}: SettingStepperProps): ReactElement {
  const { translate, formatNumber, formatDuration, formatHourOfDay } = useLocalizer();
  const styles = useStyles();
  const { name, unit, min, max, step } = setting;
  const label = translate(`automations.settings.${name}`);

  function formatSetting(amount: number): string {
    if (unit === 'hourOfDay') return formatHourOfDay(amount);
    return unit === 'minutes' ? formatDuration(amount) : formatNumber(amount);
  }

  function changeValue(difference: number): void {
    const nextValue = Math.min(max, Math.max(min, value + difference));
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(formatSetting(nextValue));
    onChange(nextValue);
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <WrappingRow
        minContentWidth={MIN_LABEL_WIDTH}
        trailing={
          <View style={styles.stepper}>
            <IconButton
              isRepeatable
              variant="plain"
              icon={Minus}
              label={translate('automations.decrease', { setting: label })}
              isDisabled={isDisabled || value <= min}
              onPress={() => changeValue(-step)}
            />
            <AppText variant="row" align="center" style={styles.value}>
              {formatSetting(value)}
            </AppText>
            <IconButton
              isRepeatable
              variant="plain"
              icon={Plus}
              label={translate('automations.increase', { setting: label })}
              isDisabled={isDisabled || value >= max}
              onPress={() => changeValue(step)}
            />
          </View>
        }
      >
        <AppText variant="bodySmall" color="textSecondary">
          {label}
        </AppText>
      </WrappingRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.inputBackground,
  },
  value: { minWidth: MIN_VALUE_WIDTH },
}));
