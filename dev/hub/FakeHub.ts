import type { Token } from './auth/AuthStore';
import type { AutomationConfig } from './AutomationStore';
import type { Device } from './devices/Device';
import type { SensorEdit } from './devices/SensorRegistry';
import type { Entity } from './EntityStore';
import type { RequestFault, RequestFilter } from './FaultInjector';
import type { UnitSystem } from './hubConfig';
import type { Dashboard } from './HubState';
import type { RecordedRequest, SocketMessage } from './RequestLog';
import type { Attributes } from './StateHistory';
import type { Statistic } from './StatisticsStore';

interface RequestControls {
  /** API requests and WebSocket handshakes, oldest first, without CORS preflights. */
  readonly requests: readonly RecordedRequest[];
  /** WebSocket logins and commands, oldest first. */
  readonly socketMessages: readonly SocketMessage[];
  /** Empties both lists and resets the maximum concurrent request count. */
  clearRequests(): void;
  getMaxConcurrentRequestCount(): number;
  getOpenSocketCount(): number;
}

interface AuthControls {
  /** Counts what the hub counts toward an IP ban, such as each 401. Nothing resets it. */
  getFailedLoginCount(): number;
  /** The first two are `ADMIN_TOKEN` and `NON_ADMIN_TOKEN`. */
  listTokens(): Token[];
  /** Also closes the token's sockets. A device's webhook keeps working. */
  revokeToken(accessToken: string): void;
  /** Each login in progress aborts with `login_expired` at its code, as after 5 minutes. */
  expireLogins(): void;
}

interface StateControls {
  getEntity(entityId: string): Entity | undefined;
  listEntities(): Entity[];
  /**
   * Sets a state as an integration does. Omitted `attributes` are kept. Without `changedAt`,
   * `last_changed` moves only when the state differs.
   */
  setEntity(entityId: string, state: string, attributes?: Attributes, changedAt?: number): void;
  /** Replaces the attributes, which moves `last_updated` but not `last_changed`. */
  setAttributes(entityId: string, attributes: Attributes, updatedAt?: number): void;
  deleteEntity(entityId: string): void;
  /** Returns an imported statistic. */
  getStatistics(statisticId: string): Statistic | undefined;
  /** Includes the statistics that the hub compiles for sensors, which have no rows in the fake. */
  listStatisticIds(): string[];
  clearStatistic(statisticId: string): void;
  /** Imports are acknowledged, but stored only when the returned function is called. */
  holdStatistics(): () => void;
}

/** What a user sees and does in the hub's own interface. */
interface UserControls {
  listDevices(): Device[];
  editDevice(deviceId: string, changes: Partial<Device['userOptions']>): void;
  removeDevice(deviceId: string): void;
  /** Renames, disables or otherwise edits a device's sensor in the entity registry. */
  editSensor(entityId: string, edit: SensorEdit): void;
  /** Deletes a device's sensor from the entity registry. */
  removeSensor(entityId: string): void;
  listDashboards(): Dashboard[];
  editDashboard(urlPath: string, config: object): void;
  deleteDashboard(urlPath: string): void;
  listAutomations(): AutomationConfig[];
  saveAutomation(config: AutomationConfig): void;
  deleteAutomation(automationId: string): void;
}

interface SystemControls {
  /** Saves the states for the next start and compiles statistics, as the hub does periodically. */
  saveStates(): void;
  /**
   * Drops sockets and deletes the entities created over REST. The others keep their states, with
   * `last_changed` at `startedAt`. History and statistics stay.
   */
  restart(startedAt?: number): void;
  /**
   * Like `restart`, but entities return to their states at the last `saveStates` or `restart`. A
   * device's sensor also returns to its unit of that time, or is `unknown` if it was never saved.
   */
  crash(startedAt?: number): void;
  /** Without the recorder, the history, the logbook and the statistics commands do not exist. */
  setRecorderEnabled(isEnabled: boolean): void;
  setLogbookEnabled(isEnabled: boolean): void;
  setMobileAppEnabled(isEnabled: boolean): void;
  setUnitSystem(unitSystem: UnitSystem): void;
}

/** A reverse proxy in front of the hub. Its responses are HTML pages. */
interface ProxyControls {
  /** Responds to every request with `status`. */
  setProxyStatus(status: number | null): void;
  /** Responds with `status` except to `GET /api/`, `GET /api/states`, and GET or POST of a state. */
  setBlockedRouteStatus(status: number | null): void;
  /** Responds to every request with a login page and status 200. */
  setLoginPage(isShown: boolean): void;
  /** Responds with 403 to a request or WebSocket handshake that lacks one of `headers`. */
  setRequiredHeaders(headers: Record<string, string>): void;
  /** Redirects every request to the same path at `baseUrl`. The default `status` is 302. */
  setRedirect(baseUrl: string | null, status?: number): void;
}

interface FaultControls {
  /** Responds to every request with `status` and the hub's own body, such as "401: Unauthorized". */
  setForcedStatus(status: number | null): void;
  /** Delays each request and each WebSocket command. */
  setDelay(delayMs: number): void;
  /** Drops each connection before its request is handled. */
  setConnectionDropped(isDropped: boolean): void;
  /** Handles each request or command, then drops the connection. Handshakes are not affected. */
  setResponseDropped(isDropped: boolean): void;
  /** Requests are recorded, then wait until the returned function is called. So do commands. */
  holdRequests(): () => void;
  /**
   * Applies `fault`, by default a dropped connection, to the requests and commands that `isFailing`
   * selects. The returned function ends that, and returns how many were selected.
   */
  failRequests(isFailing: RequestFilter, fault?: RequestFault): () => number;
  dropSockets(): void;
  /** Each socket executes `messageCount` commands and drops on the next; null removes the limit. */
  dropSocketAfterMessages(messageCount: number | null): void;
}

/** A running stand-in for Home Assistant. Faults apply to HTTP and WebSocket, not to its page. */
export interface FakeHub
  extends
    RequestControls,
    AuthControls,
    StateControls,
    UserControls,
    SystemControls,
    ProxyControls,
    FaultControls {
  /** The origin, without a trailing slash. */
  readonly url: string;
  /**
   * Gives `url` to another household's hub, which knows no token or device of this one. Closing that
   * hub gives `url` back.
   */
  startOtherHub(): FakeHub;
  /** Stops the server and closes every connection. */
  close(): Promise<void>;
}
