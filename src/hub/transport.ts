import type { SensorDef, SensorKey } from '@/metrics/sensors';

import type { HubClient } from './hubClient';
import type { HubError } from './HubError';
import type { DeviceManager } from './transports/deviceManager';

/** A sensor's new state, with everything that the hub needs to show it. */
export interface SensorUpdate {
  sensor: SensorDef;
  entityId: string;
  friendlyName: string;
  /** A number or an ISO 8601 time. Null sets the state `unknown`. */
  value: number | string | null;
  unit: string | null;
  /** Includes `sensor_key` and `push_id`. */
  attributes: Record<string, string | number>;
  /** Whether the hub may lack the sensor, or hold it with another unit. */
  requiresRegistration: boolean;
}

export type SendOutcome =
  /** The hub confirmed the state. `entityId` is the ID under which it holds the sensor. */
  | { status: 'sent'; entityId: string }
  /** A user has disabled the entity on the hub. */
  | { status: 'disabled' }
  | { status: 'failed'; error: HubError };

export interface HubSensor {
  entityId: string;
  /** The state's `push_id` attribute. */
  pushId: string | null;
  /** Set when the entity belongs to this phone's device, whatever its ID is by now. */
  deviceSensorKey: SensorKey | null;
}

/** How sensors reach the hub. Methods reject with `HubError`. */
export interface HubTransport {
  /** Resolves with one outcome for each update, in order. Rejects when none was delivered. */
  sendStates(updates: SensorUpdate[], signal: AbortSignal): Promise<SendOutcome[]>;
  /** Returns those of `entityIds` that exist, and every sensor of this phone's device. */
  readStates(entityIds: string[], signal: AbortSignal): Promise<HubSensor[]>;
  /** Gives each sensor the entity ID of its later updates. */
  renameEntities(entityIds: Map<SensorKey, string>, signal: AbortSignal): Promise<void>;
}

/** One hub, real or synthetic. */
export interface Hub {
  client: HubClient;
  transport: HubTransport;
  /** The demo hub has none. */
  deviceManager?: DeviceManager;
}
