import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/core/Button';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import type { ImportRange } from '@/stores/statisticsStore';

import { useImportStart } from './historyHooks';
import { RangePicker } from './RangePicker';

export function SendAgainSection({ initialRange }: { initialRange: ImportRange }): ReactElement {
  const { translate } = useLocalizer();
  const { startImport, isStarting } = useImportStart();
  const [range, setRange] = useState(initialRange);
  return (
    <Section title={translate('history.range.title')}>
      <RangePicker range={range} onChange={setRange} />
      <Button
        variant="secondary"
        icon={Upload}
        label={translate('history.sendAgain')}
        isLoading={isStarting}
        onPress={() => startImport(range)}
      />
    </Section>
  );
}
