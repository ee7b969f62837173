import { sort } from 'd3-array';
import { Router } from 'express';
import { z } from 'zod';

import { DAY_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import type { EntityStore } from '../EntityStore';
import { createTimestampSchema, formatTimestamp } from '../formats';
import type { HubState } from '../HubState';
import { requireUser } from './authorization';
import { requireComponent } from './middleware';

interface StateChangeEntry {
  entity_id: string;
  name: unknown;
  state: string;
  when: string;
}

const startTimeSchema = createTimestampSchema('Invalid datetime');

const querySchema = z.object({
  entity: z.string().optional(),
  end_time: createTimestampSchema('Invalid end_time').optional(),
});

export function createLogbookRouter({
  authStore,
  entityStore,
  lifecycleEvents,
  settings,
}: HubState): Router {
  const router = Router({ strict: true });
  router.use(requireComponent(settings, 'logbook'));

  router.get('/api/logbook/:startTime', (request, response) => {
    requireUser(authStore, request);
    const startTime = startTimeSchema.parse(request.params.startTime);
    const { entity, end_time: endTime = startTime + DAY_MS } = querySchema.parse(request.query);
    const stateChanges = listStateChanges(entityStore, { startTime, endTime });
    const lifecycleEntries = lifecycleEvents
      .filter(({ time }) => time >= startTime && time < endTime)
      .map(({ message, time }) => ({
        name: 'Home Assistant',
        message,
        icon: 'mdi:home-assistant',
        domain: 'homeassistant',
        when: formatTimestamp(time),
      }));
    // An entity filter also excludes the hub's starts and stops.
    const entries = entity
      ? stateChanges.filter((entry) => entity.split(',').includes(entry.entity_id))
      : [...stateChanges, ...lifecycleEntries];
    response.json(sort(entries, (entry) => entry.when));
  });

  return router;
}

/** The logbook omits entities that have a unit, and an entity's first state. */
function listStateChanges(entityStore: EntityStore, interval: Interval): StateChangeEntry[] {
  const { history } = entityStore;
  return entityStore
    .listEntities()
    .filter((entity) => !entity.attributes.unit_of_measurement)
    .flatMap((entity) => history.listRows(entity.entity_id, interval))
    .filter((row) => {
      const previousState = history.findRowBefore(row.entityId, row.updatedAt)?.state;
      return row.state && previousState && row.state !== previousState;
    })
    .map(({ entityId, attributes, state, updatedAt }) => ({
      entity_id: entityId,
      name: attributes.friendly_name,
      state,
      when: formatTimestamp(updatedAt),
    }));
}
