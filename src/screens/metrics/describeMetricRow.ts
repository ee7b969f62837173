import type { Localizer } from '@/i18n/localizer';
import type { MetricDef } from '@/metrics/catalog';
import { getPreferredUnit } from '@/metrics/units';

import type { MetricRowState } from './useMetricRowState';

/** Returns the caption under a metric's name: its value, why it has none, or what it would push. */
export function describeMetricRow(
  metric: MetricDef,
  state: MetricRowState,
  { translate, formatValue, formatUnit, units }: Localizer,
): string {
  switch (state.name) {
    case 'unsupported':
      return translate('metrics.unsupported');
    case 'noAccess':
    case 'noData':
      return translate(`common.${state.name}`);
    case 'locked':
    case 'unread':
      return translate('metrics.aggregationAndUnit', {
        aggregation: translate(`metric.aggregations.${metric.aggregation}`),
        unit: formatUnit(getPreferredUnit(metric, units)),
      });
    case 'read': {
      const value = formatValue(metric, state.value);
      return metric.aggregation === 'daily_sum'
        ? translate('metrics.todayTotal', { value })
        : value;
    }
  }
}
