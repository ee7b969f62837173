import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IconCaption } from '@/components/core/IconCaption';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { useLocalizer } from '@/data/runtime';
import { IMPORT_RANGES, type ImportRange } from '@/stores/statisticsStore';
import { SPACING } from '@/theme/tokens';

import { useImportedMetricKeys } from './historyHooks';

const LIMIT_KEY =
  Platform.OS === 'android' ? 'history.range.limitAndroid' : 'history.range.limitIos';

interface RangePickerProps {
  range: ImportRange;
  onChange: (range: ImportRange) => void;
}

export function RangePicker({ range, onChange }: RangePickerProps): ReactElement {
  const { translate } = useLocalizer();
  const count = useImportedMetricKeys().length;
  return (
    <>
      <SegmentedControl
        label={translate('history.range.title')}
        options={IMPORT_RANGES.map((value) => ({
          value,
          label: translate(`history.range.${value}`),
        }))}
        value={range}
        onChange={onChange}
      />
      <View style={styles.notes}>
        {count > 0 && (
          <IconCaption icon={ListChecks} text={translate('history.range.scope', { count })} />
        )}
        {range === 'year' && <IconCaption icon={Info} text={translate(LIMIT_KEY)} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.small, paddingHorizontal: SPACING.textInset },
});
