import { z } from 'zod';

import type { EntityState } from './HubClient';

/** Without an offset, `Date.parse` would read the time in the phone's time zone. */
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

export const entityStateSchema = z
  .unknown()
  .transform(parseEntityState)
  .pipe(z.custom<EntityState>((entity) => entity !== null));

/** Omits malformed elements, so that one entity cannot hide the others. */
export const entityStateListSchema = z
  .array(z.unknown())
  .transform((elements) => elements.map(parseEntityState).filter((entity) => entity !== null));

/**
 * Returns null for a malformed state object. It is not a `z.object`, which takes several times as
 * long over the thousands of entities in one response.
 */
function parseEntityState(json: unknown): EntityState | null {
  if (!isObject(json)) return null;
  const { entity_id: entityId, state, attributes } = json;
  if (typeof entityId !== 'string' || typeof state !== 'string' || !isObject(attributes)) {
    return null;
  }

  const lastChangedAt = parseTimestamp(json.last_changed);
  if (Number.isNaN(lastChangedAt)) return null;
  return {
    entityId,
    state,
    friendlyName: getStringOrNull(attributes.friendly_name),
    unit: getStringOrNull(attributes.unit_of_measurement),
    deviceClass: getStringOrNull(attributes.device_class),
    isPushed: attributes.sample_end !== undefined,
    lastChangedAt,
  };
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function parseTimestamp(value: unknown): number {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value) ? Date.parse(value) : NaN;
}

/** The hub does not validate attributes, so any of them can have any type. */
function getStringOrNull(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}
