import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Icon } from '@/components/core/Icon';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Skeleton } from '@/components/core/Skeleton';
import { Section } from '@/components/layout/Section';
import { useLogEntries } from '@/data/log';
import type { Localizer } from '@/i18n/localizer';
import { isCountUnit } from '@/i18n/valueFormatter';
import { getMetric, type MetricDef } from '@/metrics/catalog';
import { getSensor } from '@/metrics/sensors';
import { formatLogMessage, formatLogValue } from '@/screens/log/logEntries';
import type { SyncLogEntry } from '@/stores/logStore';
import { SIZES } from '@/theme/tokens';
import { getCachedDayStart } from '@/time/days';

import { type TextContext, useTextContext } from './readingText';

const RESULT_ICONS = {
  ok: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleX, color: 'error' },
  skipped: { icon: CircleMinus, color: 'warning' },
} as const;

/** Returns a further sensor's name, or the value. A count needs its unit without the metric's name. */
function formatSubject(entry: SyncLogEntry, localizer: Localizer): string | null {
  if (entry.sensorKey) return localizer.translate(getSensor(entry.sensorKey).labelKey);
  const metric = getMetric(entry.metricKey);
  return entry.value !== null && isCountUnit(metric.unit)
    ? localizer.formatValueWithUnit(metric, entry.value)
    : formatLogValue(entry, localizer);
}

interface RecentSyncRowProps extends TextContext {
  entry: SyncLogEntry;
}

/** A log entry's result, value and time. A delivered push, the usual case, needs no message. */
function RecentSyncRow({ entry, localizer, now, timeZone }: RecentSyncRowProps): ReactElement {
  const { translate, formatTime, formatDay } = localizer;
  const { at, result } = entry;
  const subject = formatSubject(entry, localizer);
  const message = formatLogMessage(entry, localizer);
  return (
    <ListRow
      leading={
        <View role="img" aria-label={translate(`log.results.${result}`)}>
          <Icon {...RESULT_ICONS[result]} />
        </View>
      }
      title={subject ?? message}
      subtitle={subject === null || entry.code === 'sent' ? undefined : message}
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

const MAX_ENTRY_COUNT = 20;

/** The metric's newest log entries. */
export function RecentSyncs({ metric }: { metric: MetricDef }): ReactElement {
  const textContext = useTextContext();
  const { translate } = textContext.localizer;
  const entries = useLogEntries()
    ?.filter(({ metricKey }) => metricKey === metric.key)
    .slice(0, MAX_ENTRY_COUNT);
  return (
    <Section title={translate('metricDetail.log.title')}>
      {entries ? (
        <ListGroup>
          {entries.map((entry) => (
            <RecentSyncRow key={entry.id} entry={entry} {...textContext} />
          ))}
          {entries.length === 0 && (
            <ListRow
              icon={ScrollText}
              title={translate('metricDetail.log.emptyTitle')}
              subtitle={translate('metricDetail.log.emptyDescription')}
            />
          )}
        </ListGroup>
      ) : (
        <Skeleton height={SIZES.row} radius="card" />
      )}
    </Section>
  );
}
