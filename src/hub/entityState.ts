/** Without an offset, `Date.parse` would read the time in the phone's time zone. */
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

/** An entity's state at one time. Times are truncated to milliseconds. */
export interface EntityState {
  entityId: string;
  /** Not always a number: "unavailable", "unknown" and "" are common. */
  state: string;
  attributes: Record<string, unknown>;
  friendlyName: string | null;
  unit: string | null;
  deviceClass: string | null;
  /** Whether this app, on any phone, pushed the state. */
  isPushed: boolean;
  lastChangedAt: number;
  /** When the state or an attribute last changed. */
  lastUpdatedAt: number;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function parseTimestamp(value: unknown): number | null {
  const time = typeof value === 'string' && TIMESTAMP_PATTERN.test(value) ? Date.parse(value) : NaN;
  return Number.isNaN(time) ? null : time;
}

/** The hub does not validate attributes, so any of them can have any type. */
export function getStringOrNull(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}

/**
 * Returns null for a malformed state object. It is not a zod schema, which takes several times as
 * long over the thousands of entities in one response.
 */
export function parseEntityState(json: unknown): EntityState | null {
  if (!isObject(json)) return null;
  const { entity_id: entityId, state, attributes } = json;
  const lastChangedAt = parseTimestamp(json.last_changed);
  if (typeof entityId !== 'string' || typeof state !== 'string') return null;
  if (!isObject(attributes) || lastChangedAt === null) return null;

  return {
    entityId,
    state,
    attributes,
    friendlyName: getStringOrNull(attributes.friendly_name),
    unit: getStringOrNull(attributes.unit_of_measurement),
    deviceClass: getStringOrNull(attributes.device_class),
    isPushed: 'sample_end' in attributes || 'push_id' in attributes,
    lastChangedAt,
    lastUpdatedAt: parseTimestamp(json.last_updated) ?? lastChangedAt,
  };
}

/** Omits malformed elements, so that one entity cannot hide the others. */
export function parseEntityStates(elements: unknown[]): EntityState[] {
  return elements.map(parseEntityState).filter((entity) => entity !== null);
}
