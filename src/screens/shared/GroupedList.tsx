import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/core/Divider';
import { SheetScrollView } from '@/components/core/sheetDrag';
import { type SectionAction, SectionLabel } from '@/components/layout/Section';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES } from '@/theme/tokens';

import { flattenGroups, type GroupedItem } from './groupedItems';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps one item of a virtualized list, so that consecutive items look like a `ListGroup`. */
function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

interface GroupedListProps<GroupKey, Row> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'contentContainerStyle'
> {
  groups: ReadonlyMap<GroupKey, readonly Row[]>;
  formatHeading: (groupKey: GroupKey) => string;
  getHeadingAction?: (groupKey: GroupKey, rows: readonly Row[]) => SectionAction | undefined;
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
}

/** A virtualized list that draws each group as a heading above a card of rows. */
export function GroupedList<GroupKey extends string | number, Row>({
  groups,
  formatHeading,
  getHeadingAction,
  getRowKey,
  renderRow,
  ...listProps
}: GroupedListProps<GroupKey, Row>): ReactElement {
  const items = useMemo(() => flattenGroups(groups), [groups]);

  function getItemKey(item: GroupedItem<GroupKey, Row>): string {
    return item.type === 'heading' ? `heading:${item.groupKey}` : getRowKey(item.row);
  }

  function renderItem({ item }: { item: GroupedItem<GroupKey, Row> }): ReactElement {
    if (item.type === 'heading') {
      const action = getHeadingAction?.(item.groupKey, groups.get(item.groupKey) ?? []);
      return <SectionLabel title={formatHeading(item.groupKey)} action={action} />;
    }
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
      renderScrollComponent={SheetScrollView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise rows inserted above the first visible one scroll the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    borderLeftWidth: SIZES.border,
    borderRightWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: SIZES.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: SIZES.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
