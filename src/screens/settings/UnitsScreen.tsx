import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Banner } from '@/components/core/Banner';
import { Chip } from '@/components/core/Chip';
import { ListGroup } from '@/components/core/ListGroup';
import { MetricIcon } from '@/components/core/MetricIcon';
import { WrappingRow } from '@/components/core/WrappingRow';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useLocalizer } from '@/data/runtime';
import type { MetricKey } from '@/metrics/catalog';
import type { UnitGroup } from '@/metrics/MetricProperties';
import { UNIT_CHOICES, unitPreferencesSchema } from '@/metrics/units';
import { BackHeader } from '@/screens/shared/headers';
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

function UnitRow({ unitGroup }: { unitGroup: UnitGroup }): ReactElement {
  const { translate, units, formatUnit } = useLocalizer();
  const savePreferences = useSavePreferences();
  const title = translate(`settings.units.groups.${unitGroup}`);
  const chips = (
    <View role="radiogroup" aria-label={title} style={styles.chips}>
      {UNIT_CHOICES[unitGroup].map((unit) => (
        <Chip
          key={unit}
          label={formatUnit(unit)}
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
