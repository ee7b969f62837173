import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDefaultEntityId } from '@/hub/entityId';
import type { HubClient } from '@/hub/hubClient';
import { requireHubError } from '@/hub/HubError';
import { type Registry, runWithSocket } from '@/hub/registry';
import type { DeviceManager } from '@/hub/transports/deviceManager';
import { METRIC_KEYS, type MetricKey } from '@/metrics/catalog';
import { createSensorRecord, SENSOR_KEYS } from '@/metrics/sensors';
import { updateConnection } from '@/stores/connectionStore';
import type { MetricState } from '@/stores/metricStore';
import type { SyncTrigger } from '@/stores/statusStore';
import {
  type ExistingEntities,
  findExistingEntities,
  findForeignDevice,
  type HubIdentity,
  type HubRecords,
  readHubRecords,
} from '@/sync/existingEntities';
import { adoptEntityIds, createClaims } from '@/sync/household';

import type { ActiveContext, ContextManager } from './contextManager';
import type { RuntimeDependencies } from './runtimeStores';

/** Why the device was not added. Nothing has changed on the hub. */
export type DeviceConflict =
  | { code: 'integrationMissing' }
  /** A metric pushes to an ID that a device's sensor cannot have. */
  | { code: 'unusableEntityId'; metricKey: MetricKey; entityId: string }
  | { code: 'existingEntities'; existingEntities: ExistingEntities };

export interface DeviceActions {
  deviceActivityStore: StoreApi<{ isAddingDevice: boolean }>;
  /**
   * Registers this phone as a device: during setup, for a connection with REST states, or after
   * the hub lost it. `isClaimed` is the answer "They're mine". Rejects with `HubError`.
   */
  addDevice: (isClaimed?: boolean) => Promise<DeviceConflict | null>;
  /** Keeps REST states: an `addDevice` that failed is not finished automatically. */
  declineDevice: () => Promise<void>;
}

/** Change notifications and commands are too frequent to repeat an attempt that keeps failing. */
const AUTOMATIC_ADDITION_TRIGGERS: SyncTrigger[] = [
  'launch',
  'foreground',
  'manual',
  'networkChange',
  'retryDue',
];

const componentsSchema = z.object({ components: z.array(z.string()) });

async function hasMobileAppIntegration(client: HubClient, signal: AbortSignal): Promise<boolean> {
  try {
    const { components } = await client.sendRequest(
      { path: '/api/config', signal },
      componentsSchema,
    );
    return components.includes('mobile_app');
  } catch (error) {
    // A proxy that refuses this route forwards no registration either.
    if (requireHubError(error).code === 'proxyRefused') return false;
    throw error;
  }
}

/** Format 1 allowed any domain, and overwriting another integration's entity. */
function findUnusableEntityId(state: MetricState, registry: Registry): DeviceConflict | null {
  const appEntityIds = registry.appDevices.flatMap(({ sensors }) =>
    sensors.map((sensor) => sensor.entityId),
  );
  for (const metricKey of METRIC_KEYS) {
    const entityId = state.entityIds[metricKey];
    const isOverwritten =
      state.entityOwnership[entityId] === 'owned' &&
      registry.entityIds.has(entityId) &&
      !appEntityIds.includes(entityId);
    if (isOverwritten || !entityId.startsWith('sensor.')) {
      return { code: 'unusableEntityId', metricKey, entityId };
    }
  }
  return null;
}

/** Only an administrator can give a sensor another ID than its default. */
function getDeviceIdentity({ metricStore, isAdministrator }: ActiveContext): HubIdentity {
  const { personName, entityIds } = metricStore.getState();
  if (isAdministrator()) return { personName, entityIds };
  return {
    personName,
    entityIds: createSensorRecord(({ key }) => getDefaultEntityId(key, personName)),
  };
}

async function findDeviceConflict(
  context: ActiveContext,
  records: HubRecords,
  signal: AbortSignal,
): Promise<DeviceConflict | null> {
  const identity = getDeviceIdentity(context);
  // After setup, a push to another installation's entity is held, so only a device is in the way.
  if (context.mode !== 'setup' && !findForeignDevice(context, records.registry, identity)) {
    return null;
  }
  const existingEntities = await findExistingEntities(context, records, identity, signal);
  return existingEntities && { code: 'existingEntities', existingEntities };
}

