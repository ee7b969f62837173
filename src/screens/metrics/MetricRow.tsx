import { useRouter } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { ListRow, ListRowLink } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { PushToggle } from '@/screens/shared/PushToggle';
import { useOpenHealthSettings } from '@/screens/shared/userActions';

import { describeMetricRow } from './describeMetricRow';
import { useMetricRowState } from './useMetricRowState';

export function MetricRow({ metric }: { metric: MetricDef }): ReactElement {
  const router = useRouter();
  const localizer = useLocalizer();
  const openHealthSettings = useOpenHealthSettings();
  const state = useMetricRowState(metric);
  const name = localizer.translate(metric.labelKey);
  const caption = describeMetricRow(metric, state, localizer);
  const isLocked = state.name === 'locked';
  const isDenied = state.name === 'noAccess';
  // HealthKit reports a denied read as an empty one.
  const mayBeDenied = state.name === 'noData' && Platform.OS !== 'android';
  const labelKey = isLocked ? 'metrics.lockedRowLabel' : 'metrics.rowLabel';

  return (
    <>
      <ListRow
        aria-label={localizer.translate(labelKey, { metric: name, caption })}
        title={name}
        subtitle={
          isDenied ? <Badge variant="plain" tone="warning" icon={Ban} label={caption} /> : caption
        }
        leading={
          <MetricIcon metricKey={metric.key} isMuted={isDenied || state.name === 'unsupported'} />
        }
        accessory={isLocked && <Icon icon={Lock} size="small" color="textTertiary" />}
        // Without the key, a recycled row would animate from the previous metric's toggle state.
        control={<PushToggle key={metric.key} metric={metric} />}
        onPress={() => router.navigate(`/metric/${metric.key}`)}
      />
      {(isDenied || mayBeDenied) && (
        <ListRowLink
          label={localizer.translate('common.openSettings')}
          trailingIcon={ArrowUpRight}
          onPress={openHealthSettings}
        />
      )}
    </>
  );
}
