import type { StatisticsSession } from '@/hub/statisticsSession';
import type { ImportRange } from '@/stores/statisticsStore';

import type { SyncDependencies } from '../dependencies';

/** The dependencies of one pass over the enabled metrics, which uses one WebSocket connection. */
export interface ImportAttempt extends SyncDependencies {
  session: StatisticsSession;
  range: ImportRange;
}
