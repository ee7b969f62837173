import { bisector } from 'd3-array';

import type { Interval } from '@/time/intervals';

export type Attributes = Record<string, unknown>;

export interface StateRow {
  entityId: string;
  /** Empty for the removal of an entity. */
  state: string;
  attributes: Attributes;
  changedAt: number;
  /** Later than `changedAt` when only the attributes changed. */
  updatedAt: number;
}

const rowBisector = bisector((row: StateRow) => row.updatedAt);

/** The recorder's states table. */
export class StateHistory {
  /** Each list is ordered by `updatedAt`. */
  private readonly rowsByEntityId = new Map<string, StateRow[]>();

  addRow(row: StateRow): void {
    const rows = this.rowsByEntityId.get(row.entityId) ?? [];
    rows.splice(rowBisector.right(rows, row.updatedAt), 0, row);
    this.rowsByEntityId.set(row.entityId, rows);
  }

  /**
   * The hub's start is exclusive to the microsecond, so a start in whole milliseconds includes the
   * rows in that millisecond.
   */
  listRows(entityId: string, { startTime, endTime }: Interval): StateRow[] {
    const rows = this.rowsByEntityId.get(entityId) ?? [];
    return rows.slice(rowBisector.left(rows, startTime), rowBisector.left(rows, endTime));
  }

  findRowBefore(entityId: string, time: number): StateRow | undefined {
    const rows = this.rowsByEntityId.get(entityId) ?? [];
    return rows[rowBisector.left(rows, time) - 1];
  }
}
