import { type ReactElement, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useTabContentInsets } from '@/components/layout/insets';
import { Screen } from '@/components/layout/Screen';
import { useLocalizer, useNow, useSyncContext } from '@/data/runtime';
import { GroupedList } from '@/screens/shared/GroupedList';

import { EmptyLog } from './EmptyLog';
import { filterEntries, type LogFilter } from './filterEntries';
import { groupEntriesByDay } from './groupEntriesByDay';
import { LogHeader } from './LogHeader';
import { LogRow } from './LogRow';

export function LogScreen(): ReactElement {
  const { formatDay } = useLocalizer();
  const { logStore, clock } = useSyncContext();
  const { entries } = useStore(logStore);
  const [filter, setFilter] = useState<LogFilter>('all');
  const contentInsets = useTabContentInsets();
  const now = useNow();
  const timeZone = clock.getTimeZone();
  const entriesByDay = useMemo(
    () => groupEntriesByDay(filterEntries(entries, filter), timeZone),
    [entries, filter, timeZone],
  );

  return (
    <Screen>
      <GroupedList
        groups={entriesByDay}
        formatHeading={(dayStart) => formatDay(dayStart, now)}
        getRowKey={(entry) => entry.id}
        renderRow={(entry) => <LogRow entry={entry} />}
        ListHeaderComponent={
          <LogHeader entryCount={entries.length} filter={filter} onChangeFilter={setFilter} />
        }
        ListEmptyComponent={<EmptyLog filter={filter} onShowAll={() => setFilter('all')} />}
        contentContainerStyle={{ ...contentInsets, flexGrow: 1 }}
      />
    </Screen>
  );
}
