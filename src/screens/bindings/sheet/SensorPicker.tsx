import type { UseQueryResult } from '@tanstack/react-query';
import { range } from 'd3-array';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gauge from 'lucide-react-native/icons/gauge';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type BindableSensor,
  type BindableSensors,
  searchSensors,
} from '@/bindings/bindableSensors';
import { AppText } from '@/components/core/AppText';
import { EmptyState } from '@/components/core/EmptyState';
import { playSelectionHaptic } from '@/components/core/feedback';
import { IconTile } from '@/components/core/IconTile';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { SearchField } from '@/components/core/SearchField';
import { SheetScrollView } from '@/components/core/sheetDrag';
import { Skeleton } from '@/components/core/Skeleton';
import { useLocalizer, useNow } from '@/data/runtime';
import { describeHubError } from '@/screens/shared/errorText';
import { GroupedList } from '@/screens/shared/GroupedList';
import { SIZES, SPACING } from '@/theme/tokens';

import { formatHubValue } from '../bindingText';
import { EntityIdText } from '../EntityIdText';

const SKELETON_ROW_COUNT = 5;

interface SensorPickerProps {
  sensorQuery: UseQueryResult<BindableSensors>;
  listName: keyof BindableSensors;
  selectedEntityId: string | null;
  onSelect: (sensor: BindableSensor) => void;
}

interface PlaceholderProps {
  sensorQuery: UseQueryResult<BindableSensors>;
  searchText: string;
}

interface SensorRowProps {
  sensor: BindableSensor;
  isSelected: boolean;
  now: number;
  onSelect: (sensor: BindableSensor) => void;
}

function SensorRow({ sensor, isSelected, now, onSelect }: SensorRowProps): ReactElement {
  const localizer = useLocalizer();
  const { state, time, suggestedMetricKey } = sensor;
  const hubValue = formatHubValue(null, { primaryState: state, diastolicState: null }, localizer);
  const value = state ? (
    <AppText variant="label" color="textSecondary">
      {hubValue.text}
    </AppText>
  ) : (
    <AppText variant="caption" color="textTertiary">
      {time === null
        ? localizer.translate('bindings.picker.unavailable')
        : localizer.formatDayAndTime(time, now)}
    </AppText>
  );

  return (
    <ListRow
      role="radio"
      isChecked={isSelected}
      title={sensor.name}
      titleColor={isSelected ? 'accent' : undefined}
      subtitle={<EntityIdText entityId={sensor.entityId} />}
      leading={
        suggestedMetricKey ? (
          <MetricIcon metricKey={suggestedMetricKey} />
        ) : (
          <IconTile icon={Gauge} color="neutral" />
        )
      }
      accessory={value}
      onPress={() => {
        playSelectionHaptic();
        onSelect(sensor);
      }}
    />
  );
}

/** Explains why no sensor is listed. */
function Placeholder({ sensorQuery, searchText }: PlaceholderProps): ReactElement {
  const { translate } = useLocalizer();
  const retryAction = {
    label: translate('common.tryAgain'),
    onPress: () => void sensorQuery.refetch(),
  };

  if (sensorQuery.isFetching) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={translate('common.loading')}
        style={styles.skeletons}
      >
        {range(SKELETON_ROW_COUNT).map((index) => (
          <Skeleton key={index} height={SIZES.row} radius="input" />
        ))}
      </View>
    );
  }
  if (sensorQuery.isError) {
    const { title, hint } = describeHubError(sensorQuery.error, translate);
    return (
      <EmptyState
        icon={CloudOff}
        iconColor="error"
        title={title}
        description={hint}
        action={retryAction}
      />
    );
  }
  if (sensorQuery.data?.numericSensors.length === 0) {
    return (
      <EmptyState
        icon={Gauge}
        title={translate('bindings.picker.emptyTitle')}
        description={translate('bindings.picker.emptyDescription')}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      iconColor="neutral"
      title={translate('bindings.picker.noMatchTitle', { query: searchText.trim() })}
      description={translate('bindings.picker.noMatchDescription')}
    />
  );
}

/** A searchable list of the hub's numeric entities. It fills its parent's height. */
export function SensorPicker({
  sensorQuery,
  listName,
  selectedEntityId,
  onSelect,
}: SensorPickerProps): ReactElement {
  const { translate } = useLocalizer();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const groups = useMemo(
    () => searchSensors(sensorQuery.data?.[listName] ?? [], deferredSearchText),
    [sensorQuery.data, listName, deferredSearchText],
  );

  return (
    <>
      <SearchField
        label={translate('bindings.picker.search')}
        clearLabel={translate('common.clearSearch')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {sensorQuery.isSuccess && groups.size > 0 ? (
        <GroupedList
          groups={groups}
          formatHeading={(sectionName) => translate(`bindings.picker.${sectionName}`)}
          getRowKey={(sensor) => sensor.entityId}
          renderRow={(sensor) => (
            <SensorRow
              sensor={sensor}
              now={now}
              isSelected={sensor.entityId === selectedEntityId}
              onSelect={onSelect}
            />
          )}
        />
      ) : (
        <SheetScrollView>
          <Placeholder sensorQuery={sensorQuery} searchText={deferredSearchText} />
        </SheetScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.small, paddingTop: SPACING.small },
});
