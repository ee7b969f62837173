import { union } from 'd3-array';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';

import { isFeatureAllowed } from '@/billing/features';
import { playErrorHaptic, playSelectionHaptic } from '@/components/core/feedback';
import { Icon } from '@/components/core/Icon';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow, ListRowLink } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { SelectionMark } from '@/components/core/SelectionMark';
import { useShowToast } from '@/components/core/Toast';
import { Section } from '@/components/layout/Section';
import { useWatchActions } from '@/data/commands';
import { useEntitlement, useIsEntitled } from '@/data/entitlement';
import { useSupportedMetrics } from '@/data/metrics';
import { usePreference } from '@/data/preferences';
import { useReading } from '@/data/readings';
import { useLocalizer } from '@/data/runtime';
import { getHealthStoreErrorCode } from '@/health/HealthStoreError';
import { FREE_METRICS, getMetric, type MetricDef } from '@/metrics/catalog';
import { useOpenPaywall } from '@/screens/shared/proGate';
import { useErrorToast } from '@/screens/shared/userActions';
import { MAX_WATCH_METRIC_COUNT } from '@/stores/preferenceStore';

/** Returns a function that removes a metric from the watch, or adds it after the others. */
function useToggleWatchMetric(): (metric: MetricDef) => void {
  const { translate } = useLocalizer();
  const { addMetric, removeMetric } = useWatchActions();
  const watchMetrics = usePreference('watchMetrics');
  const { pro } = useEntitlement();
  const openPaywall = useOpenPaywall();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();

  return ({ key }) => {
    const isSelected = watchMetrics.includes(key);
    if (!isSelected && watchMetrics.length >= MAX_WATCH_METRIC_COUNT) {
      playErrorHaptic();
      showToast({ message: translate('watch.selectionFull') });
    } else if (!isSelected && !isFeatureAllowed(key, pro)) {
      openPaywall({ name: 'addWatchMetric', metricKey: key });
    } else {
      playSelectionHaptic();
      showErrorOnFailure(isSelected ? removeMetric(key) : addMetric(key));
    }
  };
}

/** Offers to grant read access while the health store refuses to read `metric`. */
function MissingAccessLink({ metric }: { metric: MetricDef }): ReactElement | null {
  const { translate } = useLocalizer();
  const { requestAccess } = useWatchActions();
  const { error } = useReading(metric);
  const showErrorOnFailure = useErrorToast();

  if (getHealthStoreErrorCode(error) !== 'accessDenied') return null;
  return (
    <ListRowLink
      label={translate('watch.allowAccess')}
      aria-label={translate('watch.allowMetricAccess', { metric: translate(metric.labelKey) })}
      trailingIcon={ChevronRight}
      onPress={() => showErrorOnFailure(requestAccess(metric))}
    />
  );
}

interface WatchMetricRowProps {
  metric: MetricDef;
  /** The metric's position on the watch, from 1; 0 when it is not selected. */
  position: number;
  onPress: () => void;
}

function WatchMetricRow({ metric, position, onPress }: WatchMetricRowProps): ReactElement {
  const { translate } = useLocalizer();
  const isAllowed = useIsEntitled(metric.key);
  const isSelected = position > 0;
  const name = translate(metric.labelKey);

  function getAccessibleName(): string {
    if (!isAllowed) return translate('watch.lockedMetric', { metric: name });
    return isSelected ? translate('watch.selectedMetric', { metric: name, position }) : name;
  }

  return (
    <>
      <ListRow
        role="checkbox"
        aria-label={getAccessibleName()}
        isChecked={isSelected}
        title={name}
        leading={<MetricIcon metricKey={metric.key} />}
        accessory={
          <>
            {!isAllowed && <Icon icon={Lock} size="small" color="textTertiary" />}
            <SelectionMark isSelected={isSelected} position={position} />
          </>
        }
        onPress={onPress}
      />
      {isSelected && isAllowed && <MissingAccessLink metric={metric} />}
    </>
  );
}

export function WatchMetricList(): ReactElement {
  const { translate } = useLocalizer();
  const selectedKeys = usePreference('watchMetrics');
  const supportedMetrics = useSupportedMetrics();
  const toggleMetric = useToggleWatchMetric();
  // The order is fixed when the screen opens, so that a pressed row does not move.
  const [metrics] = useState(() => [
    ...union(selectedKeys.map(getMetric), FREE_METRICS, supportedMetrics),
  ]);
  const title = translate('watch.selection', {
    selectedCount: selectedKeys.length,
    maxCount: MAX_WATCH_METRIC_COUNT,
  });

  return (
    <Section title={title}>
      <ListGroup>
        {metrics.map((metric) => (
          <WatchMetricRow
            key={metric.key}
            metric={metric}
            position={selectedKeys.indexOf(metric.key) + 1}
            onPress={() => toggleMetric(metric)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
