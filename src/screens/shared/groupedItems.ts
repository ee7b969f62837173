export type GroupedItem<GroupKey, Row> =
  | { type: 'heading'; groupKey: GroupKey }
  | { type: 'row'; row: Row; isFirst: boolean; isLast: boolean };

/** Returns the items of a virtualized list: each group's heading, followed by its rows. */
export function flattenGroups<GroupKey, Row>(
  groups: ReadonlyMap<GroupKey, readonly Row[]>,
): GroupedItem<GroupKey, Row>[] {
  return [...groups].flatMap(([groupKey, rows]) => [
    { type: 'heading' as const, groupKey },
    ...rows.map((row, index) => ({
      type: 'row' as const,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);
}
