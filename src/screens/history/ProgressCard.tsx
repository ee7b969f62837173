import Smartphone from 'lucide-react-native/icons/smartphone';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { IconCaption } from '@/components/core/IconCaption';
import { ProgressBar } from '@/components/core/ProgressBar';
import { useLocalizer } from '@/data/runtime';
import type { ImportProgress } from '@/sync/statistics/executeImportAttempt';

import { SummaryCard } from './SummaryCard';

export function ProgressCard({ metricCount, remainingMetricKeys }: ImportProgress): ReactElement {
  const { translate } = useLocalizer();
  const title = translate('history.status.sending');
  const completedCount = metricCount - remainingMetricKeys.length;
  return (
    <SummaryCard
      icon={Upload}
      tone="accent"
      title={title}
      subtitle={translate('history.status.progress', { completedCount, count: metricCount })}
    >
      <ProgressBar label={title} progress={completedCount / Math.max(metricCount, 1)} />
      <IconCaption icon={Smartphone} text={translate('history.status.keepOpen')} />
    </SummaryCard>
  );
}
