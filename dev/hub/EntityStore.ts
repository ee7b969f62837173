import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { formatTimestamp } from './formats';
import { type Attributes, StateHistory, type StateRow } from './StateHistory';

interface SerializedRow {
  entity_id: string;
  state: string;
  attributes: Attributes;
  last_changed: string;
  last_updated: string;
}

/** A state object as the REST API sends it. */
export interface Entity extends SerializedRow {
  last_reported: string;
  context: { id: string; parent_id: null; user_id: null };
}

export function serializeRow(row: StateRow): SerializedRow {
  return {
    entity_id: row.entityId,
    state: row.state,
    attributes: row.attributes,
    last_changed: formatTimestamp(row.changedAt),
    last_updated: formatTimestamp(row.updatedAt),
  };
}

/** The hub's state machine. */
export class EntityStore {
  readonly history = new StateHistory();
  private readonly entities = new Map<string, Entity>();
  private readonly restCreatedIds = new Set<string>();
  private savedEntities = new Map<string, Entity>();

  constructor(private readonly getTime: () => number) {}

  getEntity(entityId: string): Entity | undefined {
    return this.entities.get(entityId);
  }

  listEntities(): Entity[] {
    return [...this.entities.values()];
  }

  isRestCreated(entityId: string): boolean {
    return this.restCreatedIds.has(entityId);
  }

  setEntity(entityId: string, state: string, attributes?: Attributes, changedAt?: number): void {
    const entity = this.entities.get(entityId);
    const nextAttributes = attributes ?? entity?.attributes ?? {};
    if (entity?.state === state && changedAt === undefined) {
      this.setAttributes(entityId, nextAttributes);
    } else {
      const time = changedAt ?? this.getTime();
      this.writeRow({
        entityId,
        state,
        attributes: nextAttributes,
        changedAt: time,
        updatedAt: time,
      });
    }
  }

  setAttributes(entityId: string, attributes: Attributes, updatedAt = this.getTime()): void {
    const entity = this.entities.get(entityId);
    if (!entity) throw new Error(`No entity has entityId=${entityId}`);
    if (isDeepStrictEqual(attributes, entity.attributes)) return;
    const changedAt = Date.parse(entity.last_changed);
    this.writeRow({ entityId, state: entity.state, attributes, changedAt, updatedAt });
  }

  /** Sets a state as `POST /api/states` does: an entity that it creates is lost in a restart. */
  postEntity(entityId: string, state: string, attributes: Attributes): void {
    if (!this.entities.has(entityId)) this.restCreatedIds.add(entityId);
    this.setEntity(entityId, state, attributes);
  }

  deleteEntity(entityId: string): void {
    if (!this.entities.has(entityId)) return;
    this.setEntity(entityId, '', {});
    this.entities.delete(entityId);
    this.restCreatedIds.delete(entityId);
  }

  saveStates(): void {
    this.savedEntities = new Map(this.entities);
  }

  /** Deletes the entities created over REST. The others get their saved states, dated `startedAt`. */
  restoreStates(startedAt: number): void {
    for (const entityId of this.restCreatedIds) this.entities.delete(entityId);
    this.restCreatedIds.clear();
    for (const [entityId, entity] of this.entities) {
      const { state, attributes } = this.savedEntities.get(entityId) ?? entity;
      this.setEntity(entityId, state, attributes, startedAt);
    }
  }

  private writeRow(row: StateRow): void {
    const serializedRow = serializeRow(row);
    this.history.addRow(row);
    this.entities.set(row.entityId, {
      ...serializedRow,
      last_reported: serializedRow.last_updated,
      context: { id: randomUUID(), parent_id: null, user_id: null },
    });
  }
}
