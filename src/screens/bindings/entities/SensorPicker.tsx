import { range } from 'd3-array';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gauge from 'lucide-react-native/icons/gauge';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/core/EmptyState';
import { SearchField } from '@/components/core/SearchField';
import { Skeleton } from '@/components/core/Skeleton';
import { useLocalizer } from '@/data/runtime';
import { describeHubError } from '@/screens/shared/describeHubError';
import { GroupedList } from '@/screens/shared/GroupedList';
import { SIZES, SPACING } from '@/theme/tokens';

import { type HubSensor, searchSensors } from './hubSensors';
import { SensorRow } from './SensorRow';
import type { SensorQuery } from './useHubSensors';

const SKELETON_ROW_COUNT = 5;

interface SensorPickerProps {
  sensorQuery: SensorQuery;
  selectedEntityId: string | null;
  onSelect: (sensor: HubSensor) => void;
}

interface PlaceholderProps {
  sensorQuery: SensorQuery;
  searchText: string;
}

/** Says why no sensor is listed. */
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
  if (sensorQuery.data?.length === 0) {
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
  selectedEntityId,
  onSelect,
}: SensorPickerProps): ReactElement {
  const { translate } = useLocalizer();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const groups = useMemo(
    () => searchSensors(sensorQuery.data ?? [], deferredSearchText),
    [sensorQuery.data, deferredSearchText],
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
              isSelected={sensor.entityId === selectedEntityId}
              onSelect={onSelect}
            />
          )}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Placeholder sensorQuery={sensorQuery} searchText={deferredSearchText} />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: SPACING.small, paddingTop: SPACING.small },
});
