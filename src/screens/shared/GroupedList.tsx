import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import { GroupedRow } from '@/components/core/GroupedRow';
import { SectionLabel } from '@/components/layout/SectionLabel';

import { flattenGroups, type GroupedItem } from './flattenGroups';

interface GroupedListProps<GroupKey, Row> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'contentContainerStyle'
> {
  groups: ReadonlyMap<GroupKey, readonly Row[]>;
  formatHeading: (groupKey: GroupKey) => string;
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
}

/** A virtualized list that draws each group as a heading above a card of rows. */
export function GroupedList<GroupKey extends string | number, Row>({
  groups,
  formatHeading,
  getRowKey,
  renderRow,
  ...listProps
}: GroupedListProps<GroupKey, Row>): ReactElement {
  const items = useMemo(() => flattenGroups(groups), [groups]);

  function getItemKey(item: GroupedItem<GroupKey, Row>): string {
    return item.type === 'heading' ? `heading:${item.groupKey}` : getRowKey(item.row);
  }

  function renderItem({ item }: { item: GroupedItem<GroupKey, Row> }): ReactElement {
    if (item.type === 'heading') return <SectionLabel title={formatHeading(item.groupKey)} />;
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        {renderRow(item.row)}
      </GroupedRow>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise rows inserted above the first visible one scroll the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
