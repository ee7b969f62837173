import { getNameSlug } from '@/hub/entityId';
import type { Translate } from '@/i18n/translation';

// Household members have different names, which keeps their dashboards and automations separate.

/** Returns "Step goal (Zoë)". The hub renders no template in a title, so the name stays text. */
export function formatPersonalTitle(
  title: string,
  personName: string | null,
  translate: Translate,
): string {
  if (personName === null) return title;
  return translate('automations.personalTitle', { title, personName });
}

/** Returns "vitalume_zoe_step_goal" for the `key` "step_goal". */
export function getPersonalId(key: string, personName: string | null): string {
  if (personName === null) return `vitalume_${key}`;
  return `vitalume_${getNameSlug(personName)}_${key}`;
}
