import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { useLocalizer } from '@/data/runtime';
import { getMetric } from '@/metrics/catalog';
import type { MetricImportStatus } from '@/sync/statistics/status';
import { useTheme } from '@/theme/theme';

function StatusIcon({ kind }: Pick<MetricImportStatus, 'kind'>): ReactElement {
  const { colors } = useTheme();
  switch (kind) {
    case 'sending':
      return <ActivityIndicator aria-hidden color={colors.accent} />;
    case 'stored':
      return <Icon icon={CircleCheck} color="success" />;
    case 'waiting':
      return <Icon icon={CircleDashed} color="textTertiary" />;
    case 'noData':
      return <Icon icon={CircleMinus} color="textTertiary" />;
    default:
      return <Icon icon={CircleAlert} color="warning" />;
  }
}

/** Memoized, because each step of an import changes only two of up to 38 rows. */
const MetricImportRow = memo(function MetricImportRow(status: MetricImportStatus): ReactElement {
  const { translate, formatTime } = useLocalizer();
  const subtitle =
    status.kind === 'stored'
      ? translate('statistics.metrics.stored', {
          date: formatTime(status.oldestRowTime, 'dateWithYear'),
        })
      : translate(`statistics.metrics.${status.kind}`);
  return (
    <ListRow
      leading={<MetricIcon metricKey={status.metricKey} isMuted={status.kind === 'accessDenied'} />}
      title={translate(getMetric(status.metricKey).labelKey)}
      subtitle={subtitle}
      accessory={<StatusIcon kind={status.kind} />}
    />
  );
});

export function MetricStatusList({ statuses }: { statuses: MetricImportStatus[] }): ReactElement {
  return (
    <ListGroup>
      {statuses.map((status) => (
        <MetricImportRow key={status.metricKey} {...status} />
      ))}
    </ListGroup>
  );
}
