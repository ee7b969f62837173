import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection } from '@/hub/connection';
import { HubError, requireHubError } from '@/hub/HubError';
import { deleteDevice, readRegistry, runWithSocket } from '@/hub/registry';
import { deleteStates } from '@/hub/transports/statesTransport';
import { SENSOR_KEYS } from '@/metrics/sensors';
import { createClearedState, createSensorUpdate } from '@/sync/push/sensorStates';
import { deleteSyncData, type SyncContext } from '@/sync/syncContext';
import { SECOND_MS } from '@/time/durations';

import type { ContextManager } from './contextManager';
import type { RuntimeDependencies } from './runtimeStores';

/** An unreachable hub delays a disconnect by at most this long. */
const HUB_CLEANUP_TIMEOUT_MS = 10 * SECOND_MS;

/** How a user can take the sensors off the hub. */
export type RemovalStep = 'deleteDevice' | 'deleteStates' | 'clearValues';

type CleanupStep = RemovalStep | 'deleteToken';

/** What the last disconnect could not do on the hub. */
export interface DisconnectReport {
  failedSteps: CleanupStep[];
  isDismissed: boolean;
}

export interface DisconnectActions {
  disconnectReportStore: StoreApi<DisconnectReport>;
  /**
   * Deletes everything on the phone but the purchase, whether or not the hub responds. On the hub
   * it deletes a token that the app created, and the sensors when `removesSensors`.
   */
  disconnectHub: (options?: { removesSensors: boolean }) => Promise<void>;
}

const refreshTokensSchema = z.array(z.object({ id: z.string(), is_current: z.boolean() }));

/** Returns how this connection's user can remove the sensors, or null when the user cannot push. */
export function getRemovalStep({ device, isAdministrator }: Connection): RemovalStep | null {
  if (device) return isAdministrator ? 'deleteDevice' : 'clearValues';
  return isAdministrator ? 'deleteStates' : null;
}

/** Leaves an entity that another phone has written to since. */
async function deleteOwnStates(
  { hub, metricStore, pushQueue }: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  const { entityOwnership } = metricStore.getState();
  const ownStates = (await hub.client.listStates(signal)).filter(
    ({ entityId, attributes, isPushed }) =>
      typeof attributes.push_id === 'string'
        ? pushQueue.isOwnHubPushId(attributes.push_id)
        : isPushed && entityOwnership[entityId] === 'owned',
  );
  await deleteStates(
    hub.client,
    ownStates.map((state) => state.entityId),
    signal,
  );
}

async function deleteOwnDevice(context: SyncContext, signal: AbortSignal): Promise<void> {
  const { client, deviceManager } = context.hub;
  const { appDevices } = await runWithSocket(client, signal, readRegistry);
  const device = appDevices.find((candidate) => deviceManager?.isOwnDevice(candidate));
  if (device) await deleteDevice(client, device, signal);
  // A metric that was off when the device was added still has its REST state.
  await deleteOwnStates(context, signal);
}

async function clearValues(context: SyncContext, signal: AbortSignal): Promise<void> {
  const { hub, pushQueue } = context;
  const { deliveries } = pushQueue.getState();
  for (const sensorKey of SENSOR_KEYS) {
    const delivery = deliveries[sensorKey];
    if (delivery) pushQueue.queueState(sensorKey, createClearedState(delivery.state));
    else pushQueue.deleteSensor(sensorKey);
  }
  const updates = pushQueue.listPushes().map((push) => createSensorUpdate(context, push));

  for (const outcome of await hub.transport.sendStates(updates, signal)) {
    if (outcome.status === 'failed') throw outcome.error;
  }
}

function deleteToken({ hub }: SyncContext, signal: AbortSignal): Promise<void> {
  return runWithSocket(hub.client, signal, async (socket) => {
    const tokens = await socket.sendCommand({ type: 'auth/refresh_tokens' }, refreshTokensSchema);
    const tokenId = tokens.find((token) => token.is_current)?.id;
    try {
      await socket.sendCommand(
        { type: 'auth/delete_refresh_token', refresh_token_id: tokenId },
        z.unknown(),
      );
    } catch (error) {
      // The hub closes the token's sockets before it sends a result. Using the token again to
      // confirm the deletion would be a failed login.
      if (requireHubError(error).code !== 'unreachable') throw error;
    }
  });
}

const CLEANUP_STEPS: Record<
  CleanupStep,
  (context: SyncContext, signal: AbortSignal) => Promise<void>
> = {
  deleteDevice: deleteOwnDevice,
  deleteStates: deleteOwnStates,
  clearValues,
  deleteToken,
};

/** Returns the steps that failed. They share a signal, so a deleted device needs no new challenge. */
async function cleanUpHub(context: SyncContext, steps: CleanupStep[]): Promise<CleanupStep[]> {
  const controller = new AbortController();
  const cancelTimer = context.clock.startTimer(() => controller.abort(), HUB_CLEANUP_TIMEOUT_MS);
  const failedSteps: CleanupStep[] = [];
  for (const step of steps) {
    try {
      await CLEANUP_STEPS[step](context, controller.signal);
    } catch (error) {
      const isAlreadyRemoved =
        step !== 'deleteToken' && error instanceof HubError && error.code === 'deviceRemoved';
      if (!isAlreadyRemoved) failedSteps.push(step);
    }
  }
  cancelTimer();
  return failedSteps;
}

async function deletePhoneData(dependencies: RuntimeDependencies): Promise<void> {
  const { diagnostics, deviceStore, preferenceStore, connectionStore, entitlementStore } =
    dependencies;
  await dependencies.healthStore.clearRevisions();
  await deleteSyncData(
    { ...diagnostics, storage: dependencies.keyValueStorage },
    dependencies.clock,
  );
  if (entitlementStore.getState().pendingActions.length > 0) {
    await entitlementStore.commitChange(() => ({ pendingActions: [] }));
  }
  // The keychain goes last: after an interruption the app must not look disconnected while it
  // still holds health data.
  for (const store of [diagnostics.store, deviceStore, preferenceStore, connectionStore]) {
    await store.deleteState().finally(() => store.loadState());
  }
}

export function createDisconnectActions(
  dependencies: RuntimeDependencies,
  { replaceContext }: ContextManager,
): DisconnectActions {
  const { connectionStore, preferenceStore } = dependencies;
  const disconnectReportStore = createStore<DisconnectReport>(() => ({
    failedSteps: [],
    isDismissed: false,
  }));

  function getCleanupSteps(removesSensors: boolean): CleanupStep[] {
    const { connection } = connectionStore.getState();
    const steps: CleanupStep[] = [];
    const removalStep = connection && removesSensors && getRemovalStep(connection);
    if (removalStep) steps.push(removalStep);
    if (connection?.isTokenCreatedByApp) steps.push('deleteToken');
    return steps;
  }

  return {
    disconnectReportStore,

    async disconnectHub({ removesSensors } = { removesSensors: false }) {
      const steps = getCleanupSteps(removesSensors);
      // The demo's context does not reach the real hub.
      if (steps.length > 0 && preferenceStore.getState().demoMode) {
        await replaceContext(() => preferenceStore.commitChange(() => ({ demoMode: false })));
      }
      await replaceContext(async (context) => {
        const failedSteps = await cleanUpHub(context, steps);
        await deletePhoneData(dependencies);
        disconnectReportStore.setState({ failedSteps, isDismissed: false });
      });
    },
  };
}
