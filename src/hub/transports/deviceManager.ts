import { z } from 'zod';

import { sensorKeySchema } from '@/metrics/sensors';

import type { Connection, HubDevice } from '../connection';
import { getDeviceName } from '../entityId';
import type { HubClient } from '../hubClient';
import { HubError } from '../HubError';
import { parseResponse, sendHubRequest } from '../hubHttp';
import type { HubRouter } from '../hubRouter';
import {
  type AppDevice,
  deleteDevice,
  DEVICE_MANUFACTURER,
  runWithSocket,
  updateDeviceEntry,
  userOptionsSchema,
} from '../registry';
import { sendWebhookMessage } from '../webhook';
import { DEVICE_CONFIG_MESSAGE, deviceIdSchema } from './sensorMessages';

/** What the app knows of its device's registry entries. The credentials are in the connection. */
export const deviceStateSchema = z.object({
  deviceName: z.string().catch(''),
  /** The friendly name with which each sensor's registry entry was last configured. */
  configuredNames: z.partialRecord(sensorKeySchema, z.string()).catch({}),
  /** The options of the device that this phone took over. */
  previousDeviceOptions: userOptionsSchema.nullable().catch(null),
  /** The options of that device's sensors. Each is restored when its sensor is configured. */
  previousSensorOptions: z.partialRecord(sensorKeySchema, userOptionsSchema).catch({}),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

export interface DeviceDependencies {
  router: HubRouter;
  client: HubClient;
  /** Throws `cancelled` after a disconnect. */
  getConnection: () => Connection;
  saveConnection: (change: Partial<Connection>) => Promise<void>;
  deviceStore: {
    getState: () => DeviceState;
    commitChange: (getChange: (state: DeviceState) => Partial<DeviceState>) => Promise<void>;
  };
  deviceInfo: { model: string; osName: string; osVersion: string; appVersion: string };
  createUuid: () => string;
  getRandomBytes: (byteCount: number) => Uint8Array;
  reportError: (error: unknown, operation: string) => void;
}

/** Manages this phone's `mobile_app` device on the hub. Methods reject with `HubError`. */
export interface DeviceManager {
  hasDevice: () => boolean;
  /** Also true for the device of an interrupted `registerDevice`. */
  isOwnDevice: (device: AppDevice) => boolean;
  /** Lets the requests with `signal` reach a hub that no longer has the device. */
  skipChallenge: HubRouter['skipChallenge'];
  /**
   * Registers this phone, in place of `previousDevice` if there is one. The connection gets the
   * device last, so after an interruption another call replaces what this one registered.
   */
  registerDevice: (
    personName: string | null,
    previousDevice: AppDevice | undefined,
    signal: AbortSignal,
  ) => Promise<void>;
  /** Deletes another phone's device, and keeps its sensors' options for this phone's sensors. */
  takeOverDevice: (device: AppDevice, signal: AbortSignal) => Promise<void>;
  renameDevice: (personName: string | null, signal: AbortSignal) => Promise<void>;
}

const registrationResponseSchema = z.object({ webhook_id: z.string(), secret: z.hex().length(64) });

export function requireDevice({ device }: Connection): HubDevice {
  if (!device) throw new HubError('cancelled');
  return device;
}

function getSensorOptions({ sensors }: AppDevice): DeviceState['previousSensorOptions'] {
  return Object.fromEntries(sensors.map(({ sensorKey, options }) => [sensorKey, options]));
}

export function createDeviceManager(dependencies: DeviceDependencies): DeviceManager {
  const { router, client, getConnection, saveConnection, deviceStore, deviceInfo } = dependencies;

  function serializeDevice(deviceName: string): object {
    return {
      device_name: deviceName,
      manufacturer: DEVICE_MANUFACTURER,
      model: deviceInfo.model,
      os_version: deviceInfo.osVersion,
      app_version: deviceInfo.appVersion,
    };
  }

  function sendRegistration(
    registrationId: string,
    deviceName: string,
    signal: AbortSignal,
  ): Promise<HubDevice> {
    const body = {
      ...serializeDevice(deviceName),
      app_id: 'app.vitalume',
      app_name: 'Vitalume',
      device_id: registrationId,
      os_name: deviceInfo.osName,
      supports_encryption: true,
    };
    return router.callHub(async (endpoint) => {
      const path = '/api/mobile_app/registrations';
      const response = await sendHubRequest(endpoint, { method: 'POST', path, body, signal });
      const { webhook_id: webhookId, secret } = parseResponse(response, registrationResponseSchema);

      // This request also shows that a proxy forwards the webhook.
      const deviceId = await sendWebhookMessage(
        {
          address: endpoint,
          device: { webhookId, secret },
          getRandomBytes: dependencies.getRandomBytes,
        },
        DEVICE_CONFIG_MESSAGE,
        deviceIdSchema,
        signal,
      );
      return { deviceId, webhookId, secret };
    }, signal);
  }

  return {
    hasDevice: () => getConnection().device !== null,
    skipChallenge: router.skipChallenge,

    isOwnDevice({ id, registrationId }) {
      const { device, pendingRegistrationId } = getConnection();
      return id === device?.deviceId || registrationId === pendingRegistrationId;
    },

    async registerDevice(personName, previousDevice, signal) {
      const { pendingRegistrationId, isAdministrator } = getConnection();
      const registrationId =
        previousDevice?.registrationId ?? pendingRegistrationId ?? dependencies.createUuid();
      // When an interrupted call is repeated, the hub may already have deleted the options.
      if (registrationId !== pendingRegistrationId) {
        await deviceStore.commitChange(() => ({
          previousDeviceOptions: previousDevice?.options ?? null,
          previousSensorOptions: previousDevice ? getSensorOptions(previousDevice) : {},
        }));
        await saveConnection({ pendingRegistrationId: registrationId, shouldAddDevice: true });
      }

      const deviceName = getDeviceName(personName);
      const device = await sendRegistration(registrationId, deviceName, signal);
      const { previousDeviceOptions } = deviceStore.getState();
      if (previousDeviceOptions && isAdministrator) {
        await runWithSocket(client, signal, (socket) =>
          updateDeviceEntry(socket, device.deviceId, previousDeviceOptions),
        );
      }
      await deviceStore.commitChange(() => ({ deviceName, configuredNames: {} }));
      await saveConnection({ device, pendingRegistrationId: null, shouldAddDevice: false });
    },

    async takeOverDevice(device, signal) {
      await deviceStore.commitChange(() => ({ previousSensorOptions: getSensorOptions(device) }));
      await deleteDevice(client, device, signal);
    },

    async renameDevice(personName, signal) {
      const deviceName = getDeviceName(personName);
      const data = serializeDevice(deviceName);
      await router.callWebhook({ type: 'update_registration', data }, z.unknown(), signal);
      await deviceStore.commitChange(() => ({ deviceName }));
    },
  };
}
