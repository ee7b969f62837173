import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { useLocalizer } from '@/data/runtime';

import type { LogFilter } from './filterEntries';

interface EmptyLogProps {
  filter: LogFilter;
  onShowAll: () => void;
}

export function EmptyLog({ filter, onShowAll }: EmptyLogProps): ReactElement {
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
