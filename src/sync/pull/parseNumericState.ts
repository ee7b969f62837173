import type { EntityState } from '@/hub/entityState';
import type { NumericState } from '@/stores/bindingStore';

import { getSourceUnit } from './sourceUnits';

/** `Number()` alone also accepts "", "0x1F" and "Infinity". */
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i;

/** Returns null for a state that is not a number, such as "unavailable". */
export function parseNumericState(entity: EntityState): NumericState | null {
  if (!DECIMAL_PATTERN.test(entity.state.trim())) return null;
  return {
    value: Number(entity.state),
    unit: getSourceUnit(entity),
    changedAt: entity.lastChangedAt,
  };
}
