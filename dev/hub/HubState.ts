import type { EntityStore } from './EntityStore';
import type { FaultInjector } from './FaultInjector';
import type { RequestLog } from './RequestLog';
import type { StatisticsStore } from './StatisticsStore';

/** What the REST API, the WebSocket API and the page of one fake hub share. */
export interface HubState {
  entityStore: EntityStore;
  statisticsStore: StatisticsStore;
  requestLog: RequestLog;
  faults: FaultInjector;
}
