import { group } from 'd3-array';

import type { EntityState } from '@/hub/entityState';
import { normalizeSearchText } from '@/i18n/text';
import type { MetricKey } from '@/metrics/catalog';
import type { NumericState } from '@/stores/bindingStore';
import { parseNumericState } from '@/sync/pull/parseNumericState';
import { getSourceUnit } from '@/sync/pull/sourceUnits';

import { suggestMetricKey } from './suggestMetricKey';

/** An entity that a binding can read. */
export interface HubSensor {
  entityId: string;
  name: string;
  /** The canonical unit, or "" when the entity has none. */
  unit: string;
  /** Null while the entity is unavailable. */
  state: NumericState | null;
  suggestedMetricKey: MetricKey | null;
  searchText: string;
}

/** Treats the separators of an entity ID as spaces, so that "scale weight" finds `scale_weight`. */
function replaceSeparators(text: string): string {
  return text.replace(/[._]/g, ' ');
}

function createHubSensor(entity: EntityState): HubSensor | null {
  const state = parseNumericState(entity);
  // An entity with a unit is numeric, also while it is unavailable.
  if (entity.isPushed || (!state && entity.unit === null)) return null;

  const { entityId } = entity;
  const name = entity.friendlyName ?? entityId;
  const unit = state?.unit ?? getSourceUnit(entity);
  const searchText = replaceSeparators(`${normalizeSearchText(name)} ${entityId}`);
  const suggestedMetricKey = suggestMetricKey({ unit, value: state?.value ?? null, searchText });
  return { entityId, name, unit, state, suggestedMetricKey, searchText };
}

function compareSensors(first: HubSensor, second: HubSensor): number {
  // The search text has no case or accents, so the much slower `localeCompare` is not needed.
  const nameOrder = first.searchText < second.searchText ? -1 : 1;
  return Number(!first.suggestedMetricKey) - Number(!second.suggestedMetricKey) || nameOrder;
}

/** Returns the numeric entities that the app did not push: likely health sensors first, by name. */
export function rankSensors(entities: EntityState[]): HubSensor[] {
  return entities
    .map(createHubSensor)
    .filter((sensor) => sensor !== null)
    .sort(compareSensors);
}

/** Returns the sensors whose name or entity ID contains every word of `query`, by list section. */
export function searchSensors(
  sensors: HubSensor[],
  query: string,
): Map<'likely' | 'remaining', HubSensor[]> {
  const words = replaceSeparators(normalizeSearchText(query)).split(/\s+/);
  const matches = sensors.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
  return group(matches, (sensor) => (sensor.suggestedMetricKey ? 'likely' : 'remaining'));
}

export function findSensor(sensors: HubSensor[], entityId: string | null): HubSensor | undefined {
  return sensors.find((sensor) => sensor.entityId === entityId);
}
