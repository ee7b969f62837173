import { z } from 'zod';

import { sensorKeySchema } from '@/metrics/sensors';

import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

/** What users have set in the hub's registry, as the fields of the command that sets it again. */
const userOptionsSchema = z.record(z.string(), z.union([z.string(), z.array(z.string())]));

const schema = z.object({
  /** The friendly name with which each sensor's registry entry was last configured. */
  configuredNames: z.partialRecord(sensorKeySchema, z.string()).catch({}),
  /** The options of the device that this phone's registration replaced. */
  previousDeviceOptions: userOptionsSchema.catch({}),
  /** The options of that device's sensors. Each is restored when its sensor is registered. */
  previousSensorOptions: z.partialRecord(sensorKeySchema, userOptionsSchema).catch({}),
});

export type UserOptions = z.infer<typeof userOptionsSchema>;
export type DeviceState = z.infer<typeof schema>;
export type DeviceStore = PersistedStore<DeviceState>;

/** Holds what the app knows of the hub's registry. The device's credentials are in the keychain. */
export function createDeviceStore(storage: KeyValueStorage): DeviceStore {
  return createPersistedStore({ storage, key: 'vitalume.device', schema });
}
