import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Chip } from '@/components/core/Chip';
import { MetricIcon } from '@/components/core/MetricIcon';
import { WrappingRow } from '@/components/core/WrappingRow';
import { useLocalizer } from '@/data/runtime';
import type { MetricKey } from '@/metrics/catalog';
import type { UnitGroup } from '@/metrics/MetricProperties';
import { UNIT_CHOICES } from '@/metrics/units';
import { useSavePreferences } from '@/screens/shared/userActions';
import { SPACING } from '@/theme/tokens';

/** Every row fits on one line at 393 pt, and every row wraps at 320 pt. */
const MIN_TITLE_WIDTH = 114;

const ICON_METRIC_KEYS: Record<UnitGroup, MetricKey> = {
  weight: 'weight',
  distance: 'distance',
  height: 'height',
  temperature: 'body_temperature',
  glucose: 'blood_glucose',
  water: 'water',
};

export function UnitRow({ unitGroup }: { unitGroup: UnitGroup }): ReactElement {
  const { translate, units } = useLocalizer();
  const savePreferences = useSavePreferences();
  const title = translate(`settings.units.groups.${unitGroup}`);
  const chips = (
    <View role="radiogroup" aria-label={title} style={styles.chips}>
      {UNIT_CHOICES[unitGroup].map((unit) => (
        <Chip
          key={unit}
          label={unit}
          isSelected={unit === units[unitGroup]}
          onSelect={() => savePreferences({ units: { ...units, [unitGroup]: unit } })}
        />
      ))}
    </View>
  );

  return (
    <View style={styles.row}>
      <MetricIcon metricKey={ICON_METRIC_KEYS[unitGroup]} />
      <WrappingRow minContentWidth={MIN_TITLE_WIDTH} trailing={chips}>
        <AppText variant="row">{title}</AppText>
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.rowPadding,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.tiny },
});
