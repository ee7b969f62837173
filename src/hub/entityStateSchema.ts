import { z } from 'zod';

import type { EntityState } from './HubClient';

/** The hub does not validate attributes, so any of them can have any type. */
const attributeSchema = z.unknown().optional();

export const entityStateSchema = z
  .object({
    entity_id: z.string(),
    state: z.string(),
    attributes: z.object({
      friendly_name: attributeSchema,
      unit_of_measurement: attributeSchema,
      device_class: attributeSchema,
      sample_end: attributeSchema,
    }),
    last_changed: z.iso.datetime({ offset: true }),
  })
  .transform(({ entity_id, state, attributes, last_changed }): EntityState => ({
    entityId: entity_id,
    state,
    friendlyName: getStringOrNull(attributes.friendly_name),
    unit: getStringOrNull(attributes.unit_of_measurement),
    deviceClass: getStringOrNull(attributes.device_class),
    isPushed: attributes.sample_end !== undefined,
    lastChangedAt: Date.parse(last_changed),
  }));

/** Omits malformed elements, so that one entity cannot hide the others. */
export const entityStateListSchema = z
  .array(z.unknown())
  .transform((elements) =>
    elements.flatMap((element) => entityStateSchema.safeParse(element).data ?? []),
  );

function getStringOrNull(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}
