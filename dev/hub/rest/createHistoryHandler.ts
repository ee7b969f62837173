import type { RequestHandler } from 'express';
import { z } from 'zod';

import { DAY_MS } from '@/time/durations';

import { createTimestampSchema } from '../createTimestampSchema';
import type { HubState } from '../HubState';

const startTimeSchema = createTimestampSchema('Invalid datetime');

const querySchema = z.object({
  filter_entity_id: z.string('filter_entity_id is missing'),
  end_time: createTimestampSchema('Invalid end_time').optional(),
  skip_initial_state: z.string().optional(),
});

export function createHistoryHandler({ entityStore, faults }: HubState): RequestHandler {
  return (request, response, next) => {
    if (faults.settings.isRecorderDisabled) return next();

    const startTime = startTimeSchema.parse(request.params.startTime);
    const query = querySchema.parse(request.query);
    const interval = { startTime, endTime: query.end_time ?? startTime + DAY_MS };
    const includesInitialState = query.skip_initial_state === undefined;
    const rows = entityStore.getHistory(query.filter_entity_id, interval, includesInitialState);
    response.json(rows.length > 0 ? [rows] : []);
  };
}
