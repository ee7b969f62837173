import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Icon } from '@/components/core/Icon';
import { ListRow } from '@/components/core/ListRow';
import { getMetric } from '@/metrics/catalog';
import { formatLogMessage } from '@/screens/shared/formatLogMessage';
import type { SyncLogEntry } from '@/stores/logStore';
import { getCachedDayStart } from '@/time/days';

import type { TextContext } from './readingText';

const RESULT_ICONS = {
  ok: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleX, color: 'error' },
  skipped: { icon: CircleMinus, color: 'warning' },
} as const;

interface RecentSyncRowProps extends TextContext {
  entry: SyncLogEntry;
}

/** A log entry's result, value and time. A delivered push, the usual case, needs no message. */
export function RecentSyncRow({
  entry,
  localizer,
  now,
  timeZone,
}: RecentSyncRowProps): ReactElement {
  const { translate, formatTime, formatDay, formatValueWithUnit } = localizer;
  const { at, value, result, metricKey } = entry;
  const message = formatLogMessage(entry, localizer);
  return (
    <ListRow
      leading={
        <View role="img" aria-label={translate(`log.results.${result}`)}>
          <Icon {...RESULT_ICONS[result]} />
        </View>
      }
      title={value === null ? message : formatValueWithUnit(getMetric(metricKey), value)}
      subtitle={value === null || entry.code === 'sent' ? undefined : message}
      accessory={
        <View>
          {at < getCachedDayStart(now, timeZone, 0) && (
            <AppText variant="footnote" color="textTertiary" align="right">
              {formatDay(at, now)}
            </AppText>
          )}
          <AppText variant="mono" color="textTertiary" align="right">
            {formatTime(at, 'timeWithSeconds')}
          </AppText>
        </View>
      }
    />
  );
}
