import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/core/SegmentedControl';
import { useLocalizer } from '@/data/runtime';
import { TabHeader } from '@/screens/shared/headers';

import { ClearLogButton } from './ClearLogButton';
import type { LogFilter } from './filterEntries';

const FILTERS: readonly LogFilter[] = ['all', 'ok', 'failed', 'skipped'];

interface LogHeaderProps {
  entryCount: number;
  filter: LogFilter;
  onChangeFilter: (filter: LogFilter) => void;
}

export function LogHeader({ entryCount, filter, onChangeFilter }: LogHeaderProps): ReactElement {
  const { translate } = useLocalizer();
  const isEmpty = entryCount === 0;
  return (
    <>
      <TabHeader
        eyebrow={translate('log.entryCount', { count: entryCount })}
        title={translate('navigation.tabs.log')}
        actions={<ClearLogButton isDisabled={isEmpty} onCleared={() => onChangeFilter('all')} />}
      />
      {!isEmpty && (
        <SegmentedControl
          label={translate('log.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: translate(`log.results.${value}`) }))}
          value={filter}
          onChange={onChangeFilter}
        />
      )}
    </>
  );
}
