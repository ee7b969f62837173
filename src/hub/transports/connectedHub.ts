import { createHubClient } from '../hubClient';
import type { Hub, HubTransport } from '../transport';
import { createDeviceManager, type DeviceDependencies } from './deviceManager';
import { createDeviceTransport } from './deviceTransport';
import { createStatesTransport } from './statesTransport';

/** Returns the hub of the saved connection. It uses the device from the moment that there is one. */
export function createConnectedHub(options: Omit<DeviceDependencies, 'client'>): Hub {
  const dependencies = { ...options, client: createHubClient(options.router) };

  function selectTransport(): HubTransport {
    const { device, isAdministrator } = options.getConnection();
    return device
      ? createDeviceTransport(dependencies)
      : createStatesTransport(options.router, isAdministrator);
  }

  return {
    client: dependencies.client,
    deviceManager: createDeviceManager(dependencies),
    transport: {
      sendStates: async (updates, signal) => selectTransport().sendStates(updates, signal),
      readStates: async (entityIds, signal) => selectTransport().readStates(entityIds, signal),
      renameEntities: async (entityIds, signal) =>
        selectTransport().renameEntities(entityIds, signal),
    },
  };
}
