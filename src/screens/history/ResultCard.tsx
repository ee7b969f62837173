import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/core/Button';
import { IconCaption } from '@/components/core/IconCaption';
import { InlineMessage, type Message } from '@/components/core/InlineMessage';
import { useLocalizer, useNow, useSyncContext } from '@/data/runtime';
import { HubError } from '@/hub/HubError';
import type { Translate } from '@/i18n/translation';
import { describeHubError } from '@/screens/shared/describeHubError';
import type { ImportInterruption } from '@/stores/statisticsStore';

import type { MetricImportStatus } from './getMetricImportStatus';
import { type Summary, SummaryCard } from './SummaryCard';

function describeInterruption(code: ImportInterruption, translate: Translate): Message {
  switch (code) {
    case 'offline':
    case 'suspended':
    case 'deferred':
    case 'entityOverwritten':
      return {
        title: translate(`history.interruption.${code}.title`),
        hint: translate(`history.interruption.${code}.hint`),
      };
    default:
      return describeHubError(new HubError(code), translate);
  }
}

function createSummary(
  statuses: readonly MetricImportStatus[],
  isInterrupted: boolean,
  translate: Translate,
): Summary {
  if (isInterrupted) {
    return { icon: CirclePause, tone: 'warning', title: translate('history.status.interrupted') };
  }
  const count = statuses.filter(({ kind }) => kind !== 'sent' && kind !== 'noData').length;
  if (count > 0) {
    const title = translate('history.status.incomplete', { count });
    return { icon: CircleAlert, tone: 'warning', title };
  }
  return statuses.some(({ kind }) => kind === 'sent')
    ? { icon: CircleCheck, tone: 'success', title: translate('history.status.upToDate') }
    : { icon: CircleMinus, tone: 'neutral', title: translate('history.status.empty') };
}

/** The result of the most recent import attempt. */
export function ResultCard({ statuses }: { statuses: MetricImportStatus[] }): ReactElement {
  const { translate, formatDayAndTime } = useLocalizer();
  const { statisticsStore, statistics } = useSyncContext();
  const { interruption, lastCompletedAt } = useStore(statisticsStore);
  const now = useNow();
  const summary = createSummary(statuses, interruption !== null, translate);
  const subtitle =
    lastCompletedAt === null
      ? null
      : translate('history.status.lastUpdate', { time: formatDayAndTime(lastCompletedAt, now) });
  return (
    <SummaryCard {...summary} subtitle={subtitle}>
      {interruption ? (
        <InlineMessage tone="warning" {...describeInterruption(interruption, translate)} />
      ) : (
        <IconCaption icon={RefreshCw} text={translate('history.status.schedule')} />
      )}
      {summary.tone === 'warning' && (
        <Button
          label={translate(interruption ? 'common.tryAgain' : 'history.updateNow')}
          onPress={statistics.resumeImport}
        />
      )}
    </SummaryCard>
  );
}
