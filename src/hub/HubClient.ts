import type { Interval } from '@/time/intervals';

import type { StatisticsSession } from './StatisticsSession';

/** An entity's state at one time. */
export interface EntityState {
  entityId: string;
  /** Not always a number: "unavailable", "unknown" and "" are common. */
  state: string;
  friendlyName: string | null;
  unit: string | null;
  deviceClass: string | null;
  /** Whether the state has the `sample_end` attribute that this app, on any phone, pushes. */
  isPushed: boolean;
  /** The hub's `last_changed`, truncated to milliseconds. */
  lastChangedAt: number;
}

export interface StateUpdate {
  state: string;
  attributes: Record<string, string | null>;
}

export interface HubConfig {
  locationName: string;
  timeZone: string;
}

/** Home Assistant's API. Methods reject with `HubError`; `signal` cancels a request. */
export interface HubClient {
  getConfig(signal?: AbortSignal): Promise<HubConfig>;
  /** Returns null when the hub has no such entity. */
  getState(entityId: string, signal?: AbortSignal): Promise<EntityState | null>;
  /** Returns every well-formed entity. */
  listStates(signal?: AbortSignal): Promise<EntityState[]>;
  /** Returns the recorded state changes inside `interval`, oldest first; none without a recorder. */
  getHistory(entityId: string, interval: Interval, signal?: AbortSignal): Promise<EntityState[]>;
  /** Resolves only when the response echoes the state. `wasCreated` is true for status 201. */
  postState(
    entityId: string,
    update: StateUpdate,
    signal?: AbortSignal,
  ): Promise<{ wasCreated: boolean }>;
  /** Opens an authenticated WebSocket. Aborting `signal` closes it. */
  openStatisticsSession(signal?: AbortSignal): Promise<StatisticsSession>;
}
