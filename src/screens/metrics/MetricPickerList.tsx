import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/core/feedback';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { SelectionMark } from '@/components/core/SelectionMark';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef, MetricKey } from '@/metrics/catalog';

import { MetricList, MetricSearchField } from './MetricList';

interface MetricPickerListProps {
  metrics: readonly MetricDef[];
  selectedKey: MetricKey | null | undefined;
  /** Returns the title of a row. Defaults to the metric's name. */
  formatLabel?: (metric: MetricDef) => string;
  onSelect: (metricKey: MetricKey) => void;
}

/** A searchable radio list, for the body of a `BottomSheet` with `bodyLayout="fixed"`. */
export function MetricPickerList({
  metrics,
  selectedKey,
  formatLabel,
  onSelect,
}: MetricPickerListProps): ReactElement {
  const { translate } = useLocalizer();
  const [searchText, setSearchText] = useState('');

  function selectMetric(metricKey: MetricKey): void {
    playSelectionHaptic();
    onSelect(metricKey);
  }

  function renderRow(metric: MetricDef): ReactElement {
    const { key, labelKey } = metric;
    return (
      <ListRow
        role="radio"
        title={formatLabel?.(metric) ?? translate(labelKey)}
        leading={<MetricIcon metricKey={key} />}
        accessory={<SelectionMark isSelected={key === selectedKey} />}
        isChecked={key === selectedKey}
        onPress={() => selectMetric(key)}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <MetricSearchField value={searchText} onChangeText={setSearchText} />
      <View role="radiogroup" aria-label={translate('navigation.tabs.metrics')} style={styles.fill}>
        <MetricList metrics={metrics} searchText={searchText} renderRow={renderRow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
