import { useRouter } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { ListRow, ListRowLink } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { useIsEntitled } from '@/data/entitlement';
import { useMetricSupport } from '@/data/metricAccess';
import { useMetricSelection } from '@/data/metrics';
import { useReading } from '@/data/readings';
import { useLocalizer } from '@/data/runtime';
import { getHealthStoreErrorCode } from '@/health/HealthStoreError';
import type { Localizer } from '@/i18n/localizer';
import type { MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import { getPreferredUnit } from '@/metrics/units';
import { useMetricStatus } from '@/screens/shared/metricStatus';
import { STATUS_TONES } from '@/screens/shared/MetricStatusBadge';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { PushToggle } from '@/screens/shared/PushToggle';
import { getNoDataCause } from '@/screens/shared/readings';
import { useOpenHealthSettings } from '@/screens/shared/userActions';
import type { Tone } from '@/theme/tokens';

/** Returns a pushed metric's value, or what the metric would push. `reading` is undefined when unread. */
function describeValue(
  metric: MetricDef,
  reading: Reading | null | undefined,
  { translate, formatValue, formatUnit, units }: Localizer,
): string {
  if (reading === null) return translate('common.noData');
  if (reading === undefined) {
    return translate('metrics.aggregationAndUnit', {
      aggregation: translate(`metric.aggregations.${metric.aggregation}`),
      unit: formatUnit(getPreferredUnit(metric, units)),
    });
  }
  const value = formatValue(metric, reading.value);
  return metric.aggregation === 'daily_sum' ? translate('metrics.todayTotal', { value }) : value;
}

interface RowCaption {
  text: string;
  /** Set when `text` describes a problem. */
  tone?: Tone;
  isIconMuted?: boolean;
  hasSettingsLink?: boolean;
}

function useRowCaption(metric: MetricDef, isSupported: boolean): RowCaption {
  const localizer = useLocalizer();
  const isPushed = useMetricSelection().pushedMetrics.includes(metric);
  const { data, error } = useReading(metric, isPushed);
  const reading = isPushed ? data : undefined;
  const status = useMetricStatus(metric, reading);

  if (!isSupported) return { text: localizer.translate('metrics.unsupported'), isIconMuted: true };
  if (isPushed && getHealthStoreErrorCode(error) === 'accessDenied') {
    return {
      text: localizer.translate('common.noAccess'),
      tone: 'warning',
      isIconMuted: true,
      hasSettingsLink: true,
    };
  }
  if (status?.reasonText) {
    return { text: `${status.label} · ${status.reasonText}`, tone: STATUS_TONES[status.name] };
  }

  const text = describeValue(metric, reading, localizer);
  return {
    text: status?.name === 'pending' ? `${text} · ${status.label}` : text,
    hasSettingsLink: reading === null && getNoDataCause(metric, PLATFORM_NAME) === 'noDataOrAccess',
  };
}

export function MetricRow({ metric }: { metric: MetricDef }): ReactElement {
  const router = useRouter();
  const { translate } = useLocalizer();
  const openHealthSettings = useOpenHealthSettings();
  const isSupported = useMetricSupport();
  const isLocked = !useIsEntitled(metric.key) && isSupported(metric);
  const { text, tone, isIconMuted, hasSettingsLink } = useRowCaption(metric, isSupported(metric));
  const name = translate(metric.labelKey);
  const labelKey = isLocked ? 'metrics.lockedRowLabel' : 'metrics.rowLabel';

  return (
    <>
      <ListRow
        aria-label={translate(labelKey, { metric: name, caption: text })}
        title={name}
        subtitle={
          tone ? <Badge variant="plain" tone={tone} icon={CircleAlert} label={text} /> : text
        }
        leading={<MetricIcon metricKey={metric.key} isMuted={isIconMuted} />}
        accessory={isLocked && <Icon icon={Lock} size="small" color="textTertiary" />}
        // Without the key, a recycled row would animate from the previous metric's toggle state.
        control={<PushToggle key={metric.key} metric={metric} />}
        onPress={() => router.navigate(`/metric/${metric.key}`)}
      />
      {hasSettingsLink && (
        <ListRowLink
          label={translate('common.openSettings')}
          trailingIcon={ArrowUpRight}
          onPress={openHealthSettings}
        />
      )}
    </>
  );
}
