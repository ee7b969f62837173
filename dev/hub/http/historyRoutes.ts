import { Router } from 'express';
import { z } from 'zod';

import { DAY_MS } from '@/time/durations';

import { serializeRow } from '../EntityStore';
import { createTimestampSchema, formatTimestamp } from '../formats';
import type { HubState } from '../HubState';
import type { StateHistory, StateRow } from '../StateHistory';
import { requireUser } from './authorization';
import { requireComponent } from './middleware';

const startTimeSchema = createTimestampSchema('Invalid datetime');

/** The hub checks only that such a parameter is present, so `no_attributes=false` sets it. */
const flagSchema = z
  .string()
  .optional()
  .transform((value) => value !== undefined);

const querySchema = z.object({
  filter_entity_id: z.string('filter_entity_id is missing').toLowerCase(),
  end_time: createTimestampSchema('Invalid end_time').optional(),
  significant_changes_only: z.string().default('1'),
  skip_initial_state: flagSchema,
  minimal_response: flagSchema,
  no_attributes: flagSchema,
});

type HistoryQuery = z.infer<typeof querySchema>;

export function createHistoryRouter({ authStore, entityStore, settings }: HubState): Router {
  const router = Router({ strict: true });
  router.use(requireComponent(settings, 'history'));

  router.get('/api/history/period/:startTime', (request, response) => {
    requireUser(authStore, request);
    const startTime = startTimeSchema.parse(request.params.startTime);
    const query = querySchema.parse(request.query);
    const rowLists = query.filter_entity_id
      .split(',')
      .map((entityId) => selectRows(entityStore.history, entityId, startTime, query))
      .filter((rows) => rows.length > 0);
    response.json(rowLists.map((rows) => serializeRows(rows, query)));
  });

  return router;
}

/** The initial state is the earlier value, dated `startTime`. */
function selectRows(
  history: StateHistory,
  entityId: string,
  startTime: number,
  query: HistoryQuery,
): StateRow[] {
  const rows = history
    .listRows(entityId, { startTime, endTime: query.end_time ?? startTime + DAY_MS })
    .filter((row) => query.significant_changes_only === '0' || row.changedAt === row.updatedAt);
  const initialRow = history.findRowBefore(entityId, startTime);
  if (query.skip_initial_state || !initialRow) return rows;
  return [{ ...initialRow, changedAt: startTime, updatedAt: startTime }, ...rows];
}

function serializeRows(rows: StateRow[], query: HistoryQuery): object[] {
  return rows.flatMap((row, index): object[] => {
    if (!query.minimal_response || index === 0) {
      return [serializeRow(query.no_attributes ? { ...row, attributes: {} } : row)];
    }
    if (row.state === rows[index - 1]?.state) return [];
    return [{ state: row.state || null, last_changed: formatTimestamp(row.updatedAt) }];
  });
}
