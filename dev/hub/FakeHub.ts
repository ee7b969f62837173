import type { Attributes, Entity } from './EntityStore';
import type { RecordedRequest } from './RequestLog';
import type { Statistic } from './StatisticsStore';

/** A running stand-in for Home Assistant. Faults apply to REST and WebSocket, not to its page. */
export interface FakeHub {
  /** The origin, without a trailing slash. */
  readonly url: string;
  /** API requests and WebSocket handshakes, oldest first, without CORS preflights. */
  readonly requests: readonly RecordedRequest[];
  /** Empties `requests` and resets the maximum concurrent request count. */
  clearRequests(): void;
  getMaxConcurrentRequestCount(): number;
  /** Counts each rejected token and each request that its user is not allowed to make. */
  getFailedLoginCount(): number;

  getEntity(entityId: string): Entity | undefined;
  listEntities(): Entity[];
  /**
   * Sets a state as an integration does. Omitted `attributes` are kept. Without `lastChangedAt`,
   * `last_changed` moves only when the state differs.
   */
  setEntity(entityId: string, state: string, attributes?: Attributes, lastChangedAt?: number): void;
  deleteEntity(entityId: string): void;
  getStatistics(statisticId: string): Statistic | undefined;
  clearStatistic(statisticId: string): void;
  /** Drops sockets and deletes entities created over REST. History and statistics stay. */
  restart(): void;
  /** Saves the states that `crash` restores, as the hub does every 15 minutes. */
  saveStates(): void;
  /** Like `restart`, but the remaining entities return to their states at the last `saveStates`. */
  crash(): void;
  /** Without the recorder, the history route and the statistics commands do not exist. */
  setRecorderEnabled(isEnabled: boolean): void;

  /** Responds to every request with `status` and a text body such as "400: Bad Request". */
  setForcedStatus(status: number | null): void;
  /** Responds to every request with `status` and an HTML body, as a reverse proxy does. */
  setProxyStatus(status: number | null): void;
  /** Delays each request and each WebSocket command. */
  setDelay(delayMs: number): void;
  /** Drops each connection before its request is handled. */
  setConnectionDropped(isDropped: boolean): void;
  /** Handles each request, then drops the connection instead of responding. */
  setResponseDropped(isDropped: boolean): void;
  /** Responds to every request with an HTML page and status 200, as an access proxy does. */
  setLoginPage(isShown: boolean): void;
  /** Requests are recorded, then wait until the returned function is called. So do commands. */
  holdRequests(): () => void;

  getOpenSocketCount(): number;
  dropSockets(): void;
  /** Each socket executes `messageCount` commands and drops on the next; null removes the limit. */
  dropSocketAfterMessages(messageCount: number | null): void;

  /** Stops the server and closes every connection. */
  close(): Promise<void>;
}
