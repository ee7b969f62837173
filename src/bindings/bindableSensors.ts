import { group } from 'd3-array';

import type { EntityState } from '@/hub/entityState';
import { normalizeSearchText } from '@/i18n/text';
import type { MetricKey } from '@/metrics/catalog';

import { parseMeasurementTime } from './sourceChanges';
import { getSourceUnit, type NumericState, parseNumericState } from './sourceUnits';
import { suggestMetricKey } from './suggestions';

/** An entity that a binding can read. */
export interface BindableSensor {
  entityId: string;
  name: string;
  /** The canonical unit, or "" when the entity has none. */
  unit: string;
  /** Null while the entity is unavailable, and for a timestamp sensor. */
  state: NumericState | null;
  /** The state of a timestamp sensor. */
  time: number | null;
  attributes: EntityState['attributes'];
  suggestedMetricKey: MetricKey | null;
  searchText: string;
}

export interface BindableSensors {
  /** Those with a suggested metric first, and then by name. */
  numericSensors: BindableSensor[];
  timestampSensors: BindableSensor[];
}

/** Treats the separators of an entity ID as spaces, so that "scale weight" finds `scale_weight`. */
function replaceSeparators(text: string): string {
  return text.replace(/[._]/g, ' ');
}

function createSensor(
  entity: EntityState,
  writableMetricKeys: readonly MetricKey[],
): BindableSensor {
  const { entityId, attributes } = entity;
  const name = entity.friendlyName ?? entityId;
  const state = parseNumericState(entity);
  const unit = state?.unit ?? getSourceUnit(entity);
  const time = isTimestampSensor(entity) ? parseMeasurementTime(entity.state) : null;
  const searchText = replaceSeparators(`${normalizeSearchText(name)} ${entityId}`);
  const metricKey = suggestMetricKey({ unit, value: state?.value ?? null, searchText });
  const suggestedMetricKey = metricKey && writableMetricKeys.includes(metricKey) ? metricKey : null;
  return { entityId, name, unit, state, time, attributes, suggestedMetricKey, searchText };
}

function isTimestampSensor({ deviceClass }: EntityState): boolean {
  return deviceClass === 'timestamp';
}

function compareSensors(first: BindableSensor, second: BindableSensor): number {
  // The search text has no case or accents, so the much slower `localeCompare` is not needed.
  const nameOrder = first.searchText < second.searchText ? -1 : 1;
  return Number(!first.suggestedMetricKey) - Number(!second.suggestedMetricKey) || nameOrder;
}

/** Returns the entities that a binding can read, without those that the app pushed. */
export function listBindableSensors(
  entities: EntityState[],
  writableMetricKeys: readonly MetricKey[],
): BindableSensors {
  function listSensors(isIncluded: (entity: EntityState) => boolean): BindableSensor[] {
    return entities
      .filter((entity) => !entity.isPushed && isIncluded(entity))
      .map((entity) => createSensor(entity, writableMetricKeys))
      .sort(compareSensors);
  }
  return {
    // An entity with a unit is numeric, also while it is unavailable.
    numericSensors: listSensors(
      (entity) => entity.unit !== null || parseNumericState(entity) !== null,
    ),
    timestampSensors: listSensors(isTimestampSensor),
  };
}

/** Returns the sensors whose name or entity ID contains every word of `query`, by list section. */
export function searchSensors(
  sensors: BindableSensor[],
  query: string,
): Map<'likely' | 'remaining', BindableSensor[]> {
  const words = replaceSeparators(normalizeSearchText(query)).split(/\s+/);
  const matches = sensors.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
  return group(matches, (sensor) => (sensor.suggestedMetricKey ? 'likely' : 'remaining'));
}

export function findSensor(
  sensors: BindableSensor[],
  entityId: string | null,
): BindableSensor | undefined {
  return sensors.find((sensor) => sensor.entityId === entityId);
}

/** Returns the attributes of `sensor` that can be its measurement time. */
export function listTimeAttributes({
  attributes,
}: BindableSensor): { attributeName: string; time: number }[] {
  return Object.entries(attributes).flatMap(([attributeName, value]) => {
    const time = attributeName === 'last_reset' ? null : parseMeasurementTime(value);
    return time === null ? [] : [{ attributeName, time }];
  });
}
