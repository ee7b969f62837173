import Lock from 'lucide-react-native/icons/lock';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/core/Button';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import { BackHeader } from '@/screens/shared/headers';
import type { ImportRange } from '@/stores/statisticsStore';

import { useImportedMetricKeys, useImportStart } from './historyHooks';
import { HistoryIntro } from './HistoryIntro';
import { NoMetricsBanner } from './NoMetricsBanner';
import { RangePicker } from './RangePicker';

/** The screen while the import is off. */
export function ImportSetup(): ReactElement {
  const { translate } = useLocalizer();
  const isAllowed = useIsEntitled('statistics');
  const hasMetrics = useImportedMetricKeys().length > 0;
  const { startImport, isStarting } = useImportStart();
  const [range, setRange] = useState<ImportRange>('month');
  return (
    <ScrollScreen
      header={<BackHeader title={translate('history.title')} />}
      footer={
        <Button
          variant={isAllowed ? 'primary' : 'brand'}
          icon={isAllowed ? Upload : Lock}
          label={translate(isAllowed ? 'history.start' : 'history.unlock')}
          isLoading={isStarting}
          isDisabled={!hasMetrics}
          onPress={() => startImport(range)}
        />
      }
    >
      {!hasMetrics && <NoMetricsBanner />}
      <HistoryIntro isLocked={!isAllowed} />
      <Section title={translate('history.range.title')}>
        <RangePicker range={range} onChange={setRange} />
      </Section>
    </ScrollScreen>
  );
}
