import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Interval } from '@/time/intervals';

export type Attributes = Record<string, unknown>;

interface HistoryRow {
  entity_id: string;
  state: string;
  attributes: Attributes;
  last_changed: string;
  last_updated: string;
}

/** A state object as the REST API sends it. */
export interface Entity extends HistoryRow {
  last_reported: string;
  context: { id: string; parent_id: null; user_id: null };
}

/** The hub's state machine and its recorded state changes. */
export class EntityStore {
  private readonly entities = new Map<string, Entity>();
  private readonly restCreatedIds = new Set<string>();
  private readonly historyRows: HistoryRow[] = [];
  private savedEntities: Entity[] = [];

  getEntity(entityId: string): Entity | undefined {
    return this.entities.get(entityId);
  }

  listEntities(): Entity[] {
    return [...this.entities.values()];
  }

  setEntity(
    entityId: string,
    state: string,
    attributes?: Attributes,
    lastChangedAt?: number,
  ): Entity {
    const previous = this.entities.get(entityId);
    const timestamp = formatTimestamp(lastChangedAt ?? Date.now());
    const isSameState = previous?.state === state && lastChangedAt === undefined;
    const row: HistoryRow = {
      entity_id: entityId,
      state,
      attributes: attributes ?? previous?.attributes ?? {},
      last_changed: isSameState ? previous.last_changed : timestamp,
      last_updated: timestamp,
    };
    if (isSameState && isDeepStrictEqual(row.attributes, previous.attributes)) return previous;
    if (!isSameState) this.historyRows.push(row);

    const context = { id: randomUUID(), parent_id: null, user_id: null };
    const entity = { ...row, last_reported: timestamp, context };
    this.entities.set(entityId, entity);
    return entity;
  }

  /** Sets a state as `POST /api/states` does: an entity that it creates is lost in a restart. */
  postEntity(entityId: string, state: string, attributes: Attributes): Entity {
    if (!this.entities.has(entityId)) this.restCreatedIds.add(entityId);
    return this.setEntity(entityId, state, attributes);
  }

  deleteEntity(entityId: string): void {
    if (!this.entities.has(entityId)) return;
    // The recorder stores a removal as a row with an empty state.
    this.setEntity(entityId, '', {});
    this.entities.delete(entityId);
    this.restCreatedIds.delete(entityId);
  }

  deleteRestCreatedEntities(): void {
    for (const entityId of this.restCreatedIds) this.entities.delete(entityId);
    this.restCreatedIds.clear();
  }

  saveStates(): void {
    this.savedEntities = this.listEntities();
  }

  restoreSavedStates(): void {
    this.deleteRestCreatedEntities();
    for (const { entity_id: entityId, state, attributes } of this.savedEntities) {
      if (this.entities.has(entityId)) this.setEntity(entityId, state, attributes);
    }
  }

  /**
   * The hub's start is exclusive to the microsecond, so a start in whole milliseconds includes the
   * changes in that millisecond. The initial state is the earlier value, dated at the start.
   */
  getHistory(
    entityId: string,
    { startTime, endTime }: Interval,
    includesInitialState: boolean,
  ): HistoryRow[] {
    const rows = this.historyRows
      .filter((row) => row.entity_id === entityId && getChangeTime(row) < endTime)
      .sort((first, second) => getChangeTime(first) - getChangeTime(second));
    const changes = rows.filter((row) => getChangeTime(row) >= startTime);
    const initialRow = rows.findLast((row) => getChangeTime(row) < startTime);
    if (!includesInitialState || !initialRow) return changes;

    const timestamp = formatTimestamp(startTime);
    return [{ ...initialRow, last_changed: timestamp, last_updated: timestamp }, ...changes];
  }
}

function getChangeTime(row: HistoryRow): number {
  return Date.parse(row.last_changed);
}

/** Formats `time` as Python's `isoformat` does: with microseconds, unless they are zero. */
function formatTimestamp(time: number): string {
  return new Date(time).toISOString().replace('Z', '000+00:00').replace('.000000', '');
}