/** Stores what the device's sensors need first, so that the next run registers them in any case. */
async function registerDevice(
  context: ActiveContext,
  deviceManager: DeviceManager,
  registry: Registry,
  isClaimed: boolean,
  signal: AbortSignal,
): Promise<void> {
  const { metricStore, pushQueue } = context;
  const identity = getDeviceIdentity(context);
  const previousDevice =
    findForeignDevice(context, registry, identity) ??
    registry.appDevices.find(deviceManager.isOwnDevice);
  const entityIds =
    previousDevice && context.isAdministrator()
      ? adoptEntityIds(identity.entityIds, previousDevice)
      : identity.entityIds;
  const claims = createClaims(isClaimed ? Object.values(entityIds) : []);

  await metricStore.commitChange(({ entityOwnership }) => ({
    entityIds,
    entityOwnership: { ...entityOwnership, ...claims },
  }));
  for (const sensorKey of SENSOR_KEYS) {
    if (pushQueue.getNewestState(sensorKey)?.value !== null) pushQueue.queueResend(sensorKey);
  }
  await pushQueue.saveState();
  await deviceManager.registerDevice(identity.personName, previousDevice, signal);
}

export function createDeviceActions(
  { connectionStore, diagnostics }: RuntimeDependencies,
  { contextStore, waitForContext }: ContextManager,
): DeviceActions {
  const deviceActivityStore = createStore(() => ({ isAddingDevice: false }));

  async function checkAndRegister(
    context: ActiveContext,
    isClaimed: boolean,
    signal: AbortSignal,
  ): Promise<DeviceConflict | null> {
    const { client, deviceManager } = context.hub;
    if (!deviceManager) return { code: 'integrationMissing' };
    deviceManager.skipChallenge(signal);

    const hasMobileApp = await hasMobileAppIntegration(client, signal);
    await updateConnection(connectionStore, ({ shouldAddDevice }) => ({
      hasMobileApp,
      shouldAddDevice: shouldAddDevice && hasMobileApp,
    }));
    if (!hasMobileApp) return { code: 'integrationMissing' };

    const entityIds = Object.values(getDeviceIdentity(context).entityIds);
    const records = await runWithSocket(client, signal, (socket) =>
      readHubRecords(socket, entityIds),
    );
    const conflict =
      findUnusableEntityId(context.metricStore.getState(), records.registry) ??
      (isClaimed ? null : await findDeviceConflict(context, records, signal));
    if (!conflict) {
      await registerDevice(context, deviceManager, records.registry, isClaimed, signal);
    }
    return conflict;
  }

  async function addDevice(
    context: ActiveContext,
    isClaimed: boolean,
  ): Promise<DeviceConflict | null> {
    deviceActivityStore.setState({ isAddingDevice: true });
    try {
      const { engine } = context;
      const conflict = await engine.runExclusive((signal) =>
        checkAndRegister(context, isClaimed, signal),
      );
      if (!conflict && context.mode === 'connected') await engine.runSync('settingsChange');
      return conflict;
    } finally {
      deviceActivityStore.setState({ isAddingDevice: false });
    }
  }

  /** Adds the device after a foreground sync, for format 1 and after an interrupted attempt. */
  function startAutomaticAddition(context: ActiveContext): void {
    // An exclusive task repeats the run that it interrupts, which must not start another attempt.
    let isRepeatedRun = false;
    context.engine.subscribeToResults(({ trigger, isInBackground, failureCode }) => {
      const isDue =
        connectionStore.getState().connection?.shouldAddDevice === true &&
        !deviceActivityStore.getState().isAddingDevice &&
        !isInBackground &&
        !failureCode &&
        AUTOMATIC_ADDITION_TRIGGERS.includes(trigger);
      const startsAttempt = isDue && !isRepeatedRun;
      isRepeatedRun = startsAttempt;
      if (startsAttempt) {
        addDevice(context, false).catch((error: unknown) =>
          diagnostics.reportError(error, 'addDevice'),
        );
      }
    });
  }

  contextStore.subscribe(({ context }) => {
    if (context?.mode === 'connected') startAutomaticAddition(context);
  });

  return {
    deviceActivityStore,
    declineDevice: () => updateConnection(connectionStore, () => ({ shouldAddDevice: false })),
    addDevice: async (isClaimed = false) => addDevice(await waitForContext(), isClaimed),
  };
}
