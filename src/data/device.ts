import { useStore } from 'zustand';

import { getDeviceName } from '@/hub/entityId';
import type { MetricKey } from '@/metrics/catalog';
import type { DeviceActions, DeviceConflict } from '@/runtime/deviceActions';
import {
  type DisconnectActions,
  type DisconnectReport,
  getRemovalStep,
  type RemovalStep,
} from '@/runtime/disconnect';

import { useConnection } from './connection';
import { useRuntime, useSyncContext } from './runtime';

/** `unknown` is a hub on a home network that lacks the device, and may be another household's. */
export type DeviceStatus = 'added' | 'notAdded' | 'adding' | 'removed' | 'unknown';

interface DeviceResource {
  status: DeviceStatus;

  deviceName: string;
  isAdministrator: boolean;
  addDevice: DeviceActions['addDevice'];
}

interface SetupActions {
  /** Adds the device if requested. Resolves with a conflict that the user must resolve first. */
  prepareHub: (addsDevice: boolean, isClaimed: boolean) => Promise<DeviceConflict | null>;
  completeSetup: (metricKeys: readonly MetricKey[]) => Promise<void>;
}

export function useDevice(): DeviceResource {
  const { deviceActivityStore, deviceStore, addDevice } = useRuntime();
  const { mode, statusStore } = useSyncContext();
  const connection = useConnection();
  const isAddingDevice = useStore(deviceActivityStore, (state) => state.isAddingDevice);
  const failureCode = useStore(statusStore, (state) => state.failureCode);
  const deviceName = useStore(deviceStore, (state) => state.deviceName);

  if (mode === 'demo') {
    return { status: 'added', deviceName: getDeviceName(null), isAdministrator: true, addDevice };
  }

  function getStatus(): DeviceStatus {
    if (isAddingDevice) return 'adding';
    if (!connection?.device) return 'notAdded';
    if (failureCode === 'deviceRemoved') return 'removed';
    return failureCode === 'deviceUnknown' ? 'unknown' : 'added';
  }

  const isAdministrator = connection?.isAdministrator ?? false;
  return { status: getStatus(), deviceName, isAdministrator, addDevice };
}

export function useSetupActions(): SetupActions {
  const { addDevice, declineDevice, completeSetup } = useRuntime();
  const { household, metricStore } = useSyncContext();

  return {
    completeSetup,
    async prepareHub(addsDevice, isClaimed) {
      if (addsDevice) return addDevice(isClaimed);
      await declineDevice();
      if (isClaimed) {
        await household.claimEntities();
        return null;
      }
      const existingEntities = await household.findExistingEntities(
        metricStore.getState().personName,
      );
      return existingEntities && { code: 'existingEntities', existingEntities };
    },
  };
}

interface DisconnectResource {
  /** What "remove the sensors" means for this connection, or null when it cannot be done. */
  removalStep: RemovalStep | null;
  isTokenCreatedByApp: boolean;
  disconnectHub: DisconnectActions['disconnectHub'];
}

export function useDisconnect(): DisconnectResource {
  const connection = useConnection();
  return {
    removalStep: connection && getRemovalStep(connection),
    isTokenCreatedByApp: connection?.isTokenCreatedByApp ?? false,
    disconnectHub: useRuntime().disconnectHub,
  };
}

export function useDisconnectReport(): DisconnectReport & { dismissReport: () => void } {
  const { disconnectReportStore } = useRuntime();
  return {
    ...useStore(disconnectReportStore),
    dismissReport: () => disconnectReportStore.setState({ isDismissed: true }),
  };
}
