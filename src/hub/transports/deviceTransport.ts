import { z } from 'zod';

import { HubError, requireHubError } from '../HubError';
import type { HubTransport } from '../transport';
import { type DeviceDependencies, requireDevice } from './deviceManager';
import { readSensors, updateSensorStates } from './sensorMessages';
import { SensorSetup } from './SensorSetup';

const apiStatusSchema = z.object({ message: z.string() });

/** Keeps the sensors on this phone's `mobile_app` device, through its encrypted webhook. */
export function createDeviceTransport(dependencies: DeviceDependencies): HubTransport {
  const { router, client, getConnection, reportError } = dependencies;
  const setup = new SensorSetup(dependencies);

  return {
    async sendStates(updates, signal) {
      const readyUpdates = updates.filter(
        ({ sensor, requiresRegistration }) => !requiresRegistration && setup.isSetUp(sensor.key),
      );
      const outcomes = await updateSensorStates(router, readyUpdates, signal);
      const remainingUpdates = updates.filter(
        (update) => !outcomes[update.sensor.key] || setup.needsConfiguration(update),
      );

      let error = new HubError('notConfirmed');
      try {
        const registeredUpdates = await setup.setUpSensors(remainingUpdates, signal);
        Object.assign(outcomes, await updateSensorStates(router, registeredUpdates, signal));
      } catch (caughtError) {
        error = requireHubError(caughtError);
        // No outcome carries the error when only a friendly name was left to change.
        if (updates.every(({ sensor }) => outcomes[sensor.key])) reportError(error, 'setUpSensors');
      }
      return updates.map(({ sensor }) => outcomes[sensor.key] ?? { status: 'failed', error });
    },

    async readStates(entityIds, signal) {
      const { deviceId } = requireDevice(getConnection());
      const hubSensors = await readSensors(router, { deviceId, entityIds }, signal);
      // The webhook outlives the token, and revoking the token must pause all sync.
      await client.sendRequest({ path: '/api/', signal }, apiStatusSchema);

      // The ID of a sensor whose setup was interrupted is provisional, and not a rename to follow.
      return hubSensors.map(({ entityId, pushId, deviceSensorKey }) =>
        deviceSensorKey && !setup.isSetUp(deviceSensorKey)
          ? { entityId, pushId: null, deviceSensorKey: null }
          : { entityId, pushId, deviceSensorKey },
      );
    },

    renameEntities: (entityIds, signal) => setup.renameEntities(entityIds, signal),
  };
}
