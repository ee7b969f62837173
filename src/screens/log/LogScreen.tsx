import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, useMemo, useState } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { useTabContentInsets } from '@/components/layout/insets';
import { Screen } from '@/components/layout/Screen';
import { useLogEntries } from '@/data/log';
import { useLocalizer, useNow, useTimeZone } from '@/data/runtime';
import { GroupedList } from '@/screens/shared/GroupedList';

import { filterEntries, groupEntriesByDay, type LogFilter } from './logEntries';
import { LogHeader } from './LogHeader';
import { LogRow } from './LogRow';

interface EmptyLogProps {
  filter: LogFilter;
  onShowAll: () => void;
}

function EmptyLog({ filter, onShowAll }: EmptyLogProps): ReactElement {
  const { translate } = useLocalizer();
  const isFiltered = filter !== 'all';
  return (
    <EmptyState
      icon={isFiltered ? ListFilter : ScrollText}
      title={translate(`log.empty.${filter}.title`)}
      description={translate(`log.empty.${filter}.description`)}
      action={isFiltered ? { label: translate('log.showAll'), onPress: onShowAll } : undefined}
    />
  );
}

export function LogScreen(): ReactElement {
  const { formatDay } = useLocalizer();
  const entries = useLogEntries();
  const [filter, setFilter] = useState<LogFilter>('all');
  const contentInsets = useTabContentInsets();
  const now = useNow();
  const timeZone = useTimeZone();
  const entriesByDay = useMemo(
    () => groupEntriesByDay(filterEntries(entries ?? [], filter), timeZone),
    [entries, filter, timeZone],
  );

  return (
    <Screen>
      <GroupedList
        groups={entriesByDay}
        formatHeading={(dayStart) => formatDay(dayStart, now)}
        getRowKey={(entry) => String(entry.id)}
        renderRow={(entry) => <LogRow entry={entry} />}
        ListHeaderComponent={
          <LogHeader entryCount={entries?.length ?? 0} filter={filter} onChangeFilter={setFilter} />
        }
        ListEmptyComponent={
          entries && <EmptyLog filter={filter} onShowAll={() => setFilter('all')} />
        }
        contentContainerStyle={{ ...contentInsets, flexGrow: 1 }}
      />
    </Screen>
  );
}
