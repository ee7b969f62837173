import { type DeviceState, deviceStateSchema } from '@/hub/transports/deviceManager';

import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

export type DeviceStore = PersistedStore<DeviceState>;

export function createDeviceStore(storage: KeyValueStorage): DeviceStore {
  return createPersistedStore({ storage, key: 'vitalume.device', schema: deviceStateSchema });
}
